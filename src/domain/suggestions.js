import {getItemKey} from './item_text.js';
import {normalizeSearchText} from './search_text.js';
import {MAX_STAPLE_LENGTH} from './staples.js';

const MAX_INDEX_SIZE = 2000;
const MAX_SUGGESTION_COUNT = 6;

/** Indexes the first distinct texts of `recordLists`, which come best first. */
export function buildSuggestionIndex(recordLists) {
  const texts = new Set();
  for (const records of recordLists) {
    for (const {text} of records) {
      if (texts.size < MAX_INDEX_SIZE && text.length <= MAX_STAPLE_LENGTH) {
        texts.add(text);
      }
    }
  }
  return Array.from(texts, text => ({
    text: text.trim(),
    searchText: normalizeSearchText(text),
  }));
}

/** Returns texts that hold `query`: at their start, at a word's, anywhere. */
export function findSuggestions(index, query) {
  const searchQuery = normalizeSearchText(query);
  if (searchQuery === '') {
    return [];
  }
  const matches = index.filter(entry => entry.searchText.includes(searchQuery));
  const rankedMatches = [
    ...matches.filter(entry => entry.searchText.startsWith(searchQuery)),
    ...matches.filter(entry => entry.searchText.includes(` ${searchQuery}`)),
    ...matches,
  ];
  const textsByKey = new Map();
  for (const {text} of rankedMatches) {
    const key = getItemKey(text);
    textsByKey.set(key, textsByKey.get(key) ?? text);
    if (textsByKey.size === MAX_SUGGESTION_COUNT) {
      break;
    }
  }
  return Array.from(textsByKey.values());
}

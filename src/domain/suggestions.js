import {getItemKey} from './item_text.js';
import {normalizeSearchText} from './search_text.js';
import {MAX_STAPLE_LENGTH} from './staples.js';

const MAX_INDEX_SIZE = 2000;
const MAX_SUGGESTION_COUNT = 6;

// Records are immutable, so rebuilding the index normalizes only new ones.
const entriesByRecord = new WeakMap();

function getIndexEntry(record) {
  if (!entriesByRecord.has(record)) {
    entriesByRecord.set(record, {
      text: record.text.trim(),
      searchText: normalizeSearchText(record.text),
    });
  }
  return entriesByRecord.get(record);
}

/** Indexes the first distinct texts of `recordLists`, which come best first. */
export function buildSuggestionIndex(recordLists) {
  const entriesByText = new Map();
  for (const record of recordLists.flat()) {
    const {text} = record;
    if (text.length <= MAX_STAPLE_LENGTH && !entriesByText.has(text)) {
      entriesByText.set(text, getIndexEntry(record));
    }
    if (entriesByText.size === MAX_INDEX_SIZE) {
      break;
    }
  }
  return Array.from(entriesByText.values());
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

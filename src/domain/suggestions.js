import {getItemReading} from './item_readings.js';
import {getItemKey} from './item_text.js';
import {normalizeSearchText} from './search_text.js';
import {MAX_STAPLE_LENGTH} from './staples.js';

const TARGET_INDEX_SIZE = 2000;
const MAX_SUGGESTION_COUNT = 6;

// Records are immutable, so rebuilding the index normalizes only new ones.
const entriesByRecord = new WeakMap();

function getIndexEntry(record) {
  if (!entriesByRecord.has(record)) {
    const searchText = normalizeSearchText(record.text);
    entriesByRecord.set(record, {
      text: record.text.trim(),
      searchText,
      reading: getItemReading(searchText),
    });
  }
  return entriesByRecord.get(record);
}

/** Indexes the first distinct texts of `recordLists`, which come best first. */
export function buildSuggestionIndex(recordLists) {
  const entriesByText = new Map();
  for (const records of recordLists) {
    for (const record of records) {
      const {text} = record;
      if (text.length <= MAX_STAPLE_LENGTH && !entriesByText.has(text)) {
        entriesByText.set(text, getIndexEntry(record));
      }
    }
    if (entriesByText.size >= TARGET_INDEX_SIZE) {
      break;
    }
  }
  return Array.from(entriesByText.values());
}

function filterEntries(entries, isMatch) {
  return entries.filter(
    ({searchText, reading}) => isMatch(searchText) || isMatch(reading),
  );
}

/** Returns texts that hold `query`: at their start, at a word's, anywhere. */
export function findSuggestions(index, query) {
  const searchQuery = normalizeSearchText(query);
  if (searchQuery === '') {
    return [];
  }
  const matches = filterEntries(index, text => text.includes(searchQuery));
  const rankedMatches = [
    ...filterEntries(matches, text => text.startsWith(searchQuery)),
    ...filterEntries(matches, text => text.includes(` ${searchQuery}`)),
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

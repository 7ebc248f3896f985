import {splitLines} from './list_items.js';
import {normalizeSearchText} from './search_text.js';

const KATAKANA_RUN_PATTERN = /[\u30a1-\u30f6]+/g;
const VARIATION_SELECTOR_PATTERN = /[\ufe00-\ufe0f]/g;

/** Returns `text` as one trimmed line. */
export function joinLines(text) {
  return splitLines(text).join(' ');
}

/**
 * Returns a key that is equal for two spellings of one item. Unlike search it
 * keeps accents, because pâte and pâté are different things to buy.
 */
export function getItemKey(text) {
  return joinLines(text)
    .normalize('NFKC')
    .toLowerCase()
    .replace(/i\u0307/g, 'i')
    .replace(VARIATION_SELECTOR_PATTERN, '')
    .replace(KATAKANA_RUN_PATTERN, normalizeSearchText)
    .replace(/[‘’]/g, "'")
    .replace(/\s+/g, ' ');
}

// Records are immutable, so each one's text is normalized at most once.
const keysByRecord = new WeakMap();

/** Returns the item key of anything that has a `text`. */
export function getRecordKey(record) {
  if (!keysByRecord.has(record)) {
    keysByRecord.set(record, getItemKey(record.text));
  }
  return keysByRecord.get(record);
}

/** Returns the `records` whose text names the same item as `text`. */
export function filterByItemText(records, text) {
  const key = getItemKey(text);
  return records.filter(record => getRecordKey(record) === key);
}

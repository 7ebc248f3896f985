import {ACCESSORY_KEYWORDS} from './accessory_keywords.js';
import {normalizeSearchText} from './search_text.js';

export const ACCESSORY_IDS = Object.keys(ACCESSORY_KEYWORDS);

// These bound the cost of a selection, which runs after every edit.
const MAX_SCANNED_LENGTH = 2000;
const MAX_SCANNED_ITEM_COUNT = 100;

// A word is a run of one script: Latin, hiragana, katakana or kanji.
const WORD_PATTERN =
  /[a-zA-Z\u00c0-\u024f]+|[\u3041-\u3096\u30fc]+|[\u30a1-\u30fa\u30fc]+|[\u3005\u3400-\u9fff]+/g;
// A hiragana noun forms one run with the particle after it, as in ねこのえさ.
const HIRAGANA_NOUN_PATTERN = /^[\u3041-\u3096\u30fc]{2,}?(?=[のをとにがは])/;

function parseKeywords(keywords) {
  return keywords.split(' ').map(keyword => normalizeSearchText(keyword));
}

const MATCHERS = Object.entries(ACCESSORY_KEYWORDS).map(
  ([id, {english, japanese, substrings}]) => ({
    id,
    words: [
      ...parseKeywords(english).flatMap(word => [word, `${word}s`]),
      ...parseKeywords(japanese),
    ],
    substrings: parseKeywords(substrings),
  }),
);

function collectWords(text) {
  // Splitting comes first, because normalization merges the two kana scripts.
  const runs = text.normalize('NFKC').match(WORD_PATTERN) ?? [];
  const nouns = runs.flatMap(run => run.match(HIRAGANA_NOUN_PATTERN) ?? []);
  return new Set(normalizeSearchText([...runs, ...nouns].join(' ')).split(' '));
}

/** Returns the id of the accessory with the most keywords in `text`, or null. */
function matchAccessory(text) {
  const scannedText = text.slice(0, MAX_SCANNED_LENGTH);
  const textWords = collectWords(scannedText);
  const normalizedText = normalizeSearchText(scannedText);
  const matchCounts = MATCHERS.map(
    ({words, substrings}) =>
      words.filter(word => textWords.has(word)).length +
      substrings.filter(substring => normalizedText.includes(substring)).length,
  );
  const maxMatchCount = Math.max(...matchCounts);
  return maxMatchCount === 0
    ? null
    : MATCHERS[matchCounts.indexOf(maxMatchCount)].id;
}

function getContentText({body, items}) {
  const itemTexts = items
    .slice(0, MAX_SCANNED_ITEM_COUNT)
    .map(item => item.text);
  return [body.slice(0, MAX_SCANNED_LENGTH), ...itemTexts].join('\n');
}

/** Returns the accessory id for `note`'s title, else for its content, or null. */
export function selectAccessory(note) {
  return matchAccessory(note.title) ?? matchAccessory(getContentText(note));
}

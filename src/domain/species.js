import {hashString} from './hash.js';

export const WALKING_SPECIES = [
  'rabbit',
  'fox',
  'sprout',
  'cat',
  'bear',
  'frog',
  'hedgehog',
  'turtle',
  'sheep',
  'mushroom',
  'snail',
  'axolotl',
];

export const WINGED_SPECIES = [
  'chick',
  'butterfly',
  'owl',
  'bee',
  'bat',
  'dragon',
];

export const ALL_SPECIES = [...WALKING_SPECIES, ...WINGED_SPECIES];

export const PALETTE_COUNT = 4;

// One bucket per walking species, so that every script meets all of them.
const WORD_COUNT_BOUNDS = [1, 2, 3, 5, 7, 10, 14, 20, 30, 50, 100, Infinity];

// A word is a run of one class, which also works for unspaced scripts.
const CHARACTER_CLASSES = Object.entries({
  latin: "a-zA-Z\\u00c0-\\u024f\\u1e00-\\u1eff'’",
  digit: '0-9',
  kanji: '\\u3005\\u3400-\\u9fff',
  hiragana: '\\u3041-\\u309f',
  katakana: '\\u30a1-\\u30fa\\u30fc',
  hangul: '\\u1100-\\u11ff\\uac00-\\ud7af',
  emoji: '\\u2600-\\u27bf\\u{1f000}-\\u{1faff}',
  other: '\\p{L}',
});

const WORD_PATTERN = new RegExp(
  CHARACTER_CLASSES.map(([, ranges]) => `([${ranges}]+)`).join('|'),
  'gu',
);

/** Returns the dominant character class and the word count of `text`. */
export function analyzeText(text) {
  const characterCounts = CHARACTER_CLASSES.map(() => 0);
  let wordCount = 0;
  for (const [word, ...groups] of text
    .normalize('NFKC')
    .matchAll(WORD_PATTERN)) {
    characterCounts[groups.indexOf(word)] += Array.from(word).length;
    wordCount += 1;
  }
  const classIndex = characterCounts.indexOf(Math.max(...characterCounts));
  return {characterClass: CHARACTER_CLASSES[classIndex][0], wordCount};
}

/** Returns the species that `note` would hatch into with its current content. */
export function selectSpecies(note) {
  if (note.kind === 'list') {
    return WINGED_SPECIES[hashString(note.id) % WINGED_SPECIES.length];
  }
  const {characterClass, wordCount} = analyzeText(
    `${note.title}\n${note.body}`,
  );
  const bucketIndex = WORD_COUNT_BOUNDS.findIndex(bound => wordCount <= bound);
  const hash = hashString(characterClass) + bucketIndex;
  return WALKING_SPECIES[hash % WALKING_SPECIES.length];
}

/** Returns the palette index, from 0 to PALETTE_COUNT - 1, for `noteId`. */
export function selectPalette(noteId) {
  return hashString(`palette:${noteId}`) % PALETTE_COUNT;
}

export function isWingedSpecies(species) {
  return WINGED_SPECIES.includes(species);
}

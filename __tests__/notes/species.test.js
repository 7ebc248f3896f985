import {getNoteLabel} from '../../src/domain/notes';
import {
  analyzeText,
  selectSpecies,
  WALKING_SPECIES,
  WINGED_SPECIES,
} from '../../src/domain/species';
import {buildTestNote} from '../../test/builders';

test('a list is a winged species', () => {
  expect(WINGED_SPECIES).toContain(buildTestNote({items: ['milk']}).species);
});

test('a text note is a walking species', () => {
  expect(WALKING_SPECIES).toContain(buildTestNote({body: 'idea'}).species);
});

test.each([
  ['Don’t forget the café', 'latin', 4],
  ['０９０-1234-5678', 'digit', 3],
  ['明日は卵と牛乳', 'kanji', 5],
  ['ありがとう', 'hiragana', 1],
  ['ｶﾚｰの日', 'katakana', 3],
  ['우유 사기', 'hangul', 2],
  ['🎂🎈 a', 'emoji', 2],
  ['купить молоко', 'other', 2],
])('%s is mostly %s and has %i words', (text, characterClass, wordCount) => {
  expect(analyzeText(text)).toEqual({characterClass, wordCount});
});

test.each(['word ', '牛乳を'])(
  'notes of up to 30 times "%s" meet at least 8 species',
  phrase => {
    const speciesIds = Array.from({length: 30}, (_, index) =>
      selectSpecies(buildTestNote({body: phrase.repeat(index + 1)})),
    );

    expect(new Set(speciesIds).size).toBeGreaterThanOrEqual(8);
  },
);

test.each([
  [{title: 'Trip', body: 'Kyoto'}, 'Trip'],
  [{title: '　', body: '\r\n\r\n Kyoto \r\nNara'}, 'Kyoto'],
  [{items: ['', 'milk']}, 'milk'],
  [{body: '👨‍👩‍👧'.repeat(61)}, `${'👨‍👩‍👧'.repeat(60)}…`],
])('label %# is the first line that has text', (fields, expected) => {
  expect(getNoteLabel(buildTestNote(fields))).toBe(expected);
});

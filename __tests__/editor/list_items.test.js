import fc from 'fast-check';
import {parseListItems} from '../../src/domain/list_items';
import {formatListItems, formatNoteText} from '../../src/domain/note_text';

function parseTexts(text) {
  return parseListItems(text).map(item => item.text);
}

test('a pasted list loses its bullets, numbers and blank lines', () => {
  expect(parseListItems('- milk\r\n\r\n* [x] eggs\n2. rice\n・豆腐')).toEqual([
    {text: 'milk', checked: false},
    {text: 'eggs', checked: true},
    {text: 'rice', checked: false},
    {text: '豆腐', checked: false},
  ]);
});

test.each([
  '• milk',
  '-milk',
  '\t+ milk ',
  '– milk',
  '･milk',
  '　●　milk',
  '12) milk',
  '１．milk',
  '①milk',
  '(1) milk',
  '[ ] milk',
  '1. [] milk',
  '☐ milk',
  '\ufeff- milk',
])('%j is an unchecked "milk"', line => {
  expect(parseListItems(line)).toEqual([{text: 'milk', checked: false}]);
});

test.each([
  '[X] milk',
  '- [x]milk',
  '［ｘ］milk',
  '☑️ milk',
  '✓ milk',
  '✅milk',
])('%j is a checked "milk"', line => {
  expect(parseListItems(line)).toEqual([{text: 'milk', checked: true}]);
});

test.each([
  '2 eggs',
  '1.5 kg flour',
  '１．５キロ 小麦粉',
  '1,5 l Milch',
  '2-3 apples',
  '2、3個のりんご',
  '1/2 cabbage',
  '2x milk',
  '(2) cans of beans',
  '7up',
  '-18°C peas',
  '+1 lemon',
  '*2 milk',
  '500',
])('the quantity in %j is kept', line => {
  expect(parseTexts(line)).toEqual([line]);
});

test.each(['○○さんへのお土産', '・○○さんへのお土産'])(
  'the placeholder in %j is kept',
  line => {
    expect(parseTexts(line)).toEqual(['○○さんへのお土産']);
  },
);

test('a quantity after a marker is kept', () => {
  expect(parseTexts('1. 2 eggs\n- 1.5 l milk')).toEqual([
    '2 eggs',
    '1.5 l milk',
  ]);
});

test.each(['\r', '\r\n', '\u2028'])('%j separates items', separator => {
  expect(parseTexts(`milk${separator}eggs`)).toEqual(['milk', 'eggs']);
});

test('a line that holds only a marker makes no item', () => {
  expect(parseTexts('-\n---\n- [ ]\n・')).toEqual([]);
});

test('any copied items parse back with their text and checks', () => {
  const itemArbitrary = fc.record({
    text: fc
      .string()
      .map(text => text.trim())
      .filter(text => text !== ''),
    checked: fc.boolean(),
  });
  fc.assert(
    fc.property(fc.array(itemArbitrary), items => {
      expect(parseListItems(formatListItems(items))).toEqual(items);
    }),
    {seed: 1, numRuns: 500},
  );
});

test('a note without a title is formatted as exactly its body', () => {
  const body = '  indented\n\nlast line\n';

  expect(formatNoteText({title: '', body, items: []})).toBe(body);
});

import fc from 'fast-check';
import {
  getWrapIndexes,
  moveByGraphemes,
  moveByLines,
} from '../../src/domain/caret';

const GRAPHEMES = ['a', '卵', '👨‍👩‍👧', '👍🏽', '🇯🇵', '1️⃣', 'か\u3099', 'ﾊﾞ', '𠮷'];

test.each(GRAPHEMES)('%s is one step in each direction', grapheme => {
  const text = grapheme.repeat(3);

  expect(moveByGraphemes(text, 0, 1)).toBe(grapheme.length);
  expect(moveByGraphemes(text, text.length, -1)).toBe(2 * grapheme.length);
});

test('no move ends inside a grapheme', () => {
  const graphemesArbitrary = fc.array(
    fc.constantFrom(...GRAPHEMES, '\n', '\r\n'),
  );
  fc.assert(
    fc.property(
      graphemesArbitrary,
      fc.nat(),
      fc.integer({min: -4, max: 4}),
      (graphemes, position, count) => {
        const text = graphemes.join('');
        const boundaries = [
          0,
          ...graphemes.map(
            (_, index) => graphemes.slice(0, index + 1).join('').length,
          ),
        ];
        const startIndex = boundaries[position % boundaries.length];

        expect(boundaries).toContain(moveByGraphemes(text, startIndex, count));
        expect(boundaries).toContain(moveByLines(text, startIndex, count));
      },
    ),
    {seed: 1, numRuns: 1000},
  );
});

test.each([
  ['keeps the column', 2, 11],
  ['stops at the end of a shorter line', 1, 7],
  ['goes to the start from the first line', -1, 0],
  ['goes to the end past the last line', 3, 13],
])('a move by lines %s', (_, count, expectedIndex) => {
  expect(moveByLines('first\nb\nthird', 3, count)).toBe(expectedIndex);
});

test('a move by lines follows the wrapping of a paragraph', () => {
  const wrapIndexes = getWrapIndexes([{text: 'one two '}, {text: 'three'}]);

  expect(moveByLines('one two three', 2, 1, wrapIndexes)).toBe(10);
});

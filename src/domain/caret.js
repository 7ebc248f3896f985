import {countGraphemes, graphemeSegments} from 'unicode-segmenter/grapheme';

// ASCII, kana and kanji never continue a grapheme, so segmentation can start
// at one of them instead of at the start of a long text.
const GRAPHEME_START_PATTERN = /[ -~\u3041-\u3096\u30a1-\u30fa\u4e00-\u9fff]/;

function findPreviousBoundary(text, index) {
  let startIndex = index - 1;
  while (startIndex > 0 && !GRAPHEME_START_PATTERN.test(text[startIndex])) {
    startIndex -= 1;
  }
  const segments = Array.from(graphemeSegments(text.slice(startIndex, index)));
  return startIndex + segments.at(-1).index;
}

function moveBackward(text, index, graphemeCount) {
  let caretIndex = index;
  for (let step = 0; step < graphemeCount && caretIndex > 0; step += 1) {
    caretIndex = findPreviousBoundary(text, caretIndex);
  }
  return caretIndex;
}

function moveForward(text, index, graphemeCount) {
  let remainingCount = graphemeCount;
  for (const segment of graphemeSegments(text.slice(index))) {
    if (remainingCount === 0) {
      return index + segment.index;
    }
    remainingCount -= 1;
  }
  return text.length;
}

/** Returns the index `count` graphemes after `index`, or before if negative. */
export function moveByGraphemes(text, index, count) {
  return count < 0
    ? moveBackward(text, index, -count)
    : moveForward(text, index, count);
}

/** Returns the index at which each of the laid-out `lines` starts. */
export function getWrapIndexes(lines) {
  let endIndex = 0;
  return lines.map(({text}) => {
    endIndex += text.length;
    return endIndex - text.length;
  });
}

function listLineStarts(text, wrapIndexes) {
  const lineStarts = new Set([
    0,
    ...Array.from(text.matchAll(/\n/g), match => match.index + 1),
    ...wrapIndexes.filter(index => index < text.length),
  ]);
  return Array.from(lineStarts).sort((first, second) => first - second);
}

/**
 * Returns the index `count` lines below `index`, or above if negative, in the
 * same column. Past the first or last line it is that end of `text`.
 */
export function moveByLines(text, index, count, wrapIndexes = []) {
  if (count === 0) {
    return index;
  }
  const lineStarts = listLineStarts(text, wrapIndexes);
  const lineIndex = lineStarts.findLastIndex(start => start <= index);
  const targetStart = lineStarts[lineIndex + count];
  if (targetStart === undefined) {
    return count < 0 ? 0 : text.length;
  }
  const nextStart = lineStarts[lineIndex + count + 1];
  const column = countGraphemes(text.slice(lineStarts[lineIndex], index));
  return Math.min(
    moveForward(text, targetStart, column),
    nextStart === undefined ? text.length : moveBackward(text, nextStart, 1),
  );
}

/** Returns the `{start, end}` of the paragraph that holds `index`. */
export function findParagraphRange(text, index) {
  const end = text.indexOf('\n', index);
  return {
    start: text.slice(0, index).lastIndexOf('\n') + 1,
    end: end === -1 ? text.length : end,
  };
}

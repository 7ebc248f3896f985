import {graphemeSegments} from 'unicode-segmenter/grapheme';

/** Cuts `text` to `maxGraphemeCount` graphemes and marks the cut. */
export function truncateText(text, maxGraphemeCount) {
  if (text.length <= maxGraphemeCount) {
    return text;
  }
  let graphemeCount = 0;
  for (const {index} of graphemeSegments(text)) {
    if (graphemeCount === maxGraphemeCount) {
      return `${text.slice(0, index)}…`;
    }
    graphemeCount += 1;
  }
  return text;
}

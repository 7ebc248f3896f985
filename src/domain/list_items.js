const LINE_BREAK_PATTERN = /[\n\v\f\r\u0085\u2028\u2029]/;
const ZERO_WIDTH_SPACE_PATTERN = /[\u200b\ufeff]/g;

// A sign directly before a digit belongs to the item, as in "-18°C peas".
const SIGN_BULLET_PATTERN = /^[-*+–—−－＊＋]+(?:\s+|$)|^[-*－＊](?![\d０-９.])/;
// A repeated symbol is a placeholder, as in "○○さんへのお土産".
const SYMBOL_BULLET_PATTERN = /^([•◦‣⁃∙·・･●○◎◆◇■▪▫▶▸►])(?!\1)\ufe0f?\s*/;

// A digit after the punctuation makes a quantity, as in "1.5 kg" or "2、3個".
const NUMBER_PATTERN = /^(?:[\d０-９]{1,4}[.)．）、](?![\d０-９])|[①-⑳])\s*/;
const PARENTHESIZED_NUMBER_PATTERN = /^[(（]([\d０-９]{1,4})[)）]\s*/;

const UNCHECKED_MARK_PATTERN = /^(?:[[［]\s*[\]］]|[☐□◻⬜]\ufe0f?)\s*/;
const CHECKED_MARK_PATTERN =
  /^(?:[[［]\s*[xXｘＸ×✓✔]\s*[\]］]|[☑☒✓✔✅][\ufe0e\ufe0f]?)\s*/;

export function hasLineBreak(text) {
  return LINE_BREAK_PATTERN.test(text);
}

/** Returns the trimmed lines of `text` that are not blank. */
export function splitLines(text) {
  return text
    .replace(ZERO_WIDTH_SPACE_PATTERN, '')
    .split(LINE_BREAK_PATTERN)
    .map(line => line.trim())
    .filter(line => line !== '');
}

/** Returns the first line of `text` that is not blank, and the text after it. */
export function splitFirstLine(text) {
  const content = text.trim();
  const [firstLine] = content.split(LINE_BREAK_PATTERN, 1);
  return [firstLine.trim(), content.slice(firstLine.length).trim()];
}

// Recipes write quantities as "(2) cans", so only 1, 2, 3 … is a numbering.
function hasParenthesizedNumbering(lines) {
  return lines
    .map(line => line.match(PARENTHESIZED_NUMBER_PATTERN))
    .filter(Boolean)
    .every((match, index) => Number(match[1].normalize('NFKC')) === index + 1);
}

function parseLine(line) {
  const content = line
    .replace(SIGN_BULLET_PATTERN, '')
    .replace(SYMBOL_BULLET_PATTERN, '')
    .replace(NUMBER_PATTERN, '');
  const checked = CHECKED_MARK_PATTERN.test(content);
  const markPattern = checked ? CHECKED_MARK_PATTERN : UNCHECKED_MARK_PATTERN;
  return {text: content.replace(markPattern, ''), checked};
}

/**
 * Makes an item of each line, without its bullet, number or checkbox mark.
 * @returns {{text: string, checked: boolean}[]}
 */
export function parseListItems(text) {
  const lines = splitLines(text);
  const unnumberedLines = hasParenthesizedNumbering(lines)
    ? lines.map(line => line.replace(PARENTHESIZED_NUMBER_PATTERN, ''))
    : lines;
  return unnumberedLines.map(parseLine).filter(item => item.text !== '');
}

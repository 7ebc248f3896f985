import {normalizeBody} from './imported_notes.js';
import {parseListItems} from './list_items.js';

const MARKDOWN_NAME_PATTERN = /\.(md|markdown)$/i;
const HEADING_PATTERN = /^\s*[#＃]{1,6}[^\S\n]+(\S.*)/;

const CHECKBOX_LINE_PATTERN =
  /^\s*(?:[-*+•・－＊]\s*|\d+[.)]\s+)?(?:[[［] ?[\sxXｘＸ×✓✔]? ?[\]］](?!\()|[☐☑☒□◻⬜✅✓✔])/;

// Indented bullets are an outline, whose levels a list would lose. Several
// dots in a row are an ellipsis.
const BULLET_LINE_PATTERN = /^(?:[-*+－＊](?:\s|$)|[•・･](?![•・･]))/;

function isListLine(line) {
  return CHECKBOX_LINE_PATTERN.test(line) || BULLET_LINE_PATTERN.test(line);
}

// parseListItems takes nothing after a checkbox for a marker, which keeps the
// number in "- 12. März" and the circles in "- ○○さん".
function convertBulletToCheckbox(line) {
  return CHECKBOX_LINE_PATTERN.test(line)
    ? line
    : line.replace(BULLET_LINE_PATTERN, '☐ ');
}

function trimLineEnds(text) {
  return text.replace(/.+/g, line => line.trimEnd());
}

function listFilledLines(text) {
  return text.split('\n').filter(line => line.trim() !== '');
}

/**
 * The title is a Markdown file's opening heading, or the one line above a
 * checklist, or else the file's name.
 */
function splitTitle(fileName, text) {
  const [firstLine = '', ...otherLines] = listFilledLines(text);
  const content = normalizeBody(text.slice(firstLine.length));
  const heading = firstLine.match(HEADING_PATTERN)?.[1];
  if (heading && MARKDOWN_NAME_PATTERN.test(fileName)) {
    return {title: heading, content};
  }
  if (
    !isListLine(firstLine) &&
    otherLines.every(isListLine) &&
    otherLines.some(line => CHECKBOX_LINE_PATTERN.test(line))
  ) {
    return {title: heading ?? firstLine, content};
  }
  // Apple's file systems report names in decomposed form.
  const title = fileName.replace(/\.[^.]*$/, '').normalize('NFC');
  return {title, content: text};
}

/**
 * Converts a .txt or .md file. It is a list if every line is a checkbox or a
 * bullet; any other text keeps its markup.
 * @returns {import('./imported_notes.js').ImportedNote}
 */
export function parseTextNote(fileName, text, {importedAt = Date.now()} = {}) {
  const {title, content} = splitTitle(
    fileName,
    trimLineEnds(normalizeBody(text)),
  );
  const lines = listFilledLines(content);
  const isList = lines.length > 0 && lines.every(isListLine);
  return {
    sourceKey: 'text',
    kind: isList ? 'list' : 'text',
    title: title.trim(),
    body: isList ? '' : content,
    items: isList
      ? parseListItems(lines.map(convertBulletToCheckbox).join('\n'))
      : [],
    createdAt: importedAt,
    updatedAt: importedAt,
    isPinned: false,
    deletedAt: null,
    attachmentNames: [],
  };
}

import {parseListItems} from './list_items.js';

// A first line without a checkbox, a blank line, and then a checkbox.
const COPIED_TITLE_PATTERN = /^([^☐☑\r\n].*)\r?\n\r?\n(?=[☐☑])/;

/** Returns one line per filled item, which `parseListItems` reads back. */
export function formatListItems(items) {
  return items
    .filter(item => item.text.trim() !== '')
    .map(item => `${item.checked ? '☑' : '☐'} ${item.text}`)
    .join('\n');
}

/** Returns the title, body and items as plain text, a blank line apart. */
export function formatNoteText({title, body, items}) {
  return [title, body, formatListItems(items)]
    .filter(part => part.trim() !== '')
    .join('\n\n');
}

/** Reverses `formatNoteText` for a list with a title; otherwise returns null. */
export function parseCopiedList(text) {
  const match = text.match(COPIED_TITLE_PATTERN);
  return (
    match && {
      title: match[1].trim(),
      items: parseListItems(text.slice(match[0].length)),
    }
  );
}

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

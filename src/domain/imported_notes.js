import {buildNote, endVisit} from './notes.js';

/**
 * @typedef {object} ImportedNote
 * @property {string} sourceKey With the content, it identifies the note.
 * @property {'text' | 'list'} kind
 * @property {string} title
 * @property {string} body
 * @property {{text: string, checked: boolean}[]} items
 * @property {number} createdAt
 * @property {number} updatedAt
 * @property {boolean} isPinned
 * @property {?number} deletedAt
 * @property {string[]} attachmentNames Files that do not come along.
 */

/** Returns `text` with `\n` line breaks and no blank lines around it. */
export function normalizeBody(text) {
  return text
    .replace(/\r\n?|[\u0085\u2028\u2029]/g, '\n')
    .replace(/^\s*\n/, '')
    .trimEnd();
}

/** Returns the egg that `importedNote` becomes, with no tile yet. */
export function buildImportedNote(id, importedNote, generateId) {
  const {sourceKey, attachmentNames, items, ...fields} = importedNote;
  return endVisit(
    buildNote({
      id,
      ...fields,
      items: items.map(item => ({id: generateId(), ...item})),
    }),
  );
}

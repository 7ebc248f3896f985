import {ListEditor} from '../../src/stores/ListEditor';
import {createTestStore} from '../store';

export function buildCheckedItem(text) {
  return {text, checked: true};
}

export function buildItemTexts(count) {
  return Array.from({length: count}, (_, index) => `item ${index + 1}`);
}

/** Returns each item's text, after "[x] " if it is checked. */
export function formatItems(note) {
  return note.items.map(({text, checked}) => (checked ? `[x] ${text}` : text));
}

/** Starts a visit to a stored list, without any screen. */
export async function createListEditor(items, fields) {
  const {store, noteIds} = await createTestStore({notes: [{items, ...fields}]});
  const listEditor = new ListEditor(store, noteIds[0]);
  listEditor.startVisit();
  return {
    store,
    listEditor,
    getItems: () => formatItems(listEditor.note),
    getItemId: text => listEditor.items.find(item => item.text === text).id,
  };
}

import {formatNoteText} from '../../src/domain/note_text';
import {MAX_NOTE_ITEM_COUNT} from '../../src/domain/notes';
import {
  buildCheckedItem,
  buildItemTexts,
  createListEditor,
  formatItems,
} from '../../test/editor/list_editor';
import {restartStore} from '../../test/store';

function submitItem(listEditor, text) {
  listEditor.setDraftText(text);
  listEditor.submitDraft();
}

describe('adding', () => {
  test('a new item goes above the checked ones at the bottom', async () => {
    const {listEditor, getItems} = await createListEditor([
      'milk',
      buildCheckedItem('eggs'),
    ]);

    submitItem(listEditor, ' rice ');

    expect(getItems()).toEqual(['milk', 'rice', '[x] eggs']);
  });

  test.each([
    ['Oat milk', ' oat  MILK'],
    ['バナナ', 'ﾊﾞﾅﾅ'],
    ['たまご', 'タマゴ'],
  ])('with %j checked, submitting %j unchecks it', async (text, input) => {
    const {listEditor, getItems} = await createListEditor([
      buildCheckedItem(text),
    ]);

    submitItem(listEditor, input);

    expect(getItems()).toEqual([text]);
  });

  test('a draft that passes through another row’s text is not merged', async () => {
    const {listEditor, getItems} = await createListEditor([
      buildCheckedItem('egg'),
    ]);

    listEditor.setDraftText('egg');
    submitItem(listEditor, 'eggplant');

    expect(getItems()).toEqual(['eggplant', '[x] egg']);
  });

  test('a row edited into another row’s text is not merged', async () => {
    const {listEditor, getItems, getItemId} = await createListEditor([
      'egg',
      'eggs',
    ]);

    listEditor.setRowText(getItemId('eggs'), 'egg');
    listEditor.endVisit();

    expect(getItems()).toEqual(['egg', 'egg']);
  });

  test('an item counts once for growth, however it was typed', async () => {
    const {listEditor} = await createListEditor([]);

    ['m', '', 'mi', 'milk'].forEach(text => listEditor.setDraftText(text));
    listEditor.submitDraft();

    expect(listEditor.note).toMatchObject({addedItemCount: 1, editChars: 4});
  });

  test('a draft is an item after the app is killed', async () => {
    const {store, listEditor} = await createListEditor(['eggs']);
    listEditor.setDraftText('oat milk');

    const {noteStore} = await restartStore(store);

    expect(formatItems(noteStore.activeNotes[0])).toEqual(['eggs', 'oat milk']);
  });
});

describe('pasting', () => {
  const COPIED_LIST = formatNoteText({
    title: 'Groceries',
    body: '',
    items: [{text: 'milk'}, buildCheckedItem('eggs')],
  });

  test('a copied list pastes back with its title and checks', async () => {
    const {listEditor, getItems} = await createListEditor([]);

    listEditor.setDraftText(COPIED_LIST);

    expect(listEditor.note.title).toBe('Groceries');
    expect(getItems()).toEqual(['milk', '[x] eggs']);
  });

  test('a copied title does not replace another title', async () => {
    const {listEditor, getItems} = await createListEditor([], {title: 'Party'});

    listEditor.setDraftText(COPIED_LIST);

    expect(listEditor.note.title).toBe('Party');
    expect(getItems()).toEqual(['Groceries', 'milk', '[x] eggs']);
  });

  test('repeated lines stay separate rows', async () => {
    const {listEditor, getItems} = await createListEditor([]);

    listEditor.setDraftText('1 egg\nflour\n1 egg');

    expect(getItems()).toEqual(['1 egg', 'flour', '1 egg']);
  });

  test('lines pasted into a row become rows below it', async () => {
    const {listEditor, getItems, getItemId} = await createListEditor([
      'milk',
      'rice',
    ]);

    listEditor.setRowText(getItemId('milk'), 'milk\n- eggs\n- [x] tofu');

    expect(getItems()).toEqual(['milk', 'eggs', '[x] tofu', 'rice']);
  });

  test('a paste may fill the list exactly', async () => {
    const {listEditor} = await createListEditor([]);

    listEditor.setDraftText(buildItemTexts(MAX_NOTE_ITEM_COUNT).join('\n'));

    expect(listEditor.rowIds).toHaveLength(MAX_NOTE_ITEM_COUNT);
  });
});

describe('undo', () => {
  test('cleared items return in place and later edits stay', async () => {
    const {listEditor, getItems, getItemId} = await createListEditor([
      'milk',
      'eggs',
      'rice',
      'tofu',
    ]);
    listEditor.toggleRow(getItemId('milk'));
    listEditor.toggleRow(getItemId('rice'));
    const undoRemoval = listEditor.removeRows(listEditor.checkedIds);
    listEditor.setRowText(getItemId('eggs'), '6 eggs');
    listEditor.removeRows([getItemId('tofu')]);
    submitItem(listEditor, 'tea');

    undoRemoval();

    expect(getItems()).toEqual(['[x] milk', '6 eggs', '[x] rice', 'tea']);
  });

  test('it does not count as growth', async () => {
    const {listEditor} = await createListEditor(['milk']);
    const undoRemoval = listEditor.removeRows(listEditor.rowIds);

    undoRemoval();

    expect(listEditor.note).toMatchObject({addedItemCount: 1, editChars: 4});
  });

  test('it does not bring back a note that is gone', async () => {
    const {store, listEditor} = await createListEditor(['milk']);
    const undoRemoval = listEditor.removeRows(listEditor.rowIds);
    store.noteStore.removeNote(listEditor.noteId);

    undoRemoval();

    expect(store.noteStore.notes.size).toBe(0);
  });

  test('it is refused with a message if the list has filled up', async () => {
    const {store, listEditor} = await createListEditor(
      buildItemTexts(MAX_NOTE_ITEM_COUNT),
    );
    const undoRemoval = listEditor.removeRows([listEditor.rowIds[0]]);
    submitItem(listEditor, 'milk');

    undoRemoval();

    expect(listEditor.items).toHaveLength(MAX_NOTE_ITEM_COUNT);
    expect(store.toastStore.toast.message).toMatch('up to 2,000 items');
  });
});

test('sorting on opening is not an edit', async () => {
  const {listEditor, getItems} = await createListEditor(
    [buildCheckedItem('milk'), 'eggs'],
    {updatedAt: 1000},
  );

  expect(getItems()).toEqual(['eggs', '[x] milk']);
  expect(listEditor.note.updatedAt).toBe(1000);
});

test('edits keep an item’s extra fields', async () => {
  const {listEditor, getItemId} = await createListEditor([
    {text: 'milk', requestedBy: 'Mum'},
    'eggs',
  ]);
  const itemId = getItemId('milk');

  listEditor.setRowText(itemId, 'oat milk');
  listEditor.toggleRow(itemId);
  submitItem(listEditor, 'oat milk');
  listEditor.moveRow(0, 1);

  expect(listEditor.items[1]).toEqual({
    id: itemId,
    text: 'oat milk',
    checked: false,
    requestedBy: 'Mum',
  });
});

test('a move skips the draft when an item has arrived after it', async () => {
  const {store, listEditor} = await createListEditor(['milk']);
  listEditor.setDraftText('te');
  store.noteStore.editNote(listEditor.noteId, {
    items: [...listEditor.items, {id: 'request', text: 'jam', checked: false}],
  });

  listEditor.moveRow(0, 1);

  expect(listEditor.rows.map(item => item.text)).toEqual(['jam', 'milk']);
});

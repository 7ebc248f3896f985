import {act, screen} from '@testing-library/react-native';
import {MAX_NOTE_CHARACTER_COUNT} from '../../src/domain/notes';
import {formatNoteText} from '../../src/domain/note_text';
import {
  clearMock,
  renderEditor,
  selectText,
  setSelectionMock,
} from '../../test/editor/render_editor';
import {
  changeText,
  pressButton,
  pressDialogButton,
  queryCreatures,
  renderApp,
  selectMenuItem,
} from '../../test/render_app';
import {createTestStore, waitForNextTask} from '../../test/store';

const FIELDS = [
  {kind: 'Text', label: 'Title', prefix: ''},
  {kind: 'Text', label: 'Note', prefix: ''},
  {kind: 'List', label: 'Add item', prefix: '☐ '},
];

async function renderNewNote(kind) {
  const context = await renderApp();
  await pressButton(context.user, 'Add a note');
  await pressButton(context.user, kind);
  return context;
}

/** Returns the text of the note that a kill at this moment would leave. */
async function loadStoredText(services) {
  await act(waitForNextTask);
  const storage = services.storage.clone();
  const {store} = await createTestStore({services: {storage}});
  return formatNoteText(store.noteStore.activeNotes[0]);
}

test.each([
  ['Text', 'Note'],
  ['List', 'Add item'],
])('two taps on + and %s focus the field "%s"', async (kind, label) => {
  await renderNewNote(kind);

  expect(screen.getByLabelText(label)).toHaveProp('autoFocus', true);
});

test('rereading a note does not raise the keyboard', async () => {
  await renderEditor({body: 'Gift idea'});

  expect(screen.getByLabelText('Note')).toHaveProp('autoFocus', false);
});

test.each(FIELDS)(
  '"oat milk" typed into $label survives backgrounding and a restart',
  async ({kind, label, prefix}) => {
    const {services, user} = await renderNewNote(kind);

    await user.type(screen.getByLabelText(label), 'oat milk', {skipBlur: true});
    act(() => services.appState.setForeground(false));

    expect(await loadStoredText(services)).toBe(`${prefix}oat milk`);
  },
);

test.each(FIELDS)(
  'composing in $label stores 牛乳 and writes nothing back',
  async ({kind, label, prefix}) => {
    const {services} = await renderNewNote(kind);
    const input = screen.getByLabelText(label);

    for (const text of ['ぎ', 'ぎゅう', 'ぎゅうにゅう', '牛乳']) {
      changeText(label, text);
      await act(waitForNextTask);
    }

    expect(await loadStoredText(services)).toBe(`${prefix}牛乳`);
    expect(input).toBeOnTheScreen();
    expect(input).toHaveProp('defaultValue', '');
    for (const propName of ['value', 'selection', 'maxLength']) {
      expect(input).not.toHaveProp(propName);
    }
    expect(clearMock).not.toHaveBeenCalled();
    expect(setSelectionMock).not.toHaveBeenCalled();
  },
);

test('past the character limit the field returns to the stored text', async () => {
  const {getNote} = await renderEditor({body: 'Dear'});
  changeText('Note', 'Dear diary');

  changeText('Note', `Dear diary${'!'.repeat(MAX_NOTE_CHARACTER_COUNT)}`);

  expect(screen.getByText(/up to 200,000 characters/)).toBeOnTheScreen();
  expect(screen.getByLabelText('Note')).toHaveDisplayValue('Dear diary');
  expect(getNote().body).toBe('Dear diary');
});

test('a refused paste leaves the caret where it was', async () => {
  await renderEditor({body: 'Dear diary'});
  selectText('Note', 4);

  changeText('Note', `Dear${'!'.repeat(MAX_NOTE_CHARACTER_COUNT)} diary`);

  expect(setSelectionMock).toHaveBeenLastCalledWith(4, 4);
});

test('lines pasted into the title continue in the body', async () => {
  await renderEditor({body: 'Serves 4'});

  changeText('Title', 'Curry\r\n\r\nFry the onions');

  expect(screen.getByLabelText('Title')).toHaveDisplayValue('Curry');
  expect(screen.getByLabelText('Note')).toHaveProp(
    'defaultValue',
    'Fry the onions\nServes 4',
  );
});

test('the menu pins and unpins the note', async () => {
  const {getNote, user} = await renderEditor({title: 'Groceries'});

  await selectMenuItem(user, 'Note options', 'Pin');
  expect(getNote().isPinned).toBe(true);
  await selectMenuItem(user, 'Note options', 'Unpin');

  expect(getNote().isPinned).toBe(false);
});

test('cancelling the confirmation keeps the note', async () => {
  const {getNote, user} = await renderEditor({title: 'Gift'});

  await selectMenuItem(user, 'Note options', 'Delete note');
  await pressDialogButton(user, 'Cancel');

  expect(getNote().deletedAt).toBeNull();
});

test('a deleted note leaves the garden until Undo', async () => {
  const {user} = await renderEditor({title: 'Gift'});

  await selectMenuItem(user, 'Note options', 'Delete note');
  await pressDialogButton(user, 'Delete');
  expect(queryCreatures(/^Gift/)).toHaveLength(0);
  await pressButton(user, 'Undo');

  expect(queryCreatures(/^Gift/)).toHaveLength(1);
});

test('a note trashed while it is open can be restored in place', async () => {
  const {noteId, store, user} = await renderEditor({body: 'Gift idea'});

  act(() => store.noteStore.trashNote(noteId));
  expect(screen.queryByLabelText('Note options')).toBeNull();
  await pressButton(user, 'Restore');

  expect(screen.getByLabelText('Note')).toHaveDisplayValue('Gift idea');
});

test('a list removed while it is open says so and stays removed', async () => {
  const {getNote, noteId, store, user} = await renderEditor({items: ['milk']});
  changeText('Add item', 'eggs');
  await pressButton(user, 'Edit milk');

  act(() => store.noteStore.removeNote(noteId));

  expect(screen.getByText('This note has been deleted')).toBeOnTheScreen();
  expect(getNote()).toBeUndefined();
});

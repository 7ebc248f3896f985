import {screen} from '@testing-library/react-native';
import {pressButton, pressDialogButton, renderApp} from '../../test/render_app';

const DAY_MS = 24 * 60 * 60 * 1000;

function buildTrashedNote(title, fields) {
  return {title, deletedAt: Date.now() - 10 * DAY_MS, ...fields};
}

async function renderTrash(notes) {
  const context = await renderApp({notes});
  await pressButton(context.user, 'Settings');
  await pressButton(context.user, /^Trash/);
  return context;
}

function getStoredTitles({noteStore}) {
  return Array.from(noteStore.notes.values(), note => note.title);
}

test('a trashed note shows the days left to restore it', async () => {
  await renderTrash([buildTrashedNote('Gift')]);

  expect(screen.getByText('20 days left')).toBeOnTheScreen();
});

test('Restore returns a note to the garden', async () => {
  const {store, user} = await renderTrash([buildTrashedNote('Gift')]);

  await pressButton(user, 'Restore Gift');

  expect(store.noteStore.activeNotes).toMatchObject([{title: 'Gift'}]);
  expect(screen.getByText('The trash is empty')).toBeOnTheScreen();
});

test('Restore says when the note’s place is left off', async () => {
  const note = buildTrashedNote('Gift', {placeId: 'unavailable'});
  const {user} = await renderTrash([note]);

  await pressButton(user, 'Restore Gift');

  expect(screen.getByText(/place reminder was left off/)).toBeOnTheScreen();
});

test('a note is deleted for good only after confirmation', async () => {
  const {store, user} = await renderTrash([buildTrashedNote('Gift')]);

  await pressButton(user, 'Delete Gift for good');
  expect(getStoredTitles(store)).toEqual(['Gift']);
  await pressDialogButton(user, 'Delete for good');

  expect(getStoredTitles(store)).toEqual([]);
});

test('emptying the trash leaves the other notes', async () => {
  const {store, user} = await renderTrash([
    buildTrashedNote('Gift'),
    buildTrashedNote('Trip'),
    {title: 'Curry'},
  ]);

  await pressButton(user, 'Empty trash');
  await pressDialogButton(user, 'Delete for good');

  expect(getStoredTitles(store)).toEqual(['Curry']);
});

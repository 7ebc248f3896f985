import {act, screen, waitFor} from '@testing-library/react-native';
import {buildFile, buildTakeoutFile} from '../../test/backup/files';
import {saveBackup} from '../../test/backup/jobs';
import {addPhotoFrame} from '../../test/backup/photo_frame';
import {pressButton, queryCreatures, renderApp} from '../../test/render_app';
import {createTestStore} from '../../test/store';

const DAY_MS = 24 * 60 * 60 * 1000;
const FIND_OPTIONS = {timeout: 60_000};

function findText(text) {
  return screen.findByText(text, {}, FIND_OPTIONS);
}

async function openScreen(rowName, pickedFiles = []) {
  const context = await renderApp();
  context.services.documents.pickedFiles = pickedFiles;
  await pressButton(context.user, 'Settings');
  await pressButton(context.user, rowName);
  return context;
}

async function previewBackup() {
  const {store} = await createTestStore({
    notes: [{title: 'Kyoto'}, {title: 'Nara', remindAt: Date.now() + DAY_MS}],
  });
  const context = await openScreen('Restore a backup', [
    await saveBackup(store),
  ]);
  await pressButton(context.user, 'Choose a backup');
  await findText('Restore this backup?');
  return context;
}

test('Settings shows when the last backup was saved', async () => {
  const {user} = await openScreen(/No backup saved yet/);

  await pressButton(user, 'Choose where to save');
  await findText('Backup saved');
  await pressButton(user, 'Done');

  expect(screen.getByRole('button', {name: /Last saved/})).toBeOnTheScreen();
});

test('a saved backup says that a photo was left out', async () => {
  const context = await openScreen(/Save a backup/);
  act(() => addPhotoFrame(context));
  context.services.photos.files.clear();

  await pressButton(context.user, 'Choose where to save');

  expect(await findText(/^1 frame photo was left out/)).toBeOnTheScreen();
});

test('a saved backup says that a damaged entry was left out', async () => {
  const {user} = await renderApp({notes: [{title: 'A', openCount: -1}]});
  await pressButton(user, 'Settings');
  await pressButton(user, /Save a backup/);

  await pressButton(user, 'Choose where to save');

  expect(await findText(/^1 entry on this phone is damaged/)).toBeOnTheScreen();
});

test('the save screen says that shared-garden keys stay out of the file', async () => {
  await openScreen(/Save a backup/);

  expect(screen.getByText(/Their keys stay on this phone/)).toBeOnTheScreen();
});

test('a backup shows what it holds before anything changes', async () => {
  const {store} = await previewBackup();

  expect(screen.getByTestId('notes')).toHaveTextContent('Notes2');
  expect(store.noteStore.activeNotes).toEqual([]);
});

test('a confirmed restore brings the creatures into the garden', async () => {
  const {user} = await previewBackup();

  await pressButton(user, 'Restore');
  await findText('Your garden is back');
  await pressButton(user, 'Go to the garden');

  expect(queryCreatures(/^(Kyoto|Nara),/)).toHaveLength(2);
});

test('a new phone is offered the permission that restored reminders need', async () => {
  const {services, user} = await previewBackup();
  services.notifier.permissions.notifications = 'undetermined';
  await pressButton(user, 'Restore');

  await user.press(await findText(/allow notifications/i));

  await waitFor(() =>
    expect(services.notifier.permissions.notifications).toBe('granted'),
  );
});

test('leaving the preview restores nothing and closes the file', async () => {
  const {store, services, user} = await previewBackup();

  await pressButton(user, 'Back');

  expect(store.noteStore.activeNotes).toEqual([]);
  expect(services.documents.openFileCount).toBe(0);
});

test('a refused backup gets a message that names the cause', async () => {
  const file = {...buildFile('a.zip', ''), size: 3e9};
  const {user} = await openScreen('Restore a backup', [file]);

  await pressButton(user, 'Choose a backup');

  expect(await findText(/The file is larger than 2 GB/)).toBeOnTheScreen();
});

test('an import ends with what came in, what was skipped and why', async () => {
  const {user} = await openScreen(/Import notes/, [
    buildTakeoutFile([{title: 'A'}, {title: 'B'}]),
    buildFile('old.txt', Uint8Array.of(0xff)),
  ]);

  await pressButton(user, 'Choose files');

  expect(await findText('2 notes moved in')).toBeOnTheScreen();
  expect(screen.getByText('old.txt')).toBeOnTheScreen();
  expect(screen.getByText(/isn’t plain UTF-8 text/)).toBeOnTheScreen();
});

test('a long list of skipped files opens on request', async () => {
  const files = ['a', 'b', 'c', 'd'].map(name => buildFile(`${name}.pdf`, ''));
  const {user} = await openScreen(/Import notes/, files);
  await pressButton(user, 'Choose files');
  await findText('No notes were added');

  await pressButton(user, 'Show 1 more');

  expect(screen.getByText(/d\.pdf/)).toBeOnTheScreen();
});

test('a file that is slow to open can be cancelled', async () => {
  const {services, user} = await openScreen(/Import notes/, [
    buildFile('a.txt', 'a'),
  ]);
  services.documents.openFiles = () => new Promise(() => {});
  await pressButton(user, 'Choose files');
  await screen.findByRole('progressbar', {name: 'Opening…'}, FIND_OPTIONS);

  await pressButton(user, 'Cancel');

  expect(screen.getByRole('button', {name: 'Choose files'})).toBeOnTheScreen();
});

test('Settings reports an import that fails after its screen was left', async () => {
  const {services, user} = await openScreen(/Import notes/, [
    buildFile('a.txt', 'a'),
  ]);
  let rejectWrite;
  services.storage.setMany = () =>
    new Promise((_, reject) => (rejectWrite = reject));
  await pressButton(user, 'Choose files');
  await screen.findByRole('progressbar', {name: 'Moving in…'}, FIND_OPTIONS);
  await pressButton(user, 'Back');

  rejectWrite(new Error('SQLITE_FULL'));

  expect(await findText('Didn’t finish. Tap to see why.')).toBeOnTheScreen();
});

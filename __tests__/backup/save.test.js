import {RECORD_SCHEMAS} from '../../src/domain/backup_records';
import {
  MAX_NOTE_CHARACTER_COUNT,
  MAX_NOTE_ITEM_COUNT,
} from '../../src/domain/notes';
import {MAX_PHOTO_BYTE_COUNT} from '../../src/storage/file_limits';
import {readZipTexts} from '../../test/backup/files';
import {restoreBackup, saveBackup} from '../../test/backup/jobs';
import {addPhotoFrame, PHOTO_URI} from '../../test/backup/photo_frame';
import {buildTestNote} from '../../test/builders';
import {createNetwork} from '../../test/sharing/network';
import {createTestStore, restartStore} from '../../test/store';

async function runSaveJob({backupStore}) {
  await backupStore.saveJob.start();
  return backupStore.saveJob.state;
}

test('a backup holds every field of a note', () => {
  expect(Object.keys(RECORD_SCHEMAS.notes.entries).sort()).toEqual(
    Object.keys(buildTestNote()).sort(),
  );
});

test('a backup holds the notes again as readable text', async () => {
  const items = ['豆腐', {text: 'rice', checked: true}];
  const {store} = await createTestStore({notes: [{title: 'Groceries', items}]});

  const texts = readZipTexts(await saveBackup(store));

  expect(texts['notes.txt']).toContain('Groceries\n\n☐ 豆腐\n☑ rice');
});

test('a backup holds neither the key nor the id of a shared garden', async () => {
  const network = await createNetwork();
  const {creator, gardenId, url} = await network.createGarden();

  const texts = readZipTexts(await saveBackup(creator.store));

  const allText = Object.values(texts).join('');
  expect(allText).not.toContain(url.split('#')[1]);
  expect(allText).not.toContain(gardenId);
});

test('the time of the last backup survives a restart', async () => {
  const {store} = await createTestStore();

  const {result} = await runSaveJob(store);

  const {backupStore} = await restartStore(store);
  expect(backupStore.lastBackupAt).toBe(result.createdAt);
});

test('cancelling the save dialog records no backup', async () => {
  const {store, services} = await createTestStore();
  services.documents.isSaveCancelled = true;

  expect(await runSaveJob(store)).toEqual({status: 'idle'});
  expect(store.backupStore.lastBackupAt).toBeNull();
});

test('a failed write is reported and leaves no temporary file', async () => {
  const {store, services} = await createTestStore();
  services.documents.writeError = new Error('ENOSPC');

  expect(await runSaveJob(store)).toMatchObject({status: 'failed'});
  expect(services.documents.openFileCount).toBe(0);
});

test('the largest possible notes can be saved and restored', async () => {
  // JSON spends six bytes on a control character.
  const text = '\u0001'.repeat(MAX_NOTE_CHARACTER_COUNT / MAX_NOTE_ITEM_COUNT);
  const items = Array(MAX_NOTE_ITEM_COUNT).fill({
    text,
    requestedBy: 'あ'.repeat(40),
  });
  const oldDevice = await createTestStore({notes: [{items}, {items}]});
  const {store} = await createTestStore();

  await restoreBackup(store, await saveBackup(oldDevice.store));

  expect(store.noteStore.activeNotes).toEqual(
    oldDevice.store.noteStore.activeNotes,
  );
});

test('a frame whose photo is missing can be saved and restored', async () => {
  const oldDevice = await createTestStore();
  addPhotoFrame(oldDevice);
  oldDevice.services.photos.files.clear();
  const {store} = await createTestStore();

  await restoreBackup(store, await saveBackup(oldDevice.store));

  expect(Array.from(store.gardenStore.placements.values())).toMatchObject([
    {photoUri: PHOTO_URI},
  ]);
});

test('a backup with a record that a restore would refuse is not saved', async () => {
  const {store, services} = await createTestStore({
    notes: [{title: 'A', openCount: -1}],
  });

  const {errorCode} = await runSaveJob(store);

  expect(errorCode).toBe('unsavableRecord');
  expect(services.documents.savedFiles).toEqual([]);
});

test('a backup past the limits of a restore is not saved', async () => {
  const device = await createTestStore();
  addPhotoFrame(device, new Uint8Array(MAX_PHOTO_BYTE_COUNT + 1));

  const {errorCode} = await runSaveJob(device.store);

  expect(errorCode).toBe('tooLargeToSave');
  expect(device.services.documents.savedFiles).toEqual([]);
});

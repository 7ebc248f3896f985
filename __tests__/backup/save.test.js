import {RECORD_SCHEMAS} from '../../src/domain/backup_records';
import {
  MAX_NOTE_CHARACTER_COUNT,
  MAX_NOTE_ITEM_COUNT,
} from '../../src/domain/notes';
import {
  MAX_PHOTO_BYTE_COUNT,
  MAX_RECORD_PART_BYTE_COUNT,
} from '../../src/storage/file_limits';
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

describe('a record that a restore would refuse', () => {
  const notes = [{title: 'Invalid', openCount: -1}, {title: 'Valid'}];

  test('does not keep the others from being restored', async () => {
    const oldDevice = await createTestStore({notes});
    const {store} = await createTestStore();

    await restoreBackup(store, await saveBackup(oldDevice.store));

    expect(store.noteStore.activeNotes).toMatchObject([{title: 'Valid'}]);
  });

  test('is counted as omitted', async () => {
    const {store} = await createTestStore({notes});

    const {result} = await runSaveJob(store);

    expect(result).toMatchObject({counts: {notes: 1}, omittedRecordCount: 1});
  });

  test('is still in the readable text', async () => {
    const {store} = await createTestStore({notes});

    const texts = readZipTexts(await saveBackup(store));

    expect(texts['notes.txt']).toContain('Invalid');
  });
});

test('a note that did not load is counted as omitted', async () => {
  const {store, services} = await createTestStore();
  services.storage.values.set('notes:corrupt', '{"id":');

  const {result} = await runSaveJob(await restartStore(store));

  expect(result.omittedRecordCount).toBe(1);
});

test('a photo past the size limit is omitted from a backup', async () => {
  const device = await createTestStore();
  addPhotoFrame(device, new Uint8Array(MAX_PHOTO_BYTE_COUNT + 1));

  const {result} = await runSaveJob(device.store);

  expect(result).toMatchObject({counts: {photos: 0}, omittedPhotoCount: 1});
});

test('an unreadable photo is omitted from a backup', async () => {
  const device = await createTestStore();
  addPhotoFrame(device);
  jest
    .spyOn(device.services.photos, 'readBytes')
    .mockRejectedValue(new Error('EIO'));

  const {result} = await runSaveJob(device.store);

  expect(result.omittedPhotoCount).toBe(1);
});

test('a backup past the limits of a restore is not saved', async () => {
  const requestedBy = 'a'.repeat(MAX_RECORD_PART_BYTE_COUNT);
  const device = await createTestStore({
    notes: [{items: [{text: 'milk', requestedBy}]}],
  });

  const {errorCode} = await runSaveJob(device.store);

  expect(errorCode).toBe('tooLargeToSave');
  expect(device.services.documents.savedFiles).toEqual([]);
});

import {readFileSync} from 'node:fs';
import {
  MAX_FILE_BYTE_COUNT,
  MAX_UNPACKED_BYTE_COUNT,
} from '../../src/storage/file_limits';
import {
  buildFile,
  buildTakeoutFile,
  editZipJson,
  setZipField,
} from '../../test/backup/files';
import VERSION_1_RECORDS from '../../test/backup/fixtures/version_1_records.json';
import {
  readStoredData,
  restoreBackup,
  saveBackup,
} from '../../test/backup/jobs';
import {
  addPhotoFrame,
  PHOTO_BYTES,
  PHOTO_URI,
} from '../../test/backup/photo_frame';
import {createTestStore} from '../../test/store';

const NOTES_PATH = 'records/notes/1.json';

let backupFile;

beforeAll(async () => {
  const device = await createTestStore({notes: [{title: 'A'}, {title: 'B'}]});
  addPhotoFrame(device);
  backupFile = await saveBackup(device.store);
});

async function expectRefusal(file, errorCode) {
  const {store, services} = await createTestStore({notes: [{title: 'Local'}]});
  const expectedData = readStoredData(services);

  const state = await restoreBackup(store, file);

  expect(state).toEqual({status: 'failed', errorCode});
  expect(readStoredData(services)).toEqual(expectedData);
  expect(services.documents.openFileCount).toBe(0);
}

// Users keep backups for years. Never regenerate this fixture.
test('a version-1 backup restores whole', async () => {
  const bytes = readFileSync(
    require.resolve('../../test/backup/fixtures/version_1.zip'),
  );
  const {store, services} = await createTestStore();

  await restoreBackup(store, {name: 'version_1.zip', bytes});

  const trashedKey = 'notes:00000000-0000-4000-8000-000000000003';
  expect(readStoredData(services)).toEqual({
    ...VERSION_1_RECORDS,
    [trashedKey]: {
      ...VERSION_1_RECORDS[trashedKey],
      deletedAt: expect.any(Number),
    },
    [PHOTO_URI]: PHOTO_BYTES,
  });
});

test.each([
  ['an empty file', 'notZip', () => buildFile('a.zip', '')],
  ['a text file', 'notZip', () => buildFile('a.txt', 'Buy milk. '.repeat(9))],
  ['a foreign zip', 'notBackup', () => buildTakeoutFile([{}])],
  [
    'a truncated backup',
    'damaged',
    file => buildFile('a.zip', file.bytes.subarray(0, -30)),
  ],
  [
    'a backup with corrupt notes',
    'damaged',
    file => setZipField(file, NOTES_PATH, 'crc', 1),
  ],
  [
    'a backup with a corrupt photo',
    'damaged',
    file => setZipField(file, PHOTO_URI, 'crc', 1),
  ],
  [
    'a backup that lost a note',
    'damaged',
    file => editZipJson(file, NOTES_PATH, notes => notes.slice(1)),
  ],
  [
    'a backup with a repeated id',
    'damaged',
    file => editZipJson(file, NOTES_PATH, ([note]) => [note, note]),
  ],
  [
    'a backup that understates a size',
    'damaged',
    file => setZipField(file, NOTES_PATH, 'size', 10),
  ],
  [
    'a backup of a newer version',
    'newerVersion',
    file => editZipJson(file, 'memoniwa.json', () => ({version: 2})),
  ],
  [
    'a file past the size limit',
    'fileTooLarge',
    file => ({...file, size: MAX_FILE_BYTE_COUNT + 1}),
  ],
  [
    'a backup past the unpacked size limit',
    'unpackedTooLarge',
    file => setZipField(file, NOTES_PATH, 'size', MAX_UNPACKED_BYTE_COUNT),
  ],
])(
  '%s is refused as %s and changes nothing',
  async (_, errorCode, buildInput) => {
    await expectRefusal(buildInput(backupFile), errorCode);
  },
);

test.each([
  ['notes', 'id', '__proto__'],
  ['notes', 'body', 'a'.repeat(200_001)],
  ['notes', 'items', null],
  ['notes', 'species', 'unicorn'],
  ['notes', 'tileX', -1],
  ['notes', 'dateStart', '2027-02-30'],
  ['notes', 'dateEnd', '2027-02-03'],
  ['notes', 'remindAt', 1e300],
  ['gardens', 'widthTiles', 1e9],
  ['placements', 'tileY', 0.5],
  ['placements', 'photoUri', 'photos/../../databases/memoniwa.db'],
])(
  'a backup whose %s have an invalid %s is refused',
  async (collectionName, field, value) => {
    const file = editZipJson(
      backupFile,
      `records/${collectionName}/1.json`,
      ([record, ...otherRecords]) => [
        {...record, [field]: value},
        ...otherRecords,
      ],
    );

    await expectRefusal(file, 'damaged');
  },
);

test('a restore onto a full disk is not reported as done, even the second time', async () => {
  const {store, services} = await createTestStore();
  services.storage.writeError = new Error('SQLITE_FULL');
  await restoreBackup(store, backupFile);

  const state = await restoreBackup(store, backupFile);

  expect(state).toEqual({status: 'failed', errorCode: 'storageFull'});
});

test('no frame is restored when its photo cannot be written', async () => {
  const {store, services} = await createTestStore();
  services.photos.writeError = new Error('ENOSPC');

  const {status} = await restoreBackup(store, backupFile);

  expect(status).toBe('failed');
  expect(store.gardenStore.placements.size).toBe(0);
});

test('a partly written photo is completed', async () => {
  const device = await createTestStore();
  addPhotoFrame(device, PHOTO_BYTES.slice(0, 1));

  await restoreBackup(device.store, backupFile);

  expect(device.services.photos.files.get(PHOTO_URI)).toEqual(PHOTO_BYTES);
});

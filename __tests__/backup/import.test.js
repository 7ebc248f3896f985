import {Buffer} from 'node:buffer';
import {readFileSync} from 'node:fs';
import {when} from 'mobx';
import {
  MAX_FILE_BYTE_COUNT,
  MAX_NOTE_FILE_BYTE_COUNT,
  MAX_TEXT_FILE_BYTE_COUNT,
  MAX_UNPACKED_BYTE_COUNT,
} from '../../src/storage/file_limits';
import {
  buildFile,
  buildKeepRecord,
  buildTakeoutFile,
  buildZipFile,
  setZipField,
} from '../../test/backup/files';
import {
  importFiles,
  readStoredData,
  restoreBackup,
  saveBackup,
} from '../../test/backup/jobs';
import {createTestStore} from '../../test/store';

const NOTE_PATH = 'Takeout/Keep/0.json';
const TAKEOUT_FILE = buildTakeoutFile([{}]);
const MIXED_FILES = [
  buildTakeoutFile([
    {listContent: [{text: 'milk', isChecked: true}]},
    {isTrashed: true},
    {createdTimestampUsec: 0, userEditedTimestampUsec: 0},
  ]),
  buildFile('Idea.TXT', 'A bench by the pond'),
];

async function importIntoNewStore(files) {
  const {store, services} = await createTestStore();
  const {result} = await importFiles(store, files);
  return {store, services, ...result, notes: store.noteStore.activeNotes};
}

test('a Takeout directory in any language gives exactly one note per note', async () => {
  const file = buildZipFile({
    'Takeout/Google Notizen/a.json': buildKeepRecord(),
    'Takeout/Google Notizen/a.html': '<p>Bring the red blanket</p>',
    'Takeout/Google Notizen/Labels.txt': 'Urlaub',
    '__MACOSX/Takeout/Google Notizen/._a.json': '\0\u0005',
  });

  const {notes, skippedGroups} = await importIntoNewStore([file]);

  expect(notes).toMatchObject([{title: 'Picnic', stage: 'egg'}]);
  expect(skippedGroups).toEqual([]);
});

// Written by Python's zipfile to an unseekable stream, with ZIP64_LIMIT = 0.
test('a zip with zip64 records, data descriptors and a comment imports', async () => {
  const bytes = readFileSync(
    require.resolve('../../test/backup/fixtures/takeout_zip64.zip'),
  );

  const {notes} = await importIntoNewStore([{name: 'takeout.zip', bytes}]);

  expect(notes.map(note => note.title)).toEqual(['買い物', 'Picnic']);
});

test('attachments are listed and never read', async () => {
  const attachments = [{filePath: 'lake.jpg', mimetype: 'image/jpeg'}];
  const file = buildZipFile(
    {
      'Takeout/Keep/lake.jpg': new Uint8Array(5_000_000),
      [NOTE_PATH]: buildKeepRecord({attachments}),
    },
    {level: 0},
  );

  const {skippedGroups, services} = await importIntoNewStore([file]);

  expect(skippedGroups).toEqual([{reason: 'attachment', names: ['lake.jpg']}]);
  expect(services.documents.readByteCount).toBeLessThan(100_000);
});

test('an attachment that is picked beside its note is listed once', async () => {
  const {skippedGroups} = await importIntoNewStore([
    buildFile('a.json', buildKeepRecord({attachments: [{filePath: 'a.png'}]})),
    buildFile('a.png', 'PNG'),
  ]);

  expect(skippedGroups).toEqual([{reason: 'attachment', names: ['a.png']}]);
});

test('an unreadable note in a zip is named and the others import', async () => {
  const file = buildZipFile({
    'Keep/a.json': '{"title": ',
    'Keep/b.json': buildKeepRecord(),
  });

  const {notes, skippedGroups} = await importIntoNewStore([file]);

  expect(notes).toHaveLength(1);
  expect(skippedGroups).toEqual([{reason: 'damaged', names: ['a.json']}]);
});

test('the result counts notes in the garden and in the trash', async () => {
  const {counts} = await importIntoNewStore(MIXED_FILES);

  expect(counts).toEqual({addedNotes: 3, trashedNotes: 1, existingNotes: 0});
});

test('importing twice adds nothing and keeps later edits', async () => {
  const {store, services, notes} = await importIntoNewStore(MIXED_FILES);
  store.noteStore.editNote(notes[0].id, {title: 'Edited'});
  await store.flushWrites();
  const expectedData = readStoredData(services);

  const {result} = await importFiles(store, MIXED_FILES);

  expect(result.counts.existingNotes).toBe(4);
  expect(readStoredData(services)).toEqual(expectedData);
});

test('different notes with the same creation time both import', async () => {
  const file = buildTakeoutFile([{textContent: 'A'}, {textContent: 'B'}]);

  expect((await importIntoNewStore([file])).notes).toHaveLength(2);
});

test('imported notes can be saved and restored', async () => {
  const oldDevice = await importIntoNewStore(MIXED_FILES);
  const {store, services} = await createTestStore();

  await restoreBackup(store, await saveBackup(oldDevice.store));

  expect(readStoredData(services)).toEqual(readStoredData(oldDevice.services));
});

describe.each([
  ['a.txt', 'Paint the fence\n\n柵を塗る'],
  ['a.md', '# Shop\n- [ ] milk\n- [x] 卵'],
  ['a.json', JSON.stringify(buildKeepRecord(), null, 2)],
])('%s', (name, text) => {
  test.each([
    ['a byte-order mark', `\ufeff${text}`],
    ['CRLF', text.replaceAll('\n', '\r\n')],
    ['trailing spaces', text.replaceAll('\n', ' \n')],
    ['blank lines', `\n \n${text}\n\t\n\n`],
  ])('with %s imports like the clean file', async (_, variant) => {
    const {counts} = await importIntoNewStore([
      buildFile(name, text),
      buildFile(name, variant),
    ]);

    expect(counts).toMatchObject({addedNotes: 1, existingNotes: 1});
  });
});

test.each([
  [
    'Shift_JIS text',
    'notUtf8',
    buildFile('a.txt', Buffer.from('838183828145', 'hex')),
  ],
  [
    'Latin-1 text',
    'notUtf8',
    buildFile('a.txt', Buffer.from('crème', 'latin1')),
  ],
  [
    'UTF-16 text',
    'notUtf8',
    buildFile('a.txt', Buffer.from('\ufeffmilk', 'utf16le')),
  ],
  [
    'unmarked UTF-16 text',
    'notUtf8',
    buildFile('a.txt', Buffer.from('milk', 'utf16le')),
  ],
  ['blank text', 'empty', buildFile('a.txt', ' \n')],
  ['a Keep note without text', 'empty', buildFile('a.json', {textContent: ''})],
  [
    'text past the character limit',
    'noteTooLong',
    buildFile('a.txt', 'a'.repeat(200_000)),
  ],
  [
    'a list past the item limit',
    'noteTooLong',
    buildFile('a.md', '- a\n'.repeat(2_001)),
  ],
  [
    'text past the size limit',
    'noteTooLong',
    {...buildFile('a.txt', 'a'), size: MAX_TEXT_FILE_BYTE_COUNT + 1},
  ],
  [
    'JSON past the size limit',
    'noteFileTooLarge',
    {...buildFile('a.json', {}), size: MAX_NOTE_FILE_BYTE_COUNT + 1},
  ],
  ['a PDF', 'unsupportedType', buildFile('a.pdf', '%PDF')],
  ['foreign JSON', 'notKeepNote', buildFile('a.json', {name: 'a'})],
  ['a foreign zip', 'notKeepNote', buildZipFile({'a.json': {}, 'b.txt': 'b'})],
  ['a backup', 'isBackup', buildZipFile({'memoniwa.json': {version: 1}})],
  [
    'a truncated zip',
    'damaged',
    buildFile('a.zip', TAKEOUT_FILE.bytes.subarray(0, 99)),
  ],
  [
    'an encrypted zip',
    'unsupportedZip',
    setZipField(TAKEOUT_FILE, NOTE_PATH, 'flagsAndMethod', 1),
  ],
  [
    'a zip past the size limit',
    'fileTooLarge',
    {...TAKEOUT_FILE, size: MAX_FILE_BYTE_COUNT + 1},
  ],
  [
    'a zip past the unpacked size limit',
    'unpackedTooLarge',
    setZipField(TAKEOUT_FILE, NOTE_PATH, 'size', MAX_UNPACKED_BYTE_COUNT + 1),
  ],
])('%s is named as %s and adds nothing', async (_, reason, file) => {
  const {notes, skippedGroups} = await importIntoNewStore([file]);

  expect(skippedGroups).toEqual([{reason, names: [file.name]}]);
  expect(notes).toEqual([]);
});

test('skipped notes are listed before skipped attachments', async () => {
  const {skippedGroups} = await importIntoNewStore([
    buildTakeoutFile([{attachments: [{filePath: 'lake.jpg'}]}]),
    buildFile('a.json', '{'),
  ]);

  expect(skippedGroups).toMatchObject([
    {reason: 'damaged'},
    {reason: 'attachment'},
  ]);
});

test('closing the picker keeps the result of the last import', async () => {
  const {store} = await createTestStore();
  const doneState = await importFiles(store, MIXED_FILES);

  expect(await importFiles(store, [])).toEqual(doneState);
});

test('a note that is restored during its import keeps its edits', async () => {
  const [note] = (await importIntoNewStore([TAKEOUT_FILE])).notes;
  const {store} = await createTestStore();
  when(
    () => store.backupStore.importJob.state.step === 'adding',
    () => store.noteStore.admitNote({...note, body: 'Edited'}),
  );

  await importFiles(store, [TAKEOUT_FILE]);

  expect(store.noteStore.activeNotes).toMatchObject([{body: 'Edited'}]);
});

test('a file that the phone cannot read is named', async () => {
  const {store, services} = await createTestStore();
  services.documents.readError = new Error('EIO');

  const {result} = await importFiles(store, [buildFile('a.txt', 'a')]);

  expect(result.skippedGroups).toEqual([
    {reason: 'readFailed', names: ['a.txt']},
  ]);
});

test('an import onto a full disk is not reported as done', async () => {
  const {store, services} = await createTestStore();
  services.storage.writeError = new Error('SQLITE_FULL');

  const state = await importFiles(store, [TAKEOUT_FILE]);

  expect(state).toEqual({status: 'failed', errorCode: 'storageFull'});
});

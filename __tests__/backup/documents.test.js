import * as fs from '@dr.pogodin/react-native-fs';
import {
  keepLocalCopy,
  pick,
  saveDocuments,
} from '@react-native-documents/picker';
import {documents} from '../../src/platform/documents';

jest.mock('@dr.pogodin/react-native-fs', () => ({
  CachesDirectoryPath: '/app data/cache',
  appendFile: jest.fn(),
  mkdir: jest.fn(),
  read: jest.fn(async () => 'AQID'),
  stat: jest.fn(async () => ({size: 9})),
  unlink: jest.fn(),
  writeFile: jest.fn(),
}));
jest.mock('@react-native-documents/picker', () => ({
  errorCodes: {OPERATION_CANCELED: 'OPERATION_CANCELED'},
  keepLocalCopy: jest.fn(),
  pick: jest.fn(),
  saveDocuments: jest.fn(),
}));

const CANCELLATION = {code: 'OPERATION_CANCELED'};
const PICKED_FILE = {uri: 'content://drive/7', name: 'メモ.txt', size: null};
const LOCAL_COPY = {
  status: 'success',
  localUri: 'file:///app%20data/cache/a/0',
};
const FAILED_COPY = {status: 'error', copyError: 'No data was copied'};

function openCopy(copy) {
  keepLocalCopy.mockResolvedValue([copy]);
  return documents.openFiles([PICKED_FILE]);
}

function createZipFile() {
  return documents.createFile('a.zip', 'application/zip');
}

beforeEach(() => jest.clearAllMocks());

// In 'open' mode, keepLocalCopy would move the user's own file on iOS.
test('files are picked in import mode', async () => {
  pick.mockResolvedValue([PICKED_FILE]);

  expect(await documents.pickFiles({allowsMultiple: true})).toEqual([
    PICKED_FILE,
  ]);
  expect(pick).toHaveBeenCalledWith({
    mode: 'import',
    allowMultiSelection: true,
  });
});

test('a cancelled pick gives no files', async () => {
  pick.mockRejectedValue(CANCELLATION);

  expect(await documents.pickFiles({allowsMultiple: false})).toEqual([]);
});

test('files of the same name are copied to the cache under distinct names', async () => {
  keepLocalCopy.mockResolvedValue([LOCAL_COPY, LOCAL_COPY]);

  await documents.openFiles([PICKED_FILE, PICKED_FILE]);

  expect(keepLocalCopy).toHaveBeenCalledWith({
    files: ['0', '1'].map(fileName => ({uri: PICKED_FILE.uri, fileName})),
    destination: 'cachesDirectory',
  });
});

test('an open file has the size of its copy', async () => {
  const {files} = await openCopy(LOCAL_COPY);

  expect(files).toMatchObject([{name: 'メモ.txt', size: 9}]);
});

test('a chunk is read from the decoded path, by length and position', async () => {
  const {files} = await openCopy(LOCAL_COPY);

  expect(await files[0].readBytes(5, 3)).toEqual(Uint8Array.of(1, 2, 3));
  expect(fs.read).toHaveBeenCalledWith('/app data/cache/a/0', 3, 5, 'base64');
});

test('an empty file reads as no bytes, although Android fails to copy it', async () => {
  const {files} = await openCopy(FAILED_COPY);

  expect(await files[0].readBytes(0, 0)).toHaveLength(0);
});

test('a file that could not be copied fails when it is read', async () => {
  const {files} = await openCopy(FAILED_COPY);

  await expect(files[0].readBytes(0, 1)).rejects.toThrow('No data was copied');
});

test('closing picked files deletes only their copies', async () => {
  await (await openCopy(LOCAL_COPY)).close();

  expect(fs.unlink.mock.calls).toEqual([['/app data/cache/a/0']]);
});

test('bytes are appended to a created file as base64', async () => {
  await (await createZipFile()).appendBytes(Uint8Array.of(1, 2, 3));

  const [path] = fs.writeFile.mock.lastCall;
  expect(fs.appendFile).toHaveBeenCalledWith(path, 'AQID', 'base64');
});

test('the save dialog gets a percent-encoded URI, the name and the type', async () => {
  saveDocuments.mockResolvedValue([{uri: 'content://drive/8', error: null}]);

  expect(await (await createZipFile()).showSaveDialog()).toBe(true);
  expect(saveDocuments).toHaveBeenCalledWith({
    sourceUris: [
      expect.stringMatching(/^file:\/\/\/app%20data\/cache\/.+\/a\.zip$/),
    ],
    fileName: 'a.zip',
    mimeType: 'application/zip',
    copy: true,
  });
});

test('a cancelled save resolves to false', async () => {
  saveDocuments.mockRejectedValue(CANCELLATION);

  expect(await (await createZipFile()).showSaveDialog()).toBe(false);
});

test('a save that resolves with an error is a failure', async () => {
  saveDocuments.mockResolvedValue([{error: 'No output stream'}]);

  await expect((await createZipFile()).showSaveDialog()).rejects.toThrow(
    'No output stream',
  );
});

test('closing a created file deletes its directory', async () => {
  await (await createZipFile()).close();

  expect(fs.unlink.mock.calls).toEqual([fs.mkdir.mock.lastCall]);
});

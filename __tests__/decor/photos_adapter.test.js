import fs from 'node:fs';
import os from 'node:os';
import path from 'node:path';
import {screen} from '@testing-library/react-native';
import {Image} from 'react-native';
import {launchImageLibrary} from 'react-native-image-picker';
import {photos} from '../../src/platform/photos';
import {addFramedPhoto} from '../../test/decor/helpers';
import {renderApp} from '../../test/render_app';
import {createTestStore} from '../../test/store';

jest.mock('react-native-image-picker', () => ({launchImageLibrary: jest.fn()}));

// The library's calls, on a temporary directory of the real file system.
jest.mock('@dr.pogodin/react-native-fs', () => {
  const nodeFs = require('node:fs');
  return {
    DocumentDirectoryPath: null,
    exists: async filePath => nodeFs.existsSync(filePath),
    mkdir: jest.fn(async directory =>
      nodeFs.mkdirSync(directory, {recursive: true}),
    ),
    moveFile: async (uri, filePath) =>
      nodeFs.renameSync(uri.replace('file://', ''), filePath),
    readdir: async directory => nodeFs.readdirSync(directory),
    readFile: async (...parameters) => nodeFs.readFileSync(...parameters),
    unlink: async filePath => nodeFs.unlinkSync(filePath),
    writeFile: async (...parameters) => nodeFs.writeFileSync(...parameters),
  };
});

const nativeFs = jest.requireMock('@dr.pogodin/react-native-fs');

let containerDirectory;
let pickedPath;

beforeEach(() => {
  containerDirectory = fs.mkdtempSync(path.join(os.tmpdir(), 'photos-'));
  nativeFs.DocumentDirectoryPath = path.join(containerDirectory, 'version1');
  fs.mkdirSync(nativeFs.DocumentDirectoryPath);
  pickedPath = path.join(containerDirectory, 'picked.PNG');
  fs.writeFileSync(pickedPath, 'pixels');
  launchImageLibrary.mockResolvedValue({
    assets: [{uri: `file://${pickedPath}`}],
  });
});

afterEach(() => fs.rmSync(containerDirectory, {recursive: true}));

test('a framed photo still shows after the Documents path changes', async () => {
  const {store, services} = await createTestStore({services: {photos}});
  const {photoUri} = await addFramedPhoto(store);
  await store.flushWrites();
  const updatedDirectory = path.join(containerDirectory, 'version2');
  fs.renameSync(nativeFs.DocumentDirectoryPath, updatedDirectory);
  nativeFs.DocumentDirectoryPath = updatedDirectory;

  await renderApp({services: {photos, storage: services.storage.clone()}});

  expect(screen.UNSAFE_getByType(Image).props.source).toEqual({
    uri: `file://${updatedDirectory}/${photoUri}`,
  });
});

test('the picker is asked for one downsized photo', async () => {
  await photos.pickPhoto('first');

  expect(launchImageLibrary).toHaveBeenLastCalledWith(
    expect.objectContaining({
      mediaType: 'photo',
      selectionLimit: 1,
      maxWidth: 1024,
      maxHeight: 1024,
    }),
  );
});

test('the picker’s temporary file moves into the photo directory', async () => {
  expect(await photos.pickPhoto('first')).toBe('photos/first.png');

  expect(await photos.listPhotoUris()).toEqual(['photos/first.png']);
  expect(fs.existsSync(pickedPath)).toBe(false);
});

test('the photo directory is excluded from iCloud backups', async () => {
  await photos.pickPhoto('first');

  expect(nativeFs.mkdir).toHaveBeenLastCalledWith(
    `${nativeFs.DocumentDirectoryPath}/photos`,
    {
      NSURLIsExcludedFromBackupKey: true,
    },
  );
});

test('a cancelled picker resolves to null', async () => {
  launchImageLibrary.mockResolvedValue({didCancel: true});

  expect(await photos.pickPhoto('first')).toBeNull();
});

test('a picker error rejects with its code', async () => {
  launchImageLibrary.mockResolvedValue({errorCode: 'others'});

  await expect(photos.pickPhoto('first')).rejects.toThrow('errorCode others');
});

test('written bytes are read back unchanged', async () => {
  const bytes = Uint8Array.from({length: 256}, (_, index) => index);

  await photos.writeBytes('photos/first.jpg', bytes);

  expect(await photos.readBytes('photos/first.jpg')).toEqual(bytes);
});

test('a deleted photo has no URI and no bytes', async () => {
  const photoUri = await photos.pickPhoto('first');

  await photos.deletePhoto(photoUri);

  expect(await photos.resolveUri(photoUri)).toBeNull();
  expect(await photos.readBytes(photoUri)).toBeNull();
});

test('a photoUri cannot reach a file outside the photo directory', async () => {
  await photos.writeBytes('photos/first.jpg', Uint8Array.of(1));
  const photoUri = 'photos/../../picked.PNG';

  await photos.deletePhoto(photoUri);
  await expect(photos.writeBytes(photoUri, Uint8Array.of(1))).rejects.toThrow(
    RangeError,
  );

  expect(await photos.readBytes(photoUri)).toBeNull();
  expect(fs.readFileSync(pickedPath, 'utf8')).toBe('pixels');
});

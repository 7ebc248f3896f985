import {
  DocumentDirectoryPath,
  exists,
  mkdir,
  moveFile,
  readdir,
  readFile,
  unlink,
  writeFile,
} from '@dr.pogodin/react-native-fs';
import {base64} from '@scure/base';
import {launchImageLibrary} from 'react-native-image-picker';
import {
  assertPhotoUri,
  buildPhotoUri,
  isPhotoUri,
  MAX_PHOTO_SIDE_PIXELS,
  PHOTO_DIRECTORY,
} from '../domain/photos';

const PICKER_OPTIONS = {
  mediaType: 'photo',
  selectionLimit: 1,
  maxWidth: MAX_PHOTO_SIDE_PIXELS,
  maxHeight: MAX_PHOTO_SIDE_PIXELS,
  quality: 0.8,
  // Asks for JPEG instead of HEIC, so that a backup shows on any phone.
  assetRepresentationMode: 'compatible',
};

// iOS moves the documents directory when the app is updated, so only relative
// paths are stored (react-native-image-picker/react-native-image-picker#107).
function getAbsolutePath(relativePath) {
  return `${DocumentDirectoryPath}/${relativePath}`;
}

async function hasFile(photoUri) {
  return isPhotoUri(photoUri) && exists(getAbsolutePath(photoUri));
}

function createPhotoDirectory() {
  return mkdir(getAbsolutePath(PHOTO_DIRECTORY), {
    NSURLIsExcludedFromBackupKey: true,
  });
}

/** The files of frame photos. A `photoUri` is `photos/<id>.<extension>`. */
export const photos = {
  /** Resolves to the `photoUri` of a downsized copy, or null if cancelled. */
  async pickPhoto(photoId) {
    const {assets, didCancel, errorCode} =
      await launchImageLibrary(PICKER_OPTIONS);
    if (didCancel) {
      return null;
    }
    if (errorCode) {
      throw new Error(`launchImageLibrary failed with errorCode ${errorCode}`);
    }
    const temporaryUri = assets[0].uri;
    const photoUri = buildPhotoUri(photoId, temporaryUri);
    await createPhotoDirectory();
    await moveFile(temporaryUri, getAbsolutePath(photoUri));
    return photoUri;
  },

  /** Resolves to a URI that Image can show, or null if the file is missing. */
  async resolveUri(photoUri) {
    return (await hasFile(photoUri))
      ? `file://${getAbsolutePath(photoUri)}`
      : null;
  },

  /** Resolves to a Uint8Array, or null if the file is missing. */
  async readBytes(photoUri) {
    return (await hasFile(photoUri))
      ? base64.decode(await readFile(getAbsolutePath(photoUri), 'base64'))
      : null;
  },

  async writeBytes(photoUri, bytes) {
    assertPhotoUri(photoUri);
    await createPhotoDirectory();
    await writeFile(getAbsolutePath(photoUri), base64.encode(bytes), 'base64');
  },

  async listPhotoUris() {
    const path = getAbsolutePath(PHOTO_DIRECTORY);
    const fileNames = (await exists(path)) ? await readdir(path) : [];
    return fileNames.map(fileName => `${PHOTO_DIRECTORY}/${fileName}`);
  },

  async deletePhoto(photoUri) {
    if (await hasFile(photoUri)) {
      await unlink(getAbsolutePath(photoUri));
    }
  },
};

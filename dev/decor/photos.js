import {createAsyncStorage} from '@react-native-async-storage/async-storage';
import {base64} from '@scure/base';
import {
  assertPhotoUri,
  buildPhotoUri,
  MAX_PHOTO_SIDE_PIXELS,
} from '../../src/domain/photos';

const DATA_URI_PREFIX = 'data:image/jpeg;base64,';

function pickImageFile() {
  return new Promise(resolve => {
    const input = document.createElement('input');
    input.type = 'file';
    input.accept = 'image/*';
    input.addEventListener('change', () => resolve(input.files[0]));
    input.addEventListener('cancel', () => resolve(null));
    input.click();
  });
}

async function encodeDownsizedJpeg(file) {
  const bitmap = await createImageBitmap(file);
  const longestSide = Math.max(bitmap.width, bitmap.height);
  const scale = Math.min(1, MAX_PHOTO_SIDE_PIXELS / longestSide);
  const canvas = document.createElement('canvas');
  canvas.width = Math.ceil(bitmap.width * scale);
  canvas.height = Math.ceil(bitmap.height * scale);
  canvas.getContext('2d').drawImage(bitmap, 0, 0, canvas.width, canvas.height);
  return canvas.toDataURL('image/jpeg').slice(DATA_URI_PREFIX.length);
}

/** Stands in for the photo picker and its files, which it keeps as base64. */
export function createBrowserPhotos() {
  const files = createAsyncStorage('preview-photos');
  return {
    async pickPhoto(photoId) {
      const file = await pickImageFile();
      if (!file) {
        return null;
      }
      const photoUri = buildPhotoUri(photoId, 'photo.jpg');
      await files.setItem(photoUri, await encodeDownsizedJpeg(file));
      return photoUri;
    },
    async resolveUri(photoUri) {
      const content = await files.getItem(photoUri);
      return content === null ? null : DATA_URI_PREFIX + content;
    },
    async readBytes(photoUri) {
      const content = await files.getItem(photoUri);
      return content === null ? null : base64.decode(content);
    },
    async writeBytes(photoUri, bytes) {
      assertPhotoUri(photoUri);
      await files.setItem(photoUri, base64.encode(bytes));
    },
    listPhotoUris: () => files.getAllKeys(),
    deletePhoto: photoUri => files.removeItem(photoUri),
  };
}

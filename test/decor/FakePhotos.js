import {assertPhotoUri, buildPhotoUri} from '../../src/domain/photos';

/** The photo picker and its files, in memory. */
export class FakePhotos {
  /** Bytes by `photoUri`. */
  files = new Map();
  /** The photo that the user picks next; null cancels the picker. */
  pickedBytes = Uint8Array.of(0xff, 0xd8, 0xff);
  writeError = null;

  async pickPhoto(photoId) {
    if (this.pickedBytes === null) {
      return null;
    }
    const photoUri = buildPhotoUri(photoId, 'photo.jpg');
    await this.writeBytes(photoUri, this.pickedBytes);
    return photoUri;
  }

  async resolveUri(photoUri) {
    return this.files.has(photoUri) ? `file:///documents/${photoUri}` : null;
  }

  async readBytes(photoUri) {
    return this.files.get(photoUri) ?? null;
  }

  async writeBytes(photoUri, bytes) {
    assertPhotoUri(photoUri);
    if (this.writeError) {
      throw this.writeError;
    }
    this.files.set(photoUri, Uint8Array.from(bytes));
  }

  async listPhotoUris() {
    return Array.from(this.files.keys());
  }

  async deletePhoto(photoUri) {
    this.files.delete(photoUri);
  }
}

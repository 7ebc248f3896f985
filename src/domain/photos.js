export const PHOTO_DIRECTORY = 'photos';

/** A picked photo is downsized until neither side is longer than this. */
export const MAX_PHOTO_SIDE_PIXELS = 1024;

const PHOTO_URI_PATTERN = /^photos\/[\w-]+\.\w+$/;

/** A backup can hold any string, and none may name a file outside `photos/`. */
export function isPhotoUri(value) {
  return typeof value === 'string' && PHOTO_URI_PATTERN.test(value);
}

export function assertPhotoUri(photoUri) {
  if (!isPhotoUri(photoUri)) {
    throw new RangeError(
      `photoUri must be photos/<id>.<extension>, got ${photoUri}`,
    );
  }
}

/** Returns the relative URI of a copy of `sourceUri`, with its extension. */
export function buildPhotoUri(photoId, sourceUri) {
  const extension = sourceUri.match(/\.(\w+)$/)?.[1] ?? 'jpg';
  return `${PHOTO_DIRECTORY}/${photoId}.${extension.toLowerCase()}`;
}

import {HOME_GARDEN_ID} from '../../src/domain/gardens';
import {PHOTO_FRAME_ITEM_ID} from '../../src/domain/decor_items';

export const PHOTO_URI = 'photos/family.jpg';
export const PHOTO_BYTES = Uint8Array.of(0xff, 0xd8, 0xff, 0xd9);

/** Adds a frame and its photo to the result of createTestStore. */
export function addPhotoFrame({store, services}, bytes = PHOTO_BYTES) {
  services.photos.files.set(PHOTO_URI, bytes);
  store.gardenStore.putPlacement({
    id: 'frame',
    gardenId: HOME_GARDEN_ID,
    itemId: PHOTO_FRAME_ITEM_ID,
    tileX: 0,
    tileY: 0,
    rotation: 0,
    photoUri: PHOTO_URI,
  });
}

import {getEnv, getRoot, isAlive} from 'mobx-state-tree';
import {parseRecordKey} from '../../storage/record_keys';

/** DecorStore's actions on the photos in frames, and on their files. */
export function createPhotoActions(self) {
  const releasedPhotoUris = [];
  let isPickerOpen = false;

  // A file outlives every stored reference to it. One that cannot be deleted
  // now is found by deleteOrphanedPhotos at the next launch.
  async function deleteUnusedFiles(photoUris) {
    if (photoUris.length === 0 || !isAlive(self)) {
      return;
    }
    const isFlushed = await getRoot(self).flushWrites();
    if (!isFlushed || !isAlive(self)) {
      return;
    }
    const {photos} = getEnv(self);
    const usedUris = new Set(self.photoFrames.map(frame => frame.photoUri));
    await Promise.allSettled(
      photoUris
        .filter(photoUri => !usedUris.has(photoUri))
        .map(photoUri => photos.deletePhoto(photoUri)),
    );
  }

  return {
    /** Opens the picker. Resolves to 'chosen', 'cancelled' or 'failed'. */
    async choosePhoto(placementId) {
      // The library keeps one callback, which a double tap would replace.
      if (isPickerOpen) {
        return 'cancelled';
      }
      const {generateId, photos} = getEnv(self);
      let photoUri;
      isPickerOpen = true;
      try {
        photoUri = await photos.pickPhoto(generateId());
      } catch {
        return 'failed';
      } finally {
        isPickerOpen = false;
      }
      if (photoUri === null || !isAlive(self)) {
        return 'cancelled';
      }
      self.setPhoto(placementId, photoUri);
      return 'chosen';
    },

    /** A null `photoUri` empties the frame. */
    setPhoto(placementId, photoUri) {
      const {gardenStore} = getRoot(self);
      const frame = gardenStore.placements.get(placementId);
      // The frame can be removed while the picker is still copying the photo.
      if (!frame) {
        self.releasePhoto(photoUri);
        return;
      }
      gardenStore.putPlacement({...frame, photoUri});
      self.releasePhoto(frame.photoUri);
    },

    /** Deletes the file, but not during placement mode, which can undo. */
    releasePhoto(photoUri) {
      if (photoUri) {
        releasedPhotoUris.push(photoUri);
      }
      if (!self.isPlacing) {
        self.deleteReleasedPhotos();
      }
    },

    deleteReleasedPhotos() {
      return deleteUnusedFiles(releasedPhotoUris.splice(0));
    },

    /** Deletes files that no frame shows, such as those left by a kill. */
    async deleteOrphanedPhotos() {
      const hasUnreadablePlacement = getRoot(self).unreadableKeys.some(
        key => parseRecordKey(key).collectionName === 'placements',
      );
      if (!hasUnreadablePlacement) {
        const {photos} = getEnv(self);
        await deleteUnusedFiles(await photos.listPhotoUris().catch(() => []));
      }
    },
  };
}

import {getEnv, getRoot, types} from 'mobx-state-tree';
import {PACK_DECORATION_IDS, PHOTO_FRAME_ITEM_ID} from '../domain/decor_items';
import {createCrownActions} from './decor/crown_actions';
import {createGardenActions} from './decor/garden_actions';
import {createPhotoActions} from './decor/photo_actions';

/**
 * What stands on a tile and can be moved.
 *
 * @typedef {object} Occupant
 * @property {'note' | 'placement'} type
 * @property {object} record The note or the placement.
 */

/** The rules of decorating. GardenStore and NoteStore hold the records. */
export const DecorStore = types
  .model('DecorStore')
  .volatile(() => ({
    isPlacing: false,
    // The item that is selected in the tray when placement mode opens.
    initialItemId: null,
    removingGardenIds: [],
  }))
  .views(self => ({
    get placements() {
      return Array.from(getRoot(self).gardenStore.placements.values());
    },
    get photoFrames() {
      return self.placements.filter(
        ({itemId}) => itemId === PHOTO_FRAME_ITEM_ID,
      );
    },
    /** Skips pieces in an unreadable garden, which the user cannot remove. */
    get placedCountsByItemId() {
      const {gardens} = getRoot(self).gardenStore;
      const counts = {};
      for (const {gardenId, itemId} of self.placements) {
        if (gardens.has(gardenId)) {
          counts[itemId] = (counts[itemId] ?? 0) + 1;
        }
      }
      return counts;
    },
    countPlaced(itemId) {
      return self.placedCountsByItemId[itemId] ?? 0;
    },
    /** Returns how many more can be placed: Infinity for a free item. */
    countStock(itemId) {
      if (!PACK_DECORATION_IDS.includes(itemId)) {
        return Infinity;
      }
      const ownedCount = getRoot(self).shopStore.countOwned(itemId);
      return Math.max(0, ownedCount - self.countPlaced(itemId));
    },
    /** @returns {?Occupant} */
    getOccupantAt(position) {
      const {gardenStore, noteStore} = getRoot(self);
      const noteId = gardenStore.getNoteIdAt(position);
      if (noteId) {
        return {type: 'note', record: noteStore.getSettledNote(noteId)};
      }
      const placement = gardenStore.getPlacementAt(position);
      return placement ? {type: 'placement', record: placement} : null;
    },
    /** The gardens in order, without those that are being removed. */
    get listedGardens() {
      return getRoot(self).gardenStore.sortedGardens.filter(
        garden => !self.removingGardenIds.includes(garden.id),
      );
    },
    /** Returns the garden that takes in the creatures of a removed one. */
    findFallbackGarden(gardenId) {
      return self.listedGardens.find(garden => garden.id !== gardenId);
    },
    /** Returns the settled note whose creature wears `crownId`, if any. */
    findWearer(crownId) {
      const {activeNotes} = getRoot(self).noteStore;
      return activeNotes.find(note => note.outfitId === crownId);
    },
  }))
  .actions(self => {
    function putOccupant({type, record}, {gardenId, tileX, tileY}) {
      const {gardenStore, noteStore} = getRoot(self);
      if (type === 'note') {
        noteStore.updateNote(record.id, {gardenId, tileX, tileY});
      } else {
        gardenStore.putPlacement({...record, gardenId, tileX, tileY});
      }
    }

    return {
      start() {
        self.deleteOrphanedPhotos();
      },

      startPlacing(itemId = null) {
        self.isPlacing = true;
        self.initialItemId = itemId;
      },

      stopPlacing() {
        self.isPlacing = false;
        self.deleteReleasedPhotos();
      },

      /** Returns the placement, or null without stock or a free `position`. */
      placeItem(itemId, position) {
        const {gardenStore} = getRoot(self);
        if (
          self.countStock(itemId) === 0 ||
          !gardenStore.isTileFree(position)
        ) {
          return null;
        }
        const id = getEnv(self).generateId();
        const record = {id, itemId, rotation: 0, photoUri: null};
        putOccupant({type: 'placement', record}, position);
        return gardenStore.placements.get(id);
      },

      /** Returns false, and moves nothing, unless `target` is free. */
      moveOccupant(source, target) {
        const occupant = self.getOccupantAt(source);
        if (!occupant || !getRoot(self).gardenStore.isTileFree(target)) {
          return false;
        }
        putOccupant(occupant, target);
        return true;
      },

      /** Undoes a change, even if a landmark has since claimed the tile. */
      restoreOccupant(occupant) {
        const {gardenStore} = getRoot(self);
        putOccupant(occupant, gardenStore.allocateTile(occupant.record));
      },

      rotatePlacement(placementId) {
        const {gardenStore} = getRoot(self);
        const placement = gardenStore.placements.get(placementId);
        const rotation = (placement.rotation + 90) % 360;
        gardenStore.putPlacement({...placement, rotation});
      },

      removePlacement(placementId) {
        const {gardenStore} = getRoot(self);
        const {photoUri} = gardenStore.placements.get(placementId);
        gardenStore.deletePlacement(placementId);
        self.releasePhoto(photoUri);
      },
    };
  })
  .actions(createCrownActions)
  .actions(createGardenActions)
  .actions(createPhotoActions);

import {computed, createAtom} from 'mobx';
import {getEnv, getRoot, types} from 'mobx-state-tree';
import {
  buildGarden,
  containsTile,
  growGarden,
  HOME_GARDEN_ID,
  isGardenRecord,
} from '../domain/gardens';
import {isActiveNote} from '../domain/notes';
import {isPlacementRecord} from '../domain/placements';
import {findLandmarkSite, isLandmarkVisible} from '../domain/scenery';
import {TileIndex} from '../domain/TileIndex';
import {isSameTile} from '../domain/tiles';
import {t} from '../i18n';
import {buildRecordKey} from '../storage/record_keys';
import {RecordMap} from './models/RecordMap';

export const GARDEN_COLLECTIONS = {
  gardens: isGardenRecord,
  placements: isPlacementRecord,
};

function isSamePosition(first, second) {
  return first?.gardenId === second?.gardenId && isSameTile(first, second);
}

/**
 * Gardens, and what stands on their tiles. A position is
 * `{gardenId, tileX, tileY}`, so a note or a placement is also one.
 */
export const GardenStore = types
  .model('GardenStore', {gardens: RecordMap, placements: RecordMap})
  .extend(self => {
    const tileIndexes = new Map();
    const layoutAtom = createAtom('layout');

    function getTileIndex(gardenId) {
      if (!tileIndexes.has(gardenId)) {
        tileIndexes.set(gardenId, new TileIndex());
      }
      return tileIndexes.get(gardenId);
    }

    /** An observer reruns only if the result of `query(tileIndex)` changes. */
    function queryTileIndex(gardenId, query) {
      return computed(() => {
        layoutAtom.reportObserved();
        return query(getTileIndex(gardenId));
      }).get();
    }

    function getOccupantId(type, position) {
      return queryTileIndex(position.gardenId, tileIndex =>
        tileIndex.getOccupantId(type, position),
      );
    }

    function moveOccupant(type, previousRecord, record) {
      if (isSamePosition(previousRecord, record)) {
        return;
      }
      if (previousRecord) {
        getTileIndex(previousRecord.gardenId).removeOccupant(
          type,
          previousRecord,
        );
      }
      if (record) {
        getTileIndex(record.gardenId).addOccupant(type, record);
      }
      layoutAtom.reportChanged();
    }

    function handleNoteChange(note, previousNote) {
      moveOccupant(
        'note',
        isActiveNote(previousNote) ? previousNote : undefined,
        isActiveNote(note) ? note : undefined,
      );
    }

    function addHomeGarden() {
      const isHomeGardenUnreadable = getRoot(self).unreadableKeys.includes(
        buildRecordKey('gardens', HOME_GARDEN_ID),
      );
      const id = isHomeGardenUnreadable
        ? getEnv(self).generateId()
        : HOME_GARDEN_ID;
      self.putGarden(buildGarden({id}));
    }

    /** Indexes `notes`; returns those whose garden or tile is unavailable. */
    function indexNotes(notes) {
      const gardensById = new Map(self.gardens.entries());
      const displacedNotes = [];
      for (const note of notes) {
        const garden = gardensById.get(note.gardenId);
        const tileIndex = getTileIndex(note.gardenId);
        if (
          garden &&
          containsTile(garden, note) &&
          !tileIndex.isOccupied(note)
        ) {
          tileIndex.addOccupant('note', note);
        } else {
          displacedNotes.push(note);
        }
      }
      return displacedNotes;
    }

    return {
      views: {
        get sortedGardens() {
          return Array.from(self.gardens.values()).sort(
            (first, second) => first.order - second.order,
          );
        },
        get currentGarden() {
          const gardenId =
            getRoot(self).settingsStore.getValue('currentGardenId');
          return self.gardens.get(gardenId) ?? self.sortedGardens[0];
        },
        getGardenName(gardenId) {
          return self.gardens.get(gardenId)?.name || t('garden.defaultName');
        },
        countNotes(gardenId) {
          return queryTileIndex(gardenId, tileIndex =>
            tileIndex.countOccupants('note'),
          );
        },
        getNoteIdAt(position) {
          return getOccupantId('note', position);
        },
        getPlacementAt(position) {
          const placementId = getOccupantId('placement', position);
          return placementId && self.placements.get(placementId);
        },
        getLandmarkAt({gardenId, tileX, tileY}) {
          const site = findLandmarkSite(tileX, tileY);
          const isTileEmpty = tile =>
            containsTile(self.gardens.get(gardenId), tile) &&
            !getTileIndex(gardenId).isOccupied(tile);
          const isVisible =
            site &&
            isLandmarkVisible(site, self.countNotes(gardenId), isTileEmpty);
          return isVisible ? site : null;
        },
        isTileFree(position) {
          const garden = self.gardens.get(position.gardenId);
          return (
            garden !== undefined &&
            containsTile(garden, position) &&
            !queryTileIndex(garden.id, tileIndex =>
              tileIndex.isOccupied(position),
            ) &&
            self.getLandmarkAt(position) === null
          );
        },
      },

      actions: {
        start(notes) {
          const {noteStore} = getRoot(self);
          if (self.gardens.size === 0) {
            addHomeGarden();
          }
          self.placements.forEach(placement =>
            moveOccupant('placement', undefined, placement),
          );
          const displacedNotes = indexNotes(notes.filter(isActiveNote));
          noteStore.addChangeListener(handleNoteChange);
          displacedNotes.forEach(note =>
            noteStore.updateNote(note.id, self.allocateTile(note)),
          );
        },

        selectGarden(gardenId) {
          getRoot(self).settingsStore.setValue('currentGardenId', gardenId);
        },

        putGarden(garden) {
          self.gardens.set(garden.id, garden);
        },

        /** Deletes a garden that holds no notes or placements. */
        deleteEmptyGarden(gardenId) {
          self.gardens.delete(gardenId);
        },

        /**
         * Returns the position of `record`, a note or placement, if nothing else
         * is there; otherwise a free one, growing the garden when it is full.
         */
        allocateTile(record) {
          const {id, gardenId, tileX, tileY} = record;
          const garden = self.gardens.get(gardenId) ?? self.currentGarden;
          const tileIndex = getTileIndex(garden.id);
          const occupantId =
            tileIndex.getOccupantId('note', record) ??
            tileIndex.getOccupantId('placement', record) ??
            id;
          if (
            garden.id === gardenId &&
            containsTile(garden, record) &&
            occupantId === id
          ) {
            return {gardenId, tileX, tileY};
          }
          const tile = tileIndex.findSpawnTile();
          self.putGarden(growGarden(garden, tile));
          return {gardenId: garden.id, ...tile};
        },

        /** Stores `placement`; the caller checks that its tile is free. */
        putPlacement(placement) {
          const previousPlacement = self.placements.get(placement.id);
          self.placements.set(placement.id, placement);
          moveOccupant('placement', previousPlacement, placement);
        },

        deletePlacement(placementId) {
          moveOccupant('placement', self.placements.get(placementId));
          self.placements.delete(placementId);
        },
      },
    };
  });

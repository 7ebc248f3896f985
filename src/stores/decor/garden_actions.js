import {getEnv, getRoot, isAlive} from 'mobx-state-tree';
import {cleanGardenName, findGardenNameError} from '../../domain/garden_names';
import {buildGarden} from '../../domain/gardens';

// Moving a large garden's notes in one task would block input for seconds.
const CHUNK_NOTE_COUNT = 250;

/** DecorStore's actions on whole gardens. */
export function createGardenActions(self) {
  function findNameError(name, gardenId) {
    const {gardenStore} = getRoot(self);
    const otherNames = gardenStore.sortedGardens
      .filter(garden => garden.id !== gardenId)
      .map(garden => gardenStore.getGardenName(garden.id));
    return findGardenNameError(name, otherNames);
  }

  function putNamedGarden(garden, text) {
    const name = cleanGardenName(text);
    const errorCode = findNameError(name, garden.id);
    if (!errorCode) {
      getRoot(self).gardenStore.putGarden({...garden, name});
    }
    return errorCode;
  }

  function listNoteIds(gardenId) {
    const {activeNotes, trashedNotes} = getRoot(self).noteStore;
    return activeNotes
      .concat(trashedNotes)
      .filter(note => note.gardenId === gardenId)
      .map(note => note.id);
  }

  function moveNote(note, gardenId) {
    const {noteStore} = getRoot(self);
    noteStore.admitNote({...note, gardenId, tileX: null, tileY: null});
  }

  return {
    /** Adds and selects a garden. Returns the name's error code, or null. */
    addGarden(name) {
      const {gardenStore} = getRoot(self);
      const id = getEnv(self).generateId();
      const order = gardenStore.sortedGardens.at(-1).order + 1;
      const errorCode = putNamedGarden(buildGarden({id, order}), name);
      if (!errorCode) {
        gardenStore.selectGarden(id);
      }
      return errorCode;
    },

    /** Returns the name's error code, or null. */
    renameGarden(gardenId, name) {
      return putNamedGarden(
        getRoot(self).gardenStore.gardens.get(gardenId),
        name,
      );
    },

    moveNoteToGarden(noteId, gardenId) {
      const note = getRoot(self).noteStore.getNote(noteId);
      if (note.gardenId !== gardenId) {
        moveNote(note, gardenId);
      }
    },

    /**
     * Hides a garden at once, then empties and deletes it. The last garden
     * stays.
     */
    async removeGarden(gardenId) {
      const {gardenStore} = getRoot(self);
      const fallbackGarden = self.findFallbackGarden(gardenId);
      if (!fallbackGarden) {
        return;
      }
      self.removingGardenIds = [...self.removingGardenIds, gardenId];
      if (gardenStore.currentGarden.id === gardenId) {
        gardenStore.selectGarden(fallbackGarden.id);
      }
      const noteIds = listNoteIds(gardenId);
      while (noteIds.length > CHUNK_NOTE_COUNT) {
        self.evictNotes(gardenId, noteIds.splice(0, CHUNK_NOTE_COUNT));
        await new Promise(resolve => setTimeout(resolve));
        if (!isAlive(self)) {
          return;
        }
      }
      self.finishGardenRemoval(gardenId);
    },

    /** Moves those of `noteIds` that are still in the garden to its fallback. */
    evictNotes(gardenId, noteIds) {
      const {noteStore} = getRoot(self);
      const fallbackGarden = self.findFallbackGarden(gardenId);
      noteIds
        .map(noteId => noteStore.getNote(noteId))
        .filter(note => note?.gardenId === gardenId)
        .forEach(note => moveNote(note, fallbackGarden.id));
    },

    finishGardenRemoval(gardenId) {
      self.evictNotes(gardenId, listNoteIds(gardenId));
      self.placements
        .filter(placement => placement.gardenId === gardenId)
        .forEach(placement => self.removePlacement(placement.id));
      getRoot(self).gardenStore.deleteEmptyGarden(gardenId);
      self.removingGardenIds = self.removingGardenIds.filter(
        id => id !== gardenId,
      );
    },
  };
}

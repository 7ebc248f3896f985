import {getEnv, getRoot} from 'mobx-state-tree';
import {cleanGardenName, findGardenNameError} from '../../domain/garden_names';
import {buildGarden} from '../../domain/gardens';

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

    /** Empties and deletes a garden, unless it is the last one. */
    removeGarden(gardenId) {
      const {gardenStore, noteStore} = getRoot(self);
      const fallbackGarden = self.findFallbackGarden(gardenId);
      if (!fallbackGarden) {
        return;
      }
      const isInGarden = record => record.gardenId === gardenId;
      self.placements
        .filter(isInGarden)
        .forEach(placement => self.removePlacement(placement.id));
      Array.from(noteStore.notes.values())
        .filter(isInGarden)
        .forEach(note => moveNote(note, fallbackGarden.id));
      gardenStore.deleteEmptyGarden(gardenId);
    },
  };
}

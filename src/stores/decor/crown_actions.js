import {getRoot} from 'mobx-state-tree';

/** DecorStore's actions on crowns. Each crown has at most one wearer. */
export function createCrownActions(self) {
  return {
    /** Moves `crownId`, if it is owned, to the creature of `noteId`. */
    equipCrown(noteId, crownId) {
      const {noteStore, shopStore} = getRoot(self);
      if (shopStore.isOwned(crownId)) {
        self.unequipCrown(crownId);
        noteStore.updateNote(noteId, {outfitId: crownId});
      }
    },

    /** Reads every live record: the wearer may be open or in the trash. */
    unequipCrown(crownId) {
      const {noteStore} = getRoot(self);
      Array.from(noteStore.notes.values())
        .filter(note => note.outfitId === crownId)
        .forEach(note => noteStore.updateNote(note.id, {outfitId: null}));
    },
  };
}

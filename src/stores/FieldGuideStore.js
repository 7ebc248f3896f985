import {getRoot, types} from 'mobx-state-tree';
import {isLaterStage, STAGES} from '../domain/growth';
import {ALL_SPECIES, selectPalette} from '../domain/species';
import {RecordMap} from './models/RecordMap';

export const FIELD_GUIDE_COLLECTIONS = {
  metSpecies: record =>
    ALL_SPECIES.includes(record.id) && STAGES.includes(record.stage),
};

/** The most grown form met of each species. It outlives the note. */
export const FieldGuideStore = types
  .model('FieldGuideStore', {metSpecies: RecordMap})
  .actions(self => ({
    start() {
      getRoot(self).noteStore.addChangeListener((note, previousNote) => {
        if (note && note.stage !== previousNote?.stage) {
          const palette = selectPalette(note.id);
          self.admitEntry({id: note.species, stage: note.stage, palette});
        }
      });
    },

    /** Stores `{id, stage, palette}` if it is the most grown of its species. */
    admitEntry(entry) {
      const metStage = self.metSpecies.get(entry.id)?.stage ?? 'egg';
      if (isLaterStage(entry.stage, metStage)) {
        self.metSpecies.set(entry.id, entry);
      }
    },
  }));

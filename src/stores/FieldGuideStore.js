import {getRoot, types} from 'mobx-state-tree';
import {STAGES} from '../domain/growth';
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
      getRoot(self).noteStore.addChangeListener(self.recordCreature);
    },

    recordCreature(note) {
      if (!note) {
        return;
      }
      const {species, stage} = note;
      const metStage = self.metSpecies.get(species)?.stage ?? 'egg';
      if (STAGES.indexOf(stage) > STAGES.indexOf(metStage)) {
        const palette = selectPalette(note.id);
        self.metSpecies.set(species, {id: species, stage, palette});
      }
    },
  }));

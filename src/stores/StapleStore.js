import {types} from 'mobx-state-tree';
import {RecordMap} from './models/RecordMap';

export const STAPLE_COLLECTIONS = {
  staples: record => typeof record.text === 'string',
};

export const StapleStore = types
  .model('StapleStore', {staples: RecordMap})
  .actions(self => ({
    start() {},
    /** Adds a restored `{id, text, useCount}` unless it is already there. */
    admitStaple(staple) {
      if (!self.staples.has(staple.id)) {
        self.staples.set(staple.id, staple);
      }
    },
  }));

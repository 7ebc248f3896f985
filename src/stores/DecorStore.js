import {types} from 'mobx-state-tree';

export const DECOR_COLLECTIONS = {};

export const DecorStore = types
  .model('DecorStore')
  .volatile(() => ({isPlacing: false}))
  .actions(self => ({
    start() {},
    startPlacing() {
      self.isPlacing = true;
    },
  }));

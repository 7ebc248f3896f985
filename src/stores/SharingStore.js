import {types} from 'mobx-state-tree';

export const SHARING_COLLECTIONS = {};

export const SharingStore = types
  .model('SharingStore')
  .actions(() => ({start() {}}));

import {getEnv, types} from 'mobx-state-tree';
import {EncryptedApi} from '../api/EncryptedApi';
import {FAMILY_LIST_COLLECTIONS, FamilyLists} from './sharing/FamilyLists';
import {OWN_ANSWER_COLLECTIONS, OwnAnswers} from './sharing/OwnAnswers';
import {
  SHARED_GARDEN_COLLECTIONS,
  SharedGardens,
} from './sharing/SharedGardens';
import {ShareLinks} from './sharing/ShareLinks';

export const SHARING_COLLECTIONS = {
  ...SHARED_GARDEN_COLLECTIONS,
  ...OWN_ANSWER_COLLECTIONS,
  ...FAMILY_LIST_COLLECTIONS,
};

/** It makes no request until a screen asks for one, and never queues a write. */
export const SharingStore = types
  .compose('SharingStore', SharedGardens, OwnAnswers, FamilyLists, ShareLinks)
  .volatile(() => ({encryptedApi: null}))
  .actions(self => ({
    start() {
      self.encryptedApi = new EncryptedApi(getEnv(self));
    },
  }));

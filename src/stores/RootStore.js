import {
  addDisposer,
  getEnv,
  onPatch,
  splitJsonPath,
  types,
} from 'mobx-state-tree';
import {loadRecords} from '../storage/load_records';
import {buildRecordKey} from '../storage/record_keys';
import {WriteQueue} from '../storage/WriteQueue';
import {BackupStore} from './BackupStore';
import {DecorStore} from './DecorStore';
import {FIELD_GUIDE_COLLECTIONS, FieldGuideStore} from './FieldGuideStore';
import {GARDEN_COLLECTIONS, GardenStore} from './GardenStore';
import {NOTE_COLLECTIONS, NoteStore} from './NoteStore';
import {PLACE_COLLECTIONS, PlaceStore} from './PlaceStore';
import {REMINDER_COLLECTIONS, ReminderStore} from './ReminderStore';
import {SearchStore} from './SearchStore';
import {SETTINGS_COLLECTIONS, SettingsStore} from './SettingsStore';
import {SHARING_COLLECTIONS, SharingStore} from './SharingStore';
import {SHOP_COLLECTIONS, ShopStore} from './ShopStore';
import {STAPLE_COLLECTIONS, StapleStore} from './StapleStore';
import {ToastStore} from './ToastStore';

// Each store's RecordMaps, by name, with the check that a stored record must
// pass. They are the tree's only properties; all other state is volatile.
const COLLECTIONS_BY_STORE = {
  settingsStore: SETTINGS_COLLECTIONS,
  noteStore: NOTE_COLLECTIONS,
  gardenStore: GARDEN_COLLECTIONS,
  fieldGuideStore: FIELD_GUIDE_COLLECTIONS,
  stapleStore: STAPLE_COLLECTIONS,
  placeStore: PLACE_COLLECTIONS,
  reminderStore: REMINDER_COLLECTIONS,
  sharingStore: SHARING_COLLECTIONS,
  shopStore: SHOP_COLLECTIONS,
};

const RootStore = types
  .model('RootStore', {
    settingsStore: SettingsStore,
    noteStore: NoteStore,
    gardenStore: GardenStore,
    fieldGuideStore: FieldGuideStore,
    stapleStore: StapleStore,
    placeStore: PlaceStore,
    reminderStore: ReminderStore,
    sharingStore: SharingStore,
    decorStore: types.optional(DecorStore, {}),
    shopStore: ShopStore,
    backupStore: types.optional(BackupStore, {}),
    searchStore: types.optional(SearchStore, {}),
    toastStore: types.optional(ToastStore, {}),
  })
  .volatile(self => ({
    isForeground: getEnv(self).appState.isForeground(),
    hasWriteError: false,
    unreadableKeys: [],
  }))
  .actions(self => {
    const {storage, appState} = getEnv(self);
    const writeQueue = new WriteQueue(storage, error =>
      self.setWriteError(error),
    );

    // Patches, unlike snapshots, cost the same however many notes there are.
    function persistPatch({op, path, value}) {
      const [, collectionName, recordId] = splitJsonPath(path);
      writeQueue.enqueue(
        buildRecordKey(collectionName, recordId),
        op === 'remove' ? null : value,
      );
    }

    return {
      start({notes, unreadableKeys}) {
        self.unreadableKeys = unreadableKeys;
        addDisposer(self, onPatch(self, persistPatch));
        addDisposer(self, () => writeQueue.cancelRetry());
        addDisposer(self, appState.subscribe(self.setForeground));
        self.noteStore.start(notes);
        self.fieldGuideStore.start();
        self.stapleStore.start();
        self.placeStore.start();
        self.reminderStore.start();
        self.sharingStore.start();
        self.decorStore.start();
        self.shopStore.start();
      },

      /** Resolves to whether every change so far is in storage. */
      flushWrites() {
        return writeQueue.flush();
      },

      setWriteError(error) {
        self.hasWriteError = error !== null;
      },

      setForeground(isForeground) {
        self.isForeground = isForeground;
        self.noteStore.purgeTrash();
        writeQueue.flush();
      },
    };
  });

/**
 * Loads the stored records into a new, running store. It rejects if storage
 * cannot be read, so that no store ever starts empty over the user's data.
 */
export async function createRootStore(services) {
  const validators = Object.assign({}, ...Object.values(COLLECTIONS_BY_STORE));
  const {collections, unreadableKeys} = await loadRecords(
    services.storage,
    validators,
  );
  const snapshot = {};
  for (const [storeName, checks] of Object.entries(COLLECTIONS_BY_STORE)) {
    snapshot[storeName] = Object.fromEntries(
      Object.keys(checks).map(name => [name, collections[name]]),
    );
  }
  const store = RootStore.create(snapshot, services);
  store.start({notes: Object.values(collections.notes), unreadableKeys});
  return store;
}

/**
 * Returns a function that resolves to the one store of this process, for the
 * screens and the background handlers alike. A failed load can be tried again.
 */
export function createStoreLoader(services) {
  let storePromise = null;
  return function loadStore() {
    storePromise ??= createRootStore(services).catch(error => {
      storePromise = null;
      throw error;
    });
    return storePromise;
  };
}

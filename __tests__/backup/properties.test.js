import fc from 'fast-check';
import {destroy} from 'mobx-state-tree';
import {fillStore, userDataArbitrary} from '../../test/backup/arbitraries';
import {
  readStoredData,
  restoreBackup,
  saveBackup,
} from '../../test/backup/jobs';
import {FakeStorage} from '../../test/FakeStorage';
import {createTestStore} from '../../test/store';

// Shrinking a failure starts thousands of stores, which outlasts the timeout.
const PARAMETERS = {seed: 20270108, numRuns: 60, endOnFailure: true};

/** Stops storing after `remainingKeyCount` keys, even in the middle of a batch. */
class InterruptedStorage extends FakeStorage {
  remainingKeyCount = Infinity;

  async setMany(entries) {
    for (const [key, value] of Object.entries(entries)) {
      if (this.remainingKeyCount === 0) {
        throw new Error(`process was killed before ${key}`);
      }
      this.remainingKeyCount -= 1;
      await super.setMany({[key]: value});
    }
  }
}

async function createBackedUpDevice(userData, services) {
  const device = await createTestStore({services});
  await fillStore(device, userData);
  return {...device, file: await saveBackup(device.store)};
}

/** Removes every third note, and makes the others older or newer, with new text. */
function divergeNotes(store) {
  Array.from(store.noteStore.notes.values()).forEach((note, index) => {
    if (index % 3 === 2) {
      store.noteStore.removeNote(note.id);
    } else {
      const updatedAt = index % 3 === 0 ? 0 : note.updatedAt + 1;
      store.noteStore.updateNote(note.id, {body: `Local ${index}`, updatedAt});
    }
  });
  return store.flushWrites();
}

function listBodies(store) {
  return Array.from(store.noteStore.notes.values(), note => note.body).sort();
}

async function startCopy(storage) {
  return (await createTestStore({services: {storage: storage.clone()}})).store;
}

/** Returns stores from before and after a restore that stopped at `keyCount`. */
async function interruptRestore(userData, keyCount) {
  const storage = new InterruptedStorage();
  const {store, file} = await createBackedUpDevice(userData, {storage});
  await divergeNotes(store);
  const initialStore = await startCopy(storage);
  storage.remainingKeyCount = keyCount;
  await restoreBackup(store, file);
  destroy(store);
  return {file, initialStore, restartedStore: await startCopy(storage)};
}

test('backup, wipe and restore give back the same data', async () => {
  const property = fc.asyncProperty(userDataArbitrary, async userData => {
    const oldDevice = await createBackedUpDevice(userData);
    const newDevice = await createTestStore();

    await restoreBackup(newDevice.store, oldDevice.file);

    expect(readStoredData(newDevice.services)).toEqual(
      readStoredData(oldDevice.services),
    );
  });

  await fc.assert(property, PARAMETERS);
});

test('restoring twice changes nothing', async () => {
  const property = fc.asyncProperty(userDataArbitrary, async userData => {
    const {store, services, file} = await createBackedUpDevice(userData);
    await divergeNotes(store);
    await restoreBackup(store, file);
    const expectedData = readStoredData(services);

    const {status} = await restoreBackup(store, file);

    expect(status).toBe('done');
    expect(readStoredData(services)).toEqual(expectedData);
  });

  await fc.assert(property, PARAMETERS);
});

test('an interrupted restore loses nothing', async () => {
  const property = fc.asyncProperty(
    userDataArbitrary,
    fc.nat(8),
    async (userData, keyCount) => {
      const {initialStore, restartedStore} = await interruptRestore(
        userData,
        keyCount,
      );

      expect(listBodies(restartedStore)).toEqual(
        expect.arrayContaining(listBodies(initialStore)),
      );
    },
  );

  await fc.assert(property, PARAMETERS);
});

test('running an interrupted restore again completes it', async () => {
  const property = fc.asyncProperty(
    userDataArbitrary,
    fc.nat(8),
    async (userData, keyCount) => {
      const {file, initialStore, restartedStore} = await interruptRestore(
        userData,
        keyCount,
      );

      await restoreBackup(restartedStore, file);
      await restoreBackup(initialStore, file);

      expect(listBodies(restartedStore)).toEqual(listBodies(initialStore));
    },
  );

  await fc.assert(property, PARAMETERS);
});

test('a backup with one changed byte restores whole or not at all', async () => {
  const property = fc.asyncProperty(
    userDataArbitrary,
    fc.noBias(fc.nat()),
    fc.nat(0xff),
    async (userData, byteIndex, byteValue) => {
      const {file, ...oldDevice} = await createBackedUpDevice(userData);
      const {store, services} = await createTestStore();
      const initialData = readStoredData(services);
      file.bytes[byteIndex % file.bytes.length] = byteValue;

      const {errorCode} = await restoreBackup(store, file);

      expect(errorCode).not.toBe('unexpected');
      expect(readStoredData(services)).toEqual(
        errorCode ? initialData : readStoredData(oldDevice.services),
      );
    },
  );

  await fc.assert(property, PARAMETERS);
});

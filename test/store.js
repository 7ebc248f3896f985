import {destroy, getEnv, isAlive} from 'mobx-state-tree';
import {createRootStore} from '../src/stores/RootStore';
import {buildTestNote} from './builders';
import {createFakeServices} from './services';

const openStores = [];

function destroyOpenStores() {
  openStores.splice(0).filter(isAlive).forEach(destroy);
}

// Not in afterEach, which may run before the screens have unmounted.
beforeEach(destroyOpenStores);
afterAll(destroyOpenStores);

/**
 * Starts a real store on fake services. `notes` holds fields for
 * buildTestNote, and `services` replaces fakes.
 */
export async function createTestStore({notes = [], services: overrides} = {}) {
  const services = await createFakeServices(overrides);
  const store = await createRootStore(services);
  openStores.push(store);
  const records = notes.map(buildTestNote);
  records.forEach(record => store.noteStore.admitNote(record));
  await store.flushWrites();
  return {store, services, noteIds: records.map(record => record.id)};
}

/** Lets pending promises settle, as they do before the next event. */
export function waitForNextTask() {
  return new Promise(jest.requireActual('node:timers').setImmediate);
}

/** Ends `store` without a flush, and starts another on the same device. */
export async function restartStore(store) {
  const services = getEnv(store);
  await waitForNextTask();
  destroy(store);
  return (await createTestStore({services})).store;
}

import {randomUUID} from 'node:crypto';
import {createBackupServices} from './backup/services';
import {createDecorServices} from './decor/services';
import {FakeStorage} from './FakeStorage';
import {createReminderServices} from './reminders/services';
import {createSharingServices} from './sharing/services';

function createFakeAppState() {
  const listeners = new Set();
  return {
    isForeground: () => true,
    subscribe(listener) {
      listeners.add(listener);
      return () => listeners.delete(listener);
    },
    setForeground(isForeground) {
      listeners.forEach(listener => listener(isForeground));
    },
  };
}

function createFakeClipboard() {
  return {
    text: '',
    async getText() {
      return this.text;
    },
    setText(text) {
      this.text = text;
    },
  };
}

function createFakeHaptics() {
  return {
    tickCount: 0,
    playTick() {
      this.tickCount += 1;
    },
  };
}

/** Returns fakes of every service but the views. They load in plain Node. */
export async function createFakeServices(overrides) {
  return {
    appState: createFakeAppState(),
    clipboard: createFakeClipboard(),
    generateId: randomUUID,
    haptics: createFakeHaptics(),
    storage: new FakeStorage(),
    ...createBackupServices(),
    ...createDecorServices(),
    ...createReminderServices(),
    ...(await createSharingServices()),
    ...overrides,
  };
}

import {defineRegionTask} from './geofencing';
import {dispatchEvent, observeNotifications} from './notifier';

/**
 * Call this while the bundle loads: the system can start the process for one
 * event, mount no screen, and end it as soon as the handler resolves.
 */
export function registerBackgroundHandlers(loadStore) {
  async function handleEvent(event) {
    // The store subscribes to the notifier as it starts.
    const store = await loadStore();
    try {
      await dispatchEvent(event);
    } finally {
      await store.flushWrites();
    }
  }
  observeNotifications(handleEvent);
  defineRegionTask(handleEvent);
}

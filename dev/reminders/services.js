import {MemoryLocation} from './MemoryLocation';
import {MemoryNotifier} from './MemoryNotifier';

const DELIVERY_INTERVAL_MS = 1000;

// A browser has no system settings, so opening them grants the permission and
// reports a return to the app.
function simulateReturnToApp() {
  document.dispatchEvent(new Event('visibilitychange'));
}

class PreviewNotifier extends MemoryNotifier {
  async openSettings(permissionName) {
    this.permissions[permissionName] = 'granted';
    simulateReturnToApp();
  }
}

class PreviewLocation extends MemoryLocation {
  async openSettings() {
    this.permission = 'granted';
    simulateReturnToApp();
  }
}

/** `?notifications=`, `?exactAlarms=` and `?location=` set a permission. */
export function createReminderServices(parameters) {
  const getStatus = name => parameters.get(name) ?? 'granted';
  const notifier = new PreviewNotifier();
  const location = new PreviewLocation();
  notifier.permissions = {
    notifications: getStatus('notifications'),
    exactAlarms: getStatus('exactAlarms'),
  };
  location.permission = getStatus('location');
  setInterval(() => notifier.deliverDue(), DELIVERY_INTERVAL_MS);
  return {location, notifier};
}

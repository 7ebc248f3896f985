import {MemoryLocation} from '../../dev/reminders/MemoryLocation';
import {FakeNotifier} from './FakeNotifier';

class FakeLocation extends MemoryLocation {
  openSettingsCount = 0;

  async openSettings() {
    this.openSettingsCount += 1;
  }
}

export function createReminderServices() {
  return {location: new FakeLocation(), notifier: new FakeNotifier()};
}

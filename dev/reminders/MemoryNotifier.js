import {observable, runInAction} from 'mobx';

// The lower of the two systems' limits.
const MAX_TRIGGER_COUNT = 50;
const MAX_REGION_COUNT = 20;

/** The Notifier in memory, with a phone's limits. */
export class MemoryNotifier {
  permissions = {notifications: 'granted', exactAlarms: 'granted'};
  /** What the user answers if the permission is 'undetermined'. */
  promptAnswer = 'granted';
  triggers = new Map();
  displayed = observable.array([], {deep: false});
  regions = observable.array([], {deep: false});
  listeners = new Set();

  async getPermissions() {
    return {...this.permissions};
  }

  async requestPermission() {
    if (this.permissions.notifications === 'undetermined') {
      this.permissions.notifications = this.promptAnswer;
    }
  }

  async listPendingIds() {
    return Array.from(this.triggers.keys());
  }

  async schedule(notification, {isExact}) {
    const {id} = notification;
    if (!this.triggers.has(id) && this.triggers.size === MAX_TRIGGER_COUNT) {
      throw new RangeError(
        `trigger ${id} exceeds the limit of ${MAX_TRIGGER_COUNT}`,
      );
    }
    this.triggers.set(id, {...notification, isExact});
  }

  async cancel(id) {
    this.triggers.delete(id);
  }

  async display(notification) {
    if (this.permissions.notifications === 'granted') {
      runInAction(() => this.displayed.push(notification));
    }
  }

  async setRegions(places) {
    if (places.length > MAX_REGION_COUNT) {
      throw new RangeError(
        `places may hold ${MAX_REGION_COUNT} regions, got ${places.length}`,
      );
    }
    runInAction(() => this.regions.replace(places));
  }

  async getInitialPress() {
    return null;
  }

  subscribe(listener) {
    this.listeners.add(listener);
    return () => this.listeners.delete(listener);
  }

  async emitEvent(event) {
    await Promise.all(Array.from(this.listeners, listener => listener(event)));
  }

  /** Returns the pending triggers, soonest first. */
  listTriggers() {
    return Array.from(this.triggers.values()).sort(
      (first, second) => first.fireAt - second.fireAt,
    );
  }

  /** Delivers the soonest trigger if it is due; resolves to whether it was. */
  async deliverNext() {
    const [trigger] = this.listTriggers();
    if (!trigger || trigger.fireAt > Date.now()) {
      return false;
    }
    this.triggers.delete(trigger.id);
    // Android drops an exact alarm that was set without the permission.
    if (!trigger.isExact || this.permissions.exactAlarms !== 'denied') {
      await this.display(trigger);
      await this.emitEvent({type: 'delivery'});
    }
    return true;
  }

  async deliverDue() {
    while (await this.deliverNext()) {}
  }

  dismissNotification(notification) {
    runInAction(() => this.displayed.remove(notification));
  }

  pressNotification(notification) {
    const {noteId, fireAt} = notification;
    this.dismissNotification(notification);
    return this.emitEvent({type: 'press', noteId, fireAt});
  }
}

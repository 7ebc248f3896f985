import {MemoryNotifier} from '../../dev/reminders/MemoryNotifier';

/** A Notifier that records its calls, and lets a test act as the system. */
export class FakeNotifier extends MemoryNotifier {
  calls = [];
  /** While set, `schedule` and `setRegions` reject with it. */
  error = null;
  /** The notification whose tap launched the app. */
  initialPress = null;
  /** Ids of the places that the phone is in. */
  enteredPlaceIds = new Set();
  /** Android may not say where the phone is when regions are registered. */
  reportsInitialState = true;

  /** Returns the argument of each call to `methodName`. */
  listCalls(methodName) {
    return this.calls
      .filter(call => call.methodName === methodName)
      .map(call => call.argument);
  }

  recordCall(methodName, argument) {
    this.calls.push({methodName, argument});
  }

  requestPermission() {
    this.recordCall('requestPermission');
    return super.requestPermission();
  }

  async openSettings(permissionName) {
    this.recordCall('openSettings', permissionName);
  }

  listPendingIds() {
    this.recordCall('listPendingIds');
    return super.listPendingIds();
  }

  schedule(notification, options) {
    this.recordCall('schedule', notification);
    return this.error
      ? Promise.reject(this.error)
      : super.schedule(notification, options);
  }

  cancel(id) {
    this.recordCall('cancel', id);
    return super.cancel(id);
  }

  setRegions(places) {
    this.recordCall('setRegions', places);
    return this.error
      ? Promise.reject(this.error)
      : super.setRegions(places).then(() => this.reportInitialStates());
  }

  async getInitialPress() {
    return this.initialPress;
  }

  reportInitialStates() {
    if (this.reportsInitialState) {
      this.regions.forEach(place => this.reportState(place.id));
    }
  }

  async reportState(placeId) {
    if (this.regions.some(place => place.id === placeId)) {
      const isInside = this.enteredPlaceIds.has(placeId);
      await this.emitEvent({type: 'region', placeId, isInside});
    }
  }

  enterRegion(placeId) {
    this.enteredPlaceIds.add(placeId);
    return this.reportState(placeId);
  }

  exitRegion(placeId) {
    this.enteredPlaceIds.delete(placeId);
    return this.reportState(placeId);
  }
}

import {GeofencingRegionState, startGeofencingAsync} from 'expo-location';
import {
  defineTask,
  isTaskRegisteredAsync,
  unregisterTaskAsync,
} from 'expo-task-manager';

// The system stores this name with the regions, so it must never change.
const TASK_NAME = 'place-reminders';

/** Replaces the monitored regions with those of `places`. */
export async function setRegions(places) {
  if (places.length > 0) {
    const regions = places.map(({id, lat, lng, radiusM}) => ({
      identifier: id,
      latitude: lat,
      longitude: lng,
      radius: radiusM,
      notifyOnEnter: true,
      notifyOnExit: true,
    }));
    await startGeofencingAsync(TASK_NAME, regions);
  } else if (await isTaskRegisteredAsync(TASK_NAME)) {
    // Unlike stopGeofencingAsync, this works after the permission is revoked.
    await unregisterTaskAsync(TASK_NAME);
  }
}

export function defineRegionTask(handleEvent) {
  defineTask(TASK_NAME, async ({data, error}) => {
    // An error means that location is off, which the permission status shows.
    if (error) {
      return;
    }
    // On iOS `data.eventType` is also Exit when the state becomes unknown.
    const {identifier, state} = data.region;
    if (state !== GeofencingRegionState.Unknown) {
      await handleEvent({
        type: 'region',
        placeId: identifier,
        isInside: state === GeofencingRegionState.Inside,
      });
    }
  });
}

import * as Location from 'expo-location';
import * as TaskManager from 'expo-task-manager';
import {Linking, Platform} from 'react-native';
import {defineRegionTask, setRegions} from '../../src/platform/geofencing';
import {location} from '../../src/platform/location';
import {MARKET} from '../../test/reminders/store';

jest.mock('expo-location', () => {
  const types = jest.requireActual('expo-location/build/Location.types');
  return {
    Accuracy: types.LocationAccuracy,
    GeofencingEventType: types.LocationGeofencingEventType,
    GeofencingRegionState: types.LocationGeofencingRegionState,
    getBackgroundPermissionsAsync: jest.fn(),
    getCurrentPositionAsync: jest.fn(),
    getForegroundPermissionsAsync: jest.fn(),
    hasServicesEnabledAsync: jest.fn(),
    requestBackgroundPermissionsAsync: jest.fn(),
    requestForegroundPermissionsAsync: jest.fn(),
    startGeofencingAsync: jest.fn(),
  };
});
jest.mock('expo-task-manager', () => ({
  defineTask: jest.fn(),
  isTaskRegisteredAsync: jest.fn(),
  unregisterTaskAsync: jest.fn(),
}));

const TASK_NAME = 'place-reminders';

async function runRegionTask(body) {
  const handleEvent = jest.fn();
  defineRegionTask(handleEvent);
  const [[taskName, runTask]] = TaskManager.defineTask.mock.calls;
  expect(taskName).toBe(TASK_NAME);
  await runTask(body);
  return handleEvent;
}

beforeEach(() => jest.clearAllMocks());
afterEach(() => jest.useRealTimers());

test('a place becomes a region that reports both entry and exit', async () => {
  await setRegions([MARKET]);

  expect(Location.startGeofencingAsync).toHaveBeenCalledWith(TASK_NAME, [
    {
      identifier: 'market',
      latitude: 35.6,
      longitude: 139.7,
      radius: 150,
      notifyOnEnter: true,
      notifyOnExit: true,
    },
  ]);
});

test.each([
  [true, [[TASK_NAME]]],
  [false, []],
])(
  'with no places and a registered task %p, it unregisters %j',
  async (isRegistered, expectedCalls) => {
    TaskManager.isTaskRegisteredAsync.mockResolvedValue(isRegistered);

    await setRegions([]);

    expect(Location.startGeofencingAsync).not.toHaveBeenCalled();
    expect(TaskManager.unregisterTaskAsync.mock.calls).toEqual(expectedCalls);
  },
);

test.each([
  ['Inside', true],
  ['Outside', false],
])('the task reports %s as isInside %p', async (stateName, isInside) => {
  const state = Location.GeofencingRegionState[stateName];

  const handleEvent = await runRegionTask({
    data: {region: {identifier: 'market', state}},
  });

  expect(handleEvent).toHaveBeenCalledWith({
    type: 'region',
    placeId: 'market',
    isInside,
  });
});

test('an exit with an unknown state reports no event', async () => {
  const eventType = Location.GeofencingEventType.Exit;
  const state = Location.GeofencingRegionState.Unknown;

  const handleEvent = await runRegionTask({
    data: {eventType, region: {identifier: 'market', state}},
  });

  expect(handleEvent).not.toHaveBeenCalled();
});

test('a task error reports no event', async () => {
  const handleEvent = await runRegionTask({
    data: null,
    error: {message: 'Geofencing not available.'},
  });

  expect(handleEvent).not.toHaveBeenCalled();
});

test.each([
  [false, {status: 'granted'}, true, 'disabled'],
  [true, {status: 'undetermined'}, false, 'undetermined'],
  [true, {status: 'denied'}, false, 'denied'],
  [true, {status: 'granted'}, false, 'limited'],
  [true, {status: 'granted', ios: {accuracy: 'reduced'}}, true, 'limited'],
  [true, {status: 'granted', android: {accuracy: 'coarse'}}, true, 'limited'],
  [true, {status: 'granted', android: {accuracy: 'fine'}}, true, 'granted'],
])(
  'services %p, foreground %j and background %p read as %s',
  async (isEnabled, foreground, granted, expected) => {
    Location.hasServicesEnabledAsync.mockResolvedValue(isEnabled);
    Location.getForegroundPermissionsAsync.mockResolvedValue(foreground);
    Location.getBackgroundPermissionsAsync.mockResolvedValue({granted});

    expect(await location.getPermission()).toBe(expected);
  },
);

test.each([
  [true, 1],
  [false, 0],
])(
  'a foreground grant of %p leads to %i background requests',
  async (granted, expected) => {
    Location.requestForegroundPermissionsAsync.mockResolvedValue({granted});

    await location.requestPermission();

    expect(Location.requestBackgroundPermissionsAsync).toHaveBeenCalledTimes(
      expected,
    );
  },
);

test('the current position is read with high accuracy', async () => {
  Location.getCurrentPositionAsync.mockResolvedValue({
    coords: {latitude: 1.5, longitude: 2.5},
  });

  expect(await location.getCurrentPosition()).toEqual({lat: 1.5, lng: 2.5});
  expect(Location.getCurrentPositionAsync).toHaveBeenCalledWith({
    accuracy: Location.Accuracy.High,
  });
});

test('a position that never comes times out', async () => {
  jest.useFakeTimers();
  Location.getCurrentPositionAsync.mockReturnValue(new Promise(() => {}));

  const request = location.getCurrentPosition();
  jest.runAllTimers();

  await expect(request).rejects.toThrow('no position within 20000 ms');
});

test('with location off, Android opens the phone’s location switch', async () => {
  const platform = jest.replaceProperty(Platform, 'OS', 'android');

  await location.openSettings('disabled');
  platform.restore();

  expect(Linking.sendIntent).toHaveBeenCalledWith(
    'android.settings.LOCATION_SOURCE_SETTINGS',
  );
});

// Notifee's own JavaScript, with its validation, runs on a fake native module.
jest.mock('../../src/platform/geofencing', () => ({
  defineRegionTask: jest.fn(),
}));

const NOTIFICATION = {
  id: 'note:1',
  noteId: 'note',
  fireAt: Date.UTC(2200, 0),
  title: '<b>R&D</b>',
  body: 'a < b\nc',
};
const NATIVE_NOTIFICATION = {data: {noteId: 'note', fireAt: '5'}};
const PRESS_EVENT = {type: 'press', noteId: 'note', fireAt: 5};

const NATIVE_METHOD_NAMES = [
  'addListener',
  'removeListeners',
  'cancelAllNotificationsWithIds',
  'cancelTriggerNotification',
  'createChannel',
  'createTriggerNotification',
  'displayNotification',
  'getInitialNotification',
  'getNotificationSettings',
  'getTriggerNotificationIds',
  'isChannelBlocked',
  'openAlarmPermissionSettings',
  'openNotificationSettings',
  'requestPermission',
];

function loadAdapter(platformName) {
  jest.resetModules();
  const {Linking, NativeModules, Platform} = require('react-native');
  Platform.OS = platformName;
  const native = {ANDROID_API_LEVEL: 35};
  for (const name of NATIVE_METHOD_NAMES) {
    native[name] = jest.fn().mockResolvedValue({});
  }
  NativeModules.NotifeeApiModule = native;
  const library = require('@notifee/react-native');
  const {notifier} = require('../../src/platform/notifier');
  return {library, Linking, native, notifier};
}

test.each([
  [true, 'SET_EXACT_AND_ALLOW_WHILE_IDLE'],
  [false, 'SET_AND_ALLOW_WHILE_IDLE'],
])('schedule with isExact %p sets a %s alarm', async (isExact, alarmType) => {
  const {library, native, notifier} = loadAdapter('android');

  await notifier.schedule(NOTIFICATION, {isExact});

  expect(native.createTriggerNotification.mock.calls[0][1]).toMatchObject({
    type: library.TriggerType.TIMESTAMP,
    timestamp: NOTIFICATION.fireAt,
    alarmManager: {type: library.AlarmType[alarmType]},
  });
});

test('an Android notification sounds, has the app’s icon and opens the app', async () => {
  const {library, native, notifier} = loadAdapter('android');

  await notifier.schedule(NOTIFICATION, {isExact: true});

  expect(native.createChannel.mock.calls[0][0]).toMatchObject({
    id: 'reminders',
    importance: library.AndroidImportance.HIGH,
    sound: 'default',
  });
  expect(native.createTriggerNotification.mock.calls[0][0]).toMatchObject({
    id: 'note:1',
    data: {noteId: 'note', fireAt: String(NOTIFICATION.fireAt)},
    android: {
      channelId: 'reminders',
      smallIcon: 'ic_notification',
      pressAction: {id: 'default', launchActivity: 'default'},
    },
  });
});

test('text is escaped for Android, which parses it as HTML', async () => {
  const {native, notifier} = loadAdapter('android');

  await notifier.display(NOTIFICATION);

  expect(native.displayNotification.mock.calls[0][0]).toMatchObject({
    title: '&lt;b&gt;R&amp;D&lt;/b&gt;',
    body: 'a &lt; b<br>c',
    android: {style: {text: 'a &lt; b<br>c'}},
  });
});

test('iOS gets the text unchanged, with a sound and a foreground banner', async () => {
  const {native, notifier} = loadAdapter('ios');

  await notifier.display(NOTIFICATION);

  expect(native.displayNotification.mock.calls[0][0]).toMatchObject({
    title: NOTIFICATION.title,
    body: NOTIFICATION.body,
    ios: {sound: 'default', foregroundPresentationOptions: {banner: true}},
  });
});

test('an empty body passes Notifee’s validation', async () => {
  const {native, notifier} = loadAdapter('android');

  await notifier.display({...NOTIFICATION, body: ''});

  expect(native.displayNotification).toHaveBeenCalledTimes(1);
});

test('a time that has just passed is displayed at once', async () => {
  const {native, notifier} = loadAdapter('ios');

  await notifier.schedule(
    {...NOTIFICATION, fireAt: Date.now()},
    {isExact: true},
  );

  expect(native.createTriggerNotification).not.toHaveBeenCalled();
  expect(native.displayNotification).toHaveBeenCalledTimes(1);
});

test('a listed trigger is cancelled by its id', async () => {
  const {native, notifier} = loadAdapter('ios');
  native.getTriggerNotificationIds.mockResolvedValue(['note:1']);

  const [id] = await notifier.listPendingIds();
  await notifier.cancel(id);

  expect(native.cancelTriggerNotification).toHaveBeenCalledWith('note:1');
});

test.each([
  ['ios', 'NOT_DETERMINED', false, 'ENABLED', 'undetermined', 'unavailable'],
  ['ios', 'DENIED', false, 'ENABLED', 'denied', 'unavailable'],
  ['android', 'AUTHORIZED', false, 'DISABLED', 'granted', 'denied'],
  ['android', 'AUTHORIZED', true, 'ENABLED', 'denied', 'granted'],
])(
  'on %s, %s with a blocked channel %p and alarms %s reads as %s and %s',
  async (
    platformName,
    authorization,
    isBlocked,
    alarm,
    notifications,
    exactAlarms,
  ) => {
    const {library, native, notifier} = loadAdapter(platformName);
    native.isChannelBlocked.mockResolvedValue(isBlocked);
    native.getNotificationSettings.mockResolvedValue({
      authorizationStatus: library.AuthorizationStatus[authorization],
      android: {alarm: library.AndroidNotificationSetting[alarm]},
    });

    expect(await notifier.getPermissions()).toEqual({
      notifications,
      exactAlarms,
    });
  },
);

test('iOS is asked for alerts and sounds, and no badge', async () => {
  const {native, notifier} = loadAdapter('ios');

  await notifier.requestPermission();

  expect(native.requestPermission.mock.calls[0][0]).toMatchObject({
    alert: true,
    sound: true,
    badge: false,
  });
});

test.each([
  ['notifications', 'openNotificationSettings'],
  ['exactAlarms', 'openAlarmPermissionSettings'],
])('Android’s settings for %s open through %s', async (name, methodName) => {
  const {native, notifier} = loadAdapter('android');

  await notifier.openSettings(name);

  expect(native[methodName]).toHaveBeenCalledTimes(1);
});

test('iOS opens the app’s page in Settings', async () => {
  const {Linking, notifier} = loadAdapter('ios');

  await notifier.openSettings('notifications');

  expect(Linking.openSettings).toHaveBeenCalledTimes(1);
});

test.each([
  [{notification: NATIVE_NOTIFICATION}, PRESS_EVENT],
  [null, null],
])('the initial notification %j is the press %j', async (initial, expected) => {
  const {native, notifier} = loadAdapter('android');
  native.getInitialNotification.mockResolvedValue(initial);

  expect(await notifier.getInitialPress()).toEqual(expected);
});

describe.each(['onForegroundEvent', 'onBackgroundEvent'])('%s', methodName => {
  test.each([
    ['PRESS', ['load', PRESS_EVENT, 'flush']],
    ['DELIVERED', ['load', {type: 'delivery'}, 'flush']],
    ['TRIGGER_NOTIFICATION_CREATED', []],
  ])(
    '%s finishes the steps %j before it resolves',
    async (typeName, expectedSteps) => {
      const {library, notifier} = loadAdapter('android');
      const register = jest.spyOn(library.default, methodName);
      const steps = [];
      async function recordStep(step) {
        await new Promise(setImmediate);
        steps.push(step);
      }
      const {
        registerBackgroundHandlers,
      } = require('../../src/platform/background_handlers');
      registerBackgroundHandlers(async () => {
        await recordStep('load');
        notifier.subscribe(recordStep);
        return {flushWrites: () => recordStep('flush')};
      });

      await register.mock.calls[0][0]({
        type: library.EventType[typeName],
        detail: {notification: NATIVE_NOTIFICATION},
      });

      expect(steps).toEqual(expectedSteps);
    },
  );
});

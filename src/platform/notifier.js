import notifee, {
  AlarmType,
  AndroidCategory,
  AndroidImportance,
  AndroidNotificationSetting,
  AndroidStyle,
  AuthorizationStatus,
  EventType,
  TriggerType,
} from '@notifee/react-native';
import {Linking, Platform} from 'react-native';
import {t} from '../i18n';
import {LIGHT_COLORS} from '../theme/colors';
import {setRegions} from './geofencing';

const CHANNEL_ID = 'reminders';
const HTML_ESCAPES = {'&': '&amp;', '<': '&lt;', '>': '&gt;', '\n': '<br>'};

const listeners = new Set();

// Notifee parses a title and a body as HTML on Android only.
function encodeText(text) {
  return Platform.OS === 'android'
    ? text.replace(/[&<>\n]/g, character => HTML_ESCAPES[character])
    : text;
}

function buildNativeNotification({id, noteId, fireAt, title, body}) {
  const text = encodeText(body);
  return {
    id,
    title: encodeText(title),
    body: text,
    data: {noteId, fireAt: String(fireAt)},
    android: {
      channelId: CHANNEL_ID,
      category: AndroidCategory.REMINDER,
      smallIcon: 'ic_notification',
      color: LIGHT_COLORS.accent,
      pressAction: {id: 'default'},
      showTimestamp: true,
      // Before Android 8 there is no channel to supply these two.
      importance: AndroidImportance.HIGH,
      sound: 'default',
      ...(text && {style: {type: AndroidStyle.BIGTEXT, text}}),
    },
    ios: {sound: 'default'},
  };
}

function buildPressEvent({data}) {
  return {type: 'press', noteId: data.noteId, fireAt: Number(data.fireAt)};
}

function createChannel() {
  return notifee.createChannel({
    id: CHANNEL_ID,
    name: t('reminders.notification.channel'),
    importance: AndroidImportance.HIGH,
    sound: 'default',
  });
}

async function getNotificationStatus({authorizationStatus}) {
  if (authorizationStatus === AuthorizationStatus.NOT_DETERMINED) {
    return 'undetermined';
  }
  const isDenied =
    authorizationStatus === AuthorizationStatus.DENIED ||
    (await notifee.isChannelBlocked(CHANNEL_ID));
  return isDenied ? 'denied' : 'granted';
}

function getExactAlarmStatus({android}) {
  if (Platform.OS !== 'android') {
    return 'unavailable';
  }
  return android.alarm === AndroidNotificationSetting.DISABLED
    ? 'denied'
    : 'granted';
}

/** The Notifier interface; docs/reminders.md describes each method. */
export const notifier = {
  async getPermissions() {
    const settings = await notifee.getNotificationSettings();
    return {
      notifications: await getNotificationStatus(settings),
      exactAlarms: getExactAlarmStatus(settings),
    };
  },

  async requestPermission() {
    await notifee.requestPermission({badge: false, carPlay: false});
  },

  openSettings(permissionName) {
    if (Platform.OS !== 'android') {
      return Linking.openSettings();
    }
    return permissionName === 'exactAlarms'
      ? notifee.openAlarmPermissionSettings()
      : notifee.openNotificationSettings();
  },

  listPendingIds() {
    return notifee.getTriggerNotificationIds();
  },

  async schedule(notification, {isExact}) {
    await createChannel();
    // Notifee throws for a time that has passed since it was planned.
    if (notification.fireAt <= Date.now()) {
      await notifier.display(notification);
      return;
    }
    await notifee.createTriggerNotification(
      buildNativeNotification(notification),
      {
        type: TriggerType.TIMESTAMP,
        timestamp: notification.fireAt,
        alarmManager: {
          type: isExact
            ? AlarmType.SET_EXACT_AND_ALLOW_WHILE_IDLE
            : AlarmType.SET_AND_ALLOW_WHILE_IDLE,
        },
      },
    );
  },

  cancel(id) {
    return notifee.cancelTriggerNotification(id);
  },

  async display(notification) {
    await createChannel();
    await notifee.displayNotification(buildNativeNotification(notification));
  },

  setRegions,

  async getInitialPress() {
    const initial = await notifee.getInitialNotification();
    return initial ? buildPressEvent(initial.notification) : null;
  },

  subscribe(listener) {
    listeners.add(listener);
    return () => listeners.delete(listener);
  },
};

/** Resolves when every subscriber of `notifier` has handled `event`. */
export function dispatchEvent(event) {
  return Promise.all(Array.from(listeners, listener => listener(event)));
}

export function observeNotifications(handleEvent) {
  async function handleNativeEvent({type, detail}) {
    if (type === EventType.PRESS) {
      await handleEvent(buildPressEvent(detail.notification));
    } else if (type === EventType.DELIVERED) {
      await handleEvent({type: 'delivery'});
    }
  }
  notifee.onForegroundEvent(handleNativeEvent);
  notifee.onBackgroundEvent(handleNativeEvent);
}

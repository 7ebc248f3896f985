import {randomBytes} from 'node:crypto';
import {NativeModules} from 'react-native';

// Outside a development build there is no Metro server to connect to.
jest.mock('expo/src/async-require/messageSocket', () => ({}));

const EVENT_METHODS = {addListener() {}, removeListeners() {}};

/** The class that Expo's native runtime gives to each of its modules. */
class ExpoEventEmitter {
  listenersByEvent = new Map();

  addListener(eventName, listener) {
    this.listenersByEvent.set(eventName, listener);
    return {remove: () => this.listenersByEvent.delete(eventName)};
  }

  emit(eventName, event) {
    return this.listenersByEvent.get(eventName)(event);
  }
}

function createExpoModule(methods) {
  // Expo's JavaScript recognizes one of its own modules by this property.
  const marker = {__expo_module_name__: 'Mock'};
  return Object.assign(new ExpoEventEmitter(), marker, methods);
}

function createAsyncStorageModule(storedValues) {
  return {
    getKeys: async () => Array.from(storedValues.keys()),
    getValues: async (databaseName, keys) =>
      keys.map(key => ({key, value: storedValues.get(key) ?? null})),
    setValues: async (databaseName, entries) =>
      entries.forEach(({key, value}) => storedValues.set(key, value)),
    removeValues: async (databaseName, keys) =>
      keys.forEach(key => storedValues.delete(key)),
  };
}

function createReactNativeModules(storedValues) {
  return {
    Libsodium: {
      install() {
        global.jsi_randombytes_buf = length =>
          Uint8Array.from(randomBytes(length)).buffer;
      },
    },
    NotifeeApiModule: {
      ...EVENT_METHODS,
      getInitialNotification: async () => null,
      getNotificationSettings: async () => ({
        authorizationStatus: 1,
        android: {alarm: 1},
      }),
      getTriggerNotificationIds: async () => [],
      isChannelBlocked: async () => false,
      createChannel: async () => {},
      displayNotification: jest.fn(async () => {}),
    },
    ReactNativeFs: {
      getConstants: () => ({DocumentDirectoryPath: '/documents'}),
      exists: async () => false,
    },
    RNAsyncStorage: createAsyncStorageModule(storedValues),
    RNCClipboard: EVENT_METHODS,
    RNCDatePicker: {},
    RNCMaterialDatePicker: {},
    RNCMaterialTimePicker: {},
    RNCTimePicker: {},
    RNDocumentPicker: {},
    RNHapticFeedback: {trigger() {}},
    RNKeychainManager: {getConstants: () => ({})},
  };
}

function createExpoModules() {
  const getPermission = async () => ({status: 'granted', granted: true});
  return {
    ExpoAsset: createExpoModule(),
    ExpoFetchModule: createExpoModule({NativeResponse: ExpoEventEmitter}),
    ExpoLocalization: createExpoModule({
      getCalendars: () => [{firstWeekday: 1, uses24hourClock: false}],
      getLocales: jest.fn(() => [{languageCode: 'en'}]),
    }),
    ExpoLocation: createExpoModule({
      getBackgroundPermissionsAsync: getPermission,
      getForegroundPermissionsAsync: getPermission,
      hasServicesEnabledAsync: async () => true,
      startGeofencingAsync: async () => {},
    }),
    ExponentConstants: createExpoModule(),
    ExpoTaskManager: createExpoModule({
      EVENT_NAME: 'TaskManager.executeTask',
      isTaskRegisteredAsync: async () => false,
      notifyTaskFinishedAsync: async () => {},
    }),
    MemoniwaBilling: createExpoModule({
      getTransactions: async () => ({transactions: [], isAuthoritative: true}),
    }),
  };
}

/**
 * Registers a mock of each native module where its library looks for the real
 * one, and returns them by name. `storedValues` is AsyncStorage's database.
 */
export function installNativeModules(storedValues) {
  const reactNativeModules = createReactNativeModules(storedValues);
  const expoModules = createExpoModules();
  Object.assign(NativeModules, reactNativeModules);
  global.expo = {EventEmitter: ExpoEventEmitter, modules: expoModules};
  return {...reactNativeModules, ...expoModules};
}

import {
  Accuracy,
  getBackgroundPermissionsAsync,
  getCurrentPositionAsync,
  getForegroundPermissionsAsync,
  hasServicesEnabledAsync,
  requestBackgroundPermissionsAsync,
  requestForegroundPermissionsAsync,
} from 'expo-location';
import {Linking, Platform} from 'react-native';

// getCurrentPositionAsync has no timeout, and indoors a fix may never come.
const POSITION_TIMEOUT_MS = 20_000;

export const location = {
  /** Region monitoring needs a precise location, in the background too. */
  async getPermission() {
    if (!(await hasServicesEnabledAsync())) {
      return 'disabled';
    }
    const {status, ios, android} = await getForegroundPermissionsAsync();
    if (status !== 'granted') {
      return status;
    }
    const isApproximate =
      ios?.accuracy === 'reduced' || android?.accuracy === 'coarse';
    const {granted} = await getBackgroundPermissionsAsync();
    return granted && !isApproximate ? 'granted' : 'limited';
  },

  async requestPermission() {
    const {granted} = await requestForegroundPermissionsAsync();
    if (granted) {
      await requestBackgroundPermissionsAsync();
    }
  },

  openSettings(status) {
    return Platform.OS === 'android' && status === 'disabled'
      ? Linking.sendIntent('android.settings.LOCATION_SOURCE_SETTINGS')
      : Linking.openSettings();
  },

  /** Resolves to `{lat, lng}`. */
  getCurrentPosition() {
    return new Promise((resolve, reject) => {
      const timer = setTimeout(
        () => reject(new Error(`no position within ${POSITION_TIMEOUT_MS} ms`)),
        POSITION_TIMEOUT_MS,
      );
      getCurrentPositionAsync({accuracy: Accuracy.High})
        .then(({coords}) =>
          resolve({lat: coords.latitude, lng: coords.longitude}),
        )
        .catch(reject)
        .finally(() => clearTimeout(timer));
    });
  },
};

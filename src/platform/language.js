import {getLocales} from 'react-native-localize';
import {LANGUAGES} from '../i18n';

/** Returns the first of the user's preferred languages that the app has. */
export function getDeviceLanguage() {
  return (
    getLocales()
      .map(locale => locale.languageCode)
      .find(languageCode => LANGUAGES.includes(languageCode)) ?? LANGUAGES[0]
  );
}

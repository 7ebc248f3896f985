import {getCalendars, getLocales} from 'expo-localization';
import {LANGUAGES} from '../i18n';

/** Returns the user's preferences in the form that setLanguage takes. */
export function getDeviceLocale() {
  const [{firstWeekday, uses24hourClock}] = getCalendars();
  const language = getLocales()
    .map(locale => locale.languageCode)
    .find(languageCode => LANGUAGES.includes(languageCode));
  return {
    language: language ?? LANGUAGES[0],
    // The library numbers Sunday 1, and moment numbers it 0.
    firstWeekday: (firstWeekday ?? 1) - 1,
    uses24HourClock: uses24hourClock ?? undefined,
  };
}

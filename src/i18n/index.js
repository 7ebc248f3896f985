// Hermes has no Intl.PluralRules, which i18next needs to pick plural forms.
import 'intl-pluralrules';
import {createInstance} from 'i18next';
import moment from 'moment';
import 'moment/locale/ja';
import {EN_MESSAGES} from './en';
import {JA_MESSAGES} from './ja';

export const LANGUAGES = ['en', 'ja'];

const TWELVE_HOUR_FORMATS = {en: 'h:mm A', ja: 'Ah:mm'};

const i18next = createInstance();

i18next.init({
  resources: {en: {translation: EN_MESSAGES}, ja: {translation: JA_MESSAGES}},
  fallbackLng: 'en',
  initAsync: false,
  // Values are shown in Text components and are never parsed as markup.
  interpolation: {escapeValue: false},
});

/**
 * Sets the language of messages and dates; call it before the first render.
 * `firstWeekday` is 0 for Sunday.
 */
export function setLanguage(
  language,
  {firstWeekday = 0, uses24HourClock = language === 'ja'} = {},
) {
  i18next.changeLanguage(language);
  moment.updateLocale(language, {
    week: {dow: firstWeekday},
    longDateFormat: {
      LT: uses24HourClock ? 'HH:mm' : TWELVE_HOUR_FORMATS[language],
    },
  });
}

export const t = i18next.t.bind(i18next);

// Importing a moment locale also selects it.
setLanguage('en');

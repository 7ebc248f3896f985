import {registerRootComponent} from 'expo';
import {useState} from 'react';
import {createApiClient} from './src/api/client';
import {setLanguage} from './src/i18n';
import {appState} from './src/platform/app_state';
import {registerBackgroundHandlers} from './src/platform/background_handlers';
import {createBilling} from './src/platform/billing';
import {clipboard} from './src/platform/clipboard';
import {DateTimePicker} from './src/platform/date_time_picker';
import {dialogs} from './src/platform/dialogs';
import {documents} from './src/platform/documents';
import {haptics} from './src/platform/haptics';
import {keychain} from './src/platform/keychain';
import {links, resetInitialUrl} from './src/platform/links';
import {getDeviceLocale} from './src/platform/locale';
import {location} from './src/platform/location';
import {MenuView} from './src/platform/menu_view';
import {notifier} from './src/platform/notifier';
import {photos} from './src/platform/photos';
import {generateId, sodium} from './src/platform/sodium';
import {storage} from './src/platform/storage';
import {App} from './src/screens/App';
import {createStoreLoader} from './src/stores/RootStore';

const loadStore = createStoreLoader({
  api: createApiClient(),
  appState,
  billing: createBilling(),
  clipboard,
  dialogs,
  documents,
  generateId,
  haptics,
  keychain,
  links,
  location,
  notifier,
  photos,
  sodium,
  storage,
  views: {DateTimePicker, MenuView},
});

function applyDeviceLocale() {
  const locale = getDeviceLocale();
  setLanguage(locale.language, locale);
}

// The process outlives a root view: Android, for one, mounts another for each
// new activity, such as after a change of language.
function prepareRootView() {
  applyDeviceLocale();
  resetInitialUrl();
}

function PhoneApp() {
  // Unlike an effect, a state initializer runs before the children render.
  useState(prepareRootView);
  return <App loadStore={loadStore} />;
}

applyDeviceLocale();
registerBackgroundHandlers(loadStore);
registerRootComponent(PhoneApp);

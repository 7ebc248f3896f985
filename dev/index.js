import {registerRootComponent} from 'expo';
import {v4} from 'uuid';
import {setLanguage} from '../src/i18n';
import {appState} from '../src/platform/app_state';
import {getDeviceLocale} from '../src/platform/locale';
import {storage} from '../src/platform/storage';
import {App} from '../src/screens/App';
import {createStoreLoader} from '../src/stores/RootStore';
import {createBackupServices} from './backup/services';
import {createDecorServices} from './decor/services';
import {labelDialogs} from './dialog_labels';
import {createDialogs, DialogOverlay} from './dialogs';
import {MenuView} from './menu_view';
import {suppressClicksAfterDrags} from './mouse_drags';
import {DateTimePicker} from './reminders/date_time_picker';
import {NotificationOverlay} from './reminders/notification_overlay';
import {addSampleDates} from './reminders/sample_dates';
import {createReminderServices} from './reminders/services';
import {addSampleNotes} from './sample_notes';
import {createSharingServices} from './sharing/services';
import './text_input';

const parameters = new URLSearchParams(window.location.search);

const locale = getDeviceLocale();
setLanguage(locale.language, locale);
document.documentElement.lang = locale.language;

async function startPreview() {
  const services = {
    appState,
    clipboard: {
      getText: () => navigator.clipboard.readText(),
      setText: text => navigator.clipboard.writeText(text),
    },
    dialogs: createDialogs(),
    generateId: v4,
    haptics: {playTick() {}},
    storage,
    views: {DateTimePicker, MenuView},
    ...createBackupServices(),
    ...createDecorServices(parameters),
    ...createReminderServices(parameters),
    ...(await createSharingServices(parameters)),
  };
  const loadStore = createStoreLoader(services);

  if (parameters.has('notes')) {
    await addSampleNotes(await loadStore(), Number(parameters.get('notes')));
  }
  if (parameters.has('dates')) {
    addSampleDates(await loadStore());
  }

  registerRootComponent(function PreviewApp() {
    return (
      <>
        <App loadStore={loadStore} />
        <DialogOverlay dialogs={services.dialogs} />
        <NotificationOverlay services={services} loadStore={loadStore} />
      </>
    );
  });
}

labelDialogs();
suppressClicksAfterDrags();
startPreview();

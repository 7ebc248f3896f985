import {act, screen} from '@testing-library/react-native';
import {parseInstant, stopClock} from '../../test/reminders/clock';
import {
  closeSheetWith,
  pressAndSettle,
  renderEditor,
  pressCheckbox,
} from '../../test/reminders/screens';
import {createReminderServices} from '../../test/reminders/services';
import {assignMarket, reopenApp} from '../../test/reminders/store';
import {changeText, renderApp} from '../../test/render_app';
import {createTestStore} from '../../test/store';

const UPCOMING = {remindAt: parseInstant('2027-06-10 18:00')};

function createServices({location = 'granted', ...permissions}) {
  const services = createReminderServices();
  services.location.permission = location;
  Object.assign(services.notifier.permissions, permissions);
  return services;
}

function renderWithPermissions(permissions) {
  return renderEditor({services: createServices(permissions)});
}

async function renderSettings(permissions) {
  const context = await renderApp({services: createServices(permissions)});
  await pressAndSettle(context.user, 'Settings');
  return {...context, ...context.services};
}

beforeEach(() => stopClock('2027-06-10 12:00'));

describe('location', () => {
  test('when denied, adding a place shows the settings prompt and the note saves without a place', async () => {
    const {storage, user} = await renderWithPermissions({location: 'denied'});
    changeText('Title', 'Pharmacy');

    await pressAndSettle(user, 'Add place');
    await pressAndSettle(user, 'Where I am now');

    expect(screen.getByText('Allow location in settings')).toBeOnTheScreen();
    const {store} = await createTestStore({
      services: {storage: storage.clone()},
    });
    expect(store.noteStore.activeNotes).toMatchObject([
      {title: 'Pharmacy', placeId: null},
    ]);
  });

  test('the prompt stays under the place field after the sheet closes', async () => {
    const {user} = await renderWithPermissions({location: 'denied'});

    await pressAndSettle(user, 'Add place');
    await closeSheetWith(user, 'Done');

    expect(
      screen.getByRole('button', {name: 'Allow location in settings'}),
    ).toBeOnTheScreen();
  });

  test('the prompt’s button opens the system settings', async () => {
    const {location, user} = await renderWithPermissions({location: 'denied'});

    await pressAndSettle(user, 'Add place');
    await pressAndSettle(user, 'Open settings');

    expect(location.openSettingsCount).toBe(1);
  });

  test('the reason is shown before the system asks', async () => {
    const {location, user} = await renderWithPermissions({
      location: 'undetermined',
    });
    await pressAndSettle(user, 'Add place');

    await pressAndSettle(user, 'Where I am now');
    expect(screen.getByText(/even when the app is closed/)).toBeOnTheScreen();
    expect(location.permission).toBe('undetermined');
    await closeSheetWith(user, 'Continue');

    expect(screen.getByText('Found 35.68124, 139.76712')).toBeOnTheScreen();
  });

  test('"while using the app" is explained as not enough', async () => {
    const {user} = await renderWithPermissions({location: 'limited'});

    await pressAndSettle(user, 'Add place');

    expect(
      screen.getByText('Needs precise location, allowed all the time'),
    ).toBeOnTheScreen();
  });

  test('when revoked, it shows on a note with a place', async () => {
    const {appState, location} = await renderEditor({
      prepareStore: assignMarket,
    });

    location.permission = 'denied';
    await act(() => reopenApp(appState));

    expect(screen.getByText('Allow location in settings')).toBeOnTheScreen();
  });
});

describe('notifications', () => {
  test('they are requested at the first save, after the reason', async () => {
    const {notifier, user} = await renderWithPermissions({
      notifications: 'undetermined',
    });

    await pressAndSettle(user, 'Add time');
    expect(
      screen.getByText(/Reminders arrive as notifications/),
    ).toBeOnTheScreen();
    expect(notifier.listCalls('requestPermission')).toHaveLength(0);
    await closeSheetWith(user, 'Save');

    expect(notifier.listTriggers()).toHaveLength(1);
  });

  test('when refused, the prompt appears and no time is saved', async () => {
    const {getNote, user} = await renderWithPermissions({
      notifications: 'denied',
    });

    await pressAndSettle(user, 'Add time');
    await pressAndSettle(user, 'Save');

    expect(
      screen.getByText('Allow notifications in settings'),
    ).toBeOnTheScreen();
    expect(getNote().remindAt).toBeNull();
  });

  test('when refused, a date saves without its reminder', async () => {
    const {getNote, user} = await renderWithPermissions({
      notifications: 'denied',
    });

    await pressAndSettle(user, 'Add date');
    changeText('Day', '2027-06-18');
    await pressCheckbox(user, 'Remind me at 9:00 AM');
    await pressAndSettle(user, 'Save');

    expect(
      screen.getByText('The date was saved without its reminder.'),
    ).toBeOnTheScreen();
    expect(getNote()).toMatchObject({
      dateStart: '2027-06-18',
      remindsOnStartDay: false,
    });
  });

  test.each([
    ['an upcoming reminder', UPCOMING, 1],
    ['a past reminder', {remindAt: parseInstant('2027-06-09 18:00')}, 0],
  ])(
    'when revoked, a note with %s, %j, has %i warnings',
    async (_, fields, expected) => {
      const {appState, notifier} = await renderEditor({fields});

      notifier.permissions.notifications = 'denied';
      await act(() => reopenApp(appState));

      expect(
        screen.queryAllByText('Allow notifications in settings'),
      ).toHaveLength(expected);
    },
  );

  test('a reminder restored to a new phone asks for them on its note', async () => {
    const {notifier, user} = await renderEditor({
      fields: UPCOMING,
      services: createServices({notifications: 'undetermined'}),
    });

    await pressAndSettle(user, 'Tap to allow notifications');

    expect(notifier.permissions.notifications).toBe('granted');
  });

  test('a failure to schedule shows on the note, and a tap retries', async () => {
    const {notifier, user} = await renderEditor();
    notifier.error = new Error('The alarm could not be set');
    await pressAndSettle(user, 'Add time');
    await closeSheetWith(user, 'Save');

    notifier.error = null;
    await pressAndSettle(user, /Reminders couldn’t be set/);

    expect(notifier.listTriggers()).toHaveLength(1);
  });
});

describe('Settings', () => {
  test('refreshes each status on return', async () => {
    const {appState, location} = await renderSettings({location: 'denied'});
    expect(screen.getByLabelText('Location, Not allowed')).toBeOnTheScreen();

    location.permission = 'granted';
    await act(() => reopenApp(appState));

    expect(screen.getByLabelText('Location, Allowed')).toBeOnTheScreen();
  });

  test('offers the exact-alarm setting', async () => {
    const {notifier, user} = await renderSettings({exactAlarms: 'denied'});

    await pressAndSettle(user, /^On-time alarms, Not allowed/);

    expect(notifier.listCalls('openSettings')).toEqual(['exactAlarms']);
  });

  test('has no exact-alarm row where the permission does not exist', async () => {
    await renderSettings({exactAlarms: 'unavailable'});

    expect(screen.getByLabelText('Notifications, Allowed')).toBeOnTheScreen();
    expect(screen.queryByText('On-time alarms')).not.toBeOnTheScreen();
  });
});

import {act, screen} from '@testing-library/react-native';
import {parseInstant, setClock, stopClock} from '../../test/reminders/clock';
import {FakeNotifier} from '../../test/reminders/FakeNotifier';
import {
  closeSheetWith,
  pressAndSettle,
  renderEditor,
} from '../../test/reminders/screens';
import {
  assignMarket,
  createReminderStore,
  MARKET,
} from '../../test/reminders/store';
import {changeText, pressButton, renderApp} from '../../test/render_app';
import {restartStore, waitForNextTask} from '../../test/store';

const NOTE = {id: '0b0c8f0e-5f0a-4c57-9d2f-3f6f1f1c7a11', title: 'Dentist'};
const PRESS = {noteId: NOTE.id, fireAt: 1};

function buildColdStartOptions() {
  const notifier = new FakeNotifier();
  notifier.initialPress = PRESS;
  return {notes: [NOTE], services: {notifier}};
}

beforeEach(() => stopClock('2027-06-10 12:00'));

test('a reminder set 2 minutes ahead arrives, and tapping it opens the note', async () => {
  const {notifier, user} = await renderEditor();
  await pressAndSettle(user, 'Add time');
  changeText('Time', '12:02');
  await closeSheetWith(user, 'Save');
  await pressButton(user, 'Back');

  setClock('2027-06-10 12:02');
  await act(() => notifier.deliverDue());
  expect(notifier.displayed).toMatchObject([
    {title: 'Dentist', fireAt: Date.now()},
  ]);
  expect(screen.queryByDisplayValue('Dentist')).not.toBeOnTheScreen();
  await act(() => notifier.pressNotification(notifier.displayed[0]));

  expect(screen.getByDisplayValue('Dentist')).toBeOnTheScreen();
});

test('a tap while the app is in the background opens the note', async () => {
  const {services} = await renderApp({notes: [NOTE]});

  await act(async () => {
    services.appState.setForeground(false);
    await services.notifier.pressNotification(PRESS);
    services.appState.setForeground(true);
  });

  expect(screen.getByDisplayValue('Dentist')).toBeOnTheScreen();
});

test('a tap reported before the screens mount opens the note', async () => {
  const notifier = new FakeNotifier();

  await renderApp({
    notes: [NOTE],
    services: {notifier},
    prepareStore: () => notifier.pressNotification(PRESS),
  });

  expect(screen.getByDisplayValue('Dentist')).toBeOnTheScreen();
});

test('a cold-start tap that is reported twice opens the note once', async () => {
  const {services, user} = await renderApp(buildColdStartOptions());
  expect(screen.getByDisplayValue('Dentist')).toBeOnTheScreen();
  await pressButton(user, 'Back');

  await act(() => services.notifier.pressNotification(PRESS));

  expect(screen.queryByDisplayValue('Dentist')).not.toBeOnTheScreen();
});

test('a restored activity does not repeat its launching tap', async () => {
  const {reminderStore, store} = await createReminderStore(
    buildColdStartOptions(),
  );
  await reminderStore.loadInitialPress();

  const restartedStore = await restartStore(store);
  await restartedStore.reminderStore.loadInitialPress();

  expect(restartedStore.reminderStore.pressedNoteId).toBeNull();
});

test('a deleted note leaves no trigger or region, and its old notification opens the garden', async () => {
  const {services, store, user} = await renderApp({
    notes: [{...NOTE, remindAt: parseInstant('2027-06-10 18:00')}],
    prepareStore: assignMarket,
  });
  const {notifier} = services;
  await notifier.enterRegion(MARKET.id);
  await pressButton(user, 'Settings');

  await act(async () => {
    store.noteStore.trashNote(NOTE.id);
    await waitForNextTask();
  });
  expect([...notifier.listTriggers(), ...notifier.regions]).toEqual([]);
  await act(() => notifier.pressNotification(notifier.displayed[0]));

  expect(screen.getByTestId('tile-map')).toBeOnTheScreen();
  expect(screen.getByText('That note has been deleted.')).toBeOnTheScreen();
});

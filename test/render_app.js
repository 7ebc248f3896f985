import {setTimeout} from 'node:timers/promises';
import {
  act,
  fireEvent,
  render,
  screen,
  userEvent,
  within,
} from '@testing-library/react-native';
import {createDialogs, DialogOverlay} from '../dev/dialogs';
import {MenuView} from '../dev/menu_view';
import {setLanguage} from '../src/i18n';
import {App} from '../src/screens/App';
import {DateTimePicker} from './reminders/date_time_picker';
import {createTestStore, waitForNextTask} from './store';

// The tab navigator sets state after a mocked animation and then a timer.
async function waitForTabTransition() {
  for (const delayMs of [16, 32]) {
    await act(() => setTimeout(delayMs));
  }
}

/**
 * Renders the whole app, on the Garden tab. It takes the options of
 * createTestStore, and `prepareStore(store)` to run before the first render.
 */
export async function renderApp({
  notes,
  services,
  language = 'en',
  prepareStore,
} = {}) {
  setLanguage(language);
  const dialogs = createDialogs();
  const context = await createTestStore({
    notes,
    services: {...services, dialogs, views: {DateTimePicker, MenuView}},
  });
  await prepareStore?.(context.store);
  render(
    <>
      <App loadStore={async () => context.store} />
      <DialogOverlay dialogs={dialogs} />
    </>,
  );
  await act(waitForNextTask);
  await waitForTabTransition();
  return {...context, user: userEvent.setup()};
}

export function pressButton(user, name) {
  return user.press(screen.getByRole('button', {name}));
}

export async function openTab(user, name) {
  await pressButton(user, name);
  await waitForTabTransition();
}

export function pressDialogButton(user, name) {
  const dialog = within(screen.getByTestId('dialog'));
  return user.press(dialog.getByRole('button', {name}));
}

export async function selectMenuItem(user, menuName, itemName) {
  await pressButton(user, menuName);
  await user.press(screen.getByRole('menuitem', {name: itemName}));
}

/** Returns the creatures on the map whose label matches `name`. */
export function queryCreatures(name) {
  return within(screen.getByTestId('tile-map')).queryAllByRole('button', {
    name,
  });
}

/** Opens a note from the Garden tab by tapping its creature. */
export function openCreature(user, noteName) {
  return user.press(queryCreatures(new RegExp(`^${noteName},`))[0]);
}

/** Replaces a field's text in one event, as a paste or a conversion does. */
export function changeText(label, text) {
  fireEvent.changeText(screen.getByLabelText(label), text);
}

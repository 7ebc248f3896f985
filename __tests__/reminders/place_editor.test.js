import {act, screen} from '@testing-library/react-native';
import {stopClock} from '../../test/reminders/clock';
import {
  closeSheetWith,
  pressAndSettle,
  renderEditor,
  waitForSheetToClose,
} from '../../test/reminders/screens';
import {
  addNotesWithPlaces,
  assignMarket,
  MARKET,
} from '../../test/reminders/store';
import {changeText, pressDialogButton} from '../../test/render_app';

const POSITION_LABEL = 'Coordinates or map link';

async function renderNewPlace(rowName = POSITION_LABEL) {
  const context = await renderEditor();
  await pressAndSettle(context.user, 'Add place');
  await closeSheetWith(context.user, rowName);
  return context;
}

beforeEach(() => stopClock('2027-06-10 12:00'));

test('the current location becomes a region of 150 m', async () => {
  const {location, notifier, user} = await renderNewPlace('Where I am now');

  changeText('Name', ' Station ');
  await pressAndSettle(user, 'Save');

  expect(screen.getByLabelText('Place reminder: Station')).toBeOnTheScreen();
  expect(notifier.regions).toMatchObject([
    {...location.position, radiusM: 150},
  ]);
});

test('a pasted map link supplies the position and the name', async () => {
  const {notifier, user} = await renderNewPlace();

  changeText(POSITION_LABEL, 'https://maps.apple.com/?ll=35.5,139.5&q=Bakery');
  await user.press(screen.getByRole('radio', {name: '500 m'}));
  await pressAndSettle(user, 'Save');

  expect(notifier.regions).toMatchObject([
    {label: 'Bakery', lat: 35.5, lng: 139.5, radiusM: 500},
  ]);
});

test.each([
  ['Bakery', 'https://maps.app.goo.gl/AbCd', /A short link has no coordinates/],
  [' ', '35.5, 139.5', 'Give this place a name.'],
  ['a'.repeat(41), '35.5, 139.5', 'A name can be up to 40 characters.'],
])('%j at %j is refused with %p', async (label, text, expectedMessage) => {
  const {store, user} = await renderNewPlace();

  changeText('Name', label);
  changeText(POSITION_LABEL, text);
  await pressAndSettle(user, 'Save');

  expect(screen.getByText(expectedMessage)).toBeOnTheScreen();
  expect(store.placeStore.places.size).toBe(0);
});

test('a location that cannot be found says what to do', async () => {
  const {location, user} = await renderNewPlace();
  location.position = null;

  await pressAndSettle(user, 'Use current location');

  expect(screen.getByText(/Your location couldn’t be found/)).toBeOnTheScreen();
});

test('saving before the fix arrives does not ask for coordinates', async () => {
  const {location, user} = await renderNewPlace();
  location.getCurrentPosition = () => new Promise(() => {});
  await pressAndSettle(user, 'Use current location');

  await pressAndSettle(user, 'Save');

  expect(screen.getByText(/^Finding your location/)).toBeOnTheScreen();
  expect(screen.queryByText(/^Enter coordinates/)).not.toBeOnTheScreen();
});

test('a late fix does not replace typed coordinates', async () => {
  const {location, user} = await renderNewPlace();
  let resolvePosition;
  location.getCurrentPosition = () =>
    new Promise(resolve => {
      resolvePosition = resolve;
    });
  await pressAndSettle(user, 'Use current location');

  changeText(POSITION_LABEL, '1.5, 2.5');
  await act(async () => resolvePosition(location.position));

  expect(screen.getByText('Found 1.50000, 2.50000')).toBeOnTheScreen();
});

test('going back asks before typed text is discarded', async () => {
  const {user} = await renderNewPlace();
  changeText('Name', 'Bakery');

  await pressAndSettle(user, 'Back');
  await pressDialogButton(user, 'Cancel');

  expect(screen.getByLabelText('Name')).toHaveDisplayValue('Bakery');
});

test('a saved place is chosen with one tap', async () => {
  const {notifier, user} = await renderEditor({
    prepareStore: store => store.placeStore.putPlace(MARKET),
  });

  await pressAndSettle(user, 'Add place');
  await user.press(screen.getByRole('radio', {name: 'Corner market, 150 m'}));
  await waitForSheetToClose();

  expect(notifier.regions).toEqual([MARKET]);
});

test('a place taken off a note stays saved', async () => {
  const {notifier, store, user} = await renderEditor({
    prepareStore: assignMarket,
  });

  await pressAndSettle(user, 'Place reminder: Corner market');
  await closeSheetWith(user, 'Remove from this note');

  expect(notifier.regions).toHaveLength(0);
  expect(store.placeStore.sortedPlaces).toEqual([MARKET]);
});

test('deleting a place in use says how many notes lose it', async () => {
  const {getNote, user} = await renderEditor({prepareStore: assignMarket});
  await pressAndSettle(user, 'Place reminder: Corner market');
  await closeSheetWith(user, 'Edit Corner market');

  await pressAndSettle(user, 'Delete place');
  expect(
    screen.getByText('1 note will no longer remind you there.'),
  ).toBeOnTheScreen();
  await pressDialogButton(user, 'Delete');

  expect(getNote().placeId).toBeNull();
});

test('the 21st place is refused with a message', async () => {
  const {user} = await renderEditor({
    prepareStore: store => addNotesWithPlaces(store, 20),
  });

  await pressAndSettle(user, 'Add place');

  expect(screen.getByText(/up to 20 places at once/)).toBeOnTheScreen();
  expect(screen.getByRole('button', {name: 'Where I am now'})).toBeDisabled();
});

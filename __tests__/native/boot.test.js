import {fireEvent, screen, userEvent} from '@testing-library/react-native';
import {Linking} from 'react-native';
import {HOME_GARDEN_ID} from '../../src/domain/gardens';
import {buildPresence} from '../../src/domain/places';
import {buildRecordKey} from '../../src/storage/record_keys';
import {buildTestNote} from '../../test/builders';
import {bootApp} from '../../test/native/boot_app';
import {MARKET} from '../../test/reminders/store';
import {
  changeText,
  openCreature,
  pressButton,
  queryCreatures,
} from '../../test/render_app';

const NOTE = buildTestNote({
  title: 'Groceries',
  placeId: MARKET.id,
  gardenId: HOME_GARDEN_ID,
  tileX: 1,
  tileY: 1,
});

const storedValues = new Map(
  Object.entries({
    notes: NOTE,
    places: MARKET,
    presences: buildPresence(MARKET, false, Date.now()),
  }).map(([collectionName, record]) => [
    buildRecordKey(collectionName, record.id),
    JSON.stringify(record),
  ]),
);

const {componentName, nativeModules, mountRootView} = bootApp(storedValues);
const linkListeners = Object.fromEntries(Linking.addEventListener.mock.calls);
const user = userEvent.setup();

function listStoredRecords() {
  return Array.from(storedValues.values(), json => JSON.parse(json));
}

test('the root component has the name that the native projects mount', () => {
  expect(componentName).toBe('main');
});

test('entering a region shows a notification with no view mounted', async () => {
  const {ExpoTaskManager, NotifeeApiModule} = nativeModules;

  await ExpoTaskManager.emit(ExpoTaskManager.EVENT_NAME, {
    data: {eventType: 1, region: {identifier: MARKET.id, state: 1}},
    executionInfo: {eventId: 'event', taskName: 'place-reminders'},
  });

  expect(NotifeeApiModule.displayNotification.mock.calls).toMatchObject([
    [{data: {noteId: NOTE.id}}],
  ]);
});

test('the garden shows a note from native storage', async () => {
  await mountRootView();

  expect(queryCreatures(/^Groceries,/)).toHaveLength(1);
});

test('a new note reaches native storage', async () => {
  await mountRootView();

  await pressButton(user, 'Add a note');
  await pressButton(user, 'Text');
  changeText('Note', 'Gift idea');
  await pressButton(user, 'Back');

  expect(listStoredRecords()).toContainEqual(
    expect.objectContaining({kind: 'text', body: 'Gift idea'}),
  );
});

test('the native menu is itself the labelled button', async () => {
  await mountRootView();

  await openCreature(user, 'Groceries');

  expect(screen.getByRole('button', {name: 'Note options'}).type).toBe(
    'MenuView',
  );
});

test('the native menu runs the action whose id it reports', async () => {
  await mountRootView();
  await openCreature(user, 'Groceries');
  const menu = screen.getByRole('button', {name: 'Note options'});
  const {id} = menu.props.actions.find(({title}) => title.startsWith('Pin'));

  fireEvent(menu, 'pressAction', {nativeEvent: {event: id}});
  await pressButton(user, 'Back');

  expect(listStoredRecords()).toContainEqual(
    expect.objectContaining({id: NOTE.id, isPinned: true}),
  );
});

test('a link that arrives before the view mounts is handled', async () => {
  linkListeners.url({url: 'memoniwa://g/truncated'});
  await mountRootView();

  expect(screen.getByText(/This link is incomplete/)).toBeOnTheScreen();
});

test('a new root view follows a change of the system language', async () => {
  nativeModules.ExpoLocalization.getLocales.mockReturnValueOnce([
    {languageCode: 'ja'},
  ]);

  await mountRootView();

  expect(screen.getByRole('button', {name: 'メモを追加'})).toBeOnTheScreen();
});

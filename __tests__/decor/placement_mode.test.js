import {act, screen, within} from '@testing-library/react-native';
import {AccessibilityInfo, BackHandler, Platform} from 'react-native';
import {PlacementSprite} from '../../src/components/decor/placement_sprite';
import {
  buildPosition,
  createOwnerServices,
  LANTERN_PACK_PRODUCT_ID,
} from '../../test/decor/helpers';
import {
  openTab,
  pressButton,
  renderApp,
  selectMenuItem,
} from '../../test/render_app';

async function renderPlacementMode(options) {
  const context = await renderApp(options);
  await selectMenuItem(context.user, 'Home garden, switch garden', 'Decorate');
  return context;
}

async function placeItem(user, itemName, tileName = 'Grass, row 1, column 1') {
  await user.press(screen.getByLabelText(itemName));
  await user.press(screen.getByLabelText(tileName));
}

/** Calls `changeState`, and waits for the frame in which a new map sets state. */
async function remountMap(changeState) {
  await act(async () => changeState());
  await act(() => new Promise(resolve => requestAnimationFrame(resolve)));
}

test('buttons alone place, move and rotate an item', async () => {
  const {store, user} = await renderPlacementMode();

  await placeItem(user, 'Bench');
  await pressButton(user, 'Move down');
  await pressButton(user, 'Rotate');

  expect(store.decorStore.placements).toMatchObject([
    {itemId: 'bench', tileX: 0, tileY: 1, rotation: 90},
  ]);
});

test('a screen reader hears where a creature has moved', async () => {
  const {user} = await renderPlacementMode({notes: [{title: 'Piano'}]});

  await pressButton(user, 'Piano, row 2, column 2');
  await pressButton(user, 'Move right');

  expect(AccessibilityInfo.announceForAccessibility).toHaveBeenLastCalledWith(
    'Selected: Piano, row 2, column 3',
  );
});

test('an occupied tile says why it refuses an item', async () => {
  const {user} = await renderPlacementMode({notes: [{title: 'Piano'}]});

  await placeItem(user, 'Bench', 'Piano, row 2, column 2');

  expect(screen.getByText(/^That spot is taken/)).toBeOnTheScreen();
});

test('pack stock falls when placed and returns when removed', async () => {
  const {user} = await renderPlacementMode({
    services: createOwnerServices(LANTERN_PACK_PRODUCT_ID),
  });

  await placeItem(user, 'Paper lantern, 5 left');
  expect(screen.getByLabelText('Paper lantern, 4 left')).toBeOnTheScreen();
  await pressButton(user, 'Remove');

  expect(screen.getByLabelText('Paper lantern, 5 left')).toBeOnTheScreen();
});

test('Undo brings back a removed frame with its photo', async () => {
  const {store, user} = await renderPlacementMode();
  await placeItem(user, 'Photo frame');
  await pressButton(user, 'Choose photo');
  await pressButton(user, 'Remove');

  await pressButton(user, 'Undo');

  expect(store.decorStore.photoFrames[0].photoUri).toMatch(/^photos\//);
});

test('an item chosen on the Decor tab is selected in the tray', async () => {
  const {user} = await renderApp();
  await openTab(user, 'Decor');

  await openTab(user, 'Place Mailbox');

  expect(screen.getByRole('radio', {name: 'Mailbox'})).toBeChecked();
});

test('leaving the Garden tab ends placement mode', async () => {
  const {user} = await renderPlacementMode();

  await openTab(user, 'Decor');
  await openTab(user, 'Garden');

  expect(screen.getByRole('button', {name: 'Add a note'})).toBeOnTheScreen();
});

test('Android’s back button ends placement mode', async () => {
  const {user} = await renderApp();
  const platform = jest.replaceProperty(Platform, 'OS', 'android');
  const addListener = jest.spyOn(BackHandler, 'addEventListener');
  await selectMenuItem(user, 'Home garden, switch garden', 'Decorate');
  platform.restore();
  const [, handleBackPress] = addListener.mock.lastCall;

  await remountMap(handleBackPress);

  expect(screen.getByRole('button', {name: 'Add a note'})).toBeOnTheScreen();
});

test('after a switch of garden, items go to the garden in view', async () => {
  const {store, user} = await renderPlacementMode();
  await remountMap(() => store.decorStore.addGarden('Work'));

  await placeItem(user, 'Bench');

  expect(store.decorStore.placements).toMatchObject([
    {gardenId: store.gardenStore.currentGarden.id},
  ]);
});

test('a fence joins neighbouring fences and nothing else', async () => {
  await renderApp({
    prepareStore({decorStore}) {
      decorStore.placeItem('fence', buildPosition(0, 0));
      decorStore.placeItem('fence', buildPosition(1, 0));
      decorStore.placeItem('bench', buildPosition(0, 1));
    },
  });

  const [fence] = within(screen.getByTestId('tile-map')).UNSAFE_getAllByType(
    PlacementSprite,
  );

  expect(fence.props.connections).toEqual({
    north: false,
    east: true,
    south: false,
    west: false,
  });
});

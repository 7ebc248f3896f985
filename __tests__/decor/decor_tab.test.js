import {act, screen} from '@testing-library/react-native';
import {getEnv} from 'mobx-state-tree';
import {Image} from 'react-native';
import {
  addFramedPhoto,
  buildPosition,
  createOwnerServices,
  GOLD_CROWN_PRODUCT_ID,
} from '../../test/decor/helpers';
import {
  openTab,
  pressButton,
  pressDialogButton,
  renderApp,
} from '../../test/render_app';
import {createTestStore} from '../../test/store';

async function renderDecorTab(options) {
  const context = await renderApp(options);
  await openTab(context.user, 'Decor');
  return context;
}

describe('restore', () => {
  test('Restore brings back a crown after a reinstall', async () => {
    const {store, services} = await createTestStore();
    await store.shopStore.purchaseItem('gold_crown');
    const {billing} = services;
    billing.isSignedIn = false;
    const {user} = await renderDecorTab({services: {billing}});
    expect(screen.queryByText('Gold crown ×1')).not.toBeOnTheScreen();

    await pressButton(user, 'Restore purchases');

    expect(screen.getByText('Gold crown ×1')).toBeOnTheScreen();
  });

  test('Restore says when the account has no purchases', async () => {
    const {user} = await renderDecorTab();

    await pressButton(user, 'Restore purchases');

    expect(screen.getByText(/no purchases to restore/)).toBeOnTheScreen();
  });

  test('Restore says when the store cannot be reached', async () => {
    const {user, services} = await renderDecorTab();
    services.billing.isAvailable = false;

    await pressButton(user, 'Restore purchases');

    expect(
      screen.getByText('Purchases couldn’t be restored'),
    ).toBeOnTheScreen();
  });
});

describe('shop', () => {
  test('buying a pack at the store’s price adds five to the owned items', async () => {
    const {user} = await renderDecorTab();

    await pressButton(user, 'Buy Balloons, $0.99');

    expect(screen.getByText('Balloons ×5')).toBeOnTheScreen();
    expect(screen.getByText('5 left · 0 placed')).toBeOnTheScreen();
  });

  test('a cancelled purchase shows no message', async () => {
    const {user, services} = await renderDecorTab();
    services.billing.purchaseResult = 'cancelled';

    await pressButton(user, 'Buy Balloons, $0.99');

    expect(screen.queryByTestId('dialog')).not.toBeOnTheScreen();
    expect(screen.queryByText(/added to your items/)).not.toBeOnTheScreen();
  });

  test('a failed purchase is reported', async () => {
    const {user, services} = await renderDecorTab();
    services.billing.isAvailable = false;

    await pressButton(user, 'Buy Balloons, $0.99');

    expect(
      screen.getByText('The purchase didn’t go through'),
    ).toBeOnTheScreen();
  });

  test('a pending purchase is marked until it is approved', async () => {
    const {user, services} = await renderDecorTab();
    services.billing.purchaseResult = 'pending';
    await pressButton(user, 'Buy Gold crown, $1.99');
    await pressDialogButton(user, 'OK');
    expect(screen.getByText(/^Waiting for approval/)).toBeOnTheScreen();

    act(() => services.billing.approvePendingPurchases());

    expect(screen.queryByText(/^Waiting for approval/)).not.toBeOnTheScreen();
    expect(screen.getByText('Owned')).toBeOnTheScreen();
  });

  test('an unavailable store can be tried again', async () => {
    const services = createOwnerServices();
    services.billing.isAvailable = false;
    const {user} = await renderDecorTab({services});
    expect(screen.queryAllByText('$1.99')).toEqual([]);

    services.billing.isAvailable = true;
    await pressButton(user, 'Try again');

    expect(screen.getAllByText('$1.99')).toHaveLength(3);
  });
});

describe('crowns', () => {
  function renderCrownOwner(notes) {
    return renderDecorTab({
      notes,
      services: createOwnerServices(GOLD_CROWN_PRODUCT_ID),
    });
  }

  test('a crown is put on the chosen creature', async () => {
    const {user} = await renderCrownOwner([{title: 'Piano'}, {title: 'Curry'}]);

    await pressButton(user, /Gold crown ×1/);
    await pressButton(user, 'Curry, egg');

    expect(screen.getByText('Worn by Curry')).toBeOnTheScreen();
  });

  test('a crown can be taken off', async () => {
    const {store, user} = await renderCrownOwner([
      {title: 'Piano', outfitId: 'gold_crown'},
    ]);

    await pressButton(user, /Gold crown ×1/);
    await pressButton(user, 'Take off');

    expect(store.noteStore.activeNotes[0].outfitId).toBeNull();
  });

  test('with no creatures, the user is told to write a note', async () => {
    const {user} = await renderCrownOwner([]);

    await pressButton(user, /Gold crown ×1/);

    expect(screen.getByText(/^Write a note, and/)).toBeOnTheScreen();
  });
});

describe('photo frames', () => {
  async function openEmptyFrame() {
    const context = await renderDecorTab({
      prepareStore: ({decorStore}) =>
        decorStore.placeItem('photo_frame', buildPosition(0, 0)),
    });
    await pressButton(context.user, 'Empty photo frame in Home garden');
    return context;
  }

  test('a chosen photo appears in its frame', async () => {
    const {user} = await openEmptyFrame();

    await pressButton(user, 'Choose photo');

    const [image] = screen.UNSAFE_getAllByType(Image);
    expect(image.props.source.uri).toMatch(/^file:.*\/photos\/.+\.jpg$/);
  });

  test('a photo that cannot be saved is reported in the sheet', async () => {
    const {user, services} = await openEmptyFrame();
    services.photos.writeError = new Error('disk full');

    await pressButton(user, 'Choose photo');

    expect(screen.getByText(/couldn’t be added/)).toBeOnTheScreen();
  });

  test('a missing file shows the placeholder frame', async () => {
    const {user} = await renderDecorTab({
      async prepareStore(store) {
        await addFramedPhoto(store);
        getEnv(store).photos.files.clear();
      },
    });

    await pressButton(user, 'Photo frame in Home garden');

    expect(screen.UNSAFE_queryAllByType(Image)).toEqual([]);
    expect(screen.getByText(/no longer on your phone/)).toBeOnTheScreen();
  });
});

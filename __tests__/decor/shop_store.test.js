import {CROWN_IDS, PACK_DECORATION_IDS} from '../../src/domain/decor_items';
import {MAX_PACK_COUNT, PRODUCT_IDS, PRODUCTS} from '../../src/domain/products';
import {
  buildPosition,
  createOwnerServices,
  GOLD_CROWN_PRODUCT_ID,
  LANTERN_PACK_PRODUCT_ID,
} from '../../test/decor/helpers';
import {createTestStore, restartStore, waitForNextTask} from '../../test/store';

function returnToForeground({appState}) {
  appState.setForeground(false);
  appState.setForeground(true);
  return waitForNextTask();
}

function createCrownOwnerStore() {
  return createTestStore({
    notes: [{title: 'Piano'}, {title: 'Curry'}],
    services: createOwnerServices(GOLD_CROWN_PRODUCT_ID),
  });
}

describe('products', () => {
  test('every product id is valid in both stores', () => {
    PRODUCT_IDS.forEach(id => expect(id).toMatch(/^[a-z][a-z0-9_.]{0,39}$/));
  });

  test('only crowns and packs of decorations are sold', () => {
    expect(new Set(PRODUCTS.map(product => product.itemId))).toEqual(
      new Set([...CROWN_IDS, ...PACK_DECORATION_IDS]),
    );
  });
});

describe('purchases', () => {
  test('a pack is stored as an owned item of five', async () => {
    const {store} = await createTestStore();

    await store.shopStore.purchaseItem('paper_lantern');

    expect(Array.from(store.shopStore.ownedItems.values())).toMatchObject([
      {
        itemId: 'paper_lantern',
        productId: LANTERN_PACK_PRODUCT_ID,
        quantity: 5,
      },
    ]);
  });

  test('each further pack adds five, until all packs are owned', async () => {
    const {shopStore} = (await createTestStore()).store;
    const ownedCounts = [];

    for (let index = 0; index <= MAX_PACK_COUNT; index += 1) {
      await shopStore.purchaseItem('balloons');
      ownedCounts.push(shopStore.countOwned('balloons'));
    }

    expect(ownedCounts).toEqual([5, 10, 15, 20, 25, 25]);
  });

  test('a double tap opens one purchase', async () => {
    const {store, services} = await createTestStore();
    const purchase = jest.spyOn(services.billing, 'purchase');

    await Promise.all([
      store.shopStore.purchaseItem('balloons'),
      store.shopStore.purchaseItem('balloons'),
    ]);

    expect(purchase).toHaveBeenCalledTimes(1);
  });

  test.each([
    ['cancelled', {purchaseResult: 'cancelled'}],
    ['pending', {purchaseResult: 'pending'}],
    ['failed', {isAvailable: false}],
  ])(
    'a %s purchase grants nothing and leaves the shop usable',
    async (expectedResult, switches) => {
      const {store, services} = await createTestStore();
      Object.assign(services.billing, switches);

      expect(await store.shopStore.purchaseItem('balloons')).toBe(
        expectedResult,
      );
      expect(store.shopStore.ownedItems.size).toBe(0);
      expect(store.shopStore.isBusy).toBe(false);
    },
  );

  test('a pending pack that is requested twice is granted once', async () => {
    const {store, services} = await createTestStore();
    services.billing.purchaseResult = 'pending';
    await store.shopStore.purchaseItem('balloons');
    await store.shopStore.purchaseItem('balloons');

    services.billing.approvePendingPurchases();

    expect(store.shopStore.countOwned('balloons')).toBe(5);
  });

  test('a purchase approved while the app is closed arrives at launch', async () => {
    const {store, services} = await createTestStore();
    services.billing.setReceipt(GOLD_CROWN_PRODUCT_ID, 'purchased');

    const {shopStore} = await restartStore(store);

    expect(shopStore.isOwned('gold_crown')).toBe(true);
  });

  test('a receipt for an unknown product is ignored', async () => {
    const {store} = await createTestStore({
      services: createOwnerServices('memoniwa.unknown'),
    });

    expect(await store.shopStore.restorePurchases()).toBe(0);
    expect(store.shopStore.ownedItems.size).toBe(0);
  });
});

describe('ownership', () => {
  test('launching offline keeps owned items', async () => {
    const {store, services} = await createCrownOwnerStore();
    services.billing.isAvailable = false;

    const {shopStore} = await restartStore(store);
    await returnToForeground(services);

    expect(shopStore.isOwned('gold_crown')).toBe(true);
  });

  test('a slow list of receipts does not revoke a newer purchase', async () => {
    const {store, services} = await createTestStore();
    let resolveQuery;
    services.billing.listOwnedProducts = () =>
      new Promise(resolve => (resolveQuery = resolve));
    await returnToForeground(services);
    await store.shopStore.purchaseItem('gold_crown');

    resolveQuery({productIds: [], isAuthoritative: true});
    await waitForNextTask();

    expect(store.shopStore.isOwned('gold_crown')).toBe(true);
  });

  test('a refund reported only by omission applies in the foreground', async () => {
    const {store, services} = await createCrownOwnerStore();
    services.billing.receipts = {};

    await returnToForeground(services);

    expect(store.shopStore.isOwned('gold_crown')).toBe(false);
  });

  test('a refunded pack keeps its placed pieces and has no stock', async () => {
    const {store, services} = await createTestStore();
    await store.shopStore.purchaseItem('balloons');
    store.decorStore.placeItem('balloons', buildPosition(0, 0));

    services.billing.refundPurchases();

    expect(store.decorStore.countPlaced('balloons')).toBe(1);
    expect(store.decorStore.countStock('balloons')).toBe(0);
  });
});

describe('crowns', () => {
  function listOutfitIds({noteStore}, noteIds) {
    return noteIds.map(noteId => noteStore.getNote(noteId).outfitId);
  }

  test('a crown that is not owned cannot be worn', async () => {
    const {store, noteIds} = await createCrownOwnerStore();

    store.decorStore.equipCrown(noteIds[0], 'star_crown');

    expect(listOutfitIds(store, noteIds)).toEqual([null, null]);
  });

  test.each([
    ['in the garden', () => {}],
    ['open in the editor', (noteStore, id) => noteStore.openNote(id)],
    ['in the trash', (noteStore, id) => noteStore.trashNote(id)],
  ])('a crown leaves a previous wearer that is %s', async (_, prepareNote) => {
    const {store, noteIds} = await createCrownOwnerStore();
    prepareNote(store.noteStore, noteIds[0]);
    store.decorStore.equipCrown(noteIds[0], 'gold_crown');

    store.decorStore.equipCrown(noteIds[1], 'gold_crown');

    expect(listOutfitIds(store, noteIds)).toEqual([null, 'gold_crown']);
  });

  test('a refunded crown comes off', async () => {
    const {store, services, noteIds} = await createCrownOwnerStore();
    store.decorStore.equipCrown(noteIds[0], 'gold_crown');

    services.billing.refundPurchases();

    expect(listOutfitIds(store, noteIds)).toEqual([null, null]);
  });

  test('a crown from a backup stays on until purchases are restored', async () => {
    const {store, services, noteIds} = await createTestStore({
      notes: [{title: 'Piano', outfitId: 'gold_crown'}],
    });

    await returnToForeground(services);

    expect(listOutfitIds(store, noteIds)).toEqual(['gold_crown']);
  });
});

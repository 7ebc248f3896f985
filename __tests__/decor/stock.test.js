import fc from 'fast-check';
import {PACK_DECORATION_IDS} from '../../src/domain/decor_items';
import {buildPosition} from '../../test/decor/helpers';
import {createTestStore, restartStore} from '../../test/store';

const ITEM_IDS = PACK_DECORATION_IDS.slice(0, 2);

function selectElement(values, index) {
  return values[index % values.length];
}

const OPERATIONS = {
  buy: ({shopStore}, {itemId}) => shopStore.purchaseItem(itemId),
  place({decorStore, gardenStore}, {itemId, index}) {
    const gardenId = gardenStore.currentGarden.id;
    decorStore.placeItem(itemId, buildPosition(index % 5, index % 6, gardenId));
  },
  remove({decorStore}, {index}) {
    const placement = selectElement(decorStore.placements, index);
    if (placement) {
      decorStore.removePlacement(placement.id);
    }
  },
  addGarden: ({decorStore}, {index}) => decorStore.addGarden(`No. ${index}`),
  removeGarden({decorStore, gardenStore}, {index}) {
    return decorStore.removeGarden(
      selectElement(gardenStore.sortedGardens, index).id,
    );
  },
};

// Placing is the most frequent, so that sequences run out of stock.
const operationArbitrary = fc.record({
  name: fc.oneof(
    {arbitrary: fc.constant('place'), weight: 3},
    {arbitrary: fc.constantFrom(...Object.keys(OPERATIONS)), weight: 1},
  ),
  itemId: fc.constantFrom(...ITEM_IDS),
  index: fc.nat(29),
});

function expectBalancedStock({decorStore, gardenStore}, billing) {
  for (const itemId of ITEM_IDS) {
    const packCount = billing
      .listProductIds('purchased')
      .filter(productId => productId.includes(itemId)).length;
    const placedCount = Array.from(gardenStore.placements.values()).filter(
      placement => placement.itemId === itemId,
    ).length;

    expect(placedCount + decorStore.countStock(itemId)).toBe(5 * packCount);
  }
}

test('placed plus stock equals owned after any buying, placing and removing', async () => {
  const operationsArbitrary = fc.array(operationArbitrary, {
    maxLength: 120,
    size: 'max',
  });

  await fc.assert(
    fc.asyncProperty(operationsArbitrary, async operations => {
      const {store, services} = await createTestStore();
      for (const operation of operations) {
        await OPERATIONS[operation.name](store, operation);
        expectBalancedStock(store, services.billing);
      }
      expectBalancedStock(await restartStore(store), services.billing);
    }),
    {seed: 7, numRuns: 100},
  );
});

test('a sixth piece from one pack is refused', async () => {
  const {decorStore, shopStore} = (await createTestStore()).store;
  await shopStore.purchaseItem('balloons');

  const results = [0, 1, 2, 3, 4, 5].map(tileX =>
    decorStore.placeItem('balloons', buildPosition(tileX, 0)),
  );

  expect(results.indexOf(null)).toBe(5);
});

test('pieces in an unreadable garden return to stock', async () => {
  const {store, services} = await createTestStore();
  await store.shopStore.purchaseItem('balloons');
  store.decorStore.addGarden('Work');
  const gardenId = store.gardenStore.currentGarden.id;
  store.decorStore.placeItem('balloons', buildPosition(0, 0, gardenId));
  await store.flushWrites();
  services.storage.values.set(`gardens:${gardenId}`, '{');

  const {decorStore} = await restartStore(store);

  expect(decorStore.countStock('balloons')).toBe(5);
});

import {HOME_GARDEN_ID} from '../../src/domain/gardens';
import {buildTestNote} from '../../test/builders';
import {buildPosition} from '../../test/decor/helpers';
import {createTestStore, restartStore} from '../../test/store';

/** Returns a store with one note at home and `noteCount` in a second garden. */
async function createTwoGardenStore({noteCount = 1} = {}) {
  const {store, services} = await createTestStore({notes: [{title: 'Piano'}]});
  store.decorStore.addGarden('Work');
  const notes = Array.from({length: noteCount}, () =>
    buildTestNote({title: 'Report'}),
  );
  notes.forEach(note => store.noteStore.admitNote(note));
  await store.flushWrites();
  const gardenId = store.gardenStore.currentGarden.id;
  return {store, services, gardenId, noteId: notes[0].id};
}

function listGardenNames({gardenStore}) {
  return gardenStore.sortedGardens.map(({id}) => gardenStore.getGardenName(id));
}

test('gardens keep their names and order after a restart', async () => {
  const {store, gardenId} = await createTwoGardenStore();
  store.decorStore.addGarden('  Baking \n ideas　');
  store.decorStore.renameGarden(gardenId, 'Office');

  expect(listGardenNames(await restartStore(store))).toEqual([
    'Home garden',
    'Office',
    'Baking ideas',
  ]);
});

test.each([
  ['', 'blank'],
  [' 　\u200b', 'blank'],
  ['a'.repeat(31), 'tooLong'],
  ['ＷＯＲＫ ', 'duplicate'],
  ['home garden', 'duplicate'],
])('the name %j is refused as %s', async (name, expectedCode) => {
  const {store} = await createTwoGardenStore();

  expect(store.decorStore.addGarden(name)).toBe(expectedCode);
  expect(listGardenNames(store)).toEqual(['Home garden', 'Work']);
});

test('an emoji counts as one character of a name', async () => {
  const {store} = await createTestStore();

  expect(store.decorStore.addGarden('👨‍👩‍👧'.repeat(30))).toBeNull();
});

test('a garden can change only the case of its name', async () => {
  const {store, gardenId} = await createTwoGardenStore();

  store.decorStore.renameGarden(gardenId, 'WORK');

  expect(listGardenNames(store)).toEqual(['Home garden', 'WORK']);
});

test('removing a garden gives each creature its own tile in another', async () => {
  const {store, gardenId} = await createTwoGardenStore({noteCount: 600});

  await store.decorStore.removeGarden(gardenId);

  expect(listGardenNames(store)).toEqual(['Home garden']);
  expect(store.gardenStore.countNotes(HOME_GARDEN_ID)).toBe(601);
});

test('removing a garden returns its decorations to stock', async () => {
  const {store, gardenId} = await createTwoGardenStore();
  await store.shopStore.purchaseItem('balloons');
  store.decorStore.placeItem('balloons', buildPosition(0, 0, gardenId));

  await store.decorStore.removeGarden(gardenId);

  expect(store.decorStore.placements).toEqual([]);
  expect(store.decorStore.countStock('balloons')).toBe(5);
});

test('a trashed note of a removed garden is restored to another', async () => {
  const {store, gardenId, noteId} = await createTwoGardenStore();
  store.noteStore.trashNote(noteId);
  await store.decorStore.removeGarden(gardenId);

  store.noteStore.restoreNote(noteId);

  expect(store.gardenStore.countNotes(HOME_GARDEN_ID)).toBe(2);
});

describe('while a large garden is being removed', () => {
  async function startRemoval() {
    const {store, gardenId} = await createTwoGardenStore({noteCount: 600});
    return {store, removalPromise: store.decorStore.removeGarden(gardenId)};
  }

  test('it is no longer listed or shown', async () => {
    const {decorStore, gardenStore} = (await startRemoval()).store;

    expect(gardenStore.gardens.size).toBe(2);
    expect(decorStore.listedGardens).toEqual([gardenStore.currentGarden]);
  });

  test('the only other garden cannot be removed', async () => {
    const {store, removalPromise} = await startRemoval();

    await store.decorStore.removeGarden(HOME_GARDEN_ID);
    await removalPromise;

    expect(listGardenNames(store)).toEqual(['Home garden']);
  });

  test('a kill loses no creature', async () => {
    const {gardenStore} = await restartStore((await startRemoval()).store);

    const noteCount = gardenStore.sortedGardens.reduce(
      (count, {id}) => count + gardenStore.countNotes(id),
      0,
    );

    expect(noteCount).toBe(601);
  });
});

test('the last garden stays', async () => {
  const {store} = await createTestStore();

  await store.decorStore.removeGarden(HOME_GARDEN_ID);

  expect(listGardenNames(store)).toEqual(['Home garden']);
});

import {HOME_GARDEN_ID} from '../../src/domain/gardens';
import {createTestStore, restartStore} from '../../test/store';

const NOTES = [{title: 'First'}, {title: 'Second'}];

async function restartWithValue(getKey, value) {
  const {store, services, noteIds} = await createTestStore({notes: NOTES});
  const key = getKey(noteIds);
  services.storage.values.set(key, value);
  const restartedStore = await restartStore(store);
  await restartedStore.flushWrites();
  return {
    titles: restartedStore.noteStore.activeNotes.map(note => note.title),
    store: restartedStore,
    storedValue: services.storage.values.get(key),
  };
}

describe.each([
  ['is cut short', '{"id":"'],
  ['is null', 'null'],
  ['lacks its fields', '{"title":"First"}'],
  ['is too large to read', `"${'a'.repeat(3_000_000)}"`],
])('when a stored note %s', (_, value) => {
  const getKey = noteIds => `notes:${noteIds[0]}`;

  test('the others load', async () => {
    const {titles} = await restartWithValue(getKey, value);

    expect(titles).toEqual(['Second']);
  });

  test('it is not overwritten', async () => {
    const {storedValue} = await restartWithValue(getKey, value);

    expect(storedValue).toBe(value);
  });
});

describe('when the stored garden is corrupt', () => {
  const getKey = () => `gardens:${HOME_GARDEN_ID}`;

  test('its notes stand in a new garden', async () => {
    const {gardenStore} = (await restartWithValue(getKey, '{')).store;

    expect(gardenStore.countNotes(gardenStore.currentGarden.id)).toBe(2);
  });

  test('it is not overwritten', async () => {
    expect((await restartWithValue(getKey, '{')).storedValue).toBe('{');
  });
});

test('two stored notes on one tile both get a tile', async () => {
  const {store, noteIds} = await createTestStore({notes: NOTES});
  const {tileX, tileY} = store.noteStore.getNote(noteIds[0]);
  store.noteStore.updateNote(noteIds[1], {tileX, tileY});

  const {gardenStore} = await restartStore(store);

  expect(gardenStore.countNotes(HOME_GARDEN_ID)).toBe(2);
});

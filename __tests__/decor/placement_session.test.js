import {HOME_GARDEN_ID} from '../../src/domain/gardens';
import {PlacementSession} from '../../src/stores/decor/PlacementSession';
import {buildPosition} from '../../test/decor/helpers';
import {createTestStore, restartStore} from '../../test/store';

const BENCH_TILE = {tileX: 0, tileY: 1};
const CREATURE_TILE = {tileX: 1, tileY: 1};
const EMPTY_TILE = {tileX: 2, tileY: 1};
const ORANGE_TREE_TILE = {tileX: 3, tileY: 0};

/** Starts a session in a garden with a bench and `noteCount` creatures. */
async function createSession({noteCount = 1} = {}) {
  const {store, services, noteIds} = await createTestStore({
    notes: Array(noteCount).fill({title: 'Piano'}),
  });
  store.decorStore.placeItem('bench', buildPosition(0, 1));
  const {haptics} = services;
  const session = new PlacementSession({
    store,
    haptics,
    gardenId: HOME_GARDEN_ID,
  });
  return {store, session, noteId: noteIds[0]};
}

function dragItem(session, itemId, tile) {
  session.startDrag({type: 'item', itemId}, null);
  session.endDrag(tile);
}

function dragOccupant(session, tile, targetTile) {
  session.startDrag({type: 'occupant', tile}, tile);
  session.endDrag(targetTile);
}

function drawFence(session, startTile, endTile) {
  session.toggleItem('fence');
  session.startDrag({type: 'line'}, startTile);
  session.endDrag(endTile);
}

function listCoordinates({decorStore}, itemId) {
  return decorStore.placements
    .filter(placement => placement.itemId === itemId)
    .map(({tileX, tileY}) => `${tileX},${tileY}`);
}

test('a dropped item is still there after a restart', async () => {
  const {store, session} = await createSession();

  dragItem(session, 'bush', EMPTY_TILE);

  expect(listCoordinates(await restartStore(store), 'bush')).toEqual(['2,1']);
});

test.each([
  ['a decoration', BENCH_TILE],
  ['a creature', CREATURE_TILE],
  ['a landmark', ORANGE_TREE_TILE],
])('a tile with %s refuses a drop', async (_, tile) => {
  const {store, session} = await createSession({noteCount: 5});

  dragItem(session, 'bush', tile);

  expect(listCoordinates(store, 'bush')).toEqual([]);
  expect(session.error).toEqual({code: 'occupied', tile});
});

test('a drop outside the map leaves the item where it was', async () => {
  const {store, session} = await createSession();

  dragOccupant(session, BENCH_TILE, null);

  expect(listCoordinates(store, 'bench')).toEqual(['0,1']);
});

test('a drop with no stock is refused', async () => {
  const {session} = await createSession();

  dragItem(session, 'balloons', EMPTY_TILE);

  expect(session.error.code).toBe('outOfStock');
});

test('an item with no stock cannot be selected', async () => {
  const {session} = await createSession();

  session.toggleItem('balloons');

  expect(session.selectedItemId).toBeNull();
  expect(session.error.code).toBe('outOfStock');
});

test('moving a creature changes only its tile', async () => {
  const {store, session, noteId} = await createSession();
  const note = store.noteStore.getNote(noteId);

  dragOccupant(session, CREATURE_TILE, EMPTY_TILE);

  expect(store.noteStore.getNote(noteId)).toEqual({...note, ...EMPTY_TILE});
});

test('a creature dropped on a decoration stays on its tile', async () => {
  const {store, session, noteId} = await createSession();

  dragOccupant(session, CREATURE_TILE, BENCH_TILE);

  expect(store.noteStore.getNote(noteId)).toMatchObject(CREATURE_TILE);
});

test('a quick diagonal stroke lays a fence with no gaps', async () => {
  const {store, session} = await createSession();

  drawFence(session, {tileX: 0, tileY: 3}, {tileX: 2, tileY: 5});

  expect(listCoordinates(store, 'fence')).toEqual([
    '0,3',
    '1,3',
    '1,4',
    '2,4',
    '2,5',
  ]);
});

test('a stroke skips occupied tiles', async () => {
  const {store, session} = await createSession();

  drawFence(session, BENCH_TILE, {tileX: 3, tileY: 1});

  expect(listCoordinates(store, 'fence')).toEqual(['2,1', '3,1']);
});

test('the fence stays selected, so that each tap lays a piece', async () => {
  const {store, session} = await createSession();

  session.toggleItem('fence');
  session.pressTile({tileX: 0, tileY: 0});
  session.pressTile({tileX: 1, tileY: 0});

  expect(listCoordinates(store, 'fence')).toEqual(['0,0', '1,0']);
});

test('a step passes over an occupied tile', async () => {
  const {store, session} = await createSession();
  session.pressTile(BENCH_TILE);

  session.stepSelection('right');

  expect(listCoordinates(store, 'bench')).toEqual(['2,1']);
});

test('a step off the edge of the garden is refused', async () => {
  const {session} = await createSession();
  session.pressTile(BENCH_TILE);

  session.stepSelection('left');

  expect(session.error.code).toBe('noRoom');
});

test('four rotations make a full turn', async () => {
  const {session} = await createSession();
  session.pressTile(BENCH_TILE);

  const rotations = Array.from({length: 4}, () => {
    session.rotateSelection();
    return session.selectedOccupant.record.rotation;
  });

  expect(rotations).toEqual([90, 180, 270, 0]);
});

test.each([
  ['placing', session => dragItem(session, 'bush', EMPTY_TILE)],
  ['moving', session => session.pressTile(EMPTY_TILE)],
  ['rotating', session => session.rotateSelection()],
  ['removing', session => session.removeSelection()],
  [
    'a whole stroke',
    session => drawFence(session, EMPTY_TILE, {tileX: 5, tileY: 4}),
  ],
])('one undo reverts %s', async (_, applyChange) => {
  const {store, session} = await createSession();
  const {placements} = store.decorStore;
  session.pressTile(BENCH_TILE);
  applyChange(session);
  expect(store.decorStore.placements).not.toEqual(placements);

  session.undoChange();

  expect(store.decorStore.placements).toEqual(placements);
});

test('undo takes a tile back from a landmark that appeared on it', async () => {
  const {store, session} = await createSession({noteCount: 4});
  dragItem(session, 'bush', ORANGE_TREE_TILE);
  store.noteStore.createNote({kind: 'text', title: 'Fifth note'});
  session.removeSelection();
  expect(session.isTileFree(ORANGE_TREE_TILE)).toBe(false);

  session.undoChange();

  expect(listCoordinates(store, 'bush')).toEqual(['3,0']);
});

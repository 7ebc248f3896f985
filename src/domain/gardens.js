import {findLandmarkSite} from './scenery.js';

// The same on every phone, so that a restored backup merges into it.
export const HOME_GARDEN_ID = '6d656d6f-6e69-4761-8000-000000000001';

const INITIAL_WIDTH_TILES = 8;
const INITIAL_HEIGHT_TILES = 12;

// A garden fills and grows to the right and down, in a phone's proportions.
const STEP_WIDTH_TILES = 2;
const STEP_HEIGHT_TILES = 3;

// The first eggs land where the smallest phone shows them without scrolling.
const FIRST_SPAWN_TILES = [
  {tileX: 1, tileY: 1},
  {tileX: 2, tileY: 2},
  {tileX: 0, tileY: 2},
  {tileX: 3, tileY: 3},
  {tileX: 1, tileY: 3},
];

/** An empty `name` is shown as the default name in the user's language. */
export function buildGarden({id, name = '', order = 0}) {
  return {
    id,
    name,
    widthTiles: INITIAL_WIDTH_TILES,
    heightTiles: INITIAL_HEIGHT_TILES,
    order,
  };
}

export function containsTile(garden, {tileX, tileY}) {
  return (
    Number.isInteger(tileX) &&
    Number.isInteger(tileY) &&
    tileX >= 0 &&
    tileY >= 0 &&
    tileX < garden.widthTiles &&
    tileY < garden.heightTiles
  );
}

/** Returns `garden`, enlarged if needed to leave one step beyond `tile`. */
export function growGarden(garden, {tileX, tileY}) {
  let {widthTiles, heightTiles} = garden;
  while (
    tileX + STEP_WIDTH_TILES >= widthTiles ||
    tileY + STEP_HEIGHT_TILES >= heightTiles
  ) {
    widthTiles += STEP_WIDTH_TILES;
    heightTiles += STEP_HEIGHT_TILES;
  }
  return widthTiles === garden.widthTiles
    ? garden
    : {...garden, widthTiles, heightTiles};
}

// A checkerboard leaves room for labels and signs; the gaps break up its rows.
function isSpawnTile(tileX, tileY) {
  return (
    (tileX + tileY) % 2 === 0 &&
    (tileX + 3 * tileY) % 7 !== 0 &&
    findLandmarkSite(tileX, tileY) === null
  );
}

/** Yields, without end, the tiles on which new eggs land, nearest first. */
export function* iterateSpawnTiles() {
  yield* FIRST_SPAWN_TILES;
  for (let step = 0; ; step += 1) {
    const innerWidth = step * STEP_WIDTH_TILES;
    const innerHeight = step * STEP_HEIGHT_TILES;
    for (let tileY = 0; tileY < innerHeight + STEP_HEIGHT_TILES; tileY += 1) {
      const firstX = tileY < innerHeight ? innerWidth : 0;
      const endX = innerWidth + STEP_WIDTH_TILES;
      for (let tileX = firstX; tileX < endX; tileX += 1) {
        if (isSpawnTile(tileX, tileY)) {
          yield {tileX, tileY};
        }
      }
    }
  }
}

export function isGardenRecord(record) {
  return (
    typeof record.name === 'string' &&
    Number.isInteger(record.widthTiles) &&
    Number.isInteger(record.heightTiles)
  );
}

/** The note count at which a garden gains each kind of scenery. */
export const SCENERY_NOTE_COUNTS = {
  flowers: 3,
  orange_tree: 5,
  butterflies: 8,
  pond: 12,
  fireflies: 20,
  pumpkin_patch: 35,
  sunflowers: 60,
  cherry_tree: 100,
  windmill: 250,
  rainbow: 500,
  star_tree: 1000,
};

export const LANDMARK_SIZE_TILES = 2;

// Landmarks repeat across a large garden in blocks of this size.
const BLOCK_WIDTH_TILES = 12;
const BLOCK_HEIGHT_TILES = 18;

const LANDMARK_ORIGINS = {
  orange_tree: [3, 0],
  pond: [0, 5],
  pumpkin_patch: [6, 4],
  sunflowers: [3, 9],
  cherry_tree: [8, 0],
  windmill: [8, 9],
  rainbow: [1, 13],
  star_tree: [6, 15],
};

const LANDMARK_IDS_BY_BLOCK_INDEX = new Map(
  Object.entries(LANDMARK_ORIGINS).flatMap(([landmarkId, [tileX, tileY]]) =>
    listLandmarkTiles({tileX, tileY}).map(tile => [
      getBlockIndex(tile.tileX, tile.tileY),
      landmarkId,
    ]),
  ),
);

function getBlockIndex(tileX, tileY) {
  return (
    (tileY % BLOCK_HEIGHT_TILES) * BLOCK_WIDTH_TILES +
    (tileX % BLOCK_WIDTH_TILES)
  );
}

export function hasScenery(sceneryId, noteCount) {
  return noteCount >= SCENERY_NOTE_COUNTS[sceneryId];
}

/** Returns the four tiles of the landmark whose top left tile is given. */
export function listLandmarkTiles({tileX, tileY}) {
  return [
    {tileX, tileY},
    {tileX: tileX + 1, tileY},
    {tileX, tileY: tileY + 1},
    {tileX: tileX + 1, tileY: tileY + 1},
  ];
}

/** Returns the id and top left tile of the landmark site on a tile, or null. */
export function findLandmarkSite(tileX, tileY) {
  const id = LANDMARK_IDS_BY_BLOCK_INDEX.get(getBlockIndex(tileX, tileY));
  if (!id) {
    return null;
  }
  const [originX, originY] = LANDMARK_ORIGINS[id];
  return {
    id,
    tileX: tileX - (tileX % BLOCK_WIDTH_TILES) + originX,
    tileY: tileY - (tileY % BLOCK_HEIGHT_TILES) + originY,
  };
}

/** A landmark shows once it is earned, unless its `site` is in use. */
export function isLandmarkVisible(site, noteCount, isTileEmpty) {
  return (
    hasScenery(site.id, noteCount) && listLandmarkTiles(site).every(isTileEmpty)
  );
}

/** Returns 'day', 'dusk' or 'night' for a local `hour` from 0 to 23. */
export function getDayPhase(hour) {
  if (hour >= 6 && hour < 17) {
    return 'day';
  }
  return hour >= 17 && hour < 19 ? 'dusk' : 'night';
}

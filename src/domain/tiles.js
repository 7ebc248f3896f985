import {containsTile} from './gardens.js';

export const DIRECTION_VECTORS = {
  left: {x: -1, y: 0},
  up: {x: 0, y: -1},
  down: {x: 0, y: 1},
  right: {x: 1, y: 0},
};

export function getTileKey({tileX, tileY}) {
  return `${tileX}:${tileY}`;
}

export function isSameTile(first, second) {
  return first?.tileX === second?.tileX && first?.tileY === second?.tileY;
}

/** Returns the nearest tile beyond `start` for which `isFree`, or null. */
export function findFreeTileInDirection(garden, start, direction, isFree) {
  const {x, y} = DIRECTION_VECTORS[direction];
  let tile = start;
  do {
    tile = {tileX: tile.tileX + x, tileY: tile.tileY + y};
  } while (containsTile(garden, tile) && !isFree(tile));
  return containsTile(garden, tile) ? tile : null;
}

/**
 * Returns the tiles after `start` up to `end`. Each shares a side with the one
 * before it, because fences do not join diagonally.
 */
export function listPathTiles(start, end) {
  const tiles = [];
  let {tileX, tileY} = start;
  while (tileX !== end.tileX || tileY !== end.tileY) {
    if (Math.abs(end.tileX - tileX) >= Math.abs(end.tileY - tileY)) {
      tileX += Math.sign(end.tileX - tileX);
    } else {
      tileY += Math.sign(end.tileY - tileY);
    }
    tiles.push({tileX, tileY});
  }
  return tiles;
}

/** Orders tiles row by row. */
export function compareTiles(first, second) {
  return first.tileY - second.tileY || first.tileX - second.tileX;
}

import {
  FENCE_ITEM_ID,
  FREE_DECORATION_IDS,
  PACK_DECORATION_IDS,
  PHOTO_FRAME_ITEM_ID,
} from './decor_items.js';

/**
 * @typedef {object} Placement
 * @property {string} id
 * @property {string} gardenId
 * @property {string} itemId
 * @property {number} tileX
 * @property {number} tileY
 * @property {0 | 90 | 180 | 270} rotation
 * @property {?string} photoUri `photos/<uuid>.<extension>`, relative to the
 *   app's documents directory.
 */

export const PLACEABLE_ITEM_IDS = [
  FENCE_ITEM_ID,
  PHOTO_FRAME_ITEM_ID,
  ...FREE_DECORATION_IDS,
  ...PACK_DECORATION_IDS,
];

/** Returns the sides of a tile on which `getItemId(tileX, tileY)` is a fence. */
export function getFenceConnections({tileX, tileY}, getItemId) {
  return {
    north: getItemId(tileX, tileY - 1) === FENCE_ITEM_ID,
    east: getItemId(tileX + 1, tileY) === FENCE_ITEM_ID,
    south: getItemId(tileX, tileY + 1) === FENCE_ITEM_ID,
    west: getItemId(tileX - 1, tileY) === FENCE_ITEM_ID,
  };
}

export function isPlacementRecord(record) {
  return (
    PLACEABLE_ITEM_IDS.includes(record.itemId) &&
    Number.isInteger(record.tileX) &&
    Number.isInteger(record.tileY)
  );
}

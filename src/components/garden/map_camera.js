import {useMemo} from 'react';
import {useWindowDimensions} from 'react-native';
import {clamp, useSharedValue, withTiming} from 'react-native-reanimated';

export const TILE_SIZE = 80;

// Labels overhang their tile, and the last row must clear floating controls.
export const MIN_OFFSET = -12;
const BOTTOM_MARGIN = 96;

const SCROLL_DURATION_MS = 350;

/** Returns the largest offsets at which `viewport` still shows `garden`. */
export function getMaxOffsets({widthTiles, heightTiles}, viewport) {
  const width = widthTiles * TILE_SIZE - MIN_OFFSET;
  const height = heightTiles * TILE_SIZE + BOTTOM_MARGIN;
  return {
    maxOffsetX: Math.max(MIN_OFFSET, width - viewport.width),
    maxOffsetY: Math.max(MIN_OFFSET, height - viewport.height),
  };
}

/**
 * The scroll position of a TileMap. `offsetX` and `offsetY` are the map
 * coordinates of the viewport's top left corner. All three are shared values.
 */
export function useMapCamera() {
  const {width, height} = useWindowDimensions();
  const offsetX = useSharedValue(MIN_OFFSET);
  const offsetY = useSharedValue(MIN_OFFSET);
  const viewport = useSharedValue({width, height});
  return useMemo(
    () => ({offsetX, offsetY, viewport}),
    [offsetX, offsetY, viewport],
  );
}

/** Returns the tile under the point `x`, `y` of the viewport. */
export function getTileAtPoint(camera, x, y) {
  'worklet';
  return {
    tileX: Math.floor((camera.offsetX.get() + x) / TILE_SIZE),
    tileY: Math.floor((camera.offsetY.get() + y) / TILE_SIZE),
  };
}

function scrollAxis(offset, targetOffset, viewportSize) {
  // Gliding across a large garden would mount every tile on the way.
  const isNear = Math.abs(targetOffset - offset.get()) < viewportSize;
  offset.set(
    isNear
      ? withTiming(targetOffset, {duration: SCROLL_DURATION_MS})
      : targetOffset,
  );
}

/** Centres `tile` of `garden`, unless it is already in full view. */
export function scrollToTile(camera, garden, {tileX, tileY}) {
  const viewport = camera.viewport.get();
  const left = tileX * TILE_SIZE - camera.offsetX.get();
  const top = tileY * TILE_SIZE - camera.offsetY.get();
  if (
    Math.min(left, top) >= 0 &&
    left + TILE_SIZE <= viewport.width &&
    top + TILE_SIZE <= viewport.height - BOTTOM_MARGIN
  ) {
    return;
  }
  const {maxOffsetX, maxOffsetY} = getMaxOffsets(garden, viewport);
  const centeredX = (tileX + 0.5) * TILE_SIZE - viewport.width / 2;
  const centeredY = (tileY + 1) * TILE_SIZE - viewport.height / 2;
  const targetX = clamp(centeredX, MIN_OFFSET, maxOffsetX);
  const targetY = clamp(centeredY, MIN_OFFSET, maxOffsetY);
  scrollAxis(camera.offsetX, targetX, viewport.width);
  scrollAxis(camera.offsetY, targetY, viewport.height);
}

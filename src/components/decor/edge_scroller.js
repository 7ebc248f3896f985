import {clamp, useFrameCallback, useSharedValue} from 'react-native-reanimated';
import {getMaxOffsets, MIN_OFFSET} from '../garden/map_camera';

const EDGE_SIZE = 28;
const POINTS_PER_MS = 0.32;

// Every drag from the tray crosses the bottom edge, which must not scroll.
const DELAY_MS = 350;

function getEdgeSign(coordinate, size) {
  'worklet';
  if (coordinate < EDGE_SIZE) {
    return -1;
  }
  return coordinate > size - EDGE_SIZE ? 1 : 0;
}

/** While mounted, scrolls the map when `pointer` rests at one of its edges. */
export function EdgeScroller({camera, garden, pointer, viewport}) {
  const {maxOffsetX, maxOffsetY} = getMaxOffsets(garden, viewport);
  const {offsetX, offsetY} = camera;
  const msAtEdge = useSharedValue(0);

  useFrameCallback(({timeSincePreviousFrame}) => {
    const point = pointer.get();
    const isOverMap = point !== null && point.y < viewport.height;
    const signX = isOverMap ? getEdgeSign(point.x, viewport.width) : 0;
    const signY = isOverMap ? getEdgeSign(point.y, viewport.height) : 0;
    const elapsedMs = timeSincePreviousFrame ?? 0;
    msAtEdge.set(signX === 0 && signY === 0 ? 0 : msAtEdge.get() + elapsedMs);
    if (msAtEdge.get() > DELAY_MS) {
      const distance = elapsedMs * POINTS_PER_MS;
      offsetX.set(
        clamp(offsetX.get() + signX * distance, MIN_OFFSET, maxOffsetX),
      );
      offsetY.set(
        clamp(offsetY.get() + signY * distance, MIN_OFFSET, maxOffsetY),
      );
    }
  });

  return null;
}

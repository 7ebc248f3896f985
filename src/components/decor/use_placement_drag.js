import {useCallback} from 'react';
import {Gesture} from 'react-native-gesture-handler';
import {useAnimatedReaction, useSharedValue} from 'react-native-reanimated';
import {scheduleOnRN} from 'react-native-worklets';
import {getTileAtPoint} from '../garden/map_camera';

/** Returns the garden's tile under a `point` of the viewport, or null. */
function findTileAtPoint(camera, {widthTiles, heightTiles}, {x, y}) {
  'worklet';
  const {tileX, tileY} = getTileAtPoint(camera, x, y);
  const isInside =
    Math.min(tileX, tileY, y) >= 0 &&
    y < camera.viewport.get().height &&
    tileX < widthTiles &&
    tileY < heightTiles;
  return isInside ? {tileX, tileY} : null;
}

/**
 * Follows a drag on the UI thread, and tells `session` only when it starts,
 * changes tile or ends. `origin` holds the map's position in the window.
 * `pointer` holds the finger's position on the map, and is null between drags.
 */
export function usePlacementDrag({camera, garden, origin, session}) {
  const pointer = useSharedValue(null);
  const touchDownPoint = useSharedValue(null);
  const {startDrag, hoverTile, endDrag} = session;

  useAnimatedReaction(
    () => pointer.get() && findTileAtPoint(camera, garden, pointer.get()),
    (tile, previousTile) => {
      if (
        tile?.tileX !== previousTile?.tileX ||
        tile?.tileY !== previousTile?.tileY
      ) {
        scheduleOnRN(hoverTile, tile);
      }
    },
    [camera, garden, hoverTile, pointer],
  );

  const buildGesture = useCallback(
    source => {
      function getMapPoint({absoluteX, absoluteY}) {
        'worklet';
        return {x: absoluteX - origin.get().x, y: absoluteY - origin.get().y};
      }
      return Gesture.Pan()
        .onBegin(event => touchDownPoint.set(getMapPoint(event)))
        .onStart(event => {
          const tile = findTileAtPoint(camera, garden, touchDownPoint.get());
          scheduleOnRN(startDrag, source, tile);
          pointer.set(getMapPoint(event));
        })
        .onUpdate(event => pointer.set(getMapPoint(event)))
        .onEnd((event, isCompleted) => {
          const tile = findTileAtPoint(camera, garden, getMapPoint(event));
          scheduleOnRN(endDrag, isCompleted ? tile : null);
          pointer.set(null);
        });
    },
    [camera, endDrag, garden, origin, pointer, startDrag, touchDownPoint],
  );

  return {pointer, buildGesture};
}

import {useEffect, useMemo, useState} from 'react';
import {Gesture} from 'react-native-gesture-handler';
import {cancelAnimation, clamp, withDecay} from 'react-native-reanimated';
import {scheduleOnRN} from 'react-native-worklets';
import {containsTile} from '../../domain/gardens';
import {getMaxOffsets, getTileAtPoint, MIN_OFFSET} from './map_camera';

function buildPanGesture({camera, maxOffsetX, maxOffsetY, setIsDragging}) {
  const {offsetX, offsetY} = camera;
  return Gesture.Pan()
    .enableTrackpadTwoFingerGesture(true)
    .onBegin(() => {
      cancelAnimation(offsetX);
      cancelAnimation(offsetY);
    })
    .onStart(() => scheduleOnRN(setIsDragging, true))
    .onChange(({changeX, changeY}) => {
      offsetX.set(clamp(offsetX.get() - changeX, MIN_OFFSET, maxOffsetX));
      offsetY.set(clamp(offsetY.get() - changeY, MIN_OFFSET, maxOffsetY));
    })
    .onEnd(({velocityX, velocityY}) => {
      offsetX.set(
        withDecay({velocity: -velocityX, clamp: [MIN_OFFSET, maxOffsetX]}),
      );
      offsetY.set(
        withDecay({velocity: -velocityY, clamp: [MIN_OFFSET, maxOffsetY]}),
      );
      scheduleOnRN(setIsDragging, false);
    });
}

/** Returns the gesture that scrolls a TileMap and reports presses on tiles. */
export function useMapGesture({
  camera,
  garden,
  viewport,
  onPressTile,
  onLongPressTile,
}) {
  const [isDragging, setIsDragging] = useState(false);
  const {maxOffsetX, maxOffsetY} = getMaxOffsets(garden, viewport);

  // A smaller garden or a larger viewport can leave the camera out of bounds.
  useEffect(() => {
    if (camera.offsetX.get() > maxOffsetX) {
      camera.offsetX.set(maxOffsetX);
    }
    if (camera.offsetY.get() > maxOffsetY) {
      camera.offsetY.set(maxOffsetY);
    }
  }, [camera, maxOffsetX, maxOffsetY]);

  const gesture = useMemo(() => {
    function reportTile(listener, {x, y}) {
      const tile = getTileAtPoint(camera, x, y);
      if (containsTile(garden, tile)) {
        listener(tile);
      }
    }
    return Gesture.Race(
      buildPanGesture({camera, maxOffsetX, maxOffsetY, setIsDragging}),
      Gesture.LongPress()
        .enabled(Boolean(onLongPressTile))
        .runOnJS(true)
        .onStart(event => reportTile(onLongPressTile, event)),
      Gesture.Tap()
        .enabled(Boolean(onPressTile))
        .runOnJS(true)
        .onStart(event => reportTile(onPressTile, event)),
    );
  }, [camera, garden, maxOffsetX, maxOffsetY, onLongPressTile, onPressTile]);

  return {gesture, isDragging};
}

import {observer} from 'mobx-react';
import {useMemo} from 'react';
import {StyleSheet, View} from 'react-native';
import {GestureDetector} from 'react-native-gesture-handler';
import {compareTiles, getTileKey, isSameTile} from '../../domain/tiles';
import {Touchable} from '../controls/touchable';
import {TileSlot} from '../garden/tile_slot';
import {useVisibleTiles} from '../garden/use_visible_tiles';
import {describeTile} from './placement_text';
import {useTileValue} from './use_tile_value';

// Less than the map needs to start scrolling, so that a drag takes precedence.
const MIN_DRAG_DISTANCE = 6;

function DragHandle({buildGesture, tile}) {
  const gesture = useMemo(
    () => buildGesture({type: 'occupant', tile}).minDistance(MIN_DRAG_DISTANCE),
    [buildGesture, tile],
  );
  return (
    <GestureDetector gesture={gesture}>
      <View style={StyleSheet.absoluteFill} />
    </GestureDetector>
  );
}

function getButtonState(session, tile) {
  return {
    label: describeTile(session, tile),
    isDraggable: session.getOccupantAt(tile) !== null && !session.isDrawing,
  };
}

const TileButton = observer(function TileButton({
  buildGesture,
  session,
  tileX,
  tileY,
}) {
  const tile = useMemo(() => ({tileX, tileY}), [tileX, tileY]);
  const {label, isDraggable} = useTileValue(getButtonState, session, tile);
  return (
    <TileSlot {...tile}>
      <Touchable
        aria-label={label}
        style={StyleSheet.absoluteFill}
        onPress={() => session.pressTile(tile)}>
        {isDraggable && <DragHandle buildGesture={buildGesture} tile={tile} />}
      </Touchable>
    </TileSlot>
  );
});

/** The transparent layer over the map that makes each visible tile a button. */
export const TileButtons = observer(function TileButtons({
  buildGesture,
  camera,
  garden,
  session,
  viewport,
}) {
  const visibleTiles = useVisibleTiles({camera, garden, viewport});
  const {dragSource, isDrawing} = session;
  const lineGesture = useMemo(
    () =>
      buildGesture({type: 'line'})
        .minDistance(MIN_DRAG_DISTANCE)
        .enabled(isDrawing),
    [buildGesture, isDrawing],
  );

  // Unmounting the tile on which a drag started would cancel that drag.
  const isSourceHidden =
    dragSource?.tile &&
    !visibleTiles.some(tile => isSameTile(tile, dragSource.tile));
  const tiles = isSourceHidden
    ? [...visibleTiles, dragSource.tile].sort(compareTiles)
    : visibleTiles;

  return (
    <GestureDetector gesture={lineGesture}>
      <View style={StyleSheet.absoluteFill}>
        {tiles.map(tile => (
          <TileButton
            key={getTileKey(tile)}
            buildGesture={buildGesture}
            session={session}
            {...tile}
          />
        ))}
      </View>
    </GestureDetector>
  );
});

import {memo, useState} from 'react';
import {StyleSheet, useWindowDimensions, View} from 'react-native';
import {GestureDetector} from 'react-native-gesture-handler';
import Animated, {useAnimatedStyle} from 'react-native-reanimated';
import {getTileKey} from '../../domain/tiles';
import {AnimationClock} from './animation_clock';
import {GroundTile} from './ground_tile';
import {TILE_SIZE} from './map_camera';
import {useGrassColors} from './use_grass';
import {useMapGesture} from './use_map_gesture';
import {useVisibleTiles} from './use_visible_tiles';

const TileContent = memo(function TileContent({renderTile, tileX, tileY}) {
  return renderTile({tileX, tileY});
});

/**
 * Grass that scrolls in both directions and mounts only the tiles in view.
 * `garden` needs `widthTiles` and `heightTiles`. `renderTile(tile)` must be
 * stable, and returns a TileSlot or null. `children` use map coordinates.
 */
export function TileMap({
  camera,
  garden,
  hasFlowers = true,
  renderTile,
  onPressTile,
  onLongPressTile,
  style,
  children,
}) {
  const grass = useGrassColors();
  const [viewport, setViewport] = useState(useWindowDimensions());
  const tiles = useVisibleTiles({camera, garden, viewport});
  const {gesture, isDragging} = useMapGesture({
    camera,
    garden,
    viewport,
    onPressTile,
    onLongPressTile,
  });

  const scrollStyle = useAnimatedStyle(() => ({
    transform: [
      {translateX: -camera.offsetX.get()},
      {translateY: -camera.offsetY.get()},
    ],
  }));
  const sizeStyle = {
    width: garden.widthTiles * TILE_SIZE,
    height: garden.heightTiles * TILE_SIZE,
  };

  function handleLayout({nativeEvent}) {
    const {width, height} = nativeEvent.layout;
    // A screen that is covered by another may be laid out with no size.
    if (width > 0 && height > 0) {
      camera.viewport.set({width, height});
      setViewport({width, height});
    }
  }

  return (
    <GestureDetector gesture={gesture}>
      <View
        testID="tile-map"
        style={[styles.viewport, {backgroundColor: grass.base}, style]}
        onLayout={handleLayout}>
        <Animated.View style={[styles.map, sizeStyle, scrollStyle]}>
          {tiles.map(tile => (
            <GroundTile
              key={getTileKey(tile)}
              grass={grass}
              hasFlowers={hasFlowers}
              {...tile}
            />
          ))}
          <AnimationClock>
            {tiles.map(tile => (
              <TileContent
                key={getTileKey(tile)}
                renderTile={renderTile}
                {...tile}
              />
            ))}
            {children}
          </AnimationClock>
        </Animated.View>
        {/* The finger that ends a drag must not press what is under it. */}
        {isDragging && <View style={StyleSheet.absoluteFill} />}
      </View>
    </GestureDetector>
  );
}

const styles = StyleSheet.create({
  viewport: {flex: 1, overflow: 'hidden'},
  map: {position: 'absolute'},
});

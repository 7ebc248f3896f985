import {StyleSheet, View} from 'react-native';
import {TILE_SIZE} from './map_camera';

/** Positions `children` on one tile of a TileMap. */
export function TileSlot({tileX, tileY, style, children}) {
  const position = {left: tileX * TILE_SIZE, top: tileY * TILE_SIZE};
  return <View style={[styles.slot, position, style]}>{children}</View>;
}

const styles = StyleSheet.create({
  slot: {
    position: 'absolute',
    width: TILE_SIZE,
    height: TILE_SIZE,
    pointerEvents: 'box-none',
  },
});

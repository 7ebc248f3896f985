import {useState} from 'react';
import {useAnimatedReaction} from 'react-native-reanimated';
import {scheduleOnRN} from 'react-native-worklets';
import {getTileAtPoint, TILE_SIZE} from './map_camera';

const OVERSCAN_TILES = 1;

function listRange(first, viewportSize, tileCount) {
  const start = Math.max(0, first - OVERSCAN_TILES);
  const last = first + Math.ceil(viewportSize / TILE_SIZE) + OVERSCAN_TILES;
  const length = Math.max(0, Math.min(last + 1, tileCount) - start);
  return Array.from({length}, (_, index) => start + index);
}

/** Returns the tiles in or beside the viewport, row by row. */
export function useVisibleTiles({camera, garden, viewport}) {
  const [firstTile, setFirstTile] = useState({tileX: -1, tileY: -1});

  useAnimatedReaction(
    () => getTileAtPoint(camera, 0, 0),
    (tile, previousTile) => {
      if (
        tile.tileX !== previousTile?.tileX ||
        tile.tileY !== previousTile?.tileY
      ) {
        scheduleOnRN(setFirstTile, tile);
      }
    },
    [camera],
  );

  const columns = listRange(firstTile.tileX, viewport.width, garden.widthTiles);
  const rows = listRange(firstTile.tileY, viewport.height, garden.heightTiles);
  return rows.flatMap(tileY => columns.map(tileX => ({tileX, tileY})));
}

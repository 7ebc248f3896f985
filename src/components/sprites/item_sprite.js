import {memo} from 'react';
import {getCachedLayers} from './drawing/cache';
import {Canvas} from './drawing/canvas';
import {ITEM_ART} from './items/item_art';

const DIRECTIONS = ['north', 'east', 'south', 'west'];

function getConnectionsKey(connections) {
  return DIRECTIONS.filter(direction => connections?.[direction]).join(':');
}

function arePropsEqual(previous, next) {
  return (
    previous.itemId === next.itemId &&
    previous.size === next.size &&
    previous.rotation === next.rotation &&
    getConnectionsKey(previous.connections) ===
      getConnectionsKey(next.connections)
  );
}

/**
 * An item that fills one tile. `rotation` is 0, 90, 180 or 270. A fence extends
 * to each edge that is true in `connections`, or follows `rotation` if none is.
 */
export const ItemSprite = memo(function ItemSprite({
  itemId,
  size,
  rotation = 0,
  connections,
}) {
  const item = getCachedLayers(
    ['item', itemId, rotation, getConnectionsKey(connections)],
    () => ITEM_ART[itemId](rotation, connections),
  );
  return <Canvas size={size} drawing={item} />;
}, arePropsEqual);

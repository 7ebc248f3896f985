import {memo} from 'react';
import {Canvas} from './drawing/canvas';
import {ITEM_ART} from './items/item_art';

const DIRECTIONS = ['north', 'east', 'south', 'west'];

function arePropsEqual(previous, next) {
  return (
    previous.itemId === next.itemId &&
    previous.size === next.size &&
    previous.rotation === next.rotation &&
    DIRECTIONS.every(
      direction =>
        previous.connections?.[direction] === next.connections?.[direction],
    )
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
  return (
    <Canvas size={size} drawing={ITEM_ART[itemId](rotation, connections)} />
  );
}, arePropsEqual);

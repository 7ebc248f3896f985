import {TILE_SIZE} from '../garden/map_camera';
import {ItemSprite} from '../sprites/item_sprite';

export function PlacedItem({placement}) {
  return <ItemSprite itemId={placement.itemId} size={TILE_SIZE} />;
}

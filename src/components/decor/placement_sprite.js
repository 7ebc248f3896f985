import {PHOTO_FRAME_ITEM_ID} from '../../domain/decor_items';
import {ItemSprite} from '../sprites/item_sprite';
import {PhotoFrameSprite} from '../sprites/photo_frame_sprite';
import {usePhotoSource} from './use_photo_source';

/** Draws `placement` at any size, with its photo if it is a frame. */
export function PlacementSprite({placement, size, connections}) {
  const {itemId, rotation, photoUri} = placement;
  const {uri} = usePhotoSource(photoUri);
  return itemId === PHOTO_FRAME_ITEM_ID ? (
    <PhotoFrameSprite size={size} photoUri={uri} rotation={rotation} />
  ) : (
    <ItemSprite
      itemId={itemId}
      size={size}
      rotation={rotation}
      connections={connections}
    />
  );
}

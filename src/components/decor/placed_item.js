import {observer} from 'mobx-react';
import {FENCE_ITEM_ID, PHOTO_FRAME_ITEM_ID} from '../../domain/decor_items';
import {getFenceConnections} from '../../domain/placements';
import {useStore} from '../../stores/context';
import {TILE_SIZE} from '../garden/map_camera';
import {PhotoFrameButton} from './photo_frame_button';
import {PlacementSprite} from './placement_sprite';

/** One placement on the map: fences join up, and a frame opens its photo. */
export const PlacedItem = observer(function PlacedItem({placement}) {
  const {decorStore, gardenStore} = useStore();
  const {gardenId, itemId} = placement;

  if (itemId === PHOTO_FRAME_ITEM_ID && !decorStore.isPlacing) {
    return <PhotoFrameButton frame={placement} size={TILE_SIZE} />;
  }

  const getItemId = (tileX, tileY) =>
    gardenStore.getPlacementAt({gardenId, tileX, tileY})?.itemId;
  return (
    <PlacementSprite
      placement={placement}
      size={TILE_SIZE}
      connections={
        itemId === FENCE_ITEM_ID
          ? getFenceConnections(placement, getItemId)
          : undefined
      }
    />
  );
});

import {memo} from 'react';
import {hashString} from '../../domain/hash';
import {getTileKey} from '../../domain/tiles';
import {GROUND_VARIANT_COUNT, GroundDetail} from '../sprites/scenery_sprites';
import {TILE_SIZE} from './map_camera';
import {TileSlot} from './tile_slot';

export const GroundTile = memo(function GroundTile({
  tileX,
  tileY,
  grass,
  hasFlowers,
}) {
  // Eggs land on the other half of the checkerboard, which stays plain.
  if ((tileX + tileY) % 2 === 0) {
    return null;
  }
  return (
    <TileSlot
      tileX={tileX}
      tileY={tileY}
      style={{backgroundColor: grass.checker}}>
      <GroundDetail
        size={TILE_SIZE}
        variant={hashString(getTileKey({tileX, tileY})) % GROUND_VARIANT_COUNT}
        hasFlowers={hasFlowers}
        grassColor={grass.tuft}
      />
    </TileSlot>
  );
});

import {memo} from 'react';
import {
  CREATURE_SHADOW,
  drawCreature,
  drawEyelids,
  drawSilhouette,
} from './creatures/creature';
import {drawEggHalf} from './creatures/egg';
import {Canvas} from './drawing/canvas';

const APPEARANCE_FIELDS = [
  'species',
  'stage',
  'palette',
  'outfitId',
  'accessory',
];

function arePropsEqual(previous, next) {
  return (
    previous.size === next.size &&
    previous.isSilhouette === next.isSilhouette &&
    previous.hasShadow === next.hasShadow &&
    APPEARANCE_FIELDS.every(
      field => previous.appearance[field] === next.appearance[field],
    )
  );
}

export const CreatureSprite = memo(function CreatureSprite({
  appearance,
  size,
  isSilhouette = false,
  hasShadow = true,
}) {
  const creature = isSilhouette
    ? drawSilhouette(appearance)
    : drawCreature(appearance);
  return (
    <Canvas size={size} drawing={[hasShadow && CREATURE_SHADOW, creature]} />
  );
}, arePropsEqual);

/** Closed eyes that cover those of a `CreatureSprite` with the same props. */
export const EyelidOverlay = memo(function EyelidOverlay({appearance, size}) {
  if (appearance.stage === 'egg') {
    return null;
  }
  return <Canvas size={size} drawing={drawEyelids(appearance)} />;
}, arePropsEqual);

/** The shadow of a `CreatureSprite` of the same `size`. */
export const GroundShadow = memo(function GroundShadow({size}) {
  return <Canvas size={size} drawing={CREATURE_SHADOW} />;
});

/** The 'top' or 'bottom' `half` of a cracked egg, aligned with the whole egg. */
export const EggShell = memo(function EggShell({size, half, palette}) {
  return <Canvas size={size} drawing={drawEggHalf(palette, half)} />;
});

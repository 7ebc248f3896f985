import {memo} from 'react';
import {
  CREATURE_SHADOW,
  drawCreature,
  drawEyelids,
  drawSilhouette,
} from './creatures/creature';
import {drawEggHalf} from './creatures/egg';
import {getCachedLayers} from './drawing/cache';
import {Canvas} from './drawing/canvas';

const APPEARANCE_FIELDS = [
  'species',
  'stage',
  'palette',
  'outfitId',
  'accessory',
];

function getAppearanceKey(appearance) {
  return APPEARANCE_FIELDS.map(field => appearance[field]).join(':');
}

function arePropsEqual(previous, next) {
  return (
    previous.size === next.size &&
    previous.isSilhouette === next.isSilhouette &&
    previous.hasShadow === next.hasShadow &&
    getAppearanceKey(previous.appearance) === getAppearanceKey(next.appearance)
  );
}

export const CreatureSprite = memo(function CreatureSprite({
  appearance,
  size,
  isSilhouette = false,
  hasShadow = true,
}) {
  const creature = getCachedLayers(
    ['creature', getAppearanceKey(appearance), isSilhouette],
    () =>
      isSilhouette ? drawSilhouette(appearance) : drawCreature(appearance),
  );
  return (
    <Canvas size={size} drawing={[hasShadow && CREATURE_SHADOW, creature]} />
  );
}, arePropsEqual);

/** Closed eyes that cover those of a `CreatureSprite` with the same props. */
export const EyelidOverlay = memo(function EyelidOverlay({appearance, size}) {
  if (appearance.stage === 'egg') {
    return null;
  }
  const eyelids = getCachedLayers(
    ['eyelids', getAppearanceKey(appearance)],
    () => drawEyelids(appearance),
  );
  return <Canvas size={size} drawing={eyelids} />;
}, arePropsEqual);

/** The shadow of a `CreatureSprite` of the same `size`. */
export const GroundShadow = memo(function GroundShadow({size}) {
  return <Canvas size={size} drawing={CREATURE_SHADOW} />;
});

/** The 'top' or 'bottom' `half` of a cracked egg, aligned with the whole egg. */
export const EggShell = memo(function EggShell({size, half, palette}) {
  return <Canvas size={size} drawing={drawEggHalf(palette, half)} />;
});

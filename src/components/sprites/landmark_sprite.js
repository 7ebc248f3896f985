import {memo} from 'react';
import {LANDMARK_SIZE_TILES} from '../../domain/scenery';
import {getCachedLayers} from './drawing/cache';
import {Canvas, TILE_UNIT_COUNT} from './drawing/canvas';
import {drawPumpkinPatch, drawSunflowers} from './landmarks/crops';
import {drawPond} from './landmarks/pond';
import {drawRainbow} from './landmarks/rainbow';
import {drawCherryTree, drawOrangeTree, drawStarTree} from './landmarks/trees';
import {drawWindmill} from './landmarks/windmill';

const LANDMARK_ART = {
  orange_tree: drawOrangeTree,
  pond: drawPond,
  pumpkin_patch: drawPumpkinPatch,
  sunflowers: drawSunflowers,
  cherry_tree: drawCherryTree,
  windmill: drawWindmill,
  rainbow: drawRainbow,
  star_tree: drawStarTree,
};

export const LANDMARK_IDS = Object.keys(LANDMARK_ART);

export const LandmarkSprite = memo(function LandmarkSprite({landmarkId, size}) {
  const landmark = getCachedLayers(
    ['landmark', landmarkId],
    LANDMARK_ART[landmarkId],
  );
  return (
    <Canvas
      size={size}
      unitCount={LANDMARK_SIZE_TILES * TILE_UNIT_COUNT}
      drawing={landmark}
    />
  );
});

import {isWingedSpecies} from '../../../domain/species';
import {drawShadow, flattenLayers, transformLayers} from '../drawing/layers';
import {transformPoint} from '../drawing/paths';
import {ACCESSORY_ART} from './accessories';
import {BIRDS} from './birds';
import {CAVE_ANIMALS} from './cave_animals';
import {CROWN_ART} from './crowns';
import {EGG_ANCHORS, drawEgg} from './egg';
import {drawClosedEyes, drawFace} from './face';
import {INSECTS} from './insects';
import {MAMMALS} from './mammals';
import {drawScarf} from './parts';
import {PLANTS} from './plants';
import {POND_ANIMALS} from './pond_animals';

/**
 * @typedef {object} SpeciesArt Coordinates are those of the elder.
 * @property {{main: string, light: string, accent: string}[]} palettes
 * @property {object} neck Where the head joins the body; the scarf's `width`.
 * @property {object} face The point between the eyes, and the face's options.
 * @property {object} crown The middle of a crown's lower edge; an optional `scale`.
 * @property {object} hand The inner edge of an accessory.
 * @property {Function} drawBody Takes a palette and `{isHatchling, isElder}`.
 * @property {Function} drawHead Takes the same, and is drawn over the body.
 */

/** @type {Object<string, SpeciesArt>} */
const SPECIES_ART = {
  ...MAMMALS,
  ...POND_ANIMALS,
  ...PLANTS,
  ...BIRDS,
  ...INSECTS,
  ...CAVE_ANIMALS,
};

// A hatchling's body shrinks more than its head.
const STAGE_SCALES = {
  egg: {crown: 0.9, accessory: 0.85},
  hatchling: {head: 0.84, body: 0.68, crown: 0.85, accessory: 0.88},
  grown: {head: 0.95, body: 0.94, crown: 1, accessory: 1},
  elder: {head: 1, body: 1, crown: 1, accessory: 1},
};

const GROUND_POINT = {x: 0, y: 58};
const HOVER_POINT = {x: 0, y: 48};
const ACCESSORY_OFFSET = {x: 6, y: -1};
const SCARF_COLORS = ['#E8574C', '#F2A23C', '#3FA99B', '#5F7FDB'];
// A mid tone, visible in both colour schemes.
const SILHOUETTE_COLOR = '#8D897E';

export const CREATURE_SHADOW = drawShadow(0, 58.5, 15, 3.6);

function getStageTransforms(species, stage) {
  const {neck} = SPECIES_ART[species];
  const scales = STAGE_SCALES[stage];
  const body = {
    origin: isWingedSpecies(species) ? HOVER_POINT : GROUND_POINT,
    scale: scales.body,
  };
  const scaledNeck = transformPoint(neck, body);
  const head = {
    origin: neck,
    scale: scales.head,
    x: scaledNeck.x - neck.x,
    y: scaledNeck.y - neck.y,
  };
  return {body, head};
}

function drawOutfit(
  {stage, outfitId, accessory},
  {crown, crownScale = 1, hand},
) {
  const scales = STAGE_SCALES[stage];
  return [
    transformLayers(CROWN_ART[outfitId]?.(), {
      ...crown,
      scale: scales.crown * crownScale,
    }),
    transformLayers(ACCESSORY_ART[accessory]?.(), {
      x: hand.x + Math.sign(hand.x) * ACCESSORY_OFFSET.x,
      y: hand.y + ACCESSORY_OFFSET.y,
      scale: scales.accessory,
    }),
  ];
}

export function drawCreature(appearance) {
  const {species, stage, palette} = appearance;
  if (stage === 'egg') {
    return [
      drawEgg(palette, isWingedSpecies(species)),
      drawOutfit(appearance, EGG_ANCHORS),
    ];
  }
  const art = SPECIES_ART[species];
  const colors = art.palettes[palette];
  const age = {isHatchling: stage === 'hatchling', isElder: stage === 'elder'};
  const transforms = getStageTransforms(species, stage);
  return [
    transformLayers(art.drawBody(colors, age), transforms.body),
    transformLayers(
      [art.drawHead(colors, age), drawFace(art.face, age.isElder)],
      transforms.head,
    ),
    age.isElder && drawScarf(art.neck, SCARF_COLORS[palette]),
    drawOutfit(appearance, {
      crown: transformPoint(art.crown, transforms.head),
      crownScale: art.crown.scale,
      hand: transformPoint(art.hand, transforms.body),
    }),
  ];
}

/** Draws closed eyes over those of a creature that has hatched. */
export function drawEyelids({species, stage, palette}) {
  const {face, palettes} = SPECIES_ART[species];
  return transformLayers(
    drawClosedEyes(face, palettes[palette][face.skin ?? 'main']),
    getStageTransforms(species, stage).head,
  );
}

export function drawSilhouette(appearance) {
  return flattenLayers(drawCreature(appearance)).map(layer => ({
    ...layer,
    fill: layer.fill === 'none' ? 'none' : SILHOUETTE_COLOR,
    stroke: layer.stroke && SILHOUETTE_COLOR,
  }));
}

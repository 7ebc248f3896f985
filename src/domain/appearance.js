import {selectPalette} from './species.js';

/**
 * @typedef {object} Appearance
 * @property {string} species
 * @property {string} stage
 * @property {number} palette
 * @property {?string} outfitId
 * @property {?string} [accessory]
 */

/** Returns the part of a creature's look that reveals none of its note. */
export function getPublicAppearance(note) {
  return {
    species: note.species,
    stage: note.stage,
    palette: selectPalette(note.id),
    outfitId: note.outfitId,
  };
}

/** Returns the creature's whole look. */
export function getAppearance(note) {
  return getPublicAppearance(note);
}

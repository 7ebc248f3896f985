import {selectAccessory} from './accessories.js';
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

// Note records are immutable, so an edit produces a new key.
const appearancesByNote = new WeakMap();

/** Returns the creature's whole look, whose accessory reveals the note's topic. */
export function getAppearance(note) {
  if (!appearancesByNote.has(note)) {
    appearancesByNote.set(note, {
      ...getPublicAppearance(note),
      accessory: selectAccessory(note),
    });
  }
  return appearancesByNote.get(note);
}

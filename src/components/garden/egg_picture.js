import {CreatureSprite} from '../sprites/creature_sprite';

const EGGS_BY_KIND = {
  text: {species: 'rabbit', stage: 'egg', palette: 0, outfitId: null},
  list: {species: 'chick', stage: 'egg', palette: 1, outfitId: null},
};

/** An egg that belongs to no note, for buttons and empty screens. */
export function EggPicture({kind = 'text', size = 112}) {
  return <CreatureSprite appearance={EGGS_BY_KIND[kind]} size={size} />;
}

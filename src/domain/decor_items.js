export const FENCE_ITEM_ID = 'fence';
export const PHOTO_FRAME_ITEM_ID = 'photo_frame';

export const FREE_DECORATION_IDS = [
  'bench',
  'flower_pot',
  'bush',
  'stepping_stones',
  'mailbox',
  'watering_can',
  'birdbath',
  'picnic_blanket',
];

/** Decorations that are sold in packs of five. */
export const PACK_DECORATION_IDS = [
  'paper_lantern',
  'balloons',
  'rose_arch',
  'pinwheel',
];

export const CROWN_IDS = ['gold_crown', 'flower_crown', 'star_crown'];

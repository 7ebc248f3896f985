import {ART_COLORS} from '../../../theme/colors';

/** The fills that props, decorations and landmarks share. */
export const FILLS = {
  white: '#FFFFFF',
  cream: '#FFF8E7',
  ink: '#43322A',
  red: '#F0695E',
  tongue: '#F2807F',
  pink: '#FFA9BF',
  palePink: '#FFD9E2',
  orange: '#FFA53D',
  gold: '#FFD04D',
  paleYellow: '#FFF0A8',
  leaf: '#7CC66A',
  paleLeaf: '#A9E08A',
  darkLeaf: '#4F9F58',
  teal: '#6FCFC2',
  blue: '#72B4EE',
  water: '#9FDDF2',
  purple: '#B79CF0',
  wood: ART_COLORS.wood,
  darkWood: '#BC8756',
  clay: '#E8936B',
  stone: '#E4E0D8',
  slate: '#8790A8',
};

import {FILLS} from '../drawing/fills';
import {drawPatch, drawShape} from '../drawing/layers';
import {traceDots, traceEllipse, traceSymmetric} from '../drawing/paths';
import {drawFeatheredWings} from './parts';

const SPOT_COLORS = ['#FFB3C6', '#8FCBF5', '#FFC163', '#BFA8F2'];

const SHELL = traceSymmetric('M0 24C7 24 12.5 33 13.5 42C14.5 52 8 58 0 58');
const CRACK = 'L9 45L4.5 40L0 45L-4.5 40L-9 45L-13.5 42';
const HALF_SHELLS = {
  top: `M13.5 42${CRACK}C-12.5 33 -7 24 0 24C7 24 12.5 33 13.5 42Z`,
  bottom: `M13.5 42${CRACK}C-14.5 52 -8 58 0 58C8 58 14.5 52 13.5 42Z`,
};
const SPOTS = {
  top: traceDots([4.5, 33, 3], [-7.5, 38, 2], [-0.5, 39, 1.3], [9.5, 40, 1.4]),
  bottom: traceDots([5.5, 49.5, 3.8], [-6, 50, 2.7]),
};
const LIGHTING = {
  top: drawPatch(traceEllipse(-5, 31, 1.5, 3.2, 32), FILLS.white),
  bottom: drawPatch(
    'M-12.4 47C-8 56 8 56 12.4 47C11 60.2 -11 60.2 -12.4 47Z',
    '#D9A877',
    0.35,
  ),
};

export const EGG_ANCHORS = {crown: {x: 0, y: 28}, hand: {x: -11, y: 51}};

export function drawEgg(palette, hasWings) {
  return [
    hasWings && drawFeatheredWings({x: 13, y: 42, scale: 0.85}, FILLS.white),
    drawShape(SHELL, FILLS.cream),
    drawPatch(SPOTS.top + SPOTS.bottom, SPOT_COLORS[palette]),
    LIGHTING.top,
    LIGHTING.bottom,
  ];
}

export function drawEggHalf(palette, half) {
  return [
    drawShape(HALF_SHELLS[half], FILLS.cream),
    drawPatch(SPOTS[half], SPOT_COLORS[palette]),
    LIGHTING[half],
  ];
}

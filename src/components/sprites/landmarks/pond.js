import {FILLS} from '../drawing/fills';
import {
  drawDetail,
  drawFlowers,
  drawLine,
  drawPatch,
  drawShape,
  drawTube,
  transformLayers,
} from '../drawing/layers';
import {
  repeatPath,
  traceDots,
  traceEllipse,
  traceLeaf,
  tracePair,
  transformPath,
} from '../drawing/paths';
import {drawSmallBird} from '../items/furniture';

const SHORE =
  'M-54 62C-56 36 -28 26 -4 31C14 35 30 28 44 38C62 52 60 86 42 100C24 114 -4 106 -22 104C-44 102 -53 84 -54 62Z';
const LILY_PAD = 'M0 0L9.5 -3C13 4 4 7.5 -2 7C-14 6 -13 -7 0 -7Q3 -7 5 -6Z';
const POND_CENTER = {x: 1, y: 69};

export function drawPond() {
  const water = transformPath(SHORE, {origin: POND_CENTER, scale: 0.94});
  return [
    drawShape(
      transformPath(SHORE, {origin: POND_CENTER, scale: 1.07}),
      '#F3E3B8',
      1.8,
    ),
    drawShape(water, '#72C2E6', 1.6),
    drawPatch(
      transformPath(water, {origin: {x: 1, y: 98}, scaleX: 0.95, scaleY: 0.9}),
      FILLS.water,
    ),
    drawLine(
      'M-38 62Q-33 65 -28 62M-6 94Q0 97 6 94M10 62Q22 68 36 61M-12 47Q-8 49.5 -4 47',
      1.8,
      FILLS.white,
    ),
    drawShape(
      repeatPath(LILY_PAD, [
        [-28, 82],
        [33, 85],
      ]),
      FILLS.leaf,
      1.5,
    ),
    drawShape(tracePair(traceLeaf(-29, 82, 11, 58), -29), FILLS.pink, 1.2),
    drawShape(traceLeaf(-29, 82, 12, 0), FILLS.palePink, 1.2),
    transformLayers(
      [
        drawShape(
          'M7 0L15 -5Q13 0 15 5ZM-3 -3L2 -8L3 -2ZM-3 3L2 8L3 2Z',
          FILLS.orange,
          1.1,
        ),
        drawShape('M-11 0C-10 -6 3 -5 9 0C3 5 -10 6 -11 0Z', FILLS.white, 1.2),
        drawPatch(traceDots([-3.5, -0.6, 2.6], [2.5, 0.5, 1.7]), FILLS.red),
        drawPatch(traceDots([-8, -1.6, 0.7], [-8, 1.6, 0.7]), FILLS.ink),
      ],
      {x: 1, y: 78, angle: 20},
    ),
    transformLayers(drawSmallBird('#FFE27A'), {x: 22, y: 54, scale: 1.25}),
    drawTube('M-44 47L-47 22M-38 45L-37 16', FILLS.leaf, 1.2, 1.1),
    drawDetail(
      'M-42 48Q-55 42 -57 28Q-46 34 -42 48ZM-38 47Q-35 31 -26 26Q-28 40 -38 47Z',
      FILLS.leaf,
    ),
    drawTube('M-46.5 27L-47.5 18M-37.2 21L-37 12', FILLS.darkWood, 4, 1.4),
    drawShape(
      repeatPath('M-9 3C-9 -8 8 -8 9 3Q0 7 -9 3Z', [
        [-42, 47],
        [40, 103],
      ]) + traceEllipse(27, 109, 5.5, 3.8),
      FILLS.stone,
      1.7,
    ),
    drawFlowers(
      [
        [-45, 102, 5],
        [-35, 109, 3.8],
        [50, 35, 4.5],
      ],
      FILLS.white,
    ),
  ];
}

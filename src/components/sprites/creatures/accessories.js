import {FILLS} from '../drawing/fills';
import {
  drawDetail,
  drawHighlight,
  drawLine,
  drawPatch,
  drawShape,
  drawTube,
  transformLayers,
} from '../drawing/layers';
import {
  traceCircle,
  traceDots,
  traceEllipse,
  traceHeart,
  traceLeaf,
  tracePair,
  traceRect,
  traceScallop,
  traceStar,
  traceSymmetric,
  transformPath,
} from '../drawing/paths';

/** Each function draws an accessory within 9 units of the origin. */
export const ACCESSORY_ART = {
  music: () => [
    drawDetail(
      'M-4 -6L7.5 -8.5L7.5 4C7.5 8 0.5 8.5 0.5 4.8Q1 2 5 2L5 -3.5L-1.5 -2L-1.5 6C-1.5 10 -8.5 10 -8.5 6.5Q-8 3.5 -4 3.8Z',
      '#9C7DF0',
    ),
    drawHighlight(traceDots([-6, 6, 0.9], [3, 4.4, 0.9])),
  ],
  cooking: () => [
    drawLine('M-8.5 1.5L8.5 1.5', 2.6),
    drawDetail(
      `${traceRect(-6.5, -1.5, 13, 9.5, 3)}${traceCircle(0, -6.6, 1.6)}`,
      FILLS.red,
    ),
    drawDetail('M-7.5 -1C-6 -6.5 6 -6.5 7.5 -1Z', FILLS.cream),
    drawPatch(traceHeart(0, 3.5, 2.4), FILLS.white),
  ],
  travel: () => [
    drawLine('M-3 -4L-3 -7L3 -7L3 -4', 1.8),
    drawDetail(traceRect(-8, -4, 16, 12, 2.5), '#4FB3D9'),
    drawLine(tracePair('M4.8 -2.6L4.8 6.6'), 1.5, FILLS.cream),
    drawPatch(traceStar(0, 2, 2.8), FILLS.gold),
  ],
  study: () =>
    transformLayers(
      [
        drawDetail('M-3 4L0 10L3 4Z', FILLS.cream),
        drawDetail(traceRect(-3, -9.5, 6, 6, 2), FILLS.pink),
        drawDetail(traceRect(-3, -5.5, 6, 10, 0.3), FILLS.gold),
        drawLine('M0 -3.5L0 2.5M-0.5 8.5L0.5 8.5', 1.1),
      ],
      {angle: -28},
    ),
  reading: () => [
    drawDetail(traceSymmetric('M0 -3L8.5 -4L8.5 6.5L0 7.5'), '#5B93DE'),
    drawShape(tracePair('M0 -4Q3 -7 7 -6L7 4Q3 3.5 0 5.5Z'), FILLS.white, 1.1),
    drawLine(tracePair('M2 -2L5 -3M2 1.2L5 0.2'), 0.9, FILLS.slate),
  ],
  birthday: () => [
    drawShape(traceRect(-1.1, -5, 2.2, 5, 0.5), FILLS.blue, 1),
    drawDetail(traceRect(-7.5, -1, 15, 9, 2), FILLS.pink),
    drawShape(
      'M-7.5 2Q-8 -1 -5 -1L5 -1Q8 -1 7.5 2Q5 5.5 2.5 2.5Q0 5.5 -2.5 2.5Q-5 5.5 -7.5 2Z',
      FILLS.white,
      1.1,
    ),
    drawShape(traceLeaf(0, -5, 4.6, 0), FILLS.orange, 0.9),
    drawShape(tracePair(traceCircle(4.6, -2, 1.6)), FILLS.red, 0.9),
  ],
  shopping: () => [
    drawDetail(traceEllipse(-3.5, -3.5, 2.4, 5.5, -18), FILLS.wood),
    drawDetail(traceScallop(3, -4, 4, 4, 6), FILLS.leaf),
    drawDetail('M-7 -2L7 -2L6 8.5L-6 8.5Z', FILLS.orange),
    drawLine('M-3 1C-3 6 3 6 3 1', 1.5, FILLS.white),
  ],
  work: () => [
    drawDetail(traceRect(-7, -6, 14, 11, 1.6), FILLS.slate),
    drawPatch(traceRect(-5.3, -4.3, 10.6, 7.5), '#DDF3FF'),
    drawLine('M-3.5 1.5L-1 -1L1 0.5L3.5 -2.5', 1.2, FILLS.red),
    drawDetail('M-7 4L7 4L8.8 7.5L-8.8 7.5Z', FILLS.stone),
  ],
  health: () => [
    drawLine('M-3 -4L-3 -7L3 -7L3 -4', 1.8),
    drawDetail(traceRect(-7.5, -4.5, 15, 12.5, 2.8), FILLS.white),
    drawLine('M0 -1.2L0 4.8M-3 1.8L3 1.8', 2.6, '#3DB273'),
  ],
  sport: () => [
    drawDetail(traceCircle(0, 1, 7.4), FILLS.white),
    drawPatch(
      traceStar(0, 1, 3, 5, 0.81) +
        [0, 72, 144, 216, 288]
          .map(angle =>
            transformPath('M0 -4.4L-2.5 -6.8L2.5 -6.8Z', {y: 1, angle}),
          )
          .join(''),
      FILLS.ink,
    ),
  ],
  money: () => [
    drawShape(tracePair(traceCircle(1.7, -6, 1.7)), FILLS.gold, 1.1),
    drawDetail(traceSymmetric('M0 -4.5Q5 -4.5 6 -1C10 6 6 8 0 8'), '#F27C9B'),
    drawLine('M-5 -1Q0 -3 5 -1', 1.4, FILLS.gold),
    drawShape(
      traceCircle(-3.5, 4.5, 4.2) + traceRect(-4.6, 3.4, 2.2, 2.2, 0.2),
      FILLS.gold,
      1.1,
    ),
  ],
  gift: () => [
    drawDetail(tracePair('M0 -3.5C2 -11 9 -6 4 -3.5Z'), FILLS.red),
    drawDetail(
      traceRect(-6.3, 0, 12.6, 8.3) + traceRect(-7.5, -3.5, 15, 3.8),
      FILLS.teal,
    ),
    drawPatch(traceRect(-1.5, -2.8, 3, 10.4, 0), FILLS.red),
  ],
  love: () => [
    drawDetail(traceHeart(0, 1, 8), '#FA6F8C'),
    drawHighlight(traceEllipse(-4.2, -2, 1.2, 2, 35)),
  ],
  idea: () => [
    drawDetail(traceRect(-2.8, 3, 5.6, 5.5, 2), FILLS.stone),
    drawDetail(
      traceSymmetric('M0 -8.5C7 -8.5 8.5 -2 4.5 1.5Q3.2 3 3.2 4.5L0 4.5'),
      '#FFE14F',
    ),
    drawLine('M0 3.5L0 -0.5M-2 -2L0 -0.5L2 -2', 1.1, '#E08A1E'),
    drawHighlight(traceEllipse(-3.2, -4.8, 1, 1.8, 40)),
  ],
  cafe: () => [
    drawLine('M-4 0C-10.5 -1 -10 6.5 -4 5.5', 1.8),
    drawDetail('M-5 -3L7 -3L7 4Q7 8 3 8L-1 8Q-5 8 -5 4Z', FILLS.white),
    drawDetail(traceEllipse(1, -3, 6, 2), FILLS.darkWood),
    drawLine('M-3.4 3L5.4 3', 1.8, FILLS.teal),
    drawLine('M-1 -6Q-2.5 -7.5 -1 -9M3 -6Q1.5 -7.5 3 -9', 1.1),
  ],
  gardening: () => [
    drawShape(tracePair(traceLeaf(0, 3, 8, 58)), FILLS.leaf, 1.1),
    drawLine('M0 3L0 -3'),
    drawDetail(
      traceSymmetric('M0 -9L1.8 -6.5L4 -8.5C5 -3 2 -2 0 -2'),
      FILLS.red,
    ),
    drawDetail('M-5.2 2.5L5.2 2.5L4 9L-4 9Z', FILLS.clay),
  ],
  cleaning: () =>
    transformLayers(
      [
        drawTube('M0 -9L0 1', FILLS.darkWood, 1.4, 1.2),
        drawDetail(
          'M-2.5 0L2.5 0Q5.5 4 5.5 8.5L-5.5 8.5Q-5.5 4 -2.5 0ZM-2 8.5L-1.6 5.5M2 8.5L1.6 5.5',
          FILLS.gold,
        ),
        drawShape(traceRect(-3.6, -0.5, 7.2, 2.6), FILLS.red, 1.1),
      ],
      {angle: 16},
    ),
  photo: () => [
    drawDetail(
      traceRect(-3.5, -6.5, 7, 4) + traceRect(-8, -4, 16, 11.5, 2.4),
      FILLS.teal,
    ),
    drawDetail(traceCircle(0, 1.6, 4.2), FILLS.white),
    drawPatch(traceCircle(0, 1.6, 2.3), FILLS.ink),
    drawPatch(traceDots([-5.6, -1.6, 1], [-0.7, 0.8, 0.7]), FILLS.paleYellow),
  ],
  movie: () => [
    drawDetail(traceScallop(0, -3.5, 7.2, 5, 8, 0.25), FILLS.paleYellow),
    drawDetail('M-6.5 -1.5L6.5 -1.5L4.8 9L-4.8 9Z', FILLS.white),
    drawLine(`M0 0L0 7.5${tracePair('M4 0L3 7.5')}`, 1.7, FILLS.red),
  ],
  game: () => [
    drawDetail(
      traceSymmetric('M0 -3.5L4.5 -4C9 -4 10.5 7 6.5 7Q4.5 7 3 4L0 4'),
      FILLS.white,
    ),
    drawLine('M-6.3 0.3L-2.3 0.3M-4.3 -1.7L-4.3 2.3', 1.4),
    drawPatch(traceDots([3, 1.2, 1.2], [5.5, -0.8, 1.2]), FILLS.red),
  ],
  art: () => [
    drawDetail(
      'M-8.5 1C-8.5 -9 9 -9 8.5 0C8 4 2 1 3 5C4 10 -8.5 10 -8.5 1Z',
      FILLS.cream,
    ),
    drawPatch(traceCircle(4, -2, 1.9), FILLS.red),
    drawPatch(traceCircle(-0.8, -3.2, 1.9), FILLS.gold),
    drawPatch(traceCircle(-4.8, 0, 1.9), FILLS.leaf),
    drawPatch(traceCircle(-2, 4.4, 1.9), FILLS.blue),
  ],
  pet: () => [
    drawDetail(traceCircle(0, 1, 7.5), FILLS.cream),
    drawPatch(
      `M0 0.5C3 0.5 5 6 2 6L-2 6C-5 6 -3 0.5 0 0.5Z${tracePair(traceDots([1.7, -2.4, 1.5], [4.4, 0.2, 1.3]))}`,
      '#C9784C',
    ),
  ],
  letter: () =>
    transformLayers(
      [
        drawDetail(traceRect(-7.8, -4.5, 15.6, 11.5, 1.5), FILLS.white),
        drawLine('M-7 -3.8L0 2L7 -3.8', 1.1),
        drawPatch(traceHeart(0, 2, 2.8), FILLS.red),
      ],
      {angle: -10},
    ),
};

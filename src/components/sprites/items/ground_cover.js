import {FILLS} from '../drawing/fills';
import {
  drawDetail,
  drawFlowers,
  drawLine,
  drawPatch,
  drawShaded,
  drawShadow,
  drawShape,
  drawTube,
  mirrorLayers,
  shadeColor,
  transformLayers,
} from '../drawing/layers';
import {
  traceDots,
  traceEllipse,
  traceLeaf,
  tracePair,
  traceRect,
  traceScallop,
  traceSymmetric,
  transformPath,
  transformPoint,
} from '../drawing/paths';

const TULIP_COLORS = [FILLS.gold, FILLS.red, FILLS.pink, FILLS.purple];
const TULIP_TRANSFORMS = [
  {x: -12, y: 25, angle: -22},
  {x: 0, y: 19},
  {x: 12, y: 25, angle: 22},
];
const TULIP = traceSymmetric('M0 -12L2.6 -8.5L5.8 -11C7.5 -3 4 0 0 0');

/** The pot holds four tulips, and `rotation` selects the three in view. */
export function drawFlowerPot(rotation) {
  return [
    drawShadow(0, 57, 15, 3.6),
    drawTube(
      `M0 39L0 19${tracePair('M3 39Q9 33 12 25')}`,
      FILLS.leaf,
      1.4,
      1.2,
    ),
    drawDetail(tracePair(traceLeaf(5, 40, 14, 62)), FILLS.leaf),
    TULIP_TRANSFORMS.map((transform, index) =>
      drawShape(
        transformPath(TULIP, transform),
        TULIP_COLORS[(index + rotation / 90) % TULIP_COLORS.length],
        1.6,
      ),
    ),
    drawShape(
      traceSymmetric('M0 42L12 42L9.5 55Q9 57 7 57L0 57'),
      shadeColor(FILLS.clay),
      1.8,
    ),
    drawShape(traceRect(-14, 38, 28, 6.5, 2.2), FILLS.clay, 1.8),
    drawLine('M-7 51L-3.5 48.5L0 51.5L3.5 48.5L7 51', 1.4, FILLS.cream),
  ];
}

export function drawBush(rotation) {
  const largeBush = [
    drawShaded(traceScallop(0, 38, 21, 17, 9), FILLS.leaf),
    drawLine(
      'M-11 29Q-9 26 -5.5 27M9 44Q12 46 14 43M-3 38Q-1 40 1.5 38',
      1.6,
      FILLS.paleLeaf,
    ),
    drawFlowers(
      [
        [-11, 38, 4.5],
        [3, 28.5, 4.5],
        [11, 36, 3.8],
        [0, 46, 3.8],
      ],
      FILLS.palePink,
    ),
  ];
  const smallBush = [
    drawShaded(traceScallop(0, 0, 11, 8.5, 7), FILLS.paleLeaf),
    drawFlowers([[0, -1, 3.8]], FILLS.white),
  ];
  const sideBySide = [
    transformLayers(largeBush, {x: -5}),
    transformLayers(smallBush, {x: 17, y: 48}),
  ];
  const views = {
    0: sideBySide,
    90: [
      transformLayers(largeBush, {y: -3}),
      transformLayers(smallBush, {y: 50}),
    ],
    180: mirrorLayers(sideBySide),
    270: [transformLayers(smallBush, {x: 5, y: 20}), largeBush],
  };
  return [drawShadow(0, 54, 25, 5), views[rotation]];
}

const TILE_CENTER = {x: 0, y: 32};
const STONES = [
  {x: -20, y: 35, radius: 9},
  {x: 0, y: 28, radius: 10.5},
  {x: 20.5, y: 36, radius: 8},
];

export function drawSteppingStones(rotation) {
  const rotatePoint = point =>
    transformPoint(point, {origin: TILE_CENTER, angle: rotation});
  const traceStones = path =>
    STONES.map(stone =>
      transformPath(path, {...rotatePoint(stone), scale: stone.radius / 10}),
    ).join('');
  const flower = rotatePoint({x: 3, y: 46});
  return [
    drawShape(
      traceStones('M-9.5 0C-9 -9 8 -9 9.5 -1C11 9 -10 10 -9.5 0Z'),
      '#BDB6AC',
      1.7,
    ),
    drawPatch(
      traceStones('M-8.5 -0.5C-7.5 -7.6 7.5 -7.8 8.5 -1C8 5 -8 6 -8.5 -0.5Z'),
      FILLS.stone,
    ),
    drawLine(traceStones('M-5 -1.5Q-3.5 -3.8 -0.5 -3.8'), 1.4, FILLS.white),
    drawFlowers([[flower.x, flower.y, 3.6]], FILLS.white),
  ];
}

const BLANKET_STRIPE_OFFSETS = [-20, -4, 12];

export function drawPicnicBlanket(rotation) {
  const rotatePoint = point =>
    transformPoint(point, {angle: rotation, y: TILE_CENTER.y});
  const cloth = traceRect(-27, -25, 54, 50, 3);
  const columns = BLANKET_STRIPE_OFFSETS.map(x => traceRect(x, -25, 8, 50, 0));
  const rows = BLANKET_STRIPE_OFFSETS.map(y => traceRect(-27, y, 54, 8, 0));
  return [
    transformLayers(
      [
        drawPatch(cloth, FILLS.cream),
        drawPatch(columns.join(''), FILLS.red, 0.4),
        drawPatch(rows.join(''), FILLS.red, 0.4),
        drawLine(cloth, 1.8),
      ],
      {y: 34, scaleY: 0.86, angle: rotation % 180 === 0 ? -5 : 5},
    ),
    transformLayers(
      [
        drawTube('M-7 0C-8 -14 8 -14 7 0', FILLS.wood, 1.5, 1.3),
        drawDetail(traceDots([-2.8, -2, 3.2], [3, -1.5, 3]), FILLS.red),
        drawShape(
          'M-10 -1L10 -1L8 7Q7.5 9 5 9L-5 9Q-7.5 9 -8 7Z',
          FILLS.wood,
          1.6,
        ),
        drawLine(
          'M-7.5 4L7.5 4M-4 1L-3.5 7M0 1L0 7M4 1L3.5 7',
          1,
          FILLS.darkWood,
        ),
      ],
      rotatePoint({x: -9, y: -8}),
    ),
    transformLayers(
      [
        drawDetail(traceEllipse(0, 3.5, 9.5, 5.5), FILLS.water),
        drawDetail(traceSymmetric('M0 -6C3 -6 9 5 4 5L0 5'), FILLS.white),
        drawPatch(traceRect(-2.3, 0, 4.6, 5), '#3F5648'),
      ],
      rotatePoint({x: 10, y: 9}),
    ),
  ];
}

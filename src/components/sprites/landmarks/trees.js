import {FILLS} from '../drawing/fills';
import {
  drawDetail,
  drawFlowers,
  drawHighlight,
  drawLine,
  drawPatch,
  drawShaded,
  drawShadow,
  drawShape,
  shadeColor,
} from '../drawing/layers';
import {
  repeatPath,
  traceCircle,
  traceEllipse,
  traceLeaf,
  traceRect,
  traceScallop,
  traceSparkle,
  traceStar,
} from '../drawing/paths';

function drawTrunk(color) {
  return [
    drawShadow(0, 116, 42, 8),
    drawShape(
      'M-20 70Q-7 82 -8 98Q-8 110 -16 117Q-8 119 -4 116Q1 121 6 116Q11 119 17 117Q8 110 8 97Q8 82 22 70L10 68L1 80L-8 68Z',
      color,
    ),
    drawLine(
      'M-2 94Q-1 100 -3 106M3.5 102L4 109',
      1.5,
      shadeColor(shadeColor(color)),
    ),
  ];
}

/** Draws clumps of foliage, each given as `[x, y, radiusX, radiusY]`. */
function drawFoliage(clumps, {main, light}) {
  return clumps.map(([x, y, radiusX, radiusY]) => [
    drawShaded(traceScallop(x, y, radiusX, radiusY, 9, 0.13), main),
    drawPatch(
      traceScallop(
        x - radiusX * 0.25,
        y - radiusY * 0.42,
        radiusX * 0.42,
        radiusY * 0.28,
        6,
        0.22,
      ),
      light,
    ),
  ]);
}

const ORANGE_POSITIONS = [
  [-30, 46],
  [-8, 44],
  [-15, 23],
  [11, 29],
  [31, 33],
  [12, 60],
  [36, 57],
  [-22, 66],
  [29, 113],
];

export function drawOrangeTree() {
  return [
    drawTrunk(FILLS.darkWood),
    drawShape(traceScallop(0, 66, 44, 20, 9), FILLS.darkLeaf),
    drawFoliage([[0, 43, 53, 37]], {main: '#74C365', light: '#9BDA7F'}),
    drawShape(
      repeatPath(traceEllipse(0, 0, 6, 5.5), ORANGE_POSITIONS),
      FILLS.orange,
      1.6,
    ),
    drawShape(
      repeatPath(traceLeaf(0, -4.5, 6.5, 55), ORANGE_POSITIONS),
      FILLS.paleLeaf,
      1.1,
    ),
    drawHighlight(
      repeatPath(traceEllipse(-2.4, -1.6, 1, 1.7, 35), ORANGE_POSITIONS),
    ),
    drawFlowers(
      [
        [-26, 114, 4.5],
        [-35, 109, 3.5],
      ],
      FILLS.white,
    ),
  ];
}

const FALLING_PETAL_POSITIONS = [
  [-44, 94],
  [-30, 101],
  [-38, 116],
  [-22, 121],
  [53, 95],
  [22, 122],
  [-52, 108],
  [47, 119],
];

export function drawCherryTree() {
  return [
    drawTrunk('#A9785F'),
    drawLine('M25 78L25 104M41 78L41 104', 1.6),
    drawShape(traceRect(21, 103, 24, 5, 2), FILLS.wood, 1.7),
    drawShape(traceScallop(0, 58, 44, 22, 9), '#F29AB4'),
    drawFoliage(
      [
        [0, 33, 40, 27],
        [-33, 60, 27, 20],
        [33, 61, 27, 21],
      ],
      {main: '#FFC6D6', light: '#FFE3EB'},
    ),
    drawFlowers(
      [
        [-28, 60, 6],
        [-5, 38, 5],
        [-20, 26, 5],
        [13, 23, 6.5],
        [25, 35, 4],
        [22, 64, 4.5],
        [41, 59, 6],
        [-46, 63, 4.5],
      ],
      FILLS.white,
      '#F7819F',
    ),
    drawShape(
      repeatPath(traceLeaf(0, 0, 5.5, 55), FALLING_PETAL_POSITIONS),
      FILLS.palePink,
      0.8,
    ),
  ];
}

const HANGING_STAR_POSITIONS = [
  [-45, 92],
  [-26, 100],
  [27, 98],
  [46, 90],
];
const CANOPY_STAR_POSITIONS = [
  [-30, 44],
  [29, 33],
  [44, 67],
  [-14, 62],
  [-18, 22],
];

export function drawStarTree() {
  const starPositions = [...HANGING_STAR_POSITIONS, ...CANOPY_STAR_POSITIONS];
  return [
    drawTrunk('#EFE3F7'),
    drawLine(repeatPath('M0 -24L0 -4', HANGING_STAR_POSITIONS), 1.2),
    drawFoliage(
      [
        [-33, 61, 27, 21],
        [33, 61, 27, 21],
      ],
      {main: '#666BC6', light: '#8187DE'},
    ),
    drawFoliage([[0, 42, 42, 36]], {main: '#8187DE', light: '#A3A9F2'}),
    drawPatch(
      repeatPath(traceCircle(0, 0, 10), starPositions) + traceCircle(3, 40, 19),
      FILLS.paleYellow,
      0.28,
    ),
    drawDetail(
      repeatPath(traceStar(0, 0, 7), starPositions) +
        traceStar(3, 40, 16, 5, 0.58),
      '#FFE070',
    ),
    drawLine('M-1 38.5L-1 40M7 38.5L7 40M1 43Q3 45 5 43', 1.6),
    drawPatch(
      repeatPath(traceSparkle(0, 0, 3.4), [
        [12, 16],
        [-36, 30],
        [30, 50],
        [12, 66],
        [-46, 62],
        [-54, 20],
        [54, 18],
        [-38, 113],
        [40, 111],
      ]),
      FILLS.white,
    ),
  ];
}

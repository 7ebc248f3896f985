import {drawFace} from '../creatures/face';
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
  drawTube,
  shadeColor,
  transformLayers,
} from '../drawing/layers';
import {
  repeatPath,
  traceCircle,
  traceEllipse,
  traceLeaf,
  tracePair,
  traceRect,
  traceScallop,
  traceStar,
  traceSymmetric,
} from '../drawing/paths';

function drawPumpkin(color, transform) {
  return transformLayers(
    [
      drawShape(
        'M-2.5 -10Q-3 -16 1 -19L5 -16.5Q2 -14 3 -10Z',
        FILLS.darkLeaf,
        1.7,
      ),
      drawShape(
        traceSymmetric('M0 -11C22 -19 25 15 6 12.5L0 12'),
        shadeColor(color),
      ),
      drawShape(traceEllipse(0, 0.5, 11, 12.5), color, 1.3),
      drawLine(
        tracePair('M1.5 -9.5Q6 0 1.5 10.5'),
        1.3,
        shadeColor(shadeColor(color)),
      ),
      drawHighlight(traceEllipse(-6.5, -4, 1.1, 3, 20)),
    ],
    transform,
  );
}

function drawScarecrow() {
  return [
    drawTube('M0 20L0 52', FILLS.darkWood, 3.5, 1.8),
    drawDetail(tracePair('M17 15L26 13L23 17.5L26 22L17 21Z'), FILLS.gold),
    drawShape(
      traceSymmetric('M0 12L19 13.5L19 22.5L9 23L10.5 36L0 36'),
      FILLS.blue,
      1.8,
    ),
    drawShape(traceRect(1, 26, 6, 6), FILLS.pink, 1),
    drawShaded(traceEllipse(0, 4, 12, 11), FILLS.cream),
    drawFace({x: 0, y: 5, eyeOffset: 5, mouth: 'smile', cheekY: 3.6}),
    drawShape(
      traceSymmetric('M0 -16Q9 -16 10 -7Q20 -5 19 -1.5Q10 -1 0 -2'),
      FILLS.gold,
      1.8,
    ),
    drawLine('M-8.2 -7Q0 -8.5 8.2 -7', 2.4, FILLS.red),
  ];
}

const PUMPKIN_LEAF_POSITIONS = [
  [-48, 76],
  [-2, 73],
  [47, 80],
  [6, 110],
  [-46, 106],
];

export function drawPumpkinPatch() {
  return [
    drawShaded(traceRect(-59, 54, 118, 64, 20), '#C99B6D'),
    drawLine(
      'M-46 64L-38 64M30 65L44 65M2 88L14 88M40 111L46 109',
      2,
      '#A87A50',
    ),
    transformLayers(drawScarecrow(), {x: 20, y: 22}),
    drawTube(
      'M-48 76C-30 88 -18 66 -2 74C14 84 30 84 47 80M-46 106Q-20 116 6 109Q18 104 28 100',
      FILLS.leaf,
      1.6,
      1.1,
    ),
    drawDetail(
      repeatPath(traceScallop(0, 0, 8, 6.5, 5, 0.3), PUMPKIN_LEAF_POSITIONS),
      FILLS.leaf,
    ),
    drawLine(
      repeatPath(
        'M0 3L0 -3M0 2L-3.5 -0.5M0 2L3.5 -0.5',
        PUMPKIN_LEAF_POSITIONS,
      ),
      1,
      FILLS.darkLeaf,
    ),
    drawPumpkin(FILLS.paleYellow, {x: -27, y: 58, scale: 0.75}),
    drawPumpkin(FILLS.orange, {x: -21, y: 94, scale: 1.2}),
    drawPumpkin(FILLS.orange, {x: 31, y: 99, scale: 0.88}),
  ];
}

function drawSunflower({x, y, groundY, angle}) {
  return [
    drawTube(`M${x} ${y}L${x} ${groundY}`, FILLS.leaf, 2.8, 1.6),
    drawShape(
      tracePair(traceLeaf(x + 1, groundY - 13, 17, 58), x),
      FILLS.leaf,
      1.6,
    ),
    transformLayers(
      [
        drawShape(traceScallop(0, 0, 20, 20, 12, 0.26), FILLS.gold, 1.8),
        drawPatch(traceStar(0, 0, 17, 12, 0.62), FILLS.orange),
        drawShape(traceCircle(0, 0, 10.8), '#D9A066', 1.6),
        drawPatch(tracePair(traceEllipse(6.3, 3, 2.2, 1.5)), FILLS.red, 0.7),
        drawLine(
          `${tracePair('M2.4 -0.8Q4.2 -3.6 6 -0.8')}M-2.4 3Q0 6 2.4 3`,
          1.5,
        ),
      ],
      {x, y, angle},
    ),
  ];
}

export function drawSunflowers() {
  return [
    drawShadow(0, 115, 56, 8),
    drawShaded(traceEllipse(0, 109, 53, 11), '#C99B6D'),
    drawSunflower({x: 0, y: 28, groundY: 105, angle: 0}),
    drawShape(tracePair(traceLeaf(1, 70, 17, 45)), FILLS.leaf, 1.6),
    drawSunflower({x: -36, y: 54, groundY: 108, angle: -12}),
    drawSunflower({x: 36, y: 62, groundY: 110, angle: 12}),
    drawFlowers(
      [
        [-17, 111, 5],
        [15, 113, 4.4],
      ],
      FILLS.white,
    ),
  ];
}

import {FILLS} from '../drawing/fills';
import {
  drawDetail,
  drawHighlight,
  drawLine,
  drawPatch,
  drawShaded,
  drawShadow,
  drawShape,
  drawTube,
  mirrorLayers,
  transformLayers,
} from '../drawing/layers';
import {
  traceCircle,
  traceDots,
  traceEllipse,
  traceFlower,
  traceHeart,
  traceLeaf,
  tracePair,
  traceRect,
  traceScallop,
  traceSparkle,
  traceStar,
  traceSymmetric,
  transformPath,
} from '../drawing/paths';

function drawLantern(x) {
  return transformLayers(
    [
      drawPatch(traceCircle(0, 0, 20), FILLS.paleYellow, 0.25),
      drawPatch(traceCircle(0, 0, 16.5), FILLS.paleYellow, 0.4),
      drawLine('M0 -20L0 18', 1.6),
      drawDetail('M-1.2 17L1.2 17L2.6 23L-2.6 23Z', FILLS.gold),
      drawShape(traceEllipse(0, 0, 12.5, 12.5), FILLS.red, 1.8),
      drawPatch(traceEllipse(0, 0, 8.5, 10), '#FFA671'),
      drawLine(
        'M-9.5 -6Q0 -3.5 9.5 -6M-11 0Q0 2.5 11 0M-9.5 6Q0 8.5 9.5 6',
        0.8,
        '#D6524A',
      ),
      drawPatch(traceFlower(0, 0.5, 6), FILLS.cream),
      drawPatch(traceStar(0, 0.5, 2.4), FILLS.orange),
      drawDetail(
        traceRect(-5.5, -14.5, 11, 3.8) + traceRect(-5.5, 10.8, 11, 3.8),
        FILLS.gold,
      ),
    ],
    {x, y: 29},
  );
}

function drawLanternPost(x) {
  return transformLayers(
    [
      drawShape(traceRect(-2.4, 4, 4.8, 52, 1.6), FILLS.darkWood, 1.8),
      drawShape('M-8 59Q-8 53 -3 53L3 53Q8 53 8 59Z', FILLS.stone, 1.8),
    ],
    {x},
  );
}

export function drawPaperLantern(rotation) {
  const sideView = [
    drawShadow(5, 58.5, 21, 3.4),
    drawLanternPost(17),
    drawLantern(-7),
    drawShape(
      'M-14 5.5Q4 8.5 23 6.5L23 11Q4 12.5 -12.5 10Z',
      FILLS.darkWood,
      1.8,
    ),
  ];
  const shadow = drawShadow(0, 58.5, 14, 3.4);
  const views = {
    0: sideView,
    90: [shadow, drawLantern(0), drawLanternPost(0)],
    180: mirrorLayers(sideView),
    270: [shadow, drawLanternPost(0), drawLantern(0)],
  };
  return views[rotation];
}

const BALLOONS = [
  [
    drawShaded(traceEllipse(0, 0, 9.5, 11), FILLS.blue),
    drawPatch(traceDots([3, -4, 1.6], [-2, 3, 1.6], [5, 3, 1.2]), FILLS.white),
  ],
  [
    drawShape(traceStar(0, 1, 13, 5, 0.62), FILLS.gold, 1.8),
    drawLine('M-3 0.5L-3 1.5M3 0.5L3 1.5M-1.4 3.6Q0 5 1.4 3.6'),
  ],
  [drawShape(traceHeart(0, 0.5, 11.5), '#FF86A5', 1.8)],
  [
    drawShape(tracePair(traceCircle(7, -7.5, 3.8)), FILLS.purple, 1.8),
    drawShaded(traceEllipse(0, 1, 10.5, 9.5), FILLS.purple),
    drawLine('M-3.6 0.5L-3.6 1.5M3.6 0.5L3.6 1.5M-1.4 3.6Q0 5 1.4 3.6'),
  ],
];
const BALLOON_TRANSFORMS = [
  {x: 0, y: 14.5},
  {x: -15, y: 26, angle: -16},
  {x: 14.5, y: 28, angle: 16},
];

/** The bunch holds four balloons, and `rotation` selects the three in view. */
export function drawBalloons(rotation) {
  return [
    drawShadow(0, 59, 12, 3),
    drawLine('M0 52Q-2 38 0 22M0 52Q-9 44 -13 32M0 52Q9 46 12 35', 1.2),
    BALLOON_TRANSFORMS.map((transform, index) =>
      transformLayers(
        [
          BALLOONS[(index + rotation / 90) % BALLOONS.length],
          drawHighlight(traceEllipse(-5, -2.8, 1.1, 2.2, 40)),
        ],
        transform,
      ),
    ),
    drawDetail(tracePair('M0 52C3 44 10 50 4 52Z'), FILLS.red),
    drawShape(traceRect(-6, 51.5, 12, 8, 1.5), FILLS.cream, 1.6),
    drawPatch(traceRect(-1.3, 52.3, 2.6, 6.4, 0), FILLS.red),
  ];
}

/** Draws roses, each given as `[x, y]`, with x multiplied by `widthRatio`. */
function drawRoses(positions, color, widthRatio) {
  const traceRoses = path =>
    positions
      .map(([x, y]) => transformPath(path, {x: x * widthRatio, y}))
      .join('');
  return [
    drawShape(
      traceRoses(traceLeaf(0, 0, 8.5, 55) + traceLeaf(0, 0, 8.5, 235)),
      FILLS.leaf,
      1.1,
    ),
    drawShape(traceRoses(traceScallop(0, 0, 5, 5, 6, 0.18)), color, 1.2),
    drawLine(
      traceRoses('M0 0.3C1.5 -1.5 -2 -2.5 -2.2 0C-2 3.5 3.2 2.8 2.6 -1'),
      0.9,
      '#B8405A',
    ),
  ];
}

// A negative ratio shows the arch from behind.
const ARCH_WIDTH_RATIOS = {0: 1, 90: 0.55, 180: -1, 270: -0.55};

export function drawRoseArch(rotation) {
  const widthRatio = ARCH_WIDTH_RATIOS[rotation];
  return [
    transformLayers(
      [
        drawShadow(0, 58, 29, 3.6),
        drawTube(
          tracePair('M17 52L25 52M17 44L25 44M17 36L25 36'),
          FILLS.white,
          1.4,
          1.1,
        ),
        drawTube(
          'M-25 57L-25 30C-25 -1 25 -1 25 30L25 57M-17 57L-17 30C-17 9 17 9 17 30L17 57',
          FILLS.white,
          2,
          1.4,
        ),
        drawTube('M-21 40L-21 30C-21 4 21 4 21 30', FILLS.darkLeaf, 5, 1.2),
      ],
      {scaleX: widthRatio},
    ),
    drawRoses(
      [
        [-21, 29],
        [-7, 10],
        [17, 17],
        [21, 49],
      ],
      FILLS.palePink,
      widthRatio,
    ),
    drawRoses(
      [
        [-21, 42],
        [-17, 17],
        [6, 10],
        [21.5, 30],
      ],
      '#FA7C93',
      widthRatio,
    ),
    drawShape(
      traceSymmetric('M0 18Q3.4 18 3.4 23L4.6 26L1.5 26Q1.2 28 0 28'),
      FILLS.gold,
      1.3,
    ),
  ];
}

const BLADE_COLORS = [FILLS.red, FILLS.gold, FILLS.teal, FILLS.purple];

export function drawPinwheel(rotation) {
  return [
    drawShadow(0, 59, 11, 3),
    drawTube('M0 26L0 57.5', FILLS.white, 3, 1.5),
    drawLine('M-0.8 45L0.8 44M-0.8 56L0.8 55', 1.4, FILLS.red),
    drawDetail(tracePair('M0 51C8 43 11 56 0 51Z'), FILLS.pink),
    BLADE_COLORS.map((color, index) =>
      transformLayers(
        [
          drawShape('M0 0L0 -22Q11 -18 11 -10Z', color, 1.6),
          drawShape('M0 0L11 -10Q13 -4 10 0Z', FILLS.cream, 1.6),
          drawHighlight(
            traceDots([3.5, -15.5, 1.2], [7, -12, 1], [3.4, -9, 1]),
          ),
        ],
        {y: 24, angle: 20 + rotation + index * 90},
      ),
    ),
    drawDetail(traceCircle(0, 24, 3), FILLS.gold),
    drawPatch(
      traceSparkle(-22, 7, 4) + traceSparkle(23, 43, 3.4),
      FILLS.paleYellow,
    ),
  ];
}

import {FILLS} from '../drawing/fills';
import {
  drawDetail,
  drawFlowers,
  drawLine,
  drawPatch,
  drawShaded,
  drawShadow,
  drawShadowPath,
  drawShape,
  drawTube,
  mirrorLayers,
  shadeColor,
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
  traceSymmetric,
} from '../drawing/paths';
import {selectView} from './views';

export function drawBench(rotation) {
  const posts = drawShape(
    tracePair(traceRect(16, 19, 4.5, 34)),
    FILLS.darkWood,
    1.8,
  );
  const backrest = drawShape(
    traceRect(-25, 21, 50, 7, 3) + traceRect(-25, 30.5, 50, 6, 3),
    FILLS.wood,
    1.8,
  );
  return selectView(rotation, {
    front: [
      drawShadow(0, 55, 28, 4.5),
      posts,
      backrest,
      drawShape(tracePair(traceRect(19, 45, 5, 11, 1.5)), FILLS.darkWood, 1.8),
      drawShaded(
        traceSymmetric('M0 39.5L24 39.5L27 45Q27 48.5 24 48.5L0 48.5'),
        FILLS.wood,
      ),
      drawDetail(
        'M5 30Q12 31.5 19 30Q18 36 20 42Q12 43 4 42Q6 36 5 30Z',
        FILLS.pink,
      ),
      drawPatch(traceHeart(12, 36.5, 3.2), FILLS.white),
    ],
    side: [
      drawShadowPath(traceEllipse(0, 51, 26, 7, 24)),
      drawShape(
        traceRect(-20, 35, 4.5, 12) +
          traceRect(1, 48, 4.5, 12) +
          traceRect(-6, 10, 4.5, 30) +
          traceRect(15.5, 22, 4.5, 33),
        FILLS.darkWood,
        1.8,
      ),
      drawShape(
        'M-8 10L21 25L21 32L-8 17ZM-8 19.5L21 34.5L21 40.5L-8 25.5Z',
        FILLS.wood,
        1.8,
      ),
      drawShape(
        'M-23 34L-23 38L5 53L20 47.5L20 43.5Z',
        shadeColor(FILLS.wood),
        1.8,
      ),
      drawShape('M-23 34L-8 28.5L20 43.5L5 49Z', FILLS.wood, 1.8),
      drawDetail(
        'M3 27Q9 31.5 15 33Q13 39 14 45Q6 43 0 38.5Q3 33 3 27Z',
        FILLS.pink,
      ),
      drawPatch(traceHeart(8, 36.5, 3), FILLS.white),
    ],
    back: [
      drawShadow(0, 54, 28, 4.5),
      drawShape(traceRect(-26, 38, 52, 7, 2.5), shadeColor(FILLS.wood), 1.8),
      backrest,
      transformLayers(posts, {y: 2}),
    ],
  });
}

export function drawMailbox(rotation) {
  const endPanel = drawShaded(
    traceSymmetric('M0 12C8 12 12 17 12 24L12 36L0 36'),
    FILLS.red,
  );
  const flag = [
    drawLine('M14 29L14 10', 2),
    drawDetail('M14 8L23 11.5L14 15Z', FILLS.gold),
  ];
  return [
    drawShadow(0, 57, 14, 3.5),
    drawShape(traceRect(-3.2, 34, 6.4, 23), FILLS.wood, 1.8),
    drawDetail(tracePair(traceLeaf(2, 57, 10, 55)), FILLS.leaf),
    selectView(rotation, {
      front: [
        flag,
        endPanel,
        drawLine('M-7.5 22L7.5 22', 2.6),
        drawShape(
          `${traceRect(-6, 22, 12, 9)}M-6 22L0 27L6 22`,
          FILLS.white,
          1.1,
        ),
        drawPatch(traceHeart(0, 27, 1.9), FILLS.red),
      ],
      side: [
        drawShape('M-24 23L-12 20L-10 29L-22 32Z', FILLS.white, 1.3),
        drawShaded(
          'M-16 36L-16 24Q-16 14 -7 14L8 14Q17 14 17 24L17 36Z',
          FILLS.red,
        ),
        drawLine('M-8 14Q-2 16 -2 25L-2 36M8 28L8 7', 1.8),
        drawDetail('M8 5L18 8.5L8 12Z', FILLS.gold),
      ],
      back: [
        mirrorLayers(flag),
        endPanel,
        drawPatch(traceFlower(0, 24, 5.5), FILLS.cream),
        drawPatch(traceCircle(0, 24, 1.9), FILLS.gold),
      ],
    }),
  ];
}

export function drawWateringCan(rotation) {
  const can = [
    drawShaded(
      traceSymmetric('M0 30L10 30L12.5 51Q12 55.5 0 55.5'),
      FILLS.blue,
    ),
    drawShape(traceEllipse(0, 30, 10, 3.2), FILLS.water, 1.7),
  ];
  const sideView = [
    drawTube('M9 33C25 27 25 50 11 49', FILLS.blue, 2.2, 1.7),
    drawShape('M-10 51L-22 33L-19 30L-9 42Z', FILLS.blue, 1.8),
    drawShape(traceEllipse(-21.5, 30, 6, 3.2, -40), FILLS.gold, 1.7),
    can,
    drawFlowers([[0, 43, 5.5]], FILLS.white),
    drawShape(
      traceLeaf(-27, 45, 5, 0) + traceLeaf(-24, 52, 4.5, 0),
      FILLS.water,
      1,
    ),
  ];
  const handle = drawTube('M-9 30C-11 13 11 13 9 30', FILLS.blue, 2.2, 1.7);
  const views = {
    0: sideView,
    90: [
      drawTube('M0 32L0 21', FILLS.blue, 3, 1.7),
      drawShape(traceEllipse(0, 19, 6.5, 4), FILLS.gold, 1.7),
      can,
      drawTube('M0 35L0 49', FILLS.water, 3, 1.5),
    ],
    180: mirrorLayers(sideView),
    270: [
      handle,
      can,
      drawTube('M0 51L0 42', FILLS.blue, 3.5, 1.5),
      drawShape(traceCircle(0, 40, 6.5), FILLS.gold, 1.7),
      drawPatch(
        traceDots(
          [0, 40, 0.9],
          [-3.2, 40, 0.9],
          [3.2, 40, 0.9],
          [0, 36.8, 0.9],
          [0, 43.2, 0.9],
        ),
        FILLS.ink,
      ),
    ],
  };
  return [drawShadow(0, 55, 18, 4), views[rotation]];
}

const BIRD_TRANSFORMS = {
  0: {x: 13, y: 20},
  90: {x: 3, y: 25},
  180: {x: -13, y: 20, scaleX: -1},
  270: {x: -2, y: 16, scaleX: -1},
};

/** Draws a small bird that faces left, about the origin. */
export function drawSmallBird(color) {
  return [
    drawShape('M-7 -5.5L-11 -3.5L-7 -2Z', FILLS.orange, 1.1),
    drawShape(
      'M-7.5 -3C-8 -11 2 -11 2.5 -3.5Q6 -2 10 -5C10 9 -10 9 -7.5 -3Z',
      color,
      1.6,
    ),
    drawLine('M-0.5 0.5Q2 4 5.5 0', 1.2),
    drawPatch(traceCircle(-4, -4.5, 1.1), FILLS.ink),
  ];
}

export function drawBirdbath(rotation) {
  return [
    drawShadow(0, 57, 16, 3.8),
    drawShape(
      traceSymmetric('M0 38L5 38Q2.5 47 6 52Q11 53 11 57L0 57'),
      shadeColor(FILLS.stone),
      1.8,
    ),
    drawShape('M-22 29C-20 46 20 46 22 29Z', FILLS.stone, 1.8),
    drawShape(traceEllipse(0, 29, 22, 7.5), FILLS.cream, 1.8),
    drawShape(traceEllipse(0, 29, 17, 4.6), FILLS.water, 1.1),
    drawLine('M-11 29Q-8 30.5 -5 29M5 30Q8 31.5 11 30', 1.2, FILLS.white),
    transformLayers(drawSmallBird(FILLS.blue), BIRD_TRANSFORMS[rotation]),
  ];
}

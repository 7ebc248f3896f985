import {memo} from 'react';
import {getCachedLayers} from './drawing/cache';
import {Canvas} from './drawing/canvas';
import {FILLS} from './drawing/fills';
import {drawFlowers, drawLine, drawPatch, drawShape} from './drawing/layers';
import {
  repeatPath,
  traceDots,
  traceEllipse,
  tracePair,
  traceSparkle,
} from './drawing/paths';

const SMALL_UNIT_COUNT = 24;

const GRASS_TUFT = 'M-2.4 0Q-2.6 -2 -4 -3.4M0 0L0 -5M2.4 0Q2.6 -2 4 -3.4';

// Tufts are `[x, y]` and flowers are `[x, y, radius]`.
const GROUND_VARIANTS = [
  {
    tufts: [
      [-20, 14],
      [18, 52],
    ],
  },
  {tufts: [[20, 20]], flowers: [[-22, 48, 3.8]], petalColor: FILLS.white},
  {tufts: [[-12, 58]]},
  {
    tufts: [[-22, 34]],
    flowers: [
      [21, 10, 3.8],
      [26, 18, 2.6],
    ],
    petalColor: '#FFC4D4',
  },
  {
    tufts: [
      [8, 10],
      [17, 14],
    ],
  },
  {tufts: [[-6, 24]], flowers: [[23, 54, 3.4]], petalColor: FILLS.paleYellow},
  {
    tufts: [
      [24, 38],
      [-24, 56],
    ],
  },
  {
    tufts: [[12, 44]],
    flowers: [
      [-23, 9, 3.4],
      [-16, 14, 2.4],
    ],
    petalColor: '#E6DBFF',
  },
];

export const GROUND_VARIANT_COUNT = GROUND_VARIANTS.length;

const BUTTERFLY_COLORS = [
  FILLS.paleYellow,
  FILLS.pink,
  FILLS.water,
  FILLS.purple,
];

/** Ground flowers have no outline, so that creatures stand out from them. */
function drawGroundFlowers(flowers, petalColor) {
  return drawFlowers(flowers, petalColor, FILLS.orange).map(layer =>
    drawPatch(layer.d, layer.fill),
  );
}

/** One tile's grass tufts, drawn in `grassColor`, and its flowers. */
export const GroundDetail = memo(function GroundDetail({
  size,
  variant,
  hasFlowers,
  grassColor,
}) {
  const {tufts, flowers, petalColor} =
    GROUND_VARIANTS[variant % GROUND_VARIANT_COUNT];
  const drawing = getCachedLayers(
    ['ground', variant, hasFlowers, grassColor],
    () => [
      drawLine(repeatPath(GRASS_TUFT, tufts), 1.3, grassColor),
      hasFlowers && flowers && drawGroundFlowers(flowers, petalColor),
    ],
  );
  return <Canvas size={size} drawing={drawing} />;
});

/** `variant` is any non-negative integer, and selects the wing colour. */
export const ButterflySprite = memo(function ButterflySprite({
  size,
  variant = 0,
}) {
  const drawing = [
    drawShape(
      tracePair('M0 11C3 3 11 2.5 10.5 8.5Q10 12.5 6.5 13C11 17 5 23.5 0 15Z'),
      BUTTERFLY_COLORS[variant % BUTTERFLY_COLORS.length],
      1.1,
    ),
    drawPatch(tracePair(traceDots([6.6, 8.4, 1.6], [4.4, 16, 1])), FILLS.white),
    drawShape(
      `${traceEllipse(0, 13, 0.8, 4.4)}${tracePair('M0 9L2 4.5')}`,
      FILLS.ink,
      1,
    ),
  ];
  return <Canvas size={size} unitCount={SMALL_UNIT_COUNT} drawing={drawing} />;
});

export const SparkleSprite = memo(function SparkleSprite({size}) {
  const drawing = [
    {
      ...drawShape(traceSparkle(0, 12, 11), FILLS.gold, 1),
      stroke: FILLS.orange,
    },
    drawPatch(traceSparkle(0, 12, 5.5), FILLS.white),
  ];
  return <Canvas size={size} unitCount={SMALL_UNIT_COUNT} drawing={drawing} />;
});

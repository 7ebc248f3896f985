import {
  drawLine,
  drawPatch,
  drawShape,
  shadeColor,
  transformLayers,
} from '../drawing/layers';
import {
  traceCircle,
  traceEllipse,
  tracePair,
  traceSymmetric,
  transformPath,
} from '../drawing/paths';

/** Draws an upright body with arms and legs, under a neck at y = 44. */
export function drawTorso({main, light}) {
  return [
    drawShape(tracePair(traceEllipse(11, 48.5, 2.8, 4.4, -42)), main),
    drawShape(
      traceSymmetric(
        'M0 40C8 40 10.5 46 10.5 52C10.5 55 10 58 6.5 58Q3 58 2.5 56L0 56',
      ),
      main,
    ),
    drawPatch(traceEllipse(0, 50.5, 5.5, 4), light),
  ];
}

/** Draws two feathered wings; the root of the right one is at `x`, `y`. */
export function drawFeatheredWings({x, y, scale = 1}, color) {
  const wing =
    'M-2 -1C2 -8 9 -11 15 -12C17 -9 15 -6 12.5 -4.5C15 -2 12 1 9 1C10 5 3 7 -2 5Z';
  return drawShape(tracePair(transformPath(wing, {x, y, scale})), color);
}

/** Draws two antennae whose roots are on either side of `x`, `y`. */
export function drawAntennae({x, y, scale = 1}, tipColor) {
  return transformLayers(
    [
      drawLine(tracePair('M4 2Q4.5 -4 8 -7'), 2),
      drawShape(tracePair(traceCircle(8.5, -7.5, 2.6)), tipColor, 1.6),
    ],
    {x, y, scale},
  );
}

export function drawScarf({x, y, width}, color) {
  return transformLayers(
    [
      drawShape('M3 3L4.5 10.5L10.5 9L8 1Z', shadeColor(color), 1.6),
      drawShape(
        traceSymmetric('M0 0.5Q6 0.5 11 -2Q13.5 0 11.5 2.5Q6 5 0 5'),
        color,
        1.6,
      ),
    ],
    {x, y, scaleX: width / 24},
  );
}

import {drawFace} from '../creatures/face';
import {FILLS} from '../drawing/fills';
import {
  drawLine,
  drawPatch,
  drawShaded,
  drawShadow,
  drawShape,
} from '../drawing/layers';
import {traceScallop, traceSparkle, transformPath} from '../drawing/paths';

const BAND_COLORS = [
  '#FF8F8F',
  '#FFBE73',
  '#FFEB85',
  '#9FE09A',
  '#8CCBF7',
  '#BFA8F2',
];
const OUTER_RADIUS = 55;
const BAND_WIDTH = 5.5;
const BASE_Y = 94;
const HEIGHT_RATIO = 1.3;

/** Traces the half ring between `outerRadius` and `innerRadius`. */
function traceBand(outerRadius, innerRadius) {
  const scaleArc = (path, radius) =>
    transformPath(path, {
      y: BASE_Y,
      scaleX: radius,
      scaleY: radius + OUTER_RADIUS * (HEIGHT_RATIO - 1),
    });
  return (
    scaleArc('M-1 0C-1 -0.6 -0.6 -1 0 -1C0.6 -1 1 -0.6 1 0', outerRadius) +
    scaleArc('L1 0C1 -0.6 0.6 -1 0 -1C-0.6 -1 -1 -0.6 -1 0Z', innerRadius)
  );
}

function drawCloud(x, mouth) {
  return [
    drawShadow(x, 116, 21, 4.5),
    drawShaded(traceScallop(x, 97, 22, 14.5, 8, 0.18), FILLS.white),
    drawFace({x, y: 95, eyeOffset: 7, mouth}),
  ];
}

export function drawRainbow() {
  const innerRadius = OUTER_RADIUS - BAND_COLORS.length * BAND_WIDTH;
  return [
    BAND_COLORS.map((color, index) =>
      drawPatch(
        traceBand(OUTER_RADIUS - index * BAND_WIDTH, innerRadius),
        color,
      ),
    ),
    drawLine(traceBand(OUTER_RADIUS, innerRadius), 2),
    drawCloud(-39, 'smile'),
    drawCloud(39, 'open'),
    drawShape(
      traceSparkle(-49, 28, 7) +
        traceSparkle(47, 22, 5.5) +
        traceSparkle(56, 38, 4) +
        traceSparkle(0, 78, 6),
      FILLS.paleYellow,
      1.1,
    ),
  ];
}

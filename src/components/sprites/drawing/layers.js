import {ART_COLORS} from '../../../theme/colors';
import {FILLS} from './fills';
import {
  listPoints,
  traceCircle,
  traceEllipse,
  traceFlower,
  transformPath,
} from './paths';

// A layer is the props of one <Path>. A drawing is an array of layers, back to
// front, which may be nested and may hold `false` for an omitted part.

const OUTLINE_WIDTH = 2;
export const THIN_WIDTH = 1.4;

// Per RGB channel. Red falls least, which keeps shaded pastels warm.
const SHADE_FACTORS = [0.94, 0.88, 0.88];
const LIT_HEIGHT_RATIO = 0.85;

export function flattenLayers(drawing) {
  return [drawing].flat(Infinity).filter(Boolean);
}

/** Transforms the geometry of `drawing` and keeps its stroke widths. */
export function transformLayers(drawing, transform) {
  return flattenLayers(drawing).map(layer => ({
    ...layer,
    d: transformPath(layer.d, transform),
  }));
}

export function mirrorLayers(drawing) {
  return transformLayers(drawing, {scaleX: -1});
}

/** Returns the shaded tone of `color`, which has the form #RRGGBB. */
export function shadeColor(color) {
  const channels = SHADE_FACTORS.map((factor, index) => {
    const value = parseInt(color.slice(1 + index * 2, 3 + index * 2), 16);
    return Math.round(value * factor)
      .toString(16)
      .padStart(2, '0');
  });
  return `#${channels.join('')}`;
}

/** Draws a fill with an outline. */
export function drawShape(path, fill, strokeWidth = OUTLINE_WIDTH) {
  return {d: path, fill, stroke: ART_COLORS.outline, strokeWidth};
}

/** Draws a fill with a thin outline. */
export function drawDetail(path, fill) {
  return drawShape(path, fill, THIN_WIDTH);
}

/** Draws a fill with no outline. */
export function drawPatch(path, fill, fillOpacity = 1) {
  return {d: path, fill, fillOpacity};
}

export function drawLine(
  path,
  strokeWidth = THIN_WIDTH,
  stroke = ART_COLORS.outline,
) {
  return {d: path, fill: 'none', stroke, strokeWidth};
}

/** Draws a thick line with an outline. */
export function drawTube(path, color, width, outlineWidth = OUTLINE_WIDTH) {
  return [
    drawLine(path, width + 2 * outlineWidth),
    drawLine(path, width, color),
  ];
}

/** Draws an outlined, roughly convex `path` with a shaded lower edge. */
export function drawShaded(path, fill) {
  const points = listPoints(path);
  const xValues = points.map(point => point.x);
  const litPath = transformPath(path, {
    origin: {
      x: (Math.min(...xValues) + Math.max(...xValues)) / 2,
      y: Math.min(...points.map(point => point.y)),
    },
    // The square root keeps the curvature at the top, so the copy stays inside.
    scaleX: Math.sqrt(LIT_HEIGHT_RATIO),
    scaleY: LIT_HEIGHT_RATIO,
  });
  return [
    drawPatch(path, shadeColor(fill)),
    drawPatch(litPath, fill),
    drawLine(path, OUTLINE_WIDTH),
  ];
}

export function drawHighlight(path) {
  return drawPatch(path, FILLS.white, 0.65);
}

export function drawShadowPath(path) {
  return drawPatch(path, '#1F3318', 0.17);
}

export function drawShadow(x, y, radiusX, radiusY) {
  return drawShadowPath(traceEllipse(x, y, radiusX, radiusY));
}

/** Draws flowers, each given as `[x, y, radius]`, in two layers. */
export function drawFlowers(flowers, petalColor, centerColor = FILLS.gold) {
  const petals = flowers.map(flower => traceFlower(...flower));
  const centers = flowers.map(([x, y, radius]) =>
    traceCircle(x, y, radius * 0.32),
  );
  return [
    drawShape(petals.join(''), petalColor, 1.1),
    drawPatch(centers.join(''), centerColor),
  ];
}

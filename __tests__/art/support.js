import {flattenLayers} from '../../src/components/sprites/drawing/layers';
import {listPoints} from '../../src/components/sprites/drawing/paths';
import {
  CROWN_IDS,
  FENCE_ITEM_ID,
  FREE_DECORATION_IDS,
  PACK_DECORATION_IDS,
  PHOTO_FRAME_ITEM_ID,
} from '../../src/domain/decor_items';

export const ITEM_IDS = [
  FENCE_ITEM_ID,
  PHOTO_FRAME_ITEM_ID,
  ...FREE_DECORATION_IDS,
  ...PACK_DECORATION_IDS,
  ...CROWN_IDS,
];

export const ROTATIONS = [0, 90, 180, 270];

const POINT = '-?\\d+(\\.\\d+)? -?\\d+(\\.\\d+)?';
const PATH_PATTERN = new RegExp(
  `^M${POINT}([ML]${POINT}|Q${POINT} ${POINT}|C${POINT} ${POINT} ${POINT}|Z)+$`,
);
const SAMPLE_RATIOS = [0.125, 0.25, 0.375, 0.5, 0.625, 0.75, 0.875, 1];

function evaluateBezier(points, ratio) {
  if (points.length === 1) {
    return points[0];
  }
  const interpolatedPoints = points.slice(1).map((point, index) => ({
    x: points[index].x * (1 - ratio) + point.x * ratio,
    y: points[index].y * (1 - ratio) + point.y * ratio,
  }));
  return evaluateBezier(interpolatedPoints, ratio);
}

function samplePath(path) {
  const segments = path.match(/[MLQC][^MLQC]+/g);
  return segments.flatMap((segment, index) => {
    if (segment.startsWith('M')) {
      return listPoints(segment);
    }
    const points = [
      listPoints(segments[index - 1]).at(-1),
      ...listPoints(segment),
    ];
    return SAMPLE_RATIOS.map(ratio => evaluateBezier(points, ratio));
  });
}

/**
 * Describes each layer that is malformed, which crashes the native path parser,
 * or whose stroke leaves a canvas of `unitCount` units.
 */
export function listDefects(drawing, unitCount = 64) {
  return flattenLayers(drawing).flatMap(({d: path, strokeWidth = 0}) => {
    if (!PATH_PATTERN.test(path)) {
      return [`malformed path: ${path}`];
    }
    const limit = (unitCount - strokeWidth) / 2;
    const clippedPoint = samplePath(path).find(
      ({x, y}) => Math.abs(x) > limit || Math.abs(y - unitCount / 2) > limit,
    );
    return clippedPoint
      ? [`clipped at ${clippedPoint.x}, ${clippedPoint.y}`]
      : [];
  });
}

export function countDistinct(values) {
  return new Set(values.map(value => JSON.stringify(value))).size;
}

// Path data uses only the absolute commands M, L, Q, C and Z. Every number is
// then half of a coordinate pair, so a transform can be applied to the string
// and needs no <G> element. Concatenating two paths merges them.

const POINT_PATTERN = /(-?[\d.]+) (-?[\d.]+)/g;
const SEGMENT_PATTERN = /[LQC][^LQC]+/g;

// The control point distance at which a cubic curve fits a quarter circle.
const KAPPA = 0.5523;
const UNIT_CIRCLE =
  `M0 -1C${KAPPA} -1 1 -${KAPPA} 1 0C1 ${KAPPA} ${KAPPA} 1 0 1` +
  `C-${KAPPA} 1 -1 ${KAPPA} -1 0C-1 -${KAPPA} -${KAPPA} -1 0 -1Z`;

function formatPoint({x, y}) {
  return `${Math.round(x * 100) / 100} ${Math.round(y * 100) / 100}`;
}

/** Formats the point of an ellipse at `turns` clockwise from its top. */
function formatEllipsePoint(x, y, radiusX, radiusY, turns) {
  return formatPoint({
    x: x + radiusX * Math.sin(turns * 2 * Math.PI),
    y: y - radiusY * Math.cos(turns * 2 * Math.PI),
  });
}

/** Returns the end points and control points of `path`. */
export function listPoints(path) {
  return Array.from(path.matchAll(POINT_PATTERN), ([, x, y]) => ({
    x: Number(x),
    y: Number(y),
  }));
}

/**
 * Scales `point` and rotates it clockwise by `angle` degrees about `origin`,
 * then translates it by `x` and `y`.
 */
export function transformPoint(point, transform) {
  const {x = 0, y = 0, angle = 0, origin = {x: 0, y: 0}} = transform;
  const {scale = 1, scaleX = scale, scaleY = scale} = transform;
  const offsetX = (point.x - origin.x) * scaleX;
  const offsetY = (point.y - origin.y) * scaleY;
  const cosine = Math.cos((angle * Math.PI) / 180);
  const sine = Math.sin((angle * Math.PI) / 180);
  return {
    x: origin.x + x + offsetX * cosine - offsetY * sine,
    y: origin.y + y + offsetX * sine + offsetY * cosine,
  };
}

export function transformPath(path, transform) {
  return path.replace(POINT_PATTERN, (_match, x, y) =>
    formatPoint(transformPoint({x: Number(x), y: Number(y)}, transform)),
  );
}

/** Returns `path` together with its reflection about x = `axisX`. */
export function tracePair(path, axisX = 0) {
  return path + transformPath(path, {scaleX: -1, x: 2 * axisX});
}

/** Closes `halfPath`, which starts and ends at x = 0, with its reflection. */
export function traceSymmetric(halfPath) {
  const reflectedPoints = listPoints(halfPath)
    .map(({x, y}) => formatPoint({x: -x, y}))
    .reverse()
    .slice(1);
  const reflectedSegments = halfPath
    .match(SEGMENT_PATTERN)
    .reverse()
    .map(segment => {
      const pointCount = listPoints(segment).length;
      return segment[0] + reflectedPoints.splice(0, pointCount).join(' ');
    });
  return `${halfPath}${reflectedSegments.join('')}Z`;
}

export function traceEllipse(x, y, radiusX, radiusY, angle = 0) {
  const transform = {x, y, scaleX: radiusX, scaleY: radiusY, angle};
  return transformPath(UNIT_CIRCLE, transform);
}

export function traceCircle(x, y, radius) {
  return traceEllipse(x, y, radius, radius);
}

/** Merges circles, each given as `[x, y, radius]`. */
export function traceDots(...circles) {
  return circles.map(circle => traceCircle(...circle)).join('');
}

export function traceRect(x, y, width, height, radius = 1) {
  const innerRight = width - radius;
  const innerBottom = height - radius;
  return transformPath(
    `M${radius} 0L${innerRight} 0Q${width} 0 ${width} ${radius}` +
      `L${width} ${innerBottom}Q${width} ${height} ${innerRight} ${height}` +
      `L${radius} ${height}Q0 ${height} 0 ${innerBottom}` +
      `L0 ${radius}Q0 0 ${radius} 0Z`,
    {x, y},
  );
}

export function traceStar(x, y, radius, tipCount = 5, innerRatio = 0.55) {
  const points = Array.from({length: tipCount * 2}, (_, index) => {
    const distance = index % 2 === 0 ? radius : radius * innerRatio;
    return formatEllipsePoint(x, y, distance, distance, index / tipCount / 2);
  });
  return `M${points.join('L')}Z`;
}

export function traceSparkle(x, y, radius) {
  return transformPath('M0 -6Q1 -1 6 0Q1 1 0 6Q-1 1 -6 0Q-1 -1 0 -6Z', {
    x,
    y,
    scale: radius / 6,
  });
}

export function traceHeart(x, y, radius) {
  return transformPath(
    traceSymmetric('M0 -3C2 -7 7 -5 6 -0.5C5.5 2 2 4.5 0 5.5'),
    {x, y, scale: radius / 6},
  );
}

/** Traces a leaf from its base; at an `angle` of 0 it points up. */
export function traceLeaf(x, y, length, angle) {
  return transformPath('M0 0C-5 -2 -4 -8 0 -10C4 -8 5 -2 0 0Z', {
    x,
    y,
    angle,
    scale: length / 10,
  });
}

/** Traces an ellipse edged with lobes, whose `depth` is a ratio of its radii. */
export function traceScallop(x, y, radiusX, radiusY, lobeCount, depth = 0.14) {
  const formatLobePoint = (lobeOffset, ratio) =>
    formatEllipsePoint(
      x,
      y,
      radiusX * ratio,
      radiusY * ratio,
      (lobeOffset - 0.5) / lobeCount,
    );
  const controlRatio = (1 + depth / 3) / Math.cos((0.8 * Math.PI) / lobeCount);
  const lobes = Array.from(
    {length: lobeCount},
    (_, index) =>
      `C${formatLobePoint(index + 0.1, controlRatio)} ` +
      `${formatLobePoint(index + 0.9, controlRatio)} ` +
      formatLobePoint(index + 1, 1 - depth),
  );
  return `M${formatLobePoint(0, 1 - depth)}${lobes.join('')}Z`;
}

export function traceFlower(x, y, radius) {
  return traceScallop(x, y, radius, radius, 5, 0.42);
}

/** Merges one copy of `path` for each `[x, y]` offset in `positions`. */
export function repeatPath(path, positions) {
  return positions.map(([x, y]) => transformPath(path, {x, y})).join('');
}

import {TILE_UNIT_COUNT} from '../drawing/canvas';
import {FILLS} from '../drawing/fills';
import {
  drawFlowers,
  drawPatch,
  drawShadowPath,
  drawShape,
  drawTube,
} from '../drawing/layers';
import {
  traceDots,
  traceEllipse,
  traceRect,
  traceSymmetric,
  transformPath,
} from '../drawing/paths';

const TILE_EDGE_X = TILE_UNIT_COUNT / 2;
// A third of a tile, so that pickets are evenly spaced across tile edges.
const PICKET_SPACING = TILE_UNIT_COUNT / 3;

const POST = traceSymmetric('M0 16L5 21.5L5 47L0 47');
const PICKET = traceSymmetric('M0 20L4.2 24.5L4.2 46L0 46');
const SHORT_PICKET = traceSymmetric('M0 0L4.2 4.5L4.2 14L0 14');

const SEGMENTS = {
  north: {
    rails: 'M0 0L0 32',
    picket: transformPath(SHORT_PICKET, {y: 1.5}),
    shadow: traceRect(0, 0, 7.5, 46, 0),
  },
  east: {
    rails: traceRails(TILE_EDGE_X),
    picket: transformPath(PICKET, {x: PICKET_SPACING}),
    shadow: traceRect(0, 45, TILE_EDGE_X, 4.5, 0),
  },
  south: {
    rails: 'M0 32L0 64',
    picket: transformPath(SHORT_PICKET, {y: 45}),
    shadow: traceRect(0, 46, 7.5, 18, 0),
  },
  west: {
    rails: traceRails(-TILE_EDGE_X),
    picket: transformPath(PICKET, {x: -PICKET_SPACING}),
    shadow: traceRect(-TILE_EDGE_X, 45, TILE_EDGE_X, 4.5, 0),
  },
};

// The rails of a lone fence end at its outer pickets.
const LONE_SEGMENTS = {
  north: {
    ...SEGMENTS.north,
    rails: 'M0 8L0 32',
    shadow: traceRect(0, 8, 7.5, 40, 3),
  },
  east: {
    ...SEGMENTS.east,
    rails: traceRails(PICKET_SPACING),
    shadow: traceRect(0, 45, 27, 4.5, 2),
  },
  south: {
    ...SEGMENTS.south,
    rails: 'M0 32L0 56',
    shadow: traceRect(-4, 46, 11.5, 16, 3),
  },
  west: {
    ...SEGMENTS.west,
    rails: traceRails(-PICKET_SPACING),
    shadow: traceRect(-27, 45, 27, 4.5, 2),
  },
};

// A lone fence has a flower at one end, so that all four rotations differ.
const LONE_FENCES = {
  0: {directions: ['east', 'west'], flower: [-11, 46, 4.5]},
  90: {directions: ['north', 'south'], flower: [-10, 14, 4.5]},
  180: {directions: ['east', 'west'], flower: [11, 46, 4.5]},
  270: {directions: ['north', 'south'], flower: [10, 54, 4.5]},
};

function traceRails(endX) {
  return `M0 30L${endX} 30M0 39.5L${endX} 39.5`;
}

function drawSegments(segments) {
  const mergePart = part => segments.map(segment => segment[part]).join('');
  return [
    drawShadowPath(traceEllipse(0, 47.5, 8, 3) + mergePart('shadow')),
    // Butt caps end each rail exactly at the edge of the tile.
    drawTube(mergePart('rails'), FILLS.wood, 3, 1.7).map(layer => ({
      ...layer,
      strokeLinecap: 'butt',
    })),
    drawShape(POST, FILLS.cream, 1.8),
    drawPatch(traceDots([0, 30, 1], [0, 39.5, 1]), FILLS.darkWood),
    drawShape(mergePart('picket'), FILLS.cream, 1.8),
  ];
}

export function drawFence(rotation, connections) {
  const directions = Object.keys(SEGMENTS).filter(
    direction => connections?.[direction],
  );
  if (directions.length > 0) {
    return drawSegments(directions.map(direction => SEGMENTS[direction]));
  }
  const loneFence = LONE_FENCES[rotation];
  return [
    drawSegments(
      loneFence.directions.map(direction => LONE_SEGMENTS[direction]),
    ),
    drawFlowers([loneFence.flower], FILLS.pink),
  ];
}

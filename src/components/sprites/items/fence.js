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

const TILE_EDGE_X = 32;
// A third of a tile, so that pickets are evenly spaced across tile edges.
const PICKET_SPACING = 64 / 3;

const POST = traceSymmetric('M0 16L5 21.5L5 47L0 47');
const PICKET = traceSymmetric('M0 20L4.2 24.5L4.2 46L0 46');
const SHORT_PICKET = traceSymmetric('M0 0L4.2 4.5L4.2 14L0 14');

const WEST_RAILS = `M0 30L-${TILE_EDGE_X} 30M0 39.5L-${TILE_EDGE_X} 39.5`;
const EAST_RAILS = `M0 30L${TILE_EDGE_X} 30M0 39.5L${TILE_EDGE_X} 39.5`;

const SEGMENTS = {
  north: {
    rails: 'M0 0L0 32',
    picket: transformPath(SHORT_PICKET, {y: 1.5}),
    shadow: traceRect(0, 0, 7.5, 46, 0),
  },
  east: {
    rails: EAST_RAILS,
    picket: transformPath(PICKET, {x: PICKET_SPACING}),
    shadow: traceRect(0, 45, TILE_EDGE_X, 4.5, 0),
  },
  south: {
    rails: 'M0 32L0 64',
    picket: transformPath(SHORT_PICKET, {y: 45}),
    shadow: traceRect(0, 46, 7.5, 18, 0),
  },
  west: {
    rails: WEST_RAILS,
    picket: transformPath(PICKET, {x: -PICKET_SPACING}),
    shadow: traceRect(-TILE_EDGE_X, 45, TILE_EDGE_X, 4.5, 0),
  },
};

// A lone fence has a flower at one end, so that all four rotations differ.
const LONE_FENCES = {
  0: {directions: ['east', 'west'], flower: [-11, 46, 4.5]},
  90: {directions: ['north', 'south'], flower: [-10, 14, 4.5]},
  180: {directions: ['east', 'west'], flower: [11, 46, 4.5]},
  270: {directions: ['north', 'south'], flower: [10, 54, 4.5]},
};

function drawSegments(directions) {
  const mergePart = part =>
    directions.map(direction => SEGMENTS[direction][part]).join('');
  return [
    drawShadowPath(traceEllipse(0, 47.5, 8, 3) + mergePart('shadow')),
    // Butt caps end each rail exactly at the edge of the tile.
    drawTube(mergePart('rails'), FILLS.wood, 3, 1.7).map(layer => ({
      ...layer,
      strokeLinecap: 'butt',
    })),
    directions.includes('north') &&
      drawShape(SEGMENTS.north.picket, FILLS.cream, 1.8),
    drawShape(POST, FILLS.cream, 1.8),
    drawPatch(traceDots([0, 30, 1], [0, 39.5, 1]), FILLS.darkWood),
    directions
      .filter(direction => direction !== 'north')
      .map(direction =>
        drawShape(SEGMENTS[direction].picket, FILLS.cream, 1.8),
      ),
  ];
}

export function drawFence(rotation, connections) {
  const directions = Object.keys(SEGMENTS).filter(
    direction => connections?.[direction],
  );
  if (directions.length > 0) {
    return drawSegments(directions);
  }
  const loneFence = LONE_FENCES[rotation];
  return [
    drawSegments(loneFence.directions),
    drawFlowers([loneFence.flower], FILLS.pink),
  ];
}

import {FILLS} from '../drawing/fills';
import {
  drawDetail,
  drawLine,
  drawPatch,
  drawShaded,
  drawShadow,
  drawShape,
  drawTube,
  shadeColor,
} from '../drawing/layers';
import {
  repeatPath,
  traceCircle,
  traceLeaf,
  tracePair,
  traceRect,
  traceSymmetric,
  transformPath,
} from '../drawing/paths';

const HUB = {x: 0, y: 48};
const SAIL_ANGLES = [40, 130, 220, 310];
const TULIP_HEAD = traceSymmetric(
  'M0 -17L1.8 -14.5L4 -16.5C5.5 -10 2.5 -8.5 0 -8.5',
);

function traceSails(path) {
  return SAIL_ANGLES.map(angle => transformPath(path, {...HUB, angle})).join(
    '',
  );
}

function drawTulips(positions, color) {
  return [
    drawShape(
      repeatPath(`M0 0L0 -9${tracePair(traceLeaf(0, 0, 7.5, 45))}`, positions),
      FILLS.leaf,
      1.2,
    ),
    drawDetail(repeatPath(TULIP_HEAD, positions), color),
  ];
}

export function drawWindmill() {
  return [
    drawShadow(0, 117, 42, 7),
    drawShape(traceSymmetric('M0 48L18 48L27 115Q14 119 0 119'), FILLS.cream),
    drawPatch(
      `M11 50L17.2 50L25.8 114.2L18 116Z${repeatPath(traceRect(0, 0, 7, 3.6), [
        [-21, 102],
        [-18, 107],
        [10, 92],
        [-17, 88],
      ])}`,
      shadeColor(FILLS.cream),
    ),
    drawShaded(traceSymmetric('M0 25C12 27 22 40 23 54Q12 57 0 57'), FILLS.red),
    drawShape(
      traceSymmetric('M0 97Q8 97 8 106L8 118.5L0 119'),
      FILLS.teal,
      1.8,
    ),
    drawShape(
      `${traceCircle(0, 81, 6)}M-6 81L6 81M0 75L0 87${traceCircle(4, 109, 0.6)}`,
      FILLS.paleYellow,
      1.5,
    ),
    drawShape(traceSails(traceRect(0, -50, 15, 36, 1.5)), FILLS.white, 1.8),
    drawLine(
      traceSails(
        'M8 -48.5L8 -15.5M1 -41L13.5 -41M1 -32L13.5 -32M1 -23L13.5 -23',
      ),
      1.2,
      FILLS.wood,
    ),
    drawTube(traceSails('M0 0L0 -52'), FILLS.darkWood, 2.2, 1.5),
    drawShape(traceCircle(HUB.x, HUB.y, 5), FILLS.gold, 1.8),
    drawTulips(
      [
        [-48, 117],
        [35, 121],
      ],
      FILLS.red,
    ),
    drawTulips(
      [
        [-35, 121],
        [48, 117],
      ],
      FILLS.gold,
    ),
  ];
}

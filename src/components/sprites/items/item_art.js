import {CROWN_IDS} from '../../../domain/decor_items';
import {CROWN_ART} from '../creatures/crowns';
import {FILLS} from '../drawing/fills';
import {
  drawDetail,
  drawLine,
  drawShaded,
  drawShadow,
  drawShape,
  mirrorLayers,
  transformLayers,
} from '../drawing/layers';
import {
  traceCircle,
  tracePair,
  traceSparkle,
  traceSymmetric,
} from '../drawing/paths';
import {drawFence} from './fence';
import {
  drawBalloons,
  drawPaperLantern,
  drawPinwheel,
  drawRoseArch,
} from './festival';
import {
  drawBench,
  drawBirdbath,
  drawMailbox,
  drawWateringCan,
} from './furniture';
import {
  drawBush,
  drawFlowerPot,
  drawPicnicBlanket,
  drawSteppingStones,
} from './ground_cover';
import {drawEmptyPhotoFrame} from './photo_frame';
import {selectView} from './views';

function drawCrownOnCushion(crownId, rotation) {
  const sparkles = drawShape(
    traceSparkle(-24, 15, 4.6) + traceSparkle(24, 9, 3.4),
    FILLS.paleYellow,
    1,
  );
  const drawCrown = angle =>
    transformLayers(CROWN_ART[crownId](), {y: 40, scale: 1.9, angle});
  return [
    drawShadow(0, 56, 26, 4),
    drawShaded(
      traceSymmetric('M0 35C14 35 23 37 26 45C24 54 14 56 0 56'),
      '#D9C6FA',
    ),
    drawLine('M-24 45.5Q0 54 24 45.5', 1.4, FILLS.paleYellow),
    drawDetail(
      tracePair('M26 45L29.5 53L24 53.5Z' + traceCircle(26, 45, 2)),
      FILLS.gold,
    ),
    selectView(rotation, {
      front: [drawCrown(0), sparkles],
      side: [drawCrown(8), sparkles],
      back: [drawCrown(0), mirrorLayers(sparkles)],
    }),
  ];
}

/** Each function takes a rotation in degrees; the fence's also connections. */
export const ITEM_ART = {
  fence: drawFence,
  photo_frame: drawEmptyPhotoFrame,
  bench: drawBench,
  flower_pot: drawFlowerPot,
  bush: drawBush,
  stepping_stones: drawSteppingStones,
  mailbox: drawMailbox,
  watering_can: drawWateringCan,
  birdbath: drawBirdbath,
  picnic_blanket: drawPicnicBlanket,
  paper_lantern: drawPaperLantern,
  balloons: drawBalloons,
  rose_arch: drawRoseArch,
  pinwheel: drawPinwheel,
  ...Object.fromEntries(
    CROWN_IDS.map(crownId => [
      crownId,
      rotation => drawCrownOnCushion(crownId, rotation),
    ]),
  ),
};

import {FILLS} from '../drawing/fills';
import {
  drawFlowers,
  drawLine,
  drawPatch,
  drawShadow,
  drawShape,
  drawTube,
  transformLayers,
} from '../drawing/layers';
import {
  traceFlower,
  tracePair,
  traceRect,
  traceScallop,
  traceStar,
} from '../drawing/paths';

const FRAME_WIDTH = 4;

const LANDSCAPE_WINDOW = {x: -24, y: 10, width: 48, height: 36};
const PORTRAIT_WINDOW = {x: -18, y: 7, width: 36, height: 42};

// The frame turns on its easel and carries its flower to the next corner,
// given as ratios of the window's size. The picture stays upright.
const FLOWER_CORNERS = {0: [0, 0], 90: [1, 0], 180: [1, 1], 270: [0, 1]};

/** Returns the rectangle that shows the photo, in canvas units. */
export function getPhotoWindow(rotation) {
  return rotation % 180 === 0 ? LANDSCAPE_WINDOW : PORTRAIT_WINDOW;
}

export function drawEasel(rotation) {
  const {x, y, width, height} = getPhotoWindow(rotation);
  return [
    drawShadow(0, 59.5, 22, 3.2),
    drawTube(tracePair('M1.5 4.5L15 58.5'), FILLS.darkWood, 2.8, 1.7),
    drawShape(
      traceRect(
        x - FRAME_WIDTH,
        y - FRAME_WIDTH,
        width + 2 * FRAME_WIDTH,
        height + 2 * FRAME_WIDTH,
        3,
      ),
      FILLS.wood,
      1.8,
    ),
  ];
}

function drawPlaceholderPicture(rotation) {
  const {x, y, width, height} = getPhotoWindow(rotation);
  const hills = [
    drawPatch('M0 0L10 0L10 10L0 10Z', '#CDEDFB'),
    drawPatch('M2 10Q6 4 10 6.5L10 10Z', FILLS.leaf),
    drawPatch('M0 7Q4 5.5 10 9.5L10 10L0 10Z', FILLS.paleLeaf),
  ];
  return [
    transformLayers(hills, {x, y, scaleX: width / 10, scaleY: height / 10}),
    drawPatch(traceStar(7, 21, 9, 10, 0.72), FILLS.gold),
    drawLine('M4.6 20L4.6 20.6M9.4 20L9.4 20.6M5.6 22.8Q7 24.2 8.4 22.8', 1.1),
    drawPatch(
      traceScallop(-9, 24, 7, 3.6, 6, 0.25) +
        traceFlower(-9, 41, 2.4) +
        traceFlower(-1, 43, 1.8),
      FILLS.white,
    ),
  ];
}

/** Draws the parts of the frame that overlap the picture. */
export function drawFrameTrim(rotation) {
  const {x, y, width, height} = getPhotoWindow(rotation);
  const [ratioX, ratioY] = FLOWER_CORNERS[rotation];
  return [
    drawLine(traceRect(x, y, width, height, 0.5), 1.3),
    drawFlowers([[x + ratioX * width, y + ratioY * height, 5.4]], FILLS.pink),
  ];
}

export function drawEmptyPhotoFrame(rotation) {
  return [
    drawEasel(rotation),
    drawPlaceholderPicture(rotation),
    drawFrameTrim(rotation),
  ];
}

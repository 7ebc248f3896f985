import {FILLS} from '../drawing/fills';
import {
  drawDetail,
  drawLine,
  drawPatch,
  drawShape,
  transformLayers,
} from '../drawing/layers';
import {
  traceDots,
  traceEllipse,
  tracePair,
  transformPath,
} from '../drawing/paths';

// Face parts are drawn about the point between the eyes.

const EYE_RADIUS_X = 2.3;
const EYE_RADIUS_Y = 2.8;
// Covers the antialiased edge of the open eye.
const EYELID_MARGIN = 0.7;

const MOUTHS = {
  smile: drawLine('M-2.2 2.6Q0 5 2.2 2.6'),
  wide: drawLine('M-5.5 6.5Q0 11.5 5.5 6.5'),
  open: drawShape(
    'M-2.5 2.4Q0 3 2.5 2.4C2.4 7 -2.4 7 -2.5 2.4Z',
    FILLS.tongue,
    1.2,
  ),
  muzzle: drawLine(
    'M-0.8 1.4L0.8 1.4L0 2.3ZM-3.2 3.6Q-1.4 5.6 0 2.8Q1.4 5.6 3.2 3.6',
    1.3,
  ),
  beak: drawDetail(
    'M-3.2 2Q0 -1 3.2 2Q1.5 5.2 0 5.4Q-1.5 5.2 -3.2 2Z',
    FILLS.orange,
  ),
  fangs: [
    drawPatch(tracePair('M0.9 4.2L2.5 7.2L3.7 3.4Z'), FILLS.white),
    drawLine('M-3.8 2.8Q0 5.4 3.8 2.8'),
  ],
};

function traceEyes(eyeOffset, margin = 0) {
  return tracePair(
    traceEllipse(eyeOffset, 0, EYE_RADIUS_X + margin, EYE_RADIUS_Y + margin),
  );
}

function drawBrows(eyeOffset) {
  const brow = 'M-3.2 -6.2C-3 -10 4 -10 6.8 -3.8C3 -4 -2.5 -4 -3.2 -6.2Z';
  return drawShape(
    tracePair(transformPath(brow, {x: eyeOffset})),
    FILLS.white,
    1.1,
  );
}

export function drawFace(
  {x, y, eyeOffset, mouth, cheekY = 4.6},
  hasBrows = false,
) {
  return transformLayers(
    [
      drawPatch(
        tracePair(traceEllipse(eyeOffset + 3.2, cheekY, 2.8, 1.8)),
        '#FF9FAB',
        0.9,
      ),
      drawPatch(traceEyes(eyeOffset), FILLS.ink),
      drawPatch(
        traceDots([-eyeOffset - 0.6, -1, 0.95], [eyeOffset - 0.6, -1, 0.95]),
        FILLS.white,
      ),
      MOUTHS[mouth],
      hasBrows && drawBrows(eyeOffset),
    ],
    {x, y},
  );
}

export function drawClosedEyes({x, y, eyeOffset}, skinColor) {
  const lash = transformPath('M-2.4 0Q0 2.6 2.4 0', {x: eyeOffset});
  return transformLayers(
    [
      drawPatch(traceEyes(eyeOffset, EYELID_MARGIN), skinColor),
      drawLine(tracePair(lash), 1.5, FILLS.ink),
    ],
    {x, y},
  );
}

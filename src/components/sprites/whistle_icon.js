import {memo} from 'react';
import {ACCESSORY_ART} from './creatures/accessories';
import {drawFace} from './creatures/face';
import {Canvas} from './drawing/canvas';
import {FILLS} from './drawing/fills';
import {
  drawDetail,
  drawLine,
  drawShadow,
  drawShape,
  drawTube,
  transformLayers,
} from './drawing/layers';
import {traceCircle} from './drawing/paths';

const ICON_UNIT_COUNT = 24;
const ICON_BODY =
  'M-9 9L4 9C7.3 9 10 11.7 10 15C10 18.3 7.3 21 4 21C0.7 21 -2 18.3 -2 15L-2 14.5L-9 13Q-10 12.8 -10 12L-10 10Q-10 9 -9 9Z';
const ICON_SOUND_LINES = 'M0 5L0 2.5M-4.5 5.5L-6 4M4.5 5.5L6 4';

export const WhistleIcon = memo(function WhistleIcon({size, color}) {
  const drawing = drawLine(
    ICON_BODY + ICON_SOUND_LINES + traceCircle(4, 15, 1.5),
    2,
    color,
  );
  return <Canvas size={size} unitCount={ICON_UNIT_COUNT} drawing={drawing} />;
});

export const WhistleSprite = memo(function WhistleSprite({size}) {
  const drawing = [
    drawShadow(2, 58, 22, 3.4),
    drawTube('M22 36C32 42 29 57 16 56C6 55 -6 52 -14 55', FILLS.red, 1.6, 1.2),
    drawShape(traceCircle(21.5, 34, 3.6), FILLS.stone, 1.6),
    drawShape(
      'M-25 22L6 22C26 22 26 51 6 51C-3 51 -9 44 -8.5 35L-25 32Q-27 31.5 -27 30L-27 24Q-27 22 -25 22Z',
      FILLS.gold,
    ),
    drawDetail('M-10 22L-10 26.5L-3 26.5L-3 22Z', FILLS.darkWood),
    drawLine('M-23.5 25.5L-14 25.5M11 26Q14.5 27 16.5 30', 1.6, FILLS.cream),
    drawFace({x: 6, y: 36.5, eyeOffset: 5.8, mouth: 'open'}),
    drawLine('M-6.5 16L-6.5 9M-13 17L-17 12M0 17L4 12', 2.2, FILLS.orange),
    transformLayers(ACCESSORY_ART.music(), {
      x: 18,
      y: 10,
      scale: 0.75,
      angle: 10,
    }),
  ];
  return <Canvas size={size} drawing={drawing} />;
});

import {FILLS} from '../drawing/fills';
import {
  drawLine,
  drawPatch,
  drawShaded,
  drawShape,
  drawTube,
  transformLayers,
} from '../drawing/layers';
import {
  traceCircle,
  traceEllipse,
  traceHeart,
  tracePair,
  traceSparkle,
  traceSymmetric,
} from '../drawing/paths';
import {drawTorso} from './parts';

function drawHoveringTorso(colors) {
  return transformLayers(drawTorso(colors), {
    origin: {x: 0, y: 44},
    y: -4,
    scale: 0.92,
  });
}

const bat = {
  palettes: [
    {main: '#BBA9E6', light: '#F1EAFF', accent: '#8672C2'},
    {main: '#A9B4CC', light: '#EEF2FA', accent: '#6F7C9E'},
    {main: '#FFF9F0', light: '#FFE9BF', accent: '#FFBE5C'},
    {main: '#DDAE8C', light: '#FCEBD9', accent: '#B0705F'},
  ],
  neck: {x: 0, y: 41, width: 21},
  face: {x: 0, y: 31.5, eyeOffset: 6.6, mouth: 'fangs'},
  crown: {x: 0, y: 21.5},
  hand: {x: -10, y: 49},
  drawBody: (colors, {isHatchling, isElder}) => [
    transformLayers(
      [
        drawShape(
          tracePair(
            'M6 40Q16 37 20 26C27 29 31 37 30.5 46Q26 41 23 48Q18 43 15 50Q11 46 6 48Z',
          ),
          colors.accent,
        ),
        isElder
          ? drawPatch(
              tracePair(traceSparkle(23, 37, 3.4) + traceSparkle(17.5, 42, 2)),
              FILLS.paleYellow,
            )
          : drawLine(
              tracePair('M20.5 31Q23.5 37 23 43M20.5 31Q19 39 16 45'),
              1.1,
              colors.main,
            ),
      ],
      {
        origin: {x: 0, y: 47},
        scaleX: isHatchling ? 1.15 : 1,
        scaleY: isElder ? 1.35 : 1,
      },
    ),
    drawShape(
      traceSymmetric(
        'M0 38C9 38 10 47 6.5 50Q7 54 4.5 54Q2.5 54 2 51.5L0 51.5',
      ),
      colors.main,
    ),
    drawPatch(traceHeart(0, 46.5, 4), colors.light),
  ],
  drawHead: ({main}) => [
    drawShape(tracePair('M3.5 22C5 14 10 9 16 7.5C20 14 19 23 13 29Z'), main),
    drawPatch(tracePair('M8 21Q10 15 14.8 12Q17 18 13 25Z'), FILLS.pink),
    drawShaded(traceEllipse(0, 31, 14.8, 11.5), main),
  ],
};

const dragon = {
  palettes: [
    {main: '#84D8BE', light: '#FFF6CF', accent: '#FF9F8A'},
    {main: '#FF9A8A', light: '#FFEFC9', accent: '#FFD04D'},
    {main: '#93BFF7', light: '#F3F8FF', accent: '#D2B3FA'},
    {main: '#FBF6FF', light: '#FFEBB0', accent: '#8ED5EE'},
  ],
  neck: {x: 0, y: 40, width: 22},
  face: {x: 0, y: 28, eyeOffset: 8, mouth: null},
  crown: {x: 0, y: 17.5},
  hand: {x: -11, y: 48},
  drawBody: (colors, {isHatchling}) => [
    transformLayers(
      drawShape(
        tracePair(
          'M7 41Q17 35 19 22Q28 25 30.5 36Q26 33 24.5 39.5Q20 37 18 43Q13 41 8 46Z',
        ),
        colors.accent,
      ),
      {origin: {x: 0, y: 44}, scale: isHatchling ? 1.15 : 1},
    ),
    drawShape('M6 44Q15 51 24 45C22 56 11 56 5 52Z', colors.main),
    drawHoveringTorso(colors),
  ],
  drawHead: ({main, light, accent}, {isHatchling, isElder}) => [
    isElder
      ? drawTube(
          tracePair('M9 18Q14 12 13.5 4.5M12.5 12Q18 12 20 7.5'),
          FILLS.gold,
          2.4,
          1.6,
        )
      : drawShape(
          tracePair(
            isHatchling
              ? 'M7 18Q8 13 12 12Q14 16 12 21Z'
              : 'M6.5 18Q10 14 12 7Q18 14 12.5 22Z',
          ),
          light,
          1.8,
        ),
    drawShape('M-4 17Q-2 12 0 10.5Q2 12 4 17Z', accent, 1.7),
    drawShaded(
      traceSymmetric('M0 15.5C9 15.5 14.5 20 15 27C19 37 10 41.5 0 41.5'),
      main,
    ),
    drawPatch(traceEllipse(0, 34.8, 7.5, 4.8), light),
    drawPatch(tracePair(traceCircle(2.4, 32.3, 0.7)), FILLS.ink),
    drawShape(
      'M-3 34.6Q0 35.4 3 34.6C2.6 39.2 -2.6 39.2 -3 34.6Z',
      FILLS.tongue,
      1.2,
    ),
  ],
};

export const CAVE_ANIMALS = {bat, dragon};

import {FILLS} from '../drawing/fills';
import {
  THIN_WIDTH,
  drawLine,
  drawPatch,
  drawShaded,
  drawShape,
  drawTube,
  transformLayers,
} from '../drawing/layers';
import {
  traceCircle,
  traceDots,
  traceEllipse,
  tracePair,
  traceRect,
  traceScallop,
  traceSymmetric,
  transformPath,
} from '../drawing/paths';
import {drawAntennae, drawTorso} from './parts';

const frog = {
  palettes: [
    {main: '#7FD08A', light: '#F4FBD9', accent: '#4F9F58'},
    {main: '#8CCFF0', light: '#EEFAFF', accent: '#5DB56B'},
    {main: '#FFDC6B', light: '#FFF9DF', accent: '#5DB56B'},
    {main: '#FFA48F', light: '#FFF0E2', accent: '#4F9F58'},
  ],
  neck: {x: 0, y: 45, width: 28},
  face: {x: 0, y: 28, eyeOffset: 10.5, mouth: 'wide', cheekY: 8},
  crown: {x: 0, y: 23, scale: 0.78},
  hand: {x: -15, y: 50},
  drawBody: ({main, light, accent}, {isHatchling, isElder}) => [
    isHatchling &&
      drawShape('M8 56C24 61 37 52 38 36C30 45 22 38 10 46Z', light),
    isElder && [
      drawTube('M21 52Q26 32 18 12', FILLS.paleLeaf, 1.6, THIN_WIDTH),
      drawShape(
        'M3 13C5 1 26 -1 30 14Q26 12 23 16Q19 12 15 15Q10 11 3 13Z',
        accent,
      ),
      drawLine('M17 5L11 10M17 5L18 11M17 5L24 10', 1.1, FILLS.paleLeaf),
    ],
    !isHatchling &&
      drawShape(tracePair('M9 48C17 40 25 47 18 54.5Q24 55 23 58L9 58Z'), main),
    drawShape(traceEllipse(0, 48.5, 12.5, 9), main),
    drawPatch(traceEllipse(0, 50.5, 7, 5.8), light),
    drawShape(
      tracePair('M5 51L5 55Q2 58 5.5 58L10 58Q12.5 57.5 10 55L10.8 51'),
      main,
      1.6,
    ),
  ],
  drawHead: ({main, light}) => [
    drawShape(
      traceSymmetric('M0 25.5L3.8 25.5C5 18 18 19 17.5 29C23 35 21 46 0 46'),
      main,
    ),
    drawPatch('M-15 41Q0 36.5 15 41Q10 45 0 45Q-10 45 -15 41Z', light),
  ],
};

const turtle = {
  palettes: [
    {main: '#EAF6C2', light: '#FFF1C2', accent: '#58AE7C'},
    {main: '#BDEBDD', light: '#FFF6DC', accent: '#62A5DE'},
    {main: '#FBE3A8', light: '#FFF6DC', accent: '#CB8A55'},
    {main: '#D5F0D0', light: '#FFF3F0', accent: '#F294AE'},
  ],
  neck: {x: -13, y: 47, width: 19},
  face: {x: -15, y: 38, eyeOffset: 5.8, mouth: 'smile', cheekY: 4},
  crown: {x: -15, y: 28},
  hand: {x: 14, y: 28},
  drawBody: ({main, light, accent}, {isElder, isHatchling}) =>
    transformLayers(
      [
        isElder && [
          drawTube('M8 29Q12 22 7 16', FILLS.darkWood, 2.6, 1.6),
          drawShape(traceScallop(7, 12, 11, 6.5, 7), FILLS.leaf, 1.8),
          drawPatch(
            traceDots([2, 12, 1.5], [8, 9.5, 1.5], [12, 13.5, 1.5]),
            FILLS.palePink,
          ),
        ],
        drawShape(
          `M22 43Q27 45 30 42Q31 50 22 51Z${traceRect(-8, 48, 8.5, 10, 3.8)}${traceRect(13, 48, 8.5, 10, 3.8)}`,
          main,
        ),
        drawShape('M-11 48C-11 20 25 20 25 48Z', accent),
        drawLine(
          'M4 34L12 34L15.5 40L12 46L4 46L0.5 40ZM4 34L2.5 30M12 34L14 30.5M15.5 40L22 40',
          1.5,
          light,
        ),
        drawShape(traceRect(-12, 46.5, 38.5, 5.5, 2.7), light),
      ],
      {origin: {x: -8, y: 58}, scale: isHatchling ? 1.15 : 1},
    ),
  drawHead: ({main}) => drawShaded(traceEllipse(-15, 37.5, 13.2, 11.5), main),
};

const snail = {
  palettes: [
    {main: '#FFF0C9', light: '#FFE0E6', accent: '#F79BB0'},
    {main: '#FFF0D9', light: '#FFE2AE', accent: '#EBA55B'},
    {main: '#EEF6FF', light: '#E6DCFF', accent: '#AE98EA'},
    {main: '#FFF6C9', light: '#D3F3F5', accent: '#68C3D4'},
  ],
  neck: {x: -14, y: 46, width: 20},
  face: {x: -14, y: 37, eyeOffset: 5.4, mouth: 'smile', cheekY: 4},
  crown: {x: -14, y: 27.5},
  hand: {x: 16, y: 49},
  drawBody: ({main, light, accent}, {isElder, isHatchling}) => [
    drawShape('M-23 42C-24 52 -22 58 -13 58L26 58Q32 57 26 53L-5 42Z', main),
    isElder && [
      drawShape(traceRect(4, 13, 15, 13), FILLS.cream, 1.7),
      drawShape(
        'M0.5 15L11.5 4.5L16 8.8L16 5.5L19.5 5.5L19.5 12L22.5 15Z',
        FILLS.red,
        1.7,
      ),
      drawShape(traceRect(9, 17, 5, 4.5), FILLS.gold, 1.1),
    ],
    transformLayers(
      [
        drawShaded(traceCircle(10, 38.5, 16), accent),
        drawLine(
          'M10 39C13 36 16 41 12 44C6 47 2 40 5.5 35C11 28 22 33 20.5 43',
          2.4,
          light,
        ),
      ],
      {origin: {x: 0, y: 54}, scale: isHatchling ? 1.1 : 1},
    ),
  ],
  drawHead: ({main, accent}) => [
    drawAntennae({x: -14, y: 25}, accent),
    drawShape('M-21.5 46C-31 39 -26 25.5 -14 25.5C-2 25.5 3 39 -6.5 46', main),
  ],
};

const AXOLOTL_GILLS = [
  [12, 27, 38],
  [15, 32, 72],
  [15, 37, 108],
];

const axolotl = {
  palettes: [
    {main: '#FFD6DF', light: '#FFF3F5', accent: '#FA86A6'},
    {main: '#C6E2FF', light: '#F1F8FF', accent: '#9A92EE'},
    {main: '#FFEDAD', light: '#FFFBE6', accent: '#FFA463'},
    {main: '#FCFAFF', light: '#DFF7F2', accent: '#5FCDC2'},
  ],
  neck: {x: 0, y: 44, width: 24},
  face: {x: 0, y: 34.5, eyeOffset: 9.2, mouth: 'open'},
  crown: {x: 0, y: 23.5},
  hand: {x: -12, y: 51},
  drawBody: colors => [
    drawShape('M7 56C18 61 29 55 29 44C23 48 17 44 9 49Z', colors.accent),
    drawPatch('M8 50Q18 52 26 48.5Q20 57 8 55Z', colors.main),
    drawTorso(colors),
  ],
  drawHead({main, accent}, {isHatchling, isElder}) {
    const gills = AXOLOTL_GILLS.map(([x, y, angle]) =>
      transformPath(
        isElder
          ? traceScallop(0, -8, 3.8, 8, 9, 0.2)
          : traceEllipse(0, -6.5, 2.9, 7.5),
        {x, y, angle, scaleY: isHatchling ? 0.75 : 1},
      ),
    );
    return [
      isElder &&
        drawShape(
          traceDots([-17, 8, 3.2], [-24, 12, 1.8], [18, 7, 2.3]),
          '#DDF5FF',
          1.1,
        ),
      drawShape(tracePair(gills.join('')), accent, 1.7),
      drawShaded(
        traceSymmetric('M0 22C11 22 18.5 27 18.5 35C18.5 43 10 45.5 0 45.5'),
        main,
      ),
      drawPatch(
        traceDots([0, 26, 1.3], [-3.4, 27.5, 0.9], [3.4, 27.5, 0.9]),
        accent,
        0.6,
      ),
    ];
  },
};

export const POND_ANIMALS = {frog, turtle, snail, axolotl};

import {FILLS} from '../drawing/fills';
import {
  drawDetail,
  drawFlowers,
  drawHighlight,
  drawLine,
  drawPatch,
  drawShaded,
  drawShape,
  drawTube,
  shadeColor,
  transformLayers,
} from '../drawing/layers';
import {
  traceCircle,
  traceDots,
  traceEllipse,
  traceLeaf,
  tracePair,
  traceRect,
  traceScallop,
  traceSymmetric,
  transformPath,
} from '../drawing/paths';
import {drawTorso} from './parts';

const RABBIT_EAR = 'M3 25C0 13 3 2.5 8.5 2.5C15 3 15.5 15 11 26Z';
const RABBIT_INNER_EAR = traceEllipse(8, 14, 2, 7, 5);

const rabbit = {
  palettes: [
    {main: '#FFDDE4', light: '#FFF6F7', accent: '#FFA3B8'},
    {main: '#FFFDF8', light: '#FFEBE6', accent: '#FFB5C2'},
    {main: '#EBC9A0', light: '#FFF4E0', accent: '#F5A39B'},
    {main: '#DAD3F2', light: '#F8F5FF', accent: '#F5AECB'},
  ],
  neck: {x: 0, y: 44, width: 24},
  face: {x: 0, y: 35, eyeOffset: 7.5, mouth: 'muzzle'},
  crown: {x: 0, y: 24},
  hand: {x: -12, y: 50},
  drawBody: colors => [
    drawShape(traceScallop(13.5, 53, 4.8, 4.6, 6), FILLS.white, 1.6),
    drawTorso(colors),
  ],
  drawHead({main, accent}, {isHatchling, isElder}) {
    const head = drawShaded(
      traceSymmetric('M0 21.5C10 21.5 15 27 16.5 34C18.5 42 10 45.5 0 45.5'),
      main,
    );
    if (isHatchling) {
      const earTransform = {origin: {x: 7, y: 26}, scaleY: 0.75, angle: 14};
      return [
        drawShape(tracePair(transformPath(RABBIT_EAR, earTransform)), main),
        drawPatch(
          tracePair(transformPath(RABBIT_INNER_EAR, earTransform)),
          accent,
        ),
        head,
      ];
    }
    return [
      drawShape(tracePair(RABBIT_EAR), main),
      drawPatch(tracePair(RABBIT_INNER_EAR), accent),
      isElder && drawShape('M5.5 4C11 -1 23 6 23 14C21 19 12 14 9 9', main),
      head,
      isElder && drawFlowers([[-15, 22, 5]], FILLS.white),
    ];
  },
};

const FOX_TAIL = 'M7 55C21 60 33 48 27 32C23 37 13 38 12 48Z';
const FOX_TAIL_TIP =
  'M27 32Q29.6 39 28.2 44.5L25 42L22.5 44L21.5 40.5L17.5 39Q23 35.5 27 32Z';

function drawFoxTail({main, light}, transform = {}) {
  return transformLayers(
    [drawShape(FOX_TAIL, main), drawDetail(FOX_TAIL_TIP, light)],
    {origin: {x: 0, y: 54}, ...transform},
  );
}

const fox = {
  palettes: [
    {main: '#FFAB5E', light: '#FFF8EA', accent: '#9A6244'},
    {main: '#FBF8F5', light: '#FFE3DC', accent: '#F0796E'},
    {main: '#F9D27C', light: '#FFFBEA', accent: '#E39A63'},
    {main: '#AFBDD9', light: '#F8FAFF', accent: '#6F7BA0'},
  ],
  neck: {x: 0, y: 44, width: 23},
  face: {x: 0, y: 33, eyeOffset: 7.5, mouth: 'muzzle', cheekY: 5.2},
  crown: {x: 0, y: 21.5},
  hand: {x: -12, y: 50},
  drawBody: (colors, {isElder}) => [
    isElder && [
      drawFoxTail(colors, {angle: -22, x: 8, y: -3}),
      drawFoxTail(colors, {scaleX: -1}),
    ],
    drawFoxTail(colors),
    drawTorso(colors),
  ],
  drawHead({main, light, accent}, {isHatchling}) {
    const head = traceSymmetric(
      'M0 19.5C8 19.5 14 22 16 29Q17.5 33 21 35.5C16 42 8 45 0 45',
    );
    return [
      transformLayers(
        [
          drawShape(tracePair('M4 22Q9 9 18 6Q21.5 18 15.5 30Z'), main),
          drawPatch(tracePair('M9 21Q12 14 16.2 11.5Q17.5 18 15 25Z'), accent),
        ],
        {origin: {x: 0, y: 28}, scaleY: isHatchling ? 0.8 : 1},
      ),
      drawPatch(head, main),
      drawPatch(
        traceSymmetric(
          'M0 33Q3 34 4 36.5Q9 38 13 35Q17 33.5 21 35.5C16 42 8 45 0 45',
        ),
        light,
      ),
      drawLine(head, 2),
    ];
  },
};

const cat = {
  palettes: [
    {main: '#FFE0A8', light: '#FFF8E7', accent: '#F0A452'},
    {main: '#CDD2DC', light: '#F7F8FB', accent: '#8F97AB'},
    {main: '#FFFCF5', light: '#FFE9D2', accent: '#F2A65E'},
    {main: '#A79BAE', light: '#F2ECF5', accent: '#766B82'},
  ],
  neck: {x: -6, y: 45, width: 23},
  face: {x: -6, y: 35, eyeOffset: 7.5, mouth: 'muzzle'},
  crown: {x: -6, y: 23},
  hand: {x: -15, y: 51},
  drawBody: ({main, accent}, {isElder}) => [
    isElder && drawTube('M15 42C22 35 13 29 18 21', accent, 4),
    drawTube('M19 46C30 44 22 33 27 28', accent, 4),
    drawShape(
      'M-14 42L8 38C19 37 23 43 22 51Q22 58 18 58Q14 58 14 54L12 54Q12 58 8.5 58Q5 58 5 54.5L1 54.5Q1 58 -2.5 58Q-6 58 -6 54.5Q-6.5 58 -10 58Q-15 58 -14 42Z',
      main,
    ),
    drawLine('M12 40.5L11.5 45M17 42L15.8 46', 2.4, accent),
  ],
  drawHead: ({main, accent}) =>
    transformLayers(
      [
        drawShape(tracePair('M4 23Q9 16 14.5 14Q17.5 21 16 30Z'), accent),
        drawPatch(tracePair('M9 22L13.5 18L14.5 26Z'), FILLS.palePink),
        drawShaded(
          traceSymmetric('M0 21.5C11 21.5 17.5 27 17.5 35C17.5 43 9 46 0 46'),
          main,
        ),
        drawLine(`M0 23.8L0 28${tracePair('M4.2 24.2L3.8 27')}`, 2.2, accent),
        drawLine(tracePair('M15 35.5L21 34.5M15 38.5L20.5 39.5'), 1.1),
      ],
      {x: -6},
    ),
};

const bear = {
  palettes: [
    {main: '#D3A070', light: '#FBE9CF', accent: '#F3C9A0'},
    {main: '#FBFAF6', light: '#E3EDF7', accent: '#F7C4CC'},
    {main: '#F5C66E', light: '#FFF4D6', accent: '#E09A55'},
    {main: '#F2B5BE', light: '#FFF0F0', accent: '#DE8798'},
  ],
  neck: {x: 0, y: 37.5, width: 28},
  face: {x: 0, y: 27.5, eyeOffset: 8.2, mouth: 'muzzle'},
  crown: {x: 0, y: 15.5},
  hand: {x: -15, y: 46},
  drawBody: ({main, light, accent}, {isElder}) => [
    isElder &&
      drawShape(
        traceSymmetric('M0 34L13 35Q24 42 27 55Q14 58 0 56'),
        FILLS.darkLeaf,
      ),
    drawShape(tracePair(traceEllipse(16, 43.5, 4, 6.2, -42)), main),
    drawShape(traceSymmetric('M0 33C11 33 16 41 16 49C16 56 8 57 0 57'), main),
    drawPatch(traceEllipse(0, 48, 8.5, 7), light),
    drawShape(tracePair(traceEllipse(12.5, 53, 5.2, 5.4)), main),
    drawPatch(
      tracePair(
        traceDots(
          [12.5, 54.3, 2.2],
          [10.3, 51.2, 0.9],
          [12.7, 50.3, 0.9],
          [15, 51.4, 0.9],
        ),
      ),
      shadeColor(accent),
    ),
  ],
  drawHead: ({main, light, accent}) => [
    drawShape(tracePair(traceCircle(13, 16, 5.8)), main),
    drawPatch(tracePair(traceCircle(13, 16, 2.9)), accent),
    drawShaded(
      traceSymmetric('M0 13.5C11 13.5 17.5 20 17.5 28C17.5 36 9 39.5 0 39.5'),
      main,
    ),
    drawPatch(traceEllipse(0, 31, 5.4, 4.4), light),
    drawPatch(traceEllipse(0, 28.9, 2, 1.4), FILLS.ink),
  ],
};

const hedgehog = {
  palettes: [
    {main: '#FFEFD6', light: '#DDB48A', accent: '#B5835A'},
    {main: '#FFF6EC', light: '#C9CFE0', accent: '#929BB8'},
    {main: '#FFF4E8', light: '#FFC9D2', accent: '#EE94A8'},
    {main: '#FFF7E0', light: '#FFDC8F', accent: '#EDAE4E'},
  ],
  neck: {x: -5, y: 51, width: 25},
  face: {x: -5, y: 42, eyeOffset: 6.8, mouth: 'muzzle'},
  crown: {x: -3, y: 25},
  hand: {x: -16, y: 51},
  drawBody: ({main}) =>
    drawShape(tracePair(traceEllipse(8, 55.5, 4.4, 2.8), -1), main),
  drawHead: ({main, light, accent}, {isHatchling, isElder}) => [
    drawShape(
      isHatchling
        ? 'M-16 51L-22 46L-20 41L-23 35L-17 32L-16 25L-9 26L-4 20L1 25L8 22L10 28L17 28L16 35L22 39L17 44L20 50Q8 58 -16 51Z'
        : 'M-17 52L-24 47L-21 42L-26 35L-19 32L-20 24L-12 24L-9 16L-2 21L4 14L8 21L17 18L17 26L26 26L23 33L30 37L24 42L29 48L22 50L23 55Q2 58 -17 52Z',
      accent,
    ),
    !isHatchling &&
      drawLine(
        'M8 28L11 25M15 34L19 32M17 41L21 40M15 48L19 49M0 26L1 23.5',
        1.8,
        light,
      ),
    drawShape(tracePair(traceCircle(6.5, 33, 3.4), -5), main, 1.6),
    drawShape(
      transformPath(traceSymmetric('M0 34C5 27 15 33 15 44C15 52 8 55 0 55'), {
        x: -5,
      }),
      main,
      1.6,
    ),
    isElder && [
      drawShape(
        'M19 15C25 11 29 18 25 24C22 28 19 26 18 26C12 26 9 14 19 15Z',
        FILLS.red,
        1.6,
      ),
      drawDetail(traceLeaf(19, 15, 7, 30), FILLS.leaf),
      drawHighlight(traceEllipse(15.6, 19, 1, 1.8, 15)),
    ],
  ],
};

const sheep = {
  palettes: [
    {main: '#FBDDC0', light: '#FFFDF6', accent: '#F0C36B'},
    {main: '#FFF3E4', light: '#FFD3E0', accent: '#F0C36B'},
    {main: '#FFF3E4', light: '#CFE5FB', accent: '#F5D07E'},
    {main: '#C9AC98', light: '#FFF2CF', accent: '#E8A868'},
  ],
  neck: {x: 0, y: 45, width: 21},
  face: {x: 0, y: 36.5, eyeOffset: 6, mouth: 'muzzle', cheekY: 4},
  crown: {x: 0, y: 20},
  hand: {x: -15, y: 49},
  drawBody: ({main, light}) => [
    drawShape(tracePair(traceRect(4.5, 48, 5.5, 10, 2.4)), shadeColor(main)),
    drawShaded(traceScallop(0, 37, 23.5, 17.5, 11), light),
  ],
  drawHead: ({main, light, accent}, {isHatchling, isElder}) => [
    drawShape(tracePair(traceEllipse(15.5, 36, 5.5, 2.9, 25)), main, 1.7),
    drawShape(traceEllipse(0, 35.5, 12.8, 11), main, 1.8),
    !isHatchling &&
      (isElder
        ? [
            drawShape(
              tracePair('M7 23C12 12 27 15 27 26C27 35 15 37 13 29Z'),
              accent,
            ),
            drawLine(tracePair('M13 26C14 19 23 21 22 27C21 30 17 29 18 26')),
          ]
        : drawShape(
            tracePair('M8 24C13 18 21 23 18 29C16 32 12 31 11 29Z'),
            accent,
            1.7,
          )),
    drawShape(traceScallop(0, 23.5, 12, 6.8, 7, 0.2), light, 1.8),
  ],
};

export const MAMMALS = {rabbit, fox, cat, bear, hedgehog, sheep};

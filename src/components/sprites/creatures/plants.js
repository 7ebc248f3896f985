import {FILLS} from '../drawing/fills';
import {
  drawDetail,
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
  traceFlower,
  traceLeaf,
  tracePair,
  traceRect,
  traceSymmetric,
} from '../drawing/paths';

const sprout = {
  palettes: [
    {main: '#D3F3DC', light: '#F3FFF4', accent: '#FFA9BF'},
    {main: '#FFFBF0', light: '#FFFFFF', accent: '#C2A6F5'},
    {main: '#FFBCC9', light: '#FFE9EE', accent: '#FFFFFF'},
    {main: '#FFD391', light: '#FFF0D4', accent: '#FF9388'},
  ],
  neck: {x: 0, y: 50, width: 31},
  face: {x: 0, y: 42, eyeOffset: 7, mouth: 'open'},
  crown: {x: 0, y: 30},
  hand: {x: -15, y: 49},
  drawBody: ({main}) =>
    drawShape(tracePair(traceRect(3.5, 49, 6.5, 9, 3)), shadeColor(main)),
  drawHead: ({main, light, accent}, {isHatchling, isElder}) => [
    drawTube(isElder ? 'M0 26L0 12' : 'M0 26L0 19', FILLS.leaf, 1.6, 1.6),
    drawShape(
      isHatchling
        ? traceLeaf(0, 20, 14, 50)
        : tracePair(traceLeaf(0.5, 21, 18, isElder ? 72 : 55)),
      FILLS.leaf,
    ),
    !isHatchling &&
      drawLine(
        tracePair(isElder ? 'M4 20L12 17.3' : 'M4 18.5L11 13.7'),
        1.2,
        FILLS.darkLeaf,
      ),
    isElder && [
      drawShape(traceFlower(0, 10, 8.6), accent, 1.7),
      drawDetail(traceCircle(0, 10, 2.7), FILLS.gold),
    ],
    drawShaded(traceSymmetric('M0 24C4 29 18 29 18 42C18 51 9 54 0 54'), main),
    drawPatch(traceEllipse(-9.5, 34.5, 3, 1.5, -35), light),
  ],
};

function drawSmallMushroom({main, accent}, transform) {
  return transformLayers(
    [
      drawShape(traceRect(-2.5, -7, 5, 7, 2), main, 1.6),
      drawShape(traceSymmetric('M0 -13C5 -13 8 -6 5 -5.5L0 -5.5'), accent, 1.6),
    ],
    transform,
  );
}

const mushroom = {
  palettes: [
    {main: '#FFF4DF', light: '#FFFDF6', accent: '#F47067'},
    {main: '#FFF1D9', light: '#F8E2BD', accent: '#C08A5C'},
    {main: '#FBF5FF', light: '#FFF6C9', accent: '#AB93EC'},
    {main: '#FFF9E8', light: '#F2FDFF', accent: '#66BCE6'},
  ],
  neck: {x: 0, y: 50.5, width: 26},
  face: {x: 0, y: 43, eyeOffset: 6, mouth: 'smile', cheekY: 4},
  crown: {x: 0, y: 14.5},
  hand: {x: -13, y: 50},
  drawBody: (colors, {isElder}) => [
    isElder &&
      drawSmallMushroom(colors, {x: 21, y: 58, angle: 10, scale: 1.15}),
    drawShape(tracePair(traceRect(3, 49, 6.5, 9, 3)), shadeColor(colors.main)),
  ],
  drawHead: (colors, {isHatchling, isElder}) => [
    isElder && drawSmallMushroom(colors, {x: 17, y: 19, angle: 35}),
    drawShaded(
      traceSymmetric('M0 28L10 28C12 36 14 42 13.5 47C13 53 7 54.5 0 54.5'),
      colors.main,
    ),
    transformLayers(
      [
        drawShaded(
          traceSymmetric('M0 12C13 12 24 20 25 28C25.5 34 12 33.5 0 33.5'),
          colors.accent,
        ),
        drawPatch(
          traceEllipse(-13, 22.5, 4.4, 3.4, -35) +
            traceEllipse(2, 18.5, 4.6, 3.2) +
            traceEllipse(15.5, 25, 3.6, 2.8, 35) +
            traceDots([-3, 27, 2], [7, 27.5, 1.3]),
          colors.light,
        ),
      ],
      isHatchling ? {scaleX: 0.8, scaleY: 1.1, origin: {x: 0, y: 12}} : {},
    ),
  ],
};

export const PLANTS = {sprout, mushroom};

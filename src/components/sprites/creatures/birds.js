import {FILLS} from '../drawing/fills';
import {
  drawDetail,
  drawLine,
  drawPatch,
  drawShaded,
  drawShape,
} from '../drawing/layers';
import {
  traceCircle,
  traceEllipse,
  tracePair,
  traceSymmetric,
  transformPath,
} from '../drawing/paths';
import {drawFeatheredWings} from './parts';

function drawBirdFeet() {
  return drawShape(
    tracePair(traceEllipse(6, 50.5, 2.6, 3.2, -15)),
    FILLS.orange,
    1.6,
  );
}

const chick = {
  palettes: [
    {main: '#FFE27A', light: '#FFF8D6', accent: '#F0695E'},
    {main: '#A9D8FA', light: '#F3FAFF', accent: '#FFD04D'},
    {main: '#FFFDF7', light: '#FFEFD0', accent: '#F0695E'},
    {main: '#FFC7CF', light: '#FFF3F0', accent: '#FFD04D'},
  ],
  neck: {x: 0, y: 42, width: 30},
  face: {x: 0, y: 32, eyeOffset: 7.2, mouth: 'beak'},
  crown: {x: 0, y: 21},
  hand: {x: -13, y: 47},
  drawBody: () => drawBirdFeet(),
  drawHead: ({main, light, accent}, {isHatchling, isElder}) => [
    drawFeatheredWings({x: 15, y: 34, scale: isHatchling ? 0.75 : 0.98}, light),
    isElder
      ? drawShape(
          'M-6 21C-13 13 -6 9 -3.5 13C-4 5 5 5 4 13C8 9 13 14 6 21Z',
          accent,
        )
      : drawShape('M-3 20C-8 15 -4 12 -1 16C-1 9 7 11 3 20Z', main, 1.8),
    drawShaded(
      traceSymmetric('M0 18.5C10 18.5 16.5 26 16.5 36C16.5 45 9 49.5 0 49.5'),
      main,
    ),
    drawPatch(traceEllipse(0, 44, 7.5, 4), light),
  ],
};

const owl = {
  palettes: [
    {main: '#C99A6E', light: '#FFF3DC', accent: '#A07350'},
    {main: '#EEF1F8', light: '#FFFFFF', accent: '#B4BFD6'},
    {main: '#A79FDD', light: '#F8F3FF', accent: '#7F76BD'},
    {main: '#F2B273', light: '#FFF7E3', accent: '#D6854F'},
  ],
  neck: {x: 0, y: 39, width: 31},
  face: {x: 0, y: 28.5, eyeOffset: 7, mouth: 'beak', skin: 'light'},
  crown: {x: 0, y: 17},
  hand: {x: -13, y: 48},
  drawBody: (_colors, {isElder}) =>
    isElder &&
    drawDetail(
      'M26 4C17 4 17 17 26 17Q29 17 30.5 14C24 15 22 8 26 4Z',
      FILLS.gold,
    ),
  drawHead: ({main, light, accent}, {isHatchling, isElder}) => [
    drawBirdFeet(),
    drawShape(
      tracePair(
        transformPath(
          'M13 28C20 26 28 29 30.5 36Q29 39 26 37.5Q26 43 21.5 41Q20 46 13 43Z',
          {
            origin: {x: 13, y: 38},
            scale: isHatchling ? 0.7 : 1,
          },
        ),
      ),
      accent,
    ),
    drawShape(
      traceSymmetric(
        isHatchling
          ? 'M0 16Q6 16 9 17L15 14.5L15 22C19 34 18 50 0 50'
          : 'M0 15.5Q5 15.5 8 16Q12 12 18 10Q18 17 15.5 22C19 34 17 50 0 50',
      ),
      main,
    ),
    drawPatch(
      traceSymmetric('M0 24C4 17 14.5 20 14.5 29C14.5 37 5 37.5 0 35.5') +
        traceEllipse(0, 43.5, 8.5, 5.2),
      light,
    ),
    drawLine(
      'M-5 41.5Q-3.5 43.5 -2 41.5M2 41.5Q3.5 43.5 5 41.5M-1.5 45Q0 47 1.5 45',
      1.2,
      accent,
    ),
    isElder &&
      drawLine(
        `${tracePair(traceCircle(7, 28.8, 4.8))}M-2.2 28Q0 26.5 2.2 28`,
        1.2,
        '#C98A1E',
      ),
  ],
};

export const BIRDS = {chick, owl};

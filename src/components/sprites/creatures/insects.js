import {FILLS} from '../drawing/fills';
import {
  drawLine,
  drawPatch,
  drawShaded,
  drawShape,
  transformLayers,
} from '../drawing/layers';
import {
  traceCircle,
  traceDots,
  traceEllipse,
  tracePair,
  traceScallop,
} from '../drawing/paths';
import {drawAntennae} from './parts';

const butterfly = {
  palettes: [
    {main: '#EADFFF', light: '#FFF3F8', accent: '#FFA9CB'},
    {main: '#FFF6E0', light: '#E3F6FF', accent: '#6FBDF5'},
    {main: '#FFF1D6', light: '#FFF3B8', accent: '#FFA74F'},
    {main: '#FFF0F3', light: '#FFF0B0', accent: '#B79CF0'},
  ],
  neck: {x: 0, y: 41, width: 17},
  face: {x: 0, y: 32.5, eyeOffset: 5.4, mouth: 'smile', cheekY: 4},
  crown: {x: 0, y: 23.5},
  hand: {x: -7, y: 49},
  drawBody: ({main, light, accent}, {isHatchling, isElder}) => [
    transformLayers(
      [
        drawShape(
          tracePair(
            isElder
              ? 'M4 37L22 35C29 39 27 45 24 47Q30 55 26 56Q23 56 20 50C12 54 5 48 4 37Z'
              : 'M4 37L19 35C28 40 25 52 16 51C9 50 5 45 4 37Z',
          ),
          light,
        ),
        drawShape(
          tracePair(
            isElder
              ? 'M5 32C9 18 20 9 29 10Q32 15 29.5 20Q32 25 28.5 29Q29 39 5 39Z'
              : 'M5 32C10 18 24 12 28.5 19C33 29 25 41 5 39Z',
          ),
          accent,
        ),
        drawPatch(
          tracePair(traceDots([21.5, 24.5, 4], [22.5, 32, 1.7], [17, 34, 1.3])),
          light,
        ),
        drawPatch(tracePair(traceCircle(17.5, 44.5, 2.8)), accent),
      ],
      {origin: {x: 0, y: 46}, scale: isHatchling ? 1.1 : 1},
    ),
    drawShape(traceEllipse(0, 45.5, 5.2, 7.5), main),
    drawLine('M-3 46Q0 47.5 3 46M-2 49.5Q0 50.5 2 49.5', 1.4, accent),
  ],
  drawHead: ({main}) => [
    drawAntennae({x: 0, y: 21}, FILLS.gold),
    drawShaded(traceEllipse(0, 32, 12.6, 10.6), main),
  ],
};

const bee = {
  palettes: [
    {main: '#FFD84F', light: '#E9F8FF', accent: '#7A5A43'},
    {main: '#FFB866', light: '#FFF8E3', accent: '#8A5A3C'},
    {main: '#A6DAF7', light: '#FFFFFF', accent: '#5A6A9E'},
    {main: '#FFCFDA', light: '#FFFAF0', accent: '#B06A7E'},
  ],
  neck: {x: -11, y: 45, width: 20},
  face: {x: -12, y: 36, eyeOffset: 6, mouth: 'open', cheekY: 4.2},
  crown: {x: -12, y: 25.5},
  hand: {x: 9, y: 52},
  drawBody: ({main, light, accent}, {isElder}) => [
    transformLayers(
      [
        drawShape(traceEllipse(17, 22, 5.5, 9, 42), light),
        drawShape(traceEllipse(7.5, 19, 6.5, 10.5, 8), light),
        drawLine('M7 26L8 16M15.5 24L19.5 19.5', 1.2, FILLS.water),
      ],
      {origin: {x: 7, y: 30}, scale: isElder ? 1.25 : 1},
    ),
    drawShape('M23 36L30.5 40L23 43.5Z', FILLS.cream, 1.7),
    drawShape(tracePair(traceEllipse(13, 51.5, 2, 2.8), 8), accent, 1.6),
    drawPatch(traceEllipse(7, 39.5, 18, 12), main),
    drawPatch(
      'M4 27.7L9.5 27.6Q14 39.5 9.5 51.4L4 51.3Q8.5 39.5 4 27.7ZM15 28.8L19.5 31Q23 39.5 19.5 48L15 50.2Q19 39.5 15 28.8Z',
      accent,
    ),
    drawLine(traceEllipse(7, 39.5, 18, 12), 2),
  ],
  drawHead: ({main}, {isElder}) => [
    isElder && drawShape(traceScallop(-8, 37, 18, 16.5, 11), FILLS.cream, 1.7),
    drawAntennae({x: -12, y: 23}, main),
    drawShaded(traceEllipse(-12, 35.5, 13.5, 12), main),
  ],
};

export const INSECTS = {butterfly, bee};

import {FILLS} from '../drawing/fills';
import {drawDetail, drawFlowers, drawPatch, drawShape} from '../drawing/layers';
import {
  traceCircle,
  traceDots,
  traceLeaf,
  tracePair,
  traceStar,
  traceSymmetric,
} from '../drawing/paths';

/** Each function draws a crown about the middle of its lower edge. */
export const CROWN_ART = {
  gold_crown: () => [
    drawDetail('M-7 -4C-8 -11 8 -11 7 -4Z', FILLS.red),
    drawDetail(
      traceSymmetric('M0 -10L4 -4.5L9.5 -8.5L8 0Q4 1.3 0 1.3'),
      FILLS.gold,
    ),
    drawShape(
      traceDots([0, -10.6, 1.7], [-9.6, -9, 1.6], [9.6, -9, 1.6]),
      FILLS.white,
      1.1,
    ),
    drawPatch('M0 -5.2L2 -2.6L0 0L-2 -2.6Z', FILLS.red),
    drawPatch(tracePair(traceCircle(5.2, -2, 1.1)), '#3F9BE0'),
  ],
  flower_crown: () => [
    drawShape(
      tracePair(traceLeaf(9, 0, 7, 105) + traceLeaf(6, -3, 7, 35)),
      FILLS.leaf,
      1.1,
    ),
    drawFlowers(
      [
        [-9.5, -0.5, 3.4],
        [9.5, -0.5, 3.4],
      ],
      FILLS.purple,
      FILLS.paleYellow,
    ),
    drawFlowers(
      [
        [-5.3, -2, 3.8],
        [5.3, -2, 3.8],
      ],
      FILLS.white,
    ),
    drawFlowers([[0, -3.2, 4.8]], '#FF8FAE', FILLS.paleYellow),
  ],
  star_crown: () => [
    drawDetail(
      traceSymmetric('M0 -7Q3 -2 8.5 -6L8.5 0Q4 1.3 0 1.3'),
      '#8E9BF2',
    ),
    drawShape(tracePair(traceStar(9, -6.5, 3.4)), FILLS.paleYellow, 1.1),
    drawShape(traceStar(0, -7.5, 5.4), FILLS.gold, 1.2),
    drawPatch(
      traceDots(
        [-5.5, -1.4, 0.9],
        [0, -0.8, 0.9],
        [5.5, -1.4, 0.9],
        [-1, -8.4, 0.9],
      ),
      FILLS.white,
    ),
  ],
};

import {mirrorLayers} from '../drawing/layers';

/** Selects the view of an upright object for a `rotation` in degrees. */
export function selectView(rotation, {front, side, back}) {
  if (rotation === 270) {
    return mirrorLayers(side);
  }
  return {0: front, 90: side, 180: back}[rotation];
}

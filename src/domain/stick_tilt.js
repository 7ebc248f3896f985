// Distances of the finger from where it touched the stick, in points.
const DEAD_ZONE_DISTANCE = 8;
export const FULL_TILT_DISTANCE = 48;

const SLOWEST_INTERVAL_MS = 400;
const AXES = {
  horizontal: {fastestIntervalMs: 35, fullTiltStepCount: 10},
  vertical: {fastestIntervalMs: 110, fullTiltStepCount: 3},
};

/**
 * @typedef {object} Tilt
 * @property {'horizontal' | 'vertical'} axis
 * @property {-1 | 1} direction
 * @property {number} amount Above 0, up to 1 at full tilt.
 */

/** @returns {?Tilt} Null inside the dead zone. */
export function getTilt(offsetX, offsetY) {
  const isHorizontal = Math.abs(offsetX) >= Math.abs(offsetY);
  const offset = isHorizontal ? offsetX : offsetY;
  const distance = Math.abs(offset) - DEAD_ZONE_DISTANCE;
  if (distance <= 0) {
    return null;
  }
  return {
    axis: isHorizontal ? 'horizontal' : 'vertical',
    direction: Math.sign(offset),
    amount: Math.min(1, distance / (FULL_TILT_DISTANCE - DEAD_ZONE_DISTANCE)),
  };
}

/** Returns the time between steps, which falls exponentially with the tilt. */
export function getStepIntervalMs({axis, amount}) {
  const ratio = AXES[axis].fastestIntervalMs / SLOWEST_INTERVAL_MS;
  return SLOWEST_INTERVAL_MS * ratio ** amount;
}

/** Returns the signed number of graphemes or lines that a tilt selects. */
export function getSelectedStepCount({axis, direction, amount}) {
  return direction * Math.ceil(amount * AXES[axis].fullTiltStepCount);
}

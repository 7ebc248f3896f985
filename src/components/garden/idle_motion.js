// Poses as functions of time in seconds. Offsets are fractions of the sprite's
// size, and small enough that a creature never leaves its own tile.

const STROLL_RANGE = 0.12;
const STROLL_PERIOD_S = 14;
const WOBBLE_PERIOD_S = 4;
const BLINK_PERIOD_S = 4.3;
const BLINK_DURATION_S = 0.14;

export function getWalkerPose(seconds) {
  'worklet';
  // Clipping the wave makes a rest at each end of the stroll.
  const angle = (2 * Math.PI * seconds) / STROLL_PERIOD_S;
  const position = Math.max(-1, Math.min(1, 2 * Math.sin(angle)));
  const step = Math.sin(position * 3 * Math.PI);
  return {
    x: STROLL_RANGE * position,
    y: -0.05 * Math.abs(step),
    degrees: 4 * step,
    stretch: 1 + 0.015 * Math.sin(2.2 * seconds),
    isHeadingRight: Math.cos(angle) > 0,
  };
}

export function getFlierPose(seconds) {
  'worklet';
  return {
    x: 0.06 * Math.sin(0.7 * seconds),
    y: -0.05 - 0.04 * Math.sin(2.4 * seconds),
    degrees: 3 * Math.cos(0.7 * seconds),
    stretch: 1,
    isHeadingRight: Math.cos(0.7 * seconds) > 0,
  };
}

export function getEggPose(seconds) {
  'worklet';
  const burst = Math.min(1, seconds % WOBBLE_PERIOD_S);
  return {
    x: 0,
    y: 0,
    degrees: 8 * Math.sin(burst * Math.PI) * Math.sin(burst * 5 * Math.PI),
    stretch: 1,
    isHeadingRight: false,
  };
}

export function isBlinking(seconds) {
  'worklet';
  return seconds % BLINK_PERIOD_S > BLINK_PERIOD_S - BLINK_DURATION_S;
}

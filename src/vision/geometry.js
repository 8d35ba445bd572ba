/** Helpers for {x, y} points in image coordinates, where y points down. */

export const getDistance = (from, to) => {
  'worklet';
  return Math.hypot(to.x - from.x, to.y - from.y);
};

/** Returns `from` at fraction 0 and `to` at fraction 1. */
export const interpolatePoint = (from, to, fraction) => {
  'worklet';
  return {
    x: from.x + (to.x - from.x) * fraction,
    y: from.y + (to.y - from.y) * fraction,
  };
};

/** Returns the clockwise angle from straight up to the line `from` → `to`. */
export const getTiltDeg = (from, to) => {
  'worklet';
  return (Math.atan2(to.x - from.x, from.y - to.y) * 180) / Math.PI;
};

export const clampValue = (value, min, max) => {
  'worklet';
  return Math.max(min, Math.min(max, value));
};

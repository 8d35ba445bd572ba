/**
 * A crop is a rotated square in frame pixels: {x, y} is its centre, and
 * {axisX, axisY} is the vector from its left edge to its right edge.
 */

// BlazePose is trained on crops of this size, relative to the body's radius.
const CROP_SIZE_IN_BODY_RADII = 2.5;

/** Returns the upright crop that letterboxes the whole frame. */
export const getFrameCrop = (frame) => {
  'worklet';
  return {
    x: frame.width / 2,
    y: frame.height / 2,
    axisX: Math.max(frame.width, frame.height),
    axisY: 0,
  };
};

/** Returns the crop centred on `hips`, rotated so that `top` is straight up. */
export const getBodyCrop = (hips, top) => {
  'worklet';
  return {
    x: hips.x,
    y: hips.y,
    axisX: (hips.y - top.y) * CROP_SIZE_IN_BODY_RADII,
    axisY: (top.x - hips.x) * CROP_SIZE_IN_BODY_RADII,
  };
};

/** Converts (u, v), each 0 to 1 across `crop`, to frame pixels. */
export const mapToFrame = (crop, u, v) => {
  'worklet';
  return {
    x: crop.x + (u - 0.5) * crop.axisX - (v - 0.5) * crop.axisY,
    y: crop.y + (u - 0.5) * crop.axisY + (v - 0.5) * crop.axisX,
  };
};

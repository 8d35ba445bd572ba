/**
 * A crop is a rotated square in frame pixels: {x, y} is its centre, and
 * {axisX, axisY} is the vector from its left edge to its right edge. With
 * isMirrored, the model sees the square flipped from left to right.
 */

// BlazePose is trained on crops of this size, relative to the body's radius.
const CROP_SIZE_IN_BODY_RADII = 2.5;
// The detector expects room for a standing body around a face. Without a margin
// it misses faces as large as a nearby sitter's, especially in a noisy frame.
const DETECTOR_CROP_SIZE_IN_FRAMES = 1.5;

/** Returns the detector's crop: the whole frame, upright, with a margin. */
export const getFrameCrop = (frame) => {
  'worklet';
  return {
    x: frame.width / 2,
    y: frame.height / 2,
    axisX: DETECTOR_CROP_SIZE_IN_FRAMES * Math.max(frame.width, frame.height),
    axisY: 0,
    isMirrored: false,
  };
};

/** Returns the crop centred on `hips`, rotated so that `top` is straight up. */
export const getBodyCrop = (hips, top, isMirrored) => {
  'worklet';
  return {
    x: hips.x,
    y: hips.y,
    axisX: (hips.y - top.y) * CROP_SIZE_IN_BODY_RADII,
    axisY: (top.x - hips.x) * CROP_SIZE_IN_BODY_RADII,
    isMirrored,
  };
};

/** Converts (u, v), each 0 to 1 across the model's input, to frame pixels. */
export const mapToFrame = (crop, u, v) => {
  'worklet';
  const rightward = crop.isMirrored ? 0.5 - u : u - 0.5;
  const downward = v - 0.5;
  return {
    x: crop.x + rightward * crop.axisX - downward * crop.axisY,
    y: crop.y + rightward * crop.axisY + downward * crop.axisX,
  };
};

/**
 * Returns how far `other` differs from `crop` in position, size and rotation, as
 * a fraction of the size of `crop`.
 */
export const getCropDifference = (crop, other) => {
  'worklet';
  const centerShiftPx = Math.hypot(other.x - crop.x, other.y - crop.y);
  const axisShiftPx = Math.hypot(
    other.axisX - crop.axisX,
    other.axisY - crop.axisY,
  );
  return (centerShiftPx + axisShiftPx) / Math.hypot(crop.axisX, crop.axisY);
};

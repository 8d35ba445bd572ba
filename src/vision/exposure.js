import {
  THUMBNAIL_CELL_COUNT,
  getFrameRegion,
  sampleThumbnail,
} from './thumbnail';

const TARGET_MEAN_BRIGHTNESS = 0.5;
// Stronger corrections would mostly amplify sensor noise.
const MAX_GAIN = 4;
const MIN_GAMMA = 0.6;

/**
 * Returns the brightness, 0 to 1, that the models get for each byte of `frame`.
 * The curve brightens a dim frame, in which the models lose dark clothes against
 * a dark chair, and leaves a well-lit frame almost unchanged.
 */
export const createToneCurve = (frame) => {
  'worklet';
  const cells = new Float32Array(THUMBNAIL_CELL_COUNT);
  const mean = sampleThumbnail(cells, frame, getFrameRegion(frame));
  const white = Math.max(255 / MAX_GAIN, Math.max.apply(null, cells));
  const brightness = Math.min(TARGET_MEAN_BRIGHTNESS, mean / white);
  const gamma = Math.max(
    MIN_GAMMA,
    Math.log(TARGET_MEAN_BRIGHTNESS) / Math.log(brightness),
  );
  const toneCurve = [];
  for (let byte = 0; byte <= 255; byte++) {
    toneCurve.push(Math.min(1, Math.pow(byte / white, gamma)));
  }
  return toneCurve;
};

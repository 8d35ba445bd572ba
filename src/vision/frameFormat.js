/** How often a source passes a frame to the tracker. */
export const FRAME_INTERVAL_MS = 250;

// Half of a 640×480 camera buffer. A seated body then spans about as many frame
// pixels as model input pixels, so the crop needs no interpolation.
const ANALYSIS_LONGER_SIDE_PX = 320;

/** Returns the size that a source scales a `width` × `height` frame to. */
export const getAnalysisSize = (width, height) => {
  'worklet';
  const scale = ANALYSIS_LONGER_SIDE_PX / Math.max(width, height);
  return {
    width: Math.max(1, Math.round(width * scale)),
    height: Math.max(1, Math.round(height * scale)),
  };
};

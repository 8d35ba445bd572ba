import {getAnalysisSize} from '../../vision';

// The clockwise rotation that makes a buffer upright on a portrait screen. A
// front camera usually reports landscape-right on iOS and landscape-left on
// Android.
const ROTATION_DEG_BY_ORIENTATION = {
  portrait: 0,
  'landscape-right': 90,
  'portrait-upside-down': 180,
  'landscape-left': 270,
};

/**
 * Converts a VisionCamera `frame` to upright, unmirrored RGB at the analysis
 * size. The next call to `resize` overwrites the returned pixels.
 */
export const readUprightPixels = (frame, resize) => {
  'worklet';
  const rotationDeg = ROTATION_DEG_BY_ORIENTATION[frame.orientation];
  const scale = getAnalysisSize(frame.width, frame.height);
  // The plugin crops, scales, rotates and mirrors, in that order.
  const pixels = resize(frame, {
    crop: {x: 0, y: 0, width: frame.width, height: frame.height},
    scale,
    rotation: `${rotationDeg}deg`,
    mirror: frame.isMirrored,
    // Not 'rgba': on Android its bytes are in the order A, B, G, R.
    pixelFormat: 'rgb',
    dataType: 'uint8',
  });
  const isSideways = rotationDeg % 180 !== 0;
  return {
    pixels,
    channelCount: 3,
    width: isSideways ? scale.height : scale.width,
    height: isSideways ? scale.width : scale.height,
  };
};

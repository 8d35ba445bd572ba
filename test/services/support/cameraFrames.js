import {mirrorImage, rotateImage} from './images';

// How far clockwise the scene lies in the buffer. VisionCamera's Frame.java and
// Orientation.swift both define `orientation` this way.
const SCENE_ROTATION_DEG = {
  portrait: 0,
  'landscape-left': 90,
  'portrait-upside-down': 180,
  'landscape-right': 270,
};

export const ANDROID_SENSOR = {
  orientation: 'landscape-left',
  isMirrored: false,
};
export const IOS_SENSOR = {orientation: 'landscape-right', isMirrored: true};
export const ALL_SENSORS = Object.keys(SCENE_ROTATION_DEG).flatMap(
  (orientation) => [
    {orientation, isMirrored: false},
    {orientation, isMirrored: true},
  ],
);

/** Returns the VisionCamera frame in which `sensor` delivers an upright scene. */
export const createCameraFrame = (scene, {orientation, isMirrored}) => {
  const nativeImage = rotateImage(
    isMirrored ? mirrorImage(scene) : scene,
    SCENE_ROTATION_DEG[orientation],
  );
  return {
    nativeImage,
    width: nativeImage.width,
    height: nativeImage.height,
    orientation,
    isMirrored,
    incrementRefCount: () => {},
    decrementRefCount: () => {},
  };
};

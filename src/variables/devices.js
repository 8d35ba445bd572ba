/** Each cue has its own tone and its own haptic pattern. */
export const CUE = {
  posture: 'posture',
  standUp: 'standUp',
  // Calibration has started or ended, or the camera has stopped.
  status: 'status',
};

/** Values of `error.code` passed to the PoseSource error callback. */
export const POSE_ERROR = {
  cameraInterrupted: 'camera_interrupted',
  detectorFailed: 'detector_failed',
};

const HIP = {x: 0.375, y: 0.75};
const TORSO_LENGTH = 0.3;
const NECK_LENGTH = 0.11;

/** The calibration that the default pose of createReading produces. */
export const SIMULATED_CALIBRATION = {
  neckBaselineDeg: 10,
  torsoBaselineDeg: 5,
  side: 'right',
  validFrameRatio: 1,
};

const projectPoint = (origin, length, angleDeg, side) => {
  const angleRad = (angleDeg * Math.PI) / 180;
  const forwardSign = side === 'right' ? 1 : -1;
  return {
    ...origin,
    x: origin.x + forwardSign * length * Math.sin(angleRad),
    y: origin.y - length * Math.cos(angleRad),
  };
};

/**
 * Builds a PoseReading from a pose. `neck` and `torso` are deviations in
 * degrees from SIMULATED_CALIBRATION.
 */
export const createReading = (pose = {}, timestamp = 0) => {
  const {neck = 0, torso = 0, side = 'right', invalidReason = null} = pose;
  const neckDeg = SIMULATED_CALIBRATION.neckBaselineDeg + neck;
  const torsoDeg = SIMULATED_CALIBRATION.torsoBaselineDeg + torso;
  const hip = {...HIP, confidence: invalidReason === 'nobody' ? 0 : 0.95};
  const shoulder = projectPoint(hip, TORSO_LENGTH, torsoDeg, side);
  const ear = projectPoint(shoulder, NECK_LENGTH, neckDeg, side);
  return {timestamp, landmarks: {ear, shoulder, hip}, side, invalidReason};
};

export const POSE = {
  upright: {},
  crane: {neck: 20},
  slouch: {torso: 16},
  slump: {neck: 24, torso: 18},
  nobody: {invalidReason: 'nobody'},
  standing: {invalidReason: 'standing'},
  otherSide: {side: 'left'},
};

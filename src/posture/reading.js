import {LANDMARK_NAMES} from './constants';

const MIN_CONFIDENCE = 0.5;

export const isLandmarkVisible = ({x, y, confidence}) =>
  confidence >= MIN_CONFIDENCE && x >= 0 && x <= 1 && y >= 0 && y <= 1;

/**
 * Returns null for a valid PoseReading. Otherwise returns the source's
 * invalidReason, or 'ear_hidden', 'shoulder_hidden' or 'hip_hidden'.
 */
export const getInvalidReason = ({invalidReason, landmarks}) => {
  if (invalidReason) {
    return invalidReason;
  }
  const hiddenName = LANDMARK_NAMES.find(
    (name) => !isLandmarkVisible(landmarks[name]),
  );
  return hiddenName ? `${hiddenName}_hidden` : null;
};

export const isValidReading = (reading) => getInvalidReason(reading) === null;

const getAngleFromVerticalDeg = (lowerPoint, upperPoint, side) => {
  const forwardSign = side === 'right' ? 1 : -1;
  const forward = forwardSign * (upperPoint.x - lowerPoint.x);
  const upward = lowerPoint.y - upperPoint.y;
  return (Math.atan2(forward, upward) * 180) / Math.PI;
};

/** Returns signed angles from vertical; forward is positive on either side. */
export const getAngles = ({landmarks: {ear, shoulder, hip}, side}) => ({
  neckDeg: getAngleFromVerticalDeg(shoulder, ear, side),
  torsoDeg: getAngleFromVerticalDeg(hip, shoulder, side),
});

/** Turns a pose into a PoseReading, and decides what makes it invalid. */
import {getDistance, getTiltDeg} from './geometry';
import {correctHipSlide} from './hip';

const MAX_SHOULDER_SPREAD_IN_TORSOS = 0.6;
const MAX_STANDING_THIGH_TILT_DEG = 28;
// The model often guesses that legs under a desk hang straight down, so only a
// knee that also shows in its heat map counts.
const MIN_STANDING_KNEE_CONFIDENCE = 0.7;
const MIN_STANDING_KNEE_PEAK = 0.45;
const MIN_SEATED_THIGH_TILT_DEG = 45;
const MIN_SIDEWAYS_TORSO_TILT_DEG = 65;
const MIN_INVERTED_TORSO_TILT_DEG = 120;

const convertToLandmark = ({x, y, visibility}, {width, height}) => {
  'worklet';
  const longerSidePx = Math.max(width, height);
  const isInFrame = x >= 0 && x < width && y >= 0 && y < height;
  return {
    x: x / longerSidePx,
    y: y / longerSidePx,
    confidence: isInFrame ? visibility : 0,
  };
};

/** A deep lean also lays the torso flat, but leaves the thigh horizontal. */
const isPhoneSideways = (torsoTiltDeg, thighTiltDeg) => {
  'worklet';
  const isThighHorizontal =
    thighTiltDeg > MIN_SEATED_THIGH_TILT_DEG &&
    thighTiltDeg < 180 - MIN_SEATED_THIGH_TILT_DEG;
  return (
    torsoTiltDeg >
    (isThighHorizontal
      ? MIN_INVERTED_TORSO_TILT_DEG
      : MIN_SIDEWAYS_TORSO_TILT_DEG)
  );
};

const findInvalidReason = (pose, frame) => {
  'worklet';
  const {shoulder, hip, knee, shoulderSpreadPx} = pose;
  const torsoTiltDeg = Math.abs(getTiltDeg(hip, shoulder));
  const thighTiltDeg = Math.abs(getTiltDeg(knee, hip));
  if (isPhoneSideways(torsoTiltDeg, thighTiltDeg)) {
    return 'phone_sideways';
  }
  if (
    thighTiltDeg < MAX_STANDING_THIGH_TILT_DEG &&
    knee.peak >= MIN_STANDING_KNEE_PEAK &&
    convertToLandmark(knee, frame).confidence >= MIN_STANDING_KNEE_CONFIDENCE
  ) {
    return 'standing';
  }
  const spreadInTorsos = shoulderSpreadPx / getDistance(hip, shoulder);
  return spreadInTorsos > MAX_SHOULDER_SPREAD_IN_TORSOS ? 'not_side_on' : null;
};

export const isSeatedPose = (pose, frame) => {
  'worklet';
  return findInvalidReason(pose, frame) === null;
};

/** Returns the PoseReading of `pose`, which is null when nobody is in view. */
export const createReading = (pose, frame) => {
  'worklet';
  if (pose === null) {
    const hidden = {x: 0, y: 0, confidence: 0};
    return {
      timestamp: frame.timestampMs,
      landmarks: {ear: hidden, shoulder: hidden, hip: hidden},
      side: 'right',
      invalidReason: 'nobody',
    };
  }
  return {
    timestamp: frame.timestampMs,
    landmarks: {
      ear: convertToLandmark(pose.ear, frame),
      shoulder: convertToLandmark(pose.shoulder, frame),
      hip: convertToLandmark(correctHipSlide(pose), frame),
    },
    side: pose.side,
    invalidReason: findInvalidReason(pose, frame),
  };
};

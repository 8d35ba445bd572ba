/** Turns a decoded pose into a PoseReading. */
import {getDistance, getTiltDeg, interpolatePoint} from './geometry';

const MAX_SHOULDER_SPREAD_IN_TORSOS = 0.6;
const MAX_STANDING_THIGH_TILT_DEG = 26;

export const createNobodyReading = (timestamp) => {
  'worklet';
  const hidden = {x: 0, y: 0, confidence: 0};
  return {
    timestamp,
    landmarks: {ear: hidden, shoulder: hidden, hip: hidden},
    side: 'right',
    invalidReason: 'nobody',
  };
};

export const createReading = (pose, frame) => {
  'worklet';
  const {left, right} = pose;
  const side = right.shoulder.depth < left.shoulder.depth ? 'right' : 'left';
  const longerSidePx = Math.max(frame.width, frame.height);
  const mergeSides = (name) => {
    const {x, y} = interpolatePoint(left[name], right[name], 0.5);
    const isInFrame = x >= 0 && x < frame.width && y >= 0 && y < frame.height;
    return {
      x: x / longerSidePx,
      y: y / longerSidePx,
      confidence: isInFrame ? pose[side][name].visibility : 0,
    };
  };
  const shoulder = mergeSides('shoulder');
  const hip = mergeSides('hip');
  const knee = mergeSides('knee');
  let invalidReason = null;
  if (
    knee.confidence >= 0.5 &&
    Math.abs(getTiltDeg(knee, hip)) < MAX_STANDING_THIGH_TILT_DEG
  ) {
    invalidReason = 'standing';
  } else if (
    getDistance(left.shoulder, right.shoulder) / longerSidePx >
    MAX_SHOULDER_SPREAD_IN_TORSOS * getDistance(hip, shoulder)
  ) {
    invalidReason = 'not_side_on';
  }
  return {
    timestamp: frame.timestampMs,
    landmarks: {ear: mergeSides('ear'), shoulder, hip},
    side,
    invalidReason,
  };
};

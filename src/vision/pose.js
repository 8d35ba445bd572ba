/** Reduces the model's two-sided skeleton to one side view. */
import {getDistance, interpolatePoint} from './geometry';

// The midpoint of both sides stays put when the body swivels. The far ear is
// behind the head, so the model only guesses it, and it counts less.
const NEAR_BODY_WEIGHT = 0.5;
const NEAR_EAR_WEIGHT = 0.75;

const mergeSides = (near, far, nearWeight) => {
  'worklet';
  const {x, y} = interpolatePoint(far, near, nearWeight);
  return {x, y, visibility: near.visibility, peak: (near.peak + far.peak) / 2};
};

const sumDepths = ({ear, shoulder, hip}) => {
  'worklet';
  return ear.depth + shoulder.depth + hip.depth;
};

/**
 * Returns the pose of `skeleton`, in frame pixels. Depth decides the near side,
 * because both sides get a visibility close to 1.
 */
export const createPose = ({left, right, nose, poseFlag, bodyRadiusPx}) => {
  'worklet';
  const isRightNear = sumDepths(right) < sumDepths(left);
  const near = isRightNear ? right : left;
  const far = isRightNear ? left : right;
  return {
    side: isRightNear ? 'right' : 'left',
    ear: mergeSides(near.ear, far.ear, NEAR_EAR_WEIGHT),
    shoulder: mergeSides(near.shoulder, far.shoulder, NEAR_BODY_WEIGHT),
    hip: mergeSides(near.hip, far.hip, NEAR_BODY_WEIGHT),
    knee: mergeSides(near.knee, far.knee, NEAR_BODY_WEIGHT),
    shoulderSpreadPx: getDistance(left.shoulder, right.shoulder),
    bodyRadiusPx,
    poseFlag,
    // Hair may cover the ear, or a hand the nose, so either one is enough.
    headScore: Math.max(nose.peak, near.ear.peak),
  };
};

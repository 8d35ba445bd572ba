/**
 * Steadies the hip, the least certain landmark: clothes, armrests and shadow
 * hide it. Nothing here remembers an earlier posture, so a new tracker converges
 * on the same angles as an old one, also if the user starts a session slouched.
 */
import {getBodyCrop} from './crop';
import {clampValue, getDistance, interpolatePoint} from './geometry';

const CROP_PULL_FRACTION = 0.5;
const SMOOTHING_TIME_CONSTANT_MS = 1000;
// 0.08 torso lengths at the hip are about 5° of torso angle.
const MAX_FORWARD_PULL_IN_TORSOS = 0.08;
// A stronger backward pull would flatten a baseline taken on the backrest.
const MAX_BACKWARD_PULL_IN_TORSOS = 0.02;
const MAX_LAG_IN_TORSOS = 0.08;
// The model's hip slides back by this share of the ear's lead over the shoulder.
const HIP_SLIDE_PER_EAR_LEAD = 0.15;

/**
 * Returns the crop for the next model run on `pose`.
 *
 * The model places a hidden hip near the crop's centre, so in a crop centred on
 * the last hip its errors add up from run to run. Pulling the centre towards the
 * point below the shoulder stops that drift: a hidden hip settles near upright,
 * which gives no prompt, and the model still finds a visible hip where it is.
 */
export const getTrackingCrop = ({shoulder, hip, side, bodyRadiusPx}) => {
  'worklet';
  const forwardSign = side === 'right' ? 1 : -1;
  const torsoPx = getDistance(hip, shoulder);
  const forwardPullPx = clampValue(
    CROP_PULL_FRACTION * forwardSign * (shoulder.x - hip.x),
    -MAX_BACKWARD_PULL_IN_TORSOS * torsoPx,
    MAX_FORWARD_PULL_IN_TORSOS * torsoPx,
  );
  const center = {x: hip.x + forwardSign * forwardPullPx, y: hip.y};
  const radiusInTorsos = bodyRadiusPx / getDistance(center, shoulder);
  const top = interpolatePoint(center, shoulder, radiusInTorsos);
  // The model reads a pose and its mirror image several degrees apart, so it is
  // always shown a body that faces right.
  return getBodyCrop(center, top, side === 'left');
};

/** Returns the hip of `pose` without the slide that a craned head causes. */
export const correctHipSlide = ({ear, shoulder, hip}) => {
  'worklet';
  return {...hip, x: hip.x + HIP_SLIDE_PER_EAR_LEAD * (ear.x - shoulder.x)};
};

/**
 * Returns `pose` with its hip low-pass filtered from `previousHip`, which is
 * `elapsedMs` old. The lag is limited, so a rolling chair is not read as a lean.
 */
export const smoothHip = (pose, previousHip, elapsedMs) => {
  'worklet';
  const {hip, shoulder} = pose;
  const maxLagPx = MAX_LAG_IN_TORSOS * getDistance(hip, shoulder);
  const lagFraction = Math.min(
    Math.exp(-elapsedMs / SMOOTHING_TIME_CONSTANT_MS),
    maxLagPx / getDistance(hip, previousHip),
  );
  return {
    ...pose,
    hip: {...hip, ...interpolatePoint(hip, previousHip, lagFraction)},
  };
};

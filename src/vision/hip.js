/**
 * Steadies the hip, the least certain landmark: clothes, armrests and shadow
 * hide it. Nothing here remembers an earlier posture, so a new tracker gives the
 * same angles as an old one, also for a user who starts a session slouched.
 */
import {getBodyCrop} from './crop';
import {clampValue, getDistance, interpolatePoint} from './geometry';

// The ear's lead is its distance ahead of the shoulder. It is 0.25 neck lengths
// at a neck angle of 15°, and the hip's error stops growing at about 40°.
const UPRIGHT_EAR_LEAD_IN_NECKS = 0.25;
const MAX_EXTRA_EAR_LEAD_IN_NECKS = 0.4;
const HIP_SLIDE_PER_EAR_LEAD = 0.35;

const SMOOTHING_TIME_CONSTANT_MS = 1000;
// About 5° of torso angle.
const MAX_LAG_IN_TORSOS = 0.08;

/**
 * Returns the crop for the next model run on `pose`.
 *
 * The model places a hidden hip near the crop's centre, but in line with the
 * head. When the head cranes forward the hip therefore slides back, and a crop
 * centred on it would make it slide further on each run. Centring the crop ahead
 * of the hip by one run's slide cancels that drift.
 */
export const getTrackingCrop = ({ear, shoulder, hip, side, bodyRadiusPx}) => {
  'worklet';
  const forwardSign = side === 'right' ? 1 : -1;
  const neckPx = getDistance(shoulder, ear);
  const extraLeadPx = clampValue(
    forwardSign * (ear.x - shoulder.x) - UPRIGHT_EAR_LEAD_IN_NECKS * neckPx,
    0,
    MAX_EXTRA_EAR_LEAD_IN_NECKS * neckPx,
  );
  const center = {
    x: hip.x + forwardSign * HIP_SLIDE_PER_EAR_LEAD * extraLeadPx,
    y: hip.y,
  };
  const radiusInTorsos = bodyRadiusPx / getDistance(center, shoulder);
  const top = interpolatePoint(center, shoulder, radiusInTorsos);
  // The model reads a pose and its mirror image several degrees apart, so it is
  // always shown a body that faces right.
  return getBodyCrop(center, top, side === 'left');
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

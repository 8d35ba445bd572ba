import {AREAS, AREA_STATUS, SECOND_MS} from './constants';
import {getAngles} from './reading';
import {getThresholdDeg} from './settings';
import {sumBy} from './statistics';

const SMOOTHING_WINDOW_MS = 1000;
const RECOVERY_MS = 1000;
// A deviation equal to the threshold is under it, despite floating-point error.
const THRESHOLD_TOLERANCE_DEG = 1e-6;

const GOOD_AREA = {
  status: AREA_STATUS.good,
  deviationDeg: 0,
  isOverThreshold: false,
  graceEndsAtMs: null,
  underSinceMs: null,
};

/** An assessment holds the smoothing window and each area's status. */
export const EMPTY_ASSESSMENT = {
  assessedAtMs: null,
  badSinceMs: null,
  samples: [],
  neck: GOOD_AREA,
  torso: GOOD_AREA,
};

const exceedsThreshold = (deviationDeg, thresholdDeg) =>
  deviationDeg > thresholdDeg + THRESHOLD_TOLERANCE_DEG;

export const hasBadArea = (assessment) =>
  AREAS.some((area) => assessment[area].status === AREA_STATUS.bad);

const updateAreaUnderThreshold = (areaState, atMs) => {
  const underSinceMs = areaState.underSinceMs ?? atMs;
  const hasRecovered =
    areaState.status === AREA_STATUS.good || atMs - underSinceMs >= RECOVERY_MS;
  return hasRecovered ? GOOD_AREA : {...areaState, underSinceMs};
};

const updateAreaOverThreshold = (areaState, atMs, {graceSeconds}) => {
  const graceEndsAtMs =
    areaState.graceEndsAtMs ?? atMs + graceSeconds * SECOND_MS;
  return {
    status: atMs >= graceEndsAtMs ? AREA_STATUS.bad : AREA_STATUS.grace,
    graceEndsAtMs,
    underSinceMs: null,
  };
};

/** Adds a valid reading of the calibrated side; returns the next assessment. */
export const assessReading = (
  assessment,
  reading,
  atMs,
  {settings, calibration},
) => {
  const samples = assessment.samples.filter(
    (sample) => atMs - sample.atMs < SMOOTHING_WINDOW_MS,
  );
  const {neckDeg, torsoDeg} = getAngles(reading);
  samples.push({
    atMs,
    neck: neckDeg - calibration.neckBaselineDeg,
    torso: torsoDeg - calibration.torsoBaselineDeg,
  });

  const next = {assessedAtMs: atMs, samples};
  for (const area of AREAS) {
    const meanDeg = sumBy(samples, (sample) => sample[area]) / samples.length;
    const deviationDeg = Math.max(0, meanDeg);
    const thresholdDeg = getThresholdDeg(area, settings);
    const isOverThreshold = exceedsThreshold(deviationDeg, thresholdDeg);
    const areaState = isOverThreshold
      ? updateAreaOverThreshold(assessment[area], atMs, settings)
      : updateAreaUnderThreshold(assessment[area], atMs);
    next[area] = {...areaState, deviationDeg, isOverThreshold};
  }
  next.badSinceMs = hasBadArea(next) ? (assessment.badSinceMs ?? atMs) : null;
  return next;
};

/** Returns what a gauge shows. The status is null before the first reading. */
export const getGaugeValue = (assessment, area) => {
  const {status, deviationDeg, isOverThreshold} = assessment[area];
  return {
    status: assessment.assessedAtMs === null ? null : status,
    // 12.4° over a threshold of 12° must not be shown as 12°.
    deviationDeg: isOverThreshold
      ? Math.ceil(deviationDeg - THRESHOLD_TOLERANCE_DEG)
      : Math.round(deviationDeg),
  };
};

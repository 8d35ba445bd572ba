import {getAngles, getInvalidReason, isValidReading} from './reading';
import {getMedian, isAtLeastHalf} from './statistics';

const MIN_VALID_FRAME_RATIO = 0.6;
// A camera that stalls during capture must not yield a baseline of one moment.
const MIN_CAPTURED_SPAN_MS = 3000;

export const CALIBRATION_PHASE = {
  waiting: 'waiting',
  countdown: 'countdown',
  capturing: 'capturing',
  finished: 'finished',
};

export const PHASE_DURATION_MS = {
  waiting: 15000,
  countdown: 3000,
  capturing: 5000,
};

const NEXT_PHASE = {
  waiting: CALIBRATION_PHASE.countdown,
  countdown: CALIBRATION_PHASE.capturing,
  capturing: CALIBRATION_PHASE.finished,
};

const getBaselineDeg = (anglesDeg) =>
  Math.round(getMedian(anglesDeg) * 100) / 100;

/**
 * Returns the median angles on the majority side, or null when fewer than 60%
 * of `readings` are valid.
 */
export const computeCalibration = (readings) => {
  const validReadings = readings.filter(isValidReading);
  const validFrameRatio = validReadings.length / readings.length;
  if (readings.length === 0 || validFrameRatio < MIN_VALID_FRAME_RATIO) {
    return null;
  }
  const isRightSide = (reading) => reading.side === 'right';
  const side = isAtLeastHalf(validReadings, isRightSide) ? 'right' : 'left';
  const angles = validReadings
    .filter((reading) => reading.side === side)
    .map(getAngles);
  return {
    neckBaselineDeg: getBaselineDeg(angles.map(({neckDeg}) => neckDeg)),
    torsoBaselineDeg: getBaselineDeg(angles.map(({torsoDeg}) => torsoDeg)),
    side,
    validFrameRatio,
  };
};

/** A run waits for the user to sit, counts down, then captures readings. */
export const createCalibrationRun = (nowMs) => ({
  phase: CALIBRATION_PHASE.waiting,
  phaseStartedAtMs: nowMs,
  phaseElapsedMs: 0,
  invalidReason: null,
  readings: [],
});

/** Advances `run` to `nowMs`. `reading` is undefined on a ticker update. */
export const updateCalibrationRun = (run, nowMs, reading) => {
  if (run.phase === CALIBRATION_PHASE.finished) {
    return run;
  }
  const next = {...run, phaseElapsedMs: nowMs - run.phaseStartedAtMs};
  if (reading) {
    next.invalidReason = getInvalidReason(reading);
  }
  const hasUserArrived =
    run.phase === CALIBRATION_PHASE.waiting && reading && !next.invalidReason;
  if (hasUserArrived || next.phaseElapsedMs >= PHASE_DURATION_MS[run.phase]) {
    next.phase = NEXT_PHASE[run.phase];
    next.phaseStartedAtMs = nowMs;
    next.phaseElapsedMs = 0;
  }
  if (reading && next.phase === CALIBRATION_PHASE.capturing) {
    next.readings = [...run.readings, reading];
  }
  return next;
};

/** Returns the calibration of a finished run, or null if the run failed. */
export const getCalibrationResult = ({readings}) =>
  readings.some(
    ({timestamp}) => timestamp - readings[0].timestamp >= MIN_CAPTURED_SPAN_MS,
  )
    ? computeCalibration(readings)
    : null;

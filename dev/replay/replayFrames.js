/** Runs frames through the real models and the app's rules, on their own clock. */
import {
  PHASE_DURATION_MS,
  computeCalibration,
} from '../../src/posture/calibration';
import {SECOND_MS} from '../../src/posture/constants';
import {createMonitor, updateMonitor} from '../../src/posture/monitor';
import {
  getAngles,
  getInvalidReason,
  isValidReading,
} from '../../src/posture/reading';
import {getSessionTotals} from '../../src/posture/session';
import {DEFAULT_SETTINGS} from '../../src/posture/settings';
import {CalibrationError} from './ReplayError';
import {trackFrames} from './trackFrames';

const roundAngle = (angleDeg) => Math.round(angleDeg * 100) / 100;

/** Returns {valid, side, neckDeg, torsoDeg}; the last three are null if invalid. */
export const describeReading = (reading) => {
  if (!isValidReading(reading)) {
    return {valid: false, side: null, neckDeg: null, torsoDeg: null};
  }
  const {neckDeg, torsoDeg} = getAngles(reading);
  return {
    valid: true,
    side: reading.side,
    neckDeg: roundAngle(neckDeg),
    torsoDeg: roundAngle(torsoDeg),
  };
};

/** Runs a session from `startMs` to the last reading. Returns {monitor, prompts}. */
export const monitorReadings = (readings, startMs, config) => {
  let monitor = createMonitor(startMs);
  const prompts = [];
  for (const reading of readings.filter(
    ({timestamp}) => timestamp >= startMs,
  )) {
    const nowMs = reading.timestamp;
    const update = updateMonitor(
      monitor,
      {type: 'reading', nowMs, reading},
      config,
    );
    monitor = update.monitor;
    const prompt = update.outcomes.find(({type}) => type === 'prompt');
    if (prompt) {
      prompts.push({t: nowMs / SECOND_MS, areas: prompt.areas});
    }
  }
  const endInput = {type: 'end', nowMs: monitor.clockMs};
  return {monitor: updateMonitor(monitor, endInput, config).monitor, prompts};
};

const describeCalibrationFailure = (readings, {fromMs, toMs}) => {
  const reasons = readings.map(getInvalidReason).filter(Boolean);
  const cause =
    readings.length === 0
      ? 'the video has no frame in that range'
      : `${reasons.length} of ${readings.length} frames are invalid (${[...new Set(reasons)].join(', ')})`;
  return `calibration on ${fromMs / SECOND_MS}-${toMs / SECOND_MS} s failed: ${cause}`;
};

/**
 * Calibrates on `calibrationRange` ({fromMs, toMs}), monitors the frames after
 * it, and resolves to the report that `npm run replay` prints for a video. If
 * calibration fails, it rejects with a CalibrationError.
 */
export const replayFrames = async (
  frames,
  models,
  {
    calibrationRange,
    graceSeconds = DEFAULT_SETTINGS.graceSeconds,
    canSkip = true,
  },
) => {
  const {fromMs, toMs} = calibrationRange;
  // As in the app, no frame is skipped from the countdown's start to the capture's end.
  const canSkipAt = (atMs) =>
    canSkip && (atMs < fromMs - PHASE_DURATION_MS.countdown || atMs >= toMs);
  const {readings, modelRuns} = await trackFrames(frames, models, canSkipAt);

  const calibrationReadings = readings.filter(
    ({timestamp}) => timestamp >= fromMs && timestamp < toMs,
  );
  const calibration = computeCalibration(calibrationReadings);
  const report = {
    calibration,
    session: null,
    prompts: [],
    readings: readings.map((reading) => ({
      t: reading.timestamp / SECOND_MS,
      ...describeReading(reading),
    })),
    modelRuns,
  };
  if (!calibration) {
    const message = describeCalibrationFailure(
      calibrationReadings,
      calibrationRange,
    );
    throw new CalibrationError(message, report);
  }
  const {monitor, prompts} = monitorReadings(readings, toMs, {
    settings: {...DEFAULT_SETTINGS, graceSeconds},
    calibration,
  });
  return {...report, session: getSessionTotals(monitor), prompts};
};

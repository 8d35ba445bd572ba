import {SECOND_MS} from '../../src/posture/constants';
import {createMonitor, updateMonitor} from '../../src/posture/monitor';
import {
  createCheckpoint,
  getSessionTotals,
  restoreMonitor,
} from '../../src/posture/session';
import {DEFAULT_SETTINGS} from '../../src/posture/settings';
import {SIMULATED_CALIBRATION, createReading} from './readings';

/** Runs scripted readings through the app's rules on a virtual clock. */
export const createSessionSimulator = ({settings, rateHz = 4} = {}) => {
  const config = {
    settings: {...DEFAULT_SETTINGS, ...settings},
    calibration: SIMULATED_CALIBRATION,
  };
  const outcomes = [];
  let monitor = createMonitor(0);
  let nowMs = 0;

  const sendInput = (input) => {
    const result = updateMonitor(monitor, {...input, nowMs}, config);
    monitor = result.monitor;
    for (const outcome of result.outcomes) {
      outcomes.push({...outcome, atSec: monitor.elapsedMs / SECOND_MS});
    }
  };

  /** `pose` is a pose, or a function from the frame index to a pose. */
  const feedPose = (pose, durationSec) => {
    const frameCount = Math.round(durationSec * rateHz);
    for (let index = 0; index < frameCount; index++) {
      const framePose = typeof pose === 'function' ? pose(index) : pose;
      sendInput({type: 'reading', reading: createReading(framePose, nowMs)});
      nowMs += SECOND_MS / rateHz;
    }
  };

  /** Lets time pass with no reading. */
  const advanceClock = (durationSec) => {
    nowMs += durationSec * SECOND_MS;
    sendInput({type: 'tick'});
  };

  const restartProcess = () => {
    monitor = restoreMonitor(createCheckpoint({}, monitor, nowMs), nowMs);
  };

  return {
    sendInput,
    restartProcess,
    feedPose,
    advanceClock,
    getMonitor: () => monitor,
    getTotals: () => getSessionTotals(monitor),
    getOutcomes: (type) => outcomes.filter((outcome) => outcome.type === type),
  };
};

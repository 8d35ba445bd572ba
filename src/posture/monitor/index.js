import {END_REASON, EVENT_KIND, SESSION_STATE} from '../constants';
import {
  INITIAL_STAND_UP,
  PROMPTED_STAND_UP,
  SNOOZED_STAND_UP,
  isStandUpDue,
} from '../standUp';
import {advanceTime} from './advanceTime';
import {applyReading} from './applyReading';
import {isCameraRequired} from './state';
import {endMonitor, logEvent, pauseMonitor, resumeMonitor} from './transitions';

export {createMonitor, isCameraRequired} from './state';

const applyCommand = (draft, input) => {
  switch (input.type) {
    case 'pause':
      pauseMonitor(draft, input.state);
      break;
    case 'cameraFault':
      pauseMonitor(draft, SESSION_STATE.pausedSystem);
      break;
    case 'resume':
      resumeMonitor(draft);
      break;
    case 'snoozeStandUp':
      draft.standUp = SNOOZED_STAND_UP;
      break;
    case 'completeStandUp':
      draft.standUp = INITIAL_STAND_UP;
      break;
    case 'end':
      endMonitor(draft, END_REASON.user);
      break;
  }
};

/**
 * The session's state machine. Returns {monitor, outcomes} and leaves its
 * arguments unchanged. `config` is {settings, calibration}.
 *
 * Each `input` has the monotonic time `nowMs` and one of these types:
 *   reading {reading}  A PoseReading.
 *   tick               Only checks the deadlines.
 *   gap {gapMs}        Time that the monotonic clock did not measure, spent in
 *                      the background or with the process dead.
 *   pause {state}, cameraFault, resume, snoozeStandUp, completeStandUp, end
 *
 * An outcome is {type: 'prompt', areas}, {type: 'standUp'} or
 * {type: 'cameraFault'}.
 */
export const updateMonitor = (monitor, input, config) => {
  if (monitor.state === SESSION_STATE.ended) {
    return {monitor, outcomes: []};
  }
  const clockMs = Math.max(monitor.clockMs, Math.round(input.nowMs));
  const draft = {...monitor, clockMs};
  const durationMs =
    input.type === 'gap' ? input.gapMs : clockMs - monitor.clockMs;
  advanceTime(draft, durationMs, config.settings);
  if (draft.state === SESSION_STATE.ended) {
    return {monitor: draft, outcomes: []};
  }

  applyCommand(draft, input);
  const outcomes =
    input.type === 'reading' && isCameraRequired(draft)
      ? applyReading(draft, input.reading, config)
      : [];

  const isSeated = draft.state === SESSION_STATE.monitoring && !draft.absence;
  if (isSeated && isStandUpDue(draft.standUp, config.settings)) {
    draft.standUp = PROMPTED_STAND_UP;
    logEvent(draft, EVENT_KIND.standUp);
    outcomes.push({type: 'standUp'});
  }

  const hasStopped =
    isCameraRequired(monitor) && draft.state === SESSION_STATE.pausedSystem;
  if (hasStopped && input.type !== 'pause') {
    outcomes.push({type: 'cameraFault'});
  }
  return {monitor: draft, outcomes};
};

import {END_REASON, HOUR_MS, MINUTE_MS, SESSION_STATE} from '../constants';
import {INITIAL_STAND_UP} from '../standUp';
import {isUnreliable} from '../visibility';
import {isCameraRequired} from './state';
import {endMonitor, markUserAbsent, pauseMonitor} from './transitions';

export const DROPOUT_TIMEOUT_MS = 3000;
export const LONG_ABSENCE_MS = 2 * MINUTE_MS;
const CAMERA_TIMEOUT_MS = 15000;
const SESSION_TIMEOUT_MS = 4 * HOUR_MS;

const countTimeUntil = (draft, targetMs) => {
  const durationMs = targetMs - draft.elapsedMs;
  draft.elapsedMs = targetMs;
  if (draft.state === SESSION_STATE.pausedAway) {
    draft.awayMs += durationMs;
  } else if (!isCameraRequired(draft)) {
    draft.pausedMs += durationMs;
  } else if (!draft.absence && !isUnreliable(draft.visibility)) {
    const seatedMs = draft.standUp.seatedMs + durationMs;
    draft.standUp = {...draft.standUp, seatedMs};
  }
};

/**
 * Moves `draft` forward by `durationMs`. Each timeout takes effect at its own
 * deadline, so the result does not depend on how often this is called.
 */
export const advanceTime = (draft, durationMs, settings) => {
  const targetMs = draft.elapsedMs + Math.max(0, Math.round(durationMs));

  const absentAtMs = draft.visibility.lastValidAtMs + DROPOUT_TIMEOUT_MS;
  if (!draft.absence && absentAtMs <= targetMs) {
    countTimeUntil(draft, absentAtMs);
    markUserAbsent(draft, settings);
  }

  const cameraFaultAtMs = draft.visibility.lastReadingAtMs + CAMERA_TIMEOUT_MS;
  if (isCameraRequired(draft) && cameraFaultAtMs <= targetMs) {
    countTimeUntil(draft, cameraFaultAtMs);
    pauseMonitor(draft, SESSION_STATE.pausedSystem);
  }

  countTimeUntil(draft, targetMs);

  const absenceMs = draft.absence ? targetMs - draft.absence.startedAtMs : 0;
  if (absenceMs >= LONG_ABSENCE_MS) {
    draft.standUp = INITIAL_STAND_UP;
  }
  if (absenceMs > SESSION_TIMEOUT_MS) {
    endMonitor(draft, END_REASON.timeout);
  }
};

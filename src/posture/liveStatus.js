import {MINUTE_MS, SESSION_STATE} from './constants';
import {isCameraRequired} from './monitor';
import {isMostlyValid, isUnreliable} from './visibility';

const PERSISTENT_BAD_MS = 3 * MINUTE_MS;

/** Returns the status chip's value: monitoring, away, paused or noPerson. */
export const getLiveStatus = (monitor) => {
  if (monitor.state === SESSION_STATE.pausedAway) {
    return 'away';
  }
  if (monitor.state !== SESSION_STATE.monitoring) {
    return 'paused';
  }
  const {absence, visibility} = monitor;
  const isUntracked =
    absence || visibility.hasSideChanged || isUnreliable(visibility);
  return isUntracked ? 'noPerson' : 'monitoring';
};

/** Returns why readings are invalid, or null. Isolated dropouts give null. */
export const getSustainedInvalidReason = (monitor) =>
  isCameraRequired(monitor) && !isMostlyValid(monitor.visibility)
    ? monitor.visibility.invalidReason
    : null;

/** Whether the readings suggest that the phone or the chair has moved. */
export const shouldOfferRecalibration = (monitor) => {
  const {state, visibility, assessment, elapsedMs} = monitor;
  const badMs = elapsedMs - (assessment.badSinceMs ?? elapsedMs);
  return (
    state === SESSION_STATE.monitoring &&
    (visibility.hasSideChanged || badMs >= PERSISTENT_BAD_MS)
  );
};

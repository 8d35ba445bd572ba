import {getInvalidReason} from './reading';
import {isAtLeastHalf} from './statistics';

const RECENT_WINDOW_MS = 2000;
const RETURN_DURATION_MS = 2000;
const RETURN_MAX_GAP_MS = 1000;
const SIDE_CHANGE_MS = 3000;
// A dropout of almost 3 s, plus the 1 s that refills half of the recent window.
const UNRELIABLE_TIMEOUT_MS = 4000;

/** Visibility records how reliably, and from which side, the user is seen. */
export const createVisibility = (atMs) => ({
  recentReadings: [],
  lastReadingAtMs: atMs,
  lastValidAtMs: atMs,
  lastMostlyValidAtMs: atMs,
  validSinceMs: atMs,
  invalidReason: null,
  otherSideSinceMs: null,
  hasSideChanged: false,
});

export const isMostlyValid = ({recentReadings}) =>
  isAtLeastHalf(recentReadings, (recent) => recent.isValid);

/** Records one reading, valid or not, and returns the next visibility. */
export const recordReading = (visibility, reading, atMs, calibratedSide) => {
  const invalidReason = getInvalidReason(reading);
  const isCalibratedSide = reading.side === calibratedSide;
  const recentReadings = visibility.recentReadings.filter(
    (recent) => atMs - recent.atMs < RECENT_WINDOW_MS,
  );
  recentReadings.push({atMs, isValid: !invalidReason, isCalibratedSide});

  const next = {
    ...visibility,
    recentReadings,
    invalidReason,
    lastReadingAtMs: atMs,
  };
  if (invalidReason) {
    return next;
  }

  next.lastValidAtMs = atMs;
  if (isMostlyValid(next)) {
    next.lastMostlyValidAtMs = atMs;
  }
  if (atMs - visibility.lastValidAtMs > RETURN_MAX_GAP_MS) {
    next.validSinceMs = atMs;
  }

  // The majority decides, so a stray label is ignored in both directions.
  const isMajorityCalibratedSide = isAtLeastHalf(
    recentReadings.filter((recent) => recent.isValid),
    (recent) => recent.isCalibratedSide,
  );
  if (isCalibratedSide && isMajorityCalibratedSide) {
    next.otherSideSinceMs = null;
    next.hasSideChanged = false;
  } else if (!isCalibratedSide) {
    next.otherSideSinceMs = visibility.otherSideSinceMs ?? atMs;
    next.hasSideChanged = atMs - next.otherSideSinceMs >= SIDE_CHANGE_MS;
  }
  return next;
};

/** Whether the last reading's angles are comparable with the baseline. */
export const isLastReadingUsable = ({invalidReason, otherSideSinceMs}) =>
  invalidReason === null && otherSideSinceMs === null;

/** Whether valid readings have been too sparse to trust for over 4 s. */
export const isUnreliable = ({lastReadingAtMs, lastMostlyValidAtMs}) =>
  lastReadingAtMs - lastMostlyValidAtMs > UNRELIABLE_TIMEOUT_MS;

export const hasUserReturned = (visibility) =>
  visibility.invalidReason === null &&
  visibility.lastValidAtMs - visibility.validSinceMs >= RETURN_DURATION_MS &&
  isMostlyValid(visibility);

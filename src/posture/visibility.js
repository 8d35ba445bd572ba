import {getInvalidReason} from './reading';
import {isAtLeastHalf} from './statistics';

const RECENT_WINDOW_MS = 2000;
const RETURN_DURATION_MS = 2000;
const RETURN_MAX_GAP_MS = 1000;
const SIDE_CHANGE_MS = 3000;

/** Visibility records how reliably, and from which side, the user is seen. */
export const createVisibility = (atMs) => ({
  recentReadings: [],
  lastReadingAtMs: atMs,
  lastValidAtMs: atMs,
  validSinceMs: atMs,
  invalidReason: null,
  otherSideSinceMs: null,
  hasSideChanged: false,
});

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

export const isMostlyValid = ({recentReadings}) =>
  isAtLeastHalf(recentReadings, (recent) => recent.isValid);

export const hasUserReturned = (visibility) =>
  visibility.invalidReason === null &&
  visibility.lastValidAtMs - visibility.validSinceMs >= RETURN_DURATION_MS &&
  isMostlyValid(visibility);

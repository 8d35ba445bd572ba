import {getTotalSec} from '../session';
import {sumBy} from '../statistics';

const SECONDS_PRECISION_LIMIT_SEC = 600;

export const getNotMeasuredSec = (session) =>
  Math.max(
    0,
    getTotalSec(session) -
      session.trackedSec -
      session.awaySec -
      session.pausedSec,
  );

/**
 * Returns the session's durations as displayed: in seconds, each a multiple of
 * `unitSec`. The largest remainder method makes the parts sum to the total.
 */
export const roundDurations = (session) => {
  const totalSec = getTotalSec(session);
  const unitSec = totalSec < SECONDS_PRECISION_LIMIT_SEC ? 1 : 60;
  const roundDown = (seconds) => Math.floor(seconds / unitSec) * unitSec;

  const parts = Object.entries({
    notMeasuredSec: getNotMeasuredSec(session),
    pausedSec: session.pausedSec,
    awaySec: session.awaySec,
    trackedSec: session.trackedSec,
  }).map(([name, seconds]) => ({
    name,
    floorSec: roundDown(seconds),
    // An unscored session must not appear to have a full tracked minute.
    remainderSec:
      name === 'trackedSec' && session.score === null ? -1 : seconds % unitSec,
  }));
  const spareSec = roundDown(totalSec) - sumBy(parts, (part) => part.floorSec);
  const rounded = Object.fromEntries(
    parts
      .sort((a, b) => b.remainderSec - a.remainderSec)
      .map(({name, floorSec}, rank) => [
        name,
        rank * unitSec < spareSec ? floorSec + unitSec : floorSec,
      ]),
  );

  // A subset never exceeds its superset, and equals it when the two are equal.
  const roundSubset = (seconds, supersetSec, roundedSupersetSec) =>
    seconds === supersetSec
      ? roundedSupersetSec
      : Math.min(roundDown(seconds + unitSec / 2), roundedSupersetSec);
  const goodSec = roundSubset(
    session.goodSec,
    session.trackedSec,
    rounded.trackedSec,
  );
  const streakSec = roundSubset(
    session.longestGoodStreakSec,
    session.goodSec,
    goodSec,
  );

  return {
    ...rounded,
    unitSec,
    totalSec: roundDown(totalSec),
    goodSec,
    streakSec,
  };
};

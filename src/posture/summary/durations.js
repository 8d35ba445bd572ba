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
  const headlineSec = session.trackedSec > 0 ? session.trackedSec : totalSec;
  const unitSec = headlineSec < SECONDS_PRECISION_LIMIT_SEC ? 1 : 60;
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

  // Scaled with the tracked time, so that their ratio agrees with the score.
  const scale =
    session.trackedSec > 0 ? rounded.trackedSec / session.trackedSec : 0;
  const roundTrackedShare = (seconds) =>
    roundDown(seconds * scale + unitSec / 2);

  return {
    ...rounded,
    unitSec,
    totalSec: roundDown(totalSec),
    goodSec: roundTrackedShare(session.goodSec),
    streakSec: roundTrackedShare(session.longestGoodStreakSec),
  };
};

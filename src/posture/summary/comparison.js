import moment from 'moment';
import {computeScore, sumTrackedTime} from '../score';
import {sortNewestFirst} from '../session';

export const COMPARISON_DAY_COUNT = 14;
const MIN_TRACKED_SEC = 600;
const MIN_SESSION_COUNT = 3;
const MAX_SESSION_COUNT = 7;
const MIN_DIFFERENCE_POINTS = 5;

const isComparable = ({trackedSec}) => trackedSec >= MIN_TRACKED_SEC;

/**
 * Compares `session` with those before it. Returns {kind, recentScore}, where
 * kind is close, above or below, or null when there is too little to compare.
 */
export const compareWithRecentSessions = (session, otherSessions) => {
  const untilMs = Date.parse(session.startedAt);
  const fromMs = moment(untilMs)
    .subtract(COMPARISON_DAY_COUNT, 'days')
    .valueOf();
  const recentSessions = sortNewestFirst(
    otherSessions.filter(isComparable).filter(({startedAt}) => {
      const startedAtMs = Date.parse(startedAt);
      return startedAtMs >= fromMs && startedAtMs < untilMs;
    }),
  ).slice(0, MAX_SESSION_COUNT);
  if (!isComparable(session) || recentSessions.length < MIN_SESSION_COUNT) {
    return null;
  }

  const recentScore = computeScore(sumTrackedTime(recentSessions));
  if (Math.abs(session.score - recentScore) < MIN_DIFFERENCE_POINTS) {
    return {kind: 'close', recentScore};
  }
  return {kind: session.score > recentScore ? 'above' : 'below', recentScore};
};

import moment from 'moment';
import {computeScore, sumTrackedTime} from './score';

const CHART_DAY_COUNT = 14;

/**
 * Returns the score of the local calendar day that contains `timeMs`, or null.
 * A session belongs to its start date, and is weighted by its tracked time.
 */
export const computeDayScore = (sessions, timeMs) => {
  const startMs = moment(timeMs).startOf('day').valueOf();
  const endMs = moment(timeMs).endOf('day').valueOf();
  const daySessions = sessions.filter(({startedAt}) => {
    const startedAtMs = Date.parse(startedAt);
    return startedAtMs >= startMs && startedAtMs <= endMs;
  });
  return computeScore(sumTrackedTime(daySessions));
};

/** Returns {date, score} for the 14 days that end on `todayMs`, oldest first. */
export const computeDailyScores = (sessions, todayMs) =>
  Array.from({length: CHART_DAY_COUNT}, (_, index) => {
    const day = moment(todayMs).subtract(CHART_DAY_COUNT - 1 - index, 'days');
    return {
      date: day.format('YYYY-MM-DD'),
      score: computeDayScore(sessions, day.valueOf()),
    };
  });

import moment from 'moment';
import {computeScore} from './score';
import {sumBy} from './statistics';

export const CHART_DAY_COUNT = 14;

/**
 * Returns {date, score} for the 14 local calendar days that end on `todayMs`,
 * oldest first. A session belongs to its start date, and a day's score weights
 * its sessions by tracked time. A day with too little tracked time scores null.
 */
export const computeDailyScores = (sessions, todayMs) =>
  Array.from({length: CHART_DAY_COUNT}, (_, index) => {
    const day = moment(todayMs).subtract(CHART_DAY_COUNT - 1 - index, 'days');
    const startMs = day.clone().startOf('day').valueOf();
    const endMs = day.clone().endOf('day').valueOf();
    const daySessions = sessions.filter(({startedAt}) => {
      const startedAtMs = Date.parse(startedAt);
      return startedAtMs >= startMs && startedAtMs <= endMs;
    });
    return {
      date: day.format('YYYY-MM-DD'),
      score: computeScore({
        goodSec: sumBy(daySessions, ({goodSec}) => goodSec),
        trackedSec: sumBy(daySessions, ({trackedSec}) => trackedSec),
      }),
    };
  });

import {listAbsences, summarizeTimeAway} from './absences';
import {buildChart, listMinutes} from './chart';
import {compareWithRecentSessions} from './comparison';
import {roundDurations} from './durations';
import {selectObservation} from './observation';

/**
 * Returns everything that the Summary screen says about an ended session.
 *
 * `details` is the session's {buckets, events}, or null if they cannot be read;
 * `chart` and `timeAway` are then null. `otherSessions` may hold any sessions:
 * only those that started before this one are used.
 */
export const buildSummary = (session, details, otherSessions) => {
  const durations = roundDurations(session);
  const minutes = details && listMinutes(session, details);
  const absences = details && listAbsences(session, details.events);
  return {
    startMs: Date.parse(session.startedAt),
    endMs: Date.parse(session.endedAt),
    endReason: session.endReason,
    score: session.score,
    neckAlerts: session.neckAlerts,
    torsoAlerts: session.torsoAlerts,
    standUpPrompts: session.standUpPrompts,
    durations,
    comparison: compareWithRecentSessions(session, otherSessions),
    observation: selectObservation({session, durations, minutes}),
    timeAway: details && summarizeTimeAway(absences, durations),
    chart: details && buildChart(minutes, absences),
  };
};

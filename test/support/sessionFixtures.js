import {runSessionScript} from '../../dev/simulation/sessionScript';
import {DEFAULT_START_WALL_MS} from '../../dev/simulation/simulatedPhone';
import {computeScore} from '../../src/posture/score';
import {sumBy} from '../../src/posture/statistics';
import {buildSummary} from '../../src/posture/summary';
import {expandTimeline, getIsoTimeAt} from '../../src/posture/timeline';

export const DAY_MS = 86400000;

/** Runs a script that starts on Tuesday 12 January 2027 at 9:02. */
export const createScriptedEntry = (steps, options) =>
  runSessionScript(steps, {startedAt: DEFAULT_START_WALL_MS, ...options});

/**
 * Builds a fully tracked entry with exact figures. Each run is
 * [minuteCount, goodPercent]; `fields` override those of the Session record.
 */
export const createExactEntry = (
  runs,
  {startedAtMs = DEFAULT_START_WALL_MS, ...fields} = {},
) => {
  const buckets = runs
    .flatMap(([minuteCount, percent]) => Array(minuteCount).fill(percent))
    .map((percent, minuteIndex) => [minuteIndex, 60000, 600 * percent]);
  const time = {
    trackedSec: buckets.length * 60,
    goodSec: sumBy(buckets, ([, , goodMs]) => goodMs) / 1000,
  };
  const {session} = createScriptedEntry([], {startedAt: startedAtMs});
  return {
    session: {
      ...session,
      ...time,
      endedAt: getIsoTimeAt(session, buckets.length * 60000),
      score: computeScore(time),
      neckAlerts: 1,
      ...fields,
    },
    timeline: {buckets, events: []},
  };
};

export const summarizeEntry = ({session, timeline}, otherSessions = []) =>
  buildSummary(session, expandTimeline(session, timeline), otherSessions);

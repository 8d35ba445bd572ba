import {AREAS, END_REASON, MINUTE_MS} from '../constants';
import {computeGoodPercent, sumTrackedTime} from '../score';
import {getTotalSec} from '../session';
import {getNotMeasuredSec} from './durations';

const MAX_NOT_MEASURED_SHARE = 0.2;
const MIN_OBSERVED_TRACKED_SEC = 600;
const LOW_SCORE = 20;

const NO_VIEW = {maxTrackedSec: 5, minUnpausedSec: 30};
const TREND = {minTotalSec: 1800, minThirdTrackedSec: 300, minPoints: 15};
const DOMINANT_AREA = {minAlertCount: 5, minShare: 0.75};
const STEADIEST = {
  minTotalSec: 3600,
  windowMinutes: 30,
  minTrackedShare: 0.8,
  minPoints: 5,
};

const getUnpausedSec = (session) => getTotalSec(session) - session.pausedSec;
const countAlerts = ({neckAlerts, torsoAlerts}) => neckAlerts + torsoAlerts;

// A timed-out session is dated to the start of its absence, so it looks short.
const observeNoView = ({session}) =>
  session.trackedSec < NO_VIEW.maxTrackedSec &&
  (session.endReason === END_REASON.timeout ||
    getUnpausedSec(session) >= NO_VIEW.minUnpausedSec)
    ? {kind: 'noView'}
    : null;

const observeNotMeasured = ({session, durations}) =>
  durations.notMeasuredSec > 0 &&
  getNotMeasuredSec(session) > MAX_NOT_MEASURED_SHARE * getUnpausedSec(session)
    ? {kind: 'notMeasured', durationSec: durations.notMeasuredSec}
    : null;

const observeLowScore = ({session}) =>
  session.trackedSec >= MIN_OBSERVED_TRACKED_SEC && session.score < LOW_SCORE
    ? {kind: 'lowScore'}
    : null;

const observeNoAlerts = ({session}) =>
  session.trackedSec >= MIN_OBSERVED_TRACKED_SEC && countAlerts(session) === 0
    ? {kind: 'noAlerts'}
    : null;

const observeTrend = ({session, minutes}) => {
  if (!minutes || getTotalSec(session) < TREND.minTotalSec) {
    return null;
  }
  const thirdLength = Math.round(minutes.length / 3);
  const thirds = [
    sumTrackedTime(minutes.slice(0, thirdLength)),
    sumTrackedTime(minutes.slice(-thirdLength)),
  ];
  if (thirds.some(({trackedSec}) => trackedSec < TREND.minThirdTrackedSec)) {
    return null;
  }
  const [earlyPercent, latePercent] = thirds.map(computeGoodPercent);
  return Math.abs(earlyPercent - latePercent) >= TREND.minPoints
    ? {kind: 'trend', earlyPercent, latePercent}
    : null;
};

const observeDominantArea = ({session}) => {
  const alertCount = countAlerts(session);
  const area = AREAS.find(
    (name) => session[`${name}Alerts`] >= DOMINANT_AREA.minShare * alertCount,
  );
  return area && alertCount >= DOMINANT_AREA.minAlertCount
    ? {kind: 'dominantArea', area}
    : null;
};

const observeSteadiestWindow = ({session, minutes}) => {
  const {minTotalSec, windowMinutes, minTrackedShare, minPoints} = STEADIEST;
  if (!minutes || getTotalSec(session) < minTotalSec) {
    return null;
  }
  const wholeMinuteCount = Math.floor(getTotalSec(session) / 60);
  let best = null;
  for (let index = 0; index + windowMinutes <= wholeMinuteCount; index++) {
    const time = sumTrackedTime(minutes.slice(index, index + windowMinutes));
    const goodShare = time.goodSec / time.trackedSec;
    const isTracked = time.trackedSec >= minTrackedShare * windowMinutes * 60;
    if (isTracked && (!best || goodShare > best.goodShare)) {
      best = {time, goodShare, startMs: minutes[index].startMs};
    }
  }
  if (!best || computeGoodPercent(best.time) - session.score < minPoints) {
    return null;
  }
  const endMs = best.startMs + windowMinutes * MINUTE_MS;
  return {kind: 'steadiest', startMs: best.startMs, endMs};
};

const RULES_IN_PRIORITY_ORDER = [
  observeNoView,
  observeNotMeasured,
  observeLowScore,
  observeNoAlerts,
  observeTrend,
  observeDominantArea,
  observeSteadiestWindow,
];

/**
 * Returns the first observation that applies, as {kind, ...figures}, or null.
 * `input` is {session, durations, minutes}; `minutes` is null without buckets.
 */
export const selectObservation = (input) => {
  for (const observe of RULES_IN_PRIORITY_ORDER) {
    const observation = observe(input);
    if (observation) {
      return observation;
    }
  }
  return null;
};

import {EVENT_KIND, SECOND_MS, SESSION_STATE} from './constants';
import {createMonitor} from './monitor';
import {pauseMonitor} from './monitor/transitions';
import {computeScore} from './score';
import {createBucketLog, getIsoTimeAt, listBuckets} from './timeline';

const countEvents = ({events}, kind) =>
  events.filter(([, eventKind]) => eventKind === kind).length;

const convertToMs = (seconds) => Math.round(seconds * SECOND_MS);

/** Returns the fields of the Session record that the monitor measures. */
export const getSessionTotals = (monitor) => {
  const trackedSec = monitor.trackedMs / SECOND_MS;
  const goodSec = monitor.goodMs / SECOND_MS;
  return {
    state: monitor.state,
    trackedSec,
    goodSec,
    awaySec: monitor.awayMs / SECOND_MS,
    pausedSec: monitor.pausedMs / SECOND_MS,
    neckAlerts: countEvents(monitor, EVENT_KIND.neckAlert),
    torsoAlerts: countEvents(monitor, EVENT_KIND.torsoAlert),
    standUpPrompts: countEvents(monitor, EVENT_KIND.standUp),
    longestGoodStreakSec: monitor.longestStreakMs / SECOND_MS,
    score: computeScore({goodSec, trackedSec}),
  };
};

/** Returns {session, timeline}: the Session record with its buckets and events. */
export const createSessionEntry = (
  {id, calibrationId, startedAt},
  monitor,
) => ({
  session: {
    id,
    calibrationId,
    startedAt,
    endedAt:
      monitor.state === SESSION_STATE.ended
        ? getIsoTimeAt({startedAt}, monitor.elapsedMs)
        : null,
    endReason: monitor.endReason,
    ...getSessionTotals(monitor),
  },
  timeline: {buckets: listBuckets(monitor.bucketLog), events: monitor.events},
});

/** Returns what restoreMonitor needs to continue an open session. */
export const createCheckpoint = (identity, monitor, wallMs) => ({
  ...createSessionEntry(identity, monitor),
  lastSeenAt: new Date(wallMs).toISOString(),
  elapsedMs: monitor.elapsedMs,
  absence: monitor.absence,
  standUp: monitor.standUp,
});

/** Returns the monitor as of `checkpoint`, in the state paused_system. */
export const restoreMonitor = (checkpoint, nowMs) => {
  const {session, timeline, elapsedMs, absence, standUp} = checkpoint;
  const monitor = {
    ...createMonitor(nowMs),
    state: session.state,
    elapsedMs,
    trackedMs: convertToMs(session.trackedSec),
    goodMs: convertToMs(session.goodSec),
    awayMs: convertToMs(session.awaySec),
    pausedMs: convertToMs(session.pausedSec),
    longestStreakMs: convertToMs(session.longestGoodStreakSec),
    bucketLog: createBucketLog(timeline.buckets),
    events: timeline.events,
    standUp,
    absence,
    wasInterrupted: true,
  };
  pauseMonitor(monitor, SESSION_STATE.pausedSystem);
  return monitor;
};

/** Returns an ended session's length, pauses included. */
export const getTotalSec = ({startedAt, endedAt}) =>
  (Date.parse(endedAt) - Date.parse(startedAt)) / SECOND_MS;

export const sortNewestFirst = (sessions) =>
  [...sessions].sort(
    (a, b) => Date.parse(b.startedAt) - Date.parse(a.startedAt),
  );

import {MINUTE_MS, SECOND_MS} from './constants';

/**
 * A timeline is the compact, stored form of a session's buckets and events:
 * {buckets: [[minuteIndex, trackedMs, goodMs]], events: [[elapsedMs, kind]]}.
 *
 * While a session runs, its newest bucket is held apart from the closed ones,
 * so that the cost of a reading does not grow with the session's length.
 */
export const createBucketLog = (buckets) => ({
  closedBuckets: buckets.slice(0, -1),
  openBucket: buckets[buckets.length - 1] ?? null,
});

export const listBuckets = ({closedBuckets, openBucket}) =>
  openBucket ? [...closedBuckets, openBucket] : closedBuckets;

/** Adds the tracked interval [fromMs, toMs), split at minute boundaries. */
export const addToBuckets = (bucketLog, fromMs, toMs, isGood) => {
  let {closedBuckets, openBucket} = bucketLog;
  let startMs = fromMs;
  while (startMs < toMs) {
    const minuteIndex = Math.floor(startMs / MINUTE_MS);
    const [openMinuteIndex] = openBucket ?? [];
    if (openMinuteIndex !== minuteIndex) {
      closedBuckets = listBuckets({closedBuckets, openBucket});
      openBucket = [minuteIndex, 0, 0];
    }
    const [, trackedMs, goodMs] = openBucket;
    const addedMs = Math.min(toMs, (minuteIndex + 1) * MINUTE_MS) - startMs;
    const addedGoodMs = isGood ? addedMs : 0;
    openBucket = [minuteIndex, trackedMs + addedMs, goodMs + addedGoodMs];
    startMs += addedMs;
  }
  return {closedBuckets, openBucket};
};

/** Stored times derive from startedAt, so a clock change cannot reorder them. */
export const getIsoTimeAt = ({startedAt}, elapsedMs) =>
  new Date(Date.parse(startedAt) + elapsedMs).toISOString();

/** Returns a timeline as MinuteBucket and PostureEvent records. */
export const expandTimeline = (session, {buckets, events}) => ({
  buckets: buckets.map(([minuteIndex, trackedMs, goodMs]) => ({
    sessionId: session.id,
    minuteIndex,
    trackedSec: trackedMs / SECOND_MS,
    goodSec: goodMs / SECOND_MS,
  })),
  events: events.map(([elapsedMs, kind], index) => ({
    id: `${session.id}:${index}`,
    sessionId: session.id,
    at: getIsoTimeAt(session, elapsedMs),
    kind,
  })),
});

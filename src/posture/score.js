import {sumBy} from './statistics';

const MIN_SCORED_SEC = 60;

/** Sums the tracked and good time of sessions or of buckets. */
export const sumTrackedTime = (records) => ({
  trackedSec: sumBy(records, ({trackedSec}) => trackedSec),
  goodSec: sumBy(records, ({goodSec}) => goodSec),
});

/** Returns the good share in whole percent, or null with nothing tracked. */
export const computeGoodPercent = ({goodSec, trackedSec}) =>
  trackedSec > 0 ? Math.round((100 * goodSec) / trackedSec) : null;

/** Like computeGoodPercent, but null under 60 tracked seconds. */
export const computeScore = (time) =>
  time.trackedSec < MIN_SCORED_SEC ? null : computeGoodPercent(time);

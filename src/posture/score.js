const MIN_SCORED_SEC = 60;

/** Returns the good share in whole percent, or null under 60 tracked seconds. */
export const computeScore = ({goodSec, trackedSec}) =>
  trackedSec < MIN_SCORED_SEC ? null : Math.round((100 * goodSec) / trackedSec);

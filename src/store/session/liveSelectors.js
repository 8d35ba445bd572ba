import {getGaugeValue} from '../../posture/assessment';
import {SECOND_MS} from '../../posture/constants';
import {
  getLiveStatus,
  getSustainedInvalidReason,
  shouldOfferRecalibration,
} from '../../posture/liveStatus';
import {createMonitor} from '../../posture/monitor';
import {computeScore} from '../../posture/score';
import {selectMonitor} from './selectors';

// Each selector returns only what its component shows, so that a reading which
// changes nothing visible renders nothing.

// Live renders once before the session opens, and once after it ends.
const INITIAL_MONITOR = createMonitor(0);
const selectLiveMonitor = (state) => selectMonitor(state) ?? INITIAL_MONITOR;

export const selectLiveStatus = (state) =>
  getLiveStatus(selectLiveMonitor(state));

export const selectInvalidReason = (state) =>
  getSustainedInvalidReason(selectLiveMonitor(state));

export const selectShouldOfferRecalibration = (state) =>
  shouldOfferRecalibration(selectLiveMonitor(state));

export const selectElapsedSec = (state) =>
  Math.floor(selectLiveMonitor(state).elapsedMs / SECOND_MS);

export const selectRunningScore = (state) => {
  const {goodMs, trackedMs} = selectLiveMonitor(state);
  return computeScore({
    goodSec: goodMs / SECOND_MS,
    trackedSec: trackedMs / SECOND_MS,
  });
};

export const selectIsStandUpCardVisible = (state) =>
  state.settings.standUpEnabled &&
  selectLiveMonitor(state).standUp.isCardVisible;

/** Use with shallowEqual. */
export const selectPromptedAreas = (state) =>
  selectLiveMonitor(state).promptedAreas;

/** Use with shallowEqual. */
export const selectGaugeValue = (state, area) =>
  getGaugeValue(selectLiveMonitor(state).assessment, area);

import {SESSION_STATE} from '../../posture/constants';
import {archivePendingSessions} from '../history/thunks';
import {countGapSince, pauseSession, restoreSession} from '../session/thunks';
import {
  markStateRestored,
  selectIsForeground,
  setBackgroundedAt,
} from './slice';

/** Runs once, when every persisted slice has been rehydrated. */
export const completeRestore = () => (dispatch) => {
  dispatch(restoreSession());
  dispatch(markStateRestored());
  dispatch(archivePendingSessions());
};

export const updateAppState =
  (isForeground) =>
  (dispatch, getState, {devices, flushSlices}) => {
    if (isForeground === selectIsForeground(getState())) {
      return;
    }
    if (isForeground) {
      const {backgroundedAtWallMs} = getState().lifecycle;
      dispatch(setBackgroundedAt(null));
      dispatch(countGapSince(backgroundedAtWallMs));
    } else {
      dispatch(pauseSession(SESSION_STATE.pausedSystem));
      dispatch(setBackgroundedAt(devices.clock.getWallMs()));
      // redux-persist writes from a timer, and timers stop in the background.
      flushSlices();
    }
  };

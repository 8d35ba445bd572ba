import {nanoid} from '@reduxjs/toolkit';
import {SESSION_STATE} from '../../posture/constants';
import {createMonitor, updateMonitor} from '../../posture/monitor';
import {
  createCheckpoint,
  createSessionEntry,
  restoreMonitor,
} from '../../posture/session';
import {selectCalibration} from '../calibration/slice';
import {archivePendingSessions} from '../history/thunks';
import {selectIsForeground, setBackgroundedAt} from '../lifecycle/slice';
import {deliverOutcome} from '../prompt/thunks';
import {selectSettings} from '../settings/slice';
import {
  selectIsCameraRequired,
  selectMonitor,
  selectSessionState,
} from './selectors';
import {closeSession, openSession, setCheckpoint, setMonitor} from './slice';

// With the reading interval and the write latency, a kill loses under 5 s.
const CHECKPOINT_INTERVAL_MS = 4000;
const PERIODIC_INPUT_TYPES = ['reading', 'tick'];

const isCheckpointDue = (checkpoint, monitor, input) =>
  !PERIODIC_INPUT_TYPES.includes(input.type) ||
  monitor.state !== checkpoint.session.state ||
  monitor.elapsedMs - checkpoint.elapsedMs >= CHECKPOINT_INTERVAL_MS;

/** Runs one input through the rules, then stores and delivers the result. */
const applyInput =
  (input) =>
  (dispatch, getState, {devices: {clock}}) => {
    const state = getState();
    // Background time is counted once, as a gap, on return to the foreground.
    if (!selectMonitor(state) || !selectIsForeground(state)) {
      return;
    }
    const {identity, checkpoint} = state.session;
    const {monitor, outcomes} = updateMonitor(
      selectMonitor(state),
      {...input, nowMs: clock.getMonotonicMs()},
      {settings: selectSettings(state), calibration: selectCalibration(state)},
    );

    if (monitor.state === SESSION_STATE.ended) {
      dispatch(closeSession(createSessionEntry(identity, monitor)));
      dispatch(archivePendingSessions());
      return;
    }
    dispatch(setMonitor(monitor));
    if (isCheckpointDue(checkpoint, monitor, input)) {
      const wallMs = clock.getWallMs();
      dispatch(setCheckpoint(createCheckpoint(identity, monitor, wallMs)));
    }
    outcomes.forEach((outcome) => dispatch(deliverOutcome(outcome)));
  };

export const processReading = (reading) =>
  applyInput({type: 'reading', reading});
export const checkDeadlines = () => applyInput({type: 'tick'});
export const pauseSession = (state) => applyInput({type: 'pause', state});
export const reportCameraFault = () => applyInput({type: 'cameraFault'});
export const resumeSession = () => applyInput({type: 'resume'});
export const snoozeStandUp = () => applyInput({type: 'snoozeStandUp'});
export const completeStandUp = () => applyInput({type: 'completeStandUp'});
export const endSession = () => applyInput({type: 'end'});

/** Adds the wall-clock time since `wallMs` to the paused session. */
export const countGapSince =
  (wallMs) =>
  (dispatch, getState, {devices: {clock}}) =>
    dispatch(applyInput({type: 'gap', gapMs: clock.getWallMs() - wallMs}));

/** Resumes the open session, or opens one if there is none. */
export const startSession =
  () =>
  (dispatch, getState, {devices: {clock}}) => {
    if (!selectMonitor(getState())) {
      const identity = {
        id: nanoid(),
        calibrationId: selectCalibration(getState()).id,
        startedAt: new Date(clock.getWallMs()).toISOString(),
      };
      const monitor = createMonitor(clock.getMonotonicMs());
      dispatch(openSession({identity, monitor}));
    }
    dispatch(resumeSession());
  };

export const pauseRunningSession = () => (dispatch, getState) => {
  if (selectIsCameraRequired(getState())) {
    dispatch(pauseSession(SESSION_STATE.pausedUser));
  }
};

export const cancelRecalibration = () => (dispatch, getState) => {
  if (selectSessionState(getState()) === SESSION_STATE.calibrating) {
    dispatch(pauseSession(SESSION_STATE.pausedUser));
  }
};

/** Reopens the session that the previous process left open, if any. */
export const restoreSession =
  () =>
  (dispatch, getState, {devices: {clock}}) => {
    const {checkpoint} = getState().session;
    if (!checkpoint) {
      return;
    }
    const {id, calibrationId, startedAt} = checkpoint.session;
    const monitor = restoreMonitor(checkpoint, clock.getMonotonicMs());
    dispatch(openSession({identity: {id, calibrationId, startedAt}, monitor}));
    const lastSeenWallMs = Date.parse(checkpoint.lastSeenAt);
    dispatch(
      selectIsForeground(getState())
        ? countGapSince(lastSeenWallMs)
        : setBackgroundedAt(lastSeenWallMs),
    );
  };

import {isCameraRequired} from '../../posture/monitor';

export const selectMonitor = (state) => state.session.monitor;

export const selectOpenSessionId = (state) =>
  state.session.identity?.id ?? null;

export const selectSessionState = (state) =>
  selectMonitor(state)?.state ?? null;

export const selectIsCameraRequired = (state) =>
  selectMonitor(state) !== null && isCameraRequired(selectMonitor(state));

export const selectPendingEntries = (state) => state.session.pendingEntries;

export const selectHasOpenSession = (state) => selectMonitor(state) !== null;

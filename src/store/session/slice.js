import {createSlice} from '@reduxjs/toolkit';
import {resetUserData} from '../actions';
import {setCalibration} from '../calibration/slice';

const initialState = {
  // In memory: the open session's {id, calibrationId, startedAt} and monitor.
  identity: null,
  monitor: null,
  // Persisted in one row, so that a session moves from `checkpoint` to
  // `pendingEntries` (ended, but not yet in history) in one atomic write.
  checkpoint: null,
  pendingEntries: [],
};

const sessionSlice = createSlice({
  name: 'session',
  initialState,
  reducers: {
    openSession: (state, {payload: {identity, monitor}}) => {
      state.identity = identity;
      state.monitor = monitor;
    },
    setMonitor: (state, {payload: monitor}) => {
      state.monitor = monitor;
    },
    setCheckpoint: (state, {payload: checkpoint}) => {
      state.checkpoint = checkpoint;
    },
    closeSession: (state, {payload: entry}) => ({
      ...initialState,
      pendingEntries: [...state.pendingEntries, entry],
    }),
    removePendingEntry: (state, {payload: sessionId}) => {
      state.pendingEntries = state.pendingEntries.filter(
        ({session}) => session.id !== sessionId,
      );
    },
  },
  extraReducers: (builder) => {
    builder.addCase(resetUserData, () => initialState);
    builder.addCase(setCalibration, (state, {payload: calibration}) => {
      if (state.identity) {
        state.identity.calibrationId = calibration.id;
        state.checkpoint.session.calibrationId = calibration.id;
      }
    });
  },
});

export const {
  openSession,
  setMonitor,
  setCheckpoint,
  closeSession,
  removePendingEntry,
} = sessionSlice.actions;

export default sessionSlice.reducer;

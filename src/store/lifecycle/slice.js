import {createSlice} from '@reduxjs/toolkit';

const lifecycleSlice = createSlice({
  name: 'lifecycle',
  initialState: {isRestored: false, backgroundedAtWallMs: null},
  reducers: {
    markStateRestored: (state) => {
      state.isRestored = true;
    },
    setBackgroundedAt: (state, {payload: wallMs}) => {
      state.backgroundedAtWallMs = wallMs;
    },
  },
});

export const {markStateRestored, setBackgroundedAt} = lifecycleSlice.actions;

/** Whether the settings, the calibration and the open session have been read. */
export const selectIsRestored = (state) => state.lifecycle.isRestored;

export const selectIsForeground = (state) =>
  state.lifecycle.backgroundedAtWallMs === null;

export default lifecycleSlice.reducer;

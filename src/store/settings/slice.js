import {createSlice} from '@reduxjs/toolkit';
import {DEFAULT_SETTINGS, isValidSetting} from '../../posture/settings';
import {resetUserData} from '../actions';

const settingsSlice = createSlice({
  name: 'settings',
  initialState: DEFAULT_SETTINGS,
  reducers: {
    updateSetting: (state, {payload: {name, value}}) => {
      if (isValidSetting(name, value)) {
        state[name] = value;
      }
    },
  },
  extraReducers: (builder) => {
    builder.addCase(resetUserData, () => DEFAULT_SETTINGS);
  },
});

export const {updateSetting} = settingsSlice.actions;

export const selectSettings = (state) => state.settings;

export default settingsSlice.reducer;

import {createSlice} from '@reduxjs/toolkit';
import {resetUserData} from '../actions';

const initialState = {current: null};

const calibrationSlice = createSlice({
  name: 'calibration',
  initialState,
  reducers: {
    setCalibration: (state, {payload: calibration}) => {
      state.current = calibration;
    },
  },
  extraReducers: (builder) => {
    builder.addCase(resetUserData, () => initialState);
  },
});

export const {setCalibration} = calibrationSlice.actions;

export const selectCalibration = (state) => state.calibration.current;

export default calibrationSlice.reducer;

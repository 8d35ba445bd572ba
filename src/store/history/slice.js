import {createSlice} from '@reduxjs/toolkit';
import {resetUserData} from '../actions';

const initialState = {
  isLoaded: false,
  // UTC dates that had a stored row when the keys were listed, newest first.
  storedDates: [],
  // The days read so far. A day that failed to read has an empty array.
  sessionsByDate: {},
};

const historySlice = createSlice({
  name: 'history',
  initialState,
  reducers: {
    setStoredDates: (state, {payload: dates}) => {
      state.storedDates = dates;
    },
    setDays: (state, {payload: sessionsByDate}) => {
      Object.assign(state.sessionsByDate, sessionsByDate);
      state.isLoaded = true;
    },
  },
  extraReducers: (builder) => {
    builder.addCase(resetUserData, () => ({...initialState, isLoaded: true}));
  },
});

export const {setStoredDates, setDays} = historySlice.actions;

export default historySlice.reducer;

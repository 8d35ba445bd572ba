import {createSlice} from '@reduxjs/toolkit';

const updateKeyList = (keys, {key, hasFailed}) => {
  if (hasFailed === keys.includes(key)) {
    return keys;
  }
  return hasFailed ? [...keys, key] : keys.filter((other) => other !== key);
};

const persistenceSlice = createSlice({
  name: 'persistence',
  initialState: {unreadableKeys: [], unsavedKeys: []},
  reducers: {
    setReadStatus: (state, {payload: status}) => {
      state.unreadableKeys = updateKeyList(state.unreadableKeys, status);
    },
    setWriteStatus: (state, {payload: status}) => {
      state.unsavedKeys = updateKeyList(state.unsavedKeys, status);
    },
  },
});

export const {setReadStatus, setWriteStatus} = persistenceSlice.actions;

export const selectUnreadableKeys = (state) => state.persistence.unreadableKeys;
export const selectUnsavedKeys = (state) => state.persistence.unsavedKeys;

export const selectHasReadError = (state) =>
  selectUnreadableKeys(state).length > 0;
export const selectHasWriteError = (state) =>
  selectUnsavedKeys(state).length > 0;

export default persistenceSlice.reducer;

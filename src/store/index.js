import {configureStore} from '@reduxjs/toolkit';
import {persistReducer, persistStore} from 'redux-persist';
import calibrationReducer from './calibration/slice';
import historyReducer from './history/slice';
import {loadHistory} from './history/thunks';
import lifecycleReducer from './lifecycle/slice';
import {completeRestore} from './lifecycle/thunks';
import {createHistoryRows} from './persistence/historyRows';
import {createRowStorage} from './persistence/rowStorage';
import persistenceReducer, {
  setReadStatus,
  setWriteStatus,
} from './persistence/slice';
import {createSliceStorage} from './persistence/sliceStorage';
import {createTaskQueue} from './persistence/taskQueue';
import sessionReducer from './session/slice';
import settingsReducer from './settings/slice';

/** Creates the store on `devices` and starts reading the stored data. */
export const createAppStore = (devices) => {
  const rowStorage = createRowStorage(devices.storage, (status) =>
    store.dispatch(setReadStatus(status)),
  );
  const sliceStorage = createSliceStorage(rowStorage, (status) =>
    store.dispatch(setWriteStatus(status)),
  );

  const persistSlice = (key, reducer, whitelist) =>
    persistReducer(
      {
        key,
        keyPrefix: '',
        whitelist,
        storage: sliceStorage,
        serialize: false,
        deserialize: false,
        // After any other timeout, defaults would overwrite a slow row.
        timeout: 0,
      },
      reducer,
    );

  const extraArgument = {
    devices,
    rowStorage,
    sliceStorage,
    historyRows: createHistoryRows(rowStorage),
    enqueueTask: createTaskQueue(),
    flushSlices: () => persistor.flush(),
  };

  const store = configureStore({
    reducer: {
      settings: persistSlice('settings', settingsReducer),
      calibration: persistSlice('calibration', calibrationReducer),
      session: persistSlice('session', sessionReducer, [
        'checkpoint',
        'pendingEntries',
      ]),
      history: historyReducer,
      lifecycle: lifecycleReducer,
      persistence: persistenceReducer,
    },
    middleware: (getDefaultMiddleware) =>
      getDefaultMiddleware({
        thunk: {extraArgument},
        // Both checks would traverse all loaded history on every reading.
        immutableCheck: false,
        serializableCheck: false,
      }),
  });

  const persistor = persistStore(store, null, () =>
    store.dispatch(completeRestore()),
  );
  store.dispatch(loadHistory());
  return store;
};

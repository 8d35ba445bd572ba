import {resetUserData} from '../actions';
import {archivePendingSessions, loadHistory} from '../history/thunks';
import {isTimelineKey} from './historyRows';
import {selectUnreadableKeys} from './slice';

export const retryWrites =
  () =>
  async (dispatch, getState, {sliceStorage}) => {
    await sliceStorage.retryWrites();
    await dispatch(archivePendingSessions());
  };

export const retryReads =
  () =>
  async (dispatch, getState, {sliceStorage, rowStorage}) => {
    const timelineKeys = selectUnreadableKeys(getState()).filter(isTimelineKey);
    await Promise.allSettled(timelineKeys.map(rowStorage.readRow));
    await sliceStorage.retryReads();
    await dispatch(loadHistory());
    await dispatch(archivePendingSessions());
  };

/** Removes the rows that still fail after one more read. Rejects on failure. */
export const discardUnreadableRows =
  () =>
  async (dispatch, getState, {rowStorage}) => {
    await dispatch(retryReads());
    await rowStorage.removeRows(selectUnreadableKeys(getState()));
    await dispatch(retryReads());
  };

/** Drops any open session and removes every row. Rejects on failure. */
export const deleteAllData =
  () =>
  async (dispatch, getState, {rowStorage, enqueueTask, flushSlices}) => {
    // A slice whose row is unreadable must rehydrate before it can be reset.
    await dispatch(discardUnreadableRows());
    try {
      await enqueueTask(async () => {
        dispatch(resetUserData());
        await flushSlices();
        await rowStorage.removeRows(await rowStorage.listKeys());
      });
    } finally {
      await dispatch(loadHistory());
    }
  };

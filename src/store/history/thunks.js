import moment from 'moment';
import {COMPARISON_DAY_COUNT} from '../../posture/summary/comparison';
import {expandTimeline} from '../../posture/timeline';
import {getRowDate, getSessionRowDates} from '../persistence/historyRows';
import {READ_ERROR_NAME} from '../persistence/rowStorage';
import {
  selectUnreadableKeys,
  selectUnsavedKeys,
  setWriteStatus,
} from '../persistence/slice';
import {selectPendingEntries} from '../session/selectors';
import {removePendingEntry} from '../session/slice';
import {selectUnloadedDates} from './selectors';
import {setDays, setStoredDates} from './slice';

// Covers the 14 local days of the History chart in any time zone.
const PAGE_DAY_COUNT = 16;
const ARCHIVE_STATUS_KEY = 'history';

// rowStorage reports each failed read to the persistence slice, so the thunks
// below continue with an empty value and the screens show the error.

const loadDays =
  (dates) =>
  (dispatch, getState, {historyRows, enqueueTask}) =>
    enqueueTask(async () => {
      const entries = await Promise.all(
        dates.map(async (date) => [
          date,
          await historyRows.readSessions(date).catch(() => []),
        ]),
      );
      dispatch(setDays(Object.fromEntries(entries)));
    });

export const loadNextHistoryPage = () => (dispatch, getState) =>
  dispatch(loadDays(selectUnloadedDates(getState()).slice(0, PAGE_DAY_COUNT)));

/** Lists the stored days; reads the newest page and each day that failed before. */
export const loadHistory =
  () =>
  async (dispatch, getState, {rowStorage}) => {
    const keys = await rowStorage.listKeys().catch(() => []);
    const storedDates = getSessionRowDates(keys);
    const failedDates = getSessionRowDates(selectUnreadableKeys(getState()));
    dispatch(setStoredDates(storedDates));
    await dispatch(
      loadDays([...storedDates.slice(0, PAGE_DAY_COUNT), ...failedDates]),
    );
  };

/**
 * Loads the days that `session` is compared with. Resolves with its
 * {buckets, events}, or with null when they cannot be read.
 */
export const loadSessionDetails =
  (session) =>
  async (dispatch, getState, {historyRows}) => {
    const firstDate = getRowDate(
      moment(session.startedAt).subtract(COMPARISON_DAY_COUNT, 'days'),
    );
    const lastDate = getRowDate(session.startedAt);
    const comparisonDates = selectUnloadedDates(getState()).filter(
      (date) => date >= firstDate && date <= lastDate,
    );
    if (comparisonDates.length > 0) {
      await dispatch(loadDays(comparisonDates));
    }

    const pendingEntry = selectPendingEntries(getState()).find(
      (entry) => entry.session.id === session.id,
    );
    const timeline =
      pendingEntry?.timeline ??
      (await historyRows.readTimeline(session).catch(() => null));
    return timeline ? expandTimeline(session, timeline) : null;
  };

/** Moves ended sessions from the session row into history. Safe to repeat. */
export const archivePendingSessions =
  () =>
  (dispatch, getState, {historyRows, enqueueTask, flushSlices}) =>
    enqueueTask(async () => {
      const entries = selectPendingEntries(getState());
      // The session row must record the end first. Otherwise a kill would
      // leave the session both open and in history.
      await flushSlices();
      if (selectUnsavedKeys(getState()).includes('session')) {
        return;
      }
      let hasFailed = false;
      for (const entry of entries) {
        try {
          dispatch(setDays(await historyRows.saveEntry(entry)));
          dispatch(removePendingEntry(entry.session.id));
        } catch (error) {
          // If the day's row is unreadable, the entry stays in the session row.
          hasFailed = hasFailed || error.name !== READ_ERROR_NAME;
        }
      }
      dispatch(setWriteStatus({key: ARCHIVE_STATUS_KEY, hasFailed}));
    });

/** Removes a session with its buckets and events. Rejects on failure. */
export const deleteSession =
  (session) =>
  (dispatch, getState, {historyRows, enqueueTask, flushSlices}) =>
    enqueueTask(async () => {
      dispatch(setDays(await historyRows.removeEntry(session)));
      dispatch(removePendingEntry(session.id));
      await flushSlices();
    });

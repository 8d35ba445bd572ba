import {createSelector} from '@reduxjs/toolkit';
import {sortNewestFirst} from '../../posture/session';
import {selectPendingEntries} from '../session/selectors';

/** Returns the ended sessions in memory, archived or pending, newest first. */
export const selectSessions = createSelector(
  [(state) => state.history.sessionsByDate, selectPendingEntries],
  (sessionsByDate, pendingEntries) => {
    const pendingSessions = pendingEntries.map(({session}) => session);
    const archivedSessions = Object.values(sessionsByDate)
      .flat()
      .filter(({id}) => !pendingSessions.some((session) => session.id === id));
    return sortNewestFirst([...pendingSessions, ...archivedSessions]);
  },
);

export const selectLastSession = (state) => selectSessions(state)[0];

export const selectUnloadedDates = ({history}) =>
  history.storedDates.filter((date) => !history.sessionsByDate[date]);

export const selectIsHistoryLoaded = (state) => state.history.isLoaded;

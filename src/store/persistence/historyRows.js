import moment from 'moment';
import {READ_ERROR_NAME} from './rowStorage';

const SESSIONS_PREFIX = 'sessions:';
const TIMELINES_PREFIX = 'timelines:';

/** Rows are keyed by UTC date, so that a time zone change moves no session. */
export const getRowDate = (time) => moment.utc(time).format('YYYY-MM-DD');

/** Returns the dates of the session rows among `keys`, newest first. */
export const getSessionRowDates = (keys) =>
  keys
    .filter((key) => key.startsWith(SESSIONS_PREFIX))
    .map((key) => key.slice(SESSIONS_PREFIX.length))
    .sort()
    .reverse();

export const isTimelineKey = (key) => key.startsWith(TIMELINES_PREFIX);

/**
 * History has two rows a day: the Session records, and their timelines. Callers
 * serialize saveEntry and removeEntry, which resolve with {[date]: sessions}.
 */
export const createHistoryRows = (rowStorage) => {
  const readItems = async (key) => (await rowStorage.readRow(key)) ?? [];

  // The read comes first and rejects, so an unreadable row is never replaced.
  const replaceItem = async (key, id, replacements) => {
    const storedItems = await readItems(key);
    const items = storedItems
      .filter((item) => item.id !== id)
      .concat(replacements);
    if (items.length === 0) {
      await rowStorage.removeRows([key]);
    } else if (replacements.length > 0 || items.length < storedItems.length) {
      await rowStorage.writeRow(key, items);
    }
    return items;
  };

  return {
    readSessions: (date) => readItems(SESSIONS_PREFIX + date),
    readTimeline: async ({id, startedAt}) => {
      const items = await readItems(TIMELINES_PREFIX + getRowDate(startedAt));
      return items.find((timeline) => timeline.id === id);
    },
    saveEntry: async ({session, timeline}) => {
      const {id, startedAt} = session;
      const date = getRowDate(startedAt);
      await replaceItem(TIMELINES_PREFIX + date, id, [{id, ...timeline}]);
      return {[date]: await replaceItem(SESSIONS_PREFIX + date, id, [session])};
    },
    removeEntry: async ({id, startedAt}) => {
      const date = getRowDate(startedAt);
      const sessions = await replaceItem(SESSIONS_PREFIX + date, id, []);
      await replaceItem(TIMELINES_PREFIX + date, id, []).catch((error) => {
        // An unreadable row has its own error message, which offers Discard.
        if (error.name !== READ_ERROR_NAME) {
          throw error;
        }
      });
      return {[date]: sessions};
    },
  };
};

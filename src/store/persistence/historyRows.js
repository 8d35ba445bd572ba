import moment from 'moment';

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

  const replaceEntry = async ({id, startedAt}, sessions, timelines) => {
    const date = getRowDate(startedAt);
    await replaceItem(TIMELINES_PREFIX + date, id, timelines);
    return {[date]: await replaceItem(SESSIONS_PREFIX + date, id, sessions)};
  };

  return {
    readSessions: (date) => readItems(SESSIONS_PREFIX + date),
    readTimeline: async ({id, startedAt}) => {
      const items = await readItems(TIMELINES_PREFIX + getRowDate(startedAt));
      return items.find((timeline) => timeline.id === id);
    },
    saveEntry: ({session, timeline}) =>
      replaceEntry(session, [session], [{id: session.id, ...timeline}]),
    removeEntry: (session) => replaceEntry(session, [], []),
  };
};

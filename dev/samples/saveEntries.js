import {createHistoryRows} from '../../src/store/persistence/historyRows';
import {createRowStorage} from '../../src/store/persistence/rowStorage';

/** Writes {session, timeline} entries to `storage` with the app's own writer. */
export const saveEntries = async (storage, entries) => {
  const historyRows = createHistoryRows(createRowStorage(storage, () => {}));
  for (const entry of entries) {
    await historyRows.saveEntry(entry);
  }
};

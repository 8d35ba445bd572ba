import {decodeRow, encodeRow} from './schema';

export const READ_ERROR_NAME = 'RowReadError';
const KEY_LIST_STATUS_KEY = 'key-list';

/**
 * Versioned, validated rows on the storage device. Each read reports its result
 * through onReadStatus({key, hasFailed}); a failed read also rejects.
 */
export const createRowStorage = (storage, onReadStatus) => {
  const trackRead = async (key, readValue) => {
    try {
      const value = await readValue();
      onReadStatus({key, hasFailed: false});
      return value;
    } catch (cause) {
      onReadStatus({key, hasFailed: true});
      const error = new Error(`Cannot read storage key "${key}"`, {cause});
      error.name = READ_ERROR_NAME;
      throw error;
    }
  };

  return {
    listKeys: () => trackRead(KEY_LIST_STATUS_KEY, () => storage.getAllKeys()),
    readRow: (key) =>
      trackRead(key, async () => {
        const text = await storage.getItem(key);
        return text === null ? null : decodeRow(key, text);
      }),
    writeRow: async (key, data) => storage.setItem(key, encodeRow(data)),
    removeRows: (keys) => storage.multiRemove(keys),
  };
};

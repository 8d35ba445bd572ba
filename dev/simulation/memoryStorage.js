import {sumBy} from '../../src/posture/statistics';

const MEGABYTE = 1024 * 1024;
// Android cannot read a row larger than its CursorWindow.
const MAX_READABLE_ROW_BYTES = 2 * MEGABYTE;

/** A storage device in memory, with Android's limits and injectable faults. */
export const createMemoryStorage = (initialRows = []) => {
  const rows = new Map(initialRows);
  let usedBytes = sumBy([...rows.values()], (text) => text.length);

  const getRowBytes = (key) => rows.get(key)?.length ?? 0;

  const storage = {
    rows,
    // AsyncStorage's default on Android.
    capacityBytes: 6 * MEGABYTE,
    writtenBytes: 0,
    unreadableKeys: new Set(),

    getAllKeys: async () => [...rows.keys()],
    getItem: async (key) => {
      if (
        storage.unreadableKeys.has(key) ||
        getRowBytes(key) > MAX_READABLE_ROW_BYTES
      ) {
        throw new Error(`Read failed for key "${key}"`);
      }
      return rows.get(key) ?? null;
    },
    setItem: async (key, text) => {
      const nextUsedBytes = usedBytes - getRowBytes(key) + text.length;
      if (nextUsedBytes > storage.capacityBytes) {
        throw new Error(`Write failed for key "${key}": the disk is full`);
      }
      rows.set(key, text);
      usedBytes = nextUsedBytes;
      storage.writtenBytes += text.length;
    },
    multiRemove: async (keys) => {
      for (const key of keys) {
        usedBytes -= getRowBytes(key);
        rows.delete(key);
      }
    },
  };
  return storage;
};

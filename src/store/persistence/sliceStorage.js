/**
 * The storage engine for redux-persist.
 *
 * redux-persist treats a failed read as an empty row and overwrites it. Here
 * getItem stays pending until a retry succeeds, and redux-persist writes nothing
 * for a slice that has not rehydrated. A failed write is kept for retryWrites.
 */
export const createSliceStorage = (rowStorage, onWriteStatus) => {
  const pendingReads = new Map();
  const unsavedRows = new Map();

  const attemptRead = async (key) => {
    const data = await rowStorage.readRow(key);
    const resolveRead = pendingReads.get(key);
    pendingReads.delete(key);
    resolveRead?.(data);
  };

  // rowStorage has already reported each rejection.
  const attemptReads = (keys) => Promise.allSettled(keys.map(attemptRead));

  const attemptWrite = async (key) => {
    const data = unsavedRows.get(key);
    try {
      await rowStorage.writeRow(key, data);
      if (unsavedRows.get(key) === data) {
        unsavedRows.delete(key);
      }
      onWriteStatus({key, hasFailed: false});
    } catch {
      onWriteStatus({key, hasFailed: true});
    }
  };

  return {
    getItem: (key) =>
      new Promise((resolve) => {
        pendingReads.set(key, resolve);
        attemptReads([key]);
      }),
    setItem: (key, {_persist, ...data}) => {
      unsavedRows.set(key, data);
      return attemptWrite(key);
    },
    retryReads: () => attemptReads([...pendingReads.keys()]),
    retryWrites: () => Promise.all([...unsavedRows.keys()].map(attemptWrite)),
  };
};

/** Returns the `data` of a stored row, or undefined if the row is absent. */
export const readStoredRow = (storage, key) =>
  storage.rows.has(key) ? JSON.parse(storage.rows.get(key)).data : undefined;

export const listStoredSessions = (storage) =>
  [...storage.rows.keys()]
    .filter((key) => key.startsWith('sessions:'))
    .flatMap((key) => readStoredRow(storage, key));

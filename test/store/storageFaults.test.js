import {launchHeadlessApp} from '../../dev/simulation/headlessApp';
import {createMemoryStorage} from '../../dev/simulation/memoryStorage';
import {POSE} from '../../dev/simulation/readings';
import {selectSessions} from '../../src/store/history/selectors';
import {deleteSession} from '../../src/store/history/thunks';
import {selectIsRestored} from '../../src/store/lifecycle/slice';
import {
  selectHasWriteError,
  selectUnreadableKeys,
} from '../../src/store/persistence/slice';
import {
  deleteAllData,
  discardUnreadableRows,
  retryReads,
  retryWrites,
} from '../../src/store/persistence/thunks';
import {endSession} from '../../src/store/session/thunks';
import {selectSettings, updateSetting} from '../../src/store/settings/slice';
import {listStoredSessions, readStoredRow} from '../support/storedData';

const SESSIONS_KEY = 'sessions:2027-01-12';
const TIMELINES_KEY = 'timelines:2027-01-12';
const ALL_KEYS = [
  'settings',
  'calibration',
  'session',
  SESSIONS_KEY,
  TIMELINES_KEY,
];

/** Performs actions that write every kind of row. */
const writeEveryRow = async (app, graceSeconds = 9) => {
  await app.runAction(
    updateSetting({name: 'graceSeconds', value: graceSeconds}),
  );
  await app.calibrateAndStart();
  await app.feedPose(POSE.upright, 5);
  await app.runAction(endSession());
};

const createUsedStorage = async () => {
  const app = await launchHeadlessApp();
  await writeEveryRow(app, 7);
  return createMemoryStorage(app.phone.storage.rows);
};

const FAULTS = {
  'a read error': (storage, key) => storage.unreadableKeys.add(key),
  'truncated JSON': ({rows}, key) => rows.set(key, rows.get(key).slice(0, -9)),
  'a newer format version': ({rows}, key) =>
    rows.set(key, rows.get(key).replace('"version":1', '"version":2')),
  'a size over 2 MB': ({rows}, key) =>
    rows.set(key, rows.get(key).padEnd(2200000)),
};

describe.each(ALL_KEYS)('the row %s', (key) => {
  test.each(Object.keys(FAULTS))(
    'with %s is reported and never overwritten',
    async (faultName) => {
      const storage = await createUsedStorage();
      FAULTS[faultName](storage, key);
      const storedText = storage.rows.get(key);

      const app = await launchHeadlessApp({storage});
      await writeEveryRow(app);
      await app.runAction(retryReads());
      expect(app.selectState(selectUnreadableKeys)).toEqual([key]);
      expect(storage.rows.get(key)).toBe(storedText);
    },
  );

  test('when corrupt, is removed by Delete all data', async () => {
    const storage = await createUsedStorage();
    storage.rows.set(key, '{');
    const app = await launchHeadlessApp({storage});
    await app.runAction(deleteAllData());
    expect(storage.rows.size).toBe(0);
    expect(app.selectState(selectIsRestored)).toBe(true);
  });
});

test('a row of the wrong shape is reported', async () => {
  const storage = createMemoryStorage([
    [SESSIONS_KEY, '{"version":1,"data":[{"id":7}]}'],
  ]);
  const app = await launchHeadlessApp({storage});
  expect(app.selectState(selectUnreadableKeys)).toEqual([SESSIONS_KEY]);
});

test('a read that takes a minute overwrites nothing', async () => {
  const storage = await createUsedStorage();
  const {getItem} = storage;
  storage.getItem = async (key) => {
    await new Promise((resolve) => setTimeout(resolve, 60000));
    return getItem(key);
  };
  jest.useFakeTimers();
  const launch = launchHeadlessApp({storage});
  await jest.advanceTimersByTimeAsync(61000);
  jest.useRealTimers();
  expect((await launch).selectState(selectSettings).graceSeconds).toBe(7);
});

test('Retry restores a row that has become readable', async () => {
  const storage = await createUsedStorage();
  storage.unreadableKeys.add('settings');
  const app = await launchHeadlessApp({storage});
  storage.unreadableKeys.clear();
  await app.runAction(retryReads());
  expect(app.selectState(selectSettings).graceSeconds).toBe(7);
});

test("a session that ends while its day's row is corrupt survives a relaunch", async () => {
  const storage = createMemoryStorage([[SESSIONS_KEY, '{']]);
  await writeEveryRow(await launchHeadlessApp({storage}));
  expect(
    (await launchHeadlessApp({storage})).selectState(selectSessions),
  ).toHaveLength(1);
});

test('Discard removes only the rows that are still unreadable', async () => {
  const storage = await createUsedStorage();
  storage.rows.set('settings', '{');
  storage.unreadableKeys.add(SESSIONS_KEY);
  const app = await launchHeadlessApp({storage});
  storage.unreadableKeys.clear();
  await app.runAction(discardUnreadableRows());
  expect(app.selectState(selectUnreadableKeys)).toEqual([]);
  expect(listStoredSessions(storage)).toHaveLength(1);
});

test('every session ended on a full disk is saved once there is room', async () => {
  const app = await launchHeadlessApp();
  app.phone.storage.capacityBytes = 0;
  await writeEveryRow(app);
  await writeEveryRow(app);
  expect(app.selectState(selectHasWriteError)).toBe(true);

  app.phone.storage.capacityBytes = Infinity;
  await app.runAction(retryWrites());
  expect(app.selectState(selectHasWriteError)).toBe(false);
  expect(listStoredSessions(app.phone.storage)).toHaveLength(2);
});

test("deleting a session keeps the day's other session and its timeline", async () => {
  const app = await launchHeadlessApp({storage: await createUsedStorage()});
  await writeEveryRow(app);
  const [deletedSession, {id}] = app.selectState(selectSessions);
  await app.runAction(deleteSession(deletedSession));
  expect(readStoredRow(app.phone.storage, SESSIONS_KEY)).toMatchObject([{id}]);
  expect(readStoredRow(app.phone.storage, TIMELINES_KEY)).toMatchObject([{id}]);
});

test('a session with a corrupt timeline row can be deleted', async () => {
  const storage = await createUsedStorage();
  storage.rows.set(TIMELINES_KEY, '{');
  const app = await launchHeadlessApp({storage});
  await app.runAction(deleteSession(app.selectState(selectSessions)[0]));
  expect(listStoredSessions(storage)).toEqual([]);
});

test('a deletion that fails keeps the timeline', async () => {
  const storage = await createUsedStorage();
  const app = await launchHeadlessApp({storage});
  storage.unreadableKeys.add(SESSIONS_KEY);
  await expect(
    app.runAction(deleteSession(app.selectState(selectSessions)[0])),
  ).rejects.toThrow(SESSIONS_KEY);
  expect(readStoredRow(storage, TIMELINES_KEY)).toHaveLength(1);
});

describe('Delete all data', () => {
  test('during a running session leaves nothing behind', async () => {
    const app = await launchHeadlessApp({storage: await createUsedStorage()});
    await app.calibrateAndStart();
    await Promise.all([
      app.feedPose(POSE.crane, 600),
      app.runAction(deleteAllData()),
    ]);
    await app.waitForStorage();
    expect(app.phone.storage.rows.size).toBe(0);
  });

  test('resets the settings', async () => {
    const app = await launchHeadlessApp({storage: await createUsedStorage()});
    await app.runAction(deleteAllData());
    expect(app.selectState(selectSettings).graceSeconds).toBe(5);
  });
});

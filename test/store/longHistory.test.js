import fs from 'fs';
import {createLongHistory} from '../../dev/samples/longHistory';
import {saveEntries} from '../../dev/samples/saveEntries';
import {launchHeadlessApp} from '../../dev/simulation/headlessApp';
import {createMemoryStorage} from '../../dev/simulation/memoryStorage';
import {POSE} from '../../dev/simulation/readings';
import {DEFAULT_START_WALL_MS} from '../../dev/simulation/simulatedPhone';
import {
  selectSessions,
  selectUnloadedDates,
} from '../../src/store/history/selectors';
import {
  loadNextHistoryPage,
  loadSessionDetails,
} from '../../src/store/history/thunks';
import {endSession} from '../../src/store/session/thunks';

const DAY_COUNT = 3653;

const readAndroidCapacityBytes = () => {
  const properties = fs.readFileSync('android/gradle.properties', 'utf8');
  return (
    Number(properties.match(/^AsyncStorage_db_size_in_MB=(\d+)/m)[1]) *
    1024 *
    1024
  );
};

describe('with ten years of eight-hour days at six sessions a day', () => {
  const entries = createLongHistory(DAY_COUNT, DEFAULT_START_WALL_MS);
  const storage = createMemoryStorage();

  beforeAll(async () => {
    storage.capacityBytes = readAndroidCapacityBytes();
    await saveEntries(storage, entries);
  });

  test("every session loads, and every day's timelines open", async () => {
    const app = await launchHeadlessApp({storage});
    while (app.selectState(selectUnloadedDates).length > 0) {
      await app.runAction(loadNextHistoryPage());
    }
    const sessions = app.selectState(selectSessions);
    expect(sessions).toHaveLength(DAY_COUNT * 6);

    const bucketCounts = new Set();
    for (let index = 0; index < sessions.length; index += 6) {
      bucketCounts.add(
        (await app.runAction(loadSessionDetails(sessions[index]))).buckets
          .length,
      );
    }
    expect([...bucketCounts]).toEqual([80]);
  });

  test('launch reads only the newest days', async () => {
    const app = await launchHeadlessApp({storage});
    expect(app.selectState(selectSessions)).toHaveLength(16 * 6);
  });

  test('opening a summary loads the 14 days that it is compared with', async () => {
    const app = await launchHeadlessApp({storage});
    await app.runAction(
      loadSessionDetails(app.selectState(selectSessions).at(-1)),
    );
    expect(app.selectState(selectSessions)).toHaveLength((16 + 14) * 6);
  });

  test('a session writes as many bytes as with no history', async () => {
    const measureWrittenBytes = async (rows) => {
      const sessionStorage = Object.assign(createMemoryStorage(rows), {
        capacityBytes: Infinity,
      });
      const app = await launchHeadlessApp({storage: sessionStorage});
      await app.calibrateAndStart();
      await app.feedPose(POSE.crane, 120);
      await app.runAction(endSession());
      return sessionStorage.writtenBytes;
    };
    expect(await measureWrittenBytes(storage.rows)).toBe(
      await measureWrittenBytes([]),
    );
  });
});

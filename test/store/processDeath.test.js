import {launchHeadlessApp} from '../../dev/simulation/headlessApp';
import {createMemoryStorage} from '../../dev/simulation/memoryStorage';
import {POSE} from '../../dev/simulation/readings';
import {updateAppState} from '../../src/store/lifecycle/thunks';
import {retryReads} from '../../src/store/persistence/thunks';
import {selectMonitor} from '../../src/store/session/selectors';
import {endSession} from '../../src/store/session/thunks';
import {listStoredSessions, readStoredRow} from '../support/storedData';

/** Before each write, records what a kill at that moment would leave behind. */
const recordSnapshots = ({phone: {storage, clock}, selectState}) => {
  const snapshots = [];
  const {setItem} = storage;
  storage.setItem = async (key, text) => {
    // redux-persist flushes inside a reducer, where the state cannot be read.
    await Promise.resolve();
    snapshots.push({
      storage: createMemoryStorage(storage.rows),
      startWallMs: clock.getWallMs(),
      trackedMs: selectState(selectMonitor)?.trackedMs,
    });
    return setItem(key, text);
  };
  return snapshots;
};

const launchSession = async () => {
  const app = await launchHeadlessApp({rateHz: 2});
  await app.calibrateAndStart();
  return app;
};

test('a kill at each write during a session loses at most 5 s', async () => {
  const app = await launchSession();
  const snapshots = recordSnapshots(app);
  await app.feedPose(POSE.crane, 70);
  await app.feedPose(POSE.nobody, 10);
  await app.feedPose(POSE.upright, 50);

  expect(snapshots.length).toBeGreaterThan(25);
  for (const {trackedMs, ...phoneState} of snapshots) {
    const monitor = (await launchHeadlessApp(phoneState)).selectState(
      selectMonitor,
    );
    expect(monitor.state).toBe('paused_system');
    expect(trackedMs - monitor.trackedMs).toBeLessThanOrEqual(5000);
  }
});

test('a kill at each write during End leaves exactly one copy', async () => {
  const app = await launchSession();
  await app.feedPose(POSE.upright, 71);
  const snapshots = recordSnapshots(app);
  await app.runAction(endSession());

  expect(snapshots).toHaveLength(4);
  for (const {storage, startWallMs} of snapshots) {
    await launchHeadlessApp({storage, startWallMs});
    const {checkpoint, pendingEntries} = readStoredRow(storage, 'session');
    const copies = [
      checkpoint?.session,
      ...pendingEntries,
      ...listStoredSessions(storage),
    ].filter(Boolean);
    expect(copies).toHaveLength(1);
    expect(copies[0].trackedSec).toBeGreaterThanOrEqual(66);
  }
});

test('a session is not archived while its row still records it as open', async () => {
  const app = await launchSession();
  const {storage} = app.phone;
  const {setItem} = storage;
  storage.setItem = (key, text) =>
    key === 'session'
      ? Promise.reject(new Error('I/O error'))
      : setItem(key, text);
  await app.runAction(endSession());
  expect(listStoredSessions(storage)).toEqual([]);
});

test('going to the background writes without waiting for a timer', async () => {
  const app = await launchSession();
  await app.feedPose(POSE.upright, 3);
  const completion = app.runAction(updateAppState(false));
  expect(
    readStoredRow(app.phone.storage, 'session').checkpoint.session,
  ).toMatchObject({
    state: 'paused_system',
    trackedSec: 2.5,
  });
  await completion;
});

test('a session restored in the background still counts the time since the kill', async () => {
  const {phone} = await launchSession();
  const storage = createMemoryStorage(phone.storage.rows);
  storage.unreadableKeys.add('session');
  const app = await launchHeadlessApp({
    storage,
    startWallMs: phone.clock.getWallMs() + 60000,
  });
  await app.runAction(updateAppState(false));
  storage.unreadableKeys.clear();
  await app.runAction(retryReads());
  await app.runAction(updateAppState(true));
  expect(app.selectState(selectMonitor).pausedMs).toBe(60000);
});

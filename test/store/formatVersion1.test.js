import {launchHeadlessApp} from '../../dev/simulation/headlessApp';
import {createMemoryStorage} from '../../dev/simulation/memoryStorage';
import {selectCalibration} from '../../src/store/calibration/slice';
import {selectSessions} from '../../src/store/history/selectors';
import {loadSessionDetails} from '../../src/store/history/thunks';
import {selectMonitor} from '../../src/store/session/selectors';
import {selectSettings} from '../../src/store/settings/slice';
// Users' phones hold rows like these. Never edit the fixture; add a migration.
import storedRows from './fixtures/formatVersion1.json';

let app;

beforeEach(async () => {
  const rows = Object.entries(storedRows).map(([key, row]) => [
    key,
    JSON.stringify(row),
  ]);
  app = await launchHeadlessApp({
    storage: createMemoryStorage(rows),
    startWallMs: Date.parse('2027-01-12T10:00:00Z'),
  });
});

test('the settings open', () => {
  expect(app.selectState(selectSettings)).toMatchObject(
    storedRows.settings.data,
  );
});

test('the calibration opens', () => {
  expect(app.selectState(selectCalibration)).toEqual(
    storedRows.calibration.data.current,
  );
});

test('the archived and the pending session open', () => {
  expect(app.selectState(selectSessions)).toEqual([
    storedRows.session.data.pendingEntries[0].session,
    storedRows['sessions:2027-01-12'].data[0],
  ]);
});

test('the buckets and events open', async () => {
  const session = app.selectState(selectSessions)[1];
  const {buckets, events} = await app.runAction(loadSessionDetails(session));
  expect(buckets).toEqual([
    {sessionId: session.id, minuteIndex: 0, trackedSec: 59.75, goodSec: 59.75},
    {sessionId: session.id, minuteIndex: 1, trackedSec: 30, goodSec: 5.75},
  ]);
  expect(events).toMatchObject([
    {at: '2027-01-12T09:03:05.750Z', kind: 'neck_alert'},
    {at: '2027-01-12T09:03:05.750Z', kind: 'torso_alert'},
    {at: '2027-01-12T09:03:33.000Z', kind: 'away_start'},
  ]);
});

test('the open session opens', () => {
  expect(app.selectState(selectMonitor)).toMatchObject({
    state: 'paused_system',
    trackedMs: 19750,
    awayMs: 5000,
  });
});

import {screen} from '@testing-library/react-native';
import {BackHandler} from 'react-native';
import {createMemoryStorage} from '../../dev/simulation/memoryStorage';
import {POSE} from '../../dev/simulation/readings';
import {HOUR_MS} from '../../src/posture/constants';
import {
  expectNoText,
  expectText,
  launchApp,
  launchLiveSession,
  performAction,
  pressButton,
} from '../support/appDriver';
import {listStoredSessions} from '../support/storedData';

const runForTwoMinutes = async () => {
  const phone = await launchLiveSession();
  await phone.feedPose(POSE.upright, 120);
  return phone;
};

const killAndRelaunch = (phone, downtimeMs) => {
  const storage = createMemoryStorage(phone.storage.rows);
  screen.unmount();
  return launchApp({
    storage,
    startWallMs: phone.clock.getWallMs() + downtimeMs,
  });
};

test('going back from Live pauses the session, and Home resumes it', async () => {
  const phone = await runForTwoMinutes();
  await pressButton('Back');
  expect(phone.readOpenSession().state).toBe('paused_user');
  await pressButton('Resume');
  expectText('Monitoring');
  expectText('2:00');
});

test('End on Home opens the summary', async () => {
  await runForTwoMinutes();
  await pressButton('Back');
  await pressButton('End');
  expectText('Tuesday 12 January, 9:02-9:04');
});

describe('the background', () => {
  test.each([
    ['device sleep counts as paused time', 'shiftWallClock', 600000, 600],
    ['time on both clocks counts once', 'advanceTime', 600000, 600],
    ['a clock set backwards counts nothing', 'shiftWallClock', -HOUR_MS, 0],
  ])('%s', async (_, clockMethod, durationMs, pausedSec) => {
    const phone = await runForTwoMinutes();
    await phone.moveToBackground();
    await performAction(() => phone.clock[clockMethod](durationMs));
    await phone.moveToForeground();
    expect(phone.readOpenSession().pausedSec).toBe(pausedSec);
  });

  test('over 4 h there ends the session at its last activity', async () => {
    const phone = await runForTwoMinutes();
    await phone.moveToBackground();
    phone.clock.shiftWallClock(5 * HOUR_MS);
    await phone.moveToForeground();
    expectText(
      'Ended automatically after 4 hours away or paused. Last activity at 9:04.',
    );
  });
});

test('a clock change during a session does not change its length', async () => {
  const phone = await runForTwoMinutes();
  phone.clock.shiftWallClock(-HOUR_MS);
  await pressButton('End');
  expect(listStoredSessions(phone.storage)[0].endedAt).toBe(
    '2027-01-12T09:04:00.000Z',
  );
});

describe('after a kill', () => {
  test('the session returns as paused_system and resumes', async () => {
    const phone = await killAndRelaunch(await runForTwoMinutes(), 60000);
    expect(phone.readOpenSession()).toMatchObject({
      state: 'paused_system',
      trackedSec: 119.75,
      pausedSec: 60,
    });
    await pressButton('Resume');
    expectText('3:00');
  });

  test('End dates the session to its last activity', async () => {
    await killAndRelaunch(await runForTwoMinutes(), HOUR_MS);
    await pressButton('End');
    expectText('Ended when the app was closed. Last activity at 9:04.');
  });

  test('a launch over 4 h later ends the session', async () => {
    const phone = await killAndRelaunch(await runForTwoMinutes(), 5 * HOUR_MS);
    expectText('Start Session');
    expect(listStoredSessions(phone.storage)).toMatchObject([
      {endedAt: '2027-01-12T09:04:00.000Z'},
    ]);
  });
});

describe('on a full disk', () => {
  const endOnFullDisk = async () => {
    const phone = await runForTwoMinutes();
    phone.storage.capacityBytes = 0;
    await pressButton('End');
    return phone;
  };

  test('the summary shows figures from memory with an inline error', async () => {
    await endOnFullDisk();
    expectText('2 min of the 2 min tracked.');
    expectText('Each bar is 1 minute');
    expectText(/not saved yet/);
  });

  test.each([
    ['on Retry', () => pressButton('Retry')],
    ['automatically', (phone) => phone.feedPose(null, 5)],
  ])('the session is saved %s once there is room', async (_, triggerRetry) => {
    const phone = await endOnFullDisk();
    phone.storage.capacityBytes = Infinity;
    await triggerRetry(phone);
    expectNoText(/not saved yet/);
    expect(listStoredSessions(phone.storage)).toHaveLength(1);
  });
});

describe("Android's back button", () => {
  const backHandlers = new Set();

  beforeAll(() => {
    jest
      .spyOn(BackHandler, 'addEventListener')
      .mockImplementation((eventName, handler) => {
        backHandlers.add(handler);
        return {remove: () => backHandlers.delete(handler)};
      });
  });

  const dispatchBackPress = () =>
    [...backHandlers].reverse().some((handler) => handler());

  test.each([
    [['History'], 'Start Session'],
    [['Settings'], 'Start Session'],
    [['Settings', 'Recalibrate'], 'Grace period'],
    [['Setup guide'], 'Start Session'],
    [['Setup guide', 'Continue'], 'Continue'],
    [['Start Session'], 'Session paused'],
    [['Start Session', 'Recalibrate'], 'Paused'],
    [['Start Session', 'End'], 'Last session'],
  ])('after %j shows "%s"', async (buttonNames, expectedText) => {
    await launchApp({isCalibrated: true});
    for (const name of buttonNames) {
      await pressButton(name);
    }
    await performAction(dispatchBackPress);
    expectText(expectedText);
  });

  test('on Home is left to the system', async () => {
    await launchApp();
    expect(dispatchBackPress()).toBe(false);
  });
});

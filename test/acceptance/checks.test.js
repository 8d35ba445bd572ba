import {screen} from '@testing-library/react-native';
import {POSE} from '../../dev/simulation/readings';
import {
  expectNoText,
  expectText,
  getGaugeText,
  launchApp,
  launchCalibration,
  launchLiveSession,
  pressButton,
} from '../support/appDriver';
import {listStoredSessions} from '../support/storedData';

const endAndReadEvents = async (phone) => {
  await pressButton('End');
  return phone.readRow('timelines:2027-01-12')[0].events;
};

test('check 1: empty start', async () => {
  await launchApp();
  expectText('No sessions yet');
  expectText('Not calibrated');
  await pressButton('History');
  expectText('Your sessions will appear here');
});

test('check 2: camera denied', async () => {
  const phone = await launchApp({
    hasPermission: false,
    willGrantPermission: false,
  });
  await pressButton('Start Session');
  expectText('Plumbline needs the camera');
  expectNoText('Continue');
  await pressButton('Open settings');
  expect(phone).toMatchObject({
    permissionRequestCount: 1,
    openSettingsCount: 1,
    cameraRun: null,
  });
});

describe.each([2, 4, 10, 30])('at %d readings a second', (rateHz) => {
  test('check 3: calibration saved', async () => {
    const phone = await launchCalibration({rateHz});
    await phone.feedPose(POSE.upright, 9);
    expect(phone.readRow('calibration').current).toMatchObject({
      neckBaselineDeg: 10,
      torsoBaselineDeg: 5,
    });
    expectText('Monitoring');
  });

  test('check 4: calibration fails', async () => {
    const phone = await launchCalibration({rateHz});
    await phone.feedPose(
      (index) => (index % 2 ? POSE.nobody : POSE.upright),
      9,
    );
    expect(screen.getByRole('button', {name: 'Retry'})).toBeOnTheScreen();
    expect(phone.readRow('calibration').current).toBeNull();
  });

  test('check 5: grace period holds', async () => {
    const phone = await launchLiveSession({rateHz});
    await phone.feedPose({neck: 15}, 4);
    expect(getGaugeText('Neck')).toBe('Drifting, 15 degrees forward, limit 12');
    await phone.feedPose({neck: 2}, 5);
    expect(getGaugeText('Neck')).toBe('Good, 2 degrees forward, limit 12');
    expect(phone.prompts).toEqual([]);
    expect(await endAndReadEvents(phone)).toEqual([]);
  });

  test('check 6: neck alert', async () => {
    const phone = await launchLiveSession({
      rateHz,
      settings: {promptType: 'spoken'},
    });
    await phone.feedPose(POSE.upright, 2);
    await phone.feedPose({neck: 15}, 7);
    expect(phone.prompts).toEqual([{speech: 'Lift your head'}]);

    const events = await endAndReadEvents(phone);
    expect(events).toEqual([[expect.any(Number), 'neck_alert']]);
    const alertDelayMs = events[0][0] - 2000;
    expect(alertDelayMs).toBeGreaterThanOrEqual(5000);
    expect(alertDelayMs).toBeLessThanOrEqual(6000);
  });

  test('check 7: repeat prompt', async () => {
    const phone = await launchLiveSession({
      rateHz,
      settings: {promptType: 'spoken'},
    });
    await phone.feedPose(POSE.slouch, 5 + 65);
    expect(phone.prompts).toEqual(Array(3).fill({speech: 'Sit up straight'}));
  });

  test('check 8: auto-pause', async () => {
    const phone = await launchLiveSession({rateHz});
    await phone.feedPose(POSE.upright, 5);
    await phone.feedPose(POSE.nobody, 2.5);
    expectText('Monitoring');
    await phone.feedPose(POSE.nobody, 1);
    expectText('Away (paused)');
    await phone.feedPose(POSE.nobody, 6.5);
    await phone.feedPose(POSE.upright, 1.5);
    expectText('Away (paused)');
    await phone.feedPose(POSE.upright, 1);
    expectText('Monitoring');

    await pressButton('End');
    const [{awaySec, trackedSec}] = listStoredSessions(phone.storage);
    expect(Math.abs(awaySec - 9)).toBeLessThanOrEqual(0.5);
    expect(Math.abs(trackedSec - 5)).toBeLessThanOrEqual(0.5);
  });

  test('check 9: score', async () => {
    const phone = await launchLiveSession({rateHz});
    // The 5 s of grace count as good.
    await phone.feedPose(POSE.upright, 85);
    await phone.feedPose({torso: 40}, 35.5);
    await pressButton('End');
    expectText('75%');
  });

  test('check 10: stand-up', async () => {
    const phone = await launchLiveSession({
      rateHz,
      settings: {standUpMinutes: 20},
    });
    await phone.feedPose(POSE.upright, 20 * 60 - 1);
    expectNoText('Time to stand up');
    await phone.feedPose(POSE.upright, 1);
    expectText('Time to stand up');

    await pressButton('Snooze 5 min');
    await phone.feedPose(POSE.upright, 5 * 60 - 1);
    expectNoText('Time to stand up');
    await phone.feedPose(POSE.upright, 1);
    expectText('Time to stand up');
  });
});

test('check 11: background', async () => {
  const phone = await launchLiveSession();
  await phone.feedPose(POSE.upright, 10);
  const {id} = phone.readOpenSession();

  await phone.moveToBackground();
  await phone.moveToForeground();
  expect(phone.readOpenSession().state).toBe('paused_system');
  expect(phone.cameraRun).toBeNull();
  expectText(/Resume when you are ready/);

  await pressButton('Resume');
  expect(phone.readOpenSession()).toMatchObject({
    id,
    state: 'monitoring',
    trackedSec: 9.75,
  });
  expect(phone.cameraRun).not.toBeNull();
});

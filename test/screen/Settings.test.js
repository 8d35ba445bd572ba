import Slider from '@react-native-community/slider';
import {fireEvent, screen, within} from '@testing-library/react-native';
import {POSE} from '../../dev/simulation/readings';
import {
  expectText,
  getGaugeText,
  launchApp,
  launchLiveSession,
  performAccessibilityAction,
  performAction,
  pressButton,
} from '../support/appDriver';

const openSettings = async (options) => {
  const phone = await launchApp({isCalibrated: true, ...options});
  await pressButton('Settings');
  return phone;
};

describe.each([
  ['Neck sensitivity', 'neckSensitivity', 4],
  ['Torso sensitivity', 'torsoSensitivity', 4],
  ['Grace period', 'graceSeconds', 6],
  ['Repeat interval', 'repeatSeconds', 35],
  ['Stand-up interval', 'standUpMinutes', 50],
])('the "%s" slider', (label, name, nextValue) => {
  test('stores a dragged value', async () => {
    const phone = await openSettings();
    const slider = within(screen.getByLabelText(label)).UNSAFE_getByType(
      Slider,
    );
    await performAction(() => fireEvent(slider, 'valueChange', nextValue));
    expect(phone.readRow('settings')[name]).toBe(nextValue);
  });

  test("stores a screen reader's increment", async () => {
    const phone = await openSettings();
    await performAccessibilityAction(screen.getByLabelText(label), 'increment');
    expect(phone.readRow('settings')[name]).toBe(nextValue);
  });
});

test.each([
  ['Stand-up reminder', 'standUpEnabled'],
  ['Auto-pause', 'autoPause'],
])('the "%s" switch stores %s', async (label, name) => {
  const phone = await openSettings();
  await performAction(() =>
    fireEvent(screen.getByLabelText(label), 'valueChange', false),
  );
  expect(phone.readRow('settings')[name]).toBe(false);
});

test('Try prompt plays the chosen style', async () => {
  const phone = await openSettings();
  await performAction(() =>
    fireEvent.press(screen.getByRole('radio', {name: 'Spoken'})),
  );
  await pressButton('Try prompt');
  expect(phone.prompts).toEqual([{speech: 'Sit up straight'}]);
});

test('an invalid stored value shows its default and the others stay', async () => {
  await openSettings({settings: {graceSeconds: 99, repeatSeconds: 60}});
  expectText('5 s');
  expectText('60 s');
});

describe('the gauges', () => {
  test('turn at the first degree over the threshold in a 0 to 25° sweep', async () => {
    const phone = await openSettings({settings: {neckSensitivity: 4}});
    const goodDegrees = [];
    for (let neck = 0; neck <= 25; neck++) {
      await phone.feedPose({neck}, 1);
      if (getGaugeText('Neck').startsWith('Good')) {
        goodDegrees.push(neck);
      }
    }
    expect(goodDegrees).toEqual([0, 1, 2, 3, 4, 5, 6, 7, 8, 9]);
  });

  test('never prompt', async () => {
    const phone = await openSettings();
    await phone.feedPose(POSE.slump, 10);
    expect(phone.prompts).toEqual([]);
  });

  test('restart after an interruption, on return to the foreground', async () => {
    const phone = await openSettings();
    await performAction(() =>
      phone.cameraRun.onError({code: 'camera_interrupted'}),
    );
    await phone.moveToBackground();
    await phone.moveToForeground();
    expect(phone.cameraRun).not.toBeNull();
  });

  test('continue after time in the background', async () => {
    const phone = await openSettings();
    await phone.moveToBackground();
    await phone.feedPose(POSE.upright, 60);
    await phone.moveToForeground();
    await phone.feedPose({torso: 4}, 1);
    expect(getGaugeText('Torso')).toBe('Good, 4 degrees forward, limit 9');
  });

  test.each([
    [{isCalibrated: false}, 'Calibrate to see the gauges move.'],
    [{hasPermission: false}, 'Allow camera access to see the gauges move.'],
  ])('stay off with %j', async (options, expectedText) => {
    const phone = await openSettings(options);
    expectText(expectedText);
    expect(phone).toMatchObject({cameraRun: null, permissionRequestCount: 0});
  });
});

test('Delete all data during a session returns to a first launch', async () => {
  const phone = await launchLiveSession({settings: {graceSeconds: 9}});
  await phone.feedPose(POSE.crane, 70);
  for (const name of ['Back', 'Settings', 'Delete all data', 'Delete']) {
    await pressButton(name);
  }
  await phone.feedPose(POSE.crane, 30);
  await phone.moveToBackground();
  expectText('No sessions yet');
  expectText('Not calibrated');
  expect(phone.storage.rows.size).toBe(0);
});

import {act, fireEvent, screen} from '@testing-library/react-native';
import {POSE} from '../../dev/simulation/readings';
import {
  expectText,
  launchApp,
  launchLiveSession,
  performAction,
  pressButton,
} from '../support/appDriver';

const DENIED = {hasPermission: false, willGrantPermission: false};

test.each([
  ['Plumbline needs the camera', DENIED],
  ['No front camera found', {hasFrontCamera: false}],
  ['Posture detection could not start', {canLoadModels: false}],
])('Live explains "%s" and starts no session', async (title, phoneState) => {
  const phone = await launchLiveSession(phoneState);
  expectText(title);
  expect(phone.readOpenSession()).toBeUndefined();
});

test('Retry starts the session once the detector loads', async () => {
  const phone = await launchLiveSession({canLoadModels: false});
  phone.canLoadModels = true;
  await pressButton('Retry');
  expectText('Monitoring');
});

test('a permission granted in the system settings applies without a new request', async () => {
  const phone = await launchApp(DENIED);
  await pressButton('Setup guide');
  await phone.moveToBackground();
  phone.hasPermission = true;
  await phone.moveToForeground();
  expectText('Continue');
  expect(phone.permissionRequestCount).toBe(1);
});

test.each([
  ['visible', POSE.upright],
  ['not visible', POSE.nobody],
])(
  'Setup reports each landmark as %s and allows Continue',
  async (status, pose) => {
    const phone = await launchApp({hasPermission: false});
    await pressButton('Setup guide');
    await phone.feedPose(pose, 1);
    for (const name of ['Ear', 'Shoulder', 'Hip']) {
      expect(screen.getByLabelText(`${name} ${status}`)).toBeOnTheScreen();
    }
    expect(screen.getByRole('button', {name: 'Continue'})).toBeEnabled();
  },
);

test('Setup restarts an interrupted camera on Retry', async () => {
  const phone = await launchApp();
  await pressButton('Setup guide');
  await performAction(() =>
    phone.cameraRun.onError({code: 'camera_interrupted'}),
  );
  expect(phone.cameraRun).toBeNull();
  await pressButton('Retry');
  expect(phone.cameraRun).not.toBeNull();
});

test('going back while the models load starts no session', async () => {
  const phone = await launchApp({isCalibrated: true});
  let finishLoading;
  phone.devices.poseSource.loadModels = () =>
    new Promise((resolve) => {
      finishLoading = resolve;
    });
  await pressButton('Start Session');
  await act(async () =>
    fireEvent.press(screen.getByRole('button', {name: 'Back'})),
  );
  await performAction(finishLoading);
  expect(phone.readOpenSession()).toBeUndefined();
});

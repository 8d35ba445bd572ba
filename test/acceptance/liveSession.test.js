import {screen} from '@testing-library/react-native';
import {AccessibilityInfo} from 'react-native';
import {POSE} from '../../dev/simulation/readings';
import {
  expectNoText,
  expectText,
  launchLiveSession,
  performAction,
  pressButton,
} from '../support/appDriver';

const interruptCamera = (phone) =>
  performAction(() => phone.cameraRun.onError({code: 'camera_interrupted'}));

describe('prompts', () => {
  test.each([
    ['sound', [{tone: 'posture'}, {tone: 'standUp'}]],
    ['haptic', [{haptic: 'posture'}, {haptic: 'standUp'}]],
    [
      'spoken',
      [
        {speech: 'Sit up straight and lift your head'},
        {speech: 'Time to stand up'},
      ],
    ],
  ])(
    'the %s style has distinct posture and stand-up cues',
    async (promptType, expectedPrompts) => {
      const phone = await launchLiveSession({
        rateHz: 2,
        settings: {promptType, standUpMinutes: 20},
      });
      await phone.feedPose(POSE.slump, 7);
      await phone.feedPose(POSE.upright, 1200);
      expect(phone.prompts).toEqual(expectedPrompts);
    },
  );

  test('unavailable speech falls back to a haptic', async () => {
    const phone = await launchLiveSession({
      canSpeak: false,
      settings: {promptType: 'spoken'},
    });
    await phone.feedPose(POSE.crane, 7);
    expect(phone.prompts).toEqual([{haptic: 'posture'}]);
  });

  test('the phrase shows until the posture recovers', async () => {
    const phone = await launchLiveSession();
    await phone.feedPose(POSE.crane, 7);
    expectText('Lift your head');
    await phone.feedPose(POSE.upright, 3);
    expectNoText('Lift your head');
  });
});

describe('status', () => {
  test('shows the timer and the running score', async () => {
    const phone = await launchLiveSession();
    await phone.feedPose(POSE.upright, 65);
    expectText('1:05');
    expectText('100%');
  });

  test('shows No person with auto-pause off', async () => {
    const phone = await launchLiveSession({settings: {autoPause: false}});
    await phone.feedPose(POSE.nobody, 4);
    expectText('No person');
  });

  test('is announced to screen readers', async () => {
    const phone = await launchLiveSession();
    await phone.feedPose(POSE.nobody, 4);
    expect(AccessibilityInfo.announceForAccessibility).toHaveBeenLastCalledWith(
      'Away (paused)',
    );
  });

  test('says why readings are invalid', async () => {
    const phone = await launchLiveSession();
    await phone.feedPose(POSE.standing, 4);
    expectText('Sit down to be tracked');
  });

  test('offers to recalibrate when the other side is seen', async () => {
    const phone = await launchLiveSession();
    await phone.feedPose(POSE.otherSide, 4);
    await pressButton('Phone or chair moved? Recalibrate');
    expectText('Sit in your best comfortable posture');
  });

  test.each([
    [0.19, true, 1],
    [0.2, true, 0],
    [0.1, false, 0],
    [-1, true, 0],
  ])(
    'battery level %d with isUnplugged %p shows %d banners',
    async (level, isUnplugged, bannerCount) => {
      const phone = await launchLiveSession();
      phone.battery = {level, isUnplugged};
      await phone.feedPose(POSE.upright, 5);
      expect(screen.queryAllByText('Plug in for long sessions')).toHaveLength(
        bannerCount,
      );
    },
  );

  test('steady readings re-render only the timer', async () => {
    const listTextProps = () =>
      screen.getAllByText(/./).map(({props}) => props);
    const phone = await launchLiveSession();
    await phone.feedPose(POSE.upright, 2);
    const propsBefore = listTextProps();
    await phone.feedPose((index) => ({neck: (index % 3) / 10}), 10);
    const changedProps = listTextProps().filter(
      (props) => !propsBefore.includes(props),
    );
    expect(changedProps.map(({children}) => children)).toEqual(['0:12']);
  });
});

describe('the camera', () => {
  test('keeps running with the preview hidden', async () => {
    const phone = await launchLiveSession();
    const {cameraRun} = phone;
    await pressButton('Hide preview');
    expect(phone.cameraRun).toBe(cameraRun);
    expect(
      screen.UNSAFE_getByType(phone.devices.poseSource.CameraView).props
        .isPreviewVisible,
    ).toBe(false);
  });

  test('matches the chip through repeated Pause and Resume', async () => {
    const phone = await launchLiveSession();
    for (let index = 0; index < 10; index++) {
      await pressButton('Pause');
      expectText('Paused');
      expect(phone.cameraRun).toBeNull();
      await pressButton('Resume');
      expectText('Monitoring');
      expect(phone.cameraRun).not.toBeNull();
    }
  });

  test('a refused restart after an interruption keeps the same session', async () => {
    const phone = await launchLiveSession();
    const {id} = phone.readOpenSession();
    await interruptCamera(phone);
    await pressButton('Resume');
    await interruptCamera(phone);
    expect(phone.readOpenSession().state).toBe('paused_system');
    await pressButton('Resume');
    expect(phone.readOpenSession()).toMatchObject({id, state: 'monitoring'});
  });

  test('is turned off after 15 s without a frame', async () => {
    const phone = await launchLiveSession();
    await phone.feedPose(null, 16);
    expectText(/Resume when you are ready/);
    expect(phone.cameraRun).toBeNull();
  });

  test.each([
    ['an error', interruptCamera, [{speech: 'Monitoring has stopped'}]],
    [
      'a stall',
      (phone) => phone.feedPose(null, 60),
      [{speech: 'Monitoring has stopped'}],
    ],
    ['the background', (phone) => phone.moveToBackground(), []],
  ])(
    'is cued only for a fault when stopped by %s',
    async (_, stopCamera, expectedPrompts) => {
      const phone = await launchLiveSession({settings: {promptType: 'spoken'}});
      await stopCamera(phone);
      expect(phone.prompts).toEqual(expectedPrompts);
    },
  );

  test('is mounted only by the focused screen', async () => {
    const phone = await launchLiveSession();
    await pressButton('Recalibrate');
    expect(
      screen.UNSAFE_getAllByType(phone.devices.poseSource.CameraView),
    ).toHaveLength(1);
  });
});

test('the screen stays awake until the session ends', async () => {
  const phone = await launchLiveSession();
  expect(phone.isKeptAwake).toBe(true);
  await pressButton('End');
  expect(phone.isKeptAwake).toBe(false);
});

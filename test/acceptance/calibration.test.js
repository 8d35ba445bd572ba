import {POSE} from '../../dev/simulation/readings';
import {
  STORED_CALIBRATION,
  expectText,
  launchApp,
  launchCalibration,
  launchLiveSession,
  pressButton,
} from '../support/appDriver';
import {listStoredSessions} from '../support/storedData';

test('calibration never skips frames', async () => {
  const phone = await launchCalibration();
  expect(phone.cameraRun.canSkipFrames).toBe(false);
});

test('the start and the end of the capture are cued in the chosen style', async () => {
  const phone = await launchCalibration({settings: {promptType: 'spoken'}});
  await phone.feedPose(POSE.upright, 20);
  expect(phone.prompts).toEqual([
    {speech: 'Hold still'},
    {speech: 'Calibration done'},
  ]);
});

test('Retry succeeds after a run with no frames', async () => {
  const phone = await launchCalibration();
  await phone.feedPose(null, 24);
  await pressButton('Retry');
  await phone.feedPose(POSE.upright, 9);
  expectText('Monitoring');
});

test('time in the background restarts the run', async () => {
  const phone = await launchCalibration();
  await phone.feedPose(POSE.slump, 7);
  await phone.moveToBackground();
  await phone.feedPose(POSE.slump, 60);
  await phone.moveToForeground();
  await phone.feedPose(POSE.upright, 9);
  expect(phone.readRow('calibration').current.neckBaselineDeg).toBe(10);
});

describe('during a session', () => {
  test('success resumes the session with the new calibration', async () => {
    const phone = await launchLiveSession();
    const {id} = phone.readOpenSession();
    await pressButton('Recalibrate');
    await phone.feedPose(POSE.crane, 20);
    const {current} = phone.readRow('calibration');
    expect(current.neckBaselineDeg).toBe(30);
    expect(phone.readOpenSession()).toMatchObject({
      id,
      calibrationId: current.id,
      state: 'monitoring',
      neckAlerts: 0,
    });
  });

  test('failure keeps the old baseline and stays paused', async () => {
    const phone = await launchLiveSession();
    await pressButton('Recalibrate');
    await phone.feedPose(POSE.nobody, 24);
    await pressButton('Back');
    expect(phone.readRow('calibration').current).toEqual(STORED_CALIBRATION);
    expect(phone.readOpenSession().state).toBe('paused_user');
  });
});

describe('from Settings', () => {
  test('a first calibration passes through Setup and returns to Settings', async () => {
    const phone = await launchApp();
    await pressButton('Settings');
    await pressButton('Calibrate');
    await pressButton('Continue');
    await phone.feedPose(POSE.upright, 9);
    expectText('Grace period');
    expectText('Calibrated on Tuesday 12 January');
  });

  test('past sessions keep their calibrationId', async () => {
    const phone = await launchLiveSession();
    await pressButton('End');
    await pressButton('Done');
    await pressButton('Settings');
    await pressButton('Recalibrate');
    await phone.feedPose(POSE.upright, 9);
    expect(phone.readRow('calibration').current.id).not.toBe(
      STORED_CALIBRATION.id,
    );
    expect(listStoredSessions(phone.storage)[0].calibrationId).toBe(
      STORED_CALIBRATION.id,
    );
  });
});

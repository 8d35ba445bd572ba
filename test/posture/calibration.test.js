import {POSE, createReading} from '../../dev/simulation/readings';
import {
  computeCalibration,
  createCalibrationRun,
  getCalibrationResult,
  updateCalibrationRun,
} from '../../src/posture/calibration';

const repeatPose = (pose, count) => Array(count).fill(createReading(pose));

describe('computeCalibration', () => {
  test('the median ignores an outlier', () => {
    const readings = [{neck: -1}, {neck: 0}, {neck: 60}].map((pose) =>
      createReading(pose),
    );
    expect(computeCalibration(readings)).toMatchObject({
      neckBaselineDeg: 10,
      torsoBaselineDeg: 5,
    });
  });

  test('uses only the majority side', () => {
    const readings = [
      ...repeatPose({side: 'left', neck: 2}, 3),
      ...repeatPose({neck: 30}, 2),
    ];
    expect(computeCalibration(readings)).toMatchObject({
      side: 'left',
      neckBaselineDeg: 12,
    });
  });

  test('succeeds at exactly 60% valid frames', () => {
    const readings = [
      ...repeatPose(POSE.upright, 60),
      ...repeatPose(POSE.nobody, 40),
    ];
    expect(computeCalibration(readings).validFrameRatio).toBe(0.6);
  });

  test('fails at 59% valid frames', () => {
    const readings = [
      ...repeatPose(POSE.upright, 59),
      ...repeatPose(POSE.nobody, 41),
    ];
    expect(computeCalibration(readings)).toBeNull();
  });

  test('fails with no frames', () => {
    expect(computeCalibration([])).toBeNull();
  });
});

describe('a calibration run', () => {
  const run = createCalibrationRun(0);

  test('waits while nobody is in view', () => {
    expect(
      updateCalibrationRun(run, 14999, createReading(POSE.nobody)).phase,
    ).toBe('waiting');
  });

  test('counts down from the first valid reading', () => {
    expect(updateCalibrationRun(run, 500, createReading()).phase).toBe(
      'countdown',
    );
  });

  test('counts down after 15 s regardless', () => {
    expect(updateCalibrationRun(run, 15000).phase).toBe('countdown');
  });

  test('captures only the 5 s after the 3 s countdown', () => {
    let currentRun = run;
    for (let nowMs = 0; nowMs <= 10000; nowMs += 1000) {
      currentRun = updateCalibrationRun(
        currentRun,
        nowMs,
        createReading({}, nowMs),
      );
    }
    expect(currentRun.readings.map(({timestamp}) => timestamp)).toEqual([
      3000, 4000, 5000, 6000, 7000,
    ]);
  });

  test('fails when the camera stalls after 1 s', () => {
    const readings = [0, 250, 500, 750, 1000].map((atMs) =>
      createReading({}, atMs),
    );
    expect(getCalibrationResult({readings})).toBeNull();
  });
});

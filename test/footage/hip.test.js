import {generateFrames} from '../../dev/bench/syntheticFrames';
import {loadNodeModels} from '../../dev/inference/nodeModels';
import {
  describeReading,
  monitorReadings,
  replayFrames,
} from '../../dev/replay/replayFrames';
import {trackFrames} from '../../dev/replay/trackFrames';
import {computeCalibration} from '../../src/posture/calibration';
import {DEFAULT_SETTINGS} from '../../src/posture/settings';
import {clampValue} from '../../src/vision/geometry';
import {describeWithFootage} from '../support/footage';
import {getMedianDeg, selectRange} from './support/reports';
import {loadStill, loadUprightSitter, shiftRows} from './support/stillFrames';

describeWithFootage('the steadied hip', () => {
  let models;
  beforeAll(async () => {
    models = await loadNodeModels();
  });

  test.each([40, 12, -40])(
    'follows a chair that rolls by %d px',
    async (distancePx) => {
      const sitter = loadUprightSitter();
      const frames = generateFrames(12000, (atMs) =>
        shiftRows(
          sitter,
          () => distancePx * clampValue((atMs - 4000) / 1000, 0, 1),
        ),
      );

      const {calibration, readings, prompts} = await replayFrames(
        frames,
        models,
        {
          calibrationRange: {fromMs: 1000, toMs: 3000},
          graceSeconds: 2,
        },
      );

      const rolledDeg = getMedianDeg(selectRange(readings, 7), 'torso');
      expect(Math.abs(rolledDeg - calibration.torsoBaselineDeg)).toBeLessThan(
        3,
      );
      expect(prompts).toEqual([]);
    },
  );

  // Dark trousers on a dark chair hide the hip in these photos.
  test.each(['dim-014', 'dim-049'])(
    'gives no prompt on %s after the camera restarts',
    async (name) => {
      const sitter = loadStill(`labelled/${name}.jpg`);
      const trackSitter = async (durationMs, canSkip) =>
        (
          await trackFrames(
            generateFrames(durationMs, () => sitter),
            models,
            () => canSkip,
          )
        ).readings;
      const calibration = computeCalibration(
        (await trackSitter(8000, false)).slice(-20),
      );

      const {monitor, prompts} = monitorReadings(
        await trackSitter(20000, true),
        0,
        {settings: DEFAULT_SETTINGS, calibration},
      );

      expect(monitor.trackedMs).toBeGreaterThan(18000);
      expect(prompts).toEqual([]);
    },
  );

  test('reads upright the same whether the session began upright or slouched', async () => {
    const upright = loadStill('labelled/bright-092.jpg');
    const readUprightDegAfter = async (firstFrame) => {
      const frames = generateFrames(16000, (atMs) =>
        atMs < 6000 ? firstFrame : upright,
      );
      const {readings} = await trackFrames(frames, models);
      return getMedianDeg(readings.slice(-24).map(describeReading), 'torso');
    };

    const afterSlouchDeg = await readUprightDegAfter(
      loadStill('labelled/bright-030.jpg'),
    );

    expect(
      Math.abs(afterSlouchDeg - (await readUprightDegAfter(upright))),
    ).toBeLessThan(3);
  });
});

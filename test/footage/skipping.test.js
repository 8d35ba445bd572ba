import {generateFrames, mapPixels} from '../../dev/bench/syntheticFrames';
import {loadNodeModels} from '../../dev/inference/nodeModels';
import {replayFrames} from '../../dev/replay/replayFrames';
import {describeWithFootage} from '../support/footage';
import {selectRange} from './support/reports';
import {
  HANDS_REGION,
  HIP_Y,
  SHOULDER_Y,
  addFlicker,
  loadUprightSitter,
  mapRegion,
  getPointAbove,
} from './support/stillFrames';

const calibrationRange = {fromMs: 1000, toMs: 2000};

describeWithFootage('frame skipping', () => {
  let models;
  let sitter;
  beforeAll(async () => {
    models = await loadNodeModels();
    sitter = loadUprightSitter();
  });

  test('a slouch that creeps in over 60 s prompts within 3 s of a run without skipping', async () => {
    const replayCreep = async (canSkip) => {
      const frames = generateFrames(60000, (atMs) =>
        getPointAbove(sitter, HIP_Y, (20 * atMs) / 60000),
      );
      return (await replayFrames(frames, models, {calibrationRange, canSkip}))
        .prompts[0];
    };

    const prompt = await replayCreep(true);
    const expectedPrompt = await replayCreep(false);

    expect(Math.abs(prompt.t - expectedPrompt.t)).toBeLessThanOrEqual(3);
  });

  describe.each([
    {
      name: 'heavy sensor noise',
      disturbFrame: (frame) => frame,
      noiseAmplitude: 20,
    },
    {
      name: 'lights that dim to a fifth',
      disturbFrame: (frame, atMs) => {
        const gain = Math.max(0.2, 1 - atMs / 20000);
        return mapPixels(frame, (value) => value * gain);
      },
    },
    {
      name: 'typing hands',
      disturbFrame: (frame, atMs) =>
        mapRegion(frame, HANDS_REGION, (value, x) =>
          (x + atMs / 50) % 20 < 10 ? 200 : value,
        ),
    },
    {name: 'a flickering screen', disturbFrame: addFlicker},
  ])(
    'with $name, and a craned head from 20 s',
    ({disturbFrame, noiseAmplitude}) => {
      let report;
      beforeAll(async () => {
        const craned = getPointAbove(sitter, SHOULDER_Y, 30);
        const frames = generateFrames(
          27000,
          (atMs) => disturbFrame(atMs < 20000 ? sitter : craned, atMs),
          noiseAmplitude,
        );
        report = await replayFrames(frames, models, {calibrationRange});
      });

      test('the only prompt follows the grace period and the smoothing', () => {
        expect(report.prompts).toHaveLength(1);
        expect(selectRange(report.prompts, 25, 26)).toEqual(report.prompts);
      });

      test('a model runs for under a third of the frames', () => {
        expect(report.modelRuns).toBeLessThan(report.readings.length / 3);
      });
    },
  );
});

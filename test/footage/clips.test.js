import {
  CALIBRATION_RANGES,
  ORIENTATION_FILTERS,
  loadClip,
} from '../../dev/bench/clips';
import {loadNodeModels} from '../../dev/inference/nodeModels';
import {replayFrames} from '../../dev/replay/replayFrames';
import {trackFrames} from '../../dev/replay/trackFrames';
import {isValidReading} from '../../src/posture/reading';
import {describeWithFootage} from '../support/footage';
import {getMedianDeg, selectRange} from './support/reports';

describeWithFootage('clips', () => {
  let models;
  beforeAll(async () => {
    models = await loadNodeModels();
  });

  describe.each(Object.entries(ORIENTATION_FILTERS))('%s', (_, filter) => {
    const replayClip = async (name, options) =>
      replayFrames(await loadClip(name, filter), models, {
        calibrationRange: CALIBRATION_RANGES[name],
        ...options,
      });

    describe('slouch-and-recover', () => {
      let prompts;
      beforeAll(async () => {
        ({prompts} = await replayClip('slouch-and-recover', {graceSeconds: 2}));
      });

      test('prompts for the neck during the slouch', () => {
        expect(
          selectRange(prompts, 5.5, 8.5).flatMap(({areas}) => areas),
        ).toContain('neck');
      });

      test('does not prompt after the recovery', () => {
        expect(selectRange(prompts, 10)).toEqual([]);
      });

      test('prompts within 0.5 s of a run that skips no frame', async () => {
        const expected = await replayClip('slouch-and-recover', {
          graceSeconds: 2,
          canSkip: false,
        });

        expect(prompts.map(({areas}) => areas)).toEqual(
          expected.prompts.map(({areas}) => areas),
        );
        expect(
          Math.abs(prompts[0].t - expected.prompts[0].t),
        ).toBeLessThanOrEqual(0.5);
      });
    });

    describe('calm-sitting', () => {
      let report;
      beforeAll(async () => {
        report = await replayClip('calm-sitting');
      });

      test('does not prompt while the user sits upright', () => {
        expect(selectRange(report.prompts, 0, 45)).toEqual([]);
      });

      test('tracks every frame while the user sits side-on', () => {
        expect(
          selectRange(report.readings, 0, 45).filter(({valid}) => !valid),
        ).toEqual([]);
      });

      test('runs a model for under half of the frames', () => {
        expect(report.modelRuns).toBeLessThan(report.readings.length / 2);
      });
    });

    describe('lean-then-stand', () => {
      let readings;
      beforeAll(async () => {
        ({readings} = await replayClip('lean-then-stand'));
      });

      test('reads the lean at least 15° over sitting', () => {
        const sittingDeg = getMedianDeg(selectRange(readings, 0, 4.5), 'torso');
        const leaningDeg = getMedianDeg(
          selectRange(readings, 5.5, 7.5),
          'torso',
        );

        expect(leaningDeg - sittingDeg).toBeGreaterThanOrEqual(15);
      });

      test('does not track standing', () => {
        expect(selectRange(readings, 8.5).filter(({valid}) => valid)).toEqual(
          [],
        );
      });
    });

    test('brief-reach gets no prompt and counts as good posture', async () => {
      const {prompts, session} = await replayClip('brief-reach', {
        graceSeconds: 3,
      });

      expect(prompts).toEqual([]);
      expect(session.goodSec).toBeGreaterThan(2.5);
    });

    test('passer-by is never tracked', async () => {
      const {readings} = await trackFrames(
        await loadClip('passer-by', filter),
        models,
      );

      expect(readings.map(isValidReading)).toEqual(Array(16).fill(false));
    });
  });
});

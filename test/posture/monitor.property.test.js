import fc from 'fast-check';
import {POSE} from '../../dev/simulation/readings';
import {runSessionScript} from '../../dev/simulation/sessionScript';
import {createSessionSimulator} from '../../dev/simulation/sessionSimulator';
import {getTotalSec} from '../../src/posture/session';
import {getThresholdDeg} from '../../src/posture/settings';
import {sumBy} from '../../src/posture/statistics';

fc.configureGlobal({seed: 20270108, numRuns: 100});

const sensitivity = fc.integer({min: 1, max: 5});
const options = fc.record({
  startedAt: fc.constant(0),
  rateHz: fc.constantFrom(2, 4, 10, 30),
  settings: fc.record({
    neckSensitivity: sensitivity,
    torsoSensitivity: sensitivity,
    graceSeconds: fc.integer({min: 2, max: 30}),
    autoPause: fc.boolean(),
  }),
});
const step = fc.tuple(
  fc.constantFrom(...Object.keys(POSE), 'pause', 'kill'),
  fc.integer({min: 1, max: 45}),
);
const entry = fc
  .tuple(fc.array(step, {minLength: 1}), options)
  .map((args) => runSessionScript(...args));

test('streak ≤ good ≤ tracked ≤ total', () => {
  fc.assert(
    fc.property(entry, ({session}) => {
      expect(session.longestGoodStreakSec).toBeLessThanOrEqual(session.goodSec);
      expect(session.goodSec).toBeLessThanOrEqual(session.trackedSec);
      expect(session.trackedSec).toBeLessThanOrEqual(getTotalSec(session));
    }),
  );
});

test('no time is counted twice', () => {
  fc.assert(
    fc.property(entry, ({session}) => {
      const countedSec =
        session.trackedSec + session.awaySec + session.pausedSec;
      expect(countedSec).toBeLessThan(getTotalSec(session) + 0.001);
    }),
  );
});

test('the buckets sum to the session', () => {
  fc.assert(
    fc.property(entry, ({session, timeline: {buckets}}) => {
      expect(sumBy(buckets, ([, trackedMs]) => trackedMs) / 1000).toBe(
        session.trackedSec,
      );
      expect(sumBy(buckets, ([, , goodMs]) => goodMs) / 1000).toBe(
        session.goodSec,
      );
    }),
  );
});

test('no prompt names an area whose 1 s average is under the threshold', () => {
  const deviationDeg = fc.integer({min: -10, max: 35});
  const posture = fc.tuple(
    fc.record({neck: deviationDeg, torso: deviationDeg}),
    fc.integer({min: 1, max: 40}),
  );
  let checkedCount = 0;
  fc.assert(
    fc.property(
      fc.array(posture, {minLength: 10}),
      options,
      (postures, {settings}) => {
        const poses = postures.flatMap(([pose, frameCount]) =>
          Array(frameCount).fill(pose),
        );
        const simulator = createSessionSimulator({settings, rateHz: 4});
        simulator.feedPose((index) => poses[index], poses.length / 4);

        for (const {atSec, areas} of simulator.getOutcomes('prompt')) {
          const lastSecond = poses.slice(atSec * 4 - 3, atSec * 4 + 1);
          for (const area of areas) {
            expect(sumBy(lastSecond, (pose) => pose[area]) / 4).toBeGreaterThan(
              getThresholdDeg(area, settings),
            );
            checkedCount++;
          }
        }
      },
    ),
  );
  expect(checkedCount).toBeGreaterThan(50);
});

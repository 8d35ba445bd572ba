import fc from 'fast-check';
import {POSE} from '../../dev/simulation/readings';
import {createSessionSimulator} from '../../dev/simulation/sessionSimulator';
import {shouldOfferRecalibration} from '../../src/posture/liveStatus';

/** Feeds [pose, durationSec] steps; returns each prompt as [atSec, ...areas]. */
const listPrompts = (steps, options) => {
  const simulator = createSessionSimulator(options);
  steps.forEach(([pose, durationSec]) => simulator.feedPose(pose, durationSec));
  return simulator
    .getOutcomes('prompt')
    .map(({atSec, areas}) => [atSec, ...areas]);
};

describe('no prompt', () => {
  test.each([
    ['while upright for the first 10 s', [[POSE.upright, 10]]],
    ['at exactly the thresholds', [[{neck: 12, torso: 9}, 60]]],
    ['while leaning 20° back', [[{neck: -20, torso: -20}, 60]]],
    [
      'for a 30° reach of 4 s',
      [
        [POSE.upright, 5],
        [{neck: 30, torso: 30}, 4],
        [POSE.upright, 10],
      ],
    ],
    [
      'for leaning forward and leaving',
      [
        [POSE.slump, 4],
        [POSE.nobody, 10],
      ],
    ],
    [
      'on return, for the lean before leaving',
      [
        [POSE.slump, 4],
        [POSE.nobody, 5],
        [POSE.slump, 6],
      ],
    ],
    ['while seen from the other side', [[{side: 'left', torso: 20}, 60]]],
  ])('%s', (_, steps) => {
    expect(listPrompts(steps)).toEqual([]);
  });

  test('after 3 s of nobody with auto-pause off, for the lean before it', () => {
    const steps = [
      [POSE.slump, 4],
      [POSE.nobody, 3],
      [POSE.slump, 6],
    ];
    expect(listPrompts(steps, {settings: {autoPause: false}})).toEqual([]);
  });

  test.each(['paused_user', 'paused_system', 'calibrating'])(
    'after %s, for the lean before it',
    (state) => {
      const simulator = createSessionSimulator();
      simulator.feedPose(POSE.slump, 4);
      simulator.sendInput({type: 'pause', state});
      simulator.sendInput({type: 'resume'});
      simulator.feedPose(POSE.slump, 4);
      expect(simulator.getOutcomes('prompt')).toEqual([]);
    },
  );

  test.each([2, 4])(
    'in an hour of 3° noise with 40° spikes at %d Hz',
    (rateHz) => {
      const noiseDeg = fc.sample(fc.integer({min: -3, max: 3}), {
        seed: 1,
        numRuns: 997,
      });
      const simulator = createSessionSimulator({rateHz});
      simulator.feedPose((index) => {
        const deviationDeg =
          index % (10 * rateHz) === 0 ? 40 : noiseDeg[index % noiseDeg.length];
        return {neck: deviationDeg, torso: deviationDeg};
      }, 3600);
      expect(simulator.getTotals()).toMatchObject({
        neckAlerts: 0,
        torsoAlerts: 0,
        score: 100,
      });
    },
  );
});

describe('prompt timing', () => {
  test('prompts when the grace period ends, then at each repeat interval', () => {
    expect(listPrompts([[POSE.slouch, 70]])).toEqual([
      [5, 'torso'],
      [35, 'torso'],
      [65, 'torso'],
    ]);
  });

  test('prompts just over the threshold', () => {
    expect(listPrompts([[{neck: 12.01}, 6]])).toEqual([[5, 'neck']]);
  });

  test('a recovery under 1 s does not restart the grace period', () => {
    const steps = [
      [POSE.crane, 2],
      [POSE.upright, 0.5],
      [POSE.crane, 4],
    ];
    expect(listPrompts(steps)).toEqual([[5, 'neck']]);
  });

  test('a recovery of over 1 s restarts the grace period', () => {
    const steps = [
      [POSE.crane, 2],
      [POSE.upright, 2],
      [POSE.crane, 7],
    ];
    expect(listPrompts(steps)).toEqual([[9.5, 'neck']]);
  });

  test('a new lapse prompts without waiting for the repeat interval', () => {
    const steps = [
      [POSE.crane, 6],
      [POSE.upright, 4],
      [POSE.crane, 7],
    ];
    expect(listPrompts(steps)).toEqual([
      [5, 'neck'],
      [15.5, 'neck'],
    ]);
  });

  test('a prompt waits for the other area when it is under 2 s from bad', () => {
    expect(
      listPrompts([
        [POSE.crane, 1],
        [POSE.slump, 10],
      ]),
    ).toEqual([[6.5, 'neck', 'torso']]);
  });

  test('prompts are at least 5 s apart', () => {
    expect(
      listPrompts([
        [POSE.crane, 2.5],
        [POSE.slump, 10],
      ]),
    ).toEqual([
      [5, 'neck'],
      [10, 'neck', 'torso'],
    ]);
  });

  test('one repeat timer serves both areas', () => {
    const promptTimes = listPrompts([
      [POSE.crane, 10],
      [POSE.slump, 40],
    ]).map(([atSec]) => atSec);
    expect(promptTimes).toEqual([5, 15.5, 45.5]);
  });

  test('side labels that swap on every third frame leave the prompts unchanged', () => {
    const getPose = (index) =>
      index % 3 === 1 ? {side: 'left', torso: -26} : POSE.slouch;
    expect(listPrompts([[getPose, 70]])).toEqual(
      listPrompts([[POSE.slouch, 70]]),
    );
  });
});

test('a combined prompt adds one to each counter', () => {
  const simulator = createSessionSimulator();
  simulator.feedPose(POSE.slump, 40);
  expect(simulator.getTotals()).toMatchObject({neckAlerts: 2, torsoAlerts: 2});
});

describe('the recalibration offer', () => {
  const getMostlyOtherSide = (index) =>
    index % 10 === 5 ? POSE.upright : POSE.otherSide;

  test.each([
    ['under 3 min of bad posture', [[POSE.slouch, 184]], false],
    ['3 min of bad posture', [[POSE.slouch, 186]], true],
    [
      '4 min of bad posture with a recovery',
      [
        [POSE.slouch, 120],
        [POSE.upright, 3],
        [POSE.slouch, 120],
      ],
      false,
    ],
    ['under 3 s of the other side', [[POSE.otherSide, 3]], false],
    ['3 s of the other side', [[POSE.otherSide, 3.25]], true],
    ['the other side with stray labels', [[getMostlyOtherSide, 10]], true],
    [
      'the calibrated side comes back',
      [
        [POSE.otherSide, 10],
        [POSE.upright, 2],
      ],
      false,
    ],
  ])('after %s', (_, steps, isOffered) => {
    const simulator = createSessionSimulator();
    steps.forEach(([pose, durationSec]) =>
      simulator.feedPose(pose, durationSec),
    );
    expect(shouldOfferRecalibration(simulator.getMonitor())).toBe(isOffered);
  });
});

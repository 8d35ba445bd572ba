import {POSE} from '../../dev/simulation/readings';
import {createSessionSimulator} from '../../dev/simulation/sessionSimulator';
import {getLiveStatus} from '../../src/posture/liveStatus';
import {listBuckets} from '../../src/posture/timeline';

const HOUR_SEC = 3600;

/** Returns a simulator with 10 s of upright readings, the last one at 9.75 s. */
const startUprightSession = (options) => {
  const simulator = createSessionSimulator(options);
  simulator.feedPose(POSE.upright, 10);
  return simulator;
};

describe('tracked time', () => {
  test('grace counts as good and bad does not', () => {
    const simulator = createSessionSimulator();
    simulator.feedPose(POSE.crane, 20.25);
    expect(simulator.getTotals()).toMatchObject({trackedSec: 20, goodSec: 5});
  });

  test('a 600 s stall is not tracked', () => {
    const simulator = startUprightSession();
    simulator.advanceClock(600);
    simulator.feedPose(POSE.upright, 1);
    expect(simulator.getTotals().trackedSec).toBe(9.75);
  });

  test.each([
    [2, 59.5],
    [4, 0],
  ])(
    'with one valid reading in %d, %d s of a minute are tracked',
    (period, trackedSec) => {
      const simulator = createSessionSimulator();
      simulator.feedPose(
        (index) => (index % period === 0 ? POSE.upright : POSE.nobody),
        60,
      );
      expect(simulator.getTotals().trackedSec).toBe(trackedSec);
    },
  );

  test('the other side is neither tracked nor away', () => {
    const simulator = startUprightSession();
    simulator.feedPose(POSE.otherSide, 60);
    expect(simulator.getTotals()).toMatchObject({trackedSec: 9.75, awaySec: 0});
  });

  test('minuteIndex includes pauses, and untracked minutes have no bucket', () => {
    const simulator = startUprightSession();
    simulator.sendInput({type: 'pause', state: 'paused_user'});
    simulator.advanceClock(225);
    simulator.sendInput({type: 'resume'});
    simulator.feedPose(POSE.upright, 10.25);
    expect(listBuckets(simulator.getMonitor().bucketLog)).toEqual([
      [0, 9750, 9750],
      [3, 5000, 5000],
      [4, 5000, 5000],
    ]);
  });

  test('a negative gap adds no time', () => {
    const simulator = startUprightSession();
    simulator.sendInput({type: 'pause', state: 'paused_system'});
    simulator.sendInput({type: 'gap', gapMs: -3600000});
    expect(simulator.getMonitor()).toMatchObject({
      elapsedMs: 10000,
      pausedMs: 0,
    });
  });
});

describe('away', () => {
  test('its first 3 s belong to no counter', () => {
    const simulator = startUprightSession();
    simulator.feedPose(POSE.nobody, 10);
    expect(simulator.getTotals()).toMatchObject({
      state: 'paused_away',
      trackedSec: 9.75,
      awaySec: 7,
      pausedSec: 0,
    });
  });

  test.each([
    ['under 2 s of valid readings', POSE.upright, 2, 'away'],
    ['2 s of valid readings', POSE.upright, 2.25, 'monitoring'],
    [
      '3 s at 70% valid readings',
      (index) => ([2, 5, 8].includes(index % 10) ? POSE.nobody : POSE.upright),
      3,
      'monitoring',
    ],
    [
      'a valid reading every second',
      (index) => (index % 4 ? POSE.nobody : POSE.upright),
      30,
      'away',
    ],
    [
      'valid bursts with gaps over 1 s',
      (index) => (index % 12 < 7 ? POSE.upright : POSE.nobody),
      30,
      'away',
    ],
    ['someone standing in view', POSE.standing, 30, 'away'],
  ])('followed by %s', (_, pose, durationSec, expectedStatus) => {
    const simulator = startUprightSession();
    simulator.feedPose(POSE.nobody, 10);
    simulator.feedPose(pose, durationSec);
    expect(getLiveStatus(simulator.getMonitor())).toBe(expectedStatus);
  });

  test('with auto-pause off, the state stays and nothing is counted', () => {
    const simulator = startUprightSession({settings: {autoPause: false}});
    simulator.feedPose(POSE.nobody, 60);
    expect(simulator.getTotals()).toMatchObject({
      state: 'monitoring',
      trackedSec: 9.75,
      awaySec: 0,
    });
  });

  test('15 s with no reading at all is a camera fault', () => {
    const simulator = startUprightSession();
    simulator.advanceClock(15);
    expect(simulator.getTotals().state).toBe('paused_system');
  });

  test('a pause closes the away interval', () => {
    const simulator = startUprightSession();
    simulator.feedPose(POSE.nobody, 10);
    simulator.sendInput({type: 'pause', state: 'paused_user'});
    expect(simulator.getMonitor().events).toEqual([
      [12750, 'away_start'],
      [20000, 'away_end'],
      [20000, 'pause'],
    ]);
  });
});

describe('the longest good streak', () => {
  test.each([
    ['continues through grace', POSE.crane, 3, 32.75],
    ['continues through a 1 s dropout', POSE.nobody, 1, 30.75],
    ['continues through a 2.5 s dropout', POSE.nobody, 2.5, 29],
    ['ends on bad posture', POSE.crane, 10, 18.5],
    ['ends on away', POSE.nobody, 10, 17.75],
  ])('%s', (_, pose, durationSec, expectedSec) => {
    const simulator = startUprightSession();
    simulator.feedPose(pose, durationSec);
    simulator.feedPose(POSE.upright, 20);
    expect(simulator.getTotals().longestGoodStreakSec).toBe(expectedSec);
  });

  test('ends on a pause', () => {
    const simulator = startUprightSession();
    simulator.sendInput({type: 'pause', state: 'paused_user'});
    simulator.sendInput({type: 'resume'});
    simulator.feedPose(POSE.upright, 5);
    expect(simulator.getTotals().longestGoodStreakSec).toBe(9.75);
  });
});

describe('the session timeout', () => {
  test('a pause of exactly 4 h keeps the session open', () => {
    const simulator = startUprightSession();
    simulator.sendInput({type: 'pause', state: 'paused_user'});
    simulator.advanceClock(4 * HOUR_SEC);
    expect(simulator.getTotals().state).toBe('paused_user');
  });

  test.each([true, false])(
    'over 4 h of nobody ends the session with autoPause %p',
    (autoPause) => {
      const simulator = startUprightSession({rateHz: 1, settings: {autoPause}});
      simulator.feedPose(POSE.nobody, 4 * HOUR_SEC + 10);
      expect(simulator.getMonitor()).toMatchObject({
        state: 'ended',
        endReason: 'timeout',
        elapsedMs: 12000,
      });
    },
  );

  test('away followed by a pause is one absence, dated to its start', () => {
    const simulator = startUprightSession();
    simulator.feedPose(POSE.nobody, 600);
    simulator.sendInput({type: 'pause', state: 'paused_system'});
    simulator.advanceClock(4 * HOUR_SEC - 500);
    expect(simulator.getMonitor()).toMatchObject({
      state: 'ended',
      elapsedMs: 12750,
      awayMs: 0,
      pausedMs: 0,
      events: [],
    });
  });
});

describe.each([3, 10])('with one valid reading in %d for an hour', (period) => {
  const simulator = startUprightSession();

  beforeAll(() =>
    simulator.feedPose(
      (index) => (index % period === 0 ? POSE.crane : POSE.nobody),
      3600,
    ),
  );

  test('nothing prompts', () => {
    expect(simulator.getTotals()).toMatchObject({
      neckAlerts: 0,
      standUpPrompts: 0,
    });
  });

  test('the status is not Monitoring', () => {
    expect(getLiveStatus(simulator.getMonitor())).toBe('noPerson');
  });
});

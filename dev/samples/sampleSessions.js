import moment from 'moment';
import {sumBy} from '../../src/posture/statistics';
import {runSessionScript} from '../simulation/sessionScript';

const MINUTE_SEC = 60;
const LAPSE_POSES = ['crane', 'slouch', 'crane', 'crane', 'slump'];
// Relative lengths of successive sit-then-lapse cycles and of their lapses.
const CYCLE_WEIGHTS = [1.3, 0.6, 1.1, 0.7, 1.5, 0.8];
const LAPSE_WEIGHTS = [0.5, 1.4, 1, 1.6, 0.7];
const CYCLE_SEC = 11 * MINUTE_SEC;

/** Returns steps for `minutes` of sitting, about `lapseShare` of it slouched. */
export const createSittingSteps = (minutes, lapseShare) => {
  const steps = [];
  let remainingSec = minutes * MINUTE_SEC;
  for (let index = minutes; remainingSec > 0; index++) {
    const pickItem = (items) => items[index % items.length];
    const cycleSec = Math.min(
      remainingSec,
      Math.round(CYCLE_SEC * pickItem(CYCLE_WEIGHTS)),
    );
    const lapseSec = Math.round(
      cycleSec * lapseShare * pickItem(LAPSE_WEIGHTS),
    );
    steps.push(
      ['upright', cycleSec - lapseSec],
      [pickItem(LAPSE_POSES), lapseSec],
    );
    remainingSec -= cycleSec;
  }
  return steps;
};

const createAwayStep = (minutes) => ['nobody', minutes * MINUTE_SEC];

const runOnPastDay = (nowMs, {daysAgo, hour, minute}, steps) =>
  runSessionScript(steps, {
    startedAt: moment(nowMs)
      .subtract(daysAgo, 'days')
      .startOf('day')
      .set({hour, minute}),
    settings: {repeatSeconds: 120},
  });

const runUntilNow = (nowMs, steps) => {
  const totalSec = sumBy(steps, ([, durationSec]) => durationSec);
  return runSessionScript(steps, {
    startedAt: nowMs - totalSec * 1000,
    rateHz: 4,
  });
};

const createFortnight = (nowMs) =>
  [2, 3, 4, 7, 8, 9, 10, 11, 13].flatMap((daysAgo) => [
    runOnPastDay(nowMs, {daysAgo, hour: 9, minute: daysAgo * 3}, [
      ...createSittingSteps(70 + daysAgo * 4, 0.08 + daysAgo * 0.02),
      createAwayStep(8),
      ...createSittingSteps(45, 0.15),
    ]),
    runOnPastDay(
      nowMs,
      {daysAgo, hour: 14, minute: daysAgo * 2},
      createSittingSteps(95 + daysAgo, 0.14 + (daysAgo % 4) * 0.09),
    ),
  ]);

/** Each sample maps the current time to an array of {session, timeline}. */
export const SAMPLE_SESSIONS = {
  '45 seconds': (nowMs) => [runUntilNow(nowMs, [['upright', 45]])],
  '2 minutes': (nowMs) => [
    runUntilNow(nowMs, [
      ['upright', 70],
      ['crane', 34],
      ['upright', 16],
    ]),
  ],
  '25 minutes': (nowMs) => [
    runUntilNow(nowMs, [
      ...createSittingSteps(14, 0.12),
      createAwayStep(3),
      ...createSittingSteps(8, 0.25),
    ]),
  ],
  'Full day': (nowMs) => [
    runOnPastDay(nowMs, {daysAgo: 1, hour: 9, minute: 2}, [
      ...createSittingSteps(62, 0.09),
      createAwayStep(6),
      ...createSittingSteps(40, 0),
      ...createSittingSteps(94, 0.12),
      createAwayStep(48),
      ...createSittingSteps(78, 0.15),
      ['pause', 14 * MINUTE_SEC],
      ...createSittingSteps(71, 0.16),
      createAwayStep(9),
      ...createSittingSteps(70, 0.42),
    ]),
  ],
  'Across midnight': (nowMs) => [
    runOnPastDay(nowMs, {daysAgo: 2, hour: 22, minute: 40}, [
      ...createSittingSteps(85, 0.14),
      createAwayStep(12),
      ...createSittingSteps(53, 0.22),
    ]),
  ],
  'Nothing tracked': (nowMs) => [runUntilNow(nowMs, [createAwayStep(40)])],
  'Ended by a kill': (nowMs) => [
    runUntilNow(nowMs, [
      ...createSittingSteps(96, 0.17),
      ['kill', 300 * MINUTE_SEC],
    ]),
  ],
  'A fortnight of history': createFortnight,
};

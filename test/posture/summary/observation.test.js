import summaryWording from '../../../src/variables/wording/summary';
import {
  createExactEntry,
  createScriptedEntry,
  summarizeEntry,
} from '../../support/sessionFixtures';

const getObservationText = (entry) => {
  const {observation} = summarizeEntry(entry);
  return observation && summaryWording.getObservation(observation, true);
};

test.each([
  ['over 20%', 780, 'For 13 min you were out of view or partly hidden.'],
  ['under 20%', 660, 'No reminders needed.'],
])('%s of unpaused time not measured', (_, unseenSec, expectedText) => {
  const steps = [
    ['upright', 3600 - unseenSec],
    ['nobody', unseenSec],
    ['pause', 3600],
  ];
  expect(
    getObservationText(
      createScriptedEntry(steps, {settings: {autoPause: false}}),
    ),
  ).toBe(expectedText);
});

test.each([
  [
    '19% over 10 min',
    [[10, 19]],
    'If the phone or chair moved, recalibrating may help.',
  ],
  ['20% over 10 min', [[10, 20]], null],
  ['19% over 9 min', [[9, 19]], null],
  [
    'a steadier first third',
    [
      [10, 91],
      [10, 80],
      [10, 72],
    ],
    'Steadier early on (91%) than near the end (72%).',
  ],
  [
    'a last third 15 points steadier',
    [
      [20, 70],
      [10, 85],
    ],
    'Steadier near the end (85%) than early on (70%).',
  ],
  [
    'thirds 14 points apart',
    [
      [20, 70],
      [10, 84],
    ],
    null,
  ],
  [
    'a trend in 29 min',
    [
      [15, 100],
      [14, 50],
    ],
    null,
  ],
  [
    'a half hour 5 points over the score',
    [
      [68, 80],
      [30, 86],
      [82, 80],
    ],
    'Steadiest from 10:10 to 10:40.',
  ],
  [
    'a half hour 4 points over the score',
    [
      [68, 80],
      [30, 85],
      [82, 80],
    ],
    null,
  ],
  [
    'a steady half hour in 59 min',
    [
      [14, 60],
      [30, 100],
      [15, 60],
    ],
    null,
  ],
])('%s', (_, runs, expectedText) => {
  expect(getObservationText(createExactEntry(runs))).toBe(expectedText);
});

test.each([
  [0, 0, 10, 'No reminders needed.'],
  [0, 0, 9, null],
  [6, 2, 10, 'Most reminders were for your neck.'],
  [1, 4, 10, 'Most reminders were for your torso.'],
  [5, 2, 10, null],
  [4, 0, 10, null],
])(
  '%d neck and %d torso alerts in %d min',
  (neckAlerts, torsoAlerts, minuteCount, expectedText) => {
    expect(
      getObservationText(
        createExactEntry([[minuteCount, 95]], {neckAlerts, torsoAlerts}),
      ),
    ).toBe(expectedText);
  },
);

test('a trend takes priority over a dominant area', () => {
  const entry = createExactEntry(
    [
      [30, 95],
      [30, 50],
    ],
    {neckAlerts: 9},
  );
  expect(summarizeEntry(entry).observation.kind).toBe('trend');
});

test('a half hour under 80% tracked is not the steadiest', () => {
  const entry = createExactEntry([
    [60, 80],
    [30, 100],
    [60, 80],
  ]);
  for (let minuteIndex = 60; minuteIndex < 90; minuteIndex++) {
    entry.timeline.buckets[minuteIndex] = [minuteIndex, 10000, 10000];
  }
  expect(getObservationText(entry)).toBeNull();
});

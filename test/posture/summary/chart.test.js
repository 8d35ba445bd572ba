import {
  createExactEntry,
  createScriptedEntry,
  summarizeEntry,
} from '../../support/sessionFixtures';

test.each([
  [60, 1],
  [61, 2],
  [121, 5],
  [301, 10],
  [601, 15],
  [901, 30],
  [1801, 60],
  [3601, 120],
])('%d minutes give bars of %d', (minuteCount, barMinutes) => {
  expect(
    summarizeEntry(createExactEntry([[minuteCount, 80]])).chart.barMinutes,
  ).toBe(barMinutes);
});

test('a bar weights its minutes by tracked time', () => {
  const entry = createExactEntry([[61, 100]]);
  entry.timeline.buckets[1] = [1, 20000, 0];
  expect(summarizeEntry(entry).chart.bars[0].percent).toBe(75);
});

test('a minute with no data differs from one at 0%', () => {
  const {chart} = summarizeEntry(
    createScriptedEntry([
      ['slouch', 120],
      ['pause', 60],
    ]),
  );
  expect(chart.bars.map(({percent}) => percent)).toEqual([8, 0, null]);
});

test.each([
  ['nobody', 'away', 302 / 600],
  ['pause', 'paused', 0.5],
])(
  'a session that ends on %s closes the interval at endedAt',
  (action, kind, from) => {
    const {chart} = summarizeEntry(
      createScriptedEntry([
        ['upright', 300],
        [action, 300],
      ]),
    );
    expect(chart.absences).toEqual([{kind, from, to: 1}]);
  },
);

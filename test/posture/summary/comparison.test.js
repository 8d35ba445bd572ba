import {DEFAULT_START_WALL_MS} from '../../../dev/simulation/simulatedPhone';
import summaryWording from '../../../src/variables/wording/summary';
import {
  DAY_MS,
  createExactEntry,
  summarizeEntry,
} from '../../support/sessionFixtures';

const createPastSession = (daysAgo, percent = 80, minuteCount = 10) =>
  createExactEntry([[minuteCount, percent]], {
    startedAtMs: DEFAULT_START_WALL_MS - daysAgo * DAY_MS,
  }).session;

const createPastSessions = (days) =>
  days.map((daysAgo) => createPastSession(daysAgo));

const getComparisonText = (otherSessions, percent = 80, minuteCount = 10) => {
  const {comparison} = summarizeEntry(
    createExactEntry([[minuteCount, percent]]),
    otherSessions,
  );
  return comparison && summaryWording.getComparison(comparison);
};

test.each([
  [84, 'Close to your recent sessions (80%).'],
  [76, 'Close to your recent sessions (80%).'],
  [85, 'Above your recent sessions (80%).'],
  [75, 'Your recent sessions averaged 80%.'],
])('a score of %d against 80', (percent, expectedText) => {
  expect(getComparisonText(createPastSessions([1, 2, 14]), percent)).toBe(
    expectedText,
  );
});

test('earlier sessions are weighted by tracked time', () => {
  const sessions = [
    createPastSession(1, 50, 80),
    createPastSession(2, 100),
    createPastSession(3, 100),
  ];
  expect(getComparisonText(sessions)).toBe('Above your recent sessions (60%).');
});

test('only the seven most recent sessions count', () => {
  const sessions = [
    createPastSession(8, 0),
    ...createPastSessions([1, 2, 3, 4, 5, 6, 7]),
  ];
  expect(getComparisonText(sessions)).toBe(
    'Close to your recent sessions (80%).',
  );
});

test.each([
  ['is 15 days old', createPastSession(15)],
  ['has 9 tracked minutes', createPastSession(3, 80, 9)],
  ['is later', createPastSession(-1)],
])('there is no comparison when the third session %s', (_, thirdSession) => {
  expect(
    getComparisonText([...createPastSessions([1, 2]), thirdSession]),
  ).toBeNull();
});

test('there is no comparison under 10 tracked minutes', () => {
  expect(getComparisonText(createPastSessions([1, 2, 3]), 80, 9)).toBeNull();
});

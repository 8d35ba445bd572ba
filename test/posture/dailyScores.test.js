import {
  computeDailyScores,
  computeDayScore,
} from '../../src/posture/dailyScores';

test("a day's score weights its sessions by tracked time", () => {
  const sessions = [
    {startedAt: '2027-01-12T09:00:00Z', trackedSec: 28800, goodSec: 17280},
    {startedAt: '2027-01-12T18:00:00Z', trackedSec: 120, goodSec: 120},
  ];
  expect(computeDayScore(sessions, Date.parse('2027-01-12T20:00:00Z'))).toBe(
    60,
  );
});

test('a session belongs to its local start date, and other days have no score', () => {
  const sessions = [
    {startedAt: '2027-06-09T23:30:00Z', trackedSec: 600, goodSec: 0},
  ];
  expect(
    computeDailyScores(sessions, Date.parse('2027-06-10T12:00:00Z')).slice(-2),
  ).toEqual([
    {date: '2027-06-09', score: null},
    {date: '2027-06-10', score: 0},
  ]);
});

test('no day is skipped across the change to summer time', () => {
  const days = computeDailyScores([], Date.parse('2027-03-29T00:30:00+01:00'));
  expect(days.map(({date}) => Number(date.slice(-2)))).toEqual([
    16, 17, 18, 19, 20, 21, 22, 23, 24, 25, 26, 27, 28, 29,
  ]);
});

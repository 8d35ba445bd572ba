import {formatClockTick, formatDate} from '../../src/utils/date';
import {
  formatDuration,
  formatSpokenDuration,
  formatTimer,
} from '../../src/utils/duration';

const TIME_MS = Date.parse('2027-01-12T14:00:00Z');

test.each([
  [0, '0 s', '0 seconds', '0:00'],
  [61, '1 min 1 s', '1 minute 1 second', '1:01'],
  [3600, '1 h', '1 hour', '1:00:00'],
  [93900, '26 h 5 min', '26 hours 5 minutes', '26:05:00'],
])('%d seconds is %s', (seconds, shortText, spokenText, timerText) => {
  expect(formatDuration(seconds)).toBe(shortText);
  expect(formatSpokenDuration(seconds)).toBe(spokenText);
  expect(formatTimer(seconds)).toBe(timerText);
});

test('a date in another year includes the year', () => {
  expect(formatDate(TIME_MS, Date.parse('2028-01-01'))).toBe(
    'Tuesday 12 January 2027',
  );
});

test.each([
  [30000, true, '14:00:00'],
  [600000, false, '2:00'],
  [3600000, true, '14:00'],
  [3600000, false, '2 PM'],
])(
  'a tick with step %d ms and is24Hour %p is %s',
  (stepMs, is24Hour, expectedText) => {
    expect(formatClockTick(TIME_MS, stepMs, is24Hour)).toBe(expectedText);
  },
);

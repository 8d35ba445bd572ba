import {loadService} from './support/loadService';

jest.useFakeTimers();

const uses24HourClock = jest.fn();
const clock = loadService('clock', 'ios', {RNLocalize: {uses24HourClock}});

test('a change of the system time moves only the wall clock', () => {
  const monotonicMs = clock.getMonotonicMs();

  jest.setSystemTime(1000);

  expect(clock.getWallMs()).toBe(1000);
  expect(clock.getMonotonicMs()).toBe(monotonicMs);
});

test('a ticker runs at its interval until it is stopped', () => {
  const onTick = jest.fn();
  const stopTicker = clock.startTicker(onTick, 500);

  jest.advanceTimersByTime(1500);
  stopTicker();
  jest.advanceTimersByTime(1500);

  expect(onTick).toHaveBeenCalledTimes(3);
});

test.each([true, false])('uses24HourFormat follows the setting %s', (value) => {
  uses24HourClock.mockReturnValue(value);

  expect(clock.uses24HourFormat()).toBe(value);
});

import moment from 'moment';
import {HOUR_MS, MINUTE_MS} from '../constants';

const MAX_TICK_COUNT = 5;

// No step is over twice the previous one, so at least three ticks always fit.
const STEPS_MS = [
  ...[1, 2, 3, 5, 10, 15, 30].map((minutes) => minutes * MINUTE_MS),
  ...[1, 2, 3, 6].map((hours) => hours * HOUR_MS),
];

const getNextStepMs = (stepMs) =>
  STEPS_MS.find((candidateMs) => candidateMs > stepMs) ?? stepMs * 2;

const computeRoundTicks = (startMs, endMs, stepMs) => {
  const offsetMs = moment(startMs).utcOffset() * MINUTE_MS;
  const firstMs = Math.ceil((startMs + offsetMs) / stepMs) * stepMs - offsetMs;
  const count = Math.floor((endMs - firstMs) / stepMs) + 1;
  if (count > MAX_TICK_COUNT) {
    return computeRoundTicks(startMs, endMs, getNextStepMs(stepMs));
  }
  const timesMs = Array.from({length: count}, (_, i) => firstMs + i * stepMs);
  // Five labels collide on a 320-point screen with large text.
  const stride = count === MAX_TICK_COUNT ? 2 : 1;
  return {stepMs, timesMs: timesMs.filter((_, i) => i % stride === 0)};
};

/**
 * Returns {stepMs, timesMs}: three or four times in the range. They are round
 * local times, unless the range is too short to contain three.
 */
export const computeClockTicks = (startMs, endMs) => {
  const spanMs = endMs - startMs;
  if (spanMs > 2 * MINUTE_MS) {
    return computeRoundTicks(startMs, endMs, STEPS_MS[0]);
  }
  // Labels with seconds are wide, so they stay clear of the plot's edges.
  const stepMs = spanMs > MINUTE_MS ? spanMs / 2 : spanMs / 3;
  const middleMs = startMs + spanMs / 2;
  return {stepMs, timesMs: [middleMs - stepMs, middleMs, middleMs + stepMs]};
};

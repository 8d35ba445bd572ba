import {EVENT_KIND, MINUTE_MS} from '../constants';
import {computeGoodPercent, sumTrackedTime} from '../score';
import {sumBy} from '../statistics';
import {computeClockTicks} from './clockTicks';

const MAX_BAR_COUNT = 60;
const BAR_SIZES_MINUTES = [1, 2, 5, 10, 15, 30, 60];
// A shorter absence would be drawn about one point wide.
const MIN_ABSENCE_SHARE = 1 / 250;

const ALERT_COUNTER_BY_KIND = {
  [EVENT_KIND.neckAlert]: 'neckAlerts',
  [EVENT_KIND.torsoAlert]: 'torsoAlerts',
};

/** Returns one period for each minute of the session, tracked or not. */
export const listMinutes = (session, {buckets, events}) => {
  const startMs = Date.parse(session.startedAt);
  const endMs = Date.parse(session.endedAt);
  const minuteCount = Math.max(1, Math.ceil((endMs - startMs) / MINUTE_MS));
  const minutes = Array.from({length: minuteCount}, (_, index) => ({
    startMs: startMs + index * MINUTE_MS,
    endMs: Math.min(endMs, startMs + (index + 1) * MINUTE_MS),
    trackedSec: 0,
    goodSec: 0,
    percent: null,
    neckAlerts: 0,
    torsoAlerts: 0,
  }));
  const getMinute = (index) => minutes[Math.min(index, minuteCount - 1)];

  for (const {minuteIndex, trackedSec, goodSec} of buckets) {
    const percent = computeGoodPercent({trackedSec, goodSec});
    Object.assign(getMinute(minuteIndex), {trackedSec, goodSec, percent});
  }
  for (const {at, kind} of events) {
    const counter = ALERT_COUNTER_BY_KIND[kind];
    if (counter) {
      getMinute(Math.floor((Date.parse(at) - startMs) / MINUTE_MS))[counter]++;
    }
  }
  return minutes;
};

const mergeMinutes = (minutes) => {
  const time = sumTrackedTime(minutes);
  return {
    ...time,
    startMs: minutes[0].startMs,
    endMs: minutes[minutes.length - 1].endMs,
    percent: computeGoodPercent(time),
    neckAlerts: sumBy(minutes, ({neckAlerts}) => neckAlerts),
    torsoAlerts: sumBy(minutes, ({torsoAlerts}) => torsoAlerts),
    minutes,
  };
};

const getBarMinutes = (minuteCount) => {
  const minSize = minuteCount / MAX_BAR_COUNT;
  return (
    BAR_SIZES_MINUTES.find((size) => size >= minSize) ??
    Math.ceil(minSize / 60) * 60
  );
};

/**
 * Groups `minutes` into at most 60 bars. A bar's percent is null with nothing
 * tracked. Tick and absence positions are fractions of the plot's width.
 */
export const buildChart = (minutes, absences) => {
  const barMinutes = getBarMinutes(minutes.length);
  const bars = [];
  for (let index = 0; index < minutes.length; index += barMinutes) {
    bars.push(mergeMinutes(minutes.slice(index, index + barMinutes)));
  }

  const {startMs} = minutes[0];
  const spanMs = bars.length * barMinutes * MINUTE_MS;
  const getPosition = (timeMs) => (timeMs - startMs) / spanMs;
  const {stepMs, timesMs} = computeClockTicks(startMs, startMs + spanMs);

  return {
    barMinutes,
    bars,
    tickStepMs: stepMs,
    ticks: timesMs.map((timeMs) => ({timeMs, position: getPosition(timeMs)})),
    absences: absences
      .map((absence) => ({
        kind: absence.kind,
        from: getPosition(absence.startMs),
        to: getPosition(absence.endMs),
      }))
      .filter(({from, to}) => to - from >= MIN_ABSENCE_SHARE),
  };
};

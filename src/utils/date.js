import moment from 'moment';
import {HOUR_MS, MINUTE_MS} from '../posture/constants';

/** "Tuesday 12 January", with the year unless it is the year of `nowMs`. */
export const formatDate = (time, nowMs) =>
  moment(time).format(
    moment(time).isSame(nowMs, 'year') ? 'dddd D MMMM' : 'dddd D MMMM YYYY',
  );

export const formatTime = (time, is24Hour) =>
  moment(time).format(is24Hour ? 'H:mm' : 'h:mm\u00A0A');

export const formatTimeRange = (startTime, endTime, is24Hour) =>
  `${formatTime(startTime, is24Hour)}-${formatTime(endTime, is24Hour)}`;

/** The shortest label that distinguishes ticks `stepMs` apart. */
export const formatClockTick = (timeMs, stepMs, is24Hour) => {
  if (stepMs >= HOUR_MS && !is24Hour) {
    return moment(timeMs).format('h A');
  }
  const pattern = is24Hour ? 'H:mm' : 'h:mm';
  return moment(timeMs).format(stepMs < MINUTE_MS ? `${pattern}:ss` : pattern);
};

export const isSameDay = (firstTime, secondTime) =>
  moment(firstTime).isSame(secondTime, 'day');

/** Returns short labels; `year` is null for the year of `nowMs`. */
export const getDateLabels = (time, nowMs) => {
  const date = moment(time);
  return {
    weekday: date.format('ddd'),
    day: date.format('D'),
    month: date.format('MMM'),
    year: date.isSame(nowMs, 'year') ? null : date.format('YYYY'),
  };
};

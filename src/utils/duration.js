import moment from 'moment';
import {formatCount} from './text';

const UNITS = [
  {symbol: 'h', name: 'hour'},
  {symbol: 'min', name: 'minute'},
  {symbol: 's', name: 'second'},
];

const splitDuration = (totalSec) => {
  const duration = moment.duration(Math.floor(totalSec), 'seconds');
  return [
    Math.floor(duration.asHours()),
    duration.minutes(),
    duration.seconds(),
  ];
};

const listNonZeroParts = (totalSec, unitSec) => {
  const parts = splitDuration(totalSec)
    .map((count, index) => ({...UNITS[index], count}))
    .filter(({count}) => count > 0);
  const zeroUnit = unitSec === 60 ? UNITS[1] : UNITS[2];
  return parts.length > 0 ? parts : [{...zeroUnit, count: 0}];
};

/** "5 h 28 min". Zero is "0 s", or "0 min" when `unitSec` is 60. */
export const formatDuration = (totalSec, unitSec = 1) =>
  listNonZeroParts(totalSec, unitSec)
    .map(({count, symbol}) => `${count} ${symbol}`)
    .join(' ');

/** "5 hours 28 minutes", for screen readers. */
export const formatSpokenDuration = (totalSec, unitSec = 1) =>
  listNonZeroParts(totalSec, unitSec)
    .map(({count, name}) => formatCount(count, name))
    .join(' ');

/** "7:05", or "1:07:05" from one hour. */
export const formatTimer = (totalSec) => {
  const [hours] = splitDuration(totalSec);
  const time = moment.unix(totalSec).utc();
  return hours > 0 ? `${hours}:${time.format('mm:ss')}` : time.format('m:ss');
};

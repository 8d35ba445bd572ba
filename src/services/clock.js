/* global performance */
import {uses24HourClock} from 'react-native-localize';

export const clock = {
  getMonotonicMs: () => performance.now(),
  getWallMs: () => Date.now(),
  startTicker: (onTick, intervalMs) => {
    const timer = setInterval(onTick, intervalMs);
    return () => clearInterval(timer);
  },
  uses24HourFormat: () => uses24HourClock(),
};

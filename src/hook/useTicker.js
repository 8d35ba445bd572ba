import {useEffect, useEffectEvent} from 'react';
import {useDevices} from '../context/DevicesContext';

/** Calls the latest `onTick` every `intervalMs` while `isEnabled`. */
const useTicker = (onTick, intervalMs, isEnabled = true) => {
  const {clock} = useDevices();
  const handleTick = useEffectEvent(onTick);

  useEffect(() => {
    if (isEnabled) {
      return clock.startTicker(() => handleTick(), intervalMs);
    }
  }, [clock, intervalMs, isEnabled]);
};

export default useTicker;

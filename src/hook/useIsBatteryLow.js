import {useCallback, useEffect, useState} from 'react';
import {useDevices} from '../context/DevicesContext';
import useTicker from './useTicker';

const LOW_BATTERY_LEVEL = 0.2;
const POLL_INTERVAL_MS = 5000;

/** Whether the battery is under 20% and not charging. */
const useIsBatteryLow = () => {
  const {battery} = useDevices();
  const [isLow, setIsLow] = useState(false);

  const pollBattery = useCallback(async () => {
    const {level, isUnplugged} = await battery.getStatus();
    setIsLow(isUnplugged && level >= 0 && level < LOW_BATTERY_LEVEL);
  }, [battery]);

  useEffect(() => {
    pollBattery();
  }, [pollBattery]);
  useTicker(pollBattery, POLL_INTERVAL_MS);

  return isLow;
};

export default useIsBatteryLow;

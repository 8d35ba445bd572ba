import {useSelector} from 'react-redux';
import {useDevices} from '../context/DevicesContext';
import {selectIsForeground} from '../store/lifecycle/slice';

/** Returns what the date formatters need: the time now and the clock format. */
const useDateContext = () => {
  const {clock} = useDevices();
  // Re-renders on return to the foreground, when both values may have changed.
  useSelector(selectIsForeground);
  return {nowMs: clock.getWallMs(), is24Hour: clock.uses24HourFormat()};
};

export default useDateContext;

import {useIsFocused} from '@react-navigation/native';
import {useSelector} from 'react-redux';
import {selectIsForeground} from '../store/lifecycle/slice';

/** Whether this screen is focused with the app in the foreground. */
const useIsScreenActive = () => {
  const isFocused = useIsFocused();
  const isForeground = useSelector(selectIsForeground);
  return isFocused && isForeground;
};

export default useIsScreenActive;

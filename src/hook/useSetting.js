import {useDispatch, useSelector} from 'react-redux';
import {selectSettings, updateSetting} from '../store/settings/slice';

/** Returns [value, setValue] for one stored setting. */
const useSetting = (name) => {
  const dispatch = useDispatch();
  const value = useSelector((state) => selectSettings(state)[name]);
  return [
    value,
    (nextValue) => dispatch(updateSetting({name, value: nextValue})),
  ];
};

export default useSetting;

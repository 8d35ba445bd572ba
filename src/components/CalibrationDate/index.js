import {Text} from 'react-native';
import {useSelector} from 'react-redux';
import useDateContext from '../../hook/useDateContext';
import {selectCalibration} from '../../store/calibration/slice';
import {formatDate} from '../../utils/date';
import commonWording from '../../variables/wording/common';

const CalibrationDate = ({style}) => {
  const calibration = useSelector(selectCalibration);
  const {nowMs} = useDateContext();

  return (
    <Text style={style}>
      {calibration
        ? commonWording.getCalibrationDate(
            formatDate(calibration.createdAt, nowMs),
          )
        : commonWording.notCalibrated}
    </Text>
  );
};

export default CalibrationDate;

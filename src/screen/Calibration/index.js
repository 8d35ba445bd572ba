import {useEffect} from 'react';
import {useDispatch} from 'react-redux';
import CameraGate from '../../components/CameraGate';
import resetStack from '../../navigation/resetStack';
import {saveCalibration} from '../../store/calibration/thunks';
import {cancelRecalibration, resumeSession} from '../../store/session/thunks';
import {ROUTE} from '../../variables/routes';
import calibrationWording from '../../variables/wording/calibration';
import CalibrationFlow from './_Partials/CalibrationFlow';

/** Returns to the route `params.returnTo` on success; without it, opens Live. */
const Calibration = ({navigation, route}) => {
  const dispatch = useDispatch();
  const returnTo = route.params?.returnTo;

  useEffect(() => () => dispatch(cancelRecalibration()), [dispatch]);

  const handleSuccess = (measurement) => {
    dispatch(saveCalibration(measurement));
    if (returnTo === ROUTE.live) {
      dispatch(resumeSession());
    }
    if (returnTo) {
      navigation.popTo(returnTo);
    } else {
      resetStack(navigation, ROUTE.live);
    }
  };

  return (
    <CameraGate title={calibrationWording.title}>
      <CalibrationFlow onSuccess={handleSuccess} />
    </CameraGate>
  );
};

export default Calibration;

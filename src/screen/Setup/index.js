import CameraGate from '../../components/CameraGate';
import {ROUTE} from '../../variables/routes';
import setupWording from '../../variables/wording/setup';
import Positioning from './_Partials/Positioning';

/** Passes its route params on to Calibration. */
const Setup = ({navigation, route}) => (
  <CameraGate title={setupWording.title}>
    <Positioning
      onContinue={() => navigation.navigate(ROUTE.calibration, route.params)}
    />
  </CameraGate>
);

export default Setup;

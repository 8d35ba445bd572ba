import CameraGate from '../../components/CameraGate';
import liveWording from '../../variables/wording/live';
import LiveSession from './_Partials/LiveSession';

const Live = () => (
  <CameraGate title={liveWording.title}>
    <LiveSession />
  </CameraGate>
);

export default Live;

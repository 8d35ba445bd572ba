import {createRoot} from 'react-dom/client';
import App from '../../App';
import Panel from './Panel';
import {updateControls} from './controls';
import {createBrowserDevices} from './devices';
import {hasWebcam} from './devices/camera';

if (!(await hasWebcam())) {
  updateControls({input: 'simulated', inputNote: 'No camera was found.'});
}
const devices = createBrowserDevices();

createRoot(document.getElementById('app')).render(<App devices={devices} />);
createRoot(document.getElementById('panel')).render(
  <Panel devices={devices} />,
);

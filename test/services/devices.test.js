import './support/nativeCameraStack';
import {AppRegistry} from 'react-native';
import {name as appName} from '../../app.json';

jest.mock('../../App', () => 'App');
jest.mock('../../src/assets/sounds/status.wav', () => 3);
jest.mock('../../src/assets/sounds/posture.wav', () => 4);
jest.mock('../../src/assets/sounds/stand_up.wav', () => 5);
jest.mock('@react-native-async-storage/async-storage', () =>
  require('@react-native-async-storage/async-storage/jest/async-storage-mock'),
);
jest.mock('@sayem314/react-native-keep-awake', () => ({}));
jest.mock('react-native-device-info', () => ({}));
jest.mock('react-native-haptic-feedback', () => ({}));
jest.mock('react-native-localize', () => ({}));
jest.mock('react-native-sound', () => ({}));
jest.mock('react-native-tts', () => ({}));

// The contract in src/context/DevicesContext.js.
const METHODS_BY_DEVICE = {
  appState: ['addListener'],
  battery: ['getStatus'],
  camera: [
    'hasPermission',
    'requestPermission',
    'hasFrontCamera',
    'openSettings',
  ],
  clock: ['getMonotonicMs', 'getWallMs', 'startTicker', 'uses24HourFormat'],
  haptics: ['playCue'],
  keepAwake: ['setEnabled'],
  poseSource: ['loadModels', 'start', 'stop', 'CameraView'],
  speech: ['speakText'],
  storage: ['getItem', 'setItem', 'getAllKeys', 'multiRemove'],
  tone: ['playCue'],
};

test('index.js registers App with every method of the device contract', () => {
  const components = {};
  jest
    .spyOn(AppRegistry, 'registerComponent')
    .mockImplementation((name, getComponent) => {
      components[name] = getComponent();
    });

  require('../../index');

  const {devices} = components[appName]().props;
  for (const [deviceName, methodNames] of Object.entries(METHODS_BY_DEVICE)) {
    for (const methodName of methodNames) {
      expect(devices).toHaveProperty(
        [deviceName, methodName],
        expect.any(Function),
      );
    }
  }
});

import {Linking} from 'react-native';
import {Camera} from 'react-native-vision-camera';

const DEVICE_LIST_TIMEOUT_MS = 5000;

/** Resolves when the device list is no longer empty, or after the timeout. */
const waitForDeviceList = () =>
  new Promise((resolve) => {
    const finishWaiting = () => {
      clearTimeout(timer);
      subscription.remove();
      resolve();
    };
    const timer = setTimeout(finishWaiting, DEVICE_LIST_TIMEOUT_MS);
    const subscription = Camera.addCameraDevicesChangedListener((devices) => {
      if (devices.length > 0) {
        finishWaiting();
      }
    });
  });

export const camera = {
  hasPermission: async () => Camera.getCameraPermissionStatus() === 'granted',

  // Android reports 'denied' before the first request, so the status is no
  // reason to skip one.
  requestPermission: async () =>
    (await Camera.requestCameraPermission()) === 'granted',

  hasFrontCamera: async () => {
    // Android's list is empty until CameraX has initialized.
    if (Camera.getAvailableCameraDevices().length === 0) {
      await waitForDeviceList();
    }
    return Camera.getAvailableCameraDevices().some(
      (device) => device.position === 'front',
    );
  },

  openSettings: () => Linking.openSettings(),
};

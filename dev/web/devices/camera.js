import {getControls, updateControls} from '../controls';

export const hasWebcam = async () => {
  const mediaDevices = await navigator.mediaDevices.enumerateDevices();
  return mediaDevices.some(({kind}) => kind === 'videoinput');
};

export const openWebcam = () =>
  navigator.mediaDevices.getUserMedia({video: true});

export const closeWebcam = (stream) =>
  stream.getTracks().forEach((track) => track.stop());

const isWebcamSelected = () => getControls().input === 'webcam';

let wasRequestGranted = false;

export const camera = {
  hasFrontCamera: async () => !isWebcamSelected() || hasWebcam(),
  hasPermission: async () => {
    if (wasRequestGranted || !isWebcamSelected() || !(await hasWebcam())) {
      return true;
    }
    const {state} = await navigator.permissions.query({name: 'camera'});
    return state === 'granted';
  },
  requestPermission: async () => {
    try {
      closeWebcam(await openWebcam());
      wasRequestGranted = true;
    } catch (error) {
      wasRequestGranted = error.name !== 'NotAllowedError';
    }
    return wasRequestGranted;
  },
  openSettings: () =>
    updateControls({
      inputNote:
        'Allow the camera in the browser’s site settings, then reload.',
    }),
};

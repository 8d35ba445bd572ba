import {StyleSheet} from 'react-native';
import {
  Camera,
  useCameraDevice,
  useCameraFormat,
} from 'react-native-vision-camera';

const TARGET_FPS = 15;
const TARGET_RESOLUTION = {width: 640, height: 480};
const FORMAT_FILTERS = [
  {videoResolution: TARGET_RESOLUTION},
  {photoResolution: TARGET_RESOLUTION},
];

/** Streams the front camera into `frameProcessor` while it is mounted. */
const FrontCamera = ({frameProcessor, isPreviewVisible, onError}) => {
  const device = useCameraDevice('front');
  const format = useCameraFormat(device, FORMAT_FILTERS);

  // <Camera> throws without a device, and Android lists its devices late.
  if (!device) {
    return null;
  }

  // isMirrored stays unset: readUprightPixels relies on the orientation that
  // iOS reports for the default, mirrored front camera.
  return (
    <Camera
      isActive
      device={device}
      format={format}
      fps={Math.min(Math.max(TARGET_FPS, format.minFps), format.maxFps)}
      pixelFormat="yuv"
      frameProcessor={frameProcessor}
      preview={isPreviewVisible}
      // The default SurfaceView ignores rounded corners and screen transitions.
      androidPreviewViewType="texture-view"
      // The default, "device", keeps the accelerometer running.
      outputOrientation="preview"
      onError={onError}
      style={StyleSheet.absoluteFill}
    />
  );
};

export default FrontCamera;

import {native} from './nativeCameraStack';
import {act, render, screen} from '@testing-library/react-native';
import {Camera} from 'react-native-vision-camera';
import {createPoseSource} from '../../../src/services/poseSource';

jest.mock('react-native-localize', () => ({}));

/** Returns VisionCamera's native view, or null while the camera is off. */
export const queryNativeCamera = () => screen.UNSAFE_queryByType('CameraView');

/** Returns the function that the mounted native view calls with each frame. */
export const getFrameCallback = () => {
  const {frameProcessor} = screen.UNSAFE_getByType(Camera).props;
  return native.copyToWorkletRuntime(frameProcessor.frameProcessor);
};

/** Delivers `frame` to the mounted camera, `delayMs` after the last one. */
export const deliverFrame = (frame, delayMs) =>
  act(async () => {
    native.workletNowMs += delayMs;
    getFrameCallback()(frame);
  });

/** Creates a PoseSource and mounts its CameraView. */
export const renderPoseSource = () => {
  const poseSource = createPoseSource();
  render(<poseSource.CameraView isPreviewVisible />);
  return poseSource;
};

/** Starts `poseSource` and resolves to its two callbacks, as Jest mocks. */
export const startPoseSource = async (poseSource, options) => {
  const onReading = jest.fn();
  const onError = jest.fn();
  await act(async () => poseSource.start(onReading, onError, options));
  return {onReading, onError};
};

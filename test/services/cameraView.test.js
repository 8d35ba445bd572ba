import {
  createDevice,
  createFormat,
  emitDeviceList,
} from './support/nativeCameraStack';
import {act, screen} from '@testing-library/react-native';
import {
  queryNativeCamera,
  renderPoseSource,
  startPoseSource,
} from './support/renderPoseSource';

test('opens the front camera at 640×480 in uncompressed YUV', async () => {
  await startPoseSource(renderPoseSource());

  expect(queryNativeCamera().props).toMatchObject({
    cameraId: 'front',
    format: {videoWidth: 640, videoHeight: 480},
    pixelFormat: 'yuv',
    enableBufferCompression: false,
  });
});

test.each(['audio', 'photo', 'video', 'enableLocation', 'codeScannerOptions'])(
  'leaves the %s prop unset',
  async (propName) => {
    await startPoseSource(renderPoseSource());

    expect(queryNativeCamera().props[propName]).toBeUndefined();
  },
);

test.each([
  {minFps: 2, maxFps: 30, expectedFps: 15},
  {minFps: 24, maxFps: 30, expectedFps: 24},
  {minFps: 5, maxFps: 10, expectedFps: 10},
])(
  'requests $expectedFps fps from a format of $minFps to $maxFps fps',
  async ({minFps, maxFps, expectedFps}) => {
    const format = createFormat(640, 480, minFps, maxFps);
    emitDeviceList([createDevice('front', [format])]);

    await startPoseSource(renderPoseSource());

    expect(queryNativeCamera().props).toMatchObject({
      minFps: expectedFps,
      maxFps: expectedFps,
    });
  },
);

test('hiding the preview removes its output and keeps the frame processor', async () => {
  const poseSource = renderPoseSource();
  await startPoseSource(poseSource);

  screen.rerender(<poseSource.CameraView isPreviewVisible={false} />);

  expect(queryNativeCamera().props).toMatchObject({
    preview: false,
    isActive: true,
    enableFrameProcessor: true,
  });
});

test('opens the camera when the device list arrives after start', async () => {
  emitDeviceList([]);
  await startPoseSource(renderPoseSource());
  expect(queryNativeCamera()).toBeNull();

  act(() => emitDeviceList([createDevice('front')]));

  expect(queryNativeCamera().props.cameraId).toBe('front');
});

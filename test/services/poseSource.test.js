import {native} from './support/nativeCameraStack';
import {act, fireEvent, render, screen} from '@testing-library/react-native';
import {POSE_ERROR} from '../../src/variables/devices';
import {FRAME_INTERVAL_MS} from '../../src/vision';
import {ANDROID_SENSOR, createCameraFrame} from './support/cameraFrames';
import {createImage} from './support/images';
import {
  deliverFrame,
  getFrameCallback,
  queryNativeCamera,
  renderPoseSource,
  startPoseSource,
} from './support/renderPoseSource';

const GREY_FRAME = createCameraFrame(
  createImage(480, 640, () => 128),
  ANDROID_SENSOR,
);

const deliverFrames = async (frameCount, delayMs = FRAME_INTERVAL_MS) => {
  for (let index = 0; index < frameCount; index++) {
    await deliverFrame(GREY_FRAME, delayMs);
  }
};

let poseSource;

beforeEach(() => {
  poseSource = renderPoseSource();
});

describe('loadModels', () => {
  test('loads each model once, on the CPU delegate', async () => {
    await Promise.all([poseSource.loadModels(), poseSource.loadModels()]);
    await poseSource.loadModels();

    expect(native.loadModel.mock.calls).toEqual([
      ['detector', 'default'],
      ['landmark', 'default'],
    ]);
  });

  test('rejects when the library throws synchronously', async () => {
    native.loadModel.mockImplementationOnce(() => {
      throw new Error('No JSI bindings');
    });

    await expect(poseSource.loadModels()).rejects.toThrow('No JSI bindings');
  });

  test('retries after a rejection', async () => {
    native.loadModel.mockRejectedValueOnce(new Error('Out of memory'));

    await expect(poseSource.loadModels()).rejects.toThrow('Out of memory');
    await expect(poseSource.loadModels()).resolves.toBeUndefined();
  });
});

describe('start and stop', () => {
  test('the camera is on only between start and stop', async () => {
    await poseSource.loadModels();
    expect(queryNativeCamera()).toBeNull();

    await startPoseSource(poseSource);
    expect(queryNativeCamera().props.isActive).toBe(true);

    act(poseSource.stop);
    expect(queryNativeCamera()).toBeNull();
  });

  test('a stop during model loading leaves the camera off', async () => {
    poseSource.start(jest.fn(), jest.fn());
    poseSource.stop();
    await act(poseSource.loadModels);

    expect(queryNativeCamera()).toBeNull();
  });

  test('a reading in transit at stop is not delivered', async () => {
    const {onReading} = await startPoseSource(poseSource);

    await act(async () => {
      getFrameCallback()(GREY_FRAME);
      poseSource.stop();
    });

    expect(native.runModel).toHaveBeenCalled();
    expect(onReading).not.toHaveBeenCalled();
  });

  test('a reading in transit at a restart reaches neither run', async () => {
    const firstRun = await startPoseSource(poseSource);

    getFrameCallback()(GREY_FRAME);
    const secondRun = await startPoseSource(poseSource);

    expect(firstRun.onReading).not.toHaveBeenCalled();
    expect(secondRun.onReading).not.toHaveBeenCalled();
  });

  test('a frame that arrives after stop is not analyzed', async () => {
    await startPoseSource(poseSource);
    const handleFrame = getFrameCallback();

    act(poseSource.stop);
    handleFrame(GREY_FRAME);

    expect(native.runModel).not.toHaveBeenCalled();
  });

  test("readings continue through the next screen's CameraView", async () => {
    await startPoseSource(poseSource);

    act(poseSource.stop);
    screen.unmount();
    render(<poseSource.CameraView isPreviewVisible />);
    const {onReading} = await startPoseSource(poseSource);
    await deliverFrames(1);

    expect(onReading).toHaveBeenCalledTimes(1);
  });

  test('a restart uses a new tracker, which cannot skip its first frame', async () => {
    await startPoseSource(poseSource);
    await deliverFrames(2);

    await startPoseSource(poseSource);
    native.runModel.mockClear();
    await deliverFrames(1);

    expect(native.runModel).toHaveBeenCalled();
  });

  test('a restart creates a new native camera view', async () => {
    await startPoseSource(poseSource);
    const firstCamera = queryNativeCamera();

    await startPoseSource(poseSource);

    expect(queryNativeCamera() === firstCamera).toBe(false);
  });

  test('a restart reuses the resize plugin', async () => {
    await startPoseSource(poseSource);
    await startPoseSource(poseSource);

    expect(native.initPlugin).toHaveBeenCalledTimes(1);
  });
});

describe('readings', () => {
  test("a frame with no person yields the reason 'nobody'", async () => {
    const {onReading} = await startPoseSource(poseSource);

    await deliverFrames(1);

    expect(onReading.mock.lastCall[0].invalidReason).toBe('nobody');
  });

  test("the timestamp is on the JS thread's clock", async () => {
    const {onReading} = await startPoseSource(poseSource);
    const nowSpy = jest.spyOn(performance, 'now').mockReturnValue(123.5);

    await deliverFrames(1);
    nowSpy.mockRestore();

    expect(onReading.mock.lastCall[0].timestamp).toBe(123.5);
  });

  test.each([15, 30])(
    '%i frames a second yield 4 readings a second',
    async (fps) => {
      const {onReading} = await startPoseSource(poseSource);

      await deliverFrames(5 * fps, 1000 / fps);

      expect(onReading).toHaveBeenCalledTimes(5 * 4);
    },
  );

  test('frames queued during a slow analysis are discarded', async () => {
    const {onReading} = await startPoseSource(poseSource);
    const getOutputs = native.runModel.getMockImplementation();
    native.runModel.mockImplementationOnce(() => {
      native.workletNowMs += 3 * FRAME_INTERVAL_MS;
      return getOutputs();
    });

    await deliverFrames(6, 1);

    expect(onReading).toHaveBeenCalledTimes(1);
  });

  test('unchanged frames skip the models by default', async () => {
    await startPoseSource(poseSource);

    await deliverFrames(8);

    expect(native.runModel.mock.calls.length).toBeLessThan(8);
  });

  test('every frame runs a model when canSkipFrames is false', async () => {
    await startPoseSource(poseSource, {canSkipFrames: false});

    await deliverFrames(8);

    expect(native.runModel.mock.calls.length).toBeGreaterThanOrEqual(8);
  });
});

describe('errors', () => {
  test('a failed model load in start is detectorFailed', async () => {
    native.loadModel.mockRejectedValueOnce(new Error('Out of memory'));

    const {onError} = await startPoseSource(poseSource);

    expect(onError.mock.lastCall[0].code).toBe(POSE_ERROR.detectorFailed);
  });

  test('an exception in the worklet is detectorFailed', async () => {
    const {onError} = await startPoseSource(poseSource);
    native.runModel.mockImplementationOnce(() => {
      throw new Error('Invoke failed');
    });

    await deliverFrames(1);

    expect(onError.mock.lastCall[0]).toMatchObject({
      code: POSE_ERROR.detectorFailed,
      message: 'Invoke failed',
    });
  });

  test('a native camera error is cameraInterrupted', async () => {
    const {onError} = await startPoseSource(poseSource);

    fireEvent(queryNativeCamera(), 'error', {
      nativeEvent: {code: 'device/camera-already-in-use', message: 'In use'},
    });

    expect(onError.mock.lastCall[0]).toMatchObject({
      code: POSE_ERROR.cameraInterrupted,
      message: 'device/camera-already-in-use: In use',
    });
  });
});

/**
 * Fakes the native halves of VisionCamera, worklets-core, the resize plugin and
 * fast-tflite, so that their JavaScript runs unchanged. Import it before them.
 */
import {DeviceEventEmitter, Image, NativeModules} from 'react-native';
import {cropAndScaleImage, mirrorImage, rotateImage} from './images';
import {EVENT_EMITTER_METHODS} from './loadService';
import {createWorkletRuntime, markAsHostValue} from './workletRuntime';

// Metro replaces an asset with a numeric id. Here its URI is the model's name.
jest.mock('@mediapipe/pose/pose_solution_packed_assets.data', () => 1);
jest.mock('@mediapipe/pose/pose_landmark_full.tflite', () => 2);
const URI_BY_ASSET_ID = {1: 'detector', 2: 'landmark'};

const MODEL_SHAPES = {
  detector: {
    inputLength: 224 * 224 * 3,
    outputLengths: [2254 * 12, 2254],
  },
  landmark: {
    inputLength: 256 * 256 * 3,
    outputLengths: [39 * 5, 1, 256 * 256, 64 * 64 * 39, 39 * 3],
  },
};

export const createFormat = (width, height, minFps, maxFps) => ({
  videoWidth: width,
  videoHeight: height,
  photoWidth: width,
  photoHeight: height,
  minFps,
  maxFps,
});

export const createDevice = (
  position,
  formats = [createFormat(1920, 1080, 2, 60), createFormat(640, 480, 2, 30)],
) => ({id: position, position, formats, physicalDevices: []});

export const emitDeviceList = (devices) =>
  DeviceEventEmitter.emit('CameraDevicesChanged', devices);

/** ResizePlugin.cpp and ResizePlugin.mm, for 8-bit RGB output. */
const createNativeResizePlugin = () => {
  let output = new Uint8Array(0);
  return markAsHostValue({
    call: (frame, {crop, scale, rotation, mirror, pixelFormat, dataType}) => {
      if (pixelFormat !== 'rgb' || dataType !== 'uint8') {
        throw new Error(`The fake cannot produce ${pixelFormat} ${dataType}`);
      }
      const scaled = cropAndScaleImage(frame.nativeImage, crop, scale);
      const rotated = rotateImage(scaled, parseInt(rotation, 10));
      const {pixels} = mirror ? mirrorImage(rotated) : rotated;
      if (output.length !== pixels.length) {
        output = new Uint8Array(pixels.length);
      }
      output.set(pixels);
      return output.buffer;
    },
  });
};

/** TensorflowPlugin.cpp: every run overwrites the same output arrays. */
const createNativeModel = (name) => {
  const {inputLength, outputLengths} = MODEL_SHAPES[name];
  const outputs = outputLengths.map((length) => new Float32Array(length));
  return markAsHostValue({
    runSync: ([input]) => {
      // The whole underlying buffer is copied, whatever the view's length.
      const tensor = new Float32Array(input.buffer);
      if (tensor.length !== inputLength) {
        throw new Error(`${name} input length ${tensor.length} is invalid`);
      }
      native
        .runModel(name, tensor)
        .forEach((values, index) => outputs[index].set(values));
      return outputs;
    },
  });
};

const NOBODY_DETECTOR_OUTPUTS = [[], new Float32Array(2254).fill(-10)];

/** The state that tests set and inspect. */
export const native = {
  workletNowMs: 0,
  copyToWorkletRuntime: createWorkletRuntime(() => native.workletNowMs),
  loadModel: jest.fn(),
  runModel: jest.fn(),
  initPlugin: jest.fn(),
  getPermissionStatus: jest.fn(),
  requestPermission: jest.fn(),
};

Object.assign(NativeModules, {
  CameraDevices: {
    ...EVENT_EMITTER_METHODS,
    getConstants: () => ({availableCameraDevices: []}),
  },
  CameraView: {
    installFrameProcessorBindings: () => true,
    getCameraPermissionStatus: native.getPermissionStatus,
    requestCameraPermission: native.requestPermission,
  },
  Tflite: {install: () => true},
  Worklets: {install: () => true},
});

Object.assign(global, {
  __loadTensorflowModel: native.loadModel,
  VisionCameraProxy: {initFrameProcessorPlugin: native.initPlugin},
  Worklets: {
    createSharedValue: (value) => markAsHostValue({value}),
    createRunOnJS: (callback) =>
      markAsHostValue((...args) =>
        Promise.resolve().then(() => callback(...args)),
      ),
  },
});

Image.resolveAssetSource = (assetId) => ({uri: URI_BY_ASSET_ID[assetId]});

// worklets-core and fast-tflite log each step of their start-up.
jest.spyOn(console, 'log').mockImplementation(() => {});

beforeEach(() => {
  emitDeviceList([createDevice('back'), createDevice('front')]);
  native.loadModel
    .mockReset()
    .mockImplementation(async (uri) => createNativeModel(uri));
  native.runModel.mockReset().mockReturnValue(NOBODY_DETECTOR_OUTPUTS);
  native.initPlugin.mockReset().mockImplementation(createNativeResizePlugin);
});

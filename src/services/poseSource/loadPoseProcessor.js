/* global queueMicrotask */
import landmarkAsset from '@mediapipe/pose/pose_landmark_full.tflite';
import detectorAsset from '@mediapipe/pose/pose_solution_packed_assets.data';
import {loadTensorflowModel} from 'react-native-fast-tflite';
import {createFrameProcessor} from 'react-native-vision-camera';
import {Worklets} from 'react-native-worklets-core';
import {createResizePlugin} from 'vision-camera-resize-plugin';
import {createFrameWorklet} from './createFrameWorklet';

// createRunOnJS discards what its function throws. An exception in a microtask
// reaches React Native's error handler instead.
const createJsCallback = (callback) =>
  Worklets.createRunOnJS((runId, text) => {
    queueMicrotask(() => callback(runId, text));
  });

/**
 * Loads both models and resolves to {frameProcessor, beginRun, endRun}. Between
 * beginRun() and endRun(), the frame processor calls onReading(runId, reading)
 * or onError(runId, message) on the JS thread for each frame that it analyzes.
 *
 * The resize plugin never frees its buffers, so keep the result for the life of
 * the process.
 */
export const loadPoseProcessor = async (onReading, onError) => {
  const models = {
    detector: await loadTensorflowModel(detectorAsset),
    landmark: await loadTensorflowModel(landmarkAsset),
  };
  const sharedRunId = Worklets.createSharedValue(null);
  const sharedCanSkip = Worklets.createSharedValue(true);

  const frameWorklet = createFrameWorklet({
    models,
    resize: createResizePlugin().resize,
    sharedRunId,
    sharedCanSkip,
    sendReading: createJsCallback((runId, readingJson) =>
      onReading(runId, JSON.parse(readingJson)),
    ),
    sendError: createJsCallback(onError),
  });

  return {
    frameProcessor: createFrameProcessor(frameWorklet),
    beginRun: (runId, canSkipFrames) => {
      sharedCanSkip.value = canSkipFrames;
      sharedRunId.value = runId;
    },
    endRun: () => {
      sharedRunId.value = null;
    },
  };
};

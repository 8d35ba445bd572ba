import {useSyncExternalStore} from 'react';
import {View} from 'react-native';
import {POSE_ERROR} from '../../variables/devices';
import {clock} from '../clock';
import FrontCamera from './FrontCamera';
import {loadPoseProcessor} from './loadPoseProcessor';

// Unique in the process, because the worklet runtime keys its state by run id.
let lastRunId = 0;

/**
 * Returns the phone's PoseSource. A run lasts from start() to stop() or the next
 * start(). Results cross threads and can arrive late, so each carries its run's
 * id, and only those of the requested run are delivered.
 */
export const createPoseSource = () => {
  const viewListeners = new Set();
  let processorPromise = null;
  // {runId, onReading, onError}, set by start().
  let requestedRun = null;
  // {runId, processor}, set once the models are loaded.
  let activeRun = null;

  const setActiveRun = (run) => {
    activeRun = run;
    viewListeners.forEach((listener) => listener());
  };

  const subscribeToActiveRun = (listener) => {
    viewListeners.add(listener);
    return () => viewListeners.delete(listener);
  };

  const deliverReading = (runId, reading) => {
    if (runId === requestedRun?.runId) {
      // The worklet runtime has a clock of its own.
      requestedRun.onReading({...reading, timestamp: clock.getMonotonicMs()});
    }
  };

  const deliverError = (runId, code, message) => {
    if (runId === requestedRun?.runId) {
      requestedRun.onError(Object.assign(new Error(message), {code}));
    }
  };

  const deliverDetectorError = (runId, message) =>
    deliverError(runId, POSE_ERROR.detectorFailed, message);

  const getProcessor = () => {
    processorPromise ??= loadPoseProcessor(
      deliverReading,
      deliverDetectorError,
    ).catch((error) => {
      processorPromise = null;
      throw error;
    });
    return processorPromise;
  };

  const loadModels = async () => {
    await getProcessor();
  };

  const start = (onReading, onError, {canSkipFrames = true} = {}) => {
    const runId = ++lastRunId;
    requestedRun = {runId, onReading, onError};
    getProcessor().then(
      (processor) => {
        if (runId === requestedRun?.runId) {
          processor.beginRun(runId, canSkipFrames);
          setActiveRun({runId, processor});
        }
      },
      (error) => deliverDetectorError(runId, error.message),
    );
  };

  const stop = () => {
    requestedRun = null;
    activeRun?.processor.endRun();
    setActiveRun(null);
  };

  const CameraView = ({isPreviewVisible, style}) => {
    const run = useSyncExternalStore(subscribeToActiveRun, () => activeRun);

    const handleCameraError = ({code, message}) =>
      deliverError(
        run.runId,
        POSE_ERROR.cameraInterrupted,
        `${code}: ${message}`,
      );

    // Each run mounts a new camera: once Android has failed to configure a
    // session, toggling isActive does not configure it again.
    return (
      <View style={style}>
        {run && (
          <FrontCamera
            key={run.runId}
            frameProcessor={run.processor.frameProcessor}
            isPreviewVisible={isPreviewVisible}
            onError={handleCameraError}
          />
        )}
      </View>
    );
  };

  return {loadModels, start, stop, CameraView};
};

/* global performance */
import {
  FRAME_INTERVAL_MS,
  beginFrame,
  continueFrame,
  createPoseTracker,
} from '../../vision';
import {readUprightPixels} from './readUprightPixels';

// Android queues the frames that arrive during an analysis and then delivers
// them in a burst. Ignoring frames for this long discards those stale ones.
const QUEUE_DRAIN_MS = 20;

/** A worklet keeps state between frames only on its runtime's `global`. */
const getRunState = (runId, nowMs) => {
  'worklet';
  if (global.poseRunState?.runId !== runId) {
    global.poseRunState = {
      runId,
      tracker: createPoseTracker(),
      nextFrameDueMs: nowMs,
    };
  }
  return global.poseRunState;
};

const analyzeFrameSync = (tracker, models, frame) => {
  'worklet';
  let step = beginFrame(tracker, frame);
  while (step.model !== null) {
    step = continueFrame(tracker, models[step.model].runSync([step.input]));
  }
  return step.reading;
};

/**
 * Returns the worklet that VisionCamera calls with each camera frame. While
 * `sharedRunId` is not null, it analyzes one frame per FRAME_INTERVAL_MS and
 * calls sendReading(runId, readingJson) or sendError(runId, message).
 */
export const createFrameWorklet = (dependencies) => {
  const {models, resize, sharedRunId, sharedCanSkip, sendReading, sendError} =
    dependencies;

  return (cameraFrame) => {
    'worklet';
    const runId = sharedRunId.value;
    if (runId === null) {
      return;
    }
    const nowMs = performance.now();
    const state = getRunState(runId, nowMs);
    if (nowMs < state.nextFrameDueMs) {
      return;
    }
    try {
      const reading = analyzeFrameSync(state.tracker, models, {
        ...readUprightPixels(cameraFrame, resize),
        timestampMs: nowMs,
        canSkip: sharedCanSkip.value,
      });
      // An object would reach the JS thread as a host object that spreads to {}.
      sendReading(runId, JSON.stringify(reading));
    } catch (error) {
      // VisionCamera treats an uncaught error as fatal.
      sendError(runId, error.message);
    }
    state.nextFrameDueMs = Math.max(
      state.nextFrameDueMs + FRAME_INTERVAL_MS,
      performance.now() + QUEUE_DRAIN_MS,
    );
  };
};

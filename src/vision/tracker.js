/** Follows one user through a camera stream. index.js describes the protocol. */
import {beginAnalysis, continueAnalysis} from './analysis';
import {createDetectorInput} from './detectorModel';
import {smoothHip} from './hip';
import {createLandmarkInput} from './landmarkModel';
import {createReading} from './reading';
import {createScheduler, isAnalysisDue, recordAnalysis} from './scheduler';
import {updateUserRadius} from './subject';

/** Returns the mutable state and the reusable buffers for one camera stream. */
export const createPoseTracker = () => {
  'worklet';
  return {
    detectorInput: createDetectorInput(),
    landmarkInput: createLandmarkInput(),
    scheduler: createScheduler(),
    // {width, height, timestampMs} of the last finished frame.
    previousFrame: null,
    // The last analysis's result, and the same with a smoothed hip.
    pose: null,
    steadyPose: null,
    userRadiusPx: 0,
    acquiredAtMs: -Infinity,
    detectedAtMs: -Infinity,
    detectorMissCount: 0,
    // The analysis in progress; null between frames.
    analysis: null,
  };
};

const finishFrame = (tracker, frame) => {
  'worklet';
  const {width, height, timestampMs} = frame;
  const {pose, steadyPose, previousFrame} = tracker;
  const elapsedMs = timestampMs - (previousFrame ?? frame).timestampMs;
  tracker.previousFrame = {width, height, timestampMs};
  tracker.steadyPose =
    pose && steadyPose ? smoothHip(pose, steadyPose.hip, elapsedMs) : pose;

  const reading = createReading(tracker.steadyPose, frame);
  if (reading.invalidReason === null) {
    tracker.userRadiusPx = updateUserRadius(
      tracker.userRadiusPx,
      pose,
      elapsedMs,
    );
  }
  return {model: null, reading};
};

const isSameStream = (previousFrame, frame) => {
  'worklet';
  return (
    frame.width === previousFrame.width &&
    frame.height === previousFrame.height &&
    frame.timestampMs >= previousFrame.timestampMs
  );
};

/** Starts on `frame` and returns the first step. */
export const beginFrame = (tracker, frame) => {
  'worklet';
  if (tracker.previousFrame && !isSameStream(tracker.previousFrame, frame)) {
    Object.assign(tracker, createPoseTracker());
  }
  return frame.canSkip && !isAnalysisDue(tracker.scheduler, frame)
    ? finishFrame(tracker, frame)
    : beginAnalysis(tracker, frame);
};

/** Takes the outputs of the last step's model and returns the next step. */
export const continueFrame = (tracker, outputs) => {
  'worklet';
  const step = continueAnalysis(tracker, outputs);
  if (step !== null) {
    return step;
  }
  const {frame} = tracker.analysis;
  tracker.analysis = null;
  recordAnalysis(tracker.scheduler, frame, tracker.pose);
  return finishFrame(tracker, frame);
};

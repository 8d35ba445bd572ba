import {getFrameCrop} from './crop';
import {createDetectorInput, decodeDetection} from './detectorModel';
import {createLandmarkInput, decodePose} from './landmarkModel';
import {sampleCrop} from './modelInput';
import {createNobodyReading, createReading} from './reading';

/** Returns the mutable state and the reusable buffers for one camera stream. */
export const createPoseTracker = () => {
  'worklet';
  return {
    detectorInput: createDetectorInput(),
    landmarkInput: createLandmarkInput(),
    frame: null,
    pendingModel: null,
    crop: null,
  };
};

const requestModel = (tracker) => {
  'worklet';
  const {frame, crop} = tracker;
  tracker.pendingModel = crop === null ? 'detector' : 'landmark';
  const input =
    crop === null
      ? sampleCrop(tracker.detectorInput, frame, getFrameCrop(frame))
      : sampleCrop(tracker.landmarkInput, frame, crop);
  return {model: tracker.pendingModel, input};
};

/** Starts the analysis of `frame` and returns its first step. */
export const beginFrame = (tracker, frame) => {
  'worklet';
  tracker.frame = frame;
  return requestModel(tracker);
};

/** Takes the outputs of the last step's model and returns the next step. */
export const continueFrame = (tracker, outputs) => {
  'worklet';
  const {frame} = tracker;
  if (tracker.pendingModel === 'detector') {
    const detection = decodeDetection(outputs, frame);
    if (detection.logit >= 0) {
      tracker.crop = detection.crop;
      return requestModel(tracker);
    }
  } else {
    const pose = decodePose(outputs, tracker.crop);
    if (pose.score >= 0.5) {
      tracker.crop = pose.nextCrop;
      return {model: null, reading: createReading(pose, frame)};
    }
  }
  tracker.crop = null;
  return {model: null, reading: createNobodyReading(frame.timestampMs)};
};

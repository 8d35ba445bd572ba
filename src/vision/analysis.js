/**
 * Sequences the model runs on one analyzed frame. Each function returns the next
 * step, or null once tracker.pose holds the frame's result.
 */
import {getCropDifference, getFrameCrop} from './crop';
import {decodeDetections} from './detectorModel';
import {createToneCurve} from './exposure';
import {clampValue} from './geometry';
import {getTrackingCrop} from './hip';
import {decodeSkeleton} from './landmarkModel';
import {sampleCrop} from './modelInput';
import {createPose} from './pose';
import {isSeatedPose} from './reading';
import {
  hasDistinctHead,
  isConfirmedPerson,
  isInBackground,
  isPlausiblePose,
  listCandidates,
  listReplacements,
} from './subject';

// How often the detector looks for a better subject than the tracked one.
const MAX_DETECTION_INTERVAL_MS = 15000;
const MIN_DETECTION_INTERVAL_MS = 1000;
const MAX_DETECTOR_MISS_COUNT = 2;

// Landmarks are biased towards the crop that they came from, so the model runs
// again while they imply a different crop. The detector's crop is the least exact.
const MAX_TRACKED_CROP_DIFFERENCE = 0.2;
const MAX_CANDIDATE_CROP_DIFFERENCE = 0.03;
const MAX_LANDMARK_RUN_COUNT = 3;

const requestDetections = ({analysis, detectorInput}) => {
  'worklet';
  const {frame, toneCurve} = analysis;
  analysis.pendingModel = 'detector';
  const input = sampleCrop(
    detectorInput,
    frame,
    getFrameCrop(frame),
    toneCurve,
  );
  return {model: 'detector', input};
};

const requestLandmarks = ({analysis, landmarkInput}, crop) => {
  'worklet';
  const {frame, toneCurve} = analysis;
  analysis.pendingModel = 'landmark';
  analysis.crop = crop;
  analysis.landmarkRunCount += 1;
  const input = sampleCrop(landmarkInput, frame, crop, toneCurve);
  return {model: 'landmark', input};
};

const tryNextCandidate = (tracker) => {
  'worklet';
  const candidate = tracker.analysis.candidates.shift();
  tracker.analysis.landmarkRunCount = 0;
  return candidate ? requestLandmarks(tracker, candidate.crop) : null;
};

const handleDetections = (tracker, outputs) => {
  'worklet';
  const {analysis} = tracker;
  const {frame} = analysis;
  const detections = decodeDetections(outputs, frame);
  tracker.detectedAtMs = frame.timestampMs;

  const isMiss = tracker.pose && !isConfirmedPerson(tracker.pose, detections);
  tracker.detectorMissCount = isMiss ? tracker.detectorMissCount + 1 : 0;
  if (tracker.detectorMissCount > MAX_DETECTOR_MISS_COUNT) {
    tracker.pose = null;
  }

  const {pose} = tracker;
  analysis.detections = detections;
  analysis.candidates = pose
    ? listReplacements(pose, isSeatedPose(pose, frame), detections)
    : listCandidates(detections);
  return tryNextCandidate(tracker);
};

const handleCandidatePose = (tracker, pose) => {
  'worklet';
  const {frame, detections} = tracker.analysis;
  const isAccepted =
    pose !== null &&
    isConfirmedPerson(pose, detections) &&
    !isInBackground(pose, tracker.userRadiusPx) &&
    (tracker.pose === null || isSeatedPose(pose, frame));
  if (!isAccepted) {
    return tryNextCandidate(tracker);
  }
  tracker.pose = pose;
  tracker.steadyPose = null;
  tracker.acquiredAtMs = frame.timestampMs;
  tracker.detectorMissCount = 0;
  return null;
};

/** A new subject is checked often, since the user may not have sat down yet. */
const isDetectionDue = ({analysis, pose, acquiredAtMs, detectedAtMs}) => {
  'worklet';
  const {frame} = analysis;
  const trackedMs = isSeatedPose(pose, frame) ? detectedAtMs - acquiredAtMs : 0;
  const intervalMs = clampValue(
    trackedMs,
    MIN_DETECTION_INTERVAL_MS,
    MAX_DETECTION_INTERVAL_MS,
  );
  return frame.timestampMs - detectedAtMs >= intervalMs;
};

const handleTrackedPose = (tracker, pose) => {
  'worklet';
  tracker.pose = pose;
  if (pose === null || !hasDistinctHead(pose)) {
    return requestDetections(tracker);
  }
  tracker.detectorMissCount = 0;
  return isDetectionDue(tracker) ? requestDetections(tracker) : null;
};

const handleLandmarks = (tracker, outputs) => {
  'worklet';
  const {crop, candidates, landmarkRunCount} = tracker.analysis;
  const isCandidate = candidates !== null;
  const handlePose = isCandidate ? handleCandidatePose : handleTrackedPose;
  const pose = createPose(decodeSkeleton(outputs, crop));
  if (!isPlausiblePose(pose)) {
    return handlePose(tracker, null);
  }
  const nextCrop = getTrackingCrop(pose);
  const maxDifference = isCandidate
    ? MAX_CANDIDATE_CROP_DIFFERENCE
    : MAX_TRACKED_CROP_DIFFERENCE;
  const shouldRunAgain =
    landmarkRunCount < MAX_LANDMARK_RUN_COUNT &&
    (nextCrop.isMirrored !== crop.isMirrored ||
      getCropDifference(crop, nextCrop) > maxDifference);
  return shouldRunAgain
    ? requestLandmarks(tracker, nextCrop)
    : handlePose(tracker, pose);
};

export const beginAnalysis = (tracker, frame) => {
  'worklet';
  tracker.analysis = {
    frame,
    toneCurve: createToneCurve(frame),
    pendingModel: null,
    crop: null,
    landmarkRunCount: 0,
    // Both stay null until the detector has run on this frame.
    detections: null,
    candidates: null,
  };
  return tracker.steadyPose
    ? requestLandmarks(tracker, getTrackingCrop(tracker.steadyPose))
    : requestDetections(tracker);
};

export const continueAnalysis = (tracker, outputs) => {
  'worklet';
  return tracker.analysis.pendingModel === 'detector'
    ? handleDetections(tracker, outputs)
    : handleLandmarks(tracker, outputs);
};

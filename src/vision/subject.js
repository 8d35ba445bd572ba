/** Decides whether a pose is a person, and which person is the user. */
import {isOnHead} from './detectorModel';

// The pose flag alone accepts bags and furniture, but their heat maps show no
// distinct nose or ear. Between the two head scores, the detector decides.
const MIN_DISTINCT_HEAD_SCORE = 0.75;
const MIN_HEAD_SCORE = 0.6;
const MIN_POSE_FLAG = 0.5;
const MIN_CONFIDENT_DETECTION_SCORE = 0.7;

// The user is the person nearest to the phone, and so the largest in the frame.
const MIN_TAKEOVER_SIZE_RATIO = 1.3;
const MIN_USER_SIZE_RATIO = 0.5;
const USER_SIZE_TIME_CONSTANT_MS = 10000;
const MAX_CANDIDATE_COUNT = 2;

export const hasDistinctHead = (pose) => {
  'worklet';
  return pose.headScore >= MIN_DISTINCT_HEAD_SCORE;
};

export const isPlausiblePose = (pose) => {
  'worklet';
  return (
    hasDistinctHead(pose) ||
    (pose.headScore >= MIN_HEAD_SCORE && pose.poseFlag >= MIN_POSE_FLAG)
  );
};

const listConfidentBySize = (detections) => {
  'worklet';
  return detections
    .filter(({score}) => score >= MIN_CONFIDENT_DETECTION_SCORE)
    .sort((a, b) => b.faceSizePx - a.faceSizePx);
};

export const isConfirmedPerson = (pose, detections) => {
  'worklet';
  return (
    hasDistinctHead(pose) ||
    listConfidentBySize(detections).some((detection) =>
      isOnHead(detection, pose.ear),
    )
  );
};

/** Returns the detections to try, in order, when nobody is being tracked. */
export const listCandidates = (detections) => {
  'worklet';
  const confident = listConfidentBySize(detections);
  return confident.length > 0
    ? confident.slice(0, MAX_CANDIDATE_COUNT)
    : detections.slice(0, 1);
};

/**
 * Returns the detections to try instead of the tracked `pose`: everyone else if
 * it is not seated, and otherwise only people who are clearly nearer.
 */
export const listReplacements = (pose, isSeated, detections) => {
  'worklet';
  const tracked = detections.find((detection) => isOnHead(detection, pose.ear));
  if (isSeated && !tracked) {
    return [];
  }
  const minFaceSizePx = isSeated
    ? MIN_TAKEOVER_SIZE_RATIO * tracked.faceSizePx
    : 0;
  return listConfidentBySize(detections)
    .filter(
      (other) =>
        !isOnHead(other, pose.ear) && other.faceSizePx >= minFaceSizePx,
    )
    .slice(0, MAX_CANDIDATE_COUNT);
};

/**
 * Moves the estimate of the user's body radius towards that of a seated `pose`.
 * The estimate starts at 0, so a brief view of someone close by has no effect.
 */
export const updateUserRadius = (userRadiusPx, pose, elapsedMs) => {
  'worklet';
  const weight = 1 - Math.exp(-elapsedMs / USER_SIZE_TIME_CONSTANT_MS);
  return userRadiusPx + (pose.bodyRadiusPx - userRadiusPx) * weight;
};

/** Whether `pose` is too small to be the user, like a colleague across the room. */
export const isInBackground = (pose, userRadiusPx) => {
  'worklet';
  return pose.bodyRadiusPx < MIN_USER_SIZE_RATIO * userRadiusPx;
};

/**
 * Decides which frames need a model run. A frame is compared with the last
 * analyzed frame, never with its predecessor, so slow movement accumulates.
 */
import {
  createChangeDetector,
  measureChange,
  setReference,
} from './changeDetector';
import {clampValue, getDistance, getTiltDeg} from './geometry';
import {getFrameRegion} from './thumbnail';

// The longest that a result is repeated when no change is visible.
const UNSETTLED_REFRESH_INTERVAL_MS = 900;
const SETTLED_REFRESH_INTERVAL_MS = 4000;
const EMPTY_SCENE_REFRESH_INTERVAL_MS = 20000;
const MAX_SETTLED_NECK_CHANGE_DEG = 4;
// A hidden hip converges over several runs, a few degrees at a time.
const MAX_SETTLED_TORSO_CHANGE_DEG = 1.5;

// The limit on changed fraction × age of the last analysis: a change in a fifth
// of the upper body is analyzed on the next frame, and one in 5% within 1 s.
const MAX_STALENESS_MS = 50;
const UPPER_BODY_MARGIN_IN_NECKS = 0.8;

// Just under two frame intervals, to allow for jitter in the timestamps.
const MIN_SEARCH_INTERVAL_MS = 400;
const SEARCH_BACKOFF_FACTOR = 2.5;
const MIN_SCENE_CHANGE_FRACTION = 0.01;
const MIN_LIGHTS_ON_BRIGHTNESS_RATIO = 2;

export const createScheduler = () => {
  'worklet';
  return {
    changeDetector: createChangeDetector(),
    pose: null,
    analyzedAtMs: -Infinity,
    refreshIntervalMs: 0,
  };
};

/** Returns the region around the head and shoulders, without hands or screen. */
const getUpperBodyRegion = ({ear, shoulder}, {width, height}) => {
  'worklet';
  const marginPx = UPPER_BODY_MARGIN_IN_NECKS * getDistance(ear, shoulder);
  return {
    left: clampValue(Math.min(ear.x, shoulder.x) - marginPx, 0, width - 1),
    top: clampValue(Math.min(ear.y, shoulder.y) - marginPx, 0, height - 1),
    right: clampValue(Math.max(ear.x, shoulder.x) + marginPx, 0, width - 1),
    bottom: clampValue(Math.max(ear.y, shoulder.y) + marginPx, 0, height - 1),
  };
};

const isSamePosture = (pose, other) => {
  'worklet';
  const isSameTilt = (from, to, toleranceDeg) =>
    Math.abs(
      getTiltDeg(pose[from], pose[to]) - getTiltDeg(other[from], other[to]),
    ) <= toleranceDeg;
  return (
    isSameTilt('shoulder', 'ear', MAX_SETTLED_NECK_CHANGE_DEG) &&
    isSameTilt('hip', 'shoulder', MAX_SETTLED_TORSO_CHANGE_DEG)
  );
};

/** A result is repeated for long only after further analyses have agreed. */
const getRefreshIntervalMs = (scheduler, frame, pose) => {
  'worklet';
  if (pose) {
    return scheduler.pose && isSamePosture(pose, scheduler.pose)
      ? SETTLED_REFRESH_INTERVAL_MS
      : UNSETTLED_REFRESH_INTERVAL_MS;
  }
  // The detector can miss a person who is there, so the search backs off
  // gradually, and starts over whenever the scene changes.
  const {analyzedAtMs, refreshIntervalMs} = scheduler;
  const isUnchanged =
    !scheduler.pose && frame.timestampMs - analyzedAtMs >= refreshIntervalMs;
  return clampValue(
    isUnchanged ? refreshIntervalMs * SEARCH_BACKOFF_FACTOR : 0,
    MIN_SEARCH_INTERVAL_MS,
    EMPTY_SCENE_REFRESH_INTERVAL_MS,
  );
};

/** Records that the analysis of `frame` found `pose`, or null for nobody. */
export const recordAnalysis = (scheduler, frame, pose) => {
  'worklet';
  const {changeDetector} = scheduler;
  const region = pose ? getUpperBodyRegion(pose, frame) : getFrameRegion(frame);
  setReference(changeDetector, frame, region);
  if (scheduler.pose !== null) {
    // The activities belong to the previous pose's region.
    changeDetector.activities.fill(0);
  }
  scheduler.refreshIntervalMs = getRefreshIntervalMs(scheduler, frame, pose);
  scheduler.analyzedAtMs = frame.timestampMs;
  scheduler.pose = pose;
};

/** Whether `frame` needs an analysis. Call it at most once for each frame. */
export const isAnalysisDue = (scheduler, frame) => {
  'worklet';
  const ageMs = frame.timestampMs - scheduler.analyzedAtMs;
  if (ageMs >= scheduler.refreshIntervalMs) {
    return true;
  }
  const change = measureChange(scheduler.changeDetector, frame);
  if (scheduler.pose) {
    return change.changedFraction * ageMs >= MAX_STALENESS_MS;
  }
  const hasSceneChanged =
    change.stableChangedFraction >= MIN_SCENE_CHANGE_FRACTION ||
    change.brightnessRatio >= MIN_LIGHTS_ON_BRIGHTNESS_RATIO;
  return hasSceneChanged && ageMs >= MIN_SEARCH_INTERVAL_MS;
};

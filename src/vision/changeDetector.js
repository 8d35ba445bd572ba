/** Tells whether a region of the frame differs from a reference frame. */
import {THUMBNAIL_CELL_COUNT, sampleThumbnail} from './thumbnail';

// A cell has changed when it differs by this share of the region's contrast, so
// a dim scene is as sensitive as a bright one.
const CELL_THRESHOLD_IN_CONTRASTS = 0.5;
const MIN_CELL_THRESHOLD = 6;

// A cell's activity is the moving average of whether it has changed.
const ACTIVITY_WEIGHT_PER_FRAME = 0.04;
const MAX_STABLE_CELL_ACTIVITY = 0.25;

export const createChangeDetector = () => {
  'worklet';
  return {
    region: null,
    referenceCells: new Float32Array(THUMBNAIL_CELL_COUNT),
    cellThreshold: 0,
    cells: new Float32Array(THUMBNAIL_CELL_COUNT),
    activities: new Float32Array(THUMBNAIL_CELL_COUNT),
  };
};

/** Makes `region` of `frame` the reference for later comparisons. */
export const setReference = (detector, frame, region) => {
  'worklet';
  const {referenceCells} = detector;
  const mean = sampleThumbnail(referenceCells, frame, region);
  let deviationSum = 0;
  for (let index = 0; index < THUMBNAIL_CELL_COUNT; index++) {
    deviationSum += Math.abs(referenceCells[index] - mean);
  }
  const contrast = deviationSum / THUMBNAIL_CELL_COUNT;
  detector.region = region;
  detector.cellThreshold = Math.max(
    MIN_CELL_THRESHOLD,
    CELL_THRESHOLD_IN_CONTRASTS * contrast,
  );
};

/** Returns the factor that gives the stable cells their reference brightness. */
const estimateGain = ({referenceCells, cells, activities}) => {
  'worklet';
  // One level a cell keeps the ratio finite in a black frame.
  let referenceSum = THUMBNAIL_CELL_COUNT;
  let sum = THUMBNAIL_CELL_COUNT;
  for (let index = 0; index < THUMBNAIL_CELL_COUNT; index++) {
    if (activities[index] <= MAX_STABLE_CELL_ACTIVITY) {
      referenceSum += referenceCells[index];
      sum += cells[index];
    }
  }
  return referenceSum / sum;
};

/**
 * Compares `frame` with the reference at equal mean brightness. Returns the
 * fraction of cells that changed, and the same without the cells that change
 * all the time, such as those on a screen.
 */
export const measureChange = (detector, frame) => {
  'worklet';
  const {referenceCells, cells, activities, cellThreshold} = detector;
  sampleThumbnail(cells, frame, detector.region);
  const gain = estimateGain(detector);
  let changedCount = 0;
  let stableChangedCount = 0;
  for (let index = 0; index < THUMBNAIL_CELL_COUNT; index++) {
    let activity = activities[index] * (1 - ACTIVITY_WEIGHT_PER_FRAME);
    if (Math.abs(cells[index] * gain - referenceCells[index]) > cellThreshold) {
      changedCount += 1;
      stableChangedCount += activity <= MAX_STABLE_CELL_ACTIVITY ? 1 : 0;
      activity += ACTIVITY_WEIGHT_PER_FRAME;
    }
    activities[index] = activity;
  }
  return {
    changedFraction: changedCount / THUMBNAIL_CELL_COUNT,
    stableChangedFraction: stableChangedCount / THUMBNAIL_CELL_COUNT,
    brightnessRatio: 1 / gain,
  };
};

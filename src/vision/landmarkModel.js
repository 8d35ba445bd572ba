/** The input and output formats of BlazePose's landmark model. */
import {mapToFrame} from './crop';
import {getDistance} from './geometry';
import {createModelInput} from './modelInput';

const INPUT_SIZE_PX = 256;
const LANDMARKS_OUTPUT = 0;
const POSE_FLAG_OUTPUT = 1;
const HEAT_MAPS_OUTPUT = 3;
const LANDMARK_COUNT = 39;
const VALUES_PER_LANDMARK = 5;
const HEAT_MAP_SIZE = 64;
const KERNEL_RADIUS = 3;
const MIN_HEAT_MAP_PEAK = 0.5;

const NOSE_INDEX = 0;
// Each right-side landmark directly follows its left-side counterpart.
const LEFT_EAR_INDEX = 7;
const LEFT_SHOULDER_INDEX = 11;
const LEFT_HIP_INDEX = 23;
const LEFT_KNEE_INDEX = 25;
const CROP_CENTER_INDEX = 33;
const CROP_TOP_INDEX = 34;

export const createLandmarkInput = () => {
  'worklet';
  return createModelInput(INPUT_SIZE_PX, 0);
};

/**
 * Returns the weighted mean of a landmark's heat map around (u, v), as fractions
 * of the crop, and the peak weight there. A weak peak leaves (u, v) unchanged.
 */
const refineByHeatMap = (heatMaps, landmarkIndex, u, v) => {
  'worklet';
  const centerColumn = Math.floor(u * HEAT_MAP_SIZE);
  const centerRow = Math.floor(v * HEAT_MAP_SIZE);
  const firstColumn = Math.max(0, centerColumn - KERNEL_RADIUS);
  const lastColumn = Math.min(HEAT_MAP_SIZE - 1, centerColumn + KERNEL_RADIUS);
  const firstRow = Math.max(0, centerRow - KERNEL_RADIUS);
  const lastRow = Math.min(HEAT_MAP_SIZE - 1, centerRow + KERNEL_RADIUS);

  let peak = 0;
  let weightSum = 0;
  let columnSum = 0;
  let rowSum = 0;
  for (let row = firstRow; row <= lastRow; row++) {
    for (let column = firstColumn; column <= lastColumn; column++) {
      const cellIndex = row * HEAT_MAP_SIZE + column;
      const logit = heatMaps[cellIndex * LANDMARK_COUNT + landmarkIndex];
      const weight = 1 / (1 + Math.exp(-logit));
      peak = Math.max(peak, weight);
      weightSum += weight;
      columnSum += column * weight;
      rowSum += row * weight;
    }
  }
  if (peak < MIN_HEAT_MAP_PEAK) {
    return {u, v, peak};
  }
  return {
    u: columnSum / weightSum / HEAT_MAP_SIZE,
    v: rowSum / weightSum / HEAT_MAP_SIZE,
    peak,
  };
};

const decodeLandmark = (outputs, crop, landmarkIndex) => {
  'worklet';
  // Five values: x, y, depth, visibility logit and presence logit.
  const values = outputs[LANDMARKS_OUTPUT].subarray(
    landmarkIndex * VALUES_PER_LANDMARK,
  );
  const {u, v, peak} = refineByHeatMap(
    outputs[HEAT_MAPS_OUTPUT],
    landmarkIndex,
    values[0] / INPUT_SIZE_PX,
    values[1] / INPUT_SIZE_PX,
  );
  const {x, y} = mapToFrame(crop, u, v);
  const visibility = 1 / (1 + Math.exp(-values[3]));
  return {x, y, depth: values[2], visibility, peak};
};

/**
 * Decodes a run on `crop`. Each landmark is {x, y, depth, visibility, peak}, with
 * x and y in frame pixels. A smaller depth is nearer to the camera.
 */
export const decodeSkeleton = (outputs, crop) => {
  'worklet';
  const decodeSide = (sideOffset) => ({
    ear: decodeLandmark(outputs, crop, LEFT_EAR_INDEX + sideOffset),
    shoulder: decodeLandmark(outputs, crop, LEFT_SHOULDER_INDEX + sideOffset),
    hip: decodeLandmark(outputs, crop, LEFT_HIP_INDEX + sideOffset),
    knee: decodeLandmark(outputs, crop, LEFT_KNEE_INDEX + sideOffset),
  });
  return {
    poseFlag: outputs[POSE_FLAG_OUTPUT][0],
    nose: decodeLandmark(outputs, crop, NOSE_INDEX),
    left: decodeSide(crop.isMirrored ? 1 : 0),
    right: decodeSide(crop.isMirrored ? 0 : 1),
    bodyRadiusPx: getDistance(
      decodeLandmark(outputs, crop, CROP_CENTER_INDEX),
      decodeLandmark(outputs, crop, CROP_TOP_INDEX),
    ),
  };
};

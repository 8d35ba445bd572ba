/** The input and output formats of BlazePose's landmark model. */
import {getBodyCrop, mapToFrame} from './crop';
import {createModelInput} from './modelInput';

const INPUT_SIZE_PX = 256;
const LANDMARK_COUNT = 39;
const VALUES_PER_LANDMARK = 5;
const HEAT_MAP_SIZE = 64;
const HEAT_MAP_KERNEL_RADIUS = 3;
const MIN_HEAT_MAP_PEAK = 0.5;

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

export const decodeLandmark = (outputs, crop, landmarkIndex) => {
  'worklet';
  const toProbability = (logit) => 1 / (1 + Math.exp(-logit));
  const values = outputs[0];
  const heatMaps = outputs[3];
  const offset = landmarkIndex * VALUES_PER_LANDMARK;
  const u = values[offset] / INPUT_SIZE_PX;
  const v = values[offset + 1] / INPUT_SIZE_PX;
  const centerColumn = Math.floor(u * HEAT_MAP_SIZE);
  const centerRow = Math.floor(v * HEAT_MAP_SIZE);
  let peak = 0,
    weightSum = 0,
    columnSum = 0,
    rowSum = 0;
  for (
    let row = Math.max(0, centerRow - HEAT_MAP_KERNEL_RADIUS);
    row <= Math.min(HEAT_MAP_SIZE - 1, centerRow + HEAT_MAP_KERNEL_RADIUS);
    row++
  ) {
    for (
      let column = Math.max(0, centerColumn - HEAT_MAP_KERNEL_RADIUS);
      column <=
      Math.min(HEAT_MAP_SIZE - 1, centerColumn + HEAT_MAP_KERNEL_RADIUS);
      column++
    ) {
      const weight = toProbability(
        heatMaps[
          (row * HEAT_MAP_SIZE + column) * LANDMARK_COUNT + landmarkIndex
        ],
      );
      peak = Math.max(peak, weight);
      weightSum += weight;
      columnSum += column * weight;
      rowSum += row * weight;
    }
  }
  const point =
    peak < MIN_HEAT_MAP_PEAK
      ? mapToFrame(crop, u, v)
      : mapToFrame(
          crop,
          columnSum / weightSum / HEAT_MAP_SIZE,
          rowSum / weightSum / HEAT_MAP_SIZE,
        );
  return {
    x: point.x,
    y: point.y,
    depth: values[offset + 2],
    visibility: toProbability(values[offset + 3]),
  };
};

/** Returns the pose in frame pixels, and the crop to track it with. */
export const decodePose = (outputs, crop) => {
  'worklet';
  const decodeSide = (sideOffset) => ({
    ear: decodeLandmark(outputs, crop, LEFT_EAR_INDEX + sideOffset),
    shoulder: decodeLandmark(outputs, crop, LEFT_SHOULDER_INDEX + sideOffset),
    hip: decodeLandmark(outputs, crop, LEFT_HIP_INDEX + sideOffset),
    knee: decodeLandmark(outputs, crop, LEFT_KNEE_INDEX + sideOffset),
  });
  return {
    score: outputs[1][0],
    left: decodeSide(0),
    right: decodeSide(1),
    nextCrop: getBodyCrop(
      decodeLandmark(outputs, crop, CROP_CENTER_INDEX),
      decodeLandmark(outputs, crop, CROP_TOP_INDEX),
    ),
  };
};

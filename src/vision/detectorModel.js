/** The input and output formats of BlazePose's person detector. */
import {getBodyCrop, getFrameCrop, mapToFrame} from './crop';
import {getDistance} from './geometry';
import {createModelInput} from './modelInput';

const INPUT_SIZE_PX = 224;
const VALUES_PER_ANCHOR = 12;
const FACE_OFFSET = 0;
const FACE_SIZE_OFFSET = 2;
const HIPS_OFFSET = 4;
const TOP_OFFSET = 6;

// A face in profile in a dim room can score this low.
const MIN_CANDIDATE_SCORE = 0.3;

export const createDetectorInput = () => {
  'worklet';
  return createModelInput(INPUT_SIZE_PX, -1);
};

/** Returns the centre, in input pixels, of the grid cell that owns an anchor. */
const getAnchorCenter = (anchorIndex) => {
  'worklet';
  const grid = [
    {firstIndex: 1960, stridePx: 32, anchorsPerCell: 6},
    {firstIndex: 1568, stridePx: 16, anchorsPerCell: 2},
    {firstIndex: 0, stridePx: 8, anchorsPerCell: 2},
  ].find((candidate) => anchorIndex >= candidate.firstIndex);
  const columnCount = INPUT_SIZE_PX / grid.stridePx;
  const cellIndex = Math.floor(
    (anchorIndex - grid.firstIndex) / grid.anchorsPerCell,
  );
  return {
    x: ((cellIndex % columnCount) + 0.5) * grid.stridePx,
    y: (Math.floor(cellIndex / columnCount) + 0.5) * grid.stridePx,
  };
};

const decodeAnchor = (outputs, anchorIndex, frameCrop) => {
  'worklet';
  const values = outputs[0].subarray(anchorIndex * VALUES_PER_ANCHOR);
  const anchor = getAnchorCenter(anchorIndex);
  const decodePoint = (offset) =>
    mapToFrame(
      frameCrop,
      (anchor.x + values[offset]) / INPUT_SIZE_PX,
      (anchor.y + values[offset + 1]) / INPUT_SIZE_PX,
    );
  return {
    score: 1 / (1 + Math.exp(-outputs[1][anchorIndex])),
    face: decodePoint(FACE_OFFSET),
    faceSizePx: (values[FACE_SIZE_OFFSET] * frameCrop.axisX) / INPUT_SIZE_PX,
    crop: getBodyCrop(decodePoint(HIPS_OFFSET), decodePoint(TOP_OFFSET), false),
  };
};

/** Whether `point` lies on the head of the person in `detection`. */
export const isOnHead = (detection, point) => {
  'worklet';
  return getDistance(detection.face, point) < detection.faceSizePx;
};

/**
 * Returns one {score, face, faceSizePx, crop} for each possible person, in frame
 * pixels, highest score first.
 */
export const decodeDetections = (outputs, frame) => {
  'worklet';
  const logits = outputs[1];
  const anchorCount = logits.length;
  const minLogit = Math.log(MIN_CANDIDATE_SCORE / (1 - MIN_CANDIDATE_SCORE));
  const candidates = [];
  for (let anchorIndex = 0; anchorIndex < anchorCount; anchorIndex++) {
    if (logits[anchorIndex] >= minLogit) {
      candidates.push(decodeAnchor(outputs, anchorIndex, getFrameCrop(frame)));
    }
  }
  candidates.sort((a, b) => b.score - a.score);

  const detections = [];
  candidates.forEach((candidate) => {
    if (!detections.some((detection) => isOnHead(detection, candidate.face))) {
      detections.push(candidate);
    }
  });
  return detections;
};

/** The input and output formats of BlazePose's person detector. */
import {getBodyCrop, getFrameCrop, mapToFrame} from './crop';
import {createModelInput} from './modelInput';

const INPUT_SIZE_PX = 224;
const VALUES_PER_ANCHOR = 12;
const HIPS_OFFSET = 4;
const TOP_OFFSET = 6;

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

/** Returns the best detection: its score logit and its body crop. */
export const decodeDetection = (outputs, frame) => {
  'worklet';
  const regressors = outputs[0];
  const logits = outputs[1];
  let bestIndex = 0;
  for (let index = 1; index < logits.length; index++) {
    if (logits[index] > logits[bestIndex]) {
      bestIndex = index;
    }
  }
  const anchor = getAnchorCenter(bestIndex);
  const decodePoint = (offset) => {
    const index = bestIndex * VALUES_PER_ANCHOR + offset;
    return mapToFrame(
      getFrameCrop(frame),
      (anchor.x + regressors[index]) / INPUT_SIZE_PX,
      (anchor.y + regressors[index + 1]) / INPUT_SIZE_PX,
    );
  };
  return {
    logit: logits[bestIndex],
    crop: getBodyCrop(decodePoint(HIPS_OFFSET), decodePoint(TOP_OFFSET)),
  };
};

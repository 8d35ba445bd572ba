/** Copies a crop of the frame into a model's input tensor. */
import {mapToFrame} from './crop';

/**
 * Allocates a `size` × `size` RGB model input whose values run from `minValue`
 * (black) to 1 (white).
 */
export const createModelInput = (size, minValue) => {
  'worklet';
  return {size, minValue, values: new Float32Array(size * size * 3)};
};

/** Returns the columns for which 0 < start + column * step < limit. */
const getColumnRange = (start, step, limit) => {
  'worklet';
  // The margin keeps accumulated rounding errors inside the frame.
  const marginPx = 1e-3;
  const lowColumn = (marginPx - start) / step;
  const highColumn = (limit - marginPx - start) / step;
  return {
    first: Math.ceil(Math.min(lowColumn, highColumn)),
    last: Math.floor(Math.max(lowColumn, highColumn)),
  };
};

/**
 * Fills `modelInput` with the nearest pixels of `frame` under `crop`, black
 * outside the frame, and returns its values. `toneCurve` maps each byte to a
 * brightness from 0 to 1.
 *
 * The inner loop is most of the pipeline's JavaScript time on Hermes, which has
 * no JIT compiler, so it contains no call and no bounds check.
 */
export const sampleCrop = (modelInput, frame, crop, toneCurve) => {
  'worklet';
  const {size, minValue, values} = modelInput;
  const {pixels, channelCount, width, height} = frame;
  const valueByByte = toneCurve.map((tone) => minValue + (1 - minValue) * tone);
  const columnSign = crop.isMirrored ? -1 : 1;
  const stepX = (columnSign * crop.axisX) / size;
  const stepY = (columnSign * crop.axisY) / size;
  const origin = mapToFrame(crop, 0.5 / size, 0.5 / size);

  values.fill(minValue);
  for (let row = 0; row < size; row++) {
    const startX = origin.x - (row * crop.axisY) / size;
    const startY = origin.y + (row * crop.axisX) / size;
    const rangeX = getColumnRange(startX, stepX, width);
    const rangeY = getColumnRange(startY, stepY, height);
    const firstColumn = Math.max(0, rangeX.first, rangeY.first);
    const lastColumn = Math.min(size - 1, rangeX.last, rangeY.last);
    const lastIndex = (row * size + lastColumn) * 3;
    let x = startX + firstColumn * stepX;
    let y = startY + firstColumn * stepY;
    for (
      let index = (row * size + firstColumn) * 3;
      index <= lastIndex;
      index += 3
    ) {
      // eslint-disable-next-line no-bitwise -- Math.floor would be a call.
      const pixelIndex = ((y | 0) * width + (x | 0)) * channelCount;
      values[index] = valueByByte[pixels[pixelIndex]];
      values[index + 1] = valueByByte[pixels[pixelIndex + 1]];
      values[index + 2] = valueByByte[pixels[pixelIndex + 2]];
      x += stepX;
      y += stepY;
    }
  }
  return values;
};

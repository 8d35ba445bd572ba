import {mapToFrame} from './crop';

/**
 * Allocates a `size` × `size` RGB model input whose values run from `minValue`
 * (black) to 1 (white).
 */
export const createModelInput = (size, minValue) => {
  'worklet';
  const valueByByte = new Float32Array(256);
  for (let byte = 0; byte < 256; byte++) {
    valueByByte[byte] = minValue + ((1 - minValue) * byte) / 255;
  }
  return {size, valueByByte, values: new Float32Array(size * size * 3)};
};

/** Fills `modelInput` with the pixels of `frame` under `crop`. */
export const sampleCrop = (modelInput, frame, crop) => {
  'worklet';
  const {size, valueByByte, values} = modelInput;
  const {pixels, channelCount, width, height} = frame;
  values.fill(valueByByte[0]);
  for (let row = 0; row < size; row++) {
    const start = mapToFrame(crop, 0.5 / size, (row + 0.5) / size);
    for (let column = 0; column < size; column++) {
      const x = Math.floor(start.x + (column * crop.axisX) / size);
      const y = Math.floor(start.y + (column * crop.axisY) / size);
      if (x >= 0 && x < width && y >= 0 && y < height) {
        const source = (y * width + x) * channelCount;
        const target = (row * size + column) * 3;
        values[target] = valueByByte[pixels[source]];
        values[target + 1] = valueByByte[pixels[source + 1]];
        values[target + 2] = valueByByte[pixels[source + 2]];
      }
    }
  }
  return values;
};

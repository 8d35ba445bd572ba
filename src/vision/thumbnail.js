/** A thumbnail is a small grid of brightness values, 0 to 255, of a region. */

const THUMBNAIL_SIZE = 24;
export const THUMBNAIL_CELL_COUNT = THUMBNAIL_SIZE * THUMBNAIL_SIZE;

export const getFrameRegion = (frame) => {
  'worklet';
  return {left: 0, top: 0, right: frame.width, bottom: frame.height};
};

/**
 * Fills `cells` from `region`, which must lie inside `frame`, and returns their
 * mean. A cell averages the green channel of four pixels, which halves noise.
 */
export const sampleThumbnail = (cells, frame, region) => {
  'worklet';
  const {pixels, channelCount} = frame;
  const rowLength = frame.width * channelCount;
  const cellWidth = (region.right - region.left) / THUMBNAIL_SIZE;
  const cellHeight = (region.bottom - region.top) / THUMBNAIL_SIZE;
  const columnOffsets = [];
  const rowOffsets = [];
  for (let position = 0.25; position < THUMBNAIL_SIZE; position += 0.5) {
    const x = Math.floor(region.left + position * cellWidth);
    const y = Math.floor(region.top + position * cellHeight);
    columnOffsets.push(x * channelCount + 1);
    rowOffsets.push(y * rowLength);
  }

  let sum = 0;
  for (let row = 0; row < THUMBNAIL_SIZE; row++) {
    const upper = rowOffsets[2 * row];
    const lower = rowOffsets[2 * row + 1];
    for (let column = 0; column < THUMBNAIL_SIZE; column++) {
      const left = columnOffsets[2 * column];
      const right = columnOffsets[2 * column + 1];
      const brightness =
        (pixels[upper + left] +
          pixels[upper + right] +
          pixels[lower + left] +
          pixels[lower + right]) /
        4;
      cells[row * THUMBNAIL_SIZE + column] = brightness;
      sum += brightness;
    }
  }
  return sum / THUMBNAIL_CELL_COUNT;
};

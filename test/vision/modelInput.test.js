import fc from 'fast-check';
import {getAnalysisSize} from '../../src/vision';
import {getFrameCrop, mapToFrame} from '../../src/vision/crop';
import {createToneCurve} from '../../src/vision/exposure';
import {createModelInput, sampleCrop} from '../../src/vision/modelInput';

const SIZE = 8;
const WIDTH = 8;
const HEIGHT = 4;
const IDENTITY_CURVE = Array.from({length: 256}, (_, byte) => byte);

/** Each pixel holds its own coordinates: red is x + 1 and green is y + 1. */
const createCoordinateFrame = (channelCount) => {
  const pixels = new Uint8Array(WIDTH * HEIGHT * channelCount);
  for (let index = 0; index < WIDTH * HEIGHT; index++) {
    pixels.set(
      [(index % WIDTH) + 1, Math.floor(index / WIDTH) + 1, 9],
      index * channelCount,
    );
  }
  return {pixels, channelCount, width: WIDTH, height: HEIGHT};
};

const listExpectedValues = (crop) =>
  Array.from({length: SIZE * SIZE}).flatMap((_, index) => {
    const u = ((index % SIZE) + 0.5) / SIZE;
    const v = (Math.floor(index / SIZE) + 0.5) / SIZE;
    const {x, y} = mapToFrame(crop, u, v);
    const isInFrame = x >= 0 && x < WIDTH && y >= 0 && y < HEIGHT;
    return isInFrame ? [Math.floor(x) + 1, Math.floor(y) + 1, 9] : [0, 0, 0];
  });

test.each([3, 4])(
  'any crop of a %d-channel frame gets the nearest pixels',
  (channelCount) => {
    const frame = createCoordinateFrame(channelCount);
    const modelInput = createModelInput(SIZE, 0);
    // The fraction keeps every sample off the border between two pixels.
    const position = fc
      .integer({min: -4, max: 12})
      .map((value) => value + 0.03);
    const axis = fc.integer({min: -12, max: 12});
    const crops = fc.record({
      x: position,
      y: position,
      axisX: axis,
      axisY: axis,
      isMirrored: fc.boolean(),
    });

    fc.assert(
      fc.property(crops, (crop) => {
        const values = sampleCrop(modelInput, frame, crop, IDENTITY_CURVE);
        expect([...values]).toEqual(listExpectedValues(crop));
      }),
      {seed: 1, numRuns: 300},
    );
  },
);

test('the letterbox has the minimum value of the input range', () => {
  const frame = createCoordinateFrame(3);

  const values = sampleCrop(
    createModelInput(SIZE, -1),
    frame,
    getFrameCrop(frame),
    IDENTITY_CURVE,
  );

  expect(new Set(values.subarray(0, 2 * SIZE * 3))).toEqual(new Set([-1]));
});

test.each([0, 20, 255])(
  'the tone curve of a uniform frame of %d runs from 0 to 1',
  (byte) => {
    const frame = createCoordinateFrame(3);
    frame.pixels.fill(byte);

    const toneCurve = createToneCurve(frame);

    expect([Math.min(...toneCurve), Math.max(...toneCurve)]).toEqual([0, 1]);
  },
);

test.each([
  [640, 480, {width: 320, height: 240}],
  [1080, 1920, {width: 180, height: 320}],
  [5000, 1, {width: 320, height: 1}],
])(
  'the analysis size of %d×%d keeps its shape',
  (width, height, expectedSize) => {
    expect(getAnalysisSize(width, height)).toEqual(expectedSize);
  },
);

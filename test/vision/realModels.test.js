import {generateFrames} from '../../dev/bench/syntheticFrames';
import {loadNodeModels} from '../../dev/inference/nodeModels';
import {trackFrames} from '../../dev/replay/trackFrames';

const createGreyFrame = (timestampMs, width = 240, height = 320) => ({
  pixels: new Uint8Array(width * height * 3).fill(128),
  channelCount: 3,
  width,
  height,
  timestampMs,
});

let models;
beforeAll(async () => {
  models = await loadNodeModels();
});

test.each([
  ['detector', 224, [2254 * 12, 2254]],
  ['landmark', 256, [39 * 5, 1, 256 * 256, 64 * 64 * 39, 39 * 3]],
])(
  'the %s model has the outputs that the decoder expects',
  async (name, size, expectedLengths) => {
    const outputs = await models[name](new Float32Array(size * size * 3));

    expect(outputs.map(({length}) => length)).toEqual(expectedLengths);
  },
);

test('a blank frame is nobody', async () => {
  const {readings} = await trackFrames([createGreyFrame(0)], models);

  expect(readings[0].invalidReason).toBe('nobody');
});

test('an unchanged frame repeats the reading with its own timestamp and no model run', async () => {
  const {readings, modelRuns} = await trackFrames(
    [createGreyFrame(0), createGreyFrame(250)],
    models,
  );

  expect(readings[1]).toEqual({...readings[0], timestamp: 250});
  expect(modelRuns).toBe(1);
});

test('an empty scene is searched again at growing intervals', async () => {
  const countRunsUntil = async (durationMs) =>
    (await trackFrames(generateFrames(durationMs, createGreyFrame), models))
      .modelRuns;

  expect(await countRunsUntil(2000)).toBe(3);
  expect(await countRunsUntil(20000)).toBe(5);
});

test.each([
  ['without canSkip', createGreyFrame(250), false],
  ['of a new size', createGreyFrame(250, 320, 240), true],
  ['with an earlier timestamp', createGreyFrame(-250), true],
])('a frame %s is analyzed', async (_, frame, canSkip) => {
  const {modelRuns} = await trackFrames(
    [createGreyFrame(0), frame],
    models,
    () => canSkip,
  );

  expect(modelRuns).toBe(2);
});

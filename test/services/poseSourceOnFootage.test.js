import {native} from './support/nativeCameraStack';
import {execFileSync} from 'child_process';
import {openMedia, readFirstFrame} from '../../dev/replay/media';
import {getAngles, isValidReading} from '../../src/posture/reading';
import {describeWithFootage, getFootagePath} from '../support/footage';
import {
  ALL_SENSORS,
  ANDROID_SENSOR,
  IOS_SENSOR,
  createCameraFrame,
} from './support/cameraFrames';
import {createImage, readChannel} from './support/images';
import {
  deliverFrame,
  renderPoseSource,
  startPoseSource,
} from './support/renderPoseSource';
import {startSyncModels} from './support/syncModels';

const TOLERANCE_DEG = 2;
const PHOTO_NAMES = [
  'a-straight-1.jpg',
  'b-hunchback-2.jpg',
  'b-recline-1.jpg',
];

const replayPhoto = (photoName) =>
  JSON.parse(
    execFileSync(process.execPath, [
      require.resolve('../../dev/replay/cli'),
      getFootagePath('side', photoName),
    ]),
  );

/**
 * Enlarges replay's frame to camera size by pixel doubling, which the resize
 * plugin's fake reverses exactly. Differences between image scalers are thus
 * outside this test; they alone can move one frame's neck angle by over 2°.
 */
const loadScene = (photoName) => {
  const frame = readFirstFrame(openMedia(getFootagePath('side', photoName)));
  return createImage(2 * frame.width, 2 * frame.height, (x, y, channel) =>
    readChannel(frame, Math.floor(x / 2), Math.floor(y / 2), channel),
  );
};

const measureOnPhone = async (scene, sensor) => {
  const {onReading} = await startPoseSource(renderPoseSource());
  await deliverFrame(createCameraFrame(scene, sensor), 0);
  const [reading] = onReading.mock.lastCall;
  return {
    valid: isValidReading(reading),
    side: reading.side,
    ...getAngles(reading),
  };
};

describeWithFootage("the phone's frame processor with the real models", () => {
  let models;

  beforeAll(() => {
    models = startSyncModels();
  });
  beforeEach(() => {
    native.runModel.mockImplementation(models.runModel);
  });
  afterAll(() => models.stopWorker());

  describe.each(PHOTO_NAMES)('on %s', (photoName) => {
    let expected;

    beforeAll(() => {
      expected = replayPhoto(photoName);
    });

    test.each([
      ['Android', ANDROID_SENSOR],
      ['iOS', IOS_SENSOR],
    ])("gives replay's angles from an %s buffer", async (_, sensor) => {
      const actual = await measureOnPhone(loadScene(photoName), sensor);

      expect(actual).toMatchObject({valid: true, side: expected.side});
      for (const angle of ['neckDeg', 'torsoDeg']) {
        expect(Math.abs(actual[angle] - expected[angle])).toBeLessThan(
          TOLERANCE_DEG,
        );
      }
    });
  });

  test.each(ALL_SENSORS)(
    'gives the same angles from a $orientation buffer with isMirrored $isMirrored',
    async (sensor) => {
      const scene = loadScene(PHOTO_NAMES[0]);
      const expected = await measureOnPhone(scene, ANDROID_SENSOR);

      expect(await measureOnPhone(scene, sensor)).toEqual(expected);
    },
  );
});

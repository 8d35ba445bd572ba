import {getAngles, getInvalidReason} from '../../src/posture/reading';
import {
  FRAME_HEIGHT,
  FRAME_WIDTH,
  createScriptedScene,
} from './support/scriptedScene';

const readPerson = (person) => createScriptedScene()([person]);

describe.each(['left', 'right'])('a person whose near side is %s', (side) => {
  test('is reported on that side although both sides are equally visible', async () => {
    expect((await readPerson({side})).side).toBe(side);
  });

  test.each([
    [10, 0],
    [55, 30],
    [-5, -25],
  ])(
    'reads neck %d° and torso %d° in a portrait frame',
    async (neckDeg, torsoDeg) => {
      const angles = getAngles(await readPerson({side, neckDeg, torsoDeg}));

      expect(angles.neckDeg).toBeCloseTo(neckDeg, 1);
      expect(angles.torsoDeg).toBeCloseTo(torsoDeg, 1);
    },
  );
});

test.each([
  [
    'a hip below the frame at visibility 0.99',
    {hipY: FRAME_HEIGHT + 5},
    'hip_hidden',
  ],
  [
    'an ear beside the frame',
    {hipX: FRAME_WIDTH - 10, neckDeg: 45},
    'ear_hidden',
  ],
  ['a vertical thigh', {thighDeg: 175}, 'standing'],
  ['shoulders that face the camera', {shoulderSpreadPx: 60}, 'not_side_on'],
  [
    'a body rotated by 90°',
    {torsoDeg: -90, neckDeg: -80, thighDeg: 0},
    'phone_sideways',
  ],
  [
    'a body rotated by 180°',
    {hipY: 100, torsoDeg: 180, neckDeg: 190, thighDeg: 270},
    'phone_sideways',
  ],
])('%s is invalid', async (_, person, expectedReason) => {
  expect(getInvalidReason(await readPerson(person))).toBe(expectedReason);
});

test.each([
  [
    'a vertical thigh whose knee is only guessed',
    {thighDeg: 175, kneePeak: 0.3},
  ],
  ['a 70° lean over horizontal thighs', {hipX: 60, torsoDeg: 70, neckDeg: 80}],
])('%s is valid', async (_, person) => {
  expect(getInvalidReason(await readPerson(person))).toBeNull();
});

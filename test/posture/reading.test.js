import {createReading} from '../../dev/simulation/readings';
import {getAngles, getInvalidReason} from '../../src/posture/reading';

const createReadingWith = (name, changes) => {
  const reading = createReading();
  reading.landmarks[name] = {...reading.landmarks[name], ...changes};
  return reading;
};

describe('getAngles', () => {
  const landmarks = {
    hip: {x: 0.5, y: 0.8},
    shoulder: {x: 0.5 + 0.3 * Math.tan(Math.PI / 6), y: 0.5},
    ear: {x: 0.6 + 0.3 * Math.tan(Math.PI / 6), y: 0.4},
  };

  test.each([
    ['right', 45, 30],
    ['left', -45, -30],
  ])(
    'a lean towards +x seen from the %s reads %d° and %d°',
    (side, neckDeg, torsoDeg) => {
      expect(getAngles({landmarks, side})).toEqual({
        neckDeg: expect.closeTo(neckDeg),
        torsoDeg: expect.closeTo(torsoDeg),
      });
    },
  );
});

describe('getInvalidReason', () => {
  test('a confidence of exactly 0.5 is valid', () => {
    expect(
      getInvalidReason(createReadingWith('ear', {confidence: 0.5})),
    ).toBeNull();
  });

  test.each(['ear', 'shoulder', 'hip'])(
    'names the %s under 0.5 confidence',
    (name) => {
      expect(
        getInvalidReason(createReadingWith(name, {confidence: 0.49})),
      ).toBe(`${name}_hidden`);
    },
  );

  test.each([{y: 1.05}, {x: -0.01}, {x: NaN}])(
    'a hip at %j is invalid at confidence 0.99',
    (position) => {
      expect(
        getInvalidReason(
          createReadingWith('hip', {...position, confidence: 0.99}),
        ),
      ).toBe('hip_hidden');
    },
  );

  test("the source's reason invalidates visible landmarks", () => {
    expect(getInvalidReason(createReading({invalidReason: 'standing'}))).toBe(
      'standing',
    );
  });
});

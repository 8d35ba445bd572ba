import {
  DEFAULT_SETTINGS,
  getThresholdDeg,
  sanitizeSettings,
} from '../../src/posture/settings';

test.each([
  [1, 20, 15],
  [2, 16, 12],
  [3, 12, 9],
  [4, 9, 7],
  [5, 6, 5],
])(
  'sensitivity %d gives thresholds of %d° and %d°',
  (level, neckDeg, torsoDeg) => {
    expect(getThresholdDeg('neck', {neckSensitivity: level})).toBe(neckDeg);
    expect(getThresholdDeg('torso', {torsoSensitivity: level})).toBe(torsoDeg);
  },
);

test.each([
  ['neckSensitivity', 0],
  ['neckSensitivity', 2.5],
  ['torsoSensitivity', 6],
  ['graceSeconds', '10'],
  ['graceSeconds', 31],
  ['promptType', 'siren'],
  ['repeatSeconds', 14],
  ['standUpEnabled', 0],
  ['standUpMinutes', null],
  ['autoPause', 'false'],
])(
  'a stored %s of %p resets to its default and the others stay',
  (name, value) => {
    expect(sanitizeSettings({showPreview: false, [name]: value})).toEqual({
      ...DEFAULT_SETTINGS,
      showPreview: false,
    });
  },
);

test('stored settings that are not an object give the defaults', () => {
  expect(sanitizeSettings(null)).toEqual({
    neckSensitivity: 3,
    torsoSensitivity: 3,
    graceSeconds: 5,
    promptType: 'sound',
    repeatSeconds: 30,
    standUpEnabled: true,
    standUpMinutes: 45,
    autoPause: true,
    showPreview: true,
  });
});

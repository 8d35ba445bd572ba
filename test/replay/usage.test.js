import {parseOptions} from '../../dev/replay/options';
import {expectOneLineError, runReplay} from './support/runReplay';

test('the defaults are a calibration on 0-5 s and a grace period of 5 s', () => {
  expect(parseOptions(['desk.mp4'])).toMatchObject({
    calibrationRange: {fromMs: 0, toMs: 5000},
    graceSeconds: 5,
  });
});

test('options may come before or after the file', () => {
  expect(
    parseOptions(['--grace', '2', 'desk.mp4', '--calibrate=2.5-3.5']),
  ).toMatchObject({
    files: ['desk.mp4'],
    calibrationRange: {fromMs: 2500, toMs: 3500},
    graceSeconds: 2,
  });
});

test.each([
  ['--calibrate 5', '--calibrate must be FROM-TO'],
  ['--calibrate 5-2', '--calibrate must be FROM-TO'],
  ['--grace 1', '--grace must be an integer from 2 to 30'],
  ['--grace soon', '--grace must be an integer from 2 to 30'],
  ['--grace', 'argument missing'],
  ['--speed 2', "Unknown option '--speed'"],
])('%s is rejected', (options, expectedMessage) => {
  expect(() => parseOptions(['desk.mp4', ...options.split(' ')])).toThrow(
    expectedMessage,
  );
});

test('no arguments print the usage', () => {
  expectOneLineError(runReplay(__dirname, []), 'usage:');
});

test('a missing file is named', () => {
  expectOneLineError(
    runReplay(__dirname, ['missing.mp4']),
    'missing.mp4: no such file',
  );
});

test('a missing ffmpeg is named', () => {
  expectOneLineError(
    runReplay(__dirname, [__filename], {PATH: __dirname}),
    'install ffmpeg',
  );
});

import {execFileSync} from 'node:child_process';
import {
  copyFileSync,
  mkdtempSync,
  readFileSync,
  rmSync,
  writeFileSync,
} from 'node:fs';
import os from 'node:os';
import path from 'node:path';
import {describeWithFootage, getFootagePath} from '../support/footage';
import {expectOneLineError, runReplay} from './support/runReplay';

// A JPEG APP1 segment whose only EXIF tag is orientation 6: rotate 90° clockwise.
const EXIF_ROTATION_SEGMENT = Buffer.from(
  'ffe100224578696600004d4d002a00000008000101120003000000010006000000000000',
  'hex',
);

describeWithFootage('npm run replay', () => {
  let directory;
  beforeAll(() => {
    directory = mkdtempSync(path.join(os.tmpdir(), 'plumbline-replay-'));
    copyFileSync(
      getFootagePath('side/a-straight-1.jpg'),
      path.join(directory, 'photo.jpg'),
    );
    copyFileSync(
      getFootagePath('videos/slouch-and-recover.mp4'),
      path.join(directory, 'video.mp4'),
    );
  });
  afterAll(() => rmSync(directory, {recursive: true}));

  const readBytes = (name) => readFileSync(path.join(directory, name));
  const writeBytes = (name, bytes) =>
    writeFileSync(path.join(directory, name), bytes);
  const convertFile = (inputName, options, outputName) =>
    execFileSync(
      'ffmpeg',
      ['-v', 'error', '-i', inputName, ...options.split(' '), outputName],
      {cwd: directory},
    );

  test('reports a phone video with rotation metadata and a variable frame rate', () => {
    convertFile(
      'video.mp4',
      "-t 9 -vf transpose=clock,select='lt(t,3)+not(mod(n,3))' -vsync vfr",
      'sideways.mp4',
    );
    // The track header's matrix, which ffmpeg versions set with different options.
    const bytes = readBytes('sideways.mp4');
    const matrixOffset = bytes.lastIndexOf('tkhd') + 44;
    [0, -0x10000, 0, 0x10000, 0].forEach((value, index) =>
      bytes.writeInt32BE(value, matrixOffset + 4 * index),
    );
    writeBytes('my desk.MOV', bytes);

    const {stdout, stderr} = runReplay(directory, [
      'my desk.MOV',
      '--calibrate',
      '2.5-3.5',
      '--grace',
      '2',
    ]);

    expect(stderr).toBe('');
    const report = JSON.parse(stdout);
    expect(Math.abs(report.prompts[0].t - 6.5)).toBeLessThan(1);
    expect(report).toEqual({
      calibration: expect.objectContaining({side: 'right', validFrameRatio: 1}),
      session: expect.objectContaining({state: 'ended', neckAlerts: 1}),
      prompts: [
        {t: expect.any(Number), areas: expect.arrayContaining(['neck'])},
      ],
      readings: expect.arrayContaining([
        {
          t: 8,
          valid: true,
          side: 'right',
          neckDeg: expect.any(Number),
          torsoDeg: expect.any(Number),
        },
      ]),
      modelRuns: expect.any(Number),
    });
  });

  describe('with photos', () => {
    const VARIANTS = [
      'exif.jpg',
      'alpha.png',
      'grey.png',
      'odd size.bmp',
      '-100%d: large.jpg',
    ];
    let lines;
    beforeAll(() => {
      convertFile('photo.jpg', '-vf transpose=cclock -q:v 2', 'sideways.jpg');
      const sideways = readBytes('sideways.jpg');
      writeBytes(
        'exif.jpg',
        Buffer.concat([
          sideways.subarray(0, 2),
          EXIF_ROTATION_SEGMENT,
          sideways.subarray(2),
        ]),
      );
      convertFile('photo.jpg', '-pix_fmt rgba', 'alpha.png');
      convertFile('photo.jpg', '-pix_fmt gray', 'grey.png');
      convertFile('photo.jpg', '-vf scale=271:481', 'odd size.bmp');
      convertFile('photo.jpg', '-vf scale=-1:4032', 'large.jpg');
      writeBytes('-100%d: large.jpg', readBytes('large.jpg'));

      const files = [
        'photo.jpg',
        ...VARIANTS,
        getFootagePath('nobody/room-01.jpg'),
      ];
      const {stdout} = runReplay(directory, ['--', ...files]);
      lines = stdout
        .trimEnd()
        .split('\n')
        .map((line) => JSON.parse(line));
    });

    test.each(VARIANTS)('%s reads like the original', (file) => {
      const line = lines[VARIANTS.indexOf(file) + 1];

      expect(line).toMatchObject({file, valid: true, side: 'right'});
      expect(Math.abs(line.neckDeg - lines[0].neckDeg)).toBeLessThan(5);
      expect(Math.abs(line.torsoDeg - lines[0].torsoDeg)).toBeLessThan(5);
    });

    test('an empty room has no side and no angles', () => {
      expect(lines.at(-1)).toMatchObject({
        valid: false,
        side: null,
        neckDeg: null,
        torsoDeg: null,
      });
    });
  });

  test.each([
    ['empty.mp4', () => ''],
    ['notes.txt', () => 'Sit up straight.\n'.repeat(500)],
    ['text.jpg', () => 'This is not a JPEG.'],
    ['truncated.mp4', () => readBytes('video.mp4').subarray(0, 2000)],
  ])('rejects %s', (name, createBytes) => {
    writeBytes(name, createBytes());

    expectOneLineError(
      runReplay(directory, [name]),
      `${name}: not a readable video or photo`,
    );
  });

  test('rejects a video together with another file', () => {
    expectOneLineError(
      runReplay(directory, ['photo.jpg', 'video.mp4']),
      'a video must be the only file',
    );
  });

  test('keeps the readings and says why when calibration fails', () => {
    const {stdout, stderr} = runReplay(directory, [
      getFootagePath('videos/passer-by.mp4'),
    ]);
    const report = JSON.parse(stdout);
    expect(report).toMatchObject({
      calibration: null,
      session: null,
      prompts: [],
    });
    expect(report.readings.map(({valid}) => valid)).toEqual(
      Array(16).fill(false),
    );
    expect(stderr).toContain(
      'calibration on 0-5 s failed: 16 of 16 frames are invalid (standing',
    );
  });
});

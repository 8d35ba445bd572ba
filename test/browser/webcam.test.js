import {execFileSync} from 'child_process';
import fs from 'fs';
import os from 'os';
import path from 'path';
import {decodeRow, encodeRow} from '../../src/store/persistence/schema';
import {describeWithFootage, getFootagePath} from '../support/footage';
import {setUpBrowser} from './support/pageDriver';

// Slows the clip to 20 s of upright sitting followed by 14 s of slouching.
// Chromium plays an MJPEG file at 30 frames a second.
const CLIP_FILTER =
  '[0:v]trim=10:14,setpts=5*(PTS-STARTPTS)[upright];' +
  '[0:v]trim=6:8,setpts=7*(PTS-STARTPTS)[slouch];' +
  '[upright][slouch]concat,fps=30';

describeWithFootage('a real clip through the real model', () => {
  let tempDirectory;

  const createClip = (fileName) => {
    const clipPath = path.join(tempDirectory, fileName);
    const sourcePath = getFootagePath('videos/slouch-and-recover.mp4');
    execFileSync('ffmpeg', [
      '-v',
      'error',
      '-i',
      sourcePath,
      '-filter_complex',
      CLIP_FILTER,
      '-q:v',
      '3',
      clipPath,
    ]);
    return clipPath;
  };

  const runUntilPrompt = async ({page, pressButton, waitForText}) => {
    await pressButton('Start Session');
    await waitForText('You are in view');
    await pressButton('Continue');
    await waitForText('Monitoring');
    await waitForText(/lift your head/i);
    await page.getByText('Last prompt: posture tone').waitFor();
    await pressButton('End');
    await waitForText('Longest good streak');
  };

  beforeAll(() => {
    tempDirectory = fs.mkdtempSync(path.join(os.tmpdir(), 'plumbline-'));
  });
  afterAll(() => fs.rmSync(tempDirectory, {recursive: true}));

  const openApp = setUpBrowser(() => [
    '--use-fake-device-for-media-stream',
    `--use-file-for-fake-video-capture=${createClip('webcam.mjpeg')}`,
  ]);

  test('check 12: no video and no network', async () => {
    const driver = await openApp({permissions: ['camera']});
    await runUntilPrompt(driver);

    const rows = await driver.readStoredRows();
    expect(rows.map(({key}) => key.split(':')[0]).sort()).toEqual([
      'calibration',
      'session',
      'sessions',
      'settings',
      'timelines',
    ]);
    for (const {key, value} of rows) {
      // Decoding drops every field that the storage format does not define.
      expect(JSON.parse(encodeRow(decodeRow(key, value)))).toEqual(
        JSON.parse(value),
      );
      expect(value.length).toBeLessThan(1000);
    }
    const origins = new Set(
      driver.requestUrls.map((url) => new URL(url).origin),
    );
    expect([...origins]).toEqual([new URL(process.env.DEV_SERVER_URL).origin]);
  });

  test('a video file chosen in the panel is prompted on', async () => {
    const driver = await openApp();
    await driver.page
      .getByLabel('Choose a video file')
      .setInputFiles(createClip('clip.mp4'));
    await runUntilPrompt(driver);
    expect(await driver.app.innerText()).toMatch(/Neck [1-9]/);
  });
});

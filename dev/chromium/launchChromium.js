import fs from 'fs';
import path from 'path';
import {chromium} from 'playwright-core';

const EXECUTABLE_NAMES = ['chromium', 'chromium-browser', 'google-chrome'];

const findChromium = () =>
  process.env.CHROMIUM_PATH ??
  process.env.PATH.split(path.delimiter)
    .flatMap((directory) =>
      EXECUTABLE_NAMES.map((name) => path.join(directory, name)),
    )
    .find((candidate) => fs.existsSync(candidate));

/** Launches the installed Chromium, headless, with extra command-line `args`. */
export const launchChromium = (args = []) => {
  const executablePath = findChromium();
  if (!executablePath) {
    throw new Error(
      'Chromium is not on PATH. Install it or set CHROMIUM_PATH.',
    );
  }
  return chromium.launch({executablePath, args});
};

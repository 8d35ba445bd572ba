import path from 'node:path';
import {loadNodeModels} from '../inference/nodeModels';
import {openMedia, readFirstFrame, readVideoFrames} from './media';
import {USAGE, parseOptions} from './options';
import {CalibrationError, ReplayError} from './ReplayError';
import {describeReading, replayFrames} from './replayFrames';
import {trackFrames} from './trackFrames';

const printJson = (value) => console.log(JSON.stringify(value));

const replayFiles = async ({files, hasVideoOptions, ...videoOptions}) => {
  // npm runs a script in the project root, and sets INIT_CWD to the caller's directory.
  const mediaList = files.map((file) =>
    openMedia(path.resolve(process.env.INIT_CWD ?? '', file)),
  );
  const video = mediaList.find(({isPhoto}) => !isPhoto);
  if (video && files.length > 1) {
    throw new ReplayError(`a video must be the only file; ${USAGE}`);
  }
  if (!video && hasVideoOptions) {
    throw new ReplayError('--calibrate and --grace apply only to a video');
  }

  const models = await loadNodeModels();
  if (video) {
    printJson(await replayFrames(readVideoFrames(video), models, videoOptions));
    return;
  }
  for (const [index, photo] of mediaList.entries()) {
    const {readings} = await trackFrames([readFirstFrame(photo)], models);
    printJson({file: files[index], ...describeReading(readings[0])});
  }
};

/** Runs `npm run replay` with the command-line arguments `args`. */
export const runReplay = async (args) => {
  try {
    await replayFiles(parseOptions(args));
  } catch (error) {
    if (!(error instanceof ReplayError)) {
      throw error;
    }
    console.error(`replay: ${error.message}`);
    if (error instanceof CalibrationError) {
      printJson(error.report);
    } else {
      process.exitCode = 1;
    }
  }
};

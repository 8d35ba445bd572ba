import path from 'node:path';
import {loadNodeModels} from '../inference/nodeModels';
import {openMedia, readFirstFrame, readVideoFrames} from './media';
import {USAGE, parseOptions} from './options';
import {ReplayError} from './ReplayError';
import {describeReading, replayFrames} from './replayFrames';
import {trackFrames} from './trackFrames';

const printJson = (value) => console.log(JSON.stringify(value));
const printError = (message) => console.error(`replay: ${message}`);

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
    const report = await replayFrames(
      readVideoFrames(video),
      models,
      videoOptions,
    );
    printJson(report);
    if (report.calibrationError) {
      printError(report.calibrationError);
    }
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
    printError(error.message);
    process.exitCode = 1;
  }
};

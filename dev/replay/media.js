/** Decodes photos and videos into tracker frames, with ffmpeg. */
import {spawn, spawnSync} from 'node:child_process';
import {once} from 'node:events';
import {readFileSync, statSync} from 'node:fs';
import {FRAME_INTERVAL_MS, getAnalysisSize} from '../../src/vision';
import {ReplayError} from './ReplayError';

const CHANNEL_COUNT = 3;
const PHOTO_FORMAT_PATTERN = /^image2$|_pipe$/;
// ffmpeg renders a text file as a video of a terminal.
const TEXT_FORMAT = 'tty';
// The first video stream that is not cover art.
const VIDEO_STREAM = 'V:0';
const FRAME_HEADER_PATTERN =
  /#dimensions 0: (\d+)x(\d+)\s+#sar 0: (\d+)\/(\d+)/;

const createUnreadableError = (filePath) =>
  new ReplayError(`${filePath}: not a readable video or photo`);

const runProgram = (program, args, {filePath, isPhoto}) => {
  const {error, status, stdout} = spawnSync(program, args, {
    input: isPhoto ? readFileSync(filePath) : undefined,
  });
  if (error?.code === 'ENOENT') {
    throw new ReplayError(`${program} is not on PATH: install ffmpeg`);
  }
  if (status !== 0 || stdout.length === 0) {
    throw createUnreadableError(filePath);
  }
  return stdout;
};

// A photo is piped in, because ffmpeg expands "%d" in an image's file name.
const getInputArgs = ({filePath, isPhoto}) => [
  ...['-v', 'error', '-i', isPhoto ? 'pipe:0' : filePath],
  ...['-map', `0:${VIDEO_STREAM}`],
];

const probeFile = (filePath) => {
  if (!statSync(filePath, {throwIfNoEntry: false})) {
    throw new ReplayError(`${filePath}: no such file`);
  }
  const args = [
    ...['-v', 'error', '-pattern_type', 'none'],
    ...['-show_format', '-of', 'json', filePath],
  ];
  const {format} = JSON.parse(runProgram('ffprobe', args, {filePath}));
  if (format.format_name === TEXT_FORMAT) {
    throw createUnreadableError(filePath);
  }
  return {filePath, isPhoto: PHOTO_FORMAT_PATTERN.test(format.format_name)};
};

/**
 * Checks that `filePath`, which must be absolute, holds a photo or a video.
 * Returns {filePath, isPhoto, filter, width, height}, with the analysis size.
 * `filter` is an ffmpeg filter to apply to the upright picture, such as 'hflip'.
 */
export const openMedia = (filePath, filter = 'null') => {
  const file = probeFile(filePath);
  // Only a decoded frame shows the size after rotation metadata and EXIF.
  const outputArgs = ['-vf', filter, '-frames:v', '1', '-f', 'framecrc', '-'];
  const header = runProgram(
    'ffmpeg',
    [...getInputArgs(file), ...outputArgs],
    file,
  );
  const match = FRAME_HEADER_PATTERN.exec(header);
  if (!match) {
    throw createUnreadableError(filePath);
  }
  const [width, height, pixelWidth, pixelHeight] = match.slice(1).map(Number);
  const pixelAspectRatio = pixelWidth / pixelHeight || 1;
  return {
    ...file,
    filter,
    ...getAnalysisSize(width * pixelAspectRatio, height),
  };
};

const getDecodeArgs = (media, rateFilter) => [
  ...getInputArgs(media),
  '-vf',
  `${media.filter},${rateFilter},scale=${media.width}:${media.height}:flags=area`,
  ...['-f', 'rawvideo', '-pix_fmt', 'rgb24', '-'],
];

const createFrame = ({width, height}, bytes, timestampMs) => ({
  pixels: bytes.subarray(0, width * height * CHANNEL_COUNT),
  channelCount: CHANNEL_COUNT,
  width,
  height,
  timestampMs,
});

/** Returns the frame of a photo, or the first frame of a video. */
export const readFirstFrame = (media) => {
  const args = getDecodeArgs(media, 'trim=end_frame=1');
  return createFrame(media, runProgram('ffmpeg', args, media), 0);
};

/** Yields the picture that a video shows at each multiple of `intervalMs`. */
export async function* readVideoFrames(media, intervalMs = FRAME_INTERVAL_MS) {
  const rateFilter = `fps=${1000 / intervalMs}:start_time=0:round=up`;
  const ffmpeg = spawn('ffmpeg', getDecodeArgs(media, rateFilter), {
    stdio: ['ignore', 'pipe', 'ignore'],
  });
  const exit = once(ffmpeg, 'close');
  const frameByteCount = media.width * media.height * CHANNEL_COUNT;
  let bytes = Buffer.alloc(0);
  let frameIndex = 0;
  try {
    for await (const chunk of ffmpeg.stdout) {
      bytes = Buffer.concat([bytes, chunk]);
      while (bytes.length >= frameByteCount) {
        yield createFrame(media, bytes, frameIndex * intervalMs);
        bytes = bytes.subarray(frameByteCount);
        frameIndex += 1;
      }
    }
    const [exitCode] = await exit;
    if (exitCode !== 0) {
      throw createUnreadableError(media.filePath);
    }
  } finally {
    ffmpeg.kill();
  }
}

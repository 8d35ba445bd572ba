import {mapPixels} from '../../../dev/bench/syntheticFrames';
import {openMedia, readFirstFrame} from '../../../dev/replay/media';
import {getFootagePath} from '../../support/footage';

// Positions in the 320×180 frame that loadUprightSitter returns.
export const HIP_Y = 150;
export const SHOULDER_Y = 65;
export const BODY_REGION = {left: 135, top: 0, right: 265, bottom: 180};
export const HANDS_REGION = {left: 205, top: 105, right: 260, bottom: 145};
const SCREEN_REGION = {left: 225, top: 10, right: 310, bottom: 90};

export const loadStill = (file, filter) =>
  readFirstFrame(openMedia(getFootagePath(file), filter));

export const loadUprightSitter = () =>
  loadStill('videos/calm-sitting.mp4', 'trim=start=28');

/** Returns `frame` with getValue(value, x, y) applied inside `region`. */
export const mapRegion = (frame, {left, top, right, bottom}, getValue) =>
  mapPixels(frame, (value, x, y) =>
    x >= left && x < right && y >= top && y < bottom
      ? getValue(value, x, y)
      : value,
  );

/** Returns `frame` with each row moved right by getShiftPx(y). */
export const shiftRows = (frame, getShiftPx) => {
  const {width, height, channelCount} = frame;
  const pixels = new Uint8Array(frame.pixels);
  const rowLength = width * channelCount;
  for (let y = 0; y < height; y++) {
    const offset = Math.round(getShiftPx(y)) * channelCount;
    pixels
      .subarray(y * rowLength, (y + 1) * rowLength)
      .copyWithin(Math.max(0, offset), Math.max(0, -offset));
  }
  return {...frame, pixels};
};

/** Shears the rows above `pivotY` forward, which tilts them by `angleDeg`. */
export const getPointAbove = (frame, pivotY, angleDeg) =>
  shiftRows(
    frame,
    (y) => Math.max(0, pivotY - y) * Math.tan((angleDeg * Math.PI) / 180),
  );

/** Draws a screen, in front of the sitter, whose brightness changes each frame. */
export const addFlicker = (frame, timestampMs) =>
  mapRegion(frame, SCREEN_REGION, () => (timestampMs * 0.39) % 256);

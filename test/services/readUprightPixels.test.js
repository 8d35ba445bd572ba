import './support/nativeCameraStack';
import {createResizePlugin} from 'vision-camera-resize-plugin';
import {readUprightPixels} from '../../src/services/poseSource/readUprightPixels';
import {
  ALL_SENSORS,
  IOS_SENSOR,
  createCameraFrame,
} from './support/cameraFrames';
import {createImage, readChannel} from './support/images';

const MARKER_SIZE_PX = 16;

/** A black scene with a red top-left corner and a green top-right corner. */
const createMarkedScene = (width, height) =>
  createImage(width, height, (x, y, channel) => {
    const isRedMarker = channel === 0 && x < MARKER_SIZE_PX;
    const isGreenMarker = channel === 1 && x >= width - MARKER_SIZE_PX;
    return y < MARKER_SIZE_PX && (isRedMarker || isGreenMarker) ? 255 : 0;
  });

const describeResult = (scene, sensor) => {
  const frame = createCameraFrame(scene, sensor);
  const image = readUprightPixels(frame, createResizePlugin().resize);
  return {
    size: [image.width, image.height],
    topLeftRed: readChannel(image, 0, 0, 0),
    topRightGreen: readChannel(image, image.width - 1, 0, 1),
  };
};

test.each(ALL_SENSORS)(
  'restores a $orientation buffer with isMirrored $isMirrored',
  (sensor) => {
    expect(describeResult(createMarkedScene(480, 640), sensor)).toEqual({
      size: [240, 320],
      topLeftRed: 255,
      topRightGreen: 255,
    });
  },
);

test('neither crops nor stretches a 16:9 buffer', () => {
  expect(describeResult(createMarkedScene(720, 1280), IOS_SENSOR)).toEqual({
    size: [180, 320],
    topLeftRed: 255,
    topRightGreen: 255,
  });
});

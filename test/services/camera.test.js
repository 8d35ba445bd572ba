import {
  createDevice,
  emitDeviceList,
  native,
} from './support/nativeCameraStack';
import {Linking} from 'react-native';
import {camera} from '../../src/services/camera';

jest.useFakeTimers();

test.each([
  ['granted', true],
  ['denied', false],
  ['not-determined', false],
  ['restricted', false],
])('hasPermission maps the status %s to %s', async (status, expected) => {
  native.getPermissionStatus.mockReturnValue(status);

  await expect(camera.hasPermission()).resolves.toBe(expected);
});

test("requestPermission asks although Android's status is denied", async () => {
  native.getPermissionStatus.mockReturnValue('denied');
  native.requestPermission.mockResolvedValue('granted');

  await expect(camera.requestPermission()).resolves.toBe(true);
});

test('requestPermission resolves to false on a refusal', async () => {
  native.requestPermission.mockResolvedValue('denied');

  await expect(camera.requestPermission()).resolves.toBe(false);
});

test.each([
  ['front', true],
  ['back', false],
])('hasFrontCamera with only a %s camera is %s', async (position, expected) => {
  emitDeviceList([createDevice(position)]);

  await expect(camera.hasFrontCamera()).resolves.toBe(expected);
});

test('hasFrontCamera waits for a device list that is not empty', async () => {
  emitDeviceList([]);
  const result = camera.hasFrontCamera();

  emitDeviceList([]);
  await jest.advanceTimersByTimeAsync(1000);
  emitDeviceList([createDevice('front')]);

  await expect(result).resolves.toBe(true);
});

test('hasFrontCamera is false when the list stays empty', async () => {
  emitDeviceList([]);
  const result = camera.hasFrontCamera();

  await jest.runAllTimersAsync();

  await expect(result).resolves.toBe(false);
});

test('openSettings opens the system settings', () => {
  camera.openSettings();

  expect(Linking.openSettings).toHaveBeenCalledTimes(1);
});

import {act, fireEvent, render, screen} from '@testing-library/react-native';
import App from '../../App';
import {saveEntries} from '../../dev/samples/saveEntries';
import {SIMULATED_CALIBRATION} from '../../dev/simulation/readings';
import {createSimulatedPhone} from '../../dev/simulation/simulatedPhone';
import {encodeRow} from '../../src/store/persistence/schema';
import {readStoredRow} from './storedData';

export const STORED_CALIBRATION = {
  id: 'stored-calibration',
  createdAt: '2027-01-11T09:00:00.000Z',
  ...SIMULATED_CALIBRATION,
};

const SAFE_AREA = {
  frame: {x: 0, y: 0, width: 390, height: 844},
  insets: {top: 47, right: 0, bottom: 34, left: 0},
};
const MAX_STEP_COUNT = 20;

// Jest's timers drive only transitions and redux-persist. The app's own time is
// the simulated phone's clock.
jest.useFakeTimers();

const runPendingWork = async () => {
  // Effects run when act() exits, and can queue more work.
  for (let pass = 0; pass < 2; pass++) {
    await act(() => jest.advanceTimersByTimeAsync(1000));
  }
};

/** Runs `action`, then waits for renders, transitions and storage. */
export const performAction = async (action) => {
  await act(async () => action());
  await runPendingWork();
};

export const pressButton = (name) =>
  performAction(() => fireEvent.press(screen.getByRole('button', {name})));

export const performAccessibilityAction = (element, actionName) =>
  performAction(() =>
    fireEvent(element, 'accessibilityAction', {nativeEvent: {actionName}}),
  );

/** Renders App on a simulated phone, which it returns with driver methods. */
export const launchApp = async ({
  isCalibrated,
  settings,
  entries = [],
  ...phoneOverrides
} = {}) => {
  const phone = createSimulatedPhone(phoneOverrides);
  if (isCalibrated) {
    await phone.storage.setItem(
      'calibration',
      encodeRow({current: STORED_CALIBRATION}),
    );
  }
  if (settings) {
    await phone.storage.setItem('settings', encodeRow(settings));
  }
  await saveEntries(phone.storage, entries);

  render(<App devices={phone.devices} />);
  await performAction(() =>
    fireEvent(screen.UNSAFE_getByType('RNCSafeAreaProvider'), 'insetsChange', {
      nativeEvent: SAFE_AREA,
    }),
  );

  return Object.assign(phone, {
    /** Shows `pose` to the camera, rendering between steps. */
    feedPose: async (pose, durationSec) => {
      phone.pose = pose;
      const stepCount = Math.min(MAX_STEP_COUNT, Math.ceil(durationSec));
      for (let step = 0; step < stepCount; step++) {
        await act(async () =>
          phone.clock.advanceTime((durationSec * 1000) / stepCount),
        );
      }
      await runPendingWork();
    },
    moveToBackground: () => performAction(() => phone.setForeground(false)),
    moveToForeground: () => performAction(() => phone.setForeground(true)),
    readRow: (key) => readStoredRow(phone.storage, key),
    readOpenSession: () => phone.readRow('session').checkpoint?.session,
  });
};

export const launchLiveSession = async (options) => {
  const phone = await launchApp({isCalibrated: true, ...options});
  await pressButton('Start Session');
  return phone;
};

export const launchCalibration = async (options) => {
  const phone = await launchApp(options);
  await pressButton('Start Session');
  await pressButton('Continue');
  return phone;
};

export const expectText = (text) =>
  expect(screen.getByText(text)).toBeOnTheScreen();

export const expectNoText = (text) =>
  expect(screen.queryByText(text)).toBeNull();

export const getGaugeText = (areaName) =>
  screen.getByLabelText(`${areaName} gauge`).props['aria-valuetext'];

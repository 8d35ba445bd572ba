import {SECOND_MS} from '../../src/posture/constants';
import {createAppStore} from '../../src/store';
import {saveCalibration} from '../../src/store/calibration/thunks';
import {processReading, startSession} from '../../src/store/session/thunks';
import {SIMULATED_CALIBRATION, createReading} from './readings';
import {createSimulatedPhone} from './simulatedPhone';

/** Launches the app's store, without screens, on a simulated phone. */
export const launchHeadlessApp = async (phoneOverrides) => {
  const phone = createSimulatedPhone(phoneOverrides);
  const store = createAppStore(phone.devices);

  const flushWrites = () =>
    store.dispatch((dispatch, getState, {flushSlices}) => flushSlices());

  /** Waits for the promises in flight, then for the writes that they queued. */
  const waitForStorage = async () => {
    await new Promise((resolve) => setTimeout(resolve));
    await flushWrites();
  };

  const runAction = async (action) => {
    const result = await store.dispatch(action);
    await waitForStorage();
    return result;
  };

  const calibrateAndStart = async () => {
    await runAction(saveCalibration(SIMULATED_CALIBRATION));
    await runAction(startSession());
  };

  const feedPose = async (pose, durationSec) => {
    for (let index = 0; index < durationSec * phone.rateHz; index++) {
      phone.clock.advanceTime(SECOND_MS / phone.rateHz);
      store.dispatch(processReading(createReading(pose)));
      await flushWrites();
    }
  };

  await waitForStorage();
  return {
    phone,
    runAction,
    waitForStorage,
    calibrateAndStart,
    feedPose,
    selectState: (selector) => selector(store.getState()),
  };
};

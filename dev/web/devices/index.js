import {delMany, get, keys, set} from 'idb-keyval';
import {getControls, subscribeToControls} from '../controls';
import {camera} from './camera';
import {createScaledClock} from './clock';
import {createPoseSource} from './poseSource';
import {haptics, speech, tone} from './prompts';

// IndexedDB, because localStorage holds only about 5 MB.
const storage = {
  getItem: async (key) => (await get(key)) ?? null,
  setItem: (key, value) => set(key, value),
  getAllKeys: () => keys(),
  multiRemove: (rowKeys) => delMany(rowKeys),
};

const appState = {
  addListener: (listener) => {
    const notifyListener = () =>
      listener(!document.hidden && !getControls().isInBackground);
    const unsubscribe = subscribeToControls(notifyListener);
    document.addEventListener('visibilitychange', notifyListener);
    return () => {
      unsubscribe();
      document.removeEventListener('visibilitychange', notifyListener);
    };
  },
};

const battery = {
  getStatus: async () => ({
    level: getControls().isBatteryLow ? 0.1 : 0.9,
    isUnplugged: true,
  }),
};

// A computer's display follows its own power settings.
const keepAwake = {setEnabled: () => {}};

export const createBrowserDevices = () => {
  const clock = createScaledClock();
  const poseSource = createPoseSource(clock);
  return {
    appState,
    battery,
    camera,
    clock,
    haptics,
    keepAwake,
    poseSource,
    speech,
    storage,
    tone,
  };
};

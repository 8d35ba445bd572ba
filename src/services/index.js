import AsyncStorage from '@react-native-async-storage/async-storage';
import {appState} from './appState';
import {battery} from './battery';
import {camera} from './camera';
import {clock} from './clock';
import {haptics} from './haptics';
import {keepAwake} from './keepAwake';
import {createPoseSource} from './poseSource';
import {speech} from './speech';
import {tone} from './tone';

/**
 * Returns the phone's implementation of the device contract, which
 * src/context/DevicesContext.js documents. Call it once per process.
 */
export const createDevices = () => ({
  appState,
  battery,
  camera,
  clock,
  haptics,
  keepAwake,
  poseSource: createPoseSource(),
  speech,
  storage: AsyncStorage,
  tone,
});

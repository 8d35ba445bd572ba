import {triggerPattern} from 'react-native-haptic-feedback';
import {CUE} from '../variables/devices';

const PULSE_GAP_MS = 200;

const createPulses = (pulseCount, durationMs) =>
  Array.from({length: pulseCount}, (_, index) => ({
    type: 'continuous',
    time: index * (durationMs + PULSE_GAP_MS),
    duration: durationMs,
    intensity: 1,
  }));

// The library's presets last about 60 ms, too short to notice from a stand.
const PATTERN_BY_CUE = {
  [CUE.posture]: createPulses(2, 400),
  [CUE.standUp]: createPulses(3, 800),
  [CUE.status]: createPulses(1, 400),
};

export const haptics = {
  playCue: (cue) =>
    triggerPattern(PATTERN_BY_CUE[cue], {
      // Vibrates on an iPhone without Core Haptics.
      enableVibrateFallback: true,
      // Vibrates on Android while the ringer is silent.
      ignoreAndroidSystemSettings: true,
    }),
};

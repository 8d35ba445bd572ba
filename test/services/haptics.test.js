import {CUE} from '../../src/variables/devices';
import {loadService} from './support/loadService';

const CUES = Object.values(CUE);

const recordNativeCall = (cue) => {
  const triggerPattern = jest.fn();
  const haptics = loadService('haptics', 'android', {
    RNHapticFeedback: {triggerPattern},
  });
  haptics.playCue(cue);
  const [pulses, options] = triggerPattern.mock.lastCall;
  return {pulses, options};
};

test('each cue has its own pulse count', () => {
  const pulseCounts = CUES.map((cue) => recordNativeCall(cue).pulses.length);

  expect(new Set(pulseCounts).size).toBe(CUES.length);
});

test.each(CUES)('the %s cue has separate pulses of 400 ms or more', (cue) => {
  let previousEndMs = -1;

  for (const {type, time, duration} of recordNativeCall(cue).pulses) {
    expect(type).toBe('continuous');
    expect(duration).toBeGreaterThanOrEqual(400);
    expect(time).toBeGreaterThan(previousEndMs);
    previousEndMs = time + duration;
  }
});

test('vibrates with a silent ringer and without Core Haptics', () => {
  expect(recordNativeCall(CUE.posture).options).toEqual({
    enableVibrateFallback: true,
    ignoreAndroidSystemSettings: true,
  });
});

import {createVirtualClock} from '../../simulation/virtualClock';
import {getControls} from '../controls';

const STEP_INTERVAL_MS = 25;
const WALL_OFFSET_KEY = 'wallClockOffsetMs';

/** A clock that follows real time, multiplied by the panel's speed. */
export const createScaledClock = () => {
  const {hour12} = new Intl.DateTimeFormat([], {
    hour: 'numeric',
  }).resolvedOptions();
  const clock = createVirtualClock({
    // The offset survives a reload, so that fast-forwarded time does not rewind.
    startWallMs: Date.now() + Number(sessionStorage.getItem(WALL_OFFSET_KEY)),
    is24Hour: !hour12,
  });
  window.addEventListener('pagehide', () =>
    sessionStorage.setItem(WALL_OFFSET_KEY, clock.getWallMs() - Date.now()),
  );

  let previousMs = performance.now();
  setInterval(() => {
    const {input, clockSpeed} = getControls();
    const elapsedMs = performance.now() - previousMs;
    previousMs += elapsedMs;
    clock.advanceTime(elapsedMs * (input === 'simulated' ? clockSpeed : 1));
  }, STEP_INTERVAL_MS);
  return clock;
};

/** A clock device whose time moves only through advanceTime(). */
export const createVirtualClock = ({startWallMs, is24Hour = true}) => {
  const tickers = new Set();
  let nowMs = 0;
  let wallOffsetMs = startWallMs;

  const findDueTicker = (untilMs) =>
    [...tickers]
      .filter(({dueAtMs}) => dueAtMs <= untilMs)
      .sort((a, b) => a.dueAtMs - b.dueAtMs)[0];

  return {
    getMonotonicMs: () => nowMs,
    getWallMs: () => Math.round(wallOffsetMs + nowMs),
    uses24HourFormat: () => is24Hour,
    startTicker: (onTick, intervalMs) => {
      const ticker = {onTick, intervalMs, dueAtMs: nowMs + intervalMs};
      tickers.add(ticker);
      return () => {
        tickers.delete(ticker);
      };
    },

    /** Runs every tick that falls within `durationMs`, in time order. */
    advanceTime: (durationMs) => {
      const untilMs = nowMs + durationMs;
      let ticker = findDueTicker(untilMs);
      while (ticker) {
        nowMs = ticker.dueAtMs;
        ticker.dueAtMs += ticker.intervalMs;
        ticker.onTick();
        ticker = findDueTicker(untilMs);
      }
      nowMs = untilMs;
    },

    /** Moves only the wall clock, as device sleep or a clock change does. */
    shiftWallClock: (durationMs) => {
      wallOffsetMs += durationMs;
    },
  };
};

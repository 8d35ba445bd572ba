import {EVENT_KIND, SECOND_MS} from '../constants';
import {LONG_ABSENCE_MS} from '../monitor/advanceTime';

const ABSENCE_KIND_BY_START_EVENT = {
  [EVENT_KIND.awayStart]: 'away',
  [EVENT_KIND.pause]: 'paused',
};
const END_EVENT_KINDS = [EVENT_KIND.awayEnd, EVENT_KIND.resume];

/**
 * Returns each away or paused interval as {kind, startMs, endMs}, in Unix time.
 * An interval that is still open closes at the session's end.
 */
export const listAbsences = (session, events) => {
  const boundaries = events.filter(
    ({kind}) =>
      kind in ABSENCE_KIND_BY_START_EVENT || END_EVENT_KINDS.includes(kind),
  );
  return boundaries
    .map((event, index) => ({
      kind: ABSENCE_KIND_BY_START_EVENT[event.kind],
      startMs: Date.parse(event.at),
      endMs: Date.parse(boundaries[index + 1]?.at ?? session.endedAt),
    }))
    .filter(({kind}) => kind !== undefined);
};

/** Returns {count, longestSec} for the away intervals of two minutes or more. */
export const summarizeTimeAway = (absences, {awaySec, unitSec}) => {
  const lengthsMs = absences
    .filter(({kind}) => kind === 'away')
    .map(({startMs, endMs}) => endMs - startMs);
  const longLengthsMs = lengthsMs.filter((ms) => ms >= LONG_ABSENCE_MS);
  const longestSec = Math.max(0, ...longLengthsMs) / SECOND_MS;
  return {
    count: longLengthsMs.length,
    // Stays consistent with `awaySec`, which is rounded as a part of the total.
    longestSec:
      lengthsMs.length === 1
        ? awaySec
        : Math.min(Math.round(longestSec / unitSec) * unitSec, awaySec),
  };
};

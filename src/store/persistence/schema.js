import * as v from 'valibot';
import {END_REASON, EVENT_KIND, SESSION_STATE} from '../../posture/constants';
import {sanitizeSettings} from '../../posture/settings';

const FORMAT_VERSION = 1;

const quantity = v.pipe(v.number(), v.minValue(0));
const isoTime = v.pipe(v.string(), v.isoTimestamp());

const calibration = v.object({
  id: v.string(),
  createdAt: isoTime,
  neckBaselineDeg: v.number(),
  torsoBaselineDeg: v.number(),
  side: v.picklist(['left', 'right']),
  validFrameRatio: quantity,
});

const openSession = v.object({
  id: v.string(),
  calibrationId: v.string(),
  startedAt: isoTime,
  endedAt: v.null(),
  endReason: v.null(),
  state: v.pipe(v.enum(SESSION_STATE), v.notValue(SESSION_STATE.ended)),
  trackedSec: quantity,
  goodSec: quantity,
  awaySec: quantity,
  pausedSec: quantity,
  neckAlerts: quantity,
  torsoAlerts: quantity,
  standUpPrompts: quantity,
  longestGoodStreakSec: quantity,
  score: v.nullable(quantity),
});

const endedSession = v.object({
  ...openSession.entries,
  endedAt: isoTime,
  endReason: v.enum(END_REASON),
  state: v.literal(SESSION_STATE.ended),
});

const timeline = v.object({
  buckets: v.array(v.tuple([quantity, quantity, quantity])),
  events: v.array(v.tuple([quantity, v.enum(EVENT_KIND)])),
});

const checkpoint = v.object({
  session: openSession,
  timeline,
  lastSeenAt: isoTime,
  elapsedMs: quantity,
  absence: v.nullable(
    v.object({
      startedAtMs: quantity,
      awayMs: quantity,
      pausedMs: quantity,
      eventCount: quantity,
    }),
  ),
  standUp: v.object({
    seatedMs: quantity,
    isSnoozed: v.boolean(),
    isCardVisible: v.boolean(),
  }),
});

// Indexed by the part of the storage key before the colon.
const DATA_SCHEMAS = {
  settings: v.pipe(v.unknown(), v.transform(sanitizeSettings)),
  calibration: v.object({current: v.nullable(calibration)}),
  session: v.object({
    checkpoint: v.nullable(checkpoint),
    pendingEntries: v.array(v.object({session: endedSession, timeline})),
  }),
  sessions: v.array(endedSession),
  timelines: v.array(v.object({id: v.string(), ...timeline.entries})),
};

export const encodeRow = (data) =>
  JSON.stringify({version: FORMAT_VERSION, data});

/** Throws on invalid JSON, on an unknown version and on an unexpected shape. */
export const decodeRow = (key, text) => {
  const [rowType] = key.split(':');
  const rowSchema = v.object({
    version: v.literal(FORMAT_VERSION),
    data: DATA_SCHEMAS[rowType],
  });
  return v.parse(rowSchema, JSON.parse(text)).data;
};

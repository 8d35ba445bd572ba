import {EMPTY_ASSESSMENT} from '../assessment';
import {SESSION_STATE} from '../constants';
import {INITIAL_STAND_UP} from '../standUp';
import {createBucketLog} from '../timeline';
import {createVisibility} from '../visibility';

/**
 * A monitor is the whole state of one running session, as plain data. Apart
 * from `clockMs`, each time is in whole milliseconds since the session's start.
 */
export const createMonitor = (nowMs) => ({
  state: SESSION_STATE.monitoring,
  clockMs: Math.round(nowMs),
  elapsedMs: 0,

  trackedMs: 0,
  goodMs: 0,
  awayMs: 0,
  pausedMs: 0,
  streakMs: 0,
  longestStreakMs: 0,
  bucketLog: createBucketLog([]),
  events: [],

  visibility: createVisibility(0),
  assessment: EMPTY_ASSESSMENT,
  promptedAreas: [],
  lastPromptAtMs: null,
  standUp: INITIAL_STAND_UP,

  // Null while the user is present. While away, unseen or paused, it holds
  // {startedAtMs, awayMs, pausedMs, eventCount} as of the absence's start.
  absence: null,
  // True from a restore after process death until the next resume.
  wasInterrupted: false,
  endReason: null,
});

/** Whether the session consumes readings in its current state. */
export const isCameraRequired = ({state}) =>
  state === SESSION_STATE.monitoring || state === SESSION_STATE.pausedAway;

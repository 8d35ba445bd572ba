import {HOUR_MS, MINUTE_MS} from '../../src/posture/constants';
import {runSessionScript} from '../simulation/sessionScript';
import {createSittingSteps} from './sampleSessions';

const SESSIONS_PER_DAY = 6;
const SESSION_MINUTES = 80;
const SESSION_SPACING_MS = 90 * MINUTE_MS;

/** Returns entries for `dayCount` eight-hour days before `nowMs`, oldest first. */
export const createLongHistory = (dayCount, nowMs) => {
  const {session, timeline} = runSessionScript(
    createSittingSteps(SESSION_MINUTES, 0.15),
    {startedAt: 0},
  );
  return Array.from({length: dayCount * SESSIONS_PER_DAY}, (_, index) => {
    const daysAgo = dayCount - Math.floor(index / SESSIONS_PER_DAY);
    const startMs =
      nowMs -
      daysAgo * 24 * HOUR_MS +
      (index % SESSIONS_PER_DAY) * SESSION_SPACING_MS;
    return {
      timeline,
      session: {
        ...session,
        id: `history-${startMs}`,
        startedAt: new Date(startMs).toISOString(),
        endedAt: new Date(startMs + SESSION_MINUTES * MINUTE_MS).toISOString(),
      },
    };
  });
};

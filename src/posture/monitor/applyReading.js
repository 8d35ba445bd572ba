import {assessReading, hasBadArea} from '../assessment';
import {AREA_STATUS, EVENT_KIND} from '../constants';
import {getDuePromptAreas} from '../prompts';
import {addToBuckets} from '../timeline';
import {
  hasUserReturned,
  isLastReadingUsable,
  isMostlyValid,
  isUnreliable,
  recordReading,
} from '../visibility';
import {DROPOUT_TIMEOUT_MS} from './advanceTime';
import {logEvent, markUserPresent, resetAssessment} from './transitions';

const ALERT_KIND = {neck: EVENT_KIND.neckAlert, torso: EVENT_KIND.torsoAlert};

/** Counts the time since the previous assessment, with that assessment's status. */
const countTrackedTime = (draft) => {
  const fromMs = draft.assessment.assessedAtMs;
  if (fromMs === null || !isMostlyValid(draft.visibility)) {
    return;
  }
  const toMs = draft.elapsedMs;
  const isGood = !hasBadArea(draft.assessment);
  draft.bucketLog = addToBuckets(draft.bucketLog, fromMs, toMs, isGood);
  draft.trackedMs += toMs - fromMs;
  if (isGood) {
    draft.goodMs += toMs - fromMs;
    draft.streakMs += toMs - fromMs;
    draft.longestStreakMs = Math.max(draft.longestStreakMs, draft.streakMs);
  }
};

const issuePrompt = (draft, settings) => {
  draft.promptedAreas = draft.promptedAreas.filter(
    (area) => draft.assessment[area].status === AREA_STATUS.bad,
  );
  const areas = getDuePromptAreas(draft, settings);
  if (areas.length === 0 || !isMostlyValid(draft.visibility)) {
    return [];
  }
  draft.promptedAreas = [...new Set([...draft.promptedAreas, ...areas])];
  draft.lastPromptAtMs = draft.elapsedMs;
  areas.forEach((area) => logEvent(draft, ALERT_KIND[area]));
  return [{type: 'prompt', areas}];
};

/**
 * Applies one reading to `draft` and returns its outcomes. Only a usable
 * reading can prompt: a user who leans forward and leaves gets no prompt.
 */
export const applyReading = (draft, reading, config) => {
  const atMs = draft.elapsedMs;
  const {side} = config.calibration;
  draft.visibility = recordReading(draft.visibility, reading, atMs, side);
  if (draft.absence && hasUserReturned(draft.visibility)) {
    markUserPresent(draft);
  }
  if (isUnreliable(draft.visibility)) {
    resetAssessment(draft);
    return [];
  }
  if (atMs - (draft.assessment.assessedAtMs ?? atMs) >= DROPOUT_TIMEOUT_MS) {
    resetAssessment(draft);
  }
  if (draft.absence || !isLastReadingUsable(draft.visibility)) {
    return [];
  }

  countTrackedTime(draft);
  draft.assessment = assessReading(draft.assessment, reading, atMs, config);
  if (hasBadArea(draft.assessment)) {
    draft.streakMs = 0;
  }
  return issuePrompt(draft, config.settings);
};

import {EMPTY_ASSESSMENT} from '../assessment';
import {END_REASON, EVENT_KIND, SESSION_STATE} from '../constants';
import {createVisibility} from '../visibility';
import {isCameraRequired} from './state';

// Each function assigns to `draft`, the shallow copy made by updateMonitor.

export const logEvent = (draft, kind) => {
  draft.events = [...draft.events, [draft.elapsedMs, kind]];
};

export const resetAssessment = (draft) => {
  draft.assessment = EMPTY_ASSESSMENT;
  draft.promptedAreas = [];
  draft.streakMs = 0;
};

const beginAbsence = (draft) => {
  resetAssessment(draft);
  draft.absence = draft.absence ?? {
    startedAtMs: draft.elapsedMs,
    awayMs: draft.awayMs,
    pausedMs: draft.pausedMs,
    eventCount: draft.events.length,
  };
};

const closeAwayInterval = (draft) => {
  if (draft.state === SESSION_STATE.pausedAway) {
    logEvent(draft, EVENT_KIND.awayEnd);
  }
};

export const markUserAbsent = (draft, {autoPause}) => {
  beginAbsence(draft);
  draft.visibility = {
    ...draft.visibility,
    otherSideSinceMs: null,
    hasSideChanged: false,
  };
  if (autoPause) {
    draft.state = SESSION_STATE.pausedAway;
    logEvent(draft, EVENT_KIND.awayStart);
  }
};

export const markUserPresent = (draft) => {
  closeAwayInterval(draft);
  draft.state = SESSION_STATE.monitoring;
  draft.absence = null;
};

/** `pausedState` is paused_user, paused_system or calibrating. */
export const pauseMonitor = (draft, pausedState) => {
  if (isCameraRequired(draft)) {
    beginAbsence(draft);
    closeAwayInterval(draft);
    logEvent(draft, EVENT_KIND.pause);
  }
  draft.state = pausedState;
};

export const resumeMonitor = (draft) => {
  if (isCameraRequired(draft)) {
    return;
  }
  logEvent(draft, EVENT_KIND.resume);
  markUserPresent(draft);
  draft.visibility = createVisibility(draft.elapsedMs);
  draft.wasInterrupted = false;
};

/** A timed-out or interrupted session ends at the start of its last absence. */
export const endMonitor = (draft, endReason) => {
  draft.state = SESSION_STATE.ended;
  draft.endReason = draft.wasInterrupted ? END_REASON.interrupted : endReason;
  if (draft.endReason !== END_REASON.user) {
    const {startedAtMs, awayMs, pausedMs, eventCount} = draft.absence;
    draft.elapsedMs = startedAtMs;
    draft.awayMs = awayMs;
    draft.pausedMs = pausedMs;
    draft.events = draft.events.slice(0, eventCount);
  }
};

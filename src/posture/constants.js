export const SECOND_MS = 1000;
export const MINUTE_MS = 60 * SECOND_MS;
export const HOUR_MS = 60 * MINUTE_MS;

export const AREAS = ['neck', 'torso'];
export const LANDMARK_NAMES = ['ear', 'shoulder', 'hip'];

export const AREA_STATUS = {good: 'good', grace: 'grace', bad: 'bad'};

export const SESSION_STATE = {
  calibrating: 'calibrating',
  monitoring: 'monitoring',
  pausedAway: 'paused_away',
  pausedUser: 'paused_user',
  pausedSystem: 'paused_system',
  ended: 'ended',
};

export const END_REASON = {
  user: 'user',
  timeout: 'timeout',
  interrupted: 'interrupted',
};

export const EVENT_KIND = {
  neckAlert: 'neck_alert',
  torsoAlert: 'torso_alert',
  standUp: 'standup',
  awayStart: 'away_start',
  awayEnd: 'away_end',
  pause: 'pause',
  resume: 'resume',
};

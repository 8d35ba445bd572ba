import {MINUTE_MS} from './constants';

export const SNOOZE_MINUTES = 5;

/** `seatedMs` counts monitoring time with the user present. */
export const INITIAL_STAND_UP = {
  seatedMs: 0,
  isSnoozed: false,
  isCardVisible: false,
};
export const SNOOZED_STAND_UP = {...INITIAL_STAND_UP, isSnoozed: true};
export const PROMPTED_STAND_UP = {...INITIAL_STAND_UP, isCardVisible: true};

export const isStandUpDue = ({seatedMs, isSnoozed}, settings) => {
  const intervalMinutes = isSnoozed ? SNOOZE_MINUTES : settings.standUpMinutes;
  return settings.standUpEnabled && seatedMs >= intervalMinutes * MINUTE_MS;
};

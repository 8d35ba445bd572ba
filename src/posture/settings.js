export const PROMPT_TYPES = ['sound', 'spoken', 'haptic'];

export const DEFAULT_SETTINGS = {
  neckSensitivity: 3,
  torsoSensitivity: 3,
  graceSeconds: 5,
  promptType: 'sound',
  repeatSeconds: 30,
  standUpEnabled: true,
  standUpMinutes: 45,
  autoPause: true,
  showPreview: true,
};

export const SETTING_RANGES = {
  neckSensitivity: {min: 1, max: 5},
  torsoSensitivity: {min: 1, max: 5},
  graceSeconds: {min: 2, max: 30},
  repeatSeconds: {min: 15, max: 120},
  standUpMinutes: {min: 20, max: 120},
};

const THRESHOLDS_DEG = {
  neck: [20, 16, 12, 9, 6],
  torso: [15, 12, 9, 7, 5],
};

export const getThresholdDeg = (area, settings) =>
  THRESHOLDS_DEG[area][settings[`${area}Sensitivity`] - 1];

export const isValidSetting = (name, value) => {
  if (name === 'promptType') {
    return PROMPT_TYPES.includes(value);
  }
  const range = SETTING_RANGES[name];
  if (range) {
    return Number.isInteger(value) && value >= range.min && value <= range.max;
  }
  return typeof value === 'boolean';
};

/** Replaces each missing or invalid value with its default; keeps the others. */
export const sanitizeSettings = (storedSettings) =>
  Object.fromEntries(
    Object.entries(DEFAULT_SETTINGS).map(([name, defaultValue]) => {
      const value = storedSettings?.[name];
      return [name, isValidSetting(name, value) ? value : defaultValue];
    }),
  );

import {parseArgs} from 'node:util';
import {SECOND_MS} from '../../src/posture/constants';
import {
  DEFAULT_SETTINGS,
  SETTING_RANGES,
  isValidSetting,
} from '../../src/posture/settings';
import {ReplayError} from './ReplayError';

export const USAGE =
  'usage: npm run -s replay -- VIDEO [--calibrate FROM-TO] [--grace S] | PHOTO...';

const OPTION_TYPES = {calibrate: {type: 'string'}, grace: {type: 'string'}};
const DEFAULT_CALIBRATION_RANGE = '0-5';
const RANGE_PATTERN = /^(\d*\.?\d+)-(\d*\.?\d+)$/;

const parseCalibrationRange = (text) => {
  const [, fromSeconds, toSeconds] = (RANGE_PATTERN.exec(text) ?? []).map(
    Number,
  );
  if (!(fromSeconds < toSeconds)) {
    throw new ReplayError(
      `--calibrate must be FROM-TO in seconds with FROM below TO, got "${text}"`,
    );
  }
  return {fromMs: fromSeconds * SECOND_MS, toMs: toSeconds * SECOND_MS};
};

const parseGraceSeconds = (text) => {
  if (!isValidSetting('graceSeconds', Number(text))) {
    const {min, max} = SETTING_RANGES.graceSeconds;
    throw new ReplayError(
      `--grace must be an integer from ${min} to ${max}, got "${text}"`,
    );
  }
  return Number(text);
};

const splitArguments = (args) => {
  try {
    return parseArgs({args, options: OPTION_TYPES, allowPositionals: true});
  } catch (error) {
    const [firstSentence] = error.message.split(/\.\s/);
    throw new ReplayError(`${firstSentence}; ${USAGE}`);
  }
};

/** Returns {files, hasVideoOptions, calibrationRange, graceSeconds}. */
export const parseOptions = (args) => {
  const {values, positionals} = splitArguments(args);
  if (positionals.length === 0) {
    throw new ReplayError(USAGE);
  }
  return {
    files: positionals,
    hasVideoOptions: Object.keys(values).length > 0,
    calibrationRange: parseCalibrationRange(
      values.calibrate ?? DEFAULT_CALIBRATION_RANGE,
    ),
    graceSeconds: parseGraceSeconds(
      values.grace ?? DEFAULT_SETTINGS.graceSeconds,
    ),
  };
};

import {monitorReadings} from '../../../dev/replay/replayFrames';
import {SIMULATED_CALIBRATION} from '../../../dev/simulation/readings';
import {DEFAULT_SETTINGS} from '../../../src/posture/settings';
import {getMedian} from '../../../src/posture/statistics';

/** Returns the prompts or readings of a replay report in a range of seconds. */
export const selectRange = (items, fromSec, toSec = Infinity) =>
  items.filter(({t}) => t >= fromSec && t <= toSec);

export const getMedianDeg = (readings, area) =>
  getMedian(readings.map((reading) => reading[`${area}Deg`]));

/** Runs a session on PoseReadings against a stored calibration. */
export const runSession = (readings) =>
  monitorReadings(readings, 0, {
    settings: DEFAULT_SETTINGS,
    calibration: SIMULATED_CALIBRATION,
  }).monitor;

export const listEventKinds = (monitor) =>
  monitor.events.map(([, kind]) => kind);

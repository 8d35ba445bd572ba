import {SESSION_STATE} from '../../src/posture/constants';
import {createSessionEntry} from '../../src/posture/session';
import {POSE} from './readings';
import {createSessionSimulator} from './sessionSimulator';

/**
 * Runs a script through the app's rules and returns the ended session's
 * {session, timeline}. A step is [action, durationSec], where the action is a
 * POSE name, 'pause', or 'kill' (the process is dead for that long).
 */
export const runSessionScript = (steps, {startedAt, settings, rateHz = 1}) => {
  const simulator = createSessionSimulator({settings, rateHz});
  for (const [action, durationSec] of steps) {
    if (action === 'pause') {
      simulator.sendInput({type: 'pause', state: SESSION_STATE.pausedUser});
      simulator.advanceClock(durationSec);
    } else if (action === 'kill') {
      simulator.restartProcess();
      simulator.advanceClock(durationSec);
    } else {
      simulator.sendInput({type: 'resume'});
      simulator.feedPose(POSE[action], durationSec);
    }
  }
  simulator.sendInput({type: 'end'});

  const startDate = new Date(startedAt);
  const identity = {
    id: `scripted-${startDate.getTime()}`,
    calibrationId: 'scripted-calibration',
    startedAt: startDate.toISOString(),
  };
  return createSessionEntry(identity, simulator.getMonitor());
};

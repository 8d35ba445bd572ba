import {SECOND_MS} from '../../src/posture/constants';
import {createReading} from './readings';

/**
 * Emits a reading of getPose(frameIndex) at `rateHz`, or nothing while that
 * returns null. Returns a function that stops the feed.
 */
export const startSimulatedFeed = ({clock, getPose, onReading, rateHz = 4}) => {
  let frameIndex = 0;
  return clock.startTicker(() => {
    const pose = getPose(frameIndex++);
    if (pose) {
      onReading(createReading(pose, clock.getMonotonicMs()));
    }
  }, SECOND_MS / rateHz);
};

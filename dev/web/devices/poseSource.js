import {POSE} from '../../simulation/readings';
import {startSimulatedFeed} from '../../simulation/simulatedFeed';
import {getControls, subscribeToControls} from '../controls';
import CameraView from './CameraView';
import {loadModelsOnce, startVideoFeed} from './videoFeed';

/** A PoseSource that follows the input chosen in the panel. */
export const createPoseSource = (clock) => {
  let subscriber = null;
  let stopFeed = null;

  const restartFeed = () => {
    stopFeed?.();
    stopFeed = null;
    if (subscriber) {
      const getPose = () => POSE[getControls().pose];
      stopFeed =
        getControls().input === 'simulated'
          ? startSimulatedFeed({clock, getPose, ...subscriber})
          : startVideoFeed({clock, ...subscriber});
    }
  };

  subscribeToControls((changes) => {
    if (changes.input) {
      restartFeed();
    }
  });

  return {
    CameraView,
    loadModels: async () => {
      if (getControls().input !== 'simulated') {
        await loadModelsOnce();
      }
    },
    start: (onReading, onError, {canSkipFrames = true} = {}) => {
      subscriber = {onReading, onError, canSkipFrames};
      restartFeed();
    },
    stop: () => {
      subscriber = null;
      restartFeed();
    },
  };
};

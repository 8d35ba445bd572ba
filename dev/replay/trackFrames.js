import {createPoseTracker} from '../../src/vision';
import {analyzeFrame} from '../inference/analyzeFrame';

/**
 * Passes `frames`, a synchronous or asynchronous iterable, to a new tracker.
 * Resolves to {readings, modelRuns}. `canSkipAt(timestampMs)` tells whether a
 * frame may be skipped.
 */
export const trackFrames = async (frames, models, canSkipAt = () => true) => {
  let modelRuns = 0;
  const countRuns = (runModel) => (input) => {
    modelRuns += 1;
    return runModel(input);
  };
  const countedModels = {
    detector: countRuns(models.detector),
    landmark: countRuns(models.landmark),
  };

  const tracker = createPoseTracker();
  const readings = [];
  for await (const frame of frames) {
    const canSkip = canSkipAt(frame.timestampMs);
    readings.push(
      await analyzeFrame(tracker, countedModels, {...frame, canSkip}),
    );
  }
  return {readings, modelRuns};
};

import {beginFrame, continueFrame} from '../../src/vision';

/**
 * Runs one frame through `tracker` and resolves to its PoseReading. `models`
 * comes from loadNodeModels() or loadBrowserModels(). Until the promise
 * settles, keep `frame.pixels` unchanged and pass `tracker` no other frame.
 */
export const analyzeFrame = async (tracker, models, frame) => {
  let step = beginFrame(tracker, frame);
  while (step.model !== null) {
    step = continueFrame(tracker, await models[step.model](step.input));
  }
  return step.reading;
};

/**
 * Turns camera frames into PoseReadings. Every function is pure JavaScript and
 * a worklet. The caller runs the models, synchronously or not:
 *
 *   let step = beginFrame(tracker, frame);
 *   while (step.model !== null) {
 *     step = continueFrame(tracker, runModel(step.model, step.input));
 *   }
 *   onReading(step.reading);
 *
 * A frame is {pixels, channelCount, width, height, timestampMs, canSkip}:
 * upright, unmirrored RGB (3) or RGBA (4) bytes, scaled to getAnalysisSize().
 * With canSkip, an unchanged frame repeats the last reading without a model run.
 *
 * A step is {model: 'detector' | 'landmark', input: Float32Array} or
 * {model: null, reading}. continueFrame() takes the model's outputs as
 * Float32Arrays in the .tflite file's order, and keeps no reference to them.
 */
export {FRAME_INTERVAL_MS, getAnalysisSize} from './frameFormat';
export {beginFrame, continueFrame, createPoseTracker} from './tracker';

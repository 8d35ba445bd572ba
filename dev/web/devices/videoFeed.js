import {POSE_ERROR} from '../../../src/variables/devices';
import {
  FRAME_INTERVAL_MS,
  createPoseTracker,
  getAnalysisSize,
} from '../../../src/vision';
import {analyzeFrame} from '../../inference/analyzeFrame';
import {loadBrowserModels} from '../../inference/browserModels';
import {getControls, updateControls} from '../controls';
import {closeWebcam, openWebcam} from './camera';

const video = Object.assign(document.createElement('video'), {
  muted: true,
  loop: true,
});

/** Holds the latest analyzed frame; CameraView shows it as the preview. */
export const frameCanvas = document.createElement('canvas');
const frameContext = frameCanvas.getContext('2d', {willReadFrequently: true});

let modelsPromise = null;

export const loadModelsOnce = () => {
  modelsPromise ??= loadBrowserModels().catch((error) => {
    modelsPromise = null;
    throw error;
  });
  return modelsPromise;
};

const captureFrame = () => {
  const {width, height} = getAnalysisSize(video.videoWidth, video.videoHeight);
  Object.assign(frameCanvas, {width, height});
  frameContext.imageSmoothingQuality = 'high';
  frameContext.drawImage(video, 0, 0, width, height);
  const {data: pixels} = frameContext.getImageData(0, 0, width, height);
  return {pixels, channelCount: 4, width, height};
};

const waitForMs = (durationMs) =>
  new Promise((resolve) => setTimeout(resolve, durationMs));

const attachSource = (stream, fileUrl) => {
  if (stream) {
    video.removeAttribute('src');
    video.srcObject = stream;
  } else if (video.src !== fileUrl) {
    // An unchanged file keeps its playback position from screen to screen.
    video.srcObject = null;
    video.src = fileUrl;
  }
};

/** Analyzes the webcam or the video file. Returns a function that stops it. */
export const startVideoFeed = ({clock, onReading, onError, canSkipFrames}) => {
  let isStopped = false;

  const analyzeUntilStopped = async (models) => {
    const tracker = createPoseTracker();
    while (!isStopped) {
      const frameInterval = waitForMs(FRAME_INTERVAL_MS);
      const reading = await analyzeFrame(tracker, models, {
        ...captureFrame(),
        timestampMs: clock.getMonotonicMs(),
        canSkip: canSkipFrames,
      });
      if (!isStopped) {
        onReading(reading);
        await frameInterval;
      }
    }
  };

  const runFeed = async () => {
    const {input, videoFileUrl} = getControls();
    const models = await loadModelsOnce();
    const stream = input === 'webcam' ? await openWebcam() : null;
    try {
      if (!isStopped) {
        attachSource(stream, videoFileUrl);
        await video.play();
        await analyzeUntilStopped(models);
      }
    } finally {
      if (stream) {
        closeWebcam(stream);
      }
    }
  };

  runFeed().catch((cause) => {
    if (!isStopped) {
      updateControls({inputNote: `The input failed: ${cause.message}`});
      const error = new Error('The video feed failed', {cause});
      onError(Object.assign(error, {code: POSE_ERROR.cameraInterrupted}));
    }
  });

  return () => {
    isStopped = true;
    video.pause();
  };
};

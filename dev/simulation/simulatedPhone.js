import {createMemoryStorage} from './memoryStorage';
import {POSE} from './readings';
import {startSimulatedFeed} from './simulatedFeed';
import {createVirtualClock} from './virtualClock';

export const DEFAULT_START_WALL_MS = Date.parse('2027-01-12T09:02:00Z');

const createPoseSource = (phone) => {
  let stopFeed = null;
  const stop = () => {
    stopFeed?.();
    phone.cameraRun = null;
  };
  const getPose = (frameIndex) =>
    typeof phone.pose === 'function' ? phone.pose(frameIndex) : phone.pose;

  return {
    CameraView: () => null,
    loadModels: async () => {
      if (!phone.canLoadModels) {
        throw new Error('The pose models failed to load');
      }
    },
    start: (onReading, onError, options) => {
      stop();
      const {clock, rateHz} = phone;
      stopFeed = startSimulatedFeed({clock, rateHz, getPose, onReading});
      phone.cameraRun = {onError, ...options};
    },
    stop,
  };
};

/**
 * Returns a phone's mutable state, with a headless stand-in for every device in
 * `phone.devices`. `overrides` replaces any of the initial fields.
 */
export const createSimulatedPhone = (overrides = {}) => {
  const {startWallMs = DEFAULT_START_WALL_MS, is24Hour} = overrides;
  const appStateListeners = new Set();
  const phone = {
    clock: createVirtualClock({startWallMs, is24Hour}),
    storage: createMemoryStorage(),
    // A pose, a function from the frame index to a pose, or null for no frames.
    pose: POSE.upright,
    rateHz: 4,
    hasPermission: true,
    willGrantPermission: true,
    permissionRequestCount: 0,
    openSettingsCount: 0,
    hasFrontCamera: true,
    canLoadModels: true,
    canSpeak: true,
    battery: {level: 0.9, isUnplugged: true},
    isKeptAwake: false,
    cameraRun: null,
    prompts: [],
    setForeground: (isForeground) =>
      appStateListeners.forEach((listener) => listener(isForeground)),
    ...overrides,
  };

  phone.devices = {
    clock: phone.clock,
    storage: phone.storage,
    poseSource: createPoseSource(phone),
    camera: {
      hasPermission: async () => phone.hasPermission,
      hasFrontCamera: async () => phone.hasFrontCamera,
      requestPermission: async () => {
        phone.permissionRequestCount++;
        phone.hasPermission = phone.willGrantPermission;
        return phone.hasPermission;
      },
      openSettings: () => phone.openSettingsCount++,
    },
    tone: {playCue: async (cue) => phone.prompts.push({tone: cue})},
    haptics: {playCue: (cue) => phone.prompts.push({haptic: cue})},
    speech: {
      speakText: async (text) => {
        if (!phone.canSpeak) {
          throw new Error('No offline voice is installed');
        }
        phone.prompts.push({speech: text});
      },
    },
    battery: {getStatus: async () => phone.battery},
    keepAwake: {
      setEnabled: (isEnabled) => {
        phone.isKeptAwake = isEnabled;
      },
    },
    appState: {
      addListener: (listener) => {
        appStateListeners.add(listener);
        return () => {
          appStateListeners.delete(listener);
        };
      },
    },
  };
  return phone;
};

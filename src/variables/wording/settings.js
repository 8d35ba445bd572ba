const settingsWording = {
  title: 'Settings',
  section: {
    sensitivity: 'Sensitivity',
    prompts: 'Prompts',
    breaks: 'Breaks',
    calibration: 'Calibration',
    privacy: 'Privacy',
  },
  label: {
    neckSensitivity: 'Neck sensitivity',
    torsoSensitivity: 'Torso sensitivity',
    graceSeconds: 'Grace period',
    promptType: 'Prompt type',
    repeatSeconds: 'Repeat interval',
    standUpEnabled: 'Stand-up reminder',
    standUpMinutes: 'Stand-up interval',
    autoPause: 'Auto-pause',
  },
  description: {
    neckSensitivity: 'Higher prompts sooner as your head moves forward.',
    torsoSensitivity: 'Higher prompts at a smaller slouch.',
    graceSeconds: 'How long you can lean before a prompt.',
    promptType: 'Silent mode mutes sound and speech.',
    repeatSeconds: 'The time between prompts until you sit up.',
    autoPause: 'Pauses the session when you leave your chair.',
  },
  getSeconds: (seconds) => `${seconds} s`,
  getMinutes: (minutes) => `${minutes} min`,
  getLevel: (level, maxLevel) => `${level} of ${maxLevel}`,
  promptType: {sound: 'Sound', spoken: 'Spoken', haptic: 'Haptic'},
  tryPrompt: 'Try prompt',
  gaugeStatus: {
    checking: 'The gauges are starting.',
    ready: 'The camera is on: sit as you work and lean to try it.',
    notCalibrated: 'Calibrate to see the gauges move.',
    denied: 'Allow camera access to see the gauges move.',
    noCamera: 'The gauges need a front camera.',
    detectorFailed: 'The gauges are off: posture detection could not start.',
    interrupted: 'The gauges are off: the camera was interrupted.',
  },
  calibrate: 'Calibrate',
  privacy:
    'Plumbline looks at each camera frame in memory on this phone and then discards it. It never records, saves or uploads video. There is no account, no tracking and no server, and it collects no data. Your settings and history stay on this phone.',
  modelCredit:
    'Pose detection uses the BlazePose models from MediaPipe, © Google LLC, under the Apache License 2.0.',
  deleteAll: 'Delete all data',
  deleteAllDialog: {
    title: 'Delete all data?',
    message:
      'Every session and your calibration will be removed, and settings return to their defaults. This cannot be undone.',
    failure: 'Not everything could be deleted. Please try again.',
  },
};

export default settingsWording;

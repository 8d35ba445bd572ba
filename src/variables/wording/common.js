import {POSE_ERROR} from '../devices';

const commonWording = {
  appName: 'Plumbline',
  back: 'Back',
  cancel: 'Cancel',
  delete: 'Delete',
  done: 'Done',
  end: 'End',
  loading: 'Loading',
  noValue: '–',
  recalibrate: 'Recalibrate',
  resume: 'Resume',
  retry: 'Retry',
  tooShortToScore: 'Too short to score',
  notCalibrated: 'Not calibrated',
  getCalibrationDate: (date) => `Calibrated on ${date}`,
  getStartTime: (time) => `From ${time}`,
  area: {neck: 'Neck', torso: 'Torso'},

  gauge: {
    status: {good: 'Good', grace: 'Drifting', bad: 'Adjust'},
    noReading: 'No reading',
    getLimit: (thresholdDeg) => `Limit ${thresholdDeg}°`,
    getLabel: (areaName) => `${areaName} gauge`,
    getSpokenValue: (statusWord, deviationDeg, thresholdDeg) =>
      `${statusWord}, ${deviationDeg} degrees forward, limit ${thresholdDeg}`,
  },

  invalidReason: {
    nobody: 'Nobody in view',
    standing: 'Sit down to be tracked',
    not_side_on: 'Turn side-on to the phone',
    phone_sideways: 'Stand the phone upright',
    ear_hidden: 'Your ear is out of view',
    shoulder_hidden: 'Your shoulder is out of view',
    hip_hidden: 'Your hip is out of view',
  },

  camera: {
    preview: 'Camera preview',
    starting: 'Getting the camera ready',
    poseError: {
      [POSE_ERROR.cameraInterrupted]:
        'The camera stopped. Close any other app that is using it, then retry.',
      [POSE_ERROR.detectorFailed]:
        'Posture detection stopped. Retry, or restart Plumbline.',
    },
    openSettings: 'Open settings',
    denied: {
      title: 'Plumbline needs the camera',
      message:
        'It watches your posture through the front camera and cannot work without it. Pictures are never saved and never leave this phone. Allow camera access in your phone’s settings.',
    },
    noCamera: {
      title: 'No front camera found',
      message:
        'Plumbline watches your posture through the front camera, and none is available on this device.',
    },
    detectorFailed: {
      title: 'Posture detection could not start',
      message:
        'Nothing is being tracked. Try again, and if it keeps happening, close other apps or restart Plumbline.',
    },
  },

  deleteSession: {
    title: 'Delete this session?',
    message: 'It will be removed from your history. This cannot be undone.',
    failure: 'The session could not be deleted. Please try again.',
  },

  storage: {
    writeError:
      'Your latest data is not saved yet. Free some space on your phone before you quit Plumbline.',
    readError:
      'Some saved data could not be read. It has been left as it is on your phone.',
    discard: 'Discard',
    discardDialog: {
      title: 'Discard the unreadable data?',
      message:
        'Only what cannot be read is removed; everything else stays. This cannot be undone.',
      failure: 'It could not be removed. Please try again.',
    },
  },
};

export default commonWording;

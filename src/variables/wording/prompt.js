const SINGLE_AREA_PHRASES = {neck: 'Lift your head', torso: 'Sit up straight'};

const promptWording = {
  getPosturePhrase: (areas) =>
    areas.length > 1
      ? 'Sit up straight and lift your head'
      : SINGLE_AREA_PHRASES[areas[0]],
  standUp: 'Time to stand up',
  monitoringStopped: 'Monitoring has stopped',
  calibrationStarted: 'Hold still',
  calibrationSucceeded: 'Calibration done',
  calibrationFailed: 'Calibration did not work',
};

export default promptWording;

const calibrationWording = {
  title: 'Calibration',
  instruction: 'Sit in your best comfortable posture',
  gaze: 'Look at your own screen',
  progress: 'Calibration progress',
  phase: {
    waiting: 'Take your seat',
    countdown: 'Get ready',
    capturing: 'Hold still',
    finished: 'Done',
  },
  failure:
    'The camera could not see your ear, shoulder and hip for long enough. Check where the phone stands, then retry.',
};

export default calibrationWording;

const liveWording = {
  title: 'Live Session',
  status: {
    monitoring: 'Monitoring',
    away: 'Away (paused)',
    paused: 'Paused',
    noPerson: 'No person',
  },
  getSpokenTimer: (duration) => `Session time ${duration}`,
  score: 'Score so far',
  pause: 'Pause',
  hidePreview: 'Hide preview',
  showPreview: 'Show preview',
  lowBattery: 'Plug in for long sessions',
  resumeNotice:
    'Monitoring stopped while Plumbline or its camera was interrupted. Resume when you are ready.',
  movedNotice: 'Phone or chair moved? Recalibrate',
  getSnooze: (minutes) => `Snooze ${minutes} min`,
};

export default liveWording;

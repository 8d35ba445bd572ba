const homeWording = {
  start: 'Start Session',
  startBlocked: 'A session can start once that data is read or discarded.',
  today: 'in good posture today',
  noScoreToday: 'Ready when you are',
  sessionPaused: 'Session paused',
  lastSession: 'Last session',
  noSessions: 'No sessions yet',
  guideIntro:
    'Stand your phone beside you and it will nudge you when you slouch. No picture is ever saved.',
  guide: 'Setup guide',
};

export default homeWording;

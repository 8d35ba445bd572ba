const setupWording = {
  title: 'Setup',
  placement:
    'Place the phone at your side, about 1–1.5 m away, at chest height',
  tip: 'For long sessions, use a stand and keep it charging.',
  searching: 'Looking for you',
  allVisible: 'You are in view',
  landmark: {ear: 'Ear', shoulder: 'Shoulder', hip: 'Hip'},
  getLandmarkStatus: (name, isVisible) =>
    `${name} ${isVisible ? 'visible' : 'not visible'}`,
  continue: 'Continue',
};

export default setupWording;

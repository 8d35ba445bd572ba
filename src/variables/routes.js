export const ROUTE = {
  home: 'Home',
  setup: 'Setup',
  calibration: 'Calibration',
  live: 'Live',
  summary: 'Summary',
  history: 'History',
  settings: 'Settings',
};

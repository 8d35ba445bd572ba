import {AppState} from 'react-native';

// iOS is 'inactive' under Control Centre or a system dialog, with the camera on.
const isForegroundState = (state) => state !== 'background';

export const appState = {
  addListener: (listener) => {
    let isForeground = isForegroundState(AppState.currentState);
    const subscription = AppState.addEventListener('change', (state) => {
      if (isForegroundState(state) !== isForeground) {
        isForeground = isForegroundState(state);
        listener(isForeground);
      }
    });
    return () => subscription.remove();
  },
};

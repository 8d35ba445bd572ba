import {useSyncExternalStore} from 'react';

// The state that the panel shares with the stand-in devices.
let controls = {
  input: 'webcam',
  inputNote: '',
  videoFileUrl: null,
  pose: 'upright',
  clockSpeed: 1,
  isBatteryLow: false,
  isInBackground: false,
  lastPrompt: 'None yet',
};
const listeners = new Set();

export const getControls = () => controls;

/** Calls listener(changes) after each update; returns the unsubscribe function. */
export const subscribeToControls = (listener) => {
  listeners.add(listener);
  return () => {
    listeners.delete(listener);
  };
};

export const updateControls = (changes) => {
  controls = {...controls, ...changes};
  listeners.forEach((listener) => listener(changes));
};

export const useControls = () =>
  useSyncExternalStore(subscribeToControls, getControls);

import {
  activateKeepAwake,
  deactivateKeepAwake,
} from '@sayem314/react-native-keep-awake';

// The native flag is not reference-counted: the last call wins.
export const keepAwake = {
  setEnabled: (isEnabled) =>
    isEnabled ? activateKeepAwake() : deactivateKeepAwake(),
};

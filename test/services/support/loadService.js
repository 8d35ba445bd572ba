/**
 * Loads the device `name` from src/services in a new module registry, as on
 * `platform`. Only `nativeModules` are fakes: each library's JavaScript runs.
 */
export const loadService = (name, platform, nativeModules) => {
  jest.resetModules();
  const {NativeModules, Platform} = require('react-native');
  Platform.OS = platform;
  Object.assign(NativeModules, nativeModules);
  return require(`../../../src/services/${name}`)[name];
};

/** The methods that NativeEventEmitter requires of a native module. */
export const EVENT_EMITTER_METHODS = {
  addListener: () => {},
  removeListeners: () => {},
};

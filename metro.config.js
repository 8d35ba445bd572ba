const {getDefaultConfig, mergeConfig} = require('@react-native/metro-config');

const defaultConfig = getDefaultConfig(__dirname);

module.exports = mergeConfig(defaultConfig, {
  resolver: {
    // The pose models. @mediapipe/pose names its detector's .tflite file .data.
    assetExts: [...defaultConfig.resolver.assetExts, 'tflite', 'data'],
  },
});

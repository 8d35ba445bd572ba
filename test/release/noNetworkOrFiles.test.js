import {parseSync, traverse} from '@babel/core';
import {listProjectFiles, readProjectFile} from './support/projectFiles';

const FORBIDDEN_NAMES = new Set([
  // Network
  'EventSource',
  'WebSocket',
  'XMLHttpRequest',
  'fetch',
  'prefetch',
  'sendBeacon',
  // Data passed to other apps
  'Share',
  'openURL',
  'sendIntent',
  // Files: VisionCamera writes one for each of the first three.
  'startRecording',
  'takePhoto',
  'takeSnapshot',
  'writeFile',
  // Direct access to React Native's networking and blob modules
  'NativeModules',
  'TurboModuleRegistry',
]);

// Add a package only after checking that the app's use of it sends no data and
// writes no file. AsyncStorage is the app's only storage.
const REVIEWED_PACKAGES = [
  '@mediapipe/pose',
  '@react-native-async-storage/async-storage',
  '@react-native-community/slider',
  '@react-native-vector-icons/feather',
  '@react-navigation/native',
  '@react-navigation/stack',
  '@reduxjs/toolkit',
  '@rneui/base',
  '@rneui/themed',
  '@sayem314/react-native-keep-awake',
  'moment',
  'react',
  'react-native',
  'react-native-device-info',
  'react-native-fast-tflite',
  'react-native-gesture-handler',
  'react-native-haptic-feedback',
  'react-native-localize',
  'react-native-safe-area-context',
  'react-native-screens',
  'react-native-sound',
  'react-native-svg',
  'react-native-tts',
  'react-native-vision-camera',
  'react-native-worklets-core',
  'react-redux',
  'redux-persist',
  'valibot',
  'vision-camera-resize-plugin',
];

const URL_PATTERN = /\b(https?|wss?|ftp|file):\/\//;

const isReviewedImport = (id) =>
  id.startsWith('.') ||
  REVIEWED_PACKAGES.some((name) => id === name || id.startsWith(`${name}/`));

const isModuleId = ({key, parent}) =>
  key === 'source' ||
  parent.callee?.type === 'Import' ||
  parent.callee?.name === 'require';

/** Returns each forbidden name, URL and unreviewed package in `source`. */
const findViolations = (source) => {
  const violations = [];
  const ast = parseSync(source, {
    babelrc: false,
    configFile: false,
    parserOpts: {plugins: ['jsx']},
  });
  traverse(ast, {
    'Identifier|StringLiteral|TemplateElement'(nodePath) {
      const {name, value} = nodePath.node;
      const text = name ?? value.raw ?? value;
      if (
        FORBIDDEN_NAMES.has(text) ||
        URL_PATTERN.test(text) ||
        (nodePath.isStringLiteral() &&
          isModuleId(nodePath) &&
          !isReviewedImport(text))
      ) {
        violations.push(text);
      }
    },
  });
  return violations;
};

test('shipped code has no network or file-writing call', () => {
  const filePaths = ['index.js', 'App.js', ...listProjectFiles('src', /\.js$/)];

  const violations = filePaths.flatMap((filePath) =>
    findViolations(readProjectFile(filePath)).map(
      (violation) => `${filePath}: ${violation}`,
    ),
  );

  expect(violations).toEqual([]);
});

test.each([
  ['fetch(url)', 'fetch'],
  ["global['fetch'](url)", 'fetch'],
  ['new WebSocket(url)', 'WebSocket'],
  ['cameraRef.current.takePhoto()', 'takePhoto'],
  ["<Image source={{uri: 'https://host.invalid'}} />", 'https://host.invalid'],
  ['loadModel({url: `http://${host}`})', 'http://'],
  ["import axios from 'axios'", 'axios'],
  ["require('react-native-fs')", 'react-native-fs'],
  ["import('react-native-fs')", 'react-native-fs'],
])('the check rejects %s', (source, expectedViolation) => {
  expect(findViolations(source)).toEqual([expectedViolation]);
});

// A zone with daylight saving time makes date tests meaningful and repeatable.
process.env.TZ = 'Europe/London';

// These packages publish JSX or ES modules, so Babel must transform them.
const UNTRANSPILED_PACKAGES = [
  '@react-native[^/]*',
  '@react-navigation',
  '@reduxjs',
  '@rneui',
  '@sayem314',
  'immer',
  'react-native[^/]*',
  'react-redux',
  'vision-camera-resize-plugin',
];

const matchDirectories = (directories) =>
  directories.map((directory) => `<rootDir>/test/${directory}/**/*.test.js`);

module.exports = {
  testTimeout: 120000,
  projects: [
    {
      displayName: 'app',
      preset: 'react-native',
      setupFiles: ['react-native-gesture-handler/jestSetup'],
      testMatch: matchDirectories([
        'acceptance',
        'screen',
        'services',
        'store',
      ]),
      transformIgnorePatterns: [
        `node_modules/(?!(${UNTRANSPILED_PACKAGES.join('|')})/)`,
      ],
    },
    {
      displayName: 'node',
      testMatch: matchDirectories([
        'footage',
        'posture',
        'release',
        'replay',
        'utils',
        'vision',
      ]),
    },
    {
      displayName: 'browser',
      testMatch: matchDirectories(['browser']),
      globalSetup: '<rootDir>/test/browser/support/startServer.mjs',
      globalTeardown: '<rootDir>/test/browser/support/stopServer.mjs',
    },
  ],
};

import fs from 'fs';
import {name as appName} from '../../app.json';
import {dependencies} from '../../package.json';
import {
  listProjectFiles,
  readProjectFile,
  resolveProjectPath,
} from './support/projectFiles';

const readXml = (filePath) =>
  readProjectFile(filePath).replace(/<!--.*?-->/gs, '');

const findMatches = (text, pattern) =>
  [...text.matchAll(pattern)].map((match) => match[1]);

describe('Android', () => {
  const MAIN_MANIFEST = 'android/app/src/main/AndroidManifest.xml';
  const RELEASE_MANIFEST = 'android/app/src/release/AndroidManifest.xml';

  const libraryManifests = Object.keys(dependencies)
    .map((name) => `node_modules/${name}/android/src`)
    .filter((directory) => fs.existsSync(resolveProjectPath(directory)))
    .flatMap((directory) => listProjectFiles(directory, /Manifest\w*\.xml$/))
    .concat(
      'node_modules/react-native/ReactAndroid/src/main/AndroidManifest.xml',
    );

  const listPermissions = (manifestPaths, {isRemoval}) => {
    const names = manifestPaths
      .flatMap((filePath) =>
        findMatches(readXml(filePath), /<uses-permission([^>]*)>/g),
      )
      .filter(
        (element) => element.includes('tools:node="remove"') === isRemoval,
      )
      .flatMap((element) => findMatches(element, /android:name="([^"]*)"/g));
    return [...new Set(names)].sort();
  };

  test('the app and its libraries request only camera and vibration', () => {
    const manifestPaths = [
      MAIN_MANIFEST,
      RELEASE_MANIFEST,
      ...libraryManifests,
    ];

    expect(listPermissions(manifestPaths, {isRemoval: false})).toEqual([
      'android.permission.CAMERA',
      'android.permission.VIBRATE',
    ]);
  });

  test("the permission check reads the libraries' manifests", () => {
    expect(listPermissions(libraryManifests, {isRemoval: false})).toContain(
      'android.permission.VIBRATE',
    );
  });

  test('a release removes the permissions that Maven dependencies can add', () => {
    expect(listPermissions([RELEASE_MANIFEST], {isRemoval: true})).toEqual([
      'android.permission.ACCESS_NETWORK_STATE',
      'android.permission.INTERNET',
      'android.permission.READ_EXTERNAL_STORAGE',
      'android.permission.READ_PHONE_STATE',
      'android.permission.WRITE_EXTERNAL_STORAGE',
    ]);
  });

  test('cloud backup is off', () => {
    expect(readXml(MAIN_MANIFEST)).toContain('android:allowBackup="false"');
  });

  test.each([
    'play-services-mlkit-barcode-scanning',
    'com.android.installreferrer',
  ])('Gradle excludes %s', (name) => {
    expect(readProjectFile('android/app/build.gradle')).toMatch(
      new RegExp(`^\\s*exclude .*"${name}"`, 'm'),
    );
  });
});

describe('iOS', () => {
  const infoKeys = findMatches(
    readXml('ios/Plumbline/Info.plist'),
    /<key>(\w+)<\/key>/g,
  );

  test('the app requests only the camera', () => {
    expect(infoKeys.filter((key) => key.endsWith('UsageDescription'))).toEqual([
      'NSCameraUsageDescription',
    ]);
  });

  test('the app has no background mode', () => {
    expect(infoKeys).not.toContain('UIBackgroundModes');
  });

  test('the privacy manifest declares no collection and no tracking', () => {
    const manifest = readXml('ios/Plumbline/PrivacyInfo.xcprivacy');

    expect(manifest).toMatch(/NSPrivacyCollectedDataTypes<\/key>\s*<array\/>/);
    expect(manifest).toMatch(/NSPrivacyTracking<\/key>\s*<false\/>/);
  });
});

test.each([
  'android/app/src/main/java/app/plumbline/MainActivity.kt',
  'ios/Plumbline/AppDelegate.swift',
])('%s starts the component that index.js registers', (filePath) => {
  expect(readProjectFile(filePath)).toContain(`"${appName}"`);
});

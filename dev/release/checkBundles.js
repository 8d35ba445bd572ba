/**
 * Builds the Android and iOS release bundles as Gradle and Xcode do, compiles
 * them to Hermes bytecode, and checks what they contain.
 */
const assert = require('assert/strict');
const {execFileSync} = require('child_process');
const fs = require('fs');
const os = require('os');
const path = require('path');

const ROOT_DIRECTORY = path.join(__dirname, '../..');
const HERMESC_DIRECTORY_BY_OS = {
  darwin: 'osx-bin',
  linux: 'linux64-bin',
  win32: 'win64-bin',
};
const REQUIRED_ASSETS = [
  'node_modules/@mediapipe/pose/pose_solution_packed_assets.data',
  'node_modules/@mediapipe/pose/pose_landmark_full.tflite',
  'src/assets/sounds/status.wav',
  'src/assets/sounds/posture.wav',
  'src/assets/sounds/stand_up.wav',
];
const FORBIDDEN_MODULES = [
  /^(dev|test)\//,
  /^node_modules\/(@litertjs|react-dom|react-native-web)\//,
  // Only the model files of this package ship, not its runtime.
  /^node_modules\/@mediapipe\/.*\.js$/,
];

/** Returns the location from which React Native loads an asset at run time. */
const getBundledAssetPath = (platform, assetPath) => {
  if (platform === 'ios') {
    return `assets/${assetPath}`;
  }
  return `raw/${assetPath.replaceAll('/', '_').replaceAll('@', '')}`;
};

const runCommand = (command, args) =>
  execFileSync(command, args, {
    cwd: ROOT_DIRECTORY,
    stdio: ['ignore', 'ignore', 'inherit'],
  });

const buildBundle = (platform, bundlePath) =>
  runCommand(process.execPath, [
    'node_modules/react-native/cli.js',
    'bundle',
    ...['--platform', platform, '--entry-file', 'index.js'],
    ...['--dev', 'false', '--minify', 'false', '--max-workers', '2'],
    ...['--bundle-output', bundlePath],
    ...['--sourcemap-output', `${bundlePath}.map`],
    ...['--assets-dest', path.dirname(bundlePath)],
  ]);

const compileBundle = (bundlePath, bytecodePath) => {
  const hermescPath = path.join(
    ROOT_DIRECTORY,
    'node_modules/hermes-compiler/hermesc',
    HERMESC_DIRECTORY_BY_OS[process.platform],
    'hermesc',
  );
  runCommand(hermescPath, [
    '-w',
    '-O',
    '-emit-binary',
    '-out',
    bytecodePath,
    bundlePath,
  ]);
};

const listModules = (bundlePath) => {
  const {sources} = JSON.parse(fs.readFileSync(`${bundlePath}.map`, 'utf8'));
  return sources.map((source) =>
    path.relative(ROOT_DIRECTORY, source).replaceAll(path.sep, '/'),
  );
};

const formatFileSize = (filePath) =>
  `${Math.round(fs.statSync(filePath).size / 1000)} kB`;

const checkPlatform = (platform, outputDirectory) => {
  const bundlePath = path.join(outputDirectory, 'index.bundle');
  const bytecodePath = path.join(outputDirectory, 'index.hbc');
  buildBundle(platform, bundlePath);
  compileBundle(bundlePath, bytecodePath);

  const modulePaths = listModules(bundlePath);
  assert.ok(modulePaths.includes('App.js'), 'The source map lacks App.js');
  for (const modulePath of modulePaths) {
    assert.ok(
      !FORBIDDEN_MODULES.some((pattern) => pattern.test(modulePath)),
      `The ${platform} bundle contains ${modulePath}`,
    );
  }
  console.log(
    `${platform}: ${formatFileSize(bytecodePath)} of bytecode from ${modulePaths.length} modules, none in dev/ or test/`,
  );

  for (const assetPath of REQUIRED_ASSETS) {
    const bundledPath = getBundledAssetPath(platform, assetPath);
    const outputPath = path.join(outputDirectory, bundledPath);
    const expectedBytes = fs.readFileSync(path.join(ROOT_DIRECTORY, assetPath));
    assert.ok(
      fs.readFileSync(outputPath).equals(expectedBytes),
      `${bundledPath} differs from ${assetPath}`,
    );
    console.log(`  ${bundledPath} (${formatFileSize(outputPath)})`);
  }
};

for (const platform of ['android', 'ios']) {
  const outputDirectory = fs.mkdtempSync(path.join(os.tmpdir(), 'plumbline-'));
  try {
    checkPlatform(platform, outputDirectory);
  } finally {
    fs.rmSync(outputDirectory, {recursive: true});
  }
}

import {CUE} from '../../src/variables/devices';
import {EVENT_EMITTER_METHODS, loadService} from './support/loadService';

// Each asset's id is its base name.
jest.mock('../../src/assets/sounds/status.wav', () => 'status');
jest.mock('../../src/assets/sounds/posture.wav', () => 'posture');
jest.mock('../../src/assets/sounds/stand_up.wav', () => 'stand_up');

/** The URI that React Native gives a sound in a release build. */
const getReleaseUri = (platform, name) =>
  platform === 'android'
    ? `src_assets_sounds_${name}`
    : `file:///Plumbline.app/assets/src/assets/sounds/${name}.wav`;

const loadTone = (platform, {prepareError = null} = {}) => {
  const player = {
    ...EVENT_EMITTER_METHODS,
    getDirectories: () => ({}),
    setCategory: jest.fn(),
    prepare: jest.fn((uri, key, options, callback) =>
      setImmediate(callback, prepareError),
    ),
    play: jest.fn((key, callback) => setImmediate(callback, true)),
    release: jest.fn(),
  };
  const tone = loadService('tone', platform, {RNSound: player});
  require('react-native').Image.resolveAssetSource = (name) => ({
    uri: getReleaseUri(platform, name),
  });
  return {tone, player};
};

describe.each([
  {platform: 'android', mixWithOthers: true},
  {platform: 'ios', mixWithOthers: false},
])('on $platform', ({platform, mixWithOthers}) => {
  test.each([
    [CUE.posture, 'posture'],
    [CUE.standUp, 'stand_up'],
    [CUE.status, 'status'],
  ])('the %s cue plays %s.wav', async (cue, name) => {
    const {tone, player} = loadTone(platform);

    await tone.playCue(cue);

    const [uri, key] = player.prepare.mock.lastCall;
    expect(uri).toBe(getReleaseUri(platform, name));
    expect(player.play).toHaveBeenCalledWith(key, expect.any(Function));
  });

  test('sets the Ambient category before creating the player', async () => {
    const {tone, player} = loadTone(platform);

    await tone.playCue(CUE.posture);

    expect(player.setCategory).toHaveBeenCalledWith('Ambient', mixWithOthers);
    expect(player.setCategory.mock.invocationCallOrder[0]).toBeLessThan(
      player.prepare.mock.invocationCallOrder[0],
    );
  });
});

test('releases the player when playback ends, and not before', async () => {
  const {tone, player} = loadTone('ios');
  const playbackStart = new Promise((resolve) =>
    player.play.mockImplementation((key, callback) => resolve(callback)),
  );

  const result = tone.playCue(CUE.posture);
  const endPlayback = await playbackStart;
  expect(player.release).not.toHaveBeenCalled();

  endPlayback(true);
  await result;
  expect(player.release).toHaveBeenCalledTimes(1);
});

test('rejects when the file does not load', async () => {
  const prepareError = {code: -1, message: 'resource not found'};
  const {tone} = loadTone('android', {prepareError});

  await expect(tone.playCue(CUE.posture)).rejects.toThrow('Cannot load');
});

test('rejects and releases the player when playback fails', async () => {
  const {tone, player} = loadTone('ios');
  player.play.mockImplementation((key, callback) => callback(false));

  await expect(tone.playCue(CUE.posture)).rejects.toThrow('Cannot play');
  expect(player.release).toHaveBeenCalledTimes(1);
});

import {Image, Platform} from 'react-native';
import Sound from 'react-native-sound';
import statusAsset from '../assets/sounds/status.wav';
import postureAsset from '../assets/sounds/posture.wav';
import standUpAsset from '../assets/sounds/stand_up.wav';
import {CUE} from '../variables/devices';

const ASSET_BY_CUE = {
  [CUE.posture]: postureAsset,
  [CUE.standUp]: standUpAsset,
  [CUE.status]: statusAsset,
};

const loadSound = (uri) =>
  new Promise((resolve, reject) => {
    const sound = new Sound(uri, '', (error) => {
      if (error) {
        reject(new Error(`Cannot load the tone ${uri}`, {cause: error}));
      } else {
        resolve(sound);
      }
    });
  });

export const tone = {
  playCue: async (cue) => {
    // 'Ambient' obeys silent mode. On iOS it always mixes with other audio, and
    // the flag would add a Bluetooth option that is invalid for the category.
    const mixWithOthers = Platform.OS === 'android';
    Sound.setCategory('Ambient', mixWithOthers);

    // Sound's constructor accepts a URI but not an asset id.
    const {uri} = Image.resolveAssetSource(ASSET_BY_CUE[cue]);
    const sound = await loadSound(uri);
    const hasPlayed = await new Promise((resolve) => sound.play(resolve));
    // iOS replays an unreleased sound whenever the audio route changes.
    sound.release();
    if (!hasPlayed) {
      throw new Error(`Cannot play the tone ${uri}`);
    }
  },
};

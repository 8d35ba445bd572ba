import {Platform} from 'react-native';
import Tts from 'react-native-tts';

const PREFERRED_LANGUAGE = 'en-US';
const INIT_TIMEOUT_MS = 3000;

/** Tts.getInitStatus() stays pending if Android's engine never answers. */
const waitForEngine = () =>
  new Promise((resolve, reject) => {
    const timer = setTimeout(() => {
      reject(new Error(`TTS init timed out after ${INIT_TIMEOUT_MS} ms`));
    }, INIT_TIMEOUT_MS);
    Tts.getInitStatus()
      .then(resolve, reject)
      .finally(() => clearTimeout(timer));
  });

const isOfflineEnglishVoice = (voice) =>
  voice.language.startsWith('en') &&
  !voice.networkConnectionRequired &&
  !voice.notInstalled;

/** The engine is a separate app, and its default voice may use the network. */
const prepareAndroidSpeech = async () => {
  await waitForEngine();
  const voices = (await Tts.voices()).filter(isOfflineEnglishVoice);
  if (voices.length === 0) {
    throw new Error('The TTS engine has no installed offline English voice');
  }
  const voice =
    voices.find(({language}) => language === PREFERRED_LANGUAGE) ?? voices[0];
  await Tts.setDefaultVoice(voice.id);
};

const prepareIosSpeech = async () => {
  await Tts.setIgnoreSilentSwitch('obey');
  await Tts.setDefaultLanguage(PREFERRED_LANGUAGE);
};

export const speech = {
  speakText: async (text) => {
    if (Platform.OS === 'android') {
      await prepareAndroidSpeech();
    } else {
      await prepareIosSpeech();
    }
    // Android's silent mode mutes the notification stream.
    await Tts.speak(text, {
      androidParams: {KEY_PARAM_STREAM: 'STREAM_NOTIFICATION'},
    });
  },
};

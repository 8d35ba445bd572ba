import statusUrl from '../../../src/assets/sounds/status.wav';
import postureUrl from '../../../src/assets/sounds/posture.wav';
import standUpUrl from '../../../src/assets/sounds/stand_up.wav';
import {CUE} from '../../../src/variables/devices';
import {updateControls} from '../controls';

const TONE_URLS = {
  [CUE.posture]: postureUrl,
  [CUE.standUp]: standUpUrl,
  [CUE.status]: statusUrl,
};

export const tone = {
  playCue: async (cue) => {
    await new Audio(TONE_URLS[cue]).play();
    updateControls({lastPrompt: `${cue} tone`});
  },
};

export const haptics = {
  playCue: (cue) => {
    // A computer has no vibration motor, so the phone frame shakes.
    document.body.animate(
      {translate: ['-2px', '2px']},
      {duration: 50, iterations: 8},
    );
    updateControls({lastPrompt: `${cue} haptic`});
  },
};

// The first call starts loading the voice list.
speechSynthesis.getVoices();

export const speech = {
  speakText: async (text) => {
    const voice = speechSynthesis
      .getVoices()
      .find(({lang, localService}) => localService && lang.startsWith('en'));
    if (!voice) {
      throw new Error('speechSynthesis has no local English voice');
    }
    const utterance = new SpeechSynthesisUtterance(text);
    utterance.voice = voice;
    speechSynthesis.cancel();
    speechSynthesis.speak(utterance);
    updateControls({lastPrompt: `spoken, “${text}”`});
  },
};

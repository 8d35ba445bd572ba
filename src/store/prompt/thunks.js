import {CUE} from '../../variables/devices';
import promptWording from '../../variables/wording/prompt';
import {selectSettings} from '../settings/slice';

/** Plays `cue` in the chosen prompt style. Failed audio falls back to haptics. */
export const deliverPrompt =
  (cue, phrase) =>
  async (dispatch, getState, {devices: {tone, speech, haptics}}) => {
    const {promptType} = selectSettings(getState());
    if (promptType === 'haptic') {
      haptics.playCue(cue);
      return;
    }
    try {
      await (promptType === 'spoken'
        ? speech.speakText(phrase)
        : tone.playCue(cue));
    } catch {
      haptics.playCue(cue);
    }
  };

export const deliverPosturePrompt = (areas) =>
  deliverPrompt(CUE.posture, promptWording.getPosturePhrase(areas));

/** Delivers an outcome of updateMonitor. */
export const deliverOutcome = ({type, areas}) => {
  switch (type) {
    case 'prompt':
      return deliverPosturePrompt(areas);
    case 'standUp':
      return deliverPrompt(CUE.standUp, promptWording.standUp);
    case 'cameraFault':
      return deliverPrompt(CUE.status, promptWording.monitoringStopped);
  }
};

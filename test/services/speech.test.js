import {EVENT_EMITTER_METHODS, loadService} from './support/loadService';

jest.useFakeTimers();

const createVoice = (id, language, overrides) => ({
  id,
  language,
  networkConnectionRequired: false,
  notInstalled: false,
  ...overrides,
});

const loadSpeech = (platform, voices = [createVoice('us', 'en-US')]) => {
  const engine = {
    ...EVENT_EMITTER_METHODS,
    getInitStatus: jest.fn().mockResolvedValue('success'),
    voices: jest.fn().mockResolvedValue(voices),
    setDefaultVoice: jest.fn().mockResolvedValue('success'),
    setDefaultLanguage: jest.fn().mockResolvedValue('success'),
    setIgnoreSilentSwitch: jest.fn().mockResolvedValue('success'),
    speak: jest.fn().mockResolvedValue('utterance-id'),
  };
  const speech = loadService('speech', platform, {TextToSpeech: engine});
  return {speech, engine};
};

describe('on Android', () => {
  test('speaks on the notification stream', async () => {
    const {speech, engine} = loadSpeech('android');

    await speech.speakText('Lift your head');

    expect(engine.speak).toHaveBeenCalledWith('Lift your head', {
      KEY_PARAM_STREAM: 'STREAM_NOTIFICATION',
    });
  });

  test.each([
    {languages: ['de-DE', 'en-IN', 'en-US'], expected: 'en-US'},
    {languages: ['de-DE', 'en-GB'], expected: 'en-GB'},
  ])('selects $expected from $languages', async ({languages, expected}) => {
    const voices = languages.map((language) => createVoice(language, language));
    const {speech, engine} = loadSpeech('android', voices);

    await speech.speakText('Lift your head');

    expect(engine.setDefaultVoice).toHaveBeenCalledWith(expected);
  });

  test.each([
    ['needs the network', {networkConnectionRequired: true}],
    ['is not installed', {notInstalled: true}],
    ['is not English', {language: 'fr-FR'}],
  ])('rejects without speaking if the only voice %s', async (_, overrides) => {
    const voice = createVoice('us', 'en-US', overrides);
    const {speech, engine} = loadSpeech('android', [voice]);

    await expect(speech.speakText('Sit up')).rejects.toThrow('offline English');
    expect(engine.speak).not.toHaveBeenCalled();
  });

  test('rejects if no engine is installed', async () => {
    const {speech, engine} = loadSpeech('android');
    engine.getInitStatus.mockRejectedValue(new Error('No TTS engine'));

    await expect(speech.speakText('Sit up')).rejects.toThrow('No TTS engine');
  });

  test('rejects if the engine never finishes its init', async () => {
    const {speech, engine} = loadSpeech('android');
    engine.getInitStatus.mockReturnValue(new Promise(() => {}));

    const result = speech.speakText('Sit up');
    jest.runAllTimers();

    await expect(result).rejects.toThrow('timed out');
  });

  test('speaks again after a failure', async () => {
    const {speech, engine} = loadSpeech('android');
    engine.voices.mockResolvedValueOnce([]);
    await expect(speech.speakText('Sit up')).rejects.toThrow();

    await speech.speakText('Sit up');

    expect(engine.speak).toHaveBeenCalledTimes(1);
  });
});

describe('on iOS', () => {
  test('obeys the silent switch', async () => {
    const {speech, engine} = loadSpeech('ios');

    await speech.speakText('Sit up');

    expect(engine.setIgnoreSilentSwitch).toHaveBeenCalledWith('obey');
  });

  test('speaks with an English voice', async () => {
    const {speech, engine} = loadSpeech('ios');

    await speech.speakText('Sit up');

    expect(engine.setDefaultLanguage).toHaveBeenCalledWith('en-US');
    expect(engine.speak).toHaveBeenCalledWith('Sit up', expect.any(Object));
  });

  test('rejects if there is no English voice', async () => {
    const {speech, engine} = loadSpeech('ios');
    engine.setDefaultLanguage.mockRejectedValue(new Error('Not found'));

    await expect(speech.speakText('Sit up')).rejects.toThrow('Not found');
  });
});

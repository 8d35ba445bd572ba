import {SAMPLE_SESSIONS} from '../samples/sampleSessions';
import {saveEntries} from '../samples/saveEntries';
import {updateControls, useControls} from './controls';

const INPUT_DESCRIPTIONS = {
  webcam: 'Using the webcam, through the real model.',
  file: 'Using the video file, through the real model.',
  simulated: 'Using the simulated sitter.',
};

const RadioControl = ({name, value, label, isDisabled}) => (
  <label>
    <input
      type="radio"
      name={name}
      checked={useControls()[name] === value}
      disabled={isDisabled}
      onChange={() => updateControls({[name]: value, inputNote: ''})}
    />
    {label}
  </label>
);

const CheckboxControl = ({name, label}) => (
  <label>
    <input
      type="checkbox"
      checked={useControls()[name]}
      onChange={({target}) => updateControls({[name]: target.checked})}
    />
    {label}
  </label>
);

const Panel = ({devices: {clock, storage}}) => {
  const {input, inputNote, videoFileUrl, lastPrompt} = useControls();

  const handleFileChange = ({target: {files}}) => {
    if (files.length > 0) {
      updateControls({
        input: 'file',
        inputNote: '',
        videoFileUrl: URL.createObjectURL(files[0]),
      });
    }
  };

  const handleLoadSample = async (createEntries) => {
    await saveEntries(storage, createEntries(clock.getWallMs()));
    window.location.reload();
  };

  return (
    <>
      <fieldset>
        <legend>Input</legend>
        <RadioControl name="input" value="webcam" label="Webcam" />
        <RadioControl name="input" value="simulated" label="Simulated sitter" />
        <RadioControl
          name="input"
          value="file"
          label="Video file"
          isDisabled={!videoFileUrl}
        />
        <input
          type="file"
          accept="video/*"
          aria-label="Choose a video file"
          onChange={handleFileChange}
        />
        <p>
          {inputNote} {INPUT_DESCRIPTIONS[input]}
        </p>
      </fieldset>
      <fieldset disabled={input !== 'simulated'}>
        <legend>Simulated pose</legend>
        <RadioControl name="pose" value="upright" label="Upright" />
        <RadioControl name="pose" value="crane" label="Crane" />
        <RadioControl name="pose" value="slouch" label="Slouch" />
        <RadioControl name="pose" value="slump" label="Both" />
        <RadioControl name="pose" value="otherSide" label="Turn around" />
        <RadioControl name="pose" value="nobody" label="Leave" />
      </fieldset>
      <fieldset disabled={input !== 'simulated'}>
        <legend>Simulated clock</legend>
        {[1, 10, 60, 600].map((speed) => (
          <RadioControl
            key={speed}
            name="clockSpeed"
            value={speed}
            label={`${speed}×`}
          />
        ))}
      </fieldset>
      <fieldset>
        <legend>Phone</legend>
        <CheckboxControl name="isBatteryLow" label="Low battery" />
        <CheckboxControl name="isInBackground" label="Background" />
        <p>Last prompt: {lastPrompt}</p>
      </fieldset>
      <fieldset>
        <legend>Add sample sessions</legend>
        {Object.entries(SAMPLE_SESSIONS).map(([name, createEntries]) => (
          <button key={name} onClick={() => handleLoadSample(createEntries)}>
            {name}
          </button>
        ))}
      </fieldset>
    </>
  );
};

export default Panel;

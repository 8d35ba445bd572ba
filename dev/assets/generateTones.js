/** Synthesizes one WAV file per cue into src/assets/sounds. */
const fs = require('fs');
const path = require('path');

const OUTPUT_DIRECTORY = path.join(__dirname, '../../src/assets/sounds');
const SAMPLE_RATE_HZ = 22050;
const BYTES_PER_SAMPLE = 2;
const HEADER_BYTES = 44;
const PEAK_AMPLITUDE = 0.5 * 32767;
const ATTACK_SEC = 0.012;
const FADE_OUT_SEC = 0.08;
const HARMONIC_GAINS = [1, 0.2, 0.05];

// Phone speakers reproduce little below 450 Hz, so every note lies above that.
const TONES = {
  // Two falling notes.
  'posture.wav': {
    frequenciesHz: [659.26, 493.88],
    noteIntervalSec: 0.22,
    decaySec: 0.16,
    durationSec: 0.85,
  },
  // A rising arpeggio.
  'stand_up.wav': {
    frequenciesHz: [523.25, 659.26, 783.99, 1046.5],
    noteIntervalSec: 0.16,
    decaySec: 0.22,
    durationSec: 1.3,
  },
  // One short, high note.
  'status.wav': {
    frequenciesHz: [880],
    noteIntervalSec: 0,
    decaySec: 0.08,
    durationSec: 0.35,
  },
};

const sumValues = (values) => values.reduce((sum, value) => sum + value, 0);

/** A struck note: each higher harmonic is quieter and decays sooner. */
const sampleNote = (frequencyHz, decaySec, timeSec) => {
  if (timeSec < 0) {
    return 0;
  }
  const harmonics = HARMONIC_GAINS.map((gain, index) => {
    const order = index + 1;
    const envelope = Math.exp((-timeSec * order) / decaySec);
    return (
      gain * envelope * Math.sin(2 * Math.PI * frequencyHz * order * timeSec)
    );
  });
  return Math.min(1, timeSec / ATTACK_SEC) * sumValues(harmonics);
};

const synthesizeTone = (tone) => {
  const {frequenciesHz, noteIntervalSec, decaySec, durationSec} = tone;
  const sampleCount = Math.round(durationSec * SAMPLE_RATE_HZ);
  const samples = Array.from({length: sampleCount}, (_, sampleIndex) => {
    const timeSec = sampleIndex / SAMPLE_RATE_HZ;
    const notes = frequenciesHz.map((frequencyHz, noteIndex) =>
      sampleNote(frequencyHz, decaySec, timeSec - noteIndex * noteIntervalSec),
    );
    const fadeOut = Math.min(1, (durationSec - timeSec) / FADE_OUT_SEC);
    return fadeOut * sumValues(notes);
  });
  const peak = Math.max(...samples.map(Math.abs));
  return samples.map((sample) => Math.round((sample / peak) * PEAK_AMPLITUDE));
};

/** Encodes 16-bit mono PCM. */
const encodeWav = (samples) => {
  const dataBytes = samples.length * BYTES_PER_SAMPLE;
  const wav = Buffer.alloc(HEADER_BYTES + dataBytes);
  wav.write('RIFF', 0);
  wav.writeUInt32LE(wav.length - 8, 4);
  wav.write('WAVEfmt ', 8);
  wav.writeUInt32LE(16, 16); // Size of the fmt chunk
  wav.writeUInt16LE(1, 20); // Format: PCM
  wav.writeUInt16LE(1, 22); // Channel count
  wav.writeUInt32LE(SAMPLE_RATE_HZ, 24);
  wav.writeUInt32LE(SAMPLE_RATE_HZ * BYTES_PER_SAMPLE, 28);
  wav.writeUInt16LE(BYTES_PER_SAMPLE, 32);
  wav.writeUInt16LE(BYTES_PER_SAMPLE * 8, 34);
  wav.write('data', 36);
  wav.writeUInt32LE(dataBytes, 40);
  samples.forEach((sample, index) =>
    wav.writeInt16LE(sample, HEADER_BYTES + index * BYTES_PER_SAMPLE),
  );
  return wav;
};

for (const [fileName, tone] of Object.entries(TONES)) {
  const wav = encodeWav(synthesizeTone(tone));
  fs.writeFileSync(path.join(OUTPUT_DIRECTORY, fileName), wav);
}

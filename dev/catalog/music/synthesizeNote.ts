import type { Note } from './arrangeComposition';
import { INSTRUMENTS, type Instrument } from './instruments';

const A4_PITCH = 69;
const A4_FREQUENCY_HZ = 440;
const GLIDE_SECONDS = 0.02;

function readWavetable(wavetable: Float32Array, position: number): number {
  const index = Math.floor(position);
  const sample = wavetable[index] ?? 0;
  return sample + ((wavetable[index + 1] ?? 0) - sample) * (position - index);
}

/** Returns the note's mono samples. They start and end at zero, so that no note clicks. */
export function synthesizeNote(note: Note, sampleRateHz: number): Float32Array {
  const instrument: Instrument = INSTRUMENTS[note.instrumentName];
  const { fundamentalTable, overtoneTable, onsetFrequencyRatio = 1 } = instrument;
  const getDecayFactor = (seconds: number) => Math.exp(-1 / (seconds * sampleRateHz));
  const levelFactor = getDecayFactor(instrument.decaySeconds);
  const overtoneFactor = getDecayFactor(instrument.overtoneDecaySeconds);
  const glideFactor = getDecayFactor(GLIDE_SECONDS);
  const attackSlope = 1 / (instrument.attackSeconds * sampleRateHz);
  const releaseSlope = 1 / (instrument.releaseSeconds * sampleRateHz);
  const frequencyHz = A4_FREQUENCY_HZ * 2 ** ((note.pitch - A4_PITCH) / 12);
  const periodLength = fundamentalTable.length - 1;
  const positionStep = (frequencyHz * periodLength) / sampleRateHz;
  const durationSeconds = (note.endMs - note.startMs) / 1000 + instrument.releaseSeconds;

  const samples = new Float32Array(Math.round(durationSeconds * sampleRateHz));
  let level = instrument.gain;
  let overtoneLevel = 1;
  let glide = onsetFrequencyRatio - 1;
  let position = 0;
  for (let index = 0; index < samples.length; index++) {
    const ramp = Math.min(1, index * attackSlope, (samples.length - 1 - index) * releaseSlope);
    const overtones = overtoneLevel * readWavetable(overtoneTable, position);
    samples[index] = ramp * level * (readWavetable(fundamentalTable, position) + overtones);
    level *= levelFactor;
    overtoneLevel *= overtoneFactor;
    glide *= glideFactor;
    position += positionStep * (1 + glide);
    if (position >= periodLength) position -= periodLength;
  }
  return samples;
}

import { arrangeComposition, type Note } from './arrangeComposition';
import type { Composition } from './composition';
import { INSTRUMENTS } from './instruments';
import { synthesizeNote } from './synthesizeNote';
import { getDurationMs } from './timeline';

/** -2 dBFS, which leaves room for the overshoot of MP3 encoding. */
const PEAK_AMPLITUDE = 0.79;
const REVERB_GAIN = 0.09;
const REVERB_DECAY_MS = 1_600;
const REVERB_CUTOFF_HZ = 4_000;
/** The delays share no factor, so the echoes do not pile up; each channel has its own for width. */
const LEFT_REVERB_DELAYS_MS = [29, 37, 43, 53, 67];
const RIGHT_REVERB_DELAYS_MS = [31, 41, 47, 59, 61];

interface MixBuses {
  left: Float32Array;
  right: Float32Array;
  reverb: Float32Array;
}

function mixNote(buses: MixBuses, note: Note, samples: Float32Array, offset: number) {
  const { left, right, reverb } = buses;
  const { pan } = note;
  const { reverbSend } = INSTRUMENTS[note.instrumentName];
  for (let index = offset; index < offset + samples.length; index++) {
    const sample = samples[index - offset] ?? 0;
    left[index] = (left[index] ?? 0) + sample * (1 - pan);
    right[index] = (right[index] ?? 0) + sample * (1 + pan);
    reverb[index] = (reverb[index] ?? 0) + sample * reverbSend;
  }
}

function mixNotes(buses: MixBuses, notes: Note[], sampleRateHz: number) {
  // Most notes repeat, and synthesis costs several times as much as mixing.
  const sampleCache = new Map<string, Float32Array>();
  for (const note of notes) {
    const cacheKey = [note.instrumentName, note.pitch, note.endMs - note.startMs].join();
    const samples = sampleCache.get(cacheKey) ?? synthesizeNote(note, sampleRateHz);
    sampleCache.set(cacheKey, samples);
    mixNote(buses, note, samples, Math.round((note.startMs * sampleRateHz) / 1000));
  }
}

/** A low-pass feedback comb filter, whose echoes fall by 60 dB in REVERB_DECAY_MS. */
function mixEchoes(
  output: Float32Array,
  input: Float32Array,
  delayMs: number,
  sampleRateHz: number,
) {
  const delayLine = new Float32Array((delayMs * sampleRateHz) / 1000);
  const feedback = 0.001 ** (delayMs / REVERB_DECAY_MS);
  const smoothing = 1 - Math.exp((-2 * Math.PI * REVERB_CUTOFF_HZ) / sampleRateHz);
  let echo = 0;
  let delayIndex = 0;
  for (let index = 0; index < output.length; index++) {
    echo += ((delayLine[delayIndex] ?? 0) - echo) * smoothing;
    delayLine[delayIndex] = (input[index] ?? 0) + echo * feedback;
    output[index] = (output[index] ?? 0) + echo * REVERB_GAIN;
    delayIndex = delayIndex + 1 < delayLine.length ? delayIndex + 1 : 0;
  }
}

function normalizePeak(samples: Float32Array) {
  let peak = 0;
  for (let index = 0; index < samples.length; index++) {
    peak = Math.max(peak, Math.abs(samples[index] ?? 0));
  }
  const gain = PEAK_AMPLITUDE / peak;
  for (let index = 0; index < samples.length; index++) {
    samples[index] = (samples[index] ?? 0) * gain;
  }
}

/** Returns planar stereo at `hiResSampleRateHz`: all left samples, then all right samples. */
export function renderComposition(composition: Composition): Float32Array {
  const sampleRateHz = composition.hiResSampleRateHz;
  const frameCount = (getDurationMs(composition) * sampleRateHz) / 1000;
  const stereoSamples = new Float32Array(frameCount * 2);
  const buses = {
    left: stereoSamples.subarray(0, frameCount),
    right: stereoSamples.subarray(frameCount),
    reverb: new Float32Array(frameCount),
  };

  mixNotes(buses, arrangeComposition(composition), sampleRateHz);
  for (const delayMs of LEFT_REVERB_DELAYS_MS) {
    mixEchoes(buses.left, buses.reverb, delayMs, sampleRateHz);
  }
  for (const delayMs of RIGHT_REVERB_DELAYS_MS) {
    mixEchoes(buses.right, buses.reverb, delayMs, sampleRateHz);
  }
  normalizePeak(stereoSamples);
  return stereoSamples;
}

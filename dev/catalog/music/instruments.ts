export interface Instrument {
  /** One period of the fundamental and one of the overtones, which decay faster. */
  fundamentalTable: Float32Array;
  overtoneTable: Float32Array;
  gain: number;
  reverbSend: number;
  attackSeconds: number;
  releaseSeconds: number;
  /** Time constants of exponential decays. */
  decaySeconds: number;
  overtoneDecaySeconds: number;
  /** The frequency starts at this multiple of the note's and glides to it. */
  onsetFrequencyRatio?: number;
}

const PERIOD_LENGTH = 4096;
const SINE_TABLE = Float32Array.from({ length: PERIOD_LENGTH }, (_, sampleIndex) =>
  Math.sin((2 * Math.PI * sampleIndex) / PERIOD_LENGTH),
);

function createWavetable(amplitudes: number[]): Float32Array {
  // The extra sample repeats the first, so that interpolation never wraps around.
  return Float32Array.from({ length: PERIOD_LENGTH + 1 }, (_, sampleIndex) =>
    amplitudes.reduce((sum, amplitude, index) => {
      // Scattered phases keep the harmonics from adding up to an impulse.
      const phase = (index + 1) * sampleIndex + index * index * index;
      return sum + amplitude * (SINE_TABLE[phase % PERIOD_LENGTH] ?? 0);
    }, 0),
  );
}

function createTimbre(fundamentalAmplitude: number, overtoneAmplitudes: number[]) {
  return {
    fundamentalTable: createWavetable([fundamentalAmplitude]),
    overtoneTable: createWavetable([0, ...overtoneAmplitudes]),
  };
}

/** Hundreds of high harmonics of a silent, very low fundamental sound like band-limited noise. */
const NOISE_AMPLITUDES = Array.from({ length: 450 }, (_, index) =>
  Math.max(0, Math.sin((Math.PI * (index - 125)) / 325) / 14),
);

export const INSTRUMENTS = {
  lead: {
    ...createTimbre(1, [0.4, 0.22, 0.16, 0.06, 0.04, 0.015]),
    gain: 1,
    reverbSend: 1,
    attackSeconds: 0.012,
    releaseSeconds: 0.09,
    decaySeconds: 0.9,
    overtoneDecaySeconds: 0.5,
  },
  keys: {
    ...createTimbre(1, [0.6, 0.25, 0.18, 0.08, 0.05, 0, 0.03]),
    gain: 0.3,
    reverbSend: 1,
    attackSeconds: 0.006,
    releaseSeconds: 0.3,
    decaySeconds: 0.7,
    overtoneDecaySeconds: 0.4,
  },
  pad: {
    ...createTimbre(1, [0.5, 0.22, 0.14, 0.05, 0.03]),
    gain: 0.1,
    reverbSend: 1,
    attackSeconds: 0.45,
    releaseSeconds: 0.45,
    decaySeconds: 8,
    overtoneDecaySeconds: 8,
  },
  bass: {
    ...createTimbre(1, [0.6, 0.3, 0.14, 0.06]),
    gain: 0.55,
    reverbSend: 0,
    attackSeconds: 0.012,
    releaseSeconds: 0.06,
    decaySeconds: 1.1,
    overtoneDecaySeconds: 0.8,
  },
  kick: {
    ...createTimbre(1, [0.2]),
    gain: 0.75,
    reverbSend: 0,
    attackSeconds: 0.004,
    releaseSeconds: 0.05,
    decaySeconds: 0.08,
    overtoneDecaySeconds: 0.03,
    onsetFrequencyRatio: 3,
  },
  shaker: {
    ...createTimbre(0, NOISE_AMPLITUDES),
    gain: 0.13,
    reverbSend: 0.4,
    attackSeconds: 0.012,
    releaseSeconds: 0.02,
    decaySeconds: 0.04,
    overtoneDecaySeconds: 1,
  },
} satisfies Record<string, Instrument>;

export type InstrumentName = keyof typeof INSTRUMENTS;

import { registerFlacEncoder } from '@mediabunny/flac-encoder';
import { registerMp3Encoder } from '@mediabunny/mp3-encoder';
import {
  AudioSample,
  AudioSampleSource,
  BufferTarget,
  FlacOutputFormat,
  Mp3OutputFormat,
  Output,
  Quality,
  type AudioEncodingConfig,
  type OutputFormat,
} from 'mediabunny';

const MP3_SAMPLE_RATE_HZ = 48_000;
const MP3_CONFIG: AudioEncodingConfig = {
  codec: 'mp3',
  quality: new Quality({ bitrate: 320_000 }),
};

registerFlacEncoder();
registerMp3Encoder();

async function encodeSamples(
  stereoSamples: Float32Array,
  sampleRateHz: number,
  format: OutputFormat,
  config: AudioEncodingConfig,
): Promise<Uint8Array> {
  const source = new AudioSampleSource(config);
  const output = new Output({ format, target: new BufferTarget() });
  output.addAudioTrack(source);
  await output.start();

  const sample = new AudioSample({
    data: stereoSamples,
    format: 'f32-planar',
    numberOfChannels: 2,
    sampleRate: sampleRateHz,
    timestamp: 0,
  });
  await source.add(sample);
  sample.close();
  await output.finalize();

  if (!output.target.buffer) throw new Error(`codec "${config.codec}" produced no output`);
  return new Uint8Array(output.target.buffer);
}

/** The encoder writes 24 bits per sample for floating-point input. */
export function encodeFlac(stereoSamples: Float32Array, sampleRateHz: number) {
  return encodeSamples(stereoSamples, sampleRateHz, new FlacOutputFormat(), { codec: 'flac' });
}

/** No instrument reaches 20 kHz, so decimation needs no low-pass filter. */
export function encodeMp3(stereoSamples: Float32Array, sampleRateHz: number) {
  const decimationFactor = sampleRateHz / MP3_SAMPLE_RATE_HZ;
  const decimatedSamples = new Float32Array(stereoSamples.length / decimationFactor);
  for (let index = 0; index < decimatedSamples.length; index++) {
    decimatedSamples[index] = stereoSamples[index * decimationFactor] ?? 0;
  }
  return encodeSamples(decimatedSamples, MP3_SAMPLE_RATE_HZ, new Mp3OutputFormat(), MP3_CONFIG);
}

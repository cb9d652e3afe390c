import { randomBytes } from 'node:crypto';
import { readFileSync } from 'node:fs';
import sharp from 'sharp';

function readMedia(fileName: string): Buffer {
  return readFileSync(new URL(`../media/${fileName}`, import.meta.url));
}

/** 250 ms at 24 bits and 96 kHz. */
export const FLAC = readMedia('tone.flac');
export const MP3 = readMedia('tone.mp3');
export const M4A = readMedia('tone.m4a');
export const MP4 = readMedia('clip.mp4');
export const WEBM = readMedia('clip.webm');

/** Pads the sample FLAC with random bytes, which the metadata parser does not read. */
export function buildFlac(byteLength: number): Buffer {
  return Buffer.concat([FLAC, randomBytes(byteLength - FLAC.length)]);
}

export function buildFlacWithoutSampleRate(): Buffer {
  const sampleRateOffset = 18;
  return Buffer.from(FLAC).fill(0, sampleRateOffset, sampleRateOffset + 2);
}

export function buildImage({ color = '#C03020', width = 64, height = 64 } = {}): Promise<Buffer> {
  return sharp({ create: { width, height, channels: 3, background: color } })
    .png()
    .toBuffer();
}

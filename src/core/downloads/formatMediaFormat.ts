import type { MediaFormat } from '@/core/library/track';

export const QUALITY_LABELS = { hiRes: 'Hi-Res', k320: '320k', video: 'Video' };

/** "Hi-Res 24-bit 88.2 kHz", "320k" or "Video". */
export function formatMediaFormat({ quality, bitDepth, sampleRateHz }: MediaFormat): string {
  const label = QUALITY_LABELS[quality];
  if (quality !== 'hiRes' || !bitDepth || !sampleRateHz) return label;
  return `${label} ${bitDepth}-bit ${sampleRateHz / 1000} kHz`;
}

import { z } from 'zod';

import type { MediaFormat } from '@/core/library/track';

export const mediaFormatSchema = z.object({
  quality: z.enum(['hiRes', 'k320', 'video']),
  bitDepth: z.number().optional(),
  sampleRateHz: z.number().optional(),
}) satisfies z.ZodType<MediaFormat>;

export interface DownloadedFile {
  /** The encrypted container, relative to `documentStorage`. */
  path: string;
  format: MediaFormat;
  bytes: number;
  downloadedAt: number;
}

export function sumBytes(files: Iterable<{ bytes: number }>): number {
  return [...files].reduce((sum, file) => sum + file.bytes, 0);
}

/** True when downloading the track at `quality` would not improve on `file`. */
export function satisfiesQuality(
  file: DownloadedFile | undefined,
  quality: 'hiRes' | 'k320',
): boolean {
  return file !== undefined && (quality === 'k320' || file.format.quality === 'hiRes');
}

export function countMissingTracks(
  product: { trackIds: readonly string[] },
  download: { files: ReadonlyMap<string, DownloadedFile> } | undefined,
): number {
  return product.trackIds.filter((trackId) => !download?.files.has(trackId)).length;
}

import type { MediaFormat } from '@/core/library/track';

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

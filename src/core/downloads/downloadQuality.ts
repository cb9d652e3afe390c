import type { MediaFormat } from '@/core/library/track';

import type { DownloadedFile } from './downloadedFile';
import type { Transfer } from './transfer';

/** `offeredFormat` is the best format that the store has of a track. */
export function getRequestedQuality(
  offeredFormat: MediaFormat,
  preferHiRes: boolean,
): Transfer['quality'] {
  return preferHiRes && offeredFormat.quality === 'hiRes' ? 'hiRes' : 'k320';
}

export function canUpgrade(offeredFormat: MediaFormat, file: DownloadedFile | undefined): boolean {
  return offeredFormat.quality === 'hiRes' && file?.format.quality === 'k320';
}

/** True when the store still delivers `format`, or a better one of the same kind. */
export function isFormatOffered(offeredFormat: MediaFormat, format: MediaFormat): boolean {
  if (format.quality === 'k320') return offeredFormat.quality !== 'video';
  return (
    offeredFormat.quality === format.quality &&
    (offeredFormat.bitDepth ?? 0) >= (format.bitDepth ?? 0) &&
    (offeredFormat.sampleRateHz ?? 0) >= (format.sampleRateHz ?? 0)
  );
}

/** A product shows the format being downloaded, else its lowest on this phone, else the offered one. */
export function getDisplayedFormat(
  offeredFormat: MediaFormat,
  files: readonly DownloadedFile[],
  transferQuality: Transfer['quality'] | undefined,
): MediaFormat {
  if (transferQuality && offeredFormat.quality === 'hiRes') return { quality: transferQuality };
  const lowestFile = files.find(({ format }) => format.quality === 'k320') ?? files[0];
  return lowestFile?.format ?? offeredFormat;
}

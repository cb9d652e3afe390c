import type { ProductType } from '@/api/types';
import { describeDownloadStatus } from '@/core/downloads/describeDownloadStatus';
import { formatBytes } from '@/core/format/formatBytes';
import { formatCount } from '@/core/format/formatCount';
import { formatClockTime } from '@/core/format/formatDuration';
import type { ProductDownload } from '@/hooks/useProductDownload';

const TYPE_LABELS: Record<ProductType, string> = {
  single: 'Single',
  hiResSingle: 'Single',
  album: 'Album',
  hiResAlbum: 'Album',
  fullRingtoneSong: 'Full ringtone-song',
  fullPlusRingtoneSong: 'Full ringtone-song plus',
  videoClip: 'Video clip',
  shortRingtoneSong: 'Short ringtone-song',
};

/** The parts of a product row that differ between screens. */
export interface ProductTexts {
  /** Follows the artist's name. */
  caption: string;
  /** Follows the format badge. */
  statusText: string | undefined;
}

export function formatDownloadedTrackCount({ product, files }: ProductDownload): string {
  return `${files.length} of ${formatCount(product.trackIds.length, 'track')}`;
}

function describeContents(download: ProductDownload): string | undefined {
  const { firstTrack, files, status, totalBytes } = download;
  if (status.kind === 'downloaded') {
    return firstTrack?.quality === 'video' ? formatClockTime(firstTrack.durationMs) : undefined;
  }
  if (files.length > 0) return formatDownloadedTrackCount(download);
  return totalBytes > 0 ? formatBytes(totalBytes) : undefined;
}

export function describePurchase(download: ProductDownload): ProductTexts {
  return {
    caption: TYPE_LABELS[download.product.type],
    statusText: describeDownloadStatus(download.status) ?? describeContents(download),
  };
}

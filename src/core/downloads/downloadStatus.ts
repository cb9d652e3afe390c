import type { WaitReason } from './getWaitReason';
import { isPending, type FailureReason, type Transfer } from './transfer';

export type Availability = 'downloadable' | 'needsRegistration' | 'ineligible';

interface DownloadProgress {
  receivedBytes: number;
  totalBytes: number;
}

/** What the user sees of a product's or a track's download. */
export type DownloadStatus =
  | { kind: Availability | 'downloaded' }
  | { kind: 'queued'; waitReason: WaitReason | undefined }
  | ({ kind: 'downloading' } & DownloadProgress)
  | { kind: 'failed'; reason: FailureReason };

interface StatusInput {
  transfers: readonly Transfer[];
  progress: DownloadProgress;
  isDownloaded: boolean;
  availability: Availability;
  waitReason: WaitReason | undefined;
}

export function getAvailability(
  product: { downloadEligibility: 'multiDevice' | 'carryOver' | 'none' } | undefined,
  isDeviceRegistered: boolean,
): Availability {
  if (!product || product.downloadEligibility === 'none') return 'ineligible';
  return product.downloadEligibility === 'carryOver' && !isDeviceRegistered
    ? 'needsRegistration'
    : 'downloadable';
}

function isInProgress(transfer: Transfer): boolean {
  return (
    isPending(transfer) && transfer.state.status !== 'queued' && transfer.state.status !== 'paused'
  );
}

export function getDownloadStatus({
  transfers,
  progress,
  isDownloaded,
  availability,
  waitReason,
}: StatusInput): DownloadStatus {
  if (transfers.some(isInProgress)) return { kind: 'downloading', ...progress };
  if (transfers.some(isPending)) return { kind: 'queued', waitReason };

  const state = transfers[0]?.state;
  if (state?.status === 'failed' && availability !== 'needsRegistration')
    return { kind: 'failed', reason: state.reason };
  return { kind: isDownloaded ? 'downloaded' : availability };
}

export function getProgressFraction({ receivedBytes, totalBytes }: DownloadProgress): number {
  return totalBytes > 0 ? Math.min(1, receivedBytes / totalBytes) : 0;
}

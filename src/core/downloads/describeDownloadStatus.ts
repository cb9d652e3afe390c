import { getProgressFraction, type DownloadStatus } from './downloadStatus';

export const INELIGIBLE_TEXT = 'Not available for this device';
export const NO_LONGER_ELIGIBLE_TEXT = 'This item is no longer available for download';

const WAIT_TEXTS = {
  signIn: 'Sign in to continue',
  connection: 'Waiting for a connection',
  wifi: 'Waiting for Wi-Fi',
};

const FAILURE_TEXTS = {
  error: 'Download failed',
  storageFull: 'Not enough storage',
  ineligible: NO_LONGER_ELIGIBLE_TEXT,
  notRegistered: 'Register this phone to download',
  corrupt: 'The file may be damaged',
};

/** Returns undefined for a status that needs no explanation. */
export function describeDownloadStatus(status: DownloadStatus): string | undefined {
  switch (status.kind) {
    case 'queued':
      return status.waitReason ? WAIT_TEXTS[status.waitReason] : 'Queued';
    case 'downloading':
      return `Downloading · ${Math.floor(getProgressFraction(status) * 100)}%`;
    case 'failed':
      return FAILURE_TEXTS[status.reason];
    case 'needsRegistration':
      return FAILURE_TEXTS.notRegistered;
    case 'ineligible':
      return INELIGIBLE_TEXT;
    case 'downloadable':
    case 'downloaded':
      return undefined;
  }
}

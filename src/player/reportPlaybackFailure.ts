import { ContainerFormatError } from '@/core/container/containerFormat';
import type { Track } from '@/core/library/track';
import type { DownloadService } from '@/services/downloads/createDownloadService';
import type { ServiceContext } from '@/services/serviceContext';

import { InsufficientStorageError } from './decryptContainer';

interface PlaybackFailure {
  track: Track;
  cause: unknown;
}

function describeFailure({ track, cause }: PlaybackFailure, canDownloadAgain: boolean): string {
  const title = `“${track.title}”`;
  if (cause instanceof InsufficientStorageError) return `Not enough storage to play ${title}`;
  if (!(cause instanceof ContainerFormatError)) return `Can't play ${title}`;
  return canDownloadAgain
    ? `${title} may be damaged. Download it again`
    : `${title} may be damaged and can no longer be downloaded`;
}

/** Tells the user why a track does not play, and makes a damaged download downloadable again. */
export function reportPlaybackFailure(
  { snackbarStore }: ServiceContext,
  downloadService: DownloadService,
  failure: PlaybackFailure,
): void {
  const text = describeFailure(failure, downloadService.canDownloadAgain(failure.track.id));
  snackbarStore.getState().showSnackbar({ kind: 'error', text });
  if (failure.cause instanceof ContainerFormatError) {
    void downloadService.reportCorruptDownload(failure.track.id);
  }
}

import { ContainerFormatError } from '@/core/container/containerFormat';
import type { Track } from '@/core/library/track';
import type { DownloadService } from '@/services/downloads/createDownloadService';
import type { ServiceContext } from '@/services/serviceContext';

import { InsufficientStorageError } from './decryptContainer';

interface PlaybackFailure {
  track: Track;
  cause: unknown;
}

function describeFailure({ track, cause }: PlaybackFailure): string {
  if (cause instanceof InsufficientStorageError)
    return `Not enough storage to play “${track.title}”`;
  if (cause instanceof ContainerFormatError)
    return `“${track.title}” is damaged. Download it again`;
  return `Can't play “${track.title}”`;
}

/** Tells the user why a track does not play, and makes a damaged download downloadable again. */
export function reportPlaybackFailure(
  { snackbarStore }: ServiceContext,
  downloadService: DownloadService,
  failure: PlaybackFailure,
): void {
  snackbarStore.getState().showSnackbar({ kind: 'error', text: describeFailure(failure) });
  if (failure.cause instanceof ContainerFormatError) {
    void downloadService.reportCorruptDownload(failure.track.id);
  }
}

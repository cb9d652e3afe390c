import { useState } from 'react';

import { ConfirmationSheet } from '@/components/ui/ConfirmationSheet';
import { formatCount } from '@/core/format/formatCount';
import { getNewTrackIds } from '@/core/playlists/entryEdits';
import type { PlaylistEntry } from '@/core/playlists/playlist';

interface AddRequest {
  entries: readonly PlaylistEntry[];
  trackIds: readonly string[];
  onAdd: (trackIds: readonly string[]) => void;
}

interface PendingRequest extends AddRequest {
  newTrackIds: readonly string[];
}

function describeDuplicates({ trackIds, newTrackIds }: PendingRequest): string {
  if (trackIds.length === 1) return 'This track is already in the playlist.';
  if (newTrackIds.length === 0) return 'These tracks are already in the playlist.';
  const duplicateCount = trackIds.length - newTrackIds.length;
  return `${formatCount(duplicateCount, 'track')} ${duplicateCount === 1 ? 'is' : 'are'} already in the playlist.`;
}

/** `requestAdd` calls `onAdd` at once, unless `entries` hold one of the tracks: then `sheet` asks. */
export function useDuplicateConfirmation() {
  const [pendingRequest, setPendingRequest] = useState<PendingRequest>();

  function requestAdd(request: AddRequest) {
    const newTrackIds = getNewTrackIds(request.entries, request.trackIds);
    if (newTrackIds.length === request.trackIds.length) request.onAdd(newTrackIds);
    else setPendingRequest({ ...request, newTrackIds });
  }

  const sheet = pendingRequest && (
    <ConfirmationSheet
      visible
      title="Already added"
      message={describeDuplicates(pendingRequest)}
      confirmLabel="Add anyway"
      confirmVariant="filled"
      onConfirm={() => pendingRequest.onAdd(pendingRequest.trackIds)}
      secondaryAction={
        pendingRequest.newTrackIds.length > 0
          ? {
              label: 'Skip duplicates',
              onPress: () => pendingRequest.onAdd(pendingRequest.newTrackIds),
            }
          : undefined
      }
      onClose={() => setPendingRequest(undefined)}
    />
  );

  return { requestAdd, sheet };
}

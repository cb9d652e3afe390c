import { useCallback } from 'react';

import { getTrackTitle } from '@/components/player/getTrackTitle';
import { insertTrack, removeEntries, type EntriesEdit } from '@/core/playlists/entryEdits';
import type { PlaylistEntry } from '@/core/playlists/playlist';
import { useServices } from '@/hooks/useServices';
import { useShowSnackbar } from '@/hooks/useShowSnackbar';

/** Returns a function that removes an entry through `editEntries`, and offers to undo it. */
export function useEntryRemoval(editEntries: (edit: EntriesEdit) => void) {
  const { libraryStore } = useServices();
  const showSnackbar = useShowSnackbar();

  return useCallback(
    (entry: PlaylistEntry, index: number) => {
      const track = libraryStore.getState().tracksById.get(entry.trackId);
      const undo = () => editEntries((entries) => insertTrack(entries, entry.trackId, index));
      editEntries((entries) => removeEntries(entries, [entry]));
      showSnackbar({
        kind: 'success',
        text: `Removed “${getTrackTitle(track)}”`,
        action: { label: 'Undo', onPress: undo },
      });
    },
    [editEntries, libraryStore, showSnackbar],
  );
}

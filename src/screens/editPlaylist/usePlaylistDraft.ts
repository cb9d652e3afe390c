import { useCallback, useEffect, useState } from 'react';

import { useEntryRemoval } from '@/components/playlists/useEntryRemoval';
import {
  appendTracks,
  getTrackIds,
  hasSameTrackOrder,
  moveEntry,
  removeEntries,
} from '@/core/playlists/entryEdits';
import type { Playlist } from '@/core/playlists/playlist';
import { useServices } from '@/hooks/useServices';

export type PlaylistDraft = ReturnType<typeof usePlaylistDraft>;

/** An Undo applies either to the saved playlist or to the draft, so none outlives the switch. */
function useUndoScope() {
  const { snackbarStore } = useServices();
  useEffect(() => {
    function dismissUndo() {
      const { message, dismissSnackbar } = snackbarStore.getState();
      if (message?.action) dismissSnackbar();
    }
    dismissUndo();
    return dismissUndo;
  }, [snackbarStore]);
}

/** An editable copy of `playlist`, which only `saveChanges` writes back. */
export function usePlaylistDraft(playlist: Playlist) {
  const { editEntries, renamePlaylist } = useServices().playlistStore.getState();
  const [original] = useState(playlist);
  const [name, setName] = useState(original.name);
  const [entries, setEntries] = useState(original.entries);
  const hasChanges = name.trim() !== original.name || !hasSameTrackOrder(entries, original.entries);
  useUndoScope();

  function saveChanges() {
    if (!hasChanges) return;
    renamePlaylist(playlist.id, name);
    editEntries(playlist.id, (savedEntries) => {
      // A tablet's player pane can add tracks to the playlist while its draft is open.
      const entriesAddedElsewhere = removeEntries(savedEntries, original.entries);
      return appendTracks(entries, getTrackIds(entriesAddedElsewhere));
    });
  }

  return {
    name,
    entries,
    hasChanges,
    setName,
    saveChanges,
    addTracks: (trackIds: readonly string[]) =>
      setEntries((current) => appendTracks(current, trackIds)),
    removeEntry: useEntryRemoval(setEntries),
    moveEntry: useCallback(
      (fromIndex: number, toIndex: number) =>
        setEntries((current) => moveEntry(current, fromIndex, toIndex)),
      [],
    ),
  };
}

import { createEntries, removeEntries } from '@/core/playlists/entryEdits';
import type { ServiceContext } from '@/services/serviceContext';
import { persistedPlayHistory } from '@/stores/playHistoryStore';
import { persistedPlaylists } from '@/stores/playlistStore';

export function createPlaylistService(context: ServiceContext) {
  const { persistence, playHistoryStore, playlistStore, snackbarStore } = context;
  const { editEntries } = playlistStore.getState();

  return {
    /** The playlists and the history can be large, so the first screen waits for neither. */
    start(): void {
      void persistence.persistRecords(playlistStore, persistedPlaylists);
      void persistence
        .persistRecords(playHistoryStore, persistedPlayHistory)
        .then(playHistoryStore.getState().finishLoading);
    },

    /** Appends the tracks and offers to undo it. */
    addTracks(playlistId: string, trackIds: readonly string[]): void {
      const playlist = playlistStore.getState().playlists.get(playlistId);
      if (!playlist) return;

      const newEntries = createEntries(playlist.entries, trackIds);
      const undo = () => editEntries(playlistId, (entries) => removeEntries(entries, newEntries));
      editEntries(playlistId, (entries) => entries.concat(newEntries));
      snackbarStore.getState().showSnackbar({
        kind: 'success',
        text: `Added to ${playlist.name}`,
        action: { label: 'Undo', onPress: undo },
      });
    },
  };
}

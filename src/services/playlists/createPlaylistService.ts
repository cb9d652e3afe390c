import { createEntries } from '@/core/library/trackEntry';
import { removeEntries } from '@/core/playlists/entryEdits';
import type { ServiceContext } from '@/services/serviceContext';
import { persistedPlayHistory } from '@/stores/playHistoryStore';
import { persistedPlaylists } from '@/stores/playlistStore';

export function createPlaylistService(context: ServiceContext) {
  const { persistence, playHistoryStore, playlistStore, snackbarStore } = context;
  const { editEntries } = playlistStore.getState();

  async function loadPlaylists(): Promise<void> {
    if (playlistStore.getState().isLoaded) return;
    await persistence.persistRecords(playlistStore, persistedPlaylists);
  }

  async function loadPlayHistory(): Promise<void> {
    if (playHistoryStore.getState().isLoaded) return;
    const isLoaded = await persistence.persistRecords(playHistoryStore, persistedPlayHistory);
    if (isLoaded) playHistoryStore.getState().finishLoading();
  }

  /** Call it again only after `hasLoadFailed`. */
  async function loadSavedState(): Promise<void> {
    playlistStore.setState({ hasLoadFailed: false });
    await loadPlaylists();
    await loadPlayHistory();
    const isLoaded = playlistStore.getState().isLoaded && playHistoryStore.getState().isLoaded;
    if (!isLoaded) playlistStore.setState({ hasLoadFailed: true });
  }

  return {
    /** The playlists and the history can be large, so the first screen waits for neither. */
    start: (): void => void loadSavedState(),
    loadSavedState,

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

import { useStore } from 'zustand';

import { AddToPlaylistSheet } from '@/components/playlists/AddToPlaylistSheet';
import { useServices } from '@/hooks/useServices';
import { ThemeProvider } from '@/theme/ThemeProvider';

import { QueueSheet } from './queue/QueueSheet';

/** Mounted apart from the player's layouts, so that a rotation keeps a half-typed playlist name. */
export function PlayerSheets() {
  const { playerSheet, setPlayerSheet } = useStore(useServices().playerViewStore);
  const closeSheet = () => setPlayerSheet(undefined);

  return (
    <ThemeProvider colorScheme="dark">
      {playerSheet?.kind === 'queue' && <QueueSheet onClose={closeSheet} />}
      {playerSheet?.kind === 'addToPlaylist' && (
        <AddToPlaylistSheet trackIds={playerSheet.trackIds} onClose={closeSheet} />
      )}
    </ThemeProvider>
  );
}

import { useState } from 'react';
import { useStore } from 'zustand';

import { ModalSheet } from '@/components/ui/ModalSheet';
import { ScreenList } from '@/components/ui/ScreenList';
import type { Playlist } from '@/core/playlists/playlist';
import { useServices } from '@/hooks/useServices';
import { selectSortedPlaylists } from '@/stores/playlistStore';

import { CreatePlaylistSheet } from './CreatePlaylistSheet';
import { NewPlaylistRow } from './NewPlaylistRow';
import { PlaylistRow } from './PlaylistRow';
import { useDuplicateConfirmation } from './useDuplicateConfirmation';

const HEIGHT_RATIO = 0.56;

interface PlaylistChooserProps {
  onCreatePress: () => void;
  onSelect: (playlist: Playlist) => void;
}

function PlaylistChooser({ onCreatePress, onSelect }: PlaylistChooserProps) {
  const playlists = useStore(useServices().playlistStore, selectSortedPlaylists);
  return (
    <ScreenList
      ListHeaderComponent={<NewPlaylistRow onPress={onCreatePress} />}
      data={playlists}
      keyExtractor={(playlist) => playlist.id}
      renderItem={({ item }) => <PlaylistRow playlist={item} onPress={() => onSelect(item)} />}
    />
  );
}

interface AddToPlaylistSheetProps {
  trackIds: readonly string[];
  onClose: () => void;
}

/** It is open while mounted. */
export function AddToPlaylistSheet({ trackIds, onClose }: AddToPlaylistSheetProps) {
  const { playlistService } = useServices();
  const duplicateConfirmation = useDuplicateConfirmation();
  const [isCreating, setIsCreating] = useState(false);

  function selectPlaylist({ id, entries }: Playlist) {
    duplicateConfirmation.requestAdd({
      entries,
      trackIds,
      onAdd(confirmedTrackIds) {
        playlistService.addTracks(id, confirmedTrackIds);
        onClose();
      },
    });
  }

  if (isCreating) return <CreatePlaylistSheet trackIds={trackIds} onClose={onClose} />;
  if (duplicateConfirmation.sheet) return duplicateConfirmation.sheet;
  return (
    <ModalSheet visible title="Add to playlist" heightRatio={HEIGHT_RATIO} onClose={onClose}>
      <PlaylistChooser onCreatePress={() => setIsCreating(true)} onSelect={selectPlaylist} />
    </ModalSheet>
  );
}

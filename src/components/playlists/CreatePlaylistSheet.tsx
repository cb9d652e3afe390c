import { useState } from 'react';
import { StyleSheet, View } from 'react-native';
import { useStore } from 'zustand';

import { ModalSheet } from '@/components/ui/ModalSheet';
import { RoundedButton } from '@/components/ui/RoundedButton';
import type { Playlist } from '@/core/playlists/playlist';
import { isValidName } from '@/core/playlists/playlistName';
import { useServices } from '@/hooks/useServices';
import { useShowSnackbar } from '@/hooks/useShowSnackbar';
import { spacing } from '@/theme/dimensions';
import { layoutStyles } from '@/theme/layoutStyles';

import { PlaylistNameField } from './PlaylistNameField';

interface CreatePlaylistSheetProps {
  trackIds?: readonly string[];
  onClose: () => void;
  /** Called after `onClose`. */
  onCreated?: (playlist: Playlist) => void;
}

function CreatePlaylistForm({ trackIds, onClose, onCreated }: CreatePlaylistSheetProps) {
  const { playlistStore } = useServices();
  const showSnackbar = useShowSnackbar();
  const [name, setName] = useState('');
  const canCreate = useStore(playlistStore, (state) => state.isLoaded) && isValidName(name);

  function createPlaylist() {
    const playlist = playlistStore.getState().createPlaylist(name, trackIds);
    if (trackIds) showSnackbar({ kind: 'success', text: `Added to ${playlist.name}` });
    onClose();
    onCreated?.(playlist);
  }

  return (
    <View style={styles.form}>
      <PlaylistNameField
        autoFocus
        value={name}
        onChangeText={setName}
        onSubmitEditing={canCreate ? createPlaylist : undefined}
      />
      <View style={styles.buttons}>
        <RoundedButton
          label="Cancel"
          variant="outlined"
          onPress={onClose}
          style={layoutStyles.fill}
        />
        <RoundedButton
          label="Create"
          disabled={!canCreate}
          onPress={createPlaylist}
          style={layoutStyles.fill}
        />
      </View>
    </View>
  );
}

/** It is open while mounted. */
export function CreatePlaylistSheet(props: CreatePlaylistSheetProps) {
  return (
    <ModalSheet visible title="New playlist" onClose={props.onClose}>
      <CreatePlaylistForm {...props} />
    </ModalSheet>
  );
}

const styles = StyleSheet.create({
  form: { gap: spacing[20], paddingHorizontal: spacing.screenMargin, paddingVertical: spacing[8] },
  buttons: { flexDirection: 'row', gap: spacing[10] },
});

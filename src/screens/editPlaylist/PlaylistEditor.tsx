import { StackActions } from '@react-navigation/native';
import { useState } from 'react';
import { StyleSheet, View } from 'react-native';

import { DeletePlaylistSheet } from '@/components/playlists/DeletePlaylistSheet';
import { TrackPickerSheet } from '@/components/playlists/TrackPickerSheet';
import { ReorderableTrackList } from '@/components/reorder/ReorderableTrackList';
import { RoundedButton } from '@/components/ui/RoundedButton';
import { Screen } from '@/components/ui/Screen';
import { TopAppBar } from '@/components/ui/TopAppBar';
import type { Playlist } from '@/core/playlists/playlist';
import { isValidName } from '@/core/playlists/playlistName';
import { useAppNavigation } from '@/hooks/useAppNavigation';
import { spacing } from '@/theme/dimensions';

import { DraftHeader } from './DraftHeader';
import { useDiscardConfirmation } from './useDiscardConfirmation';
import { usePlaylistDraft } from './usePlaylistDraft';

/** This screen and the detail screen below it. */
const PLAYLIST_SCREEN_COUNT = 2;

export function PlaylistEditor({ playlist }: { playlist: Playlist }) {
  const navigation = useAppNavigation();
  const draft = usePlaylistDraft(playlist);
  const { leaveScreen, sheet: discardSheet } = useDiscardConfirmation(draft.hasChanges);
  const [openSheet, setOpenSheet] = useState<'picker' | 'deletion'>();
  const closeSheet = () => setOpenSheet(undefined);

  function saveAndLeave() {
    draft.saveChanges();
    leaveScreen(StackActions.pop());
  }

  return (
    <Screen>
      <TopAppBar
        title="Edit playlist"
        leading={
          <View style={styles.cancelButton}>
            <RoundedButton
              label="Cancel"
              variant="plain"
              size="small"
              onPress={navigation.goBack}
            />
          </View>
        }
        actions={
          <View style={styles.doneButton}>
            <RoundedButton
              label="Done"
              size="small"
              disabled={!isValidName(draft.name)}
              onPress={saveAndLeave}
            />
          </View>
        }
      />
      <ReorderableTrackList
        entries={draft.entries}
        removeButtonPosition="leading"
        onMove={draft.moveEntry}
        onRemove={draft.removeEntry}
        ListHeaderComponent={
          <DraftHeader
            draft={draft}
            onAddPress={() => setOpenSheet('picker')}
            onDeletePress={() => setOpenSheet('deletion')}
          />
        }
      />
      {openSheet === 'picker' && (
        <TrackPickerSheet entries={draft.entries} onAdd={draft.addTracks} onClose={closeSheet} />
      )}
      {openSheet === 'deletion' && (
        <DeletePlaylistSheet
          playlist={playlist}
          onClose={closeSheet}
          onDeleted={() => leaveScreen(StackActions.pop(PLAYLIST_SCREEN_COUNT))}
        />
      )}
      {discardSheet}
    </Screen>
  );
}

const styles = StyleSheet.create({
  cancelButton: { marginLeft: -spacing[4] },
  doneButton: { paddingRight: spacing[10] },
});

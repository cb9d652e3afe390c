import X from 'lucide-react-native/icons/x';
import { StyleSheet, View } from 'react-native';
import { useStore } from 'zustand';

import { AppText } from '@/components/ui/AppText';
import { IconButton } from '@/components/ui/IconButton';
import { ModalSheet } from '@/components/ui/ModalSheet';
import { SkeletonList } from '@/components/ui/SkeletonList';
import type { PlaylistEntry } from '@/core/playlists/playlist';
import { useAppNavigation } from '@/hooks/useAppNavigation';
import { useServices } from '@/hooks/useServices';
import { sizes, spacing } from '@/theme/dimensions';
import { layoutStyles } from '@/theme/layoutStyles';

import { NoSongsToAdd } from './NoSongsToAdd';
import { TrackPicker } from './TrackPicker';
import { useDuplicateConfirmation } from './useDuplicateConfirmation';
import { useTrackSelection } from './useTrackSelection';

const TITLE = 'Add tracks';
const HEIGHT_RATIO = 0.9;
const CLOSE_BUTTON_SIZE = 36;

interface TrackPickerSheetProps {
  /** The entries that the playlist, or its draft, already has. */
  entries: readonly PlaylistEntry[];
  /** Called after `onClose`. */
  onAdd: (trackIds: readonly string[]) => void;
  onClose: () => void;
}

/** It is open while mounted. */
export function TrackPickerSheet({ entries, onAdd, onClose }: TrackPickerSheetProps) {
  const { libraryStore } = useServices();
  const navigation = useAppNavigation();
  const songs = useStore(libraryStore, (state) => state.songs);
  const isLoaded = useStore(libraryStore, (state) => state.isLoaded);
  const selection = useTrackSelection();
  const { requestAdd, sheet: duplicateSheet } = useDuplicateConfirmation();

  function addTracks(trackIds: readonly string[]) {
    onClose();
    onAdd(trackIds);
  }

  function openPurchases() {
    onClose();
    navigation.navigate('Purchases');
  }

  function renderContent() {
    if (!isLoaded) return <SkeletonList />;
    if (songs.length === 0) return <NoSongsToAdd onPurchasesPress={openPurchases} />;
    return (
      <TrackPicker
        songs={songs}
        entries={entries}
        selection={selection}
        onSubmit={(trackIds) => requestAdd({ entries, trackIds, onAdd: addTracks })}
      />
    );
  }

  const header = (
    <View style={styles.header}>
      <AppText role="heading" variant="headlineSmall" style={layoutStyles.fill}>
        {TITLE}
      </AppText>
      <IconButton
        icon={X}
        label="Close"
        variant="neutral"
        size={CLOSE_BUTTON_SIZE}
        iconSize={sizes.iconSmall}
        onPress={onClose}
      />
    </View>
  );

  if (duplicateSheet) return duplicateSheet;
  return (
    <ModalSheet visible title={TITLE} header={header} heightRatio={HEIGHT_RATIO} onClose={onClose}>
      {renderContent()}
    </ModalSheet>
  );
}

const styles = StyleSheet.create({
  header: {
    flexDirection: 'row',
    alignItems: 'center',
    paddingHorizontal: spacing.screenMargin,
    paddingTop: spacing[4],
    paddingBottom: spacing[8],
  },
});

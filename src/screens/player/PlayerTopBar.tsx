import ChevronDown from 'lucide-react-native/icons/chevron-down';
import { StyleSheet, View } from 'react-native';
import { useSafeAreaInsets } from 'react-native-safe-area-context';
import { useStore } from 'zustand';

import { CurrentTrackCaption } from '@/components/player/CurrentTrackCaption';
import { IconButton } from '@/components/ui/IconButton';
import { useServices } from '@/hooks/useServices';
import { useSetPlayerView } from '@/hooks/useSetPlayerView';
import { sizes, spacing } from '@/theme/dimensions';

import { DragToCloseArea } from './DragToCloseArea';
import { PlayerMenuButtons } from './menu/PlayerMenuButtons';
import { QueueSourceTitle } from './QueueSourceTitle';

const CLOSE_ICON_SIZE = 26;

/** With `showsTrack`, the current track replaces the name of the list that it plays from. */
export function PlayerTopBar({ showsTrack = false }: { showsTrack?: boolean }) {
  const insets = useSafeAreaInsets();
  const setPlayerView = useSetPlayerView();
  const hasSleepTimer = useStore(
    useServices().playbackStore,
    (state) => state.sleepTimer !== undefined,
  );

  return (
    <DragToCloseArea style={[styles.container, { paddingTop: insets.top }]}>
      <View style={styles.bar}>
        <IconButton
          icon={ChevronDown}
          iconSize={CLOSE_ICON_SIZE}
          label="Close player"
          onPress={() => setPlayerView('closed')}
        />
        <View style={[styles.title, hasSleepTimer && !showsTrack && styles.sleepTimerOffset]}>
          {showsTrack ? (
            <CurrentTrackCaption subtitleColor="playerContentSecondary" />
          ) : (
            <QueueSourceTitle />
          )}
        </View>
        <PlayerMenuButtons />
      </View>
    </DragToCloseArea>
  );
}

const styles = StyleSheet.create({
  container: { zIndex: 1 },
  bar: {
    flexDirection: 'row',
    alignItems: 'center',
    height: sizes.appBar,
    paddingHorizontal: spacing[12],
  },
  title: { flex: 1, paddingHorizontal: spacing[6] },
  // Keeps the title centered beside the sleep timer's button.
  sleepTimerOffset: { marginLeft: sizes.touchTarget },
});

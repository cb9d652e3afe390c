import ChevronDown from 'lucide-react-native/icons/chevron-down';
import { StyleSheet, View } from 'react-native';
import { useSafeAreaInsets } from 'react-native-safe-area-context';

import { CurrentTrackCaption } from '@/components/player/CurrentTrackCaption';
import { IconButton } from '@/components/ui/IconButton';
import { useSetPlayerView } from '@/hooks/useSetPlayerView';
import { sizes, spacing } from '@/theme/dimensions';

import { DragToCloseArea } from './DragToCloseArea';
import { PlayerMenuButtons } from './menu/PlayerMenuButtons';
import { QueueSourceTitle } from './QueueSourceTitle';

const CLOSE_ICON_SIZE = 26;
const MAX_ACTION_COUNT = 2;

/** With `showsTrack`, the current track replaces the name of the list that it plays from. */
export function PlayerTopBar({ showsTrack = false }: { showsTrack?: boolean }) {
  const insets = useSafeAreaInsets();
  const setPlayerView = useSetPlayerView();

  return (
    <DragToCloseArea style={{ paddingTop: insets.top }}>
      <View style={styles.bar}>
        <View style={!showsTrack && styles.symmetricSide}>
          <IconButton
            icon={ChevronDown}
            iconSize={CLOSE_ICON_SIZE}
            label="Close player"
            onPress={() => setPlayerView('closed')}
            style={styles.closeButton}
          />
        </View>
        <View style={styles.title}>
          {showsTrack ? (
            <CurrentTrackCaption subtitleColor="playerContentSecondary" />
          ) : (
            <QueueSourceTitle />
          )}
        </View>
        <View style={[styles.actions, !showsTrack && styles.symmetricSide]}>
          <PlayerMenuButtons />
        </View>
      </View>
    </DragToCloseArea>
  );
}

const styles = StyleSheet.create({
  bar: {
    flexDirection: 'row',
    alignItems: 'center',
    height: sizes.appBar,
    paddingHorizontal: spacing[12],
  },
  symmetricSide: { width: sizes.touchTarget * MAX_ACTION_COUNT },
  closeButton: { alignSelf: 'flex-start' },
  title: { flex: 1, paddingHorizontal: spacing[6] },
  actions: { flexDirection: 'row', justifyContent: 'flex-end' },
});

import Lock from 'lucide-react-native/icons/lock';
import { memo } from 'react';
import { StyleSheet, View } from 'react-native';
import { useStore } from 'zustand';

import { TrackDownloadControl } from '@/components/downloads/TrackDownloadControl';
import { useDownloadAction } from '@/components/downloads/useDownloadAction';
import { CurrentTrackIndicator } from '@/components/tracks/CurrentTrackIndicator';
import { describeItem } from '@/components/tracks/trackLabels';
import { TrackMenuButton } from '@/components/tracks/TrackMenuButton';
import { AppText } from '@/components/ui/AppText';
import { Divider } from '@/components/ui/Divider';
import { Icon } from '@/components/ui/Icon';
import { PressableRow } from '@/components/ui/PressableRow';
import { formatClockTime } from '@/core/format/formatDuration';
import type { Album } from '@/core/library/albums';
import { getNameKey } from '@/core/library/getNameKey';
import { hasLocalFile, isPlayable, type Track } from '@/core/library/track';
import { useAppNavigation } from '@/hooks/useAppNavigation';
import { useAvailability } from '@/hooks/useAvailability';
import { useIsCurrentTrack } from '@/hooks/useIsCurrentTrack';
import { useServices } from '@/hooks/useServices';
import { selectNeedsReplacement } from '@/stores/transferStore';
import { sizes, spacing } from '@/theme/dimensions';
import { layoutStyles } from '@/theme/layoutStyles';

const ROW_HEIGHT = 52;
const NUMBER_WIDTH = 24;

interface AlbumTrackRowProps {
  track: Track;
  album: Album;
  hasDivider: boolean;
  onPlay: (track: Track) => void;
  onMenuPress: (track: Track) => void;
}

function TrackNumber({ track, isCurrent }: { track: Track; isCurrent: boolean }) {
  if (track.availability === 'locked') {
    return <Icon icon={Lock} size={sizes.iconInline} color="contentSecondary" />;
  }
  if (isCurrent) return <CurrentTrackIndicator />;
  return (
    <AppText variant="bodySmall" color="contentSecondary" tabular>
      {track.trackNumber || '–'}
    </AppText>
  );
}

export const AlbumTrackRow = memo(function AlbumTrackRow({
  track,
  album,
  hasDivider,
  onPlay,
  onMenuPress,
}: AlbumTrackRowProps) {
  const navigation = useAppNavigation();
  const { authStore, transferStore } = useServices();
  const isSignedOut = useStore(authStore, (state) => state.member === undefined);
  const isCurrent = useIsCurrentTrack(track.id);
  // A store album's id is its product id.
  const downloadAvailability = useAvailability(album.id);
  const target = { productId: album.id, trackId: track.id };
  const runDownloadAction = useDownloadAction(target);
  const needsReplacement = useStore(transferStore, (state) =>
    selectNeedsReplacement(state, target),
  );
  const titleColor = isPlayable(track) ? 'contentPrimary' : 'contentSecondary';

  function handlePress() {
    if (track.availability === 'playable') onPlay(track);
    else if (isSignedOut) navigation.navigate('SignIn');
    else runDownloadAction({ kind: downloadAvailability });
  }

  const hasMenuButton = hasLocalFile(track) && (isSignedOut || !needsReplacement);
  const control = hasMenuButton ? (
    <TrackMenuButton title={track.title} onPress={() => onMenuPress(track)} />
  ) : (
    <TrackDownloadControl trackId={track.id} />
  );

  return (
    <>
      {hasDivider && <Divider style={styles.divider} />}
      <PressableRow
        aria-label={describeItem(track.title, track.artistName, track)}
        aria-selected={isCurrent}
        minHeight={ROW_HEIGHT}
        onPress={handlePress}
        onLongPress={() => onMenuPress(track)}
        trailing={control}
      >
        <View style={styles.number}>
          <TrackNumber track={track} isCurrent={isCurrent} />
        </View>
        <View style={layoutStyles.fill}>
          <AppText
            variant="titleSmall"
            color={isCurrent ? 'accentContent' : titleColor}
            numberOfLines={1}
          >
            {track.title}
          </AppText>
          {getNameKey(track.artistName) !== getNameKey(album.artistName) && (
            <AppText variant="bodySmall" color="contentSecondary" numberOfLines={1}>
              {track.artistName}
            </AppText>
          )}
        </View>
        <AppText variant="bodySmall" color="contentSecondary" tabular>
          {formatClockTime(track.durationMs)}
        </AppText>
      </PressableRow>
    </>
  );
});

const styles = StyleSheet.create({
  number: { minWidth: NUMBER_WIDTH, alignItems: 'center' },
  divider: {
    marginLeft: spacing.screenMargin + NUMBER_WIDTH + spacing[12],
    marginRight: spacing.screenMargin,
  },
});

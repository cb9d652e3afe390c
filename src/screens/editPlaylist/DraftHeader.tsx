import Plus from 'lucide-react-native/icons/plus';
import Trash from 'lucide-react-native/icons/trash';
import { StyleSheet, View } from 'react-native';

import { PlaylistNameField } from '@/components/playlists/PlaylistNameField';
import { AppText } from '@/components/ui/AppText';
import { ArtworkMosaic } from '@/components/ui/ArtworkMosaic';
import { IconContainer } from '@/components/ui/IconContainer';
import { PressableRow } from '@/components/ui/PressableRow';
import { RoundedButton } from '@/components/ui/RoundedButton';
import { getNameLength } from '@/core/playlists/playlistName';
import { usePlaylistContents } from '@/hooks/usePlaylistContents';
import { sizes, spacing } from '@/theme/dimensions';
import { useWindowLayout } from '@/theme/useWindowLayout';

import type { PlaylistDraft } from './usePlaylistDraft';

const MOSAIC_SIZE = 128;
const NARROW_MOSAIC_SIZE = 104;

interface DraftHeaderProps {
  draft: PlaylistDraft;
  onAddPress: () => void;
  onDeletePress: () => void;
}

export function DraftHeader({ draft, onAddPress, onDeletePress }: DraftHeaderProps) {
  const { hasLargeText, isNarrow } = useWindowLayout();
  const { artworkUris, summaryText } = usePlaylistContents(draft.entries);

  return (
    <>
      <View style={[styles.details, !hasLargeText && styles.detailsRow]}>
        <ArtworkMosaic
          uris={artworkUris}
          size={isNarrow ? NARROW_MOSAIC_SIZE : MOSAIC_SIZE}
          radius="large"
        />
        <View style={styles.controls}>
          <PlaylistNameField
            value={draft.name}
            onChangeText={draft.setName}
            error={getNameLength(draft.name) === 0 ? 'Enter a name' : undefined}
          />
          <RoundedButton
            label="Delete playlist"
            icon={Trash}
            variant="destructive"
            size="small"
            onPress={onDeletePress}
            style={styles.deleteButton}
          />
        </View>
      </View>
      <PressableRow aria-label={`Add tracks, ${summaryText}`} onPress={onAddPress}>
        <IconContainer
          icon={Plus}
          size={sizes.trackCover}
          iconSize={sizes.iconBar}
          radius="small"
        />
        <View style={styles.texts}>
          <AppText variant="titleSmall" color="accentContent">
            Add tracks
          </AppText>
          <AppText variant="bodySmall" color="contentSecondary">
            {summaryText}
          </AppText>
        </View>
      </PressableRow>
    </>
  );
}

const styles = StyleSheet.create({
  details: {
    gap: spacing[16],
    paddingHorizontal: spacing.screenMargin,
    paddingTop: spacing[8],
    paddingBottom: spacing[16],
  },
  detailsRow: { flexDirection: 'row' },
  controls: { flexGrow: 1, flexShrink: 1, gap: spacing[12], paddingTop: spacing[4] },
  deleteButton: { alignSelf: 'flex-start' },
  texts: { flex: 1, gap: spacing[2] },
});

import { memo } from 'react';
import { StyleSheet, View } from 'react-native';

import { SourceLine } from '@/components/tracks/SourceLine';
import { describeItem } from '@/components/tracks/trackLabels';
import { AppText } from '@/components/ui/AppText';
import { Artwork } from '@/components/ui/Artwork';
import { PressableScale } from '@/components/ui/PressableScale';
import type { Album } from '@/core/library/albums';
import { useAppNavigation } from '@/hooks/useAppNavigation';
import { spacing } from '@/theme/dimensions';

import { gridStyles } from './albumGrid';

export const AlbumCard = memo(function AlbumCard({ album }: { album: Album }) {
  const navigation = useAppNavigation();
  const { title, artistName, primaryTrack } = album;

  return (
    <PressableScale
      aria-label={describeItem(title, artistName, primaryTrack)}
      onPress={() => navigation.navigate('Album', { albumId: album.id })}
      style={gridStyles.cell}
    >
      <Artwork uri={primaryTrack.artworkUri} size="fill" radius="large" />
      <View style={styles.texts}>
        <AppText variant="titleSmall" numberOfLines={1}>
          {title}
        </AppText>
        <SourceLine track={primaryTrack} text={artistName} />
      </View>
    </PressableScale>
  );
});

const styles = StyleSheet.create({
  texts: { gap: spacing[2] },
});

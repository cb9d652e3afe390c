import { StyleSheet, View } from 'react-native';

import { Artwork } from '@/components/ui/Artwork';
import { useCurrentTrack } from '@/hooks/useCurrentTrack';
import type { ColorToken } from '@/theme/colors';
import { spacing } from '@/theme/dimensions';
import { layoutStyles } from '@/theme/layoutStyles';

import { BarText } from './BarText';
import { getTrackTitle } from './getTrackTitle';

const COVER_SIZE = 44;

interface CurrentTrackCaptionProps {
  /** Replaces the artist's name. */
  subtitle?: string;
  subtitleColor: ColorToken;
}

/** The current track's cover, title and artist, sized for a bar. */
export function CurrentTrackCaption({ subtitle, subtitleColor }: CurrentTrackCaptionProps) {
  const track = useCurrentTrack();
  return (
    <View style={styles.row}>
      <Artwork
        uri={track?.thumbnailUri}
        size={COVER_SIZE}
        radius="medium"
        dimmed={track?.availability !== 'playable'}
      />
      <View style={layoutStyles.fill}>
        <BarText variant="titleSmall">{getTrackTitle(track)}</BarText>
        <BarText variant="bodySmall" color={subtitleColor}>
          {subtitle ?? track?.artistName}
        </BarText>
      </View>
    </View>
  );
}

const styles = StyleSheet.create({
  row: { flexDirection: 'row', alignItems: 'center', gap: spacing[10] },
});

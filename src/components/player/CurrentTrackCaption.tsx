import { StyleSheet, View } from 'react-native';

import { AppText } from '@/components/ui/AppText';
import { Artwork } from '@/components/ui/Artwork';
import { useCurrentTrack } from '@/hooks/useCurrentTrack';
import type { ColorToken } from '@/theme/colors';
import { spacing } from '@/theme/dimensions';
import { layoutStyles } from '@/theme/layoutStyles';
import { BAR_MAX_FONT_SCALE } from '@/theme/typography';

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
        <AppText variant="titleSmall" numberOfLines={1} maxFontSizeMultiplier={BAR_MAX_FONT_SCALE}>
          {getTrackTitle(track)}
        </AppText>
        <AppText
          variant="bodySmall"
          color={subtitleColor}
          numberOfLines={1}
          maxFontSizeMultiplier={BAR_MAX_FONT_SCALE}
        >
          {subtitle ?? track?.artistName}
        </AppText>
      </View>
    </View>
  );
}

const styles = StyleSheet.create({
  row: { flexDirection: 'row', alignItems: 'center', gap: spacing[10] },
});

import MicVocal from 'lucide-react-native/icons/mic-vocal';
import { StyleSheet, View } from 'react-native';

import { AppText } from '@/components/ui/AppText';
import { BlurredBackdrop } from '@/components/ui/BlurredBackdrop';
import { Icon } from '@/components/ui/Icon';
import { applyOpacity } from '@/core/color/hexColor';
import { usePlatform } from '@/hooks/usePlatform';
import { spacing } from '@/theme/dimensions';
import { layoutStyles } from '@/theme/layoutStyles';
import { BAR_MAX_FONT_SCALE } from '@/theme/typography';
import { useTheme } from '@/theme/useTheme';

const FALLBACK_ICON_SIZE = 72;
const STATUS_BAR_SCRIM_HEIGHT = 96;
const FADE_HEIGHT_ABOVE_NAME = 84;
const FADE_STOPS = { opacities: [0, 0.7, 1], locations: [0, 0.5, 0.92] };

interface ArtistHeroProps {
  name: string;
  summary: string;
  height: number;
  imageUri: string | undefined;
  /** Shows blurred while there is no image, as for a device artist or when offline. */
  coverUri: string | undefined;
}

export function ArtistHero({ name, summary, height, imageUri, coverUri }: ArtistHeroProps) {
  const { CachedImage, Gradient } = usePlatform().components;
  const { colors } = useTheme();

  return (
    <View style={[styles.hero, { height, backgroundColor: colors.accentContainer }]}>
      <View aria-hidden style={[StyleSheet.absoluteFill, layoutStyles.centerChildren]}>
        <Icon icon={MicVocal} size={FALLBACK_ICON_SIZE} color="accentContent" />
        {coverUri ? <BlurredBackdrop uri={coverUri} /> : null}
        {imageUri ? <CachedImage uri={imageUri} style={StyleSheet.absoluteFill} /> : null}
        <Gradient
          colors={[colors.scrim, applyOpacity(colors.videoBackground, 0)]}
          style={styles.scrim}
        />
      </View>
      <View style={styles.fade}>
        <Gradient
          colors={FADE_STOPS.opacities.map((opacity) =>
            applyOpacity(colors.screenBackground, opacity),
          )}
          locations={FADE_STOPS.locations}
          style={StyleSheet.absoluteFill}
        />
        <View style={[layoutStyles.contentColumn, styles.texts]}>
          <AppText
            role="heading"
            variant="displayLarge"
            numberOfLines={2}
            maxFontSizeMultiplier={BAR_MAX_FONT_SCALE}
          >
            {name}
          </AppText>
          <AppText
            variant="bodySmall"
            color="contentSecondary"
            maxFontSizeMultiplier={BAR_MAX_FONT_SCALE}
          >
            {summary}
          </AppText>
        </View>
      </View>
    </View>
  );
}

const styles = StyleSheet.create({
  hero: { justifyContent: 'flex-end', overflow: 'hidden' },
  scrim: { position: 'absolute', top: 0, left: 0, right: 0, height: STATUS_BAR_SCRIM_HEIGHT },
  fade: { paddingTop: FADE_HEIGHT_ABOVE_NAME },
  texts: {
    gap: spacing[2],
    paddingHorizontal: spacing.screenMargin,
    paddingBottom: spacing[12],
  },
});

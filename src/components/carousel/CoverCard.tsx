import { StyleSheet } from 'react-native';

import { AppText } from '@/components/ui/AppText';
import { Artwork } from '@/components/ui/Artwork';
import { PressableScale } from '@/components/ui/PressableScale';
import { spacing } from '@/theme/dimensions';
import { BAR_MAX_FONT_SCALE } from '@/theme/typography';
import { useWindowLayout } from '@/theme/useWindowLayout';

interface CoverCardProps {
  coverUri: string | undefined;
  coverSize: number;
  title: string;
  subtitle: string;
  /** `link` for a card that leaves the app. */
  role?: 'button' | 'link';
  onPress: () => void;
}

export function CoverCard({
  coverUri,
  coverSize,
  title,
  subtitle,
  role = 'button',
  onPress,
}: CoverCardProps) {
  const { hasLargeText } = useWindowLayout();
  const width = hasLargeText ? coverSize * BAR_MAX_FONT_SCALE : coverSize;

  return (
    <PressableScale
      role={role}
      aria-label={`${title}, ${subtitle}`}
      onPress={onPress}
      style={{ width }}
    >
      <Artwork uri={coverUri} size={width} radius="medium" />
      <AppText variant="labelLarge" numberOfLines={1} style={styles.title}>
        {title}
      </AppText>
      <AppText variant="labelMedium" color="contentSecondary" numberOfLines={1}>
        {subtitle}
      </AppText>
    </PressableScale>
  );
}

const styles = StyleSheet.create({
  title: { marginTop: spacing[8] },
});

import { StyleSheet } from 'react-native';

import { AppText } from '@/components/ui/AppText';
import { Artwork } from '@/components/ui/Artwork';
import { PressableScale } from '@/components/ui/PressableScale';
import { spacing } from '@/theme/dimensions';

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
  return (
    <PressableScale
      role={role}
      aria-label={`${title}, ${subtitle}`}
      onPress={onPress}
      style={{ width: coverSize }}
    >
      <Artwork uri={coverUri} size={coverSize} radius="medium" />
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

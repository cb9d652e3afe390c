import Maximize from 'lucide-react-native/icons/maximize';
import Minimize from 'lucide-react-native/icons/minimize';
import { StyleSheet, View } from 'react-native';

import { AppText } from '@/components/ui/AppText';
import { IconButton } from '@/components/ui/IconButton';
import type { Track } from '@/core/library/track';
import { spacing } from '@/theme/dimensions';
import { layoutStyles } from '@/theme/layoutStyles';

interface VideoHeadingProps {
  clip: Track;
  isFullScreen: boolean;
  onToggleFullScreen: () => void;
}

export function VideoHeading({ clip, isFullScreen, onToggleFullScreen }: VideoHeadingProps) {
  return (
    <View style={styles.row}>
      <View style={layoutStyles.fill}>
        <AppText
          role="heading"
          variant={isFullScreen ? 'titleLarge' : 'headlineSmall'}
          color="playerContentPrimary"
          numberOfLines={isFullScreen ? 1 : 2}
        >
          {clip.title}
        </AppText>
        <AppText color="playerContentSecondary" numberOfLines={1}>
          {clip.artistName}
        </AppText>
      </View>
      <IconButton
        icon={isFullScreen ? Minimize : Maximize}
        label={isFullScreen ? 'Exit full screen' : 'Full screen'}
        variant="player"
        onPress={onToggleFullScreen}
      />
    </View>
  );
}

const styles = StyleSheet.create({
  row: { flexDirection: 'row', alignItems: 'center', gap: spacing[12] },
});

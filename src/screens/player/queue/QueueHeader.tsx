import X from 'lucide-react-native/icons/x';
import { StyleSheet, View } from 'react-native';
import { useStore } from 'zustand';

import { BarText } from '@/components/player/BarText';
import { Badge } from '@/components/ui/Badge';
import { IconButton } from '@/components/ui/IconButton';
import { RoundedButton } from '@/components/ui/RoundedButton';
import { useServices } from '@/hooks/useServices';
import { sizes, spacing } from '@/theme/dimensions';
import { layoutStyles } from '@/theme/layoutStyles';

const CLOSE_BUTTON_SIZE = 36;

interface QueueHeaderProps {
  onSavePress: () => void;
  onClose: () => void;
}

export function QueueHeader({ onSavePress, onClose }: QueueHeaderProps) {
  const entryCount = useStore(useServices().queueStore, (state) => state.queue.entries.length);
  return (
    <View style={styles.header}>
      <View style={styles.title}>
        <BarText role="heading" variant="headlineSmall">
          Queue
        </BarText>
        <Badge label={entryCount.toLocaleString('en-US')} />
      </View>
      <RoundedButton label="Save as playlist" variant="tonal" size="small" onPress={onSavePress} />
      <IconButton
        icon={X}
        label="Close queue"
        variant="neutral"
        size={CLOSE_BUTTON_SIZE}
        iconSize={sizes.iconSmall}
        onPress={() => onClose()}
      />
    </View>
  );
}

const styles = StyleSheet.create({
  header: {
    ...layoutStyles.contentColumn,
    flexDirection: 'row',
    alignItems: 'center',
    gap: spacing[8],
    paddingHorizontal: spacing.screenMargin,
    paddingVertical: spacing[6],
  },
  title: {
    flex: 1,
    flexDirection: 'row',
    flexWrap: 'wrap',
    alignItems: 'center',
    columnGap: spacing[8],
  },
});

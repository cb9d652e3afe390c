import type { LucideIcon } from 'lucide-react-native';
import { View } from 'react-native';

import { useHapticCommand } from '@/components/player/useHapticCommand';
import { IconButton } from '@/components/ui/IconButton';
import { createThemedStyles } from '@/theme/createThemedStyles';

const DOT_SIZE = 4;

interface ModeButtonProps {
  icon: LucideIcon;
  /** Names the mode and its state. */
  label: string;
  isActive: boolean;
  onPress: () => void;
}

/** Shuffle or repeat. A dot marks the active state, so that it does not depend on color alone. */
export function ModeButton({ icon, label, isActive, onPress }: ModeButtonProps) {
  const styles = useStyles();
  const handlePress = useHapticCommand(onPress);

  return (
    <View style={styles.container}>
      {isActive && <View style={styles.dot} />}
      <IconButton
        icon={icon}
        label={label}
        color={isActive ? 'accentContent' : 'playerContentSecondary'}
        onPress={handlePress}
      />
    </View>
  );
}

const useStyles = createThemedStyles(({ colors, radii, spacing }) => ({
  container: { alignItems: 'center' },
  dot: {
    position: 'absolute',
    bottom: spacing[2],
    width: DOT_SIZE,
    height: DOT_SIZE,
    borderRadius: radii.full,
    backgroundColor: colors.accentContent,
  },
}));

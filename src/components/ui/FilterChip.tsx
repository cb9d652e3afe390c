import { StyleSheet, View } from 'react-native';

import { radii, sizes, spacing } from '@/theme/dimensions';
import { layoutStyles } from '@/theme/layoutStyles';

import { AppText } from './AppText';
import { useControlColors } from './controlColors';
import { getTouchTargetStyle } from './getTouchTargetStyle';
import { PressableScale } from './PressableScale';

const CHIP_HEIGHT = 32;

interface FilterChipProps {
  label: string;
  selected: boolean;
  onPress: () => void;
}

export function FilterChip({ label, selected, onPress }: FilterChipProps) {
  const { containerStyle, contentColor } = useControlColors(selected ? 'filled' : 'outlined');
  return (
    <PressableScale
      role="tab"
      aria-selected={selected}
      onPress={onPress}
      style={styles.touchTarget}
    >
      <View
        style={[
          layoutStyles.centerChildren,
          styles.chip,
          containerStyle,
          selected && styles.selected,
        ]}
      >
        <AppText variant="labelLarge" color={contentColor} numberOfLines={1}>
          {label}
        </AppText>
      </View>
    </PressableScale>
  );
}

const styles = StyleSheet.create({
  touchTarget: getTouchTargetStyle({ height: CHIP_HEIGHT }),
  chip: {
    minWidth: sizes.touchTarget,
    minHeight: CHIP_HEIGHT,
    paddingHorizontal: spacing[12],
    borderRadius: radii.full,
  },
  // Padding replaces the border, so that selecting a chip does not change its width.
  selected: { paddingHorizontal: spacing[12] + sizes.border },
});

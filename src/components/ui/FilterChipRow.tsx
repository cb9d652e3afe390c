import { ScrollView, StyleSheet } from 'react-native';

import { spacing } from '@/theme/dimensions';
import { layoutStyles } from '@/theme/layoutStyles';

import { FilterChip } from './FilterChip';
import type { SelectOption } from './SelectOption';

interface FilterChipRowProps<Value> {
  options: readonly SelectOption<Value>[];
  selectedValue: Value;
  onSelect: (value: Value) => void;
}

export function FilterChipRow<Value extends string>({
  options,
  selectedValue,
  onSelect,
}: FilterChipRowProps<Value>) {
  return (
    <ScrollView
      horizontal
      role="tablist"
      showsHorizontalScrollIndicator={false}
      keyboardShouldPersistTaps="handled"
      style={[layoutStyles.contentColumn, styles.row]}
      contentContainerStyle={styles.content}
    >
      {options.map(({ value, label }) => (
        <FilterChip
          key={value}
          label={label}
          selected={value === selectedValue}
          onPress={() => onSelect(value)}
        />
      ))}
    </ScrollView>
  );
}

const styles = StyleSheet.create({
  row: { flexGrow: 0, flexShrink: 0 },
  content: {
    gap: spacing[8],
    paddingHorizontal: spacing.screenMargin,
    paddingVertical: spacing[6],
  },
});

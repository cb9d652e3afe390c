import Check from 'lucide-react-native/icons/check';
import { View } from 'react-native';

import { sizes } from '@/theme/dimensions';
import { layoutStyles } from '@/theme/layoutStyles';

import { AppText } from './AppText';
import { Icon } from './Icon';
import { ModalSheet, type SheetProps } from './ModalSheet';
import { PressableRow } from './PressableRow';
import type { SelectOption } from './SelectOption';

interface OptionRowProps {
  label: string;
  selected: boolean;
  onPress: () => void;
}

function OptionRow({ label, selected, onPress }: OptionRowProps) {
  return (
    <PressableRow role="radio" aria-checked={selected} minHeight={sizes.menuRow} onPress={onPress}>
      <AppText
        variant={selected ? 'titleSmall' : 'bodyMedium'}
        color={selected ? 'accentContent' : 'contentPrimary'}
        style={layoutStyles.fill}
      >
        {label}
      </AppText>
      {selected && <Icon icon={Check} color="accentContent" />}
    </PressableRow>
  );
}

interface OptionSheetProps<Value> extends SheetProps {
  options: readonly SelectOption<Value>[];
  selectedValue: Value;
  onSelect: (value: Value) => void;
}

export function OptionSheet<Value extends string | number>({
  options,
  selectedValue,
  onSelect,
  ...sheetProps
}: OptionSheetProps<Value>) {
  function selectValue(value: Value) {
    sheetProps.onClose();
    onSelect(value);
  }

  return (
    <ModalSheet {...sheetProps}>
      <View role="radiogroup">
        {options.map(({ value, label }) => (
          <OptionRow
            key={value}
            label={label}
            selected={value === selectedValue}
            onPress={() => selectValue(value)}
          />
        ))}
      </View>
    </ModalSheet>
  );
}

import type { LucideIcon } from 'lucide-react-native';
import type { ReactNode } from 'react';
import { StyleSheet, View } from 'react-native';

import { sizes, spacing } from '@/theme/dimensions';

import { AppText } from './AppText';
import { useControlColors } from './controlColors';
import { Divider } from './Divider';
import { IconContainer } from './IconContainer';
import type { LabeledAction } from './LabeledAction';
import { ModalSheet, type SheetProps } from './ModalSheet';
import { PressableRow } from './PressableRow';
import { SwitchIndicator } from './SwitchIndicator';

const ICON_CONTAINER_SIZE = 34;

export interface OverflowMenuItem extends LabeledAction {
  icon: LucideIcon;
  destructive?: boolean;
  /** Makes the item a switch, which leaves the menu open when pressed. */
  checked?: boolean;
}

interface OverflowMenuProps extends SheetProps {
  /** Replaces the visible `title`, e.g. with the track that the items apply to. */
  header?: ReactNode;
  items: readonly OverflowMenuItem[];
}

function MenuRow({ label, icon, onPress, destructive, checked }: OverflowMenuItem) {
  const variant = destructive ? 'destructive' : 'neutral';
  const { contentColor } = useControlColors(variant);
  const isSwitch = checked !== undefined;

  return (
    <PressableRow
      role={isSwitch ? 'switch' : 'button'}
      aria-checked={checked}
      minHeight={sizes.menuRow}
      onPress={onPress}
    >
      <IconContainer icon={icon} variant={variant} size={ICON_CONTAINER_SIZE} radius="full" />
      <AppText color={contentColor} style={styles.label}>
        {label}
      </AppText>
      {isSwitch && <SwitchIndicator value={checked} />}
    </PressableRow>
  );
}

export function OverflowMenu({ header, items, ...sheetProps }: OverflowMenuProps) {
  function selectItem(item: OverflowMenuItem) {
    if (item.checked === undefined) sheetProps.onClose();
    item.onPress();
  }

  const dividedHeader = header ? (
    <View style={styles.header}>
      {header}
      <Divider />
    </View>
  ) : undefined;

  return (
    <ModalSheet {...sheetProps} header={dividedHeader}>
      {items.map((item) => (
        <MenuRow key={item.label} {...item} onPress={() => selectItem(item)} />
      ))}
    </ModalSheet>
  );
}

const styles = StyleSheet.create({
  header: {
    gap: spacing[12],
    paddingHorizontal: spacing.screenMargin,
    paddingTop: spacing[8],
    paddingBottom: spacing[4],
  },
  label: { flex: 1, marginLeft: spacing[4] },
});

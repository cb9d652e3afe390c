import Plus from 'lucide-react-native/icons/plus';
import Smartphone from 'lucide-react-native/icons/smartphone';
import { View } from 'react-native';

import type { CarryOver } from '@/api/types';
import { AppText } from '@/components/ui/AppText';
import { Icon } from '@/components/ui/Icon';
import { createThemedStyles } from '@/theme/createThemedStyles';
import { layoutStyles } from '@/theme/layoutStyles';
import { useWindowLayout } from '@/theme/useWindowLayout';

const SLOT_HEIGHT = 56;
const MIN_SLOT_WIDTH = 140;
const SLOT_CONTENTS = {
  thisPhone: {
    icon: Smartphone,
    title: 'This phone',
    caption: 'Registered',
    color: 'accentContent',
  },
  anotherPhone: {
    icon: Smartphone,
    title: 'Another phone',
    caption: 'Registered',
    color: 'contentPrimary',
  },
  free: { icon: Plus, title: 'Free slot', caption: 'Available', color: 'contentPrimary' },
} as const;

type SlotKind = keyof typeof SLOT_CONTENTS;
type Registrations = Pick<CarryOver, 'usedSlotCount' | 'slotLimit' | 'deviceRegistered'>;

function getSlotKind(
  slotIndex: number,
  { usedSlotCount, deviceRegistered }: Registrations,
): SlotKind {
  if (slotIndex >= usedSlotCount) return 'free';
  return deviceRegistered && slotIndex === usedSlotCount - 1 ? 'thisPhone' : 'anotherPhone';
}

function Slot({ kind }: { kind: SlotKind }) {
  const styles = useStyles();
  const { fontScale } = useWindowLayout();
  const { icon, title, caption, color } = SLOT_CONTENTS[kind];

  return (
    <View accessible style={[styles.slot, styles[kind], { flexBasis: MIN_SLOT_WIDTH * fontScale }]}>
      <Icon icon={icon} color={color} />
      <View style={layoutStyles.fill}>
        <AppText variant="labelLarge" color={color}>
          {title}
        </AppText>
        <AppText variant="labelMedium" color="contentSecondary">
          {caption}
        </AppText>
      </View>
    </View>
  );
}

/** The slots share a row, and stack on a narrow screen or with large text. */
export function RegistrationSlots(registrations: Registrations) {
  const styles = useStyles();
  return (
    <View style={styles.slots}>
      {Array.from({ length: registrations.slotLimit }, (_, slotIndex) => (
        <Slot key={slotIndex} kind={getSlotKind(slotIndex, registrations)} />
      ))}
    </View>
  );
}

const useStyles = createThemedStyles(({ colors, radii, sizes, spacing }) => ({
  slots: { flexDirection: 'row', flexWrap: 'wrap', gap: spacing[8] },
  slot: {
    flexGrow: 1,
    flexShrink: 1,
    flexDirection: 'row',
    alignItems: 'center',
    gap: spacing[8],
    minHeight: SLOT_HEIGHT,
    paddingHorizontal: spacing[10],
    paddingVertical: spacing[8],
    borderRadius: radii.large,
  },
  thisPhone: { backgroundColor: colors.accentContainer },
  anotherPhone: { backgroundColor: colors.containerLow },
  free: { borderWidth: sizes.border, borderStyle: 'dashed', borderColor: colors.outline },
}));

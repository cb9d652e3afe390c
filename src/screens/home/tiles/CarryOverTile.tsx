import Smartphone from 'lucide-react-native/icons/smartphone';
import { StyleSheet, View } from 'react-native';
import { useStore } from 'zustand';

import { Icon } from '@/components/ui/Icon';
import { useAppNavigation } from '@/hooks/useAppNavigation';
import { useServices } from '@/hooks/useServices';
import { sizes } from '@/theme/dimensions';

import { MemberTile } from './MemberTile';

export function CarryOverTile() {
  const { carryOverStore } = useServices();
  const navigation = useAppNavigation();
  const usedSlotCount = useStore(carryOverStore, (state) => state.usedSlotCount);
  const slotLimit = useStore(carryOverStore, (state) => state.slotLimit);

  const slotIcons = Array.from({ length: slotLimit }, (_, slotIndex) => (
    <Icon
      key={slotIndex}
      icon={Smartphone}
      size={sizes.iconBar}
      color={slotIndex < usedSlotCount ? 'accentContent' : 'outline'}
    />
  ));

  return (
    <MemberTile
      tileKey="carryOver"
      store={carryOverStore}
      subtitle={`${usedSlotCount} of ${slotLimit} phones used`}
      guestSubtitle="Bring your old songs"
      accessory={<View style={styles.slots}>{slotIcons}</View>}
      onPress={() => navigation.navigate('CarryOver')}
    />
  );
}

const styles = StyleSheet.create({
  slots: { flexDirection: 'row' },
});

import { format } from 'date-fns/format';
import { isToday } from 'date-fns/isToday';
import { StyleSheet, View } from 'react-native';
import { useStore } from 'zustand';

import { SavedListBanner } from '@/components/account/SavedListBanner';
import { AppText } from '@/components/ui/AppText';
import { FilterChipRow } from '@/components/ui/FilterChipRow';
import { formatCount } from '@/core/format/formatCount';
import { useServices } from '@/hooks/useServices';
import type { SyncState } from '@/stores/syncState';
import { spacing } from '@/theme/dimensions';
import { layoutStyles } from '@/theme/layoutStyles';
import { useWindowLayout } from '@/theme/useWindowLayout';

import { DownloadAllButton } from './DownloadAllButton';
import { FILTER_OPTIONS, type PurchaseFilter } from './purchaseFilters';

interface PurchasesHeaderProps {
  filter: PurchaseFilter;
  onFilterChange: (filter: PurchaseFilter) => void;
}

function selectUpdateText({ updatedAt = 0, refreshError }: SyncState): string {
  const time = format(updatedAt, isToday(updatedAt) ? "'today at' H:mm" : "d MMM 'at' H:mm");
  return `${refreshError ? 'Saved' : 'Updated'} ${time}`;
}

export function PurchasesHeader({ filter, onFilterChange }: PurchasesHeaderProps) {
  const { purchasesStore } = useServices();
  const { hasLargeText } = useWindowLayout();
  const purchaseCount = useStore(purchasesStore, (state) => state.products.length);
  const updateText = useStore(purchasesStore, selectUpdateText);

  return (
    <View style={styles.header}>
      <SavedListBanner store={purchasesStore} />
      <View style={styles.summary}>
        <View style={hasLargeText ? styles.fullWidth : layoutStyles.fill}>
          <AppText variant="titleSmall">{formatCount(purchaseCount, 'purchase')}</AppText>
          <AppText variant="bodySmall" color="contentSecondary">
            {updateText}
          </AppText>
        </View>
        <DownloadAllButton />
      </View>
      <FilterChipRow options={FILTER_OPTIONS} selectedValue={filter} onSelect={onFilterChange} />
    </View>
  );
}

const styles = StyleSheet.create({
  header: { paddingBottom: spacing[2] },
  fullWidth: { width: '100%' },
  summary: {
    flexDirection: 'row',
    flexWrap: 'wrap',
    alignItems: 'center',
    gap: spacing[12],
    paddingHorizontal: spacing.screenMargin,
    paddingVertical: spacing[8],
  },
});

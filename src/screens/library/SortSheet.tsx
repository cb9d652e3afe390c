import { useStore } from 'zustand';

import { OptionSheet } from '@/components/ui/OptionSheet';
import type { SelectOption } from '@/components/ui/SelectOption';
import type { SortOrder } from '@/core/library/sortOrder';
import { useServices } from '@/hooks/useServices';
import type { LibraryTab } from '@/stores/libraryStore';

const SORT_OPTIONS: SelectOption<SortOrder>[] = [
  { value: 'title', label: 'Title' },
  { value: 'artist', label: 'Artist' },
  { value: 'dateAdded', label: 'Date added' },
];
const ARTIST_SORT_OPTIONS: SelectOption<SortOrder>[] = [
  { value: 'artist', label: 'Name' },
  { value: 'dateAdded', label: 'Date added' },
];

interface SortSheetProps {
  tab: LibraryTab;
  visible: boolean;
  onClose: () => void;
}

export function SortSheet({ tab, ...sheetProps }: SortSheetProps) {
  const { libraryStore } = useServices();
  const sortOrder = useStore(libraryStore, (state) => state.sortOrders[tab]);

  return (
    <OptionSheet
      {...sheetProps}
      title={`Sort ${tab} by`}
      options={tab === 'artists' ? ARTIST_SORT_OPTIONS : SORT_OPTIONS}
      selectedValue={sortOrder}
      onSelect={(value) => libraryStore.getState().setSortOrder(tab, value)}
    />
  );
}

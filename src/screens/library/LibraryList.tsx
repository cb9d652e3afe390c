import Library from 'lucide-react-native/icons/library';
import type { ReactNode } from 'react';
import { useStore } from 'zustand';

import { ScrollableContent } from '@/components/ui/ScrollableContent';
import { StatusView } from '@/components/ui/StatusView';
import { useAppNavigation } from '@/hooks/useAppNavigation';
import { useServices } from '@/hooks/useServices';

import { DeviceMusicNotice } from './DeviceMusicNotice';
import { IndexedList, type IndexedListProps } from './IndexedList';

interface LibraryListProps<Item> extends Omit<IndexedListProps<Item>, 'header'> {
  skeleton: ReactNode;
  toolbar?: ReactNode;
}

function EmptyLibrary() {
  const navigation = useAppNavigation();
  return (
    <ScrollableContent>
      <DeviceMusicNotice />
      <StatusView
        icon={Library}
        title="No music yet"
        message="Your downloads and the music on this phone appear here together."
        action={{ label: 'Go to Purchases', onPress: () => navigation.navigate('Purchases') }}
      />
    </ScrollableContent>
  );
}

/** The content of a Library tab in each of its states. */
export function LibraryList<Item extends { id: string }>({
  skeleton,
  toolbar,
  ...listProps
}: LibraryListProps<Item>) {
  const { libraryStore } = useServices();
  const isLoaded = useStore(libraryStore, (state) => state.isLoaded);
  const isQueryPending = useStore(libraryStore, (state) => state.deviceQueryStatus === 'pending');

  if (!isLoaded) return skeleton;
  if (listProps.list.items.length === 0) return isQueryPending ? skeleton : <EmptyLibrary />;

  const header = (
    <>
      <DeviceMusicNotice />
      {toolbar}
    </>
  );
  return <IndexedList {...listProps} header={header} />;
}

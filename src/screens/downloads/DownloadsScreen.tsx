import ArrowDownToLine from 'lucide-react-native/icons/arrow-down-to-line';
import { useStore } from 'zustand';

import { Screen } from '@/components/ui/Screen';
import { ScrollableContent } from '@/components/ui/ScrollableContent';
import { SkeletonList } from '@/components/ui/SkeletonList';
import { StatusView } from '@/components/ui/StatusView';
import { TopAppBar } from '@/components/ui/TopAppBar';
import { useAppNavigation } from '@/hooks/useAppNavigation';
import { useServices } from '@/hooks/useServices';

import { DownloadRowList } from './DownloadRowList';
import { useDownloadRows } from './useDownloadRows';

function NoDownloads() {
  const navigation = useAppNavigation();
  return (
    <ScrollableContent>
      <StatusView
        icon={ArrowDownToLine}
        title="Nothing downloaded yet"
        message="Download your purchases to play them anywhere, without using data."
        action={{
          label: 'Go to Purchases',
          onPress: () => navigation.navigate('Purchases', undefined, { pop: true }),
        }}
      />
    </ScrollableContent>
  );
}

function DownloadsContent() {
  const isLoaded = useStore(useServices().downloadStore, (state) => state.isLoaded);
  const rows = useDownloadRows();

  if (!isLoaded) return <SkeletonList variant="product" />;
  return rows.length > 0 ? <DownloadRowList rows={rows} /> : <NoDownloads />;
}

export function DownloadsScreen() {
  return (
    <Screen>
      <TopAppBar title="Downloads" />
      <DownloadsContent />
    </Screen>
  );
}

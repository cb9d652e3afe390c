import ArrowDownToLine from 'lucide-react-native/icons/arrow-down-to-line';
import { useStore } from 'zustand';

import { Screen } from '@/components/ui/Screen';
import { ScreenScrollView } from '@/components/ui/ScreenScrollView';
import { SkeletonList } from '@/components/ui/SkeletonList';
import { StatusView } from '@/components/ui/StatusView';
import { TopAppBar } from '@/components/ui/TopAppBar';
import { useAppNavigation } from '@/hooks/useAppNavigation';
import { useServices } from '@/hooks/useServices';

import { DownloadList } from './DownloadList';
import { useDownloadRows } from './useDownloadRows';

function NoDownloads() {
  const navigation = useAppNavigation();
  return (
    <ScreenScrollView>
      <StatusView
        icon={ArrowDownToLine}
        title="Nothing downloaded yet"
        message="Download your purchases to play them anywhere, without using data."
        action={{
          label: 'Go to Purchases',
          onPress: () => navigation.navigate('Purchases', undefined, { pop: true }),
        }}
      />
    </ScreenScrollView>
  );
}

function DownloadsContent() {
  const isLoaded = useStore(useServices().downloadStore, (state) => state.isLoaded);
  const rows = useDownloadRows();

  if (!isLoaded) return <SkeletonList variant="product" />;
  return rows.length > 0 ? <DownloadList rows={rows} /> : <NoDownloads />;
}

export function DownloadsScreen() {
  return (
    <Screen>
      <TopAppBar title="Downloads" />
      <DownloadsContent />
    </Screen>
  );
}

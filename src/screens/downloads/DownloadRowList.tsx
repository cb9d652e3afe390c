import { ProductListItem } from '@/components/downloads/ProductListItem';
import {
  describePurchase,
  formatDownloadedTrackCount,
  type ProductTexts,
} from '@/components/downloads/productTexts';
import { useProductMenu } from '@/components/downloads/useProductMenu';
import { ScreenList } from '@/components/ui/ScreenList';
import { sumBytes } from '@/core/downloads/downloadedFile';
import { formatBytes } from '@/core/format/formatBytes';
import type { ProductDownload } from '@/hooks/useProductDownload';

import { DownloadSectionHeader } from './DownloadSectionHeader';
import { StorageCard } from './StorageCard';
import type { DownloadRow } from './useDownloadRows';

function describeDownload(download: ProductDownload): ProductTexts {
  const { product, files, status } = download;
  const texts = describePurchase(download);
  if (status.kind === 'queued' || status.kind === 'failed') return texts;

  const isPartial = product.trackIds.length > Math.max(1, files.length);
  return {
    caption: isPartial ? formatDownloadedTrackCount(download) : texts.caption,
    statusText:
      status.kind === 'downloading'
        ? `${formatBytes(status.receivedBytes)} of ${formatBytes(status.totalBytes)}`
        : formatBytes(sumBytes(files)),
  };
}

export function DownloadRowList({ rows }: { rows: DownloadRow[] }) {
  const { openMenu, menu } = useProductMenu();

  return (
    <>
      <ScreenList
        data={rows}
        keyExtractor={(row) => `${row.type}/${row.id}`}
        getItemType={(row) => row.type}
        renderItem={({ item }) =>
          item.type === 'header' ? (
            <DownloadSectionHeader section={item.id} />
          ) : (
            <ProductListItem
              productId={item.id}
              describeProduct={describeDownload}
              variant="download"
              onMenuPress={openMenu}
            />
          )
        }
        ListHeaderComponent={StorageCard}
      />
      {menu}
    </>
  );
}

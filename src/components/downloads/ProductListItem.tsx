import { memo } from 'react';

import { TrackMenuButton } from '@/components/tracks/TrackMenuButton';
import { PressableRow } from '@/components/ui/PressableRow';
import { useProductDownload, type ProductDownload } from '@/hooks/useProductDownload';
import { useServices } from '@/hooks/useServices';
import { sizes } from '@/theme/dimensions';

import { DownloadControl } from './DownloadControl';
import { ProductSummary } from './ProductSummary';
import type { ProductTexts } from './productTexts';
import { useDownloadAction } from './useDownloadAction';
import { usePlayProduct } from './usePlayProduct';

const ACCESSIBILITY_ACTIONS = [{ name: 'openMenu', label: 'More options' }];

interface ProductListItemProps {
  productId: string;
  describeProduct: (download: ProductDownload) => ProductTexts;
  /** What opens the menu of a downloaded product. A long press opens it in every state. */
  downloadedControl?: 'checkMark' | 'menuButton';
  onMenuPress: (productId: string) => void;
  /** Replaces the navigation to the Carry-over screen. */
  onRegisterPress?: () => void;
}

export const ProductListItem = memo(function ProductListItem({
  productId,
  describeProduct,
  downloadedControl = 'checkMark',
  onMenuPress,
  onRegisterPress,
}: ProductListItemProps) {
  const { downloadService } = useServices();
  const download = useProductDownload(productId);
  const runAction = useDownloadAction({ productId });
  const playProduct = usePlayProduct(productId);
  if (!download) return null;

  const { product, files, status } = download;
  const openMenu = () => onMenuPress(productId);

  function handleControlPress() {
    if (status.kind === 'downloaded') openMenu();
    else if (status.kind === 'needsRegistration' && onRegisterPress) onRegisterPress();
    else runAction(status);
  }

  function handleRowPress() {
    // During an upgrade every track has a playable file, although the status is not `downloaded`.
    const isPlayable = status.kind === 'downloaded' || files.length >= product.trackIds.length;
    if (isPlayable) playProduct();
    // A second tap must not cancel. It moves the product ahead of a backlog.
    else if (status.kind === 'queued' || status.kind === 'downloading')
      void downloadService.downloadProduct(productId);
    else handleControlPress();
  }

  const control =
    status.kind === 'downloaded' && downloadedControl === 'menuButton' ? (
      <TrackMenuButton title={product.title} onPress={openMenu} />
    ) : (
      <DownloadControl title={product.title} status={status} onPress={handleControlPress} />
    );

  return (
    <PressableRow
      minHeight={sizes.productRow}
      trailing={control}
      onPress={handleRowPress}
      onLongPress={openMenu}
      accessibilityActions={ACCESSIBILITY_ACTIONS}
      onAccessibilityAction={openMenu}
    >
      <ProductSummary download={download} texts={describeProduct(download)} />
    </PressableRow>
  );
});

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
  /** A `download` row has a menu button in place of the check mark, and plays a partial album. */
  variant?: 'purchase' | 'download';
  onMenuPress: (productId: string) => void;
  /** Replaces the navigation to the Carry-over screen. */
  onRegisterPress?: () => void;
}

export const ProductListItem = memo(function ProductListItem({
  productId,
  describeProduct,
  variant = 'purchase',
  onMenuPress,
  onRegisterPress,
}: ProductListItemProps) {
  const { downloadService } = useServices();
  const download = useProductDownload(productId);
  const runAction = useDownloadAction({ productId });
  const playProduct = usePlayProduct(productId);
  if (!download) return null;

  const { product, files, status } = download;
  const isPending = status.kind === 'queued' || status.kind === 'downloading';
  const isIdleDownload = variant === 'download' && !isPending && status.kind !== 'failed';
  const openMenu = () => onMenuPress(productId);

  function handleControlPress() {
    if (status.kind === 'downloaded') openMenu();
    else if (status.kind === 'needsRegistration' && onRegisterPress) onRegisterPress();
    else runAction(status);
  }

  function handleRowPress() {
    // During an upgrade every track has a playable file, although the status is not `downloaded`.
    const isPlayable = status.kind === 'downloaded' || files.length >= product.trackIds.length;
    if (isPlayable || isIdleDownload) playProduct();
    // A second tap must not cancel. It moves the product ahead of a backlog.
    else if (isPending) void downloadService.downloadProduct(productId);
    else handleControlPress();
  }

  const control = isIdleDownload ? (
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

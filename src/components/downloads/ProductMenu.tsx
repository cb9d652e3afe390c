import Disc3 from 'lucide-react-native/icons/disc-3';
import ExternalLink from 'lucide-react-native/icons/external-link';

import { OverflowMenu } from '@/components/ui/OverflowMenu';
import { useAppNavigation } from '@/hooks/useAppNavigation';
import { useProductDownload } from '@/hooks/useProductDownload';
import { useServices } from '@/hooks/useServices';

import { describePurchase } from './productTexts';
import { ProductSummary } from './ProductSummary';
import { useProductMenuItems } from './useProductMenuItems';

interface ProductMenuProps {
  productId: string;
  visible: boolean;
  onClose: () => void;
}

export function ProductMenu({ productId, visible, onClose }: ProductMenuProps) {
  const { linkService } = useServices();
  const navigation = useAppNavigation();
  const download = useProductDownload(productId);
  const { items, sheet } = useProductMenuItems(productId);
  if (!download) return null;

  const { title, type, storeUrl } = download.product;
  const albumItem = {
    label: 'Go to album',
    icon: Disc3,
    onPress: () => navigation.navigate('Album', { albumId: productId }),
  };
  const storeItem = {
    label: 'View in store',
    icon: ExternalLink,
    onPress: () => linkService.openUrl(storeUrl),
  };
  return (
    <>
      <OverflowMenu
        visible={visible}
        title={title}
        header={<ProductSummary download={download} texts={describePurchase(download)} />}
        items={[...(type === 'videoClip' ? [] : [albumItem]), storeItem, ...items]}
        onClose={onClose}
      />
      {sheet}
    </>
  );
}

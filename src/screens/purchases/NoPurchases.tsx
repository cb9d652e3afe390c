import ExternalLink from 'lucide-react-native/icons/external-link';
import ShoppingBag from 'lucide-react-native/icons/shopping-bag';

import { SavedListBanner } from '@/components/account/SavedListBanner';
import { ScrollableContent } from '@/components/ui/ScrollableContent';
import { StatusView } from '@/components/ui/StatusView';
import { usePullToRefresh } from '@/hooks/usePullToRefresh';
import { useServices } from '@/hooks/useServices';

export function NoPurchases() {
  const { linkService, purchasesService, purchasesStore } = useServices();
  const refreshControl = usePullToRefresh(purchasesService.refresh);

  return (
    <ScrollableContent refreshControl={refreshControl}>
      <SavedListBanner store={purchasesStore} />
      <StatusView
        icon={ShoppingBag}
        title="No purchases yet — buy on the store website"
        message="Anything you buy shows up here, ready to download. Pull down to check again."
        action={{
          label: 'Open store website',
          icon: ExternalLink,
          onPress: () => linkService.openStorePage('home'),
        }}
      />
    </ScrollableContent>
  );
}

import HardDrive from 'lucide-react-native/icons/hard-drive';
import { useStore } from 'zustand';

import { MemberContent } from '@/components/account/MemberContent';
import { IconButton } from '@/components/ui/IconButton';
import { Screen } from '@/components/ui/Screen';
import { TopAppBar } from '@/components/ui/TopAppBar';
import { useAppNavigation } from '@/hooks/useAppNavigation';
import { useRefreshPurchases } from '@/hooks/useRefreshPurchases';
import { useServices } from '@/hooks/useServices';

import { NoPurchases } from './NoPurchases';
import { PurchaseList } from './PurchaseList';
import { PurchasesSkeleton } from './PurchasesSkeleton';

export function PurchasesScreen() {
  const { purchasesStore } = useServices();
  const refreshPurchases = useRefreshPurchases();
  const navigation = useAppNavigation();
  const hasPurchases = useStore(purchasesStore, (state) => state.products.length > 0);

  return (
    <Screen>
      <TopAppBar
        title="Purchases"
        actions={
          hasPurchases && (
            <IconButton
              icon={HardDrive}
              label="Downloads"
              onPress={() => navigation.navigate('Downloads')}
            />
          )
        }
      />
      <MemberContent
        signInHeadline="Sign in to see your purchases"
        store={purchasesStore}
        skeleton={<PurchasesSkeleton />}
        onRetry={refreshPurchases}
      >
        {hasPurchases ? <PurchaseList /> : <NoPurchases />}
      </MemberContent>
    </Screen>
  );
}

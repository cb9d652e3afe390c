import { StyleSheet } from 'react-native';

import { MemberContent } from '@/components/account/MemberContent';
import { Screen } from '@/components/ui/Screen';
import { SkeletonBlock } from '@/components/ui/SkeletonBlock';
import { SkeletonList } from '@/components/ui/SkeletonList';
import { TopAppBar } from '@/components/ui/TopAppBar';
import { useRefreshPurchases } from '@/hooks/useRefreshPurchases';
import { useServices } from '@/hooks/useServices';
import { spacing } from '@/theme/dimensions';

import { CarryOverList } from './CarryOverList';

const CARD_SKELETON_HEIGHT = 220;

function CarryOverSkeleton() {
  return (
    <SkeletonList
      variant="product"
      header={
        <SkeletonBlock
          width="auto"
          height={CARD_SKELETON_HEIGHT}
          radius="extraLarge"
          style={styles.cardSkeleton}
        />
      }
    />
  );
}

export function CarryOverScreen() {
  const { carryOverStore } = useServices();
  const refreshPurchases = useRefreshPurchases();

  return (
    <Screen>
      <TopAppBar title="Carry-over" />
      <MemberContent
        signInHeadline="Sign in to bring your old songs"
        store={carryOverStore}
        skeleton={<CarryOverSkeleton />}
        onRetry={refreshPurchases}
      >
        <CarryOverList />
      </MemberContent>
    </Screen>
  );
}

const styles = StyleSheet.create({
  cardSkeleton: {
    marginHorizontal: spacing.screenMargin,
    marginTop: spacing[4],
    marginBottom: spacing[32],
  },
});

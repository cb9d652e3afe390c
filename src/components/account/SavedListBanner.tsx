import WifiOff from 'lucide-react-native/icons/wifi-off';
import { StyleSheet } from 'react-native';
import { useStore, type StoreApi } from 'zustand';

import { InlineBanner } from '@/components/ui/InlineBanner';
import type { SyncState } from '@/stores/syncState';
import { spacing } from '@/theme/dimensions';

/** Says that a list is the saved copy, after a refresh of `store` failed. */
export function SavedListBanner({ store }: { store: StoreApi<SyncState> }) {
  const refreshError = useStore(store, (state) => state.refreshError);
  if (!refreshError) return null;

  return refreshError === 'offline' ? (
    <InlineBanner icon={WifiOff} message="Offline — showing saved list" style={styles.banner} />
  ) : (
    <InlineBanner
      kind="error"
      message="Couldn't refresh — showing saved list"
      style={styles.banner}
    />
  );
}

const styles = StyleSheet.create({
  banner: {
    marginHorizontal: spacing.screenMargin,
    marginTop: spacing[4],
    marginBottom: spacing[8],
  },
});

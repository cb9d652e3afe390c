import { INELIGIBLE_TEXT, NO_LONGER_ELIGIBLE_TEXT } from '@/core/downloads/describeDownloadStatus';
import type { DownloadStatus } from '@/core/downloads/downloadStatus';
import { useAppNavigation } from '@/hooks/useAppNavigation';
import { useServices } from '@/hooks/useServices';
import { useShowSnackbar } from '@/hooks/useShowSnackbar';

/** A whole product, or one of its tracks. */
interface DownloadTarget {
  productId: string;
  trackId?: string;
}

/** Returns the function that starts, cancels, retries or explains a download, as `status` requires. */
export function useDownloadAction(target: DownloadTarget) {
  const { platform, carryOverService, downloadService, purchasesStore } = useServices();
  const navigation = useAppNavigation();
  const showSnackbar = useShowSnackbar();

  function explainIneligibility() {
    const wasEligible = purchasesStore.getState().formerlyEligibleIds.includes(target.productId);
    platform.haptics.trigger('medium');
    showSnackbar({ kind: 'info', text: wasEligible ? NO_LONGER_ELIGIBLE_TEXT : INELIGIBLE_TEXT });
  }

  return (status: DownloadStatus): void => {
    switch (status.kind) {
      case 'downloadable':
        if (target.trackId) void downloadService.downloadTracks([target.trackId]);
        else void downloadService.downloadProduct(target.productId);
        break;
      case 'queued':
      case 'downloading':
        downloadService.cancelTransfers(target);
        break;
      case 'failed':
        // The store has freed this phone's slot, which the saved registration does not show yet.
        if (status.reason === 'notRegistered') void carryOverService.refresh();
        downloadService.retryTransfers(target);
        break;
      case 'needsRegistration':
        navigation.navigate('CarryOver');
        break;
      case 'ineligible':
        explainIneligibility();
        break;
    }
  };
}

import ArrowDownToLine from 'lucide-react-native/icons/arrow-down-to-line';
import Lock from 'lucide-react-native/icons/lock';
import { useMemo } from 'react';
import { useStore } from 'zustand';

import { InlineBanner } from '@/components/ui/InlineBanner';
import { RoundedButton } from '@/components/ui/RoundedButton';
import { groupByKey } from '@/core/collections/groupByKey';
import { indexById } from '@/core/collections/indexById';
import { describeDownloadStatus } from '@/core/downloads/describeDownloadStatus';
import { getAvailability } from '@/core/downloads/downloadStatus';
import { isPending } from '@/core/downloads/transfer';
import type { StoreTrack } from '@/core/library/track';
import { useAppNavigation } from '@/hooks/useAppNavigation';
import { useServices } from '@/hooks/useServices';
import { useWaitReason } from '@/hooks/useWaitReason';
import { selectMayBeRegistered } from '@/stores/carryOverStore';
import { selectTransfers } from '@/stores/transferStore';

function useAreAllPending(tracks: readonly StoreTrack[]): boolean {
  const transfers = useStore(useServices().transferStore, selectTransfers);
  const pendingTrackIds = useMemo(
    () => new Set(transfers.filter(isPending).map((transfer) => transfer.trackId)),
    [transfers],
  );
  return tracks.every((track) => pendingTrackIds.has(track.id));
}

function DownloadAction({ tracks }: { tracks: readonly StoreTrack[] }) {
  const { downloadService } = useServices();
  const navigation = useAppNavigation();
  const waitReason = useWaitReason();
  const areAllPending = useAreAllPending(tracks);

  if (areAllPending) {
    const waitText = waitReason && describeDownloadStatus({ kind: 'queued', waitReason });
    return (
      <InlineBanner
        icon={ArrowDownToLine}
        message={waitText ?? 'Downloading missing tracks'}
        action={{ label: 'View', onPress: () => navigation.navigate('Downloads') }}
      />
    );
  }
  return (
    <RoundedButton
      label="Download missing tracks"
      icon={ArrowDownToLine}
      variant="tonal"
      onPress={() => downloadService.downloadTracks(tracks.map((track) => track.id))}
    />
  );
}

/** Offers to download those of `tracks` that this phone may download, or to register it. */
export function DownloadMissingTracks({ tracks }: { tracks: readonly StoreTrack[] }) {
  const { carryOverStore, purchasesStore } = useServices();
  const navigation = useAppNavigation();
  const productsById = useStore(purchasesStore, (state) => indexById(state.products));
  const mayBeRegistered = useStore(carryOverStore, selectMayBeRegistered);
  const tracksByAvailability = groupByKey(tracks, ({ productId }) =>
    getAvailability(productsById.get(productId), mayBeRegistered),
  );
  const downloadableTracks = tracksByAvailability.get('downloadable');

  return (
    <>
      {downloadableTracks && <DownloadAction tracks={downloadableTracks} />}
      {tracksByAvailability.has('needsRegistration') && (
        <InlineBanner
          icon={Lock}
          message="Register this phone to download your older purchases"
          action={{ label: 'Register', onPress: () => navigation.navigate('CarryOver') }}
        />
      )}
    </>
  );
}

import { useStore } from 'zustand';

import type { CatalogTrack } from '@/api/types';
import { indexById } from '@/core/collections/indexById';
import { getDownloadStatus } from '@/core/downloads/downloadStatus';
import { getReceivedBytes, getTask } from '@/core/downloads/transfer';
import { useAvailability } from '@/hooks/useAvailability';
import { useServices } from '@/hooks/useServices';
import { useWaitReason } from '@/hooks/useWaitReason';
import { selectTransfer } from '@/stores/transferStore';

import { DownloadControl } from './DownloadControl';
import { useDownloadAction } from './useDownloadAction';

function PurchasedTrackControl({ track }: { track: CatalogTrack }) {
  const { transferStore } = useServices();
  const target = { productId: track.productId, trackId: track.id };
  const transfer = useStore(transferStore, (state) => selectTransfer(state, target));
  const receivedBytes = useStore(transferStore, (state) =>
    transfer ? getReceivedBytes(transfer, state.progressByTaskId) : 0,
  );
  const runAction = useDownloadAction(target);
  const status = getDownloadStatus({
    transfers: transfer ? [transfer] : [],
    progress: { receivedBytes, totalBytes: (transfer && getTask(transfer)?.bytes) ?? 0 },
    isDownloaded: false,
    availability: useAvailability(track.productId),
    waitReason: useWaitReason(),
  });

  return <DownloadControl title={track.title} status={status} onPress={() => runAction(status)} />;
}

/** For a track that is not downloaded. It is empty unless the signed-in member owns the track. */
export function TrackDownloadControl({ trackId }: { trackId: string }) {
  const track = useStore(useServices().purchasesStore, (state) =>
    indexById(state.tracks).get(trackId),
  );
  return track ? <PurchasedTrackControl track={track} /> : null;
}

import type { CatalogTrack } from '@/api/types';
import { indexById } from '@/core/collections/indexById';
import { DOWNLOADS_DIRECTORY, PARTIAL_FILES_DIRECTORY } from '@/core/downloads/downloadPaths';
import { canUpgrade, getRequestedQuality } from '@/core/downloads/downloadQuality';
import { isPending, type Transfer, type TransferRequest } from '@/core/downloads/transfer';
import { enqueueTransfer, failTransfer } from '@/core/downloads/transitions';
import type { LyricLine } from '@/core/lyrics/lyrics';
import type { ServiceContext } from '@/services/serviceContext';
import { observeStore } from '@/stores/observeStore';
import { selectDownloadableTracks } from '@/stores/selectCanDownloadAgain';
import { selectCatalogEntry } from '@/stores/selectCatalogEntry';
import { selectNeedsReplacement, selectTransfers } from '@/stores/transferStore';

import { createDownloadRepository } from './createDownloadRepository';
import { createMetadataSync } from './createMetadataSync';
import { createTaskRegistry } from './createTaskRegistry';
import { createTransferScheduler } from './createTransferScheduler';
import { restoreTransfers } from './restoreTransfers';

/** Selects the transfers of a product, of a track, or all of them when it is empty. */
type TransferFilter = Partial<Pick<Transfer, 'productId' | 'trackId'>>;

function buildTrackRequest(
  track: CatalogTrack,
  priority: Transfer['priority'],
  preferHiRes: boolean,
): TransferRequest {
  const quality = getRequestedQuality(track, preferHiRes);
  return { trackId: track.id, productId: track.productId, quality, priority };
}

export type DownloadService = ReturnType<typeof createDownloadService>;

export function createDownloadService(context: ServiceContext) {
  const {
    platform,
    authStore,
    carryOverStore,
    downloadStore,
    purchasesStore,
    settingsStore,
    snackbarStore,
    transferStore,
  } = context;
  const { enqueueTransfers, putTransfers, removeTransfers } = transferStore.getState();
  const repository = createDownloadRepository(context);
  const tasks = createTaskRegistry(context);
  let memberLoad = Promise.resolve();

  async function loadMember(memberId: string | undefined, signal: AbortSignal): Promise<void> {
    transferStore.setState(transferStore.getInitialState(), true);
    await repository.loadDownloads(signal);
    if (!memberId) return;
    await Promise.allSettled(
      [DOWNLOADS_DIRECTORY, PARTIAL_FILES_DIRECTORY].map((path) =>
        platform.documentStorage.excludeFromBackup(path),
      ),
    );
    await restoreTransfers(context, tasks, memberId, signal);
  }

  function getFile({ id, productId }: CatalogTrack) {
    return downloadStore.getState().products.get(productId)?.files.get(id);
  }

  function findDownload(trackId: string) {
    return [...downloadStore.getState().products.values()].find(({ files }) => files.has(trackId));
  }

  function findDownloadedTrack(trackId: string): CatalogTrack | undefined {
    return findDownload(trackId)?.tracks.find(({ id }) => id === trackId);
  }

  function getProductTracks(productId: string): CatalogTrack[] {
    return selectCatalogEntry(purchasesStore.getState(), productId)?.tracks ?? [];
  }

  function getTracks(trackIds: readonly string[]): CatalogTrack[] {
    const tracksById = indexById(purchasesStore.getState().tracks);
    return trackIds.flatMap((id) => tracksById.get(id) ?? []);
  }

  function findTransfers({ productId, trackId }: TransferFilter): Transfer[] {
    return selectTransfers(transferStore.getState()).filter(
      (transfer) =>
        (!productId || transfer.productId === productId) &&
        (!trackId || transfer.trackId === trackId),
    );
  }

  function findFailedTransfers(filter: TransferFilter): Transfer[] {
    return findTransfers(filter).filter((transfer) => !isPending(transfer));
  }

  function needsReplacement({ id, productId }: CatalogTrack): boolean {
    return selectNeedsReplacement(transferStore.getState(), { productId, trackId: id });
  }

  function buildReplacementRequest(
    track: CatalogTrack,
    priority: Transfer['priority'],
  ): TransferRequest {
    const isHiRes = getFile(track)?.format.quality === 'hiRes';
    return { ...buildTrackRequest(track, priority, isHiRes), isReplacement: true };
  }

  function buildRequest(track: CatalogTrack, priority: Transfer['priority']): TransferRequest {
    if (needsReplacement(track)) return buildReplacementRequest(track, priority);
    // Any other request for a track that has a file is an upgrade.
    const preferHiRes = settingsStore.getState().preferHiRes || getFile(track) !== undefined;
    return buildTrackRequest(track, priority, preferHiRes);
  }

  async function enqueueMissingTracks(
    tracks: CatalogTrack[],
    priority: Transfer['priority'],
  ): Promise<void> {
    await memberLoad;
    enqueueTransfers(
      tracks
        .filter((track) => !getFile(track) || needsReplacement(track))
        .map((track) => buildRequest(track, priority)),
    );
  }

  function canDownloadAgain(trackId: string): boolean {
    const download = findDownload(trackId);
    if (!download) return false;
    const tracks = selectDownloadableTracks(
      purchasesStore.getState(),
      carryOverStore.getState(),
      download,
    );
    return tracks.some(({ id }) => id === trackId);
  }

  function reportDeletionError(): void {
    snackbarStore.getState().showSnackbar({ kind: 'error', text: "Couldn't remove a download" });
  }

  return {
    canDownloadAgain,

    start(): void {
      createTransferScheduler(context, repository, tasks).start();
      createMetadataSync(context, repository).start();
      observeStore(
        authStore,
        (state) => state.lastMemberId,
        (memberId, signal) => {
          memberLoad = loadMember(memberId, signal);
        },
      );
    },

    downloadProduct: (productId: string) =>
      enqueueMissingTracks(getProductTracks(productId), 'requested'),
    downloadTracks: (trackIds: readonly string[]) =>
      enqueueMissingTracks(getTracks(trackIds), 'requested'),
    downloadBacklog: (productIds: readonly string[]) =>
      enqueueMissingTracks(productIds.flatMap(getProductTracks), 'backlog'),

    async upgradeProduct(productId: string): Promise<void> {
      await memberLoad;
      const tracks = getProductTracks(productId).filter((track) =>
        canUpgrade(track, getFile(track)),
      );
      enqueueTransfers(tracks.map((track) => buildRequest(track, 'requested')));
    },

    /** Applies the current quality setting, so that a smaller file can follow a lack of storage. */
    retryTransfers(filter: TransferFilter): void {
      const priority = filter.productId || filter.trackId ? 'requested' : 'backlog';
      const tracks = getTracks(findFailedTransfers(filter).map(({ trackId }) => trackId));
      enqueueTransfers(tracks.map((track) => buildRequest(track, priority)));
      // Those that remain are of tracks that the store has withdrawn.
      removeTransfers(findFailedTransfers(filter));
    },

    /** Also dismisses the failed ones. Tracks that have finished stay downloaded. */
    cancelTransfers: (filter: TransferFilter) => removeTransfers(findTransfers(filter)),

    cancelPendingTransfers: () => removeTransfers(findTransfers({}).filter(isPending)),

    clearFailedTransfers: () => removeTransfers(findFailedTransfers({})),

    async deleteDownloads(productIds: readonly string[]): Promise<void> {
      await memberLoad;
      const { transfersByProductId } = transferStore.getState();
      removeTransfers(productIds.flatMap((id) => transfersByProductId.get(id) ?? []));
      await repository.deleteProducts(productIds).catch(reportDeletionError);
    },

    /** Offers Retry for a file that failed to decrypt. The file may be intact, so it is kept. */
    async reportCorruptDownload(trackId: string): Promise<void> {
      await memberLoad;
      const track = findDownloadedTrack(trackId);
      if (!track || !canDownloadAgain(trackId) || findTransfers({ trackId }).some(isPending))
        return;
      const request = buildReplacementRequest(track, 'requested');
      putTransfers([failTransfer(enqueueTransfer(undefined, request, 0), 'corrupt')]);
    },

    /** Resolves with no lines for a track without lyrics, and with undefined when none are saved. */
    async readSavedLyrics(trackId: string): Promise<LyricLine[] | undefined> {
      const track = findDownloadedTrack(trackId);
      if (!track) return undefined;
      return track.hasLyrics ? repository.readLyrics(track.productId, trackId) : [];
    },
  };
}

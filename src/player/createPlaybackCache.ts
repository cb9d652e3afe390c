import type { DownloadedFile } from '@/core/downloads/downloadedFile';
import type { MediaFormat, StoreTrack, Track } from '@/core/library/track';
import type { ServiceContext } from '@/services/serviceContext';
import { selectTransfer } from '@/stores/transferStore';

import { decryptContainer } from './decryptContainer';

// iOS chooses the decoder by the file's extension.
const FILE_EXTENSIONS: Record<MediaFormat['quality'], string> = {
  hiRes: 'flac',
  k320: 'mp3',
  video: 'mp4',
};

interface CacheEntry {
  containerPath: string;
  outputPath: string;
  abortController: AbortController;
  decryption: Promise<void>;
}

/** Holds the decrypted copies of store tracks in one directory of the app-private cache. */
export function createPlaybackCache(
  { platform, authStore, downloadStore, transferStore }: ServiceContext,
  directoryPath: string,
) {
  const { cacheStorage } = platform;
  const entries = new Map<string, CacheEntry>();
  let createdFileCount = 0;
  let pendingDeletions = Promise.resolve();

  function queueDeletion(path: string): void {
    // A file that cannot be deleted now is deleted at the next launch.
    pendingDeletions = pendingDeletions.then(() => cacheStorage.deletePath(path)).catch(() => {});
  }

  function evictEntry(trackId: string, entry: CacheEntry): void {
    if (entries.get(trackId) === entry) entries.delete(trackId);
    entry.abortController.abort();
    // A decryption that rejects deletes its own output.
    entry.decryption.then(
      () => queueDeletion(entry.outputPath),
      () => {},
    );
  }

  function createEntry(file: DownloadedFile, deviceKey: Uint8Array): CacheEntry {
    const containerPath = file.path;
    // A name is never reused, so an aborted decryption cannot delete the file of its successor.
    const outputPath = `${directoryPath}/${++createdFileCount}.${FILE_EXTENSIONS[file.format.quality]}`;
    const abortController = new AbortController();
    const request = { containerPath, outputPath, deviceKey, signal: abortController.signal };
    // Evictions queue their deletions in a microtask, and the space that they free may be needed.
    const decryption = Promise.resolve()
      .then(() => pendingDeletions)
      .then(() => decryptContainer(platform, request));
    return { containerPath, outputPath, abortController, decryption };
  }

  /** A container that decrypts is intact, whatever made an earlier attempt fail. */
  function dismissFailedReplacement(productId: string, trackId: string): void {
    const state = transferStore.getState();
    const transfer = selectTransfer(state, { productId, trackId });
    if (transfer?.isReplacement && transfer.state.status === 'failed')
      state.removeTransfers([transfer]);
  }

  function getOrCreateEntry({ id, productId }: StoreTrack): CacheEntry {
    const deviceKey = authStore.getState().member?.deviceKey;
    const file = downloadStore.getState().products.get(productId)?.files.get(id);
    if (!deviceKey || !file) throw new Error(`trackId ${id} is locked or not downloaded`);

    const existingEntry = entries.get(id);
    if (existingEntry?.containerPath === file.path) return existingEntry;
    if (existingEntry) evictEntry(id, existingEntry);

    const entry = createEntry(file, deviceKey);
    entries.set(id, entry);
    entry.decryption.then(
      () => dismissFailedReplacement(productId, id),
      () => evictEntry(id, entry),
    );
    return entry;
  }

  async function decryptTrack(track: StoreTrack): Promise<CacheEntry> {
    const entry = getOrCreateEntry(track);
    await entry.decryption;
    return entry;
  }

  return {
    /** Deletes the files of an earlier launch. */
    deleteStaleFiles: () => queueDeletion(directoryPath),

    async resolvePlaybackUri(track: Track): Promise<string> {
      if (track.source === 'device') return track.uri;

      let entry = await decryptTrack(track);
      // The operating system may have purged the cache since the file was decrypted.
      const isMissing = (await cacheStorage.getFileSize(entry.outputPath)) === undefined;
      if (isMissing && !entry.abortController.signal.aborted) {
        evictEntry(track.id, entry);
        entry = await decryptTrack(track);
      }
      return cacheStorage.getUri(entry.outputPath);
    },

    /** Aborts the decryption, or deletes the file, of every other track. */
    retainTracks(trackIds: (string | undefined)[]): void {
      entries.forEach((entry, trackId) => {
        if (!trackIds.includes(trackId)) evictEntry(trackId, entry);
      });
    },
  };
}

import type { CatalogTrack } from '@/api/types';
import type { DownloadedFile } from '@/core/downloads/downloadedFile';
import {
  CONTAINER_FILE_SUFFIX,
  COVER_FILE_NAME,
  getContainerFileName,
  getLyricsFileName,
  getMemberDirectory,
  METADATA_FILE_NAME,
  THUMBNAIL_FILE_NAME,
} from '@/core/downloads/downloadPaths';
import type { MediaFormat } from '@/core/library/track';
import {
  parseVersioned,
  serializeVersioned,
  type StoredFormat,
} from '@/core/storage/versionedJson';
import type { FileStorage } from '@/platform/fileStorage';
import { TEMPORARY_FILE_SUFFIX, writeFileAtomically } from '@/services/writeFileAtomically';
import type { CatalogEntry, DownloadedProduct } from '@/stores/downloadStore';

import type { Attachment } from './attachments';
import { LYRICS_FORMAT, METADATA_FORMAT, type ProductMetadata } from './storedFormats';

// An upgrade that was interrupted before its last step leaves two containers of one track.
const QUALITIES_BY_PREFERENCE = ['hiRes', 'k320', 'video'] as const;

interface ReceivedContainer {
  trackId: string;
  partialFilePath: string;
  format: MediaFormat;
  bytes: number;
}

export type ProductDirectory = ReturnType<typeof openProductDirectory>;

/** The files of one product. The caller must not run two operations on it concurrently. */
export function openProductDirectory(storage: FileStorage, memberId: string, productId: string) {
  const directoryPath = `${getMemberDirectory(memberId)}/${productId}`;
  const getPath = (fileName: string) => `${directoryPath}/${fileName}`;

  async function readValue<Value>(fileName: string, format: StoredFormat<Value>) {
    const text = await storage.readText(getPath(fileName)).catch(() => undefined);
    return text === undefined ? undefined : parseVersioned(format, text);
  }

  /** Describes a container whose record was lost with an unreadable metadata file. */
  async function inferRecord(
    track: CatalogTrack,
    quality: MediaFormat['quality'],
    { product }: CatalogEntry,
  ) {
    const { id, bitDepth, sampleRateHz } = track;
    return {
      format: quality === 'hiRes' ? { quality, bitDepth, sampleRateHz } : { quality },
      bytes: (await storage.getFileSize(getPath(getContainerFileName(id, quality)))) ?? 0,
      downloadedAt: Date.parse(product.purchasedAt),
    };
  }

  async function describeContainers(metadata: ProductMetadata, fileNames: Set<string>) {
    const files = new Map<string, DownloadedFile>();
    for (const track of metadata.tracks) {
      const quality = QUALITIES_BY_PREFERENCE.find((candidate) =>
        fileNames.has(getContainerFileName(track.id, candidate)),
      );
      if (!quality) continue;
      const fileName = getContainerFileName(track.id, quality);
      const record = metadata.containers[fileName] ?? (await inferRecord(track, quality, metadata));
      files.set(track.id, { ...record, path: getPath(fileName) });
    }
    return files;
  }

  /** Also deletes the temporary files of an interrupted write. */
  async function listFileNames(): Promise<Set<string>> {
    const fileNames = await storage.listDirectory(directoryPath);
    const temporaryNames = fileNames.filter((name) => name.endsWith(TEMPORARY_FILE_SUFFIX));
    await Promise.allSettled(temporaryNames.map((name) => storage.deletePath(getPath(name))));
    return new Set(fileNames);
  }

  async function hasContainer(): Promise<boolean> {
    const fileNames = await storage.listDirectory(directoryPath);
    return fileNames.some((name) => name.endsWith(CONTAINER_FILE_SUFFIX));
  }

  /** Returns undefined when there is no container, or no readable metadata. */
  async function readDownload(): Promise<DownloadedProduct | undefined> {
    const fileNames = await listFileNames();
    const metadata = await readValue(METADATA_FILE_NAME, METADATA_FORMAT);
    if (!metadata) return undefined;
    const files = await describeContainers(metadata, fileNames);
    if (files.size === 0) return undefined;

    const getUri = (name: string) =>
      fileNames.has(name) ? storage.getUri(getPath(name)) : undefined;
    return {
      product: metadata.product,
      tracks: metadata.tracks,
      files,
      artworkUri: getUri(COVER_FILE_NAME),
      thumbnailUri: getUri(THUMBNAIL_FILE_NAME),
      attachmentVersions: Object.fromEntries(
        Object.entries(metadata.attachmentVersions).filter(([name]) => fileNames.has(name)),
      ),
    };
  }

  async function saveMetadata(
    { product, tracks }: CatalogEntry,
    attachments: Attachment[],
    newContainers: ProductMetadata['containers'] = {},
  ): Promise<void> {
    const saved = await readValue(METADATA_FILE_NAME, METADATA_FORMAT);
    const attachmentVersions = { ...saved?.attachmentVersions };
    for (const { fileName, version, contents } of attachments) {
      await writeFileAtomically(storage, getPath(fileName), contents);
      attachmentVersions[fileName] = version;
    }
    const containers = { ...saved?.containers, ...newContainers };
    const metadata = { product, tracks, containers, attachmentVersions };
    const text = serializeVersioned(METADATA_FORMAT, metadata);
    await writeFileAtomically(storage, getPath(METADATA_FILE_NAME), text);
  }

  async function deleteContainers(
    trackId: string,
    keptQuality: MediaFormat['quality'],
  ): Promise<void> {
    for (const quality of QUALITIES_BY_PREFERENCE) {
      if (quality !== keptQuality)
        await storage.deletePath(getPath(getContainerFileName(trackId, quality)));
    }
  }

  /** The move makes the track downloaded. An earlier copy stays playable until then. */
  async function addContainer(
    entry: CatalogEntry,
    attachments: Attachment[],
    { trackId, partialFilePath, format, bytes }: ReceivedContainer,
  ): Promise<void> {
    const fileName = getContainerFileName(trackId, format.quality);
    await saveMetadata(entry, attachments, {
      [fileName]: { format, bytes, downloadedAt: Date.now() },
    });
    await storage.moveFile(partialFilePath, getPath(fileName));
    await deleteContainers(trackId, format.quality);
  }

  return {
    hasContainer,
    readDownload,
    saveMetadata,
    addContainer,
    readLyrics: (trackId: string) => readValue(getLyricsFileName(trackId), LYRICS_FORMAT),
    deleteDirectory: () => storage.deletePath(directoryPath),
  };
}

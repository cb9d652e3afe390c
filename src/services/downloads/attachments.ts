import type { MemberApi } from '@/api/createMemberApi';
import {
  COVER_FILE_NAME,
  getLyricsFileName,
  THUMBNAIL_FILE_NAME,
} from '@/core/downloads/downloadPaths';
import { serializeVersioned } from '@/core/storage/versionedJson';
import type { CatalogEntry, DownloadedProduct } from '@/stores/downloadStore';

import { LYRICS_FORMAT } from './storedFormats';

/** A cover or lyrics file that is saved beside the containers, for offline use. */
export interface Attachment {
  fileName: string;
  /** An image's URL, which is content-addressed, or the revision of the lyrics. */
  version: string;
  contents: string | Uint8Array;
}

interface AttachmentSource extends Omit<Attachment, 'contents'> {
  fetchContents(): Promise<Attachment['contents']>;
}

function listSources(memberApi: MemberApi, { product, tracks }: CatalogEntry): AttachmentSource[] {
  const images = [
    { fileName: COVER_FILE_NAME, url: product.coverUrl },
    { fileName: THUMBNAIL_FILE_NAME, url: product.coverThumbnailUrl },
  ].flatMap(({ fileName, url }) =>
    url ? { fileName, version: url, fetchContents: () => memberApi.fetchImage(url) } : [],
  );

  const lyrics = tracks
    .filter((track) => track.hasLyrics)
    .map(({ id, lyricsRevision }) => ({
      fileName: getLyricsFileName(id),
      version: String(lyricsRevision),
      fetchContents: async () => serializeVersioned(LYRICS_FORMAT, await memberApi.fetchLyrics(id)),
    }));
  return [...images, ...lyrics];
}

/** Omits an attachment whose request fails: the next refresh of the purchases requests it again. */
export async function fetchMissingAttachments(
  memberApi: MemberApi,
  entry: CatalogEntry,
  download: DownloadedProduct | undefined,
): Promise<Attachment[]> {
  const results = await Promise.allSettled(
    listSources(memberApi, entry)
      .filter(({ fileName, version }) => download?.attachmentVersions[fileName] !== version)
      .map(async ({ fetchContents, ...source }) => ({
        ...source,
        contents: await fetchContents(),
      })),
  );
  return results.flatMap((result) => (result.status === 'fulfilled' ? result.value : []));
}

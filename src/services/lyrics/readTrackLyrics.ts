import type { DeviceTrack, Track } from '@/core/library/track';
import type { Lyrics } from '@/core/lyrics/lyrics';
import { parseLrcDocument } from '@/core/lyrics/parseLrcDocument';
import type { DeviceLibrary } from '@/platform/deviceLibrary';
import type { DownloadService } from '@/services/downloads/createDownloadService';
import type { ServiceContext } from '@/services/serviceContext';

import { readLyricsFile } from './readLyricsFile';

async function readDeviceLyrics(deviceLibrary: DeviceLibrary, track: DeviceTrack): Promise<Lyrics> {
  const item = { id: track.systemId, filePath: track.filePath };
  const siblingFile = await deviceLibrary.findSiblingLyricsFile(item);
  const text = siblingFile
    ? await readLyricsFile(siblingFile)
    : await deviceLibrary.readEmbeddedLyrics(item);
  return parseLrcDocument(text ?? '');
}

/** Reads the lyrics that come with `track`. They have no lines only when it is known to have none. */
export async function readTrackLyrics(
  { platform, memberApi }: ServiceContext,
  downloadService: DownloadService,
  track: Track,
): Promise<Lyrics> {
  if (track.source === 'device') return readDeviceLyrics(platform.deviceLibrary, track);
  const savedLines = await downloadService.readSavedLyrics(track.id);
  const lines = savedLines ?? (await memberApi.fetchLyrics(track.id));
  return { isSynced: lines.some((line) => line.startMs > 0 || line.words?.length), lines };
}

import type { DeviceTrack } from '@/core/library/track';
import {
  UNKNOWN_ALBUM_TITLE,
  UNKNOWN_ARTIST_NAME,
  UNKNOWN_TITLE,
} from '@/core/library/unknownTags';
import type { DeviceAudioItem } from '@/platform/deviceLibrary';

const DIRECTORY_OR_EXTENSION_PATTERN = /^.*\/|\.[^./]*$/g;

function getTitle({ title, filePath }: DeviceAudioItem): string {
  return title?.trim() || filePath?.replace(DIRECTORY_OR_EXTENSION_PATTERN, '') || UNKNOWN_TITLE;
}

export function convertToDeviceTrack(item: DeviceAudioItem, idPrefix: string): DeviceTrack {
  return {
    id: idPrefix + item.id,
    source: 'device',
    systemId: item.id,
    uri: item.uri,
    filePath: item.filePath,
    title: getTitle(item),
    artistName: item.artistName?.trim() || UNKNOWN_ARTIST_NAME,
    albumTitle: item.albumTitle?.trim() || UNKNOWN_ALBUM_TITLE,
    albumArtistName: item.albumArtistName?.trim() || undefined,
    discNumber: item.discNumber ?? 1,
    trackNumber: item.trackNumber ?? 0,
    durationMs: item.durationMs,
    artworkUri: item.artworkUri,
    thumbnailUri: item.artworkUri,
    addedAt: item.addedAt,
    availability: 'playable',
  };
}

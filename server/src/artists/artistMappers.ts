import type { Config } from '../config.ts';
import { getArtistStoreUrl, getImageUrl } from '../http/urls.ts';
import type { ArtistRow, MemberArtistRow } from './artistRepository.ts';
import type { AdminArtist, Artist } from './artistSchemas.ts';

export function toAdminArtist(config: Config, artist: ArtistRow): AdminArtist {
  return {
    id: artist.id,
    name: artist.name,
    phoneticName: artist.phoneticName ?? undefined,
    imageUrl: getImageUrl(config, artist.imageDigest, 'full'),
    imageThumbnailUrl: getImageUrl(config, artist.imageDigest, 'thumbnail'),
    latestCoverUrl: getImageUrl(config, artist.latestCoverDigest, 'thumbnail'),
    externalArtistId: artist.externalArtistId ?? undefined,
    storeUrl: getArtistStoreUrl(config, artist.id),
  };
}

export function toArtist(config: Config, artist: MemberArtistRow): Artist {
  return { ...toAdminArtist(config, artist), followed: artist.followerId !== null };
}

import type { Config } from '../config.ts';
import { getImageUrl, getProductStoreUrl } from '../http/urls.ts';
import { getDeliveredQuality } from '../purchases/eligibility.ts';
import type { AdminProduct, CatalogProduct, CatalogTrack, Release } from './catalogSchemas.ts';
import type { ProductRow } from './productRepository.ts';
import { findMedia, type TrackWithMedia } from './trackRepository.ts';

const DEFAULT_SEED_COLOR = '#0D7A42';

export function toRelease(config: Config, product: ProductRow): Release {
  return {
    id: product.id,
    type: product.type,
    title: product.title,
    releaseDate: product.releaseDate,
    coverUrl: getImageUrl(config, product.coverDigest, 'full'),
    coverThumbnailUrl: getImageUrl(config, product.coverDigest, 'thumbnail'),
    storeUrl: getProductStoreUrl(config, product.id),
  };
}

export function toCatalogProduct(config: Config, product: ProductRow): CatalogProduct {
  const { themeSongCategory: category, themeSongTitle: title } = product;
  return {
    artistId: product.artistId,
    artistName: product.artistName,
    seedColor: product.seedColor ?? DEFAULT_SEED_COLOR,
    multiDeviceEligible: Boolean(product.multiDeviceEligible),
    carryOverEligible: Boolean(product.carryOverEligible),
    themeSong: category && title ? { category, title } : undefined,
    ...toRelease(config, product),
  };
}

export function toCatalogTrack(product: ProductRow, track: TrackWithMedia): CatalogTrack {
  const quality = getDeliveredQuality(product.type, 'hiRes');
  const media = findMedia(track, quality);
  return {
    id: track.id,
    title: track.title,
    phoneticTitle: track.phoneticTitle ?? undefined,
    artistName: track.artistName ?? product.artistName,
    discNumber: track.discNumber,
    trackNumber: track.trackNumber,
    durationMs: (media ?? track.media[0])?.durationMs ?? 0,
    quality,
    bitDepth: media?.bitDepth ?? undefined,
    sampleRateHz: media?.sampleRateHz ?? undefined,
    hasLyrics: track.lyricsRevision > 0,
    lyricsRevision: track.lyricsRevision,
  };
}

export function toAdminProduct(
  config: Config,
  product: ProductRow,
  tracks: TrackWithMedia[],
): AdminProduct {
  return {
    ...toCatalogProduct(config, product),
    tracks: tracks.map((track) => ({
      ...toCatalogTrack(product, track),
      uploadedQualities: track.media.map((media) => media.quality),
    })),
  };
}

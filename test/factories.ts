import type { Account, Artist, CatalogTrack, NewsItem } from '@/api/types';
import type { DeviceTrack, StoreTrack } from '@/core/library/track';
import type { DeviceAudioItem } from '@/platform/deviceLibrary';

import type { FixturePurchase } from '../dev/fixtures/fixtureTypes';
import { getDeliveredQuality } from '../server/src/purchases/eligibility';

export const TRACK_DURATION_MS = 200_000;

export function buildAccount(fields: Partial<Account> = {}): Account {
  return {
    id: 'account-1',
    memberId: 'member-1',
    displayName: 'Mika Sato',
    clubMember: true,
    ...fields,
  };
}

export function buildArtist({ id = 'artist-1', ...fields }: Partial<Artist> = {}): Artist {
  return {
    id,
    name: 'Nagi Shirosawa',
    storeUrl: `https://store.test/artists/${id}`,
    followed: false,
    ...fields,
  };
}

/** By default an eligible hi-res single whose one track is `<id>-1`. */
export function buildProduct({
  id = 'product-1',
  ...fields
}: Partial<FixturePurchase> = {}): FixturePurchase {
  return {
    id,
    type: 'hiResSingle',
    title: 'Room 504',
    artistId: 'artist-1',
    artistName: 'Nagi Shirosawa',
    coverUrl: `https://server.test/images/${id}-full.jpg`,
    coverThumbnailUrl: `https://server.test/images/${id}-list.jpg`,
    seedColor: '#C2507F',
    storeUrl: `https://store.test/products/${id}`,
    releaseDate: '2026-10-09',
    purchasedAt: '2026-10-10T09:00:00.000Z',
    purchaseChannel: 'smartphone',
    multiDeviceEligible: true,
    carryOverEligible: false,
    trackIds: [`${id}-1`],
    ...fields,
  };
}

/** A full-length ringtone-song bought on a feature phone in June 2007. */
export function buildCarryOverProduct(fields: Partial<FixturePurchase> = {}): FixturePurchase {
  return buildProduct({
    type: 'fullRingtoneSong',
    title: 'Call Me After Nine',
    purchasedAt: '2007-06-15T09:00:00.000Z',
    purchaseChannel: 'featurePhone',
    multiDeviceEligible: false,
    carryOverEligible: true,
    ...fields,
  });
}

/** An only track has the product's title; the others are "<title> 1", "<title> 2" and so on. */
export function buildCatalogTracks(product: FixturePurchase): CatalogTrack[] {
  const quality = getDeliveredQuality(product.type, 'hiRes');
  return product.trackIds.map((id, index) => ({
    id,
    productId: product.id,
    title: product.trackIds.length === 1 ? product.title : `${product.title} ${index + 1}`,
    artistId: product.artistId,
    artistName: product.artistName,
    albumTitle: product.title,
    discNumber: 1,
    trackNumber: index + 1,
    durationMs: TRACK_DURATION_MS,
    quality,
    ...(quality === 'hiRes' && { bitDepth: 24, sampleRateHz: 96_000 }),
    hasLyrics: false,
    lyricsRevision: 0,
  }));
}

/** The unencrypted bytes that the fake server holds for a track. */
export function buildMedia(trackId: string, quality: CatalogTrack['quality']): Buffer {
  return Buffer.alloc(quality === 'k320' ? 1_000 : 3_000, `${trackId}.${quality};`);
}

export function buildNewsItem(fields: Partial<NewsItem> = {}): NewsItem {
  return {
    id: 'news-1',
    artistId: 'artist-1',
    artistName: 'Nagi Shirosawa',
    kind: 'release',
    title: 'Room 504',
    date: '2027-01-08',
    ...fields,
  };
}

const TRACK_TAGS = {
  title: 'Another Mile of Sky',
  artistName: 'The Paper Terraces',
  albumTitle: 'Long Way Round',
  discNumber: 1,
  trackNumber: 1,
  durationMs: TRACK_DURATION_MS,
  addedAt: Date.parse('2026-06-01T00:00:00Z'),
};

/** The app's track for it has the id `device:<id>`. */
export function buildAudioItem({
  id = '1',
  ...fields
}: Partial<DeviceAudioItem> = {}): DeviceAudioItem {
  return { ...TRACK_TAGS, id, uri: `content://media/audio/${id}`, ...fields };
}

export function buildDeviceTrack(fields: Partial<DeviceTrack> = {}): DeviceTrack {
  return {
    ...TRACK_TAGS,
    id: 'device:1',
    source: 'device',
    systemId: '1',
    uri: 'content://media/audio/1',
    availability: 'playable',
    ...fields,
  };
}

export function buildStoreTrack(fields: Partial<StoreTrack> = {}): StoreTrack {
  return {
    ...TRACK_TAGS,
    id: 'product-1-1',
    source: 'store',
    productId: 'product-1',
    artistId: 'artist-1',
    storeUrl: 'https://store.test/products/product-1',
    format: { quality: 'hiRes', bitDepth: 24, sampleRateHz: 96_000 },
    availability: 'playable',
    ...fields,
  };
}

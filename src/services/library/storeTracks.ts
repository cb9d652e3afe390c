import type { Artist, CatalogTrack, Product, Purchases } from '@/api/types';
import { indexById } from '@/core/collections/indexById';
import type { StoreTrack } from '@/core/library/track';
import type { DownloadedProduct } from '@/stores/downloadStore';
import { selectCatalogEntry } from '@/stores/selectCatalogEntry';

function convertToStoreTrack(track: CatalogTrack, product: Product, artists: Artist[]): StoreTrack {
  const artist = indexById(artists).get(product.artistId);
  return {
    id: track.id,
    source: 'store',
    productId: product.id,
    artistId: product.artistId,
    title: track.title,
    phoneticTitle: track.phoneticTitle,
    artistName: track.artistName,
    phoneticArtistName: artist?.name === track.artistName ? artist.phoneticName : undefined,
    albumTitle: track.albumTitle,
    albumArtistName: product.artistName,
    discNumber: track.discNumber,
    trackNumber: track.trackNumber,
    durationMs: track.durationMs,
    artworkUri: product.coverUrl,
    thumbnailUri: product.coverThumbnailUrl,
    seedColor: product.seedColor,
    storeUrl: product.storeUrl,
    themeSong: product.themeSong,
    format: { quality: track.quality, bitDepth: track.bitDepth, sampleRateHz: track.sampleRateHz },
    addedAt: 0,
    availability: 'notDownloaded',
  };
}

export function createPurchasedTracks(purchases: Purchases, productId: string): StoreTrack[] {
  const entry = selectCatalogEntry(purchases, productId);
  if (!entry) return [];
  return entry.tracks.map((track) => convertToStoreTrack(track, entry.product, purchases.artists));
}

/** Returns every track of the product, whether or not it has a file. */
export function createDownloadedTracks(
  download: DownloadedProduct,
  artists: Artist[],
  availability: 'playable' | 'locked',
): StoreTrack[] {
  return download.tracks.map((catalogTrack) => {
    const track = convertToStoreTrack(catalogTrack, download.product, artists);
    const file = download.files.get(track.id);
    if (!file) return track;
    return {
      ...track,
      artworkUri: download.artworkUri ?? track.artworkUri,
      thumbnailUri: download.thumbnailUri ?? track.thumbnailUri,
      format: file.format,
      addedAt: file.downloadedAt,
      availability,
    };
  });
}

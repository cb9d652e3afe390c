import { toCatalogProduct, toCatalogTrack } from '../catalog/catalogMappers.ts';
import { findMedia, type TrackMedia, type TrackWithMedia } from '../catalog/trackRepository.ts';
import type { Config } from '../config.ts';
import { getContainerLength } from '../downloads/container.ts';
import {
  getDeliveredQuality,
  getDownloadEligibility,
  isMultiDeviceEligible,
  type ProductType,
  type RequestedQuality,
} from './eligibility.ts';
import type { PurchasedProductRow } from './purchaseRepository.ts';
import type { Product, Track } from './purchaseSchemas.ts';

export function toEligibilityInput(product: PurchasedProductRow) {
  return {
    type: product.type,
    purchaseChannel: product.purchaseChannel,
    purchasedAt: product.purchasedAt,
    multiDeviceEligible: Boolean(product.multiDeviceEligible),
    carryOverEligible: Boolean(product.carryOverEligible),
  };
}

/** Returns one file for each track, or undefined if any track lacks the delivered quality. */
export function getDeliveredMedia(
  type: ProductType,
  tracks: TrackWithMedia[],
  requestedQuality: RequestedQuality,
): TrackMedia[] | undefined {
  const quality = getDeliveredQuality(type, requestedQuality);
  const media = tracks.map((track) => findMedia(track, quality));
  return media.every((file) => file !== undefined) ? media : undefined;
}

export function toProduct(
  config: Config,
  product: PurchasedProductRow,
  tracks: TrackWithMedia[],
): Product {
  const eligibilityInput = toEligibilityInput(product);
  const downloadEligibility = getDownloadEligibility(eligibilityInput);

  function getDownloadBytes(requestedQuality: RequestedQuality): number {
    if (downloadEligibility === 'none') return 0;
    const media = getDeliveredMedia(product.type, tracks, requestedQuality) ?? [];
    return media.reduce((total, file) => total + getContainerLength(file.byteLength), 0);
  }

  return {
    purchasedAt: product.purchasedAt.toISOString(),
    purchaseChannel: product.purchaseChannel,
    downloadEligibility,
    trackIds: tracks.map((track) => track.id),
    downloadBytes: { hiRes: getDownloadBytes('hiRes'), k320: getDownloadBytes('k320') },
    ...toCatalogProduct(config, product),
    multiDeviceEligible: isMultiDeviceEligible(eligibilityInput),
  };
}

export function toTrack(product: PurchasedProductRow, track: TrackWithMedia): Track {
  return {
    productId: product.id,
    artistId: product.artistId,
    albumTitle: product.title,
    ...toCatalogTrack(product, track),
  };
}

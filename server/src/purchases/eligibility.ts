export const PRODUCT_TYPES = [
  'single',
  'hiResSingle',
  'album',
  'hiResAlbum',
  'fullRingtoneSong',
  'fullPlusRingtoneSong',
  'videoClip',
  'shortRingtoneSong',
] as const;
export const PURCHASE_CHANNELS = ['smartphone', 'pc', 'console', 'featurePhone'] as const;
export const DOWNLOAD_ELIGIBILITIES = ['multiDevice', 'carryOver', 'none'] as const;
export const REQUESTED_QUALITIES = ['hiRes', 'k320'] as const;
export const MEDIA_QUALITIES = [...REQUESTED_QUALITIES, 'video'] as const;

export type ProductType = (typeof PRODUCT_TYPES)[number];
export type PurchaseChannel = (typeof PURCHASE_CHANNELS)[number];
export type DownloadEligibility = (typeof DOWNLOAD_ELIGIBILITIES)[number];
export type RequestedQuality = (typeof REQUESTED_QUALITIES)[number];
export type MediaQuality = (typeof MEDIA_QUALITIES)[number];

export const MEDIA_CONTENT_TYPES = {
  hiRes: 'audio/flac',
  k320: 'audio/mpeg',
  video: 'video/mp4',
} as const satisfies Record<MediaQuality, string>;

const CARRY_OVER_START = new Date('2005-11-01T00:00:00Z');
const CARRY_OVER_TYPES: ProductType[] = ['single', 'fullRingtoneSong', 'fullPlusRingtoneSong'];
const HI_RES_TYPES: ProductType[] = ['hiResSingle', 'hiResAlbum'];

interface EligibilityInput {
  type: ProductType;
  purchaseChannel: PurchaseChannel;
  purchasedAt: Date;
  multiDeviceEligible: boolean;
  carryOverEligible: boolean;
}

/** A feature-phone purchase never uses multi-device download, which has no device limit. */
export function isMultiDeviceEligible(purchase: EligibilityInput): boolean {
  return purchase.multiDeviceEligible && purchase.purchaseChannel !== 'featurePhone';
}

function canCarryOver(purchase: EligibilityInput): boolean {
  return (
    purchase.purchaseChannel === 'featurePhone' &&
    purchase.carryOverEligible &&
    CARRY_OVER_TYPES.includes(purchase.type) &&
    purchase.purchasedAt >= CARRY_OVER_START
  );
}

/** The result is independent of the device; `carryOver` additionally requires a registered one. */
export function getDownloadEligibility(purchase: EligibilityInput): DownloadEligibility {
  if (isMultiDeviceEligible(purchase) && purchase.type !== 'shortRingtoneSong') {
    return 'multiDevice';
  }
  return canCarryOver(purchase) ? 'carryOver' : 'none';
}

/** No hi-res type can be carried over, so carry-over always resolves to `k320`. */
export function getDeliveredQuality(
  type: ProductType,
  requestedQuality: RequestedQuality,
): MediaQuality {
  if (type === 'videoClip') return 'video';
  return HI_RES_TYPES.includes(type) ? requestedQuality : 'k320';
}

export function getDeliveredType(type: ProductType, eligibility: DownloadEligibility): ProductType {
  return eligibility === 'carryOver' && type === 'fullRingtoneSong' ? 'single' : type;
}

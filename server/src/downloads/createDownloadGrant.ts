import { getRegistrationStatus } from '../carry-over/carryOverRepository.ts';
import { listTracks } from '../catalog/trackRepository.ts';
import { NotFoundError, ProblemError } from '../http/problem.ts';
import type { MemberContext } from '../http/route.ts';
import {
  getDeliveredType,
  getDownloadEligibility,
  MEDIA_CONTENT_TYPES,
  type DownloadEligibility,
  type RequestedQuality,
} from '../purchases/eligibility.ts';
import { getDeliveredMedia, toEligibilityInput } from '../purchases/purchaseMappers.ts';
import { findPurchase } from '../purchases/purchaseRepository.ts';
import { getContainerLength } from './container.ts';
import { getDeviceKey } from './deviceKeyRepository.ts';
import type { DownloadGrant } from './downloadSchemas.ts';
import { createFileUrl } from './fileUrl.ts';

// The phone's OS may start a queued transfer many hours later.
const FILE_URL_LIFETIME_MS = 24 * 60 * 60_000;

async function assertDownloadAllowed(
  { database, session }: MemberContext,
  productId: string,
  eligibility: DownloadEligibility,
): Promise<void> {
  if (eligibility === 'multiDevice') return;
  if (eligibility === 'none') {
    throw new ProblemError(
      'product_ineligible',
      `Product ${productId} is not eligible for download`,
    );
  }
  const { deviceRegistered } = await getRegistrationStatus(database, session);
  if (!deviceRegistered) {
    throw new ProblemError(
      'device_not_registered',
      `Device ${session.deviceId} is not registered for carry-over`,
    );
  }
}

export async function createDownloadGrant(
  context: MemberContext,
  productId: string,
  requestedQuality: RequestedQuality,
): Promise<DownloadGrant> {
  const { config, database, session } = context;
  const product = await findPurchase(database, { memberId: session.memberId, productId });
  if (!product) throw new NotFoundError('Product', productId);

  const eligibility = getDownloadEligibility(toEligibilityInput(product));
  await assertDownloadAllowed(context, productId, eligibility);

  const tracks = await listTracks(database, [productId]);
  const media = getDeliveredMedia(product.type, tracks, requestedQuality);
  if (!media) {
    throw new ProblemError(
      'media_unavailable',
      `Product ${productId} has a track without media for requested quality ${requestedQuality}`,
    );
  }

  const deviceKey = await getDeviceKey(database, session);
  const expiresAtMs = Date.now() + FILE_URL_LIFETIME_MS;
  return {
    deviceKey: deviceKey.toString('base64'),
    expiresAt: new Date(expiresAtMs).toISOString(),
    productType: getDeliveredType(product.type, eligibility),
    files: media.map((file) => ({
      trackId: file.trackId,
      url: createFileUrl(config, { ...session, digest: file.digest, expiresAtMs }),
      bytes: getContainerLength(file.byteLength),
      quality: file.quality,
      contentType: MEDIA_CONTENT_TYPES[file.quality],
      bitDepth: file.bitDepth ?? undefined,
      sampleRateHz: file.sampleRateHz ?? undefined,
    })),
  };
}

import { expect } from 'vitest';
import { getContainerLength } from '../src/downloads/container.ts';
import {
  buildTrack,
  putMedia,
  putMember,
  putProduct,
  putPurchase,
  putPurchasedProduct,
  putRegistration,
} from './support/adminRequests.ts';
import { TEST_ENVIRONMENT } from './support/environment.ts';
import { test } from './support/fixtures.ts';
import { FLAC } from './support/media.ts';
import { createMemberClient } from './support/signIn.ts';
import type { Client } from './support/testServer.ts';

function requestGrant(member: Client, quality = 'hiRes') {
  return member.get('/products/product-1/download').query({ quality });
}

test("grants a hi-res file with the device's key", async ({ server, member }) => {
  await putPurchasedProduct(server);
  const {
    body: { deviceKey },
  } = await member.get('/account/device-key');

  const response = await requestGrant(member);

  expect(response.body).toEqual({
    deviceKey,
    expiresAt: expect.any(String),
    productType: 'hiResSingle',
    files: [
      {
        trackId: 'track-1',
        url: expect.stringContaining(`${TEST_ENVIRONMENT.PUBLIC_URL}/files/`),
        bytes: getContainerLength(FLAC.length),
        quality: 'hiRes',
        contentType: 'audio/flac',
        bitDepth: 24,
        sampleRateHz: 96_000,
      },
    ],
  });
});

test('sends a grant with Cache-Control: no-store', async ({ server, member }) => {
  await putPurchasedProduct(server);

  await requestGrant(member).expect(200).expect('Cache-Control', 'no-store');
});

test('grants a hi-res product at 320k on request', async ({ server, member }) => {
  await putPurchasedProduct(server);

  const { body } = await requestGrant(member, 'k320');

  expect(body.files).toMatchObject([{ quality: 'k320', contentType: 'audio/mpeg' }]);
});

test('grants a video clip as MP4', async ({ server, member }) => {
  await putPurchasedProduct(server, { type: 'videoClip' });
  await putMedia(server, 'video');

  const { body } = await requestGrant(member);

  expect(body.files).toMatchObject([{ quality: 'video', contentType: 'video/mp4' }]);
});

test.for(['hiRes', 'k320'])(
  'delivers a carried-over fullRingtoneSong as a 320k single when %s is requested',
  async (quality, { server, member }) => {
    await putPurchasedProduct(
      server,
      { type: 'fullRingtoneSong' },
      { purchaseChannel: 'featurePhone' },
    );
    await putRegistration(server, 'device-1');

    const { body } = await requestGrant(member, quality);

    expect(body).toMatchObject({ productType: 'single', files: [{ quality: 'k320' }] });
  },
);

test.for([
  ['single', 'featurePhone', '2005-11-01T00:00:00Z', 'device-1', 200, undefined],
  ['single', 'featurePhone', '2005-11-01T00:00:00Z', 'device-2', 403, 'device_not_registered'],
  ['single', 'featurePhone', '2005-10-31T23:59:59.999Z', 'device-1', 403, 'product_ineligible'],
  ['album', 'featurePhone', '2007-01-01T00:00:00Z', 'device-1', 403, 'product_ineligible'],
  ['single', 'console', '2007-01-01T00:00:00Z', 'device-2', 200, undefined],
  ['shortRingtoneSong', 'pc', '2007-01-01T00:00:00Z', 'device-1', 403, 'product_ineligible'],
] as const)(
  'answers device-1 for a %s bought on %s at %s, with %s registered, with %i',
  async (
    [type, purchaseChannel, purchasedAt, registeredDeviceId, status, code],
    { server, member },
  ) => {
    await putPurchasedProduct(server, { type }, { purchaseChannel, purchasedAt });
    await putRegistration(server, registeredDeviceId);

    const response = await requestGrant(member).expect(status);

    expect(response.body.code).toBe(code);
  },
);

test('refuses a product that has become ineligible', async ({ server, member }) => {
  await putPurchasedProduct(server);
  await putProduct(server, { multiDeviceEligible: false });

  const { body } = await requestGrant(member);

  expect(body).toMatchObject({ status: 403, code: 'product_ineligible' });
});

test('refuses a whole album while one track lacks media', async ({ server, member }) => {
  const tracks = [buildTrack(), buildTrack({ id: 'track-2', trackNumber: 2 })];
  await putPurchasedProduct(server, { type: 'album', tracks });

  const { body } = await requestGrant(member);

  expect(body).toMatchObject({ status: 409, code: 'media_unavailable' });
});

test('does not substitute 320k for missing hi-res media', async ({ server, member }) => {
  await putProduct(server);
  await putMedia(server, 'k320');
  await putPurchase(server);

  await requestGrant(member).expect(409);
});

test("answers 404 for another member's purchase", async ({ server }) => {
  await putPurchasedProduct(server);
  await putMember(server, { id: 'member-2' });

  await requestGrant(await createMemberClient(server, { memberId: 'member-2' })).expect(404);
});

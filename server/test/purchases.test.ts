import { describe, expect } from 'vitest';
import { getContainerLength } from '../src/downloads/container.ts';
import { purchasesSchema } from '../src/purchases/purchaseSchemas.ts';
import {
  buildTrack,
  putArtist,
  putImage,
  putLyrics,
  putMedia,
  putMember,
  putProduct,
  putPurchase,
  putPurchasedProduct,
} from './support/adminRequests.ts';
import { freezeClock } from './support/clock.ts';
import { TEST_ENVIRONMENT } from './support/environment.ts';
import { test } from './support/fixtures.ts';
import { buildFlac, FLAC, MP3 } from './support/media.ts';
import { createMemberClient } from './support/signIn.ts';
import type { Client, TestServer } from './support/testServer.ts';

test('returns empty lists to a member who has bought nothing', async ({ server }) => {
  await putPurchasedProduct(server);
  await putMember(server, { id: 'member-2' });
  const otherMember = await createMemberClient(server, { memberId: 'member-2' });

  await otherMember.get('/purchases').expect(200, { products: [], tracks: [], artists: [] });
});

test('describes a purchased product', async ({ server, member }) => {
  await putPurchasedProduct(server, { themeSong: { category: 'anime', title: '八月の電線' } });

  const { body } = await member.get('/purchases');

  expect(body.products).toEqual([
    {
      id: 'product-1',
      type: 'hiResSingle',
      title: 'Harbour Lights',
      artistId: 'artist-1',
      artistName: 'Nagi Shirosawa',
      seedColor: '#0D7A42',
      releaseDate: '2005-01-01',
      purchasedAt: '2007-06-01T12:00:00.000Z',
      purchaseChannel: 'pc',
      multiDeviceEligible: true,
      carryOverEligible: true,
      downloadEligibility: 'multiDevice',
      storeUrl: `${TEST_ENVIRONMENT.STORE_URL}/products/product-1`,
      trackIds: ['track-1'],
      downloadBytes: {
        hiRes: getContainerLength(FLAC.length),
        k320: getContainerLength(MP3.length),
      },
      themeSong: { category: 'anime', title: '八月の電線' },
    },
  ]);
});

test('describes a track with the properties read from its media', async ({ server, member }) => {
  await putPurchasedProduct(server);

  const { body } = await member.get('/purchases');

  expect(body.tracks).toEqual([
    {
      ...buildTrack(),
      productId: 'product-1',
      artistId: 'artist-1',
      artistName: 'Nagi Shirosawa',
      albumTitle: 'Harbour Lights',
      durationMs: 250,
      quality: 'hiRes',
      bitDepth: 24,
      sampleRateHz: 96_000,
      hasLyrics: false,
      lyricsRevision: 0,
    },
  ]);
});

test('matches the published schema', async ({ server, member }) => {
  await putPurchasedProduct(server);
  await putImage(server, '/admin/products/product-1/cover');

  const { body } = await member.get('/purchases');

  expect(purchasesSchema.parse(body)).toEqual(body);
});

test('lists the newest purchase first', async ({ server, member }) => {
  await putPurchasedProduct(server);
  await putProduct(server, { id: 'product-2' });
  await putPurchase(server, { id: 'product-2', purchasedAt: '2020-01-01T00:00:00Z' });

  const { body } = await member.get('/purchases');

  expect(body.products).toMatchObject([{ id: 'product-2' }, { id: 'product-1' }]);
});

test('orders trackIds by disc, then by track', async ({ server, member }) => {
  const tracks = [
    buildTrack({ id: 'track-1', discNumber: 2, trackNumber: 1 }),
    buildTrack({ id: 'track-2', discNumber: 1, trackNumber: 10 }),
    buildTrack({ id: 'track-3', discNumber: 1, trackNumber: 2 }),
  ];
  await putPurchasedProduct(server, { tracks });

  const { body } = await member.get('/purchases');

  expect(body.products[0].trackIds).toEqual(['track-3', 'track-2', 'track-1']);
});

test('reports a feature-phone purchase as not multiDeviceEligible', async ({ server, member }) => {
  await putPurchasedProduct(
    server,
    { type: 'fullRingtoneSong' },
    { purchaseChannel: 'featurePhone' },
  );

  const { body } = await member.get('/purchases');

  expect(body.products).toMatchObject([
    { type: 'fullRingtoneSong', multiDeviceEligible: false, downloadEligibility: 'carryOver' },
  ]);
});

test.for([
  { condition: 'is ineligible', product: { multiDeviceEligible: false } },
  {
    condition: 'lacks media',
    product: { tracks: [buildTrack(), buildTrack({ id: 'track-2', trackNumber: 2 })] },
  },
])(
  'reports 0 downloadBytes for a product that $condition',
  async ({ product }, { server, member }) => {
    await putPurchasedProduct(server, product);

    const { body } = await member.get('/purchases');

    expect(body.products[0].downloadBytes).toEqual({ hiRes: 0, k320: 0 });
  },
);

test('compresses a long response', async ({ server, member }) => {
  const tracks = Array.from({ length: 20 }, (_, index) =>
    buildTrack({ id: `track-${index}`, trackNumber: index + 1 }),
  );
  await putPurchasedProduct(server, { tracks });

  await member.get('/purchases').set('Accept-Encoding', 'gzip').expect('Content-Encoding', 'gzip');
});

describe('the ETag', () => {
  test.for([{}, { 'Cache-Control': 'no-cache' }])(
    'gives 304 while nothing changes, with request headers %o',
    async (requestHeaders, { server, member }) => {
      // The ETag also changes at 00:00 UTC.
      freezeClock();
      await putPurchasedProduct(server);
      const { headers } = await member.get('/purchases');

      await member
        .get('/purchases')
        .set({ ...requestHeaders, 'If-None-Match': headers.etag })
        .expect(304);
    },
  );

  test('differs between members with equal revisions', async ({ server, member }) => {
    await putMember(server, { id: 'member-2' });
    const otherMember = await createMemberClient(server, { memberId: 'member-2' });
    const { headers } = await member.get('/purchases');

    await otherMember.get('/purchases').set('If-None-Match', headers.etag).expect(200);
  });

  test.for<[string, (server: TestServer, member: Client) => PromiseLike<unknown>]>([
    ['a purchase', (server) => putPurchase(server, { id: 'product-2' })],
    ['a refund', (server) => server.admin.delete('/admin/members/member-1/purchases/product-1')],
    ['an eligibility flag', (server) => putProduct(server, { multiDeviceEligible: false })],
    ['a cover', (server) => putImage(server, '/admin/products/product-1/cover')],
    ['lyrics', (server) => putLyrics(server, [{ startMs: 0, text: 'Salt' }])],
    ['media', (server) => putMedia(server, 'hiRes', buildFlac(50_000))],
    ["an artist's name", (server) => putArtist(server, { name: 'Nagi' })],
    ["an artist's image", (server) => putImage(server, '/admin/artists/artist-1/image')],
    ['a follow', (_server, member) => member.put('/artists/artist-1/follow')],
  ])('changes with %s', async ([, applyChange], { server, member }) => {
    await putPurchasedProduct(server);
    await putProduct(server, { id: 'product-2' });
    const { headers, body: cachedBody } = await member.get('/purchases');

    await applyChange(server, member);

    const response = await member.get('/purchases').set('If-None-Match', headers.etag).expect(200);
    expect(response.body).not.toEqual(cachedBody);
  });
});

import { expect } from 'vitest';
import { adminProductSchema } from '../src/catalog/catalogSchemas.ts';
import {
  buildProduct,
  buildTrack,
  putLyrics,
  putMedia,
  putProduct,
} from './support/adminRequests.ts';
import { test } from './support/fixtures.ts';
import type { TestServer } from './support/testServer.ts';

async function getProduct({ admin }: TestServer) {
  const response = await admin.get('/admin/products/product-1').expect(200);
  return adminProductSchema.parse(response.body);
}

test('reads a product back as it was put', async ({ server }) => {
  const product = buildProduct({
    title: `Robert'); <b>"八月" 🎵`,
    themeSong: { category: 'tv', title: 'Night Harbour' },
    tracks: [buildTrack({ phoneticTitle: 'はちがつ', artistName: 'Nagi feat. Sumire' })],
  });

  await putProduct(server, product);

  expect(await getProduct(server)).toMatchObject(product);
});

test('keeps media and lyrics when a product is put again', async ({ server }) => {
  await putProduct(server);
  await putMedia(server, 'hiRes');
  await putLyrics(server, [{ startMs: 0, text: 'Salt' }]);

  await putProduct(server, { tracks: [buildTrack({ title: 'Renamed' })] });

  const { tracks } = await getProduct(server);
  expect(tracks).toMatchObject([
    { title: 'Renamed', uploadedQualities: ['hiRes'], hasLyrics: true },
  ]);
});

test('clears optional fields that are omitted', async ({ server }) => {
  await putProduct(server);
  const minimalProduct = await getProduct(server);
  await putProduct(server, {
    themeSong: { category: 'ad', title: 'Yuzu Soda' },
    tracks: [buildTrack({ phoneticTitle: 'ゆず', artistName: 'Guest' })],
  });

  await putProduct(server);

  expect(await getProduct(server)).toEqual(minimalProduct);
});

test('deletes a track that is omitted', async ({ server }) => {
  await putProduct(server);
  await putMedia(server, 'hiRes');

  await putProduct(server, { tracks: [buildTrack({ id: 'track-2' })] });

  expect(await getProduct(server)).toMatchObject({ tracks: [{ id: 'track-2' }] });
});

test("refuses another product's track id", async ({ server }) => {
  await putProduct(server);

  const { body } = await server.admin.put('/admin/products/product-2').send(buildProduct());

  expect(body).toMatchObject({ status: 409, code: 'track_id_in_use' });
});

test('saves no part of a refused product', async ({ server }) => {
  await putProduct(server);

  await server.admin.put('/admin/products/product-2').send(buildProduct()).expect(409);

  await server.admin.get('/admin/products/product-2').expect(404);
});

test.for([
  [500, 204],
  [501, 422],
])('answers a product of %i tracks with %i', async ([trackCount, status], { server }) => {
  const tracks = Array.from({ length: trackCount }, (_, index) =>
    buildTrack({ id: `track-${index}`, trackNumber: index + 1 }),
  );

  await server.admin.put('/admin/products/product-1').send(buildProduct({ tracks })).expect(status);
});

test('pages through the catalog', async ({ server }) => {
  const ids = Array.from({ length: 101 }, (_, index) => `product-${100 + index}`);
  await Promise.all(ids.map((id) => putProduct(server, { id })));

  const { body: firstPage } = await server.admin.get('/admin/products');
  const { body: lastPage } = await server.admin
    .get('/admin/products')
    .query({ cursor: firstPage.nextCursor });

  expect([...firstPage.items, ...lastPage.items].map((product) => product.id)).toEqual(ids);
  expect(lastPage.nextCursor).toBeNull();
});

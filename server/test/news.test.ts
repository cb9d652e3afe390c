import { expect } from 'vitest';
import { getCurrentDate } from '../src/database/database.ts';
import {
  buildNewsItem,
  putArtist,
  putImage,
  putNewsItem,
  putProduct,
} from './support/adminRequests.ts';
import { TEST_ENVIRONMENT } from './support/environment.ts';
import { test as baseTest } from './support/fixtures.ts';
import type { Client } from './support/testServer.ts';

const test = baseTest.extend('follower', async ({ member }) => {
  await member.put('/artists/artist-1/follow').expect(204);
  return member;
});

async function listItems(member: Client) {
  const response = await member.get('/news').expect(200);
  return response.body.items;
}

test('is empty for a member who follows nobody', async ({ server, member }) => {
  await putNewsItem(server);

  await member.get('/news').expect(200, { items: [], nextCursor: null });
});

test('lists the items of followed artists only', async ({ server, follower }) => {
  await putArtist(server, { id: 'artist-2' });
  await putNewsItem(server, { id: 'news-1', body: 'Six cities.' });
  await putNewsItem(server, { id: 'news-2', artistId: 'artist-2' });

  expect(await listItems(follower)).toEqual([
    buildNewsItem({ id: 'news-1', artistName: 'Nagi Shirosawa', body: 'Six cities.' }),
  ]);
});

test("merges several artists' items, newest first", async ({ server, follower }) => {
  await putArtist(server, { id: 'artist-2' });
  await follower.put('/artists/artist-2/follow');
  await putNewsItem(server, { id: 'news-1', date: '2020-03-01' });
  await putNewsItem(server, { id: 'news-2', date: '2020-01-01' });
  await putNewsItem(server, { id: 'news-3', date: '2020-02-01', artistId: 'artist-2' });

  expect(await listItems(follower)).toMatchObject([
    { id: 'news-1' },
    { id: 'news-3' },
    { id: 'news-2' },
  ]);
});

test('hides an item dated after today', async ({ server, follower }) => {
  await putNewsItem(server, { id: 'today', date: getCurrentDate() });
  await putNewsItem(server, { id: 'future', date: '2999-01-01' });

  expect(await listItems(follower)).toMatchObject([{ id: 'today' }]);
});

test('pages through items of one date without gaps or duplicates', async ({ server, follower }) => {
  const ids = Array.from({ length: 40 }, (_, index) => `news-${99 - index}`);
  await Promise.all(ids.map((id) => putNewsItem(server, { id })));

  const { body: firstPage } = await follower.get('/news');
  await putNewsItem(server, { id: 'published-between-pages', date: '2021-01-01' });
  const { body: lastPage } = await follower.get('/news').query({ cursor: firstPage.nextCursor });

  expect([...firstPage.items, ...lastPage.items].map((item) => item.id)).toEqual(ids);
  expect(lastPage.nextCursor).toBeNull();
});

test.for([
  [undefined, `${TEST_ENVIRONMENT.STORE_URL}/products/product-1`],
  ['https://artist.test/tour', 'https://artist.test/tour'],
])(
  'resolves linkUrl %s of a release to %s',
  async ([linkUrl, expectedUrl], { server, follower }) => {
    await putProduct(server);
    await putNewsItem(server, { kind: 'release', productId: 'product-1', linkUrl });

    expect(await listItems(follower)).toMatchObject([{ linkUrl: expectedUrl }]);
  },
);

test("falls back to the artist's image", async ({ server, follower }) => {
  await putNewsItem(server);
  await putImage(server, '/admin/artists/artist-1/image');
  const { body: artist } = await follower.get('/artists/artist-1');

  expect(await listItems(follower)).toMatchObject([{ imageUrl: artist.imageUrl }]);
});

test("prefers the product's cover to the artist's image", async ({ server, follower }) => {
  await putProduct(server);
  await putNewsItem(server, { productId: 'product-1' });
  await putImage(server, '/admin/artists/artist-1/image', 'red');
  await putImage(server, '/admin/products/product-1/cover', 'blue');
  const { body: product } = await server.admin.get('/admin/products/product-1');

  expect(await listItems(follower)).toMatchObject([{ imageUrl: product.coverUrl }]);
});

test("prefers the item's own image to the product's cover", async ({ server, follower }) => {
  await putProduct(server);
  await putNewsItem(server, { productId: 'product-1' });
  await putImage(server, '/admin/products/product-1/cover', 'blue');
  const [{ imageUrl: coverUrl }] = await listItems(follower);

  await putImage(server, '/admin/news/news-1/image', 'green');

  const [{ imageUrl }] = await listItems(follower);
  expect(imageUrl).not.toMatch(coverUrl);
});

test('omits a deleted item', async ({ server, follower }) => {
  await putNewsItem(server);

  await server.admin.delete('/admin/news/news-1').expect(204);

  expect(await listItems(follower)).toEqual([]);
});

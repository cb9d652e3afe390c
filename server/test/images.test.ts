import sharp from 'sharp';
import { expect } from 'vitest';
import { putProduct } from './support/adminRequests.ts';
import { test } from './support/fixtures.ts';
import { buildImage, MP3 } from './support/media.ts';
import { toPath, type TestServer } from './support/testServer.ts';

const SVG = Buffer.from('<svg xmlns="http://www.w3.org/2000/svg" width="8" height="8"/>');
const UNKNOWN_IMAGE_PATH = `/images/${'0'.repeat(64)}/full.jpg`;

async function publishCover(server: TestServer, image: Buffer) {
  await putProduct(server);
  await server.admin.put('/admin/products/product-1/cover').send(image).expect(204);
  const response = await server.admin.get('/admin/products/product-1');
  return response.body;
}

test.for([
  ['coverUrl', 1400, 700],
  ['coverThumbnailUrl', 400, 200],
])('serves %s as a JPEG of %i by %i pixels', async ([field, width, height], { server }) => {
  const product = await publishCover(server, await buildImage({ width: 2000, height: 1000 }));

  const { body } = await server.guest
    .get(toPath(product[field]))
    .expect('Content-Type', 'image/jpeg');

  expect(await sharp(body).metadata()).toMatchObject({ format: 'jpeg', width, height });
});

test('lets any site embed and cache an image', async ({ server }) => {
  const { coverUrl } = await publishCover(server, await buildImage());

  await server.guest
    .get(toPath(coverUrl))
    .expect('Cache-Control', 'public, max-age=31536000, immutable')
    .expect('Cross-Origin-Resource-Policy', 'cross-origin');
});

test('takes seedColor from the vivid part of a mostly grey cover', async ({ server }) => {
  const vividImage = await buildImage({ color: '#1848E8', width: 32, height: 32 });
  const cover = await sharp(vividImage).extend({ right: 64, background: '#808080' }).toBuffer();

  const { seedColor } = await publishCover(server, cover);

  // JPEG compression changes the low digit of each channel.
  expect(seedColor).toMatch(/^#1.4.E.$/);
});

test('prefers a large coloured area to a small, more vivid detail', async ({ server }) => {
  const detail = await buildImage({ color: '#FF8000', width: 8, height: 32 });
  const cover = await sharp(detail).extend({ right: 88, background: '#1848E8' }).toBuffer();

  const { seedColor } = await publishCover(server, cover);

  expect(seedColor).toMatch(/^#1.4.E.$/);
});

test('gives a greyscale cover a grey seedColor', async ({ server }) => {
  const cover = await sharp(await buildImage({ color: '#808080' }))
    .toColourspace('b-w')
    .toBuffer();

  const { seedColor } = await publishCover(server, cover);

  expect(seedColor).toBe('#808080');
});

test.for([
  ['audio', MP3],
  ['SVG', SVG],
  ['an empty body', Buffer.alloc(0)],
])('refuses %s', async ([, content], { server }) => {
  await server.admin.put('/admin/artists/artist-1/image').send(content).expect(422);
});

test('refuses more than 50 megapixels', async ({ server }) => {
  const image = await buildImage({ width: 10_000, height: 5001 });

  await server.admin.put('/admin/artists/artist-1/image').send(image).expect(422);
});

test('forbids caching the 404 of an unknown image', async ({ server }) => {
  await server.guest.get(UNKNOWN_IMAGE_PATH).expect(404).expect('Cache-Control', 'no-store');
});

test('reveals no file path for an unknown image', async ({ server }) => {
  const { body } = await server.guest.get(UNKNOWN_IMAGE_PATH);

  expect(body.detail).toBe(`${UNKNOWN_IMAGE_PATH} was not found`);
});

import { rm } from 'node:fs/promises';
import path from 'node:path';
import { describe, expect } from 'vitest';
import {
  buildMember,
  buildNewsItem,
  buildProduct,
  buildPurchase,
  buildTrack,
} from './support/adminRequests.ts';
import { test } from './support/fixtures.ts';
import { grantFile } from './support/grantFile.ts';
import type { Client, TestServer } from './support/testServer.ts';

const MEMBER_PATH = '/admin/members/member-1';
const PURCHASE_PATH = '/admin/members/member-1/purchases/product-1';
const ARTIST_PATH = '/admin/artists/artist-1';
const PRODUCT_PATH = '/admin/products/product-1';
const LYRICS_PATH = '/admin/tracks/track-1/lyrics';
const NEWS_PATH = '/admin/news/news-1';

test('an error is an RFC 9457 problem', async ({ server }) => {
  await server.guest
    .get('/unknown')
    .expect('Content-Type', /^application\/problem\+json/)
    .expect(404, {
      title: 'Not Found',
      status: 404,
      code: 'not_found',
      detail: 'No route matches GET /unknown',
    });
});

test.for([
  ['body.email', MEMBER_PATH, buildMember({ email: 'not-an-email' })],
  ['body.password', MEMBER_PATH, buildMember({ password: 'short' })],
  ['body.clubMember', MEMBER_PATH, buildMember({ clubMember: 'yes' })],
  ['body.purchasedAt', PURCHASE_PATH, buildPurchase({ purchasedAt: '2007-06-01' })],
  ['body.purchasedAt', PURCHASE_PATH, buildPurchase({ purchasedAt: '0000-01-01T00:00:00Z' })],
  ['body.name', ARTIST_PATH, { name: '  ' }],
  ['body.name', ARTIST_PATH, { name: 'a'.repeat(256) }],
  ['body.name', ARTIST_PATH, { name: '\ud800' }],
  ['body.externalArtistId', ARTIST_PATH, { name: 'Nagi', externalArtistId: 1e30 }],
  ['body', ARTIST_PATH, { name: 'Nagi', unknownField: true }],
  ['body', ARTIST_PATH, []],
  ['params.id', '/admin/artists/following', { name: 'Nagi' }],
  ['params.id', `/admin/artists/${'a'.repeat(65)}`, { name: 'Nagi' }],
  ['body.artistId', PRODUCT_PATH, buildProduct({ artistId: 'unknown' })],
  ['body.releaseDate', PRODUCT_PATH, buildProduct({ releaseDate: '2023-02-29' })],
  ['body.tracks', PRODUCT_PATH, buildProduct({ tracks: [] })],
  [
    'body.tracks',
    PRODUCT_PATH,
    buildProduct({ tracks: [buildTrack(), buildTrack({ trackNumber: 2 })] }),
  ],
  [
    'body.tracks',
    PRODUCT_PATH,
    buildProduct({ tracks: [buildTrack(), buildTrack({ id: 'track-2' })] }),
  ],
  ['body.tracks.0', PRODUCT_PATH, buildProduct({ tracks: [null] })],
  [
    'body.tracks.0.discNumber',
    PRODUCT_PATH,
    buildProduct({ tracks: [buildTrack({ discNumber: 70_000 })] }),
  ],
  ['body.lines', LYRICS_PATH, { lines: Array(2001).fill({ startMs: 0, text: '' }) }],
  ['body.lines.0.endMs', LYRICS_PATH, { lines: [{ startMs: 5, endMs: 4, text: '' }] }],
  ['body.linkUrl', NEWS_PATH, buildNewsItem({ linkUrl: 'javascript:void(0)' })],
  ['body.productId', NEWS_PATH, buildNewsItem({ productId: 'unknown' })],
] as const)(
  'names %s in an invalid PUT %s (case %#)',
  async ([field, urlPath, body], { server }) => {
    const response = await server.admin.put(urlPath).send(body).expect(422);

    expect(response.body.errors).toMatchObject([{ field }]);
  },
);

test.for([
  ['query.quality', '/products/product-1/download'],
  ['query.quality', '/products/product-1/download?quality=video'],
  ['query.query', '/artists?query=a&query=b'],
  ['query.cursor', '/news?cursor=yesterday'],
  ['query.cursor', '/news?cursor=2020-13-01.news-1'],
  ['params.trackId', '/lyrics/%E6%9B%B2'],
  ['params.digest', '/images/not-a-digest/full.jpg'],
  ['query.signature', `/files/${'0'.repeat(64)}`],
  ['query.code_challenge', '/auth/authorize'],
])('names %s in an invalid GET %s', async ([field, urlPath], { member }) => {
  const response = await member.get(urlPath).expect(422);

  expect(response.body.detail).toContain(field);
});

test.for([
  ['/admin/members/unknown/purchases/product-1', buildPurchase()],
  ['/admin/members/member-1/purchases/unknown', buildPurchase()],
  ['/admin/members/unknown/carryover/device-1', undefined],
  ['/admin/tracks/unknown/lyrics', { lines: [] }],
  ['/admin/tracks/unknown/media/hiRes', undefined],
  ['/admin/products/unknown/cover', undefined],
  ['/admin/artists/unknown/image', undefined],
  ['/admin/news/unknown/image', undefined],
] as const)('names the unknown id in PUT %s', async ([urlPath, body], { server }) => {
  const response = await server.admin.put(urlPath).send(body).expect(404);

  expect(response.body.detail).toContain('unknown was not found');
});

test.for([
  ['invalid JSON', 400, 'body', {}, '{"name":'],
  ['invalid gzip', 400, 'body', { 'Content-Encoding': 'gzip' }, '{}'],
  ['invalid Brotli', 400, 'body', { 'Content-Encoding': 'br' }, '{}'],
  ['another encoding', 415, 'headers.content-encoding', { 'Content-Encoding': 'lzma' }, '{}'],
  ['another content type', 415, 'headers.content-type', { 'Content-Type': 'text/plain' }, '{}'],
  [
    'another charset',
    415,
    'headers.content-type',
    { 'Content-Type': 'application/json; charset=shift_jis' },
    '{}',
  ],
] as const)(
  'answers %s with %i and names %s',
  async ([, status, field, headers, body], { server }) => {
    const response = await server.admin.put(ARTIST_PATH).type('json').set(headers).send(body);

    expect(response.body).toMatchObject({ status, errors: [{ field }] });
  },
);

test('names the declared Content-Encoding when the body fails to decompress', async ({
  server,
}) => {
  const { body } = await server.admin.put(ARTIST_PATH).set('Content-Encoding', 'gzip').send({});

  expect(body.detail).toBe('body: Expected valid gzip data, as Content-Encoding declares');
});

test('names the body of a form with too many fields', async ({ server }) => {
  const { body } = await server.guest.post('/auth/authorize').send('a=1&'.repeat(1001));

  expect(body).toMatchObject({ status: 413, errors: [{ field: 'body' }] });
});

test('names the path with invalid percent-encoding', async ({ member }) => {
  const { body } = await member.get('/lyrics/%E0%A4%A').expect(400);

  expect(body.errors).toEqual([
    { field: 'path', message: 'Expected percent-encoded UTF-8, received /lyrics/%E0%A4%A' },
  ]);
});

test('names an Authorization header without a bearer token', async ({ server }) => {
  const { body } = await server.guest.get('/account').set('Authorization', 'Token abc');

  expect(body).toMatchObject({ status: 401, errors: [{ field: 'headers.authorization' }] });
});

test.for([
  ['range', 416, 'bytes=999999-'],
  ['if-match', 412, '"stale"'],
  ['if-unmodified-since', 412, 'Thu, 01 Jan 1970 00:00:01 GMT'],
] as const)(
  'names an unmet %s header of a file request with %i',
  async ([header, status, value], { server }) => {
    const { body } = await server.guest.get('/assets/icon.svg').set(header, value);

    expect(body).toMatchObject({ status, errors: [{ field: `headers.${header}` }] });
  },
);

describe('the cause of a server failure', () => {
  async function requestDeletedFile(server: TestServer, member: Client, mediaDirectory: string) {
    const file = await grantFile(server, member);
    await rm(path.join(mediaDirectory, 'tracks'), { recursive: true });
    return server.guest.get(file.path).expect(500);
  }

  test('is logged', async ({ server, member, mediaDirectory }) => {
    await requestDeletedFile(server, member, mediaDirectory);

    await expect.poll(() => server.logLines.join('')).toContain('ENOENT');
  });

  test('is not sent to the client', async ({ server, member, mediaDirectory }) => {
    const response = await requestDeletedFile(server, member, mediaDirectory);

    expect(response.text).not.toContain('ENOENT');
  });
});

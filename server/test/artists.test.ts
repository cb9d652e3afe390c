import { describe, expect } from 'vitest';
import { MAX_FOLLOW_COUNT } from '../src/artists/followRepository.ts';
import { putArtist, putImage, putMember, putProduct } from './support/adminRequests.ts';
import { TEST_ENVIRONMENT } from './support/environment.ts';
import { test } from './support/fixtures.ts';
import { createMemberClient } from './support/signIn.ts';
import type { TestDatabase } from './support/testDatabase.ts';

async function insertFollowedArtists(database: TestDatabase, artistCount: number) {
  const ids = Array.from({ length: artistCount }, (_, index) => `followed-${index}`);
  await database.query('INSERT INTO artists (id, name) VALUES ?', [ids.map((id) => [id, id])]);
  await database.query('INSERT INTO follows VALUES ?', [ids.map((id) => ['member-1', id])]);
}

test('reads an artist back', async ({ server }) => {
  const artist = { name: '琥珀線', phoneticName: 'こはくせん', externalArtistId: 2 ** 40 };
  await putArtist(server, artist);

  await server.admin.get('/admin/artists/artist-1').expect(200, {
    id: 'artist-1',
    ...artist,
    storeUrl: `${TEST_ENVIRONMENT.STORE_URL}/artists/artist-1`,
  });
});

describe('search', () => {
  test.for([
    ['', ['100% Café', 'Nagi Shirosawa', '琥珀線']],
    ['SHIRO', ['Nagi Shirosawa']],
    ['cafe', ['100% Café']],
    ['琥珀', ['琥珀線']],
    ['コハク', ['琥珀線']],
    ['%', ['100% Café']],
    ['_', []],
    ['\\', []],
    ["'", []],
  ] as const)('for "%s" finds %j', async ([query, expectedNames], { server, member }) => {
    await putArtist(server, { id: 'artist-2', name: '琥珀線', phoneticName: 'こはくせん' });
    await putArtist(server, { id: 'artist-3', name: '100% Café' });

    const { body } = await member.get('/artists').query({ query });

    expect(body).toMatchObject(expectedNames.map((name) => ({ name })));
  });

  test('returns at most 50 artists', async ({ member, database }) => {
    await insertFollowedArtists(database, 60);

    const { body } = await member.get('/artists');

    expect(body).toHaveLength(50);
  });
});

describe('artist detail', () => {
  test('lists released products, newest first', async ({ server, member }) => {
    await putProduct(server, { id: 'product-1', releaseDate: '2020-01-01' });
    await putProduct(server, { id: 'product-2', releaseDate: '2010-01-01' });
    await putProduct(server, { id: 'product-3', releaseDate: '2999-01-01' });

    const { body } = await member.get('/artists/artist-1');

    expect(body.latestReleases).toMatchObject([{ id: 'product-1' }, { id: 'product-2' }]);
  });

  test('has the list-size cover of the newest release', async ({ server, member }) => {
    await putProduct(server, { id: 'product-1', releaseDate: '2020-01-01' });
    await putProduct(server, { id: 'product-2', releaseDate: '2010-01-01' });
    await putImage(server, '/admin/products/product-1/cover', 'red');
    await putImage(server, '/admin/products/product-2/cover', 'blue');

    const { body } = await member.get('/artists/artist-1');

    expect(body.latestCoverUrl).toMatch(body.latestReleases[0].coverThumbnailUrl);
  });

  test('treats the id as case-sensitive', async ({ member }) => {
    await member.get('/artists/ARTIST-1').expect(404);
  });
});

describe('following', () => {
  test('lists an artist once after two follows', async ({ member }) => {
    await member.put('/artists/artist-1/follow').expect(204);
    await member.put('/artists/artist-1/follow').expect(204);

    const { body } = await member.get('/artists/following');

    expect(body).toMatchObject([{ id: 'artist-1', followed: true }]);
  });

  test('omits an artist after DELETE', async ({ member }) => {
    await member.put('/artists/artist-1/follow').expect(204);

    await member.delete('/artists/artist-1/follow').expect(204);

    await member.get('/artists/following').expect(200, []);
  });

  test('is invisible to another member', async ({ server, member }) => {
    await member.put('/artists/artist-1/follow').expect(204);
    await putMember(server, { id: 'member-2' });
    const otherMember = await createMemberClient(server, { memberId: 'member-2' });

    const { body } = await otherMember.get('/artists/artist-1');

    expect(body.followed).toBe(false);
  });

  test('an unknown artist is answered with 404', async ({ member }) => {
    await member.put('/artists/unknown/follow').expect(404);
  });

  test('is refused beyond MAX_FOLLOW_COUNT', async ({ member, database }) => {
    await insertFollowedArtists(database, MAX_FOLLOW_COUNT);

    const { body } = await member.put('/artists/artist-1/follow');

    expect(body).toMatchObject({ status: 409, code: 'follow_limit_reached' });
  });

  test('MAX_FOLLOW_COUNT artists still gives a news feed', async ({ member, database }) => {
    await insertFollowedArtists(database, MAX_FOLLOW_COUNT);

    await member.get('/news').expect(200);
  });
});

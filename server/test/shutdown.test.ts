import { once } from 'node:events';
import { expect } from 'vitest';
import { test } from './support/fixtures.ts';
import { startRequest } from './support/startRequest.ts';

const SHORT_TIMEOUT_MS = 1;

test('a handler whose client has disconnected finishes before the pool closes', async ({
  server,
  member,
  database,
}) => {
  await database.query('LOCK TABLES sessions WRITE');
  const request = member.put('/artists/artist-1/follow');
  request.end();
  await expect.poll(database.listBlockedQueries).toHaveLength(1);
  request.abort();
  await expect.poll(() => server.logLines.join('')).toContain('/artists/artist-1/follow');

  await Promise.all([server.stop(), database.query('UNLOCK TABLES')]);

  expect(await database.query('SELECT artist_id FROM follows')).toEqual([
    { artist_id: 'artist-1' },
  ]);
});

test('a request that outlasts the shutdown timeout is disconnected', async ({ server }) => {
  const upload = startRequest(server, 'PUT', '/admin/artists/artist-1/image', {
    Expect: '100-continue',
  });
  await once(upload, 'continue');

  const [[error]] = await Promise.all([once(upload, 'error'), server.stop(SHORT_TIMEOUT_MS)]);

  expect(error.code).toBe('ECONNRESET');
});

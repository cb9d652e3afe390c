import { expect } from 'vitest';
import { putLyrics, putMember, putProduct, putPurchasedProduct } from './support/adminRequests.ts';
import { test } from './support/fixtures.ts';
import { createMemberClient } from './support/signIn.ts';
import type { TestServer } from './support/testServer.ts';

const LINE = { startMs: 1000, text: 'Salt on the sleeve' };

async function getLyricsRevision({ admin }: TestServer) {
  const { body } = await admin.get('/admin/products/product-1');
  return body.tracks[0].lyricsRevision;
}

test('returns word times, phonetic text and translation unchanged', async ({ server, member }) => {
  const line = {
    startMs: 0,
    endMs: 900,
    text: '潮見表 🌊',
    words: [{ startMs: 0, endMs: 900, text: '潮見表 ' }],
    phoneticText: 'shiomihyō',
    translation: 'Tide "tables"',
  };
  await putPurchasedProduct(server);
  await putLyrics(server, [line]);

  await member.get('/lyrics/track-1').expect(200, [{ trackId: 'track-1', ...line }]);
});

test('orders lines by startMs', async ({ server, member }) => {
  await putPurchasedProduct(server);
  await putLyrics(server, [LINE, { ...LINE, startMs: 200 }]);

  const { body } = await member.get('/lyrics/track-1');

  expect(body).toMatchObject([{ startMs: 200 }, { startMs: 1000 }]);
});

test('answers 404 for a track without lyrics', async ({ server, member }) => {
  await putPurchasedProduct(server);

  await member.get('/lyrics/track-1').expect(404);
});

test("answers 404 for another member's track", async ({ server }) => {
  await putPurchasedProduct(server);
  await putLyrics(server, [LINE]);
  await putMember(server, { id: 'member-2' });
  const otherMember = await createMemberClient(server, { memberId: 'member-2' });

  await otherMember.get('/lyrics/track-1').expect(404);
});

test('removes the lyrics when lines is empty', async ({ server, member }) => {
  await putPurchasedProduct(server);
  await putLyrics(server, [LINE]);

  await putLyrics(server, []);

  await member.get('/lyrics/track-1').expect(404);
});

test('resets lyricsRevision to 0 when the lyrics are removed', async ({ server }) => {
  await putProduct(server);
  await putLyrics(server, [LINE]);

  await putLyrics(server, []);

  expect(await getLyricsRevision(server)).toBe(0);
});

test('increases lyricsRevision when the lyrics change', async ({ server }) => {
  await putProduct(server);
  await putLyrics(server, [LINE]);
  const previousRevision = await getLyricsRevision(server);

  await putLyrics(server, [{ ...LINE, text: 'Corrected' }]);

  expect(await getLyricsRevision(server)).toBeGreaterThan(previousRevision);
});

test('keeps lyricsRevision when the same lyrics are put again', async ({ server }) => {
  await putProduct(server);
  await putLyrics(server, [LINE]);
  const previousRevision = await getLyricsRevision(server);

  await putLyrics(server, [LINE]);

  expect(await getLyricsRevision(server)).toBe(previousRevision);
});

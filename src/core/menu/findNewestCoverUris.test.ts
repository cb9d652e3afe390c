import { buildDeviceTrack } from '@test/factories';

import { findNewestCoverUris } from './findNewestCoverUris';

function buildSong(addedAt, fields = {}) {
  return buildDeviceTrack({
    addedAt,
    albumTitle: `Album ${addedAt}`,
    thumbnailUri: `cover-${addedAt}`,
    ...fields,
  });
}

test('returns the newest covers first, up to the count', () => {
  const songs = [buildSong(2), buildSong(3), buildSong(1)];

  expect(findNewestCoverUris(songs, 2)).toEqual(['cover-3', 'cover-2']);
});

test('returns one cover per album', () => {
  const songs = [buildSong(1), buildSong(2, { albumTitle: 'Album 3' }), buildSong(3)];

  expect(findNewestCoverUris(songs, 3)).toEqual(['cover-3', 'cover-1']);
});

test('skips a song without a cover', () => {
  const songs = [buildSong(1), buildSong(2, { thumbnailUri: undefined })];

  expect(findNewestCoverUris(songs, 3)).toEqual(['cover-1']);
});

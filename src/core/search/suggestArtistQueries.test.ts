import { buildDeviceTrack } from '@test/factories';

import { MAX_SUGGESTION_COUNT, suggestArtistQueries } from './suggestArtistQueries';

function buildTracks(artistNames) {
  return artistNames.map((artistName) => buildDeviceTrack({ artistName }));
}

test('puts the artist with the most device tracks first', () => {
  expect(suggestArtistQueries(buildTracks(['Ann', 'Bo', 'BO']), [])).toEqual(['Bo', 'Ann']);
});

test('omits a listed artist in any spelling', () => {
  expect(suggestArtistQueries(buildTracks(['Ann', 'Bo']), [{ name: 'ANN' }])).toEqual(['Bo']);
});

test('omits the unknown artist', () => {
  expect(suggestArtistQueries(buildTracks(['Unknown artist']), [])).toEqual([]);
});

test('returns at most MAX_SUGGESTION_COUNT names', () => {
  const artistNames = Array.from({ length: 50 }, (_, index) => `Artist ${index}`);

  expect(suggestArtistQueries(buildTracks(artistNames), [])).toHaveLength(MAX_SUGGESTION_COUNT);
});

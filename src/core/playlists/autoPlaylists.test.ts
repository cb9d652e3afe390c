import { indexById } from '@/core/collections/indexById';
import { buildDeviceTrack, buildStoreTrack } from '@test/factories';

import {
  getMostPlayedTracks,
  getRecentlyAddedTracks,
  getRecentlyPlayedTracks,
} from './autoPlaylists';
import { addPlay } from './playHistory';

const NOW = Date.parse('2027-01-31T12:00:00.000Z');
const FIFTY_IDS = Array.from({ length: 50 }, (_, index) => `track-${index}`);
const tracksById = indexById([
  ...['A', 'B', 'C', ...FIFTY_IDS].map((id) => buildDeviceTrack({ id })),
  buildStoreTrack({ id: 'locked', availability: 'locked' }),
  buildStoreTrack({ id: 'deleted', availability: 'notDownloaded' }),
]);

/** Plays the tracks in the given order, and returns the ids that `getTracks` then lists. */
function rankAfterPlays(getTracks, playedTrackIds) {
  const history = playedTrackIds
    .map((trackId, playedAt) => ({ trackId, playedAt }))
    .reduce(addPlay, new Map());
  return getTracks(history, tracksById).map((track) => track.id);
}

describe('Recently Added', () => {
  test.each([
    ['just now', '2027-01-31T12:00:00.000Z', 1],
    ['exactly 30 days ago', '2027-01-01T12:00:00.000Z', 1],
    ['30 days and 1 ms ago', '2027-01-01T11:59:59.999Z', 0],
  ])('for a track added %s (%s) has length %i', (_description, addedAt, expectedLength) => {
    const track = buildDeviceTrack({ addedAt: Date.parse(addedAt) });

    expect(getRecentlyAddedTracks([track], NOW)).toHaveLength(expectedLength);
  });

  test('lists the newest track first', () => {
    const olderTrack = buildDeviceTrack({ addedAt: NOW - 2 });
    const newerTrack = buildStoreTrack({ addedAt: NOW - 1 });

    expect(getRecentlyAddedTracks([olderTrack, newerTrack], NOW)).toEqual([newerTrack, olderTrack]);
  });

  test('is not limited to 50 tracks', () => {
    const tracks = ['A', ...FIFTY_IDS].map((id) => buildDeviceTrack({ id, addedAt: NOW }));

    expect(getRecentlyAddedTracks(tracks, NOW)).toHaveLength(51);
  });
});

describe('Most Played', () => {
  test('orders by play count and excludes tracks that were never played', () => {
    expect(rankAfterPlays(getMostPlayedTracks, ['B', 'B', 'A'])).toEqual(['B', 'A']);
  });

  test('breaks a tie by the latest play', () => {
    expect(rankAfterPlays(getMostPlayedTracks, ['A', 'C', 'B'])).toEqual(['B', 'C', 'A']);
  });

  test('drops the least played of 51 tracks', () => {
    const trackIds = rankAfterPlays(getMostPlayedTracks, [...FIFTY_IDS, ...FIFTY_IDS, 'A']);

    expect(trackIds).toEqual([...FIFTY_IDS].reverse());
  });
});

describe('Recently Played', () => {
  test('lists a replayed track once, at its latest play', () => {
    expect(rankAfterPlays(getRecentlyPlayedTracks, ['A', 'B', 'A', 'C'])).toEqual(['C', 'A', 'B']);
  });

  test('drops the earliest played of 51 tracks', () => {
    const trackIds = rankAfterPlays(getRecentlyPlayedTracks, ['A', 'A', ...FIFTY_IDS]);

    expect(trackIds).toEqual([...FIFTY_IDS].reverse());
  });
});

describe.each([
  ['Most Played', getMostPlayedTracks],
  ['Recently Played', getRecentlyPlayedTracks],
])('%s with unavailable tracks', (_name, getTracks) => {
  test('ranks 50 tracks without those that have left this phone', () => {
    const trackIds = rankAfterPlays(getTracks, [...FIFTY_IDS, 'deleted', 'unknown']);

    expect(trackIds).toEqual([...FIFTY_IDS].reverse());
  });

  test('keeps a locked download', () => {
    expect(rankAfterPlays(getTracks, ['locked'])).toEqual(['locked']);
  });
});

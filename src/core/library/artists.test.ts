import { buildDeviceTrack, buildStoreTrack } from '@test/factories';

import { findArtist, getAllArtists, getLocalArtists } from './artists';

test.each([
  ['Orrery Club', 'ORRERY CLUB'],
  ['Zoé', 'Zoe'],
  ['白沢 凪', '白沢凪'],
])('the store artist %s and the device artist %s are one artist', (storeName, deviceName) => {
  const artists = getAllArtists({
    storeTracks: [buildStoreTrack({ artistName: storeName })],
    deviceTracks: [buildDeviceTrack({ artistName: deviceName })],
  });

  expect(artists).toMatchObject([
    {
      name: storeName,
      storeArtistId: 'artist-1',
      songs: [{ source: 'store' }, { source: 'device' }],
    },
  ]);
});

test('an artist known only from device tracks has no store id', () => {
  const [artist] = getAllArtists({ storeTracks: [], deviceTracks: [buildDeviceTrack()] });

  expect(artist.storeArtistId).toBeUndefined();
});

describe('a store track by a guest', () => {
  const guestTrack = buildStoreTrack({ artistName: 'Bo', albumArtistName: 'Ann' });
  const sources = { storeTracks: [guestTrack], deviceTracks: [] };

  test.each(['Ann', 'Bo'])('is a song of %s', (artistName) => {
    expect(findArtist(sources, artistName).songs).toEqual([guestTrack]);
  });

  test("does not give the guest the album artist's store id", () => {
    expect(findArtist(sources, 'Bo').storeArtistId).toBeUndefined();
  });
});

test('lists the songs of the newest album first', () => {
  const olderTrack = buildDeviceTrack({ albumTitle: 'Older', addedAt: 1 });
  const newerTrack = buildDeviceTrack({ albumTitle: 'Newer', addedAt: 2 });

  const [artist] = getAllArtists({ storeTracks: [], deviceTracks: [olderTrack, newerTrack] });

  expect(artist.songs).toEqual([newerTrack, olderTrack]);
});

test('an artist without a download is not a local artist', () => {
  const storeTracks = [buildStoreTrack({ availability: 'notDownloaded' })];

  expect(getLocalArtists({ storeTracks, deviceTracks: [] })).toEqual([]);
});

import { buildDeviceTrack, buildStoreTrack } from '@test/factories';

import { findAlbum, getAlbumId, getAllAlbums, getLocalAlbums } from './albums';

function buildSources({ device = [], store = [] }) {
  return { deviceTracks: device.map(buildDeviceTrack), storeTracks: store.map(buildStoreTrack) };
}

/** Describes each album as "<artist>: <track count>". */
function summarizeAlbums(trackFields) {
  return getAllAlbums(buildSources(trackFields)).map(
    (album) => `${album.artistName}: ${album.tracks.length}`,
  );
}

function buildBestAlbum(artistName, trackNumbers, fields = {}) {
  return trackNumbers.map((trackNumber) => ({
    albumTitle: 'Best',
    artistName,
    trackNumber,
    ...fields,
  }));
}

function buildSoundtrack(fields = {}) {
  return Array.from({ length: 12 }, (_, index) => ({
    albumTitle: 'Summer Signal',
    artistName: `Artist ${index + 1}`,
    trackNumber: index + 1,
    ...fields,
  }));
}

test.each([
  ['complete', [1, 2], [1, 2]],
  ['partial', [1, 5], [3, 8]],
  ['unnumbered', [0, 0], [0, 0]],
])('keeps two artists\' %s albums called "Best" apart', (_kind, firstNumbers, secondNumbers) => {
  const device = [...buildBestAlbum('Ann', firstNumbers), ...buildBestAlbum('Bo', secondNumbers)];

  expect(summarizeAlbums({ device })).toEqual(['Ann: 2', 'Bo: 2']);
});

test('keeps albums with different album artists apart, although their numbers interlock', () => {
  const device = [
    ...buildBestAlbum('Ann', [1, 2, 3], { albumArtistName: 'Ann' }),
    ...buildBestAlbum('Bo', [4], { albumArtistName: 'Bo' }),
  ];

  expect(summarizeAlbums({ device })).toEqual(['Ann: 3', 'Bo: 1']);
});

test('keeps track 1 of one "Best" apart from track 2 of another', () => {
  const device = [...buildBestAlbum('Ann', [1]), ...buildBestAlbum('Bo', [2])];

  expect(summarizeAlbums({ device })).toEqual(['Ann: 1', 'Bo: 1']);
});

test.each([
  ['with an album-artist tag', { albumArtistName: 'Original Cast' }, 'Original Cast: 12'],
  ['without an album-artist tag', {}, 'Various artists: 12'],
  ['without track numbers', { trackNumber: 0 }, 'Various artists: 12'],
])('a 12-artist soundtrack %s is one album', (_kind, fields, expectedAlbum) => {
  expect(summarizeAlbums({ device: buildSoundtrack(fields) })).toEqual([expectedAlbum]);
});

test('tells a compilation from an album of the same title by its directory', () => {
  const device = [
    ...buildSoundtrack({ albumTitle: 'Best', filePath: '/Music/Hits/song.mp3' }),
    ...buildBestAlbum('Ann', [1], { filePath: '/Music/Ann/CD1/song.mp3' }),
    ...buildBestAlbum('Ann', [1], { filePath: '/Music/Ann/CD2/song.mp3', discNumber: 2 }),
  ];

  expect(summarizeAlbums({ device })).toEqual(['Various artists: 12', 'Ann: 2']);
});

describe('with a directory per artist', () => {
  function moveToArtistDirectory(track) {
    return { ...track, filePath: `/Music/${track.artistName}/${track.albumTitle}/song.mp3` };
  }

  test('keeps single tracks of four albums called "Best" apart', () => {
    const device = [
      ...buildBestAlbum('Ann', [2]),
      ...buildBestAlbum('Bo', [5]),
      ...buildBestAlbum('Cy', [9]),
      ...buildBestAlbum('Di', [11]),
    ].map(moveToArtistDirectory);

    expect(summarizeAlbums({ device })).toEqual(['Ann: 1', 'Bo: 1', 'Cy: 1', 'Di: 1']);
  });

  test('keeps two albums called "Best" apart, although their numbers have no gap', () => {
    const tracks = [...buildBestAlbum('Ann', [1, 2, 3]), ...buildBestAlbum('Bo', [4])];
    const device = tracks.map(moveToArtistDirectory);

    expect(summarizeAlbums({ device })).toEqual(['Ann: 3', 'Bo: 1']);
  });

  test('a complete 12-artist soundtrack is one album', () => {
    const device = buildSoundtrack().map(moveToArtistDirectory);

    expect(summarizeAlbums({ device })).toEqual(['Various artists: 12']);
  });
});

test('a partial soundtrack with a directory per disc is one album', () => {
  const device = [1, 2].flatMap((discNumber) =>
    buildSoundtrack({ discNumber, filePath: `/Music/Signal ${discNumber}/song.mp3` }).slice(6),
  );

  expect(summarizeAlbums({ device })).toEqual(['Various artists: 12']);
});

test('a guest credit does not split an album', () => {
  const device = [...buildBestAlbum('Ann', [1, 2, 4]), ...buildBestAlbum('Ann feat. Bo', [3])];

  expect(summarizeAlbums({ device })).toEqual(['Ann: 4']);
});

test('gives each artist their own unknown album', () => {
  const device = buildSoundtrack({ albumTitle: 'Unknown album' });

  expect(summarizeAlbums({ device })).toHaveLength(12);
});

test('orders tracks by disc, then by track number', () => {
  const positions = [
    { discNumber: 1, trackNumber: 2 },
    { discNumber: 1, trackNumber: 10 },
    { discNumber: 2, trackNumber: 1 },
  ];

  const [album] = getAllAlbums(buildSources({ device: [...positions].reverse() }));

  expect(album.tracks).toMatchObject(positions);
});

test('keeps a single apart from the album of the same title that repeats its song', () => {
  const store = [
    ...buildBestAlbum('Ann', [1], { productId: 'single' }),
    ...buildBestAlbum('Ann', [1, 2], { productId: 'album' }),
  ];

  expect(summarizeAlbums({ store })).toEqual(['Ann: 1', 'Ann: 2']);
});

test('keeps a device album apart from a store album with the same tags', () => {
  const tracks = buildBestAlbum('Ann', [1, 2]);

  expect(summarizeAlbums({ store: tracks, device: tracks })).toEqual(['Ann: 2', 'Ann: 2']);
});

test('a video clip is not an album', () => {
  expect(summarizeAlbums({ store: [{ format: { quality: 'video' } }] })).toEqual([]);
});

test('a purchase without a download is not a local album', () => {
  expect(getLocalAlbums(buildSources({ store: [{ availability: 'notDownloaded' }] }))).toEqual([]);
});

test('a partly downloaded album keeps the tracks that are not downloaded', () => {
  const sources = buildSources({ store: [{ availability: 'notDownloaded' }, { trackNumber: 2 }] });

  expect(getLocalAlbums(sources)[0].tracks).toHaveLength(2);
});

test('finds a compilation by the album id of any of its tracks', () => {
  const sources = buildSources({ device: buildSoundtrack() });

  expect(findAlbum(sources, getAlbumId(sources.deviceTracks[7])).tracks).toHaveLength(12);
});

test('does not regroup the device albums when the store tracks change', () => {
  const sources = buildSources({ device: buildSoundtrack() });
  const [deviceAlbum] = getAllAlbums(sources);

  expect(getAllAlbums({ ...sources, storeTracks: [buildStoreTrack()] })).toContain(deviceAlbum);
});

import { buildDeviceTrack, buildStoreTrack } from '@test/factories';

import { buildSearchIndexes, searchLibrary, searchTracks } from './searchLibrary';

const themeTrack = buildStoreTrack({
  title: '八月の電線',
  phoneticTitle: 'はちがつのでんせん',
  artistName: '白沢 凪',
  phoneticArtistName: 'しろさわ なぎ',
  albumTitle: 'Été Wires',
  themeSong: { category: 'anime', title: 'Summer Signal' },
});
const deviceTrack = buildDeviceTrack();
const sources = { storeTracks: [themeTrack], deviceTracks: [deviceTrack] };

test.each([
  ['title', '電線'],
  ['phonetic title', 'でんせん'],
  ['phonetic title in half-width katakana', 'ﾃﾞﾝｾﾝ'],
  ['artist', '白沢 凪'],
  ['artist without the space', '白沢凪'],
  ['phonetic artist name', 'ナギ'],
  ['album without its accents', 'ETE'],
  ['show', 'summer signal'],
  ['words from several fields in any order', 'signal　八月 wires'],
])('finds a track by its %s', (_field, query) => {
  expect(searchTracks([deviceTrack, themeTrack], query)).toEqual([themeTrack]);
});

test('finds an album by the show that it is the theme of', () => {
  expect(searchLibrary(sources, [], 'summer').albums).toMatchObject([{ title: 'Été Wires' }]);
});

test('finds an artist by phonetic name', () => {
  expect(searchLibrary(sources, [], 'しろさわ').artists).toMatchObject([{ name: '白沢 凪' }]);
});

test('finds a playlist by its name', () => {
  const playlists = [{ name: 'Night drive' }, { name: 'Sunday' }];

  expect(searchLibrary(sources, playlists, 'drive').playlists).toEqual([{ name: 'Night drive' }]);
});

test('finds a purchase that is not downloaded', () => {
  const purchase = buildStoreTrack({ title: 'Room 504', availability: 'notDownloaded' });

  const { songs } = searchLibrary({ storeTracks: [purchase], deviceTracks: [] }, [], '504');

  expect(songs).toEqual([purchase]);
});

describe('with 20,000 tracks', () => {
  const TRACK_COUNT = 20_000;
  const TYPED_QUERIES = ['#', '#1', '#19', '#199', '#1999', '#19999', '#1999'];

  function buildLargeSources() {
    const deviceTracks = Array.from({ length: TRACK_COUNT }, (_, index) =>
      buildDeviceTrack({ id: `device:${index}`, title: `Song #${index}` }),
    );
    return { storeTracks: [], deviceTracks };
  }

  test('returns the matches of each keystroke, also after a deletion', () => {
    const largeSources = buildLargeSources();

    const results = TYPED_QUERIES.map((query) => searchLibrary(largeSources, [], query).songs);

    expect(results.map((songs) => songs.length)).toEqual([20_000, 11_111, 1_111, 111, 11, 1, 11]);
    expect(results.at(-2)).toMatchObject([{ title: 'Song #19999' }]);
  });

  test('indexes each track once', () => {
    const largeSources = buildLargeSources();
    // Of a device track that is not a title track, only the song index reads this field.
    const readPhoneticTitle = jest.fn();
    for (const track of largeSources.deviceTracks) {
      Object.defineProperty(track, 'phoneticTitle', { get: readPhoneticTitle });
    }

    buildSearchIndexes(largeSources);
    TYPED_QUERIES.forEach((query) => searchLibrary(largeSources, [], query));

    expect(readPhoneticTitle).toHaveBeenCalledTimes(TRACK_COUNT);
  });
});

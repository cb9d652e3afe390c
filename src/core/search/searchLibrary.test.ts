import { getAllAlbums } from '@/core/library/albums';
import { getAllArtists } from '@/core/library/artists';
import { buildDeviceTrack, buildStoreTrack } from '@test/factories';

import { searchAlbums, searchArtists, searchTracks } from './searchLibrary';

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
  expect(searchAlbums(getAllAlbums(sources), 'summer')).toMatchObject([{ title: 'Été Wires' }]);
});

test('finds an artist by phonetic name', () => {
  expect(searchArtists(getAllArtists(sources), 'しろさわ')).toMatchObject([{ name: '白沢 凪' }]);
});

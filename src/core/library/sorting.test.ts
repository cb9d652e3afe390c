import { buildDeviceTrack } from '@test/factories';

import { getAllAlbums } from './albums';
import { getAllArtists } from './artists';
import { sortAlbums, sortArtists, sortSongs } from './sorting';

function getSortedTitles(trackFields, sortOrder) {
  return sortSongs(trackFields.map(buildDeviceTrack), sortOrder).items.map(({ title }) => title);
}

function buildSources(trackFields) {
  return { storeTracks: [], deviceTracks: trackFields.map(buildDeviceTrack) };
}

test.each([
  ['ignores case and accents', ['apple', 'Éclair', 'Fig']],
  ['ignores a leading "The"', ['Kite', 'The Last Pine', 'Motel']],
  ['compares numbers by value', ['Part 2', 'Part 10']],
  ['interleaves hiragana and katakana', ['あお', 'イルカ', 'うみ']],
  ['ignores voicing marks', ['がいこく', 'かぜ']],
  ['puts Latin before kana, and the rest last', ['Zinc', 'わた', '504', '夜']],
])('the title order %s', (_rule, expectedTitles) => {
  const trackFields = [...expectedTitles].reverse().map((title) => ({ title }));

  expect(getSortedTitles(trackFields, 'title')).toEqual(expectedTitles);
});

test('sorts by the phonetic title where there is one', () => {
  const trackFields = [
    { title: 'まち' },
    { title: '八月', phoneticTitle: 'はちがつ' },
    { title: 'そら' },
  ];

  expect(getSortedTitles(trackFields, 'title')).toEqual(['そら', '八月', 'まち']);
});

test("the artist order keeps each artist's albums together, in track order", () => {
  const trackFields = [
    { title: 'Fourth', artistName: 'Ann Lee', albumTitle: 'Aster', trackNumber: 1 },
    { title: 'Third', artistName: 'Ann', albumTitle: 'Zinnia', trackNumber: 1 },
    { title: 'Second', artistName: 'Ann', albumTitle: 'Poppy', trackNumber: 10 },
    { title: 'First', artistName: 'Ann', albumTitle: 'Poppy', trackNumber: 2 },
  ];

  expect(getSortedTitles(trackFields, 'artist')).toEqual(['First', 'Second', 'Third', 'Fourth']);
});

test('the date order puts the newest song first', () => {
  const trackFields = [
    { title: 'Older', addedAt: 1 },
    { title: 'Newer', addedAt: 2 },
  ];

  expect(getSortedTitles(trackFields, 'dateAdded')).toEqual(['Newer', 'Older']);
});

test("sorts an album by its title track's phonetic title", () => {
  const sources = buildSources([
    { albumTitle: 'まち' },
    { albumTitle: '潮見表', title: '潮見表', phoneticTitle: 'しおみひょう' },
  ]);

  const { items } = sortAlbums(getAllAlbums(sources), 'title');

  expect(items.map((album) => album.title)).toEqual(['潮見表', 'まち']);
});

test('sorts artists by phonetic name', () => {
  const sources = buildSources([
    { artistName: 'ゆず' },
    { artistName: '白沢', phoneticArtistName: 'しろさわ' },
  ]);

  const { items } = sortArtists(getAllArtists(sources), 'artist');

  expect(items.map((artist) => artist.name)).toEqual(['白沢', 'ゆず']);
});

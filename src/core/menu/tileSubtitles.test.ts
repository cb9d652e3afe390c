import {
  describeLibrary,
  describeNews,
  describePlaylists,
  describePurchases,
  describeSettings,
} from './tileSubtitles';

test.each([
  ['Downloading 2', { pendingCount: 2, downloadableCount: 3, totalCount: 24 }],
  ['3 ready to download', { pendingCount: 0, downloadableCount: 3, totalCount: 24 }],
  ['24 purchases', { pendingCount: 0, downloadableCount: 0, totalCount: 24 }],
  ['No purchases yet', { pendingCount: 0, downloadableCount: 0, totalCount: 0 }],
])('describes purchases as "%s"', (expected, counts) => {
  expect(describePurchases(counts)).toBe(expected);
});

test.each([
  ['Add music on this phone', 0],
  ['20,000 songs', 20_000],
])('describes the library as "%s"', (expected, songCount) => {
  expect(describeLibrary(songCount)).toBe(expected);
});

test.each([
  ['Make your first playlist', []],
  ['Drive', ['Drive']],
  ['Drive and 2 more', ['Drive', 'Gym', 'Sleep']],
])('describes playlists as "%s"', (expected, names) => {
  expect(describePlaylists(names)).toBe(expected);
});

test.each([
  ['2 new this week', { unreadCount: 2, mayHaveMore: false, followsAnyArtist: true }],
  ['20+ new this week', { unreadCount: 20, mayHaveMore: true, followsAnyArtist: true }],
  ['Up to date', { unreadCount: 0, mayHaveMore: false, followsAnyArtist: true }],
  ['Find artists to follow', { unreadCount: 0, mayHaveMore: false, followsAnyArtist: false }],
])('describes the news as "%s"', (expected, summary) => {
  expect(describeNews(summary)).toBe(expected);
});

test.each([
  ['Hi-Res · Wi-Fi only', { preferHiRes: true, wifiOnly: true }],
  ['320k · Any network', { preferHiRes: false, wifiOnly: false }],
])('describes the settings as "%s"', (expected, settings) => {
  expect(describeSettings(settings)).toBe(expected);
});

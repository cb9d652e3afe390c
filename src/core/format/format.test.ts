import { formatBytes } from './formatBytes';
import { formatCount } from './formatCount';
import { formatClockTime, formatTotalDuration } from './formatDuration';
import { formatTrackSummary } from './formatTrackSummary';

test.each([
  [-5, '0:00'],
  [59_999, '0:59'],
  [248_000, '4:08'],
  [3_723_000, '1:02:03'],
])('formats the clock time of %d ms as %s', (durationMs, expected) => {
  expect(formatClockTime(durationMs)).toBe(expected);
});

test.each([
  [20_000, '1 min'],
  [3_599_000, '1 h 0 min'],
  [60_000_000, '16 h 40 min'],
])('formats the total duration of %d ms as %s', (durationMs, expected) => {
  expect(formatTotalDuration(durationMs)).toBe(expected);
});

test.each([
  [0, '0 MB'],
  [1, '1 MB'],
  [92_000_000, '92 MB'],
  [999_500_000, '1.0 GB'],
  [6_400_000_000, '6.4 GB'],
])('formats %d bytes as %s', (byteCount, expected) => {
  expect(formatBytes(byteCount)).toBe(expected);
});

test.each([
  [0, '0 songs'],
  [1, '1 song'],
  [20_000, '20,000 songs'],
])('formats a count of %d as %s', (count, expected) => {
  expect(formatCount(count, 'song')).toBe(expected);
});

test.each([
  [[], '0 songs'],
  [[{ durationMs: 60_000 }, { durationMs: 120_000 }], '2 songs · 3 min'],
])('summarises the tracks %j as %s', (tracks, expected) => {
  expect(formatTrackSummary(tracks)).toBe(expected);
});

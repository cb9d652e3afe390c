import { describeBacklog } from './describeBacklog';
import { formatMediaFormat } from './formatMediaFormat';
import { formatTitles } from './formatTitles';

test.each([
  [{ quality: 'hiRes', bitDepth: 24, sampleRateHz: 88_200 }, 'Hi-Res 24-bit 88.2 kHz'],
  [{ quality: 'hiRes' }, 'Hi-Res'],
  [{ quality: 'k320', bitDepth: 16, sampleRateHz: 44_100 }, '320k'],
])('formats %j as %s', (format, expected) => {
  expect(formatMediaFormat(format)).toBe(expected);
});

test.each([
  [['A'], '“A”'],
  [['A', 'B'], '“A” and “B”'],
  [['A', 'B', 'C'], '“A”, “B” and “C”'],
])('lists the titles %j as %s', (titles, expected) => {
  expect(formatTitles(titles.map((title) => ({ title })))).toBe(expected);
});

test.each([
  [{ availableBytes: 2_000_000_000 }, "It won't all fit."],
  [{ skippedCount: 2 }, "2 purchases that this phone can't download will be skipped."],
  [{ isWaitingForWifi: true }, "Downloads start when you're on Wi-Fi."],
])('adds a note to a backlog with %j', (fields, expectedNote) => {
  const backlog = {
    totalBytes: 2_000_000_000,
    availableBytes: 9_000_000_000,
    skippedCount: 0,
    isWaitingForWifi: false,
  };

  expect(describeBacklog(backlog)).not.toContain(expectedNote);
  expect(describeBacklog({ ...backlog, ...fields })).toContain(expectedNote);
});

import { execFileSync } from 'node:child_process';

import { formatShortCalendarDate, isWithinLastWeek } from './calendarDate';

const CURRENT_TIME = new Date(2027, 0, 8, 9, 41).getTime();

/** Jest cannot change the time zone of its own process. */
function formatInTimeZone(date, timeZone) {
  const script = `console.log(JSON.stringify({
    text: require('./calendarDate.ts').formatCalendarDate('${date}'),
    offsetMinutes: new Date('${date}').getTimezoneOffset(),
  }))`;
  const output = execFileSync(process.execPath, ['--require', 'tsx/cjs', '--eval', script], {
    cwd: __dirname,
    env: { ...process.env, TZ: timeZone },
  });
  return JSON.parse(output);
}

test.each([
  { timeZone: 'America/Los_Angeles', offsetMinutes: 480 },
  { timeZone: 'Asia/Tokyo', offsetMinutes: -540 },
])('shows the same day in $timeZone', ({ timeZone, offsetMinutes }) => {
  expect(formatInTimeZone('2027-01-01', timeZone)).toEqual({ text: '1 Jan 2027', offsetMinutes });
});

test.each([
  ['2027-01-05', '5 Jan'],
  ['2026-12-28', '28 Dec 2026'],
])('shortens %s to "%s" in 2027', (date, expected) => {
  expect(formatShortCalendarDate(date, CURRENT_TIME)).toBe(expected);
});

test.each([
  ['2027-01-09', true],
  ['2027-01-08', true],
  ['2027-01-02', true],
  ['2027-01-01', false],
])('on 8 January, isWithinLastWeek(%s) is %s', (date, expected) => {
  expect(isWithinLastWeek(date, CURRENT_TIME)).toBe(expected);
});

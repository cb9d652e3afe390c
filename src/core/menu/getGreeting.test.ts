import { getGreeting } from './getGreeting';

test.each([
  [4, 'Good evening'],
  [5, 'Good morning'],
  [11, 'Good morning'],
  [12, 'Good afternoon'],
  [17, 'Good afternoon'],
  [18, 'Good evening'],
])('greets in hour %i with "%s"', (hour, expected) => {
  expect(getGreeting(new Date(2027, 0, 8, hour).getTime())).toBe(expected);
});

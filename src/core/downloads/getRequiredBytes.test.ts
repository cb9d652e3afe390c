import { getRequiredBytes } from './getRequiredBytes';

test('leaves room for two decrypted copies of the largest file and 50 MB', () => {
  expect(getRequiredBytes(1_000_000_000, 100_000_000)).toBe(1_250_000_000);
});

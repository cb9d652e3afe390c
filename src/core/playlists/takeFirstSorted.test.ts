import fc from 'fast-check';

import { takeFirstSorted } from './takeFirstSorted';

test('equals the first items of a stable sort', () => {
  const compare = (first, second) => first.value - second.value;

  fc.assert(
    fc.property(fc.array(fc.nat(9)), fc.nat(12), (values, count) => {
      const items = values.map((value, index) => ({ value, index }));

      expect(takeFirstSorted(items, count, compare)).toEqual(
        [...items].sort(compare).slice(0, count),
      );
    }),
    { seed: 1 },
  );
});

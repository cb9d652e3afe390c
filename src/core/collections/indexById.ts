import { memoizeByReference } from './memoizeByReference';

/** Returns the same map for the same array, so it is safe in a store selector. */
export const indexById = memoizeByReference(
  <Item extends { id: string }>(items: readonly Item[]): ReadonlyMap<string, Item> =>
    new Map(items.map((item) => [item.id, item])),
);

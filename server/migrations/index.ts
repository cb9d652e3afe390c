import type { Migration } from 'kysely';
import * as initialSchema from './001-initial-schema.ts';

/** Applied in the order of their names. A released migration is never edited. */
export const migrations: Record<string, Migration> = {
  '001-initial-schema': initialSchema,
};

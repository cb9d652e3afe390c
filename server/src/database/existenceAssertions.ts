import { NotFoundError, ValidationError } from '../http/problem.ts';
import type { Database } from './database.ts';

const RESOURCE_TABLES = {
  Artist: 'artists',
  Product: 'products',
  Track: 'tracks',
  NewsItem: 'news',
} as const;

type ResourceName = keyof typeof RESOURCE_TABLES;

async function hasResource(
  database: Database,
  resourceName: ResourceName,
  id: string,
): Promise<boolean> {
  const row = await database
    .selectFrom(RESOURCE_TABLES[resourceName])
    .select('id')
    .where('id', '=', id)
    .executeTakeFirst();
  return row !== undefined;
}

/** For an id in the request path: an unknown one is 404. */
export async function assertResourceExists(
  database: Database,
  resourceName: ResourceName,
  id: string,
): Promise<void> {
  if (!(await hasResource(database, resourceName, id))) throw new NotFoundError(resourceName, id);
}

/** For an id in the request body: an unknown one is 422 and names `field`. */
export async function assertReferenceExists(
  database: Database,
  resourceName: ResourceName,
  id: string,
  field: string,
): Promise<void> {
  if (!(await hasResource(database, resourceName, id))) {
    throw new ValidationError({ field, message: `${resourceName} ${id} does not exist` });
  }
}

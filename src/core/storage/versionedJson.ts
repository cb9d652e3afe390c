import type { ZodType } from 'zod';

/** The stored form of a value. A change of `schema` needs a new `version` and a migration. */
export interface StoredFormat<Value> {
  version: number;
  schema: ZodType<Value>;
}

export function serializeVersioned<Value>(format: StoredFormat<Value>, value: Value): string {
  return JSON.stringify({ version: format.version, value });
}

/** Returns undefined unless `text` is a valid value of exactly this version. */
export function parseVersioned<Value>(
  format: StoredFormat<Value>,
  text: string,
): Value | undefined {
  try {
    const envelope: { version: unknown; value: unknown } = JSON.parse(text);
    return envelope.version === format.version ? format.schema.parse(envelope.value) : undefined;
  } catch {
    return undefined;
  }
}

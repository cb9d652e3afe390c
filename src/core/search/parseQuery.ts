import { normalizeText } from '@/core/text/normalizeText';

/** Returns the normalized words of `query`; none for a blank one. */
export function parseQuery(query: string): string[] {
  return normalizeText(query).match(/\S+/g) ?? [];
}

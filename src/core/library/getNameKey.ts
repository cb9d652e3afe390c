import { memoizeByText } from '@/core/collections/memoizeByText';
import { normalizeText } from '@/core/text/normalizeText';

/**
 * Returns the same key for every spelling of an artist name or album title. Spaces are dropped,
 * because Japanese names are written both with and without one.
 */
export const getNameKey = memoizeByText((name) => normalizeText(name).replace(/\s/g, ''));

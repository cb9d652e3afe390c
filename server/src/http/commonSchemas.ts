import { z } from 'zod';

const MAX_NAME_LENGTH = 255;
const MAX_URL_LENGTH = 2000;
const YEAR_ISSUE_MESSAGE = 'Expected a year from 1000';

/** MySQL's date types start at the year 1000. */
function hasSupportedYear(isoDate: string): boolean {
  return !isoDate.startsWith('0');
}

/** Lone surrogates are valid in JSON but have no UTF-8 encoding. */
export function createTextSchema(maxLength: number) {
  return z
    .string()
    .max(maxLength)
    .refine((text) => text.isWellFormed(), 'Expected well-formed Unicode');
}

export const idSchema = z.string().regex(/^[A-Za-z0-9_-]{1,64}$/);
export const idParamsSchema = z.object({ id: idSchema });
export const digestSchema = z.string().regex(/^[0-9a-f]{64}$/);
export const nameSchema = createTextSchema(MAX_NAME_LENGTH).trim().min(1);
export const dateSchema = z.iso.date().refine(hasSupportedYear, YEAR_ISSUE_MESSAGE);
export const dateTimeSchema = z.iso.datetime().refine(hasSupportedYear, YEAR_ISSUE_MESSAGE);
export const httpUrlSchema = z.url({ protocol: /^https?$/ }).max(MAX_URL_LENGTH);
export const nonNegativeIntegerSchema = z.int().nonnegative();

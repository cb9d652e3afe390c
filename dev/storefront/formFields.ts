import { z } from 'zod';

/** The admin API validates the values, so a missing field is passed on as an empty one. */
export const textField = z.string().catch('');

export const checkboxField = z.stringbool().catch(false);

import type { Request } from 'express';
import type { z } from 'zod';
import { ValidationError } from './problem.ts';

const MAX_REPORTED_ISSUE_COUNT = 20;

export function parseInput<Schema extends z.ZodType>(
  schema: Schema,
  request: Request,
): z.output<Schema> {
  const { params, query, body } = request;
  const result = schema.safeParse({ params, query, body });
  if (result.success) return result.data;

  const fieldErrors = result.error.issues
    .slice(0, MAX_REPORTED_ISSUE_COUNT)
    .map((issue) => ({ field: issue.path.join('.'), message: issue.message }));
  throw new ValidationError(...fieldErrors);
}

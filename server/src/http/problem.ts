import { z } from 'zod';

export const PROBLEM_CONTENT_TYPE = 'application/problem+json';

export const PROBLEM_STATUSES = {
  malformed_request: 400,
  unauthorized: 401,
  invalid_grant: 401,
  product_ineligible: 403,
  device_not_registered: 403,
  device_mismatch: 403,
  invalid_signature: 403,
  url_expired: 403,
  not_found: 404,
  carry_over_limit_reached: 409,
  follow_limit_reached: 409,
  media_unavailable: 409,
  email_in_use: 409,
  track_id_in_use: 409,
  precondition_failed: 412,
  payload_too_large: 413,
  unsupported_content_type: 415,
  range_not_satisfiable: 416,
  validation_failed: 422,
  internal_error: 500,
  database_unavailable: 503,
} as const;

export type ProblemCode = keyof typeof PROBLEM_STATUSES;

const fieldErrorSchema = z.object({
  field: z.string().meta({ example: 'body.tracks.0.title' }),
  message: z.string(),
});

export const problemSchema = z
  .object({
    title: z.string(),
    status: z.int(),
    code: z.enum(Object.keys(PROBLEM_STATUSES)).meta({ id: 'ProblemCode' }),
    detail: z.string(),
    errors: z.array(fieldErrorSchema).optional(),
  })
  .meta({ id: 'Problem', description: 'Problem details (RFC 9457)' });

export type Problem = z.infer<typeof problemSchema>;
type FieldError = z.infer<typeof fieldErrorSchema>;

/** An error whose `message` is safe to send to the client as the problem's `detail`. */
export class ProblemError extends Error {
  readonly code: ProblemCode;
  readonly fieldErrors: FieldError[] | undefined;

  constructor(code: ProblemCode, detail: string, fieldErrors?: FieldError[]) {
    super(detail);
    this.code = code;
    this.fieldErrors = fieldErrors;
  }
}

export class NotFoundError extends ProblemError {
  constructor(resourceName: string, id: string) {
    super('not_found', `${resourceName} ${id} was not found`);
  }
}

function formatFieldError({ field, message }: FieldError): string {
  return `${field}: ${message}`;
}

/** A well-formed request with invalid values. */
export class ValidationError extends ProblemError {
  constructor(...fieldErrors: FieldError[]) {
    super('validation_failed', fieldErrors.map(formatFieldError).join('; '), fieldErrors);
  }
}

/** A request that is refused, outside validation, for its path, its body or one header. */
export class InvalidFieldError extends ProblemError {
  constructor(code: ProblemCode, field: string, message: string) {
    super(code, formatFieldError({ field, message }), [{ field, message }]);
  }
}

export class PayloadTooLargeError extends InvalidFieldError {
  constructor(maxBytes: number) {
    super('payload_too_large', 'body', `Expected at most ${maxBytes} bytes`);
  }
}

import type { ProblemCode } from './types';

export type ApiFailure =
  /** No response: a network error or a timeout. */
  | { kind: 'unreachable' }
  /** The member who made the request signed out meanwhile. */
  | { kind: 'cancelled' }
  /** There is no valid session, and refreshing cannot provide one. */
  | { kind: 'signInRequired' }
  | { kind: 'httpError'; status: number; code: ProblemCode | undefined };

/** Replaces the axios error, which would carry the request's tokens into any log. */
export class ApiError extends Error {
  override name = 'ApiError';
  readonly failure: ApiFailure;

  constructor(message: string, failure: ApiFailure) {
    super(message);
    this.failure = failure;
  }
}

export function getApiFailure(error: unknown): ApiFailure | undefined {
  return error instanceof ApiError ? error.failure : undefined;
}

export function hasHttpStatus(error: unknown, status: number): boolean {
  const failure = getApiFailure(error);
  return failure?.kind === 'httpError' && failure.status === status;
}

export function hasProblemCode(error: unknown, code: ProblemCode): boolean {
  const failure = getApiFailure(error);
  return failure?.kind === 'httpError' && failure.code === code;
}

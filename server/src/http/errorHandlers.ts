import { STATUS_CODES } from 'node:http';
import type { NextFunction, Request, Response } from 'express';
import { isTransientDatabaseError } from '../database/databaseErrors.ts';
import {
  InvalidFieldError,
  PROBLEM_CONTENT_TYPE,
  PROBLEM_STATUSES,
  ProblemError,
  type Problem,
} from './problem.ts';
import { isExpressClientError, translateExpressError } from './translateExpressError.ts';

const DATABASE_RETRY_AFTER_SECONDS = 5;
const DISCARD_BODY_TIMEOUT_MS = 5000;

function toProblemError(error: Error, request: Request): ProblemError {
  if (error instanceof ProblemError) return error;
  if (isTransientDatabaseError(error)) {
    return new ProblemError('database_unavailable', 'The database is temporarily unavailable');
  }
  if (isExpressClientError(error)) return translateExpressError(error, request);
  if (error === request.errored) {
    return new InvalidFieldError('malformed_request', 'body', 'The client aborted the request');
  }
  return new ProblemError('internal_error', 'The server failed to handle the request');
}

/**
 * Closing a socket with unread data resets it, and a client that is still sending then gets a
 * socket error instead of the response. The timeout disconnects a client that never stops.
 */
function discardRemainingBody(request: Request): void {
  request.resume();
  setTimeout(() => {
    if (!request.complete) request.destroy();
  }, DISCARD_BODY_TIMEOUT_MS).unref();
}

export function handleUnknownRoute(request: Request): never {
  throw new ProblemError('not_found', `No route matches ${request.method} ${request.path}`);
}

export function handleError(
  error: Error,
  request: Request,
  response: Response,
  _next: NextFunction,
): void {
  const { code, message, fieldErrors } = toProblemError(error, request);
  const status = PROBLEM_STATUSES[code];
  // pino-http adds `response.err` to the request's log line.
  if (status >= 500) response.err = error;
  if (response.headersSent) {
    response.destroy();
    return;
  }

  if (code === 'unauthorized') response.set('WWW-Authenticate', 'Bearer');
  if (code === 'payload_too_large') discardRemainingBody(request);
  if (code === 'database_unavailable') {
    response.set('Retry-After', String(DATABASE_RETRY_AFTER_SECONDS));
  }

  const problem: Problem = {
    title: STATUS_CODES[status] ?? code,
    status,
    code,
    detail: message,
    errors: fieldErrors,
  };
  response.status(status).set('Cache-Control', 'no-store').type(PROBLEM_CONTENT_TYPE).json(problem);
}

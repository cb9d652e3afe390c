import { STATUS_CODES } from 'node:http';
import type { NextFunction, Request, Response } from 'express';
import { isTransientDatabaseError } from '../database/databaseErrors.ts';
import {
  PROBLEM_CONTENT_TYPE,
  PROBLEM_STATUSES,
  ProblemError,
  type Problem,
  type ProblemCode,
} from './problem.ts';

const DATABASE_RETRY_AFTER_SECONDS = 5;

const EXPRESS_ERROR_CODES: Record<number, ProblemCode> = {
  404: 'not_found',
  413: 'payload_too_large',
  415: 'unsupported_content_type',
  416: 'range_not_satisfiable',
};

/** Express and its body parsers reject a request with an error that has a 4xx `status`. */
function isExpressClientError(error: Error): error is Error & { status: number } {
  return 'status' in error && typeof error.status === 'number' && error.status < 500;
}

function describeExpressError(error: Error & { status: number }, request: Request): string {
  // These two messages quote the request body and a server file path.
  if (error instanceof SyntaxError) return 'body: Expected a valid JSON object';
  if (error.status === 404) return `${request.path} was not found`;
  if ('limit' in error) return `body: Expected at most ${error.limit} bytes`;
  return error.message;
}

function toProblemError(error: Error, request: Request): ProblemError {
  if (error instanceof ProblemError) return error;
  if (isTransientDatabaseError(error)) {
    return new ProblemError('database_unavailable', 'The database is temporarily unavailable');
  }
  if (isExpressClientError(error)) {
    const code = EXPRESS_ERROR_CODES[error.status] ?? 'malformed_request';
    return new ProblemError(code, describeExpressError(error, request));
  }
  if (error === request.errored) {
    return new ProblemError('malformed_request', 'body: The client aborted the request');
  }
  return new ProblemError('internal_error', 'The server failed to handle the request');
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
  // Otherwise Node reads the rest of the oversized body in order to reuse the connection.
  if (code === 'payload_too_large') response.set('Connection', 'close');
  if (code === 'database_unavailable')
    response.set('Retry-After', String(DATABASE_RETRY_AFTER_SECONDS));

  const problem: Problem = {
    title: STATUS_CODES[status] ?? code,
    status,
    code,
    detail: message,
    errors: fieldErrors,
  };
  response.status(status).set('Cache-Control', 'no-store').type(PROBLEM_CONTENT_TYPE).json(problem);
}

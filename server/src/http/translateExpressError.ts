import type { Request } from 'express';
import { InvalidFieldError, PayloadTooLargeError, ProblemError } from './problem.ts';

/** What the router, the body parsers and `sendFile` raise for a request that they reject. */
interface ExpressClientError extends Error {
  status: number;
  /** body-parser sets `type` on its own errors, and `limit` on one for an oversized body. */
  type?: string;
  limit?: number;
}

export function isExpressClientError(error: Error): error is ExpressClientError {
  return 'status' in error && typeof error.status === 'number' && error.status < 500;
}

function translateSendFileError(
  { status }: ExpressClientError,
  request: Request,
): ProblemError | undefined {
  switch (status) {
    case 404:
      return new ProblemError('not_found', `${request.path} was not found`);
    case 412:
      return new InvalidFieldError(
        'precondition_failed',
        request.get('If-Match') ? 'headers.if-match' : 'headers.if-unmodified-since',
        'The file does not meet the condition',
      );
    case 416:
      return new InvalidFieldError(
        'range_not_satisfiable',
        'headers.range',
        'Expected an offset within the file',
      );
    default:
      return undefined;
  }
}

function translateBodyParserError(error: ExpressClientError, request: Request): ProblemError {
  if (error.limit !== undefined) return new PayloadTooLargeError(error.limit);

  switch (error.type) {
    case 'charset.unsupported':
      return new InvalidFieldError(
        'unsupported_content_type',
        'headers.content-type',
        'Expected charset utf-8',
      );
    case 'encoding.unsupported':
      return new InvalidFieldError(
        'unsupported_content_type',
        'headers.content-encoding',
        'Expected identity, gzip, deflate or br',
      );
    case 'parameters.too.many':
      return new InvalidFieldError('payload_too_large', 'body', 'Too many form fields');
    // body-parser passes a zlib error on without a type.
    case undefined:
      return new InvalidFieldError(
        'malformed_request',
        'body',
        `Expected valid ${request.get('Content-Encoding')} data, as Content-Encoding declares`,
      );
    default:
      return new InvalidFieldError(
        'malformed_request',
        'body',
        `Expected a complete, valid ${request.get('Content-Type')} object`,
      );
  }
}

/** Never reuses `error.message`, which can quote the request body or a server file path. */
export function translateExpressError(error: ExpressClientError, request: Request): ProblemError {
  if (error instanceof URIError) {
    return new InvalidFieldError(
      'malformed_request',
      'path',
      `Expected percent-encoded UTF-8, received ${request.path}`,
    );
  }
  return translateSendFileError(error, request) ?? translateBodyParserError(error, request);
}

import { promisify } from 'node:util';
import express, { type Request, type RequestHandler } from 'express';
import { assertDeclaredBodyLength } from './bodyLengthAssertions.ts';
import { InvalidFieldError, PayloadTooLargeError } from './problem.ts';
import { BODY_CONTENT_TYPES, type BodyFormat } from './route.ts';

const MAX_JSON_BYTES = 1024 * 1024;
const MAX_FORM_BYTES = 16 * 1024;

type ParserFactory = typeof express.json | typeof express.urlencoded;

function requireContentType(contentType: string): RequestHandler {
  return (request, _response, next) => {
    if (!request.is(contentType)) {
      throw new InvalidFieldError(
        'unsupported_content_type',
        'headers.content-type',
        `Expected a body of type ${contentType}`,
      );
    }
    next();
  };
}

/** Rejects as soon as more than `maxBytes` have arrived, and never resolves. */
function rejectOversizedBody(request: Request, maxBytes: number): Promise<never> {
  return new Promise((_resolve, reject) => {
    let byteLength = 0;
    request.on('data', (chunk: Buffer) => {
      byteLength += chunk.length;
      if (byteLength > maxBytes) reject(new PayloadTooLargeError(maxBytes));
    });
  });
}

/**
 * Express's parsers receive an oversized body to its end before they refuse it, so the length is
 * also checked here. Their own `limit` bounds the length after decompression.
 */
function createLimitedParser(createParser: ParserFactory, maxBytes: number): RequestHandler {
  const parseBody = promisify(createParser({ limit: maxBytes }));
  return async (request, response, next) => {
    assertDeclaredBodyLength(request, maxBytes);
    await Promise.race([parseBody(request, response), rejectOversizedBody(request, maxBytes)]);
    next();
  };
}

export const BODY_PARSERS: Record<BodyFormat, RequestHandler[]> = {
  json: [
    requireContentType(BODY_CONTENT_TYPES.json),
    createLimitedParser(express.json, MAX_JSON_BYTES),
  ],
  form: [
    requireContentType(BODY_CONTENT_TYPES.form),
    createLimitedParser(express.urlencoded, MAX_FORM_BYTES),
  ],
  binary: [],
};

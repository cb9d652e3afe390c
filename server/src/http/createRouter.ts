import express, { Router, type RequestHandler } from 'express';
import { assertDeclaredBodyLength } from './bodyLengthAssertions.ts';
import { InvalidFieldError } from './problem.ts';
import { BODY_CONTENT_TYPES, type AppContext, type BodyFormat, type Route } from './route.ts';

const MAX_JSON_BYTES = 1024 * 1024;
const MAX_FORM_BYTES = 16 * 1024;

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

/** Express's parsers receive an oversized body to its end before they refuse it. */
function limitContentLength(maxBytes: number): RequestHandler {
  return (request, _response, next) => {
    assertDeclaredBodyLength(request, maxBytes);
    next();
  };
}

const BODY_PARSERS: Record<BodyFormat, RequestHandler[]> = {
  json: [
    requireContentType(BODY_CONTENT_TYPES.json),
    limitContentLength(MAX_JSON_BYTES),
    express.json({ limit: MAX_JSON_BYTES }),
  ],
  form: [
    requireContentType(BODY_CONTENT_TYPES.form),
    limitContentLength(MAX_FORM_BYTES),
    express.urlencoded({ limit: MAX_FORM_BYTES }),
  ],
  binary: [],
};

function createHandler(route: Route, context: AppContext): RequestHandler {
  return async (request, response) => {
    const result = await route.execute({ ...context, request, response });
    if (route.output) {
      response.json(result);
    } else if (!route.responses) {
      response.status(204).end();
    }
  };
}

export function createRouter(routes: Route[], context: AppContext): Router {
  const router = Router({ caseSensitive: true });
  for (const route of routes) {
    const expressPath = route.path.replaceAll(/\{(\w+)\}/g, ':$1');
    const bodyParsers = route.bodyFormat ? BODY_PARSERS[route.bodyFormat] : [];
    router[route.method](expressPath, ...bodyParsers, createHandler(route, context));
  }
  return router;
}

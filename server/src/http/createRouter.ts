import { Router, type RequestHandler } from 'express';
import { BODY_PARSERS } from './bodyParsers.ts';
import type { AppContext, Route } from './route.ts';

function createHandler(route: Route, context: AppContext): RequestHandler {
  return async (request, response) => {
    const result = await context.taskTracker.trackTask(
      route.execute({ ...context, request, response }),
    );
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

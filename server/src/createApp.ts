import compression from 'compression';
import express, { type Express } from 'express';
import type { Logger } from 'pino';
import { createSignInAssetRouter } from './auth/signInPage.ts';
import { createRouter } from './http/createRouter.ts';
import { handleError, handleUnknownRoute } from './http/errorHandlers.ts';
import type { AppContext } from './http/route.ts';
import { createSecurityMiddleware } from './http/securityMiddleware.ts';
import { createRequestLogger } from './logger.ts';
import { routes } from './routes.ts';

export function createApp(context: AppContext, logger: Logger): Express {
  const app = express();
  app.set('trust proxy', context.config.trustProxy);
  // Cacheable routes set their own ETag, which avoids hashing every response body.
  app.set('etag', false);

  app.use(createRequestLogger(logger));
  app.use(createSecurityMiddleware(context.config));
  app.use(compression());
  app.use('/assets', createSignInAssetRouter());
  app.use(createRouter(routes, context));
  app.use(handleUnknownRoute);
  app.use(handleError);
  return app;
}

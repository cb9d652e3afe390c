import path from 'node:path';

import cookieParser from 'cookie-parser';
import { Eta } from 'eta';
import express, { type ErrorRequestHandler, type Express, type RequestHandler } from 'express';

import type { AdminClient } from '../catalog/adminClient';
import { createDeviceMediaRouter } from '../catalog/createDeviceMediaRouter';
import { createAccountRouter } from './createAccountRouter';
import { createCatalogRouter } from './createCatalogRouter';
import { createPointsLedger } from './createPointsLedger';
import { loadShopper } from './shopperSession';
import { VIEW_HELPERS } from './viewHelpers';

interface StorefrontOptions {
  adminClient: AdminClient;
  audioDirectory: string;
}

const VIEW_DIRECTORY = path.join(__dirname, 'views');

const renderNotFound: RequestHandler = (_request, response) => {
  response.status(404).render('error', {
    title: 'We couldn’t find that page',
    message: 'The link may be old, or the address may have a typo.',
  });
};

const renderError: ErrorRequestHandler = (error, _request, response, _next) => {
  console.error(`Storefront request failed: ${error}`);
  response.status(error.status ?? 500).render('error', {
    title: 'Couldn’t load this',
    message: 'Something went wrong. Try again in a moment.',
  });
};

/** Stands in for the store website. Like the real one, it reaches the server through /admin only. */
export function createStorefront({ adminClient, audioDirectory }: StorefrontOptions): Express {
  const pointsLedger = createPointsLedger();
  const eta = new Eta({ views: VIEW_DIRECTORY });
  const app = express();

  app.engine('eta', (filePath, data, callback) =>
    callback(null, eta.render(path.relative(VIEW_DIRECTORY, filePath), data)),
  );
  app.set('views', VIEW_DIRECTORY).set('view engine', 'eta');
  Object.assign(app.locals, VIEW_HELPERS);

  app.use(createDeviceMediaRouter(audioDirectory));
  app.use('/styles', express.static(path.join(__dirname, 'styles')));
  app.use('/assets', express.static(path.join(__dirname, '../../src/assets')));
  app.use(cookieParser(), express.urlencoded(), loadShopper(adminClient, pointsLedger));
  app.use(createCatalogRouter(adminClient, pointsLedger));
  app.use('/account', createAccountRouter(adminClient));
  app.get('/help/carry-over', (_request, response) => response.render('carry-over-help'));
  app.use(renderNotFound, renderError);
  return app;
}

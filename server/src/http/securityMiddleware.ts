import cors from 'cors';
import type { RequestHandler } from 'express';
import helmet from 'helmet';
import type { Config } from '../config.ts';

const PREFLIGHT_MAX_AGE_SECONDS = 600;

function toContentSecuritySource(uri: string): string {
  const { origin, protocol } = new URL(uri);
  const isCustomScheme = origin === 'null';
  return isCustomScheme ? protocol : origin;
}

/** React Native has a disk HTTP cache, so a response is cacheable only if its route says so. */
const disableCaching: RequestHandler = (_request, response, next) => {
  response.set('Cache-Control', 'no-store');
  next();
};

export function createSecurityMiddleware(config: Config): RequestHandler[] {
  return [
    helmet({
      contentSecurityPolicy: {
        useDefaults: false,
        directives: {
          defaultSrc: ["'none'"],
          baseUri: ["'none'"],
          frameAncestors: ["'none'"],
          styleSrc: ["'self'"],
          fontSrc: ["'self'"],
          imgSrc: ["'self'"],
          // Browsers also apply form-action to the redirect that follows the sign-in form.
          formAction: ["'self'", ...config.authRedirectUris.map(toContentSecuritySource)],
        },
      },
      // A browser client opens sign-in in a popup, whose callback page needs `window.opener`.
      crossOriginOpenerPolicy: false,
      // The store website embeds the images.
      crossOriginResourcePolicy: { policy: 'cross-origin' },
    }),
    cors({
      origin: config.corsAllowedOrigins,
      exposedHeaders: ['ETag', 'Content-Range', 'Accept-Ranges'],
      maxAge: PREFLIGHT_MAX_AGE_SECONDS,
    }),
    disableCaching,
  ];
}

import { z } from 'zod';
import type { Config } from '../config.ts';
import { ValidationError } from '../http/problem.ts';
import { definePublicRoute } from '../http/route.ts';
import { attemptSignIn } from './attemptSignIn.ts';
import {
  authorizationRequestSchema,
  refreshTokenRequestSchema,
  signInFormSchema,
  tokenRequestSchema,
  tokenResponseSchema,
} from './authSchemas.ts';
import { FAILURE_WINDOW_MINUTES } from './signInLimiter.ts';
import { renderSignInPage } from './signInPage.ts';
import {
  exchangeAuthorizationCode,
  issueAuthorizationCode,
  revokeSession,
  rotateTokens,
} from './tokenService.ts';

const HTML_CONTENT = { 'text/html': { schema: z.string() } };

const SIGN_IN_FAILURES = {
  invalidCredentials: { statusCode: 401, errorMessage: 'Email or password is incorrect' },
  rateLimited: {
    statusCode: 429,
    errorMessage: `Too many attempts. Try again in ${FAILURE_WINDOW_MINUTES} minutes`,
  },
  databaseUnavailable: { statusCode: 503, errorMessage: 'Sign-in failed, try again' },
};

function assertAllowedRedirectUri(config: Config, redirectUri: string, field: string): void {
  if (!config.authRedirectUris.includes(redirectUri)) {
    throw new ValidationError({ field, message: 'Expected an entry of AUTH_REDIRECT_URIS' });
  }
}

export const authRoutes = [
  definePublicRoute({
    operationId: 'getSignInPage',
    method: 'get',
    path: '/auth/authorize',
    summary: 'Show the sign-in page (authorization code with PKCE)',
    input: z.object({ query: authorizationRequestSchema }),
    responses: { 200: { description: 'The sign-in page', content: HTML_CONTENT } },
    async handle({ query }, { config, response }) {
      assertAllowedRedirectUri(config, query.redirect_uri, 'query.redirect_uri');
      response.send(renderSignInPage({ storeUrl: config.storeUrl, authorizationRequest: query }));
    },
  }),

  definePublicRoute({
    operationId: 'submitSignInForm',
    method: 'post',
    path: '/auth/authorize',
    summary: 'Submit the sign-in form',
    input: z.object({ body: signInFormSchema }),
    bodyFormat: 'form',
    responses: {
      303: { description: 'Redirects to redirect_uri with code and state' },
      401: { description: 'The page, after invalid credentials', content: HTML_CONTENT },
      429: { description: 'The page, after too many failed attempts', content: HTML_CONTENT },
      503: { description: 'The page, while the database is unavailable', content: HTML_CONTENT },
    },
    async handle({ body }, context) {
      const { config, database, response } = context;
      const { email, password, ...authorizationRequest } = body;
      assertAllowedRedirectUri(config, body.redirect_uri, 'body.redirect_uri');

      const result = await attemptSignIn(context, email, password);
      if (result.status !== 'success') {
        const { statusCode, errorMessage } = SIGN_IN_FAILURES[result.status];
        const pageData = { storeUrl: config.storeUrl, authorizationRequest, email, errorMessage };
        response.status(statusCode).send(renderSignInPage(pageData));
        return;
      }

      const code = await issueAuthorizationCode(database, result.memberId, body.code_challenge);
      const redirectUrl = new URL(body.redirect_uri);
      redirectUrl.searchParams.set('code', code);
      redirectUrl.searchParams.set('state', body.state);
      response.redirect(303, redirectUrl.href);
    },
  }),

  definePublicRoute({
    operationId: 'createToken',
    method: 'post',
    path: '/auth/token',
    summary: 'Exchange an authorization code for tokens',
    input: z.object({ body: tokenRequestSchema }),
    output: tokenResponseSchema,
    problems: ['invalid_grant'],
    handle: ({ body }, { database }) => exchangeAuthorizationCode(database, body),
  }),

  definePublicRoute({
    operationId: 'refreshToken',
    method: 'post',
    path: '/auth/token/refresh',
    summary: 'Rotate the access token and the refresh token',
    input: z.object({ body: refreshTokenRequestSchema }),
    output: tokenResponseSchema,
    problems: ['invalid_grant'],
    handle: ({ body }, { database }) => rotateTokens(database, body.refreshToken),
  }),

  definePublicRoute({
    operationId: 'revokeToken',
    method: 'post',
    path: '/auth/token/revoke',
    summary: 'Revoke a refresh token and its access token',
    input: z.object({ body: refreshTokenRequestSchema }),
    handle: ({ body }, { database }) => revokeSession(database, body.refreshToken),
  }),
];

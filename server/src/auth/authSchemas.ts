import { z } from 'zod';
import { dateTimeSchema, idSchema } from '../http/commonSchemas.ts';

export const MAX_CREDENTIAL_LENGTH = 254;

const tokenSchema = z.string().min(1).max(256);

export const authorizationRequestSchema = z.object({
  redirect_uri: z.string().meta({ description: 'An exact entry of AUTH_REDIRECT_URIS' }),
  state: z.string().min(1).max(512),
  code_challenge: z.string().regex(/^[A-Za-z0-9_-]{43}$/),
  code_challenge_method: z.literal('S256'),
});

export const signInFormSchema = authorizationRequestSchema
  .extend({
    email: z.string().max(MAX_CREDENTIAL_LENGTH).trim().toLowerCase(),
    password: z.string().max(MAX_CREDENTIAL_LENGTH),
  })
  .meta({ id: 'SignInForm' });

export const tokenRequestSchema = z
  .object({
    code: tokenSchema,
    codeVerifier: z.string().regex(/^[A-Za-z0-9._~-]{43,128}$/),
    deviceId: idSchema,
  })
  .meta({ id: 'TokenRequest' });

export const refreshTokenRequestSchema = z
  .object({ refreshToken: tokenSchema })
  .meta({ id: 'RefreshTokenRequest' });

export const tokenResponseSchema = z
  .object({ accessToken: z.string(), tokenExpiresAt: dateTimeSchema, refreshToken: z.string() })
  .meta({ id: 'TokenResponse' });

export type AuthorizationRequest = z.infer<typeof authorizationRequestSchema>;
export type TokenRequest = z.infer<typeof tokenRequestSchema>;
export type TokenResponse = z.infer<typeof tokenResponseSchema>;

import path from 'node:path';
import { z } from 'zod';
import { httpUrlSchema } from './http/commonSchemas.ts';

const MIN_SECRET_LENGTH = 32;

const secretSchema = z.string().min(MIN_SECRET_LENGTH);
const baseUrlSchema = httpUrlSchema.transform((url) => url.replace(/\/+$/, ''));
const originSchema = httpUrlSchema.transform((url) => new URL(url).origin);
const listSchema = z.string().transform((list) => list.split(',').map((item) => item.trim()));
const hopCountSchema = z.string().regex(/^\d+$/).transform(Number);

const databaseEnvironmentSchema = z.object({
  DATABASE_URL: z
    .url()
    .regex(/^mysql:\/\/[^/]+\/[^/?]+/, 'Expected mysql://user:password@host:port/database'),
});

const serverEnvironmentSchema = databaseEnvironmentSchema.extend({
  HOST: z.string().default('127.0.0.1'),
  PORT: z.coerce.number().int().min(0).max(65_535).default(4000),
  PUBLIC_URL: baseUrlSchema,
  STORE_URL: baseUrlSchema,
  MEDIA_DIRECTORY: z.string(),
  URL_SIGNING_SECRET: secretSchema,
  ADMIN_API_KEY: secretSchema,
  AUTH_REDIRECT_URIS: listSchema.pipe(z.array(z.url())),
  CORS_ALLOWED_ORIGINS: listSchema.pipe(z.array(originSchema)).default([]),
  TRUST_PROXY: z.union([hopCountSchema, listSchema]).default(0),
  LOG_LEVEL: z.enum(['debug', 'info', 'warn', 'error', 'silent']).default('info'),
});

type Environment = Record<string, string | undefined>;

function parseEnvironment<Output>(schema: z.ZodType<Output>, environment: Environment): Output {
  const nonEmptyEntries = Object.entries(environment).filter(([, value]) => value !== '');
  const result = schema.safeParse(Object.fromEntries(nonEmptyEntries));
  if (!result.success) {
    throw new Error(`Invalid environment variables:\n${z.prettifyError(result.error)}`);
  }
  return result.data;
}

export function parseDatabaseUrl(environment: Environment): string {
  return parseEnvironment(databaseEnvironmentSchema, environment).DATABASE_URL;
}

export function parseConfig(environment: Environment) {
  const variables = parseEnvironment(serverEnvironmentSchema, environment);
  return {
    databaseUrl: variables.DATABASE_URL,
    host: variables.HOST,
    port: variables.PORT,
    publicUrl: variables.PUBLIC_URL,
    storeUrl: variables.STORE_URL,
    mediaDirectory: path.resolve(variables.MEDIA_DIRECTORY),
    urlSigningSecret: variables.URL_SIGNING_SECRET,
    adminApiKey: variables.ADMIN_API_KEY,
    authRedirectUris: variables.AUTH_REDIRECT_URIS,
    corsAllowedOrigins: variables.CORS_ALLOWED_ORIGINS,
    trustProxy: variables.TRUST_PROXY,
    logLevel: variables.LOG_LEVEL,
  };
}

export type Config = ReturnType<typeof parseConfig>;

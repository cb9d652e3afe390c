import { AUTH_CALLBACK_PATH } from '../fakes/authCallbackPath';
import { waitForUrl } from './http';
import { SERVER_DIRECTORY } from './paths';
import { runProcess, startBackgroundProcess } from './runProcess';
import { ADMIN_API_KEY, URL_SIGNING_SECRET, type Endpoints } from './settings';

export const PHONE_REDIRECT_URI = 'otodana://auth/callback';
const TSX_ARGS = ['--import', 'tsx'];
const TSX_WATCH_ARGS = [require.resolve('tsx/cli'), 'watch', '--clear-screen=false'];

export interface ServerOptions {
  endpoints: Endpoints;
  databaseUrl: string;
  mediaDirectory: string;
  restartOnChange: boolean;
}

/** Migrates the database, starts the real server and waits until it is healthy. */
export async function startServer(options: ServerOptions): Promise<void> {
  const processOptions = { cwd: SERVER_DIRECTORY, env: createServerEnvironment(options) };
  await runProcess({
    ...processOptions,
    name: 'The migration',
    args: [...TSX_ARGS, 'src/migrate.ts'],
  });
  startBackgroundProcess({
    ...processOptions,
    name: 'The server',
    args: [...(options.restartOnChange ? TSX_WATCH_ARGS : TSX_ARGS), 'src/main.ts'],
  });
  await waitForUrl(`${options.endpoints.serverUrl}/health`);
}

export function createServerEnvironment({
  endpoints,
  databaseUrl,
  mediaDirectory,
}: Omit<ServerOptions, 'restartOnChange'>) {
  return {
    DATABASE_URL: databaseUrl,
    HOST: endpoints.bindAddress,
    PORT: String(endpoints.ports.server),
    PUBLIC_URL: endpoints.serverUrl,
    STORE_URL: endpoints.storeUrl,
    MEDIA_DIRECTORY: mediaDirectory,
    URL_SIGNING_SECRET,
    ADMIN_API_KEY,
    AUTH_REDIRECT_URIS: [PHONE_REDIRECT_URI, endpoints.previewUrl + AUTH_CALLBACK_PATH].join(),
    CORS_ALLOWED_ORIGINS: endpoints.previewUrl,
    LOG_LEVEL: process.env.LOG_LEVEL || 'warn',
  };
}

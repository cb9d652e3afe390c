import supertest from 'supertest';
import { parseConfig } from '../../src/config.ts';
import { createLogger } from '../../src/logger.ts';
import { startServer } from '../../src/startServer.ts';
import { TEST_ENVIRONMENT } from './environment.ts';

/** Removes PUBLIC_URL from a URL that the server issued, so that any instance can be asked. */
export function toPath(publicUrl: string): string {
  const { pathname, search } = new URL(publicUrl);
  return pathname + search;
}

export async function startTestServer(environment: Record<string, string>) {
  const logLines: string[] = [];
  const logger = createLogger('info', { write: (line) => logLines.push(line) });
  const server = await startServer(
    parseConfig({ ...TEST_ENVIRONMENT, PORT: '0', ...environment }),
    logger,
  );
  const url = `http://127.0.0.1:${server.port}`;
  const createClient = (token: string) => supertest.agent(url).auth(token, { type: 'bearer' });
  let stopPromise: Promise<void> | undefined;

  return {
    url,
    logLines,
    createClient,
    guest: supertest.agent(url),
    admin: createClient(TEST_ENVIRONMENT.ADMIN_API_KEY),
    stop: (timeoutMs?: number) => (stopPromise ??= server.stop(timeoutMs)),
  };
}

export type TestServer = Awaited<ReturnType<typeof startTestServer>>;
export type Client = TestServer['guest'];

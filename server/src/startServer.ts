import { once } from 'node:events';
import { createServer, type Server } from 'node:http';
import type { AddressInfo } from 'node:net';
import type { Logger } from 'pino';
import { deleteExpiredCredentials } from './auth/authRepository.ts';
import { createSignInLimiter } from './auth/signInLimiter.ts';
import type { Config } from './config.ts';
import { createApp } from './createApp.ts';
import { createConnectionPool, createDatabase } from './database/database.ts';
import { createStorageDirectories } from './media/fileStorage.ts';

// Node's default of 5 minutes would abort a large media upload.
const REQUEST_TIMEOUT_MS = 60 * 60_000;
// Longer than the 60 s after which common reverse proxies drop an idle upstream connection.
const KEEP_ALIVE_TIMEOUT_MS = 65_000;
const SHUTDOWN_TIMEOUT_MS = 10_000;
const IDLE_CONNECTION_POLL_INTERVAL_MS = 100;
const CLEANUP_INTERVAL_MS = 60 * 60_000;

interface RunningServer {
  port: number;
  /** Waits up to SHUTDOWN_TIMEOUT_MS for requests in progress, then releases every resource. */
  stop(): Promise<void>;
}

async function closeGracefully(server: Server): Promise<void> {
  const idleConnectionInterval = setInterval(
    () => server.closeIdleConnections(),
    IDLE_CONNECTION_POLL_INTERVAL_MS,
  );
  const timeout = setTimeout(() => server.closeAllConnections(), SHUTDOWN_TIMEOUT_MS);
  await once(server.close(), 'close');
  clearInterval(idleConnectionInterval);
  clearTimeout(timeout);
}

export async function startServer(config: Config, logger: Logger): Promise<RunningServer> {
  await createStorageDirectories(config);
  const pool = createConnectionPool(config.databaseUrl);
  // mysql2 handles only a connection's first error event; a second one would end the process.
  pool.on('connection', (connection) => {
    connection.on('error', (error) => logger.warn({ err: error }, 'MySQL connection failed'));
  });
  const database = createDatabase(pool);
  const signInLimiter = createSignInLimiter(pool, config.databaseUrl);

  const server = createServer(
    { requestTimeout: REQUEST_TIMEOUT_MS, keepAliveTimeout: KEEP_ALIVE_TIMEOUT_MS },
    createApp({ config, database, signInLimiter }, logger),
  );
  await once(server.listen(config.port, config.host), 'listening');

  const cleanupInterval = setInterval(() => {
    deleteExpiredCredentials(database).catch((error: unknown) => {
      logger.warn({ err: error }, 'Deleting expired credentials failed');
    });
  }, CLEANUP_INTERVAL_MS);

  return {
    port: (server.address() as AddressInfo).port,
    async stop() {
      clearInterval(cleanupInterval);
      await closeGracefully(server);
      await pool.promise().end();
    },
  };
}

import { once } from 'node:events';
import { createServer, type Server } from 'node:http';
import type { AddressInfo } from 'node:net';
import type { Logger } from 'pino';
import { deleteExpiredCredentials } from './auth/authRepository.ts';
import { createSignInLimiter } from './auth/signInLimiter.ts';
import type { Config } from './config.ts';
import { createApp } from './createApp.ts';
import { createTaskTracker, type TaskTracker } from './createTaskTracker.ts';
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
  /** Waits up to `timeoutMs` for requests in progress, then releases every resource. */
  stop(timeoutMs?: number): Promise<void>;
}

async function drainServer(server: Server, taskTracker: TaskTracker): Promise<void> {
  const idleConnectionInterval = setInterval(
    () => server.closeIdleConnections(),
    IDLE_CONNECTION_POLL_INTERVAL_MS,
  );
  await once(server.close(), 'close');
  clearInterval(idleConnectionInterval);
  // A handler keeps running, and querying, after its client has disconnected.
  await taskTracker.waitForTasks();
}

/** Resolves after `timeoutMs` if `promise` is still pending. */
function waitWithTimeout(promise: Promise<void>, timeoutMs: number): Promise<void> {
  return new Promise((resolve, reject) => {
    const timeout = setTimeout(resolve, timeoutMs);
    promise.finally(() => clearTimeout(timeout)).then(resolve, reject);
  });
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
  const taskTracker = createTaskTracker();

  const server = createServer(
    { requestTimeout: REQUEST_TIMEOUT_MS, keepAliveTimeout: KEEP_ALIVE_TIMEOUT_MS },
    createApp({ config, database, signInLimiter, taskTracker }, logger),
  );
  await once(server.listen(config.port, config.host), 'listening');

  const cleanupInterval = setInterval(() => {
    taskTracker.trackTask(deleteExpiredCredentials(database)).catch((error: unknown) => {
      logger.warn({ err: error }, 'Deleting expired credentials failed');
    });
  }, CLEANUP_INTERVAL_MS);

  return {
    port: (server.address() as AddressInfo).port,
    async stop(timeoutMs = SHUTDOWN_TIMEOUT_MS) {
      clearInterval(cleanupInterval);
      await waitWithTimeout(drainServer(server, taskTracker), timeoutMs);
      server.closeAllConnections();
      await pool.promise().end();
    },
  };
}

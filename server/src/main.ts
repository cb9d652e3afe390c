import { parseConfig } from './config.ts';
import { exitWithError } from './exitWithError.ts';
import { createLogger } from './logger.ts';
import { startServer } from './startServer.ts';

function waitForTerminationSignal(): Promise<NodeJS.Signals> {
  return new Promise((resolve) => process.on('SIGINT', resolve).on('SIGTERM', resolve));
}

async function runServer(): Promise<void> {
  const config = parseConfig(process.env);
  const logger = createLogger(config.logLevel);
  const server = await startServer(config, logger);
  const terminationSignal = waitForTerminationSignal();
  logger.info({ host: config.host, port: server.port }, 'Server listening');

  logger.info({ signal: await terminationSignal }, 'Server stopping');
  await server.stop();
}

runServer().catch(exitWithError);

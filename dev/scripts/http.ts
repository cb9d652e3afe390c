import { once } from 'node:events';
import { createServer, type RequestListener } from 'node:http';
import { setTimeout as sleep } from 'node:timers/promises';
import { CommandError } from './CommandError';

const POLL_INTERVAL_MS = 100;
const STARTUP_TIMEOUT_MS = 120_000;

/** Serves in this process until it exits. */
export async function startHttpServer(
  requestListener: RequestListener,
  port: number,
  bindAddress: string,
): Promise<void> {
  await once(createServer(requestListener).listen(port, bindAddress), 'listening');
}

export function isUrlAvailable(url: string): Promise<boolean> {
  return fetch(url, { method: 'HEAD' }).then(
    (response) => response.ok,
    () => false,
  );
}

export async function waitForUrl(url: string): Promise<void> {
  const deadline = Date.now() + STARTUP_TIMEOUT_MS;
  while (!(await isUrlAvailable(url))) {
    if (Date.now() > deadline) {
      throw new CommandError(`${url} did not respond within ${STARTUP_TIMEOUT_MS} ms.`);
    }
    await sleep(POLL_INTERVAL_MS);
  }
}

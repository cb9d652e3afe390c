import { existsSync } from 'node:fs';
import path from 'node:path';
import getPort from 'get-port';
import { CommandError } from './CommandError';
import { findChromium } from './findChromium';
import { SERVER_DIRECTORY } from './paths';
import { CHROMIUM_PATH, type Ports } from './settings';

export function assertServerPackagesInstalled(): void {
  if (!existsSync(path.join(SERVER_DIRECTORY, 'node_modules'))) {
    throw new CommandError(
      "The server's packages are not installed. Install them with:",
      '  npm ci --prefix server',
    );
  }
}

export function assertChromiumInstalled(): void {
  if (!findChromium()) {
    throw new CommandError(
      CHROMIUM_PATH
        ? `CHROMIUM_PATH is "${CHROMIUM_PATH}", which is not an executable file.`
        : 'The end-to-end tests need Chromium, which is not on PATH.',
      'Install Chromium ("sudo apt-get install chromium") or Google Chrome,',
      'or set CHROMIUM_PATH to its executable in the environment or in .env.',
    );
  }
}

export async function assertPortsFree(ports: Ports): Promise<void> {
  for (const [serviceName, port] of Object.entries(ports)) {
    if ((await getPort({ port })) !== port) {
      throw new CommandError(
        `Port ${port}, which the ${serviceName} needs, is in use.`,
        'If "npm run dev" runs in another terminal, use that one or stop it with Ctrl-C.',
        `Otherwise find the process with "lsof -i :${port}" and stop it.`,
      );
    }
  }
}

import path from 'node:path';
import { TEST_MEMBERS } from '../catalog/testMembers';
import { createDevelopmentDatabase } from './database';
import { DATA_DIRECTORY } from './paths';
import { assertPortsFree, assertServerPackagesInstalled } from './prerequisites';
import { printReadyMessage, printStartingMessage } from './printMessages';
import { runCommand, waitForTermination } from './runCommand';
import { DEVELOPMENT_ENDPOINTS } from './settings';
import { startBackend } from './startBackend';
import { startMetro } from './startMetro';

void runCommand(async () => {
  assertServerPackagesInstalled();
  const databaseUrl = await createDevelopmentDatabase();
  await assertPortsFree(DEVELOPMENT_ENDPOINTS.ports);

  printStartingMessage();
  await Promise.all([
    startMetro(),
    startBackend({
      endpoints: DEVELOPMENT_ENDPOINTS,
      databaseUrl,
      mediaDirectory: path.join(DATA_DIRECTORY, 'media'),
      restartOnChange: true,
    }),
  ]);
  printReadyMessage(formatTestLogins());
  await waitForTermination();
});

function formatTestLogins(): string[] {
  const emailWidth = Math.max(...TEST_MEMBERS.map(({ email }) => email.length));
  return [
    'Test logins',
    ...TEST_MEMBERS.map(
      ({ email, password, description }) =>
        `  ${email.padEnd(emailWidth)}  ${password}  ${description}`,
    ),
  ];
}

import { generateDemoAudio } from '../catalog/generateDemoAudio';
import { RESPONSE_MODES } from '../fixtures/createFixtureApi';
import { createFixtureServer } from '../fixtures/createFixtureServer';
import { startHttpServer } from './http';
import { AUDIO_DIRECTORY } from './paths';
import { assertPortsFree } from './prerequisites';
import { printReadyMessage, printStartingMessage } from './printMessages';
import { runCommand, waitForTermination } from './runCommand';
import { DEVELOPMENT_ENDPOINTS } from './settings';
import { startMetro } from './startMetro';

void runCommand(async () => {
  await assertPortsFree(DEVELOPMENT_ENDPOINTS.ports);

  printStartingMessage();
  await Promise.all([startMetro(), startFixtureServer()]);
  printReadyMessage([
    'The fixture server has one member and asks for no password.',
    `To change its responses (${RESPONSE_MODES.join(', ')}):`,
    `  curl -X PUT ${DEVELOPMENT_ENDPOINTS.serverUrl}/fixture/response-mode/slow`,
  ]);
  await waitForTermination();
});

async function startFixtureServer(): Promise<void> {
  const { serverUrl, storeUrl, ports, bindAddress } = DEVELOPMENT_ENDPOINTS;
  await generateDemoAudio(AUDIO_DIRECTORY);

  const fixtureServer = createFixtureServer({
    publicUrl: serverUrl,
    storeUrl,
    audioDirectory: AUDIO_DIRECTORY,
  });
  await startHttpServer(fixtureServer, ports.server, bindAddress);
  await startHttpServer(fixtureServer, ports.store, bindAddress);
}

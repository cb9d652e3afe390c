import { createAdminClient } from '../catalog/adminClient';
import { generateDemoAudio } from '../catalog/generateDemoAudio';
import { createStorefront } from '../storefront/createStorefront';
import { startHttpServer } from './http';
import { AUDIO_DIRECTORY } from './paths';
import { seedOnce } from './seedOnce';
import { ADMIN_API_KEY } from './settings';
import { startServer, type ServerOptions } from './startServer';

/** Starts the server, loaded with the demo catalog, and the storefront. */
export async function startBackend(options: ServerOptions): Promise<void> {
  const { serverUrl, ports, bindAddress } = options.endpoints;
  await Promise.all([startServer(options), generateDemoAudio(AUDIO_DIRECTORY)]);

  const adminClient = createAdminClient({ serverUrl, adminApiKey: ADMIN_API_KEY });
  await seedOnce(adminClient, options.mediaDirectory);

  const storefront = createStorefront({ adminClient, audioDirectory: AUDIO_DIRECTORY });
  await startHttpServer(storefront, ports.store, bindAddress);
}

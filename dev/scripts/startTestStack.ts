import getPort from 'get-port';
import { createTemporaryDirectory } from './createTemporaryDirectory';
import { createTemporaryDatabase } from './database';
import { startHttpServer } from './http';
import { assertChromiumInstalled, assertServerPackagesInstalled } from './prerequisites';
import { runCommand, waitForTermination } from './runCommand';
import { createEndpoints } from './settings';
import { startBackend } from './startBackend';
import { buildStaticPreview, createStaticPreviewServer } from './staticPreview';

void runCommand(async () => {
  assertServerPackagesInstalled();
  assertChromiumInstalled();

  const databaseUrl = await createTemporaryDatabase();
  const mediaDirectory = await createTemporaryDirectory('e2e-media-');
  const buildDirectory = await createTemporaryDirectory('e2e-preview-');
  const ports = { server: await getPort(), store: await getPort(), preview: await getPort() };
  const endpoints = createEndpoints(ports);

  const previewServer = createStaticPreviewServer(buildDirectory, ports);
  await Promise.all([
    startHttpServer(previewServer, ports.preview, endpoints.bindAddress),
    buildStaticPreview(buildDirectory),
    startBackend({ endpoints, databaseUrl, mediaDirectory, restartOnChange: false }),
  ]);

  // playwright.config.ts waits for this line and takes the URL from it.
  console.log(`Test stack ready at ${endpoints.previewUrl}`);
  await waitForTermination();
});

import { isUrlAvailable, waitForUrl } from './http';
import { runInBackground } from './runCommand';
import { runExpo } from './runExpo';
import { DEV_HOST, DEVELOPMENT_ENDPOINTS } from './settings';

/** Starts the one Metro that serves both phones and the preview. */
export async function startMetro(): Promise<void> {
  const { ports, previewUrl } = DEVELOPMENT_ENDPOINTS;
  runInBackground(
    runExpo({
      name: 'Metro',
      args: ['start', '--port', String(ports.preview), DEV_HOST ? '--lan' : '--localhost'],
      env: { EXPO_UNSTABLE_HEADLESS: '1' },
    }),
  );
  await waitForUrl(`${previewUrl}/status`);

  // Metro bundles on demand. This request starts the work before a browser asks for it.
  runInBackground(isUrlAvailable(`${previewUrl}/dev/index.bundle?platform=web&dev=true`));
}

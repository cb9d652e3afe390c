import path from 'node:path';
import which from 'which';
import { CommandError } from './CommandError';
import { isUrlAvailable } from './http';
import { runCommand } from './runCommand';
import { runExpo } from './runExpo';
import { runProcess } from './runProcess';
import { DEV_HOST, DEVELOPMENT_ENDPOINTS } from './settings';

const SETUP_GUIDE_URL = 'https://reactnative.dev/docs/set-up-your-environment';

const [platform, ...expoArgs] = process.argv.slice(2);

void runCommand(platform === 'android' ? runOnAndroid : runOnIos);

async function runOnAndroid(): Promise<void> {
  const adbPath = findAdb();
  await buildAndLaunch();

  // Expo starts an emulator when no device is attached, so only now is one certain to exist.
  for (const port of Object.values(DEVELOPMENT_ENDPOINTS.ports)) {
    await runProcess({
      name: `"adb reverse" for port ${port}`,
      executable: adbPath,
      args: ['reverse', `tcp:${port}`, `tcp:${port}`],
    });
  }
}

async function runOnIos(): Promise<void> {
  if (!which.sync('xcodebuild', { nothrow: true })) {
    throw new CommandError('An iOS build needs a Mac with Xcode.', `See ${SETUP_GUIDE_URL}`);
  }
  await buildAndLaunch();
}

function findAdb(): string {
  const { ANDROID_HOME } = process.env;
  const command = ANDROID_HOME ? path.join(ANDROID_HOME, 'platform-tools/adb') : 'adb';
  const adbPath = which.sync(command, { nothrow: true });
  if (!adbPath) {
    throw new CommandError(
      `An Android build needs the Android SDK, and "${command}" was not found.`,
      `Install the SDK and set ANDROID_HOME: see ${SETUP_GUIDE_URL}`,
    );
  }
  return adbPath;
}

async function buildAndLaunch(): Promise<void> {
  if (!(await isUrlAvailable(`${DEVELOPMENT_ENDPOINTS.previewUrl}/status`))) {
    throw new CommandError('Metro is not running. Start "npm run dev" in another terminal first.');
  }
  await runExpo({
    name: `The ${platform} build`,
    args: [`run:${platform}`, '--no-bundler', ...expoArgs],
    env: { REACT_NATIVE_PACKAGER_HOSTNAME: DEV_HOST ?? 'localhost' },
    stdin: 'inherit',
  });
}

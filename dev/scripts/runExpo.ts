import { PUBLIC_DIRECTORY } from './paths';
import { runProcess, type ProcessOptions } from './runProcess';

const EXPO_ENVIRONMENT = {
  EXPO_OFFLINE: '1',
  // settings.ts has loaded .env already.
  EXPO_NO_DOTENV: '1',
  EXPO_NO_TELEMETRY: '1',
  EXPO_NO_TYPESCRIPT_SETUP: '1',
  EXPO_NO_DEPENDENCY_VALIDATION: '1',
  EXPO_PUBLIC_FOLDER: PUBLIC_DIRECTORY,
};

export function runExpo({ args, env, ...options }: ProcessOptions): Promise<void> {
  return runProcess({
    ...options,
    args: [require.resolve('expo/bin/cli'), ...args],
    env: { ...EXPO_ENVIRONMENT, ...env },
  });
}

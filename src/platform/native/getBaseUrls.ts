import { type TurboModule, TurboModuleRegistry } from 'react-native';

import type { PlatformAdapters } from '@/platform/platformAdapters';

type BaseUrls = Pick<PlatformAdapters, 'serverUrl' | 'storeUrl'>;

interface SourceCodeModule extends TurboModule {
  getConstants(): { scriptURL: string };
}

// Babel inlines both values into a release bundle, after scripts/checkReleaseEnvironment.ts has
// validated them.
declare const process: { env: { EXPO_PUBLIC_SERVER_URL: string; EXPO_PUBLIC_STORE_URL: string } };

const DEVELOPMENT_SERVER_PORT = 4000;
const DEVELOPMENT_STORE_PORT = 4100;

function removeTrailingSlashes(url: string): string {
  return url.replace(/\/+$/, '');
}

export function getBaseUrls(): BaseUrls {
  if (__DEV__) {
    const sourceCodeModule = TurboModuleRegistry.getEnforcing<SourceCodeModule>('SourceCode');
    const { hostname } = new URL(sourceCodeModule.getConstants().scriptURL);
    return {
      serverUrl: `http://${hostname}:${DEVELOPMENT_SERVER_PORT}`,
      storeUrl: `http://${hostname}:${DEVELOPMENT_STORE_PORT}`,
    };
  }
  return {
    serverUrl: removeTrailingSlashes(process.env.EXPO_PUBLIC_SERVER_URL),
    storeUrl: removeTrailingSlashes(process.env.EXPO_PUBLIC_STORE_URL),
  };
}

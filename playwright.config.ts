import path from 'node:path';

import { defineConfig } from '@playwright/test';

import { findChromium } from './dev/scripts/findChromium';
import { DEVELOPMENT_ENDPOINTS } from './dev/scripts/settings';

const usesDevServers = process.env.E2E_USE_DEV_SERVERS === '1';

// Workers load this file again and inherit the variable. Concurrent runs get separate directories.
process.env.E2E_RUN_ID ??= String(process.pid);

export default defineConfig({
  testDir: 'e2e',
  testIgnore: 'screenshots/**',
  outputDir: path.join(__dirname, 'test-results', process.env.E2E_RUN_ID),
  fullyParallel: true,
  forbidOnly: Boolean(process.env.CI),
  workers: usesDevServers ? 1 : 2,
  reporter: 'list',
  timeout: 120_000,
  expect: { timeout: 20_000 },
  use: {
    baseURL: usesDevServers ? DEVELOPMENT_ENDPOINTS.previewUrl : process.env.E2E_PREVIEW_URL,
    viewport: { width: 390, height: 844 },
    hasTouch: true,
    isMobile: true,
    actionTimeout: 20_000,
    screenshot: 'only-on-failure',
    launchOptions: {
      executablePath: findChromium(),
      args: ['--autoplay-policy=no-user-gesture-required', '--font-render-hinting=none'],
    },
  },
  webServer: usesDevServers
    ? undefined
    : {
        name: 'Test stack',
        command: 'node --import tsx dev/scripts/startTestStack.ts',
        cwd: __dirname,
        // Playwright stores the named group in process.env.E2E_PREVIEW_URL.
        wait: { stdout: /Test stack ready at (?<e2e_preview_url>\S+)/ },
        timeout: 600_000,
        gracefulShutdown: { signal: 'SIGTERM', timeout: 30_000 },
      },
});

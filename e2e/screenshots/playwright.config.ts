import { defineConfig } from '@playwright/test';

import baseConfig from '../../playwright.config';

export default defineConfig({
  ...baseConfig,
  testDir: '.',
  testIgnore: [],
  projects: [
    { name: 'light', use: { deviceScaleFactor: 2 } },
    { name: 'dark', use: { deviceScaleFactor: 2, colorScheme: 'dark' } },
    { name: 'small-phone', use: { deviceScaleFactor: 2, viewport: { width: 320, height: 568 } } },
    { name: 'tablet-landscape', use: { viewport: { width: 1180, height: 820 } } },
    { name: 'tablet-portrait', use: { viewport: { width: 820, height: 1180 } } },
  ],
});

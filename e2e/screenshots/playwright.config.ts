import { defineConfig } from '@playwright/test';

import baseConfig from '../../playwright.config';
import type { ProjectOptions } from '../support/fixtures';

export default defineConfig<ProjectOptions>({
  ...baseConfig,
  testDir: '.',
  testIgnore: [],
  projects: [
    { name: 'light', use: { deviceScaleFactor: 2 } },
    { name: 'dark', use: { deviceScaleFactor: 2, colorScheme: 'dark' } },
    { name: 'small-phone', use: { deviceScaleFactor: 2, viewport: { width: 320, height: 568 } } },
    { name: 'large-text', use: { deviceScaleFactor: 2, defaultSwitches: { fontScale: 2 } } },
    { name: 'tablet-landscape', use: { viewport: { width: 1180, height: 820 } } },
    { name: 'tablet-portrait', use: { viewport: { width: 820, height: 1180 } } },
  ],
});

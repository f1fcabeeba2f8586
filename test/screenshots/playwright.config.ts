import { defineConfig } from '@playwright/test';
import baseConfig from '../../playwright.config';

export default defineConfig(baseConfig, {
  testDir: '.',
  globalSetup: '../e2e/support/globalSetup.ts',
  metadata: { isSeeded: true },
  use: { deviceScaleFactor: 2 },
});

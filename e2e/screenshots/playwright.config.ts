import { defineConfig } from '@playwright/test';
import testConfig from '../playwright.config';

export default defineConfig(testConfig, {
  testDir: '.',
  globalSetup: '../support/globalSetup.ts',
  workers: 1,
  // Includes the demo seed.
  timeout: 300_000,
  use: { deviceScaleFactor: 1.5 },
});

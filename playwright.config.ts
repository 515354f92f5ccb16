import { join } from 'node:path';

import { defineConfig } from '@playwright/test';

import { PREVIEW_DIRECTORY } from './dev/preview/server/preview-directory';
import { LAUNCH_OPTIONS, PHONE_OPTIONS } from './e2e/support/chromium';

export default defineConfig({
  projects: [
    { name: 'e2e', testDir: 'e2e', testIgnore: 'screenshots/**' },
    { name: 'screenshots', testDir: 'e2e/screenshots', testMatch: '*.ts' },
  ],
  outputDir: join(PREVIEW_DIRECTORY, 'test-results'),
  globalSetup: './e2e/support/global-setup.ts',
  fullyParallel: true,
  reporter: 'list',
  timeout: 90_000,
  expect: { timeout: 15_000 },
  use: { ...PHONE_OPTIONS, launchOptions: LAUNCH_OPTIONS, screenshot: 'only-on-failure' },
});

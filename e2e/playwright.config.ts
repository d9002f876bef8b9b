import { defineConfig } from '@playwright/test';
import { getLaunchOptions } from './support/chromium';

export default defineConfig({
  projects: [
    { name: 'tests', testMatch: '*.spec.ts' },
    { name: 'screenshots', testMatch: 'screenshots.ts' },
  ],
  outputDir: '../test-results',
  globalSetup: ['../server/test/createTemplateDatabase.ts', './support/serveApp.ts'],
  fullyParallel: true,
  workers: 2,
  forbidOnly: Boolean(process.env.CI),
  timeout: 180_000,
  expect: { timeout: 20_000 },
  reporter: 'list',
  use: { launchOptions: getLaunchOptions(), actionTimeout: 30_000, screenshot: 'only-on-failure' },
});

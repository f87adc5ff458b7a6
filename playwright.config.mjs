import { defineConfig } from '@playwright/test';
import { chromiumOptions } from './scripts/chromium.mjs';

const port = process.env.PREVIEW_PORT ?? '8124';

export default defineConfig({
  outputDir: '.cache/playwright',
  reporter: 'list',
  timeout: 120_000,
  expect: { timeout: 15_000 },
  fullyParallel: true,
  // The tests mostly wait, so the default of half the cores leaves the machine idle.
  workers: '75%',
  use: {
    baseURL: `http://localhost:${port}`,
    viewport: { width: 390, height: 844 },
    locale: 'en-GB',
    timezoneId: 'America/Los_Angeles',
    actionTimeout: 15_000,
    launchOptions: chromiumOptions(),
  },
  webServer: { command: `node scripts/expo.mjs serve --port ${port}`, port: Number(port) },
  projects: [
    { name: 'tests', testDir: 'tests/browser' },
    { name: 'screenshots', testDir: 'scripts', testMatch: 'screenshots.ts' },
    {
      name: 'bench',
      testDir: 'bench',
      testMatch: /(services|screens|bundles)\.ts/,
      timeout: 1_800_000,
    },
  ],
});

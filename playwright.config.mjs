import { defineConfig } from '@playwright/test';

import { findChromium } from './scripts/chromium.mjs';

const PORT = 4173;

export default defineConfig({
  fullyParallel: true,
  workers: 2,
  timeout: 120_000,
  expect: { timeout: 15_000 },
  reporter: 'list',
  use: {
    baseURL: `http://localhost:${PORT}`,
    launchOptions: { executablePath: findChromium(), args: ['--disable-gpu'] },
    viewport: { width: 360, height: 640 },
    hasTouch: true,
    locale: 'en-US',
    timezoneId: 'America/New_York',
    actionTimeout: 20_000,
  },
  webServer: {
    command: `node scripts/serve-preview.mjs ${PORT}`,
    url: `http://127.0.0.1:${PORT}`,
    reuseExistingServer: !process.env.CI,
  },
  projects: [
    {
      name: 'browser',
      testDir: 'test/browser',
      use: { contextOptions: { reducedMotion: 'reduce' } },
    },
    { name: 'bench', testDir: 'bench', testMatch: '*.bench.ts', timeout: 900_000 },
    { name: 'pictures', testDir: 'scripts', testMatch: 'take-pictures.ts' },
  ],
});

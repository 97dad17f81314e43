import { availableParallelism } from 'node:os';
import { defineConfig } from '@playwright/test';
import type { Options } from './e2e/support/index.ts';

const LAPTOP = { width: 1280, height: 800 };

export default defineConfig<Options>({
  // Playwright empties this folder when it starts, so runs that overlap each need their own.
  outputDir: process.env.E2E_OUTPUT ?? 'test-results',
  forbidOnly: process.env.CI === 'true',
  workers: Math.max(1, Math.min(4, availableParallelism() - 1)),
  timeout: 90_000,
  expect: { timeout: 15_000 },
  reporter: 'list',
  // Only the spec for offline use lets the app's service worker fetch every file.
  use: {
    serviceWorkers: 'block',
    locale: 'en-US',
    timezoneId: 'Asia/Tokyo',
    screenshot: 'only-on-failure',
    actionTimeout: 30_000,
  },
  projects: [
    // First, since its tour is the longest test, and would leave the other workers idle at the end.
    { name: 'demo', testDir: 'e2e/demo', use: { builds: { app: true, console: true, demo: true }, viewport: LAPTOP } },
    { name: 'app', testDir: 'e2e/app', use: { builds: { app: true }, viewport: { width: 390, height: 844 } } },
    { name: 'console', testDir: 'e2e/console', use: { builds: { console: true }, viewport: LAPTOP } },
  ],
});

import { defineConfig } from '@playwright/test';
import { launchOptions } from './scripts/chromium';

export default defineConfig({
  testDir: 'e2e',
  projects: [
    { name: 'app', testMatch: '*.spec.ts' },
    // Installing from git builds everything afresh.
    { name: 'package', testMatch: '*.package.ts', timeout: 20 * 60_000 },
  ],
  fullyParallel: true,
  forbidOnly: Boolean(process.env.CI),
  // Generous, because a slow machine is no reason to fail: timings belong in the benchmarks.
  timeout: 180_000,
  expect: { timeout: 15_000 },
  reporter: 'list',
  use: {
    launchOptions: launchOptions(),
    viewport: { width: 390, height: 844 },
    actionTimeout: 20_000,
    screenshot: 'only-on-failure',
  },
});

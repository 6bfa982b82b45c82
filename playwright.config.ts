// ─── Config: browser and call tests ──────────────────────────────────────────

import './test/support/emulatorsOnly';

import { defineConfig } from '@playwright/test';

import { localUrl } from './dev/addresses';
import { chromiumOptions } from './test/support/chromium';

export default defineConfig({
  outputDir: 'test/.output/results',
  testMatch: '*.spec.ts',
  // Each worker needs a stack of its own, so test/run.ts says how many there are.
  workers: 1,
  fullyParallel: true,
  forbidOnly: Boolean(process.env.CI),
  retries: process.env.CI ? 1 : 0,
  timeout: 120_000,
  expect: { timeout: 20_000 },
  reporter: 'list',
  use: {
    baseURL: localUrl('app'),
    viewport: { width: 390, height: 844 },
    hasTouch: true,
    locale: 'en-GB',
    timezoneId: 'Europe/London',
    actionTimeout: 20_000,
    screenshot: 'only-on-failure',
    launchOptions: chromiumOptions('--allow-loopback-in-peer-connection'),
  },
  projects: [
    { name: 'app', testDir: 'test/e2e' },
    { name: 'calls', testDir: 'test/calls' },
    { name: 'asterisk', testDir: 'test/asterisk' },
  ],
});

const { availableParallelism } = require('node:os');
const { defineConfig } = require('@playwright/test');
const { launchOptions } = require('./test/support/chromium.cjs');

module.exports = defineConfig({
  testDir: 'test/e2e',
  globalSetup: './test/e2e/support/buildApps.js',
  fullyParallel: true,
  forbidOnly: true,
  workers: Math.min(3, availableParallelism()),
  timeout: 120_000,
  expect: { timeout: 15_000 },
  reporter: 'list',
  use: {
    launchOptions,
    locale: 'en-GB',
    timezoneId: 'Europe/Berlin',
    viewport: { width: 360, height: 760 },
    actionTimeout: 20_000,
    screenshot: 'only-on-failure',
  },
});

import { test as baseTest, expect } from '@playwright/test';
import { startTestBackend } from '../../support/backend.js';
import { serveDirectory } from '../../support/staticServer.js';
import { PHONE_BUILD_DIRECTORY, WEB_BUILD_DIRECTORY } from './buildApps.js';

export { expect };

/** `baseURL` serves the phone app. `backend` starts on first use and serves the web workspace at `backend.origin`. */
export const test = baseTest.extend({
  phoneOrigin: [
    async ({}, use) => {
      const server = await serveDirectory(PHONE_BUILD_DIRECTORY);
      await use(server.origin);
      server.stop();
    },
    { scope: 'worker' },
  ],
  backend: [
    async ({ phoneOrigin }, use) => {
      const backend = await startTestBackend({ allowedOrigins: [phoneOrigin], webDirectory: WEB_BUILD_DIRECTORY });
      await use(backend);
      await backend.stop();
    },
    { scope: 'worker' },
  ],
  baseURL: ({ phoneOrigin }, use) => use(phoneOrigin),
  async page({ page }, use) {
    const uncaughtErrors = [];
    page.on('pageerror', (error) => uncaughtErrors.push(error.stack ?? error.message));
    await use(page);
    expect(uncaughtErrors).toEqual([]);
  },
});

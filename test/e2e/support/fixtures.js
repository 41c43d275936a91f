import { test as baseTest, expect } from '@playwright/test';
import { startCompetitorSite } from '../../../dev/server/competitorSite/startCompetitorSite.js';
import { createLoopbackOutboundClient } from '../../fakes/loopbackOutboundClient.js';
import { startTestBackend } from '../../support/backend.js';
import { serveDirectory } from '../../support/staticServer.js';
import { PHONE_BUILD_DIRECTORY, WEB_BUILD_DIRECTORY } from './buildApps.js';

export { expect };

/**
 * `baseURL` serves the phone app. `backend` starts on first use and serves the web workspace at `backend.origin`.
 * `site` is a competitor's website that receives all of the backend's outbound requests.
 */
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
  async site({ backend }, use) {
    const site = await startCompetitorSite();
    const { clients } = backend.dependencies;
    const { outbound } = clients;
    clients.outbound = createLoopbackOutboundClient({ getPort: () => site.port });
    await use(site);
    clients.outbound = outbound;
    site.stop();
  },
  baseURL: ({ phoneOrigin }, use) => use(phoneOrigin),
  async page({ page }, use) {
    const uncaughtErrors = [];
    page.on('pageerror', (error) => uncaughtErrors.push(error.stack ?? error.message));
    await use(page);
    expect(uncaughtErrors).toEqual([]);
  },
});

import { createLoopbackOutboundClient } from '../../fakes/loopbackOutboundClient.js';
import { createOffsetClock, startTestBackend } from '../../support/backend.js';
import { WEB_BUILD_DIRECTORY } from '../support/buildApps.js';
import { test as baseTest } from '../support/fixtures.js';
import { createTourWorkspace } from './seedTourWorkspace.js';

// A Wednesday morning, so that no tour depends on the date or meets the end of a day or a week.
const START_TIME_MS = Date.parse('2027-03-17T09:50:00+01:00');

/** `company` is `{ backend, site, workspace }`. The workspace has `brandColor`, and the page shares the backend's clock. */
export const test = baseTest.extend({
  brandColor: [null, { option: true }],
  backend: [
    async ({ phoneOrigin }, use) => {
      const clock = createOffsetClock();
      clock.advance(START_TIME_MS - Date.now());
      // Keeps a webhook retry on loopback after its test's `site` has stopped.
      const outbound = createLoopbackOutboundClient({ getPort: () => new URL(phoneOrigin).port });
      const backend = await startTestBackend({
        clients: { outbound },
        allowedOrigins: [phoneOrigin],
        webDirectory: WEB_BUILD_DIRECTORY,
        clock,
      });
      await use(backend);
      await backend.stop();
    },
    { scope: 'worker' },
  ],
  async company({ page, backend, site, brandColor }, use) {
    const workspace = await createTourWorkspace(backend, brandColor);
    await page.clock.install({ time: backend.dependencies.clock.now() });
    await use({ backend, site, workspace });
  },
});

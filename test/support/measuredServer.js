// A server entry point for `startProcess`. Outbound requests go to loopback, and SIGTERM logs the peak memory.
import { loadConfig } from '../../backend/src/core/config.js';
import { startBackend } from '../../backend/src/startBackend.js';
import { createLoopbackOutboundClient } from '../fakes/loopbackOutboundClient.js';

const outbound = createLoopbackOutboundClient({ getPort: (target) => target.port });
const { dependencies, port } = await startBackend({ config: loadConfig(process.env), clients: { outbound } });
dependencies.logger.info({ port }, 'listening');

process.on('SIGTERM', () => {
  dependencies.logger.info({ peakMegabytes: process.resourceUsage().maxRSS / 1024 }, 'stopping');
  process.exit();
});

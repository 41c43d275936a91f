import { once } from 'node:events';
import { mkdir, writeFile } from 'node:fs/promises';
import { join } from 'node:path';
import { fileURLToPath } from 'node:url';
import express from 'express';
import { createOutboundClient } from '../../backend/src/clients/outboundClient.js';
import { loadConfig } from '../../backend/src/core/config.js';
import { createLogger } from '../../backend/src/core/logger.js';
import { createPairingCode } from '../../backend/src/services/pairingService.js';
import { saveWebhookSettings } from '../../backend/src/services/webhooks/webhookSettings.js';
import { startBackend } from '../../backend/src/startBackend.js';
import { startCompetitorSite } from './competitorSite/startCompetitorSite.js';
import { publishSampleChanges, seedWatch } from './seedWatch.js';
import { seedWorkspace } from './seedWorkspace.js';
import { startWebhookReceiver } from './webhookReceiver.js';

/** Invitation links point at the backend, so its web directory forwards each page to Vite. */
async function writeRedirectDirectory(webPort) {
  const directory = fileURLToPath(new URL('./dist', import.meta.url));
  await mkdir(directory, { recursive: true });
  await writeFile(join(directory, 'index.html'), '<!doctype html><script src="/redirect.js"></script>');
  await writeFile(join(directory, 'redirect.js'), `location.port = ${webPort};`);
  return directory;
}

/** Gives the development panel a fresh pairing link for `member`. */
async function startPairingServer({ dependencies, member, port, allowedOrigins }) {
  const app = express().post('/pairing-link', async (request, response) => {
    if (!allowedOrigins.includes(request.headers.origin)) return response.sendStatus(403);
    return response
      .set('Access-Control-Allow-Origin', request.headers.origin)
      .json(await createPairingCode(dependencies, member));
  });
  const server = app.listen(port, '127.0.0.1');
  await once(server, 'listening');
  return () => server.close();
}

/** Returns the guarded outbound client with one more exception: `host`, given with its port. */
function createOutboundClientAllowing(host) {
  const client = createOutboundClient();
  const allowHost = (options) => ({
    ...options,
    allowedInternalHosts: [...(options?.allowedInternalHosts ?? []), host],
  });
  return {
    sendRequest: (url, options) => client.sendRequest(url, allowHost(options)),
    assertUrlPermitted: (url, options) => client.assertUrlPermitted(url, allowHost(options)),
  };
}

/** Starts the seeded backend and the stand-ins around it. Returns their addresses as `[label, url]` rows. */
export async function startServers({ databaseUrl, ports, registerStop }) {
  const publicUrl = `http://localhost:${ports.backend}`;
  const allowedOrigins = ['localhost', '127.0.0.1'].map((host) => `http://${host}:${ports.phone}`);
  const config = loadConfig({
    OUTBOUND_ALLOWED_HOSTS: '127.0.0.1',
    ...process.env,
    DATABASE_URL: databaseUrl,
    PUBLIC_URL: publicUrl,
    HOST: '127.0.0.1',
    PORT: String(ports.backend),
  });
  const competitorSite = await startCompetitorSite({ port: ports.backend + 3 });
  registerStop(competitorSite.stop);
  const { dependencies, stop } = await startBackend({
    config,
    clients: { outbound: createOutboundClientAllowing(new URL(competitorSite.origin).host) },
    allowedOrigins,
    logger: createLogger({ level: 'warn' }),
    webDirectory: await writeRedirectDirectory(ports.web),
  });
  registerStop(stop);
  const webhookReceiver = await startWebhookReceiver({ port: ports.backend + 2 });
  registerStop(webhookReceiver.stop);
  const { admin, isNew } = await seedWorkspace(dependencies);
  if (isNew) await saveWebhookSettings(dependencies, admin.workspaceId, { url: webhookReceiver.url, isEnabled: true });
  if (isNew) await seedWatch(dependencies, admin.workspaceId, competitorSite);
  else publishSampleChanges(competitorSite);
  registerStop(await startPairingServer({ dependencies, member: admin, port: ports.pairing, allowedOrigins }));
  return [
    ['Backend', publicUrl],
    ['Webhook receiver', webhookReceiver.url],
    ['Competitor site', `${competitorSite.origin}/edit`],
  ];
}

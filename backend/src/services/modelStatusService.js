import { probeModelServer } from '../clients/modelServer.js';

async function getServerStatus(server) {
  if (!server) return { status: 'notConfigured', host: null, model: null, latencyMs: null };
  const startMs = performance.now();
  const status = await probeModelServer(server);
  const latencyMs = ['tlsFailed', 'unreachable'].includes(status) ? null : Math.round(performance.now() - startMs);
  return { status, host: new URL(server.baseUrl).host, model: server.model, latencyMs };
}

export async function getModelStatus({ config }) {
  const [languageModel, transcription] = await Promise.all(
    [config.languageModel, config.transcription].map(getServerStatus),
  );
  return { languageModel, transcription };
}

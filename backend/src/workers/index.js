import { startImportWorker } from './importWorker.js';
import { startWatchWorker } from './watchWorker.js';
import { startWebhookWorker } from './webhookWorker.js';

export async function startWorkers(dependencies) {
  for (const startWorker of [startImportWorker, startWatchWorker, startWebhookWorker]) await startWorker(dependencies);
}

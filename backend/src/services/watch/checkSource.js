import { RoadlarkError } from '@roadlark/protocol';
import { lockCompetitor } from '../../repositories/watch/competitorRepository.js';
import { blockHost, getSource, updateSource } from '../../repositories/watch/sourceRepository.js';
import { runAnalysisTask } from './analysisPool.js';
import { computeNextCheckAt, enqueueCheck } from './checkQueue.js';
import { fetchSource } from './fetchSource.js';
import { listRecentFingerprints, prepareItems, publishItems } from './itemPublishing.js';

// A job does not wait for a slow host: it frees its worker and is queued again.
const HOST_LOCK_TIMEOUT_MS = 500;
const BUSY_HOST_DELAY_SECONDS = 3;

/** Returns `{ source, competitor }` under the competitor's lock, or null when `jobId` is no longer the source's job. */
async function lockSource(transaction, { sourceId, jobId }, options) {
  const unlockedSource = await getSource(transaction, sourceId);
  if (!unlockedSource) return null;
  const competitor = await lockCompetitor(transaction, unlockedSource.competitorId);
  const source = await getSource(transaction, sourceId, options);
  return source?.jobId === jobId ? { source, competitor } : null;
}

async function prepareCheck(dependencies, transaction, job) {
  const check = await lockSource(transaction, job, { includesSnapshot: true });
  if (!check) return null;
  const { source, competitor } = check;
  if (source.blockedUntil > dependencies.clock.now()) {
    await updateSource(transaction, source.id, { jobId: null, nextCheckAt: source.blockedUntil });
    return null;
  }
  return { ...check, knownItems: await listRecentFingerprints(dependencies, transaction, competitor.id) };
}

/** Resolves with the source's new `fields` and the item `rows`, or with the `error` that the source caused. */
async function readChanges(dependencies, check) {
  const { source, competitor } = check;
  try {
    const response = await fetchSource(dependencies, source, { lockTimeoutMs: HOST_LOCK_TIMEOUT_MS });
    if (!response) return { fields: {}, rows: [] };
    const input = {
      response,
      snapshot: source.snapshot,
      keywords: competitor.keywords,
      nowMs: dependencies.clock.now().getTime(),
    };
    const { outline, snapshot, ...analysis } = await runAnalysisTask(dependencies, 'analyzeResponse', input);
    const fields = { outline, snapshot, etag: response.etag, lastModified: response.lastModified };
    return { fields, rows: await prepareItems(dependencies, check, analysis) };
  } catch (error) {
    if (error instanceof RoadlarkError) return { error };
    throw error;
  }
}

async function storeResult(dependencies, transaction, job, { fields, rows, error }) {
  const { source, competitor } = (await lockSource(transaction, job)) ?? {};
  if (!source) return;
  if (error?.code === 'WATCH_HOST_BUSY') {
    await enqueueCheck(dependencies, transaction, source.id, { delaySeconds: BUSY_HOST_DELAY_SECONDS });
    return;
  }
  const now = dependencies.clock.now();
  const failureCount = error ? source.failureCount + 1 : 0;
  const { status = null, retryAfterMs } = error?.details ?? {};
  if (retryAfterMs) await blockHost(transaction, source.hostname, new Date(now.getTime() + retryAfterMs));
  await updateSource(transaction, source.id, {
    ...fields,
    jobId: null,
    lastCheckedAt: now,
    nextCheckAt: computeNextCheckAt(now, failureCount),
    failureCount,
    errorCode: error?.code ?? null,
    responseStatus: status,
  });
  if (!error) await publishItems(dependencies, transaction, competitor, rows);
}

/** Runs the check of `job`, `{ workspaceId, sourceId, jobId }`. The snapshot and its items commit together. */
export async function checkSource(dependencies, job) {
  const runTransaction = (callback) => dependencies.database.withWorkspace(job.workspaceId, callback);
  const check = await runTransaction((transaction) => prepareCheck(dependencies, transaction, job));
  if (!check) return;
  const result = await readChanges(dependencies, check);
  await runTransaction((transaction) => storeResult(dependencies, transaction, job, result));
}

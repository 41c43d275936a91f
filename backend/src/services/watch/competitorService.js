import { RoadlarkError, WATCH_LIMITS, parseInput, watchSourceSchema } from '@roadlark/protocol';
import { assertFound, createHttpError, isUniqueViolation } from '../../core/errors.js';
import { lockKey } from '../../repositories/advisoryLocks.js';
import {
  deleteCompetitor,
  insertCompetitor,
  listCompetitors,
  lockCompetitor,
  updateCompetitor,
} from '../../repositories/watch/competitorRepository.js';
import { deleteSource, getSource, insertSource, listSources } from '../../repositories/watch/sourceRepository.js';
import { enqueueCheck } from './checkQueue.js';

function rethrowNameConflict(error) {
  throw isUniqueViolation(error)
    ? createHttpError(409, 'WATCH_NAME_TAKEN', 'name belongs to another competitor')
    : error;
}

function assertWithinLimit(count, limitName, code) {
  const limit = WATCH_LIMITS[limitName];
  if (count > limit) throw new RoadlarkError(code, `${limitName} is limited to ${limit}`, { limit });
}

/** Returns the distinct `urls` in canonical form. Throws if the outbound client would refuse one. */
async function resolvePermittedUrls({ clients }, urls) {
  await Promise.all(urls.map((url) => clients.outbound.assertUrlPermitted(url)));
  // Percent-encoding lengthens a URL, so the schema applies again.
  return [...new Set(urls.map((url) => parseInput(watchSourceSchema, { url: new URL(url).href.split('#')[0] }).url))];
}

async function insertSources(dependencies, transaction, competitorId, urls) {
  const existingUrls = (await listSources(transaction, { competitorId })).map(({ url }) => url);
  const newUrls = urls.filter((url) => !existingUrls.includes(url));
  assertWithinLimit(existingUrls.length + newUrls.length, 'sourcesPerCompetitor', 'WATCH_SOURCE_LIMIT');
  for (const url of newUrls) {
    const fields = { competitorId, url, hostname: new URL(url).hostname, nextCheckAt: dependencies.clock.now() };
    await enqueueCheck(dependencies, transaction, (await insertSource(transaction, fields)).id);
  }
}

function presentSource({ jobId, competitorId, hostname, failureCount, blockedUntil, nextCheckAt, ...source }) {
  return {
    ...source,
    isChecking: jobId !== null,
    nextCheckAt: blockedUntil > nextCheckAt ? blockedUntil : nextCheckAt,
  };
}

export function listCompetitorsWithSources({ database }, workspaceId) {
  return database.withWorkspace(workspaceId, async (transaction) => {
    const sources = await listSources(transaction);
    return (await listCompetitors(transaction)).map((competitor) => ({
      ...competitor,
      sources: sources.filter(({ competitorId }) => competitorId === competitor.id).map(presentSource),
    }));
  });
}

export async function addCompetitor(dependencies, workspaceId, { urls, ...fields }) {
  const permittedUrls = await resolvePermittedUrls(dependencies, urls);
  return dependencies.database.withWorkspace(workspaceId, async (transaction) => {
    await lockKey(transaction, 'competitors');
    assertWithinLimit((await listCompetitors(transaction)).length + 1, 'competitorCount', 'WATCH_COMPETITOR_LIMIT');
    const competitor = await insertCompetitor(transaction, fields).catch(rethrowNameConflict);
    await insertSources(dependencies, transaction, competitor.id, permittedUrls);
    return competitor;
  });
}

export function editCompetitor({ database }, workspaceId, competitorId, fields) {
  return database.withWorkspace(workspaceId, async (transaction) =>
    assertFound(await updateCompetitor(transaction, competitorId, fields).catch(rethrowNameConflict), 'competitor'),
  );
}

export function removeCompetitor({ database }, workspaceId, competitorId) {
  return database.withWorkspace(workspaceId, (transaction) => deleteCompetitor(transaction, competitorId));
}

export async function addSources(dependencies, workspaceId, competitorId, urls) {
  const permittedUrls = await resolvePermittedUrls(dependencies, urls);
  await dependencies.database.withWorkspace(workspaceId, async (transaction) => {
    assertFound(await lockCompetitor(transaction, competitorId), 'competitor');
    await insertSources(dependencies, transaction, competitorId, permittedUrls);
  });
}

export function removeSource({ database }, workspaceId, sourceId) {
  return database.withWorkspace(workspaceId, (transaction) => deleteSource(transaction, sourceId));
}

/** Queues a check at once, unless the host has asked for a pause. */
export function requestCheck(dependencies, workspaceId, sourceId) {
  return dependencies.database.withWorkspace(workspaceId, async (transaction) => {
    const { blockedUntil } = assertFound(await getSource(transaction, sourceId), 'source');
    if (blockedUntil > dependencies.clock.now()) {
      throw new RoadlarkError('WATCH_RETRY_LATER', `host accepts no request before ${blockedUntil.toISOString()}`);
    }
    await enqueueCheck(dependencies, transaction, sourceId);
  });
}

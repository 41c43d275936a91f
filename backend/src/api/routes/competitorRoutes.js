import { competitorSchema, parseInput, watchSourceListSchema, watchSourceSchema } from '@roadlark/protocol';
import { parseUuid } from '../../core/errors.js';
import {
  addCompetitor,
  addSources,
  editCompetitor,
  listCompetitorsWithSources,
  removeCompetitor,
  removeSource,
  requestCheck,
} from '../../services/watch/competitorService.js';
import { previewSources } from '../../services/watch/sourcePreview.js';

const FETCH_LIMIT = { name: 'watch-fetch', points: 60, durationSeconds: 60 };

export function registerCompetitorRoutes(routes, dependencies) {
  const limitFetches = (auth) => dependencies.rateLimiter.consume(FETCH_LIMIT, auth.workspaceId);

  routes.admin.get('/competitors', async ({ auth }, response) => {
    response.json({ items: await listCompetitorsWithSources(dependencies, auth.workspaceId) });
  });

  routes.admin.post('/competitors', async ({ auth, body }, response) => {
    const fields = { ...parseInput(competitorSchema, body), ...parseInput(watchSourceListSchema, body) };
    await limitFetches(auth);
    response.status(201).json(await addCompetitor(dependencies, auth.workspaceId, fields));
  });

  routes.admin.put('/competitors/:id', async ({ auth, params, body }, response) => {
    response.json(
      await editCompetitor(dependencies, auth.workspaceId, parseUuid(params.id), parseInput(competitorSchema, body)),
    );
  });

  routes.admin.delete('/competitors/:id', async ({ auth, params }, response) => {
    await removeCompetitor(dependencies, auth.workspaceId, parseUuid(params.id));
    response.status(204).end();
  });

  routes.admin.post('/competitors/:id/sources', async ({ auth, params, body }, response) => {
    const { urls } = parseInput(watchSourceListSchema, body);
    await limitFetches(auth);
    await addSources(dependencies, auth.workspaceId, parseUuid(params.id), urls);
    response.status(204).end();
  });

  routes.admin.post('/watch/preview', async ({ auth, body }, response) => {
    const { url } = parseInput(watchSourceSchema, body);
    await limitFetches(auth);
    response.json({ items: await previewSources(dependencies, url) });
  });

  routes.admin.delete('/watch/sources/:id', async ({ auth, params }, response) => {
    await removeSource(dependencies, auth.workspaceId, parseUuid(params.id));
    response.status(204).end();
  });

  routes.admin.post('/watch/sources/:id/check', async ({ auth, params }, response) => {
    await limitFetches(auth);
    await requestCheck(dependencies, auth.workspaceId, parseUuid(params.id));
    response.status(204).end();
  });
}

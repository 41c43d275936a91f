import { parseInput, synonymSchema } from '@roadlark/protocol';
import { parseUuid } from '../../core/errors.js';
import { getSynonyms, removeSynonym, saveSynonym } from '../../services/synonymService.js';

export function registerSynonymRoutes(routes, dependencies) {
  routes.admin.get('/synonyms', async ({ auth }, response) => {
    response.json({ items: await getSynonyms(dependencies, auth.workspaceId) });
  });

  routes.admin.post('/synonyms', async ({ auth, body }, response) => {
    response.status(201).json(await saveSynonym(dependencies, auth.workspaceId, parseInput(synonymSchema, body)));
  });

  routes.admin.put('/synonyms/:id', async ({ auth, body, params }, response) => {
    const synonym = { id: parseUuid(params.id), ...parseInput(synonymSchema, body) };
    response.json(await saveSynonym(dependencies, auth.workspaceId, synonym));
  });

  routes.admin.delete('/synonyms/:id', async ({ auth, params }, response) => {
    await removeSynonym(dependencies, auth.workspaceId, parseUuid(params.id));
    response.sendStatus(204);
  });
}

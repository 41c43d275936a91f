import { dimensionValueQuerySchema, parseInput } from '@roadlark/protocol';
import { getVocabulary, searchDimensionValues } from '../../services/vocabularyService.js';

export function registerVocabularyRoutes(routes, dependencies) {
  routes.phone.get('/vocabulary', async ({ auth }, response) => {
    response.json(await getVocabulary(dependencies, auth));
  });

  routes.admin.get('/dimension-values', async ({ auth, query }, response) => {
    response.json(await searchDimensionValues(dependencies, auth, parseInput(dimensionValueQuerySchema, query)));
  });
}

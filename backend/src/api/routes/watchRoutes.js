import { parseInput, watchQuerySchema } from '@roadlark/protocol';
import { parseUuid } from '../../core/errors.js';
import { getItemPage, markItemsRead } from '../../services/watch/itemService.js';

export function registerWatchRoutes(routes, dependencies) {
  async function sendItemPage({ auth, query }, response) {
    response.json(await getItemPage(dependencies, auth, parseInput(watchQuerySchema, query)));
  }

  routes.phone.get('/watch', sendItemPage);
  routes.admin.get('/watch/items', sendItemPage);

  routes.phone.post('/watch/read', async ({ auth }, response) => {
    await markItemsRead(dependencies, auth);
    response.status(204).end();
  });

  routes.phone.post('/watch/:id/read', async ({ auth, params }, response) => {
    await markItemsRead(dependencies, auth, parseUuid(params.id));
    response.status(204).end();
  });
}

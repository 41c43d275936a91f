import { getOverview } from '../../services/sales/salesOverview.js';

export function registerOverviewRoutes(routes, dependencies) {
  routes.member.get('/overview', async ({ auth }, response) => {
    response.json(await getOverview(dependencies, auth));
  });
}

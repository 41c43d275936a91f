import { modelStatusSchema } from '@roadlark/protocol';
import { getModelStatus } from '../../services/modelStatusService.js';

const STATUS_RATE_LIMIT = { name: 'modelStatus', points: 30, durationSeconds: 60 };

export function registerModelRoutes(routes, dependencies) {
  routes.admin.get('/models', async ({ auth }, response) => {
    await dependencies.rateLimiter.consume(STATUS_RATE_LIMIT, auth.memberId);
    response.json(modelStatusSchema.parse(await getModelStatus(dependencies)));
  });
}

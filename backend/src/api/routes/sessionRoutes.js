import { exchangeRequestSchema, parseInput, refreshRequestSchema } from '@roadlark/protocol';
import { exchangePairingCode, refreshSession, revokeDevice } from '../../services/phoneSessionService.js';

export function registerSessionRoutes(routes, dependencies) {
  routes.anonymous.post('/session/exchange', async ({ body }, response) => {
    response.json(await exchangePairingCode(dependencies, parseInput(exchangeRequestSchema, body)));
  });

  routes.anonymous.post('/session/refresh', async ({ body }, response) => {
    response.json(await refreshSession(dependencies, parseInput(refreshRequestSchema, body).refreshToken));
  });

  routes.phone.delete('/session', async ({ auth }, response) => {
    await revokeDevice(dependencies, auth, auth.deviceId);
    response.sendStatus(204);
  });
}

import {
  parseInput,
  passwordChangeSchema,
  passwordLinkSchema,
  passwordSetupSchema,
  signInRequestSchema,
} from '@roadlark/protocol';
import { changePassword, describePasswordLink, redeemPasswordLink } from '../../services/passwordService.js';
import { endWebSession, getAccount, startWebSession, verifyCredentials } from '../../services/webSessionService.js';
import { createSessionCookie } from '../sessionCookie.js';

export function registerAccountRoutes(routes, dependencies) {
  const { readToken, writeToken, clearToken } = createSessionCookie(dependencies.config);

  async function respondWithSession(request, response, identity) {
    await endWebSession(dependencies, readToken(request));
    writeToken(response, await startWebSession(dependencies, identity));
    response.json(await getAccount(dependencies, identity));
  }

  routes.anonymousWeb.post('/session', async (request, response) => {
    const credentials = parseInput(signInRequestSchema, request.body);
    await respondWithSession(request, response, await verifyCredentials(dependencies, credentials, request.ip ?? ''));
  });

  routes.member.get('/session', async ({ auth }, response) => {
    response.json(await getAccount(dependencies, auth));
  });

  routes.member.delete('/session', async (request, response) => {
    await endWebSession(dependencies, readToken(request));
    clearToken(response).sendStatus(204);
  });

  routes.member.put('/password', async (request, response) => {
    await changePassword(dependencies, request.auth, parseInput(passwordChangeSchema, request.body));
    await respondWithSession(request, response, request.auth);
  });

  // POST keeps the token out of the URL.
  routes.anonymousWeb.post('/password-link/describe', async ({ body }, response) => {
    response.json(await describePasswordLink(dependencies, parseInput(passwordLinkSchema, body).token));
  });

  routes.anonymousWeb.post('/password-link/redeem', async (request, response) => {
    const identity = await redeemPasswordLink(dependencies, parseInput(passwordSetupSchema, request.body));
    await respondWithSession(request, response, identity);
  });
}

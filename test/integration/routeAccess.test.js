import { randomUUID } from 'node:crypto';
import { CSRF_HEADER } from '@roadlark/protocol';
import { afterAll, describe, expect, it } from 'vitest';
import { createApiRoutes } from '../../backend/src/api/routes/index.js';
import { startWebSession } from '../../backend/src/services/webSessionService.js';
import {
  createPhoneAgent,
  createTestMember,
  createTestWorkspace,
  pairTestPhone,
  signInTestMember,
} from '../support/accounts.js';
import { startTestBackend } from '../support/backend.js';

const backend = await startTestBackend();
afterAll(() => backend.stop());

const workspace = await createTestWorkspace(backend);
const rep = await createTestMember(backend, workspace);
const [adminWeb, repWeb] = [await signInTestMember(backend, workspace.admin), await signInTestMember(backend, rep)];
const adminPhone = await pairTestPhone(backend, workspace.admin);
const { token: adminCookie } = await startWebSession(backend.dependencies, workspace.admin);
const { token: repCookie } = await startWebSession(backend.dependencies, rep);

const { definitions } = createApiRoutes(backend.dependencies);
const listRoutes = (...accessLevels) => definitions.filter(({ access }) => accessLevels.includes(access));

async function sendRequest({ method, path }, { bearer, cookie, hasCsrfHeader = true, parameter = randomUUID() } = {}) {
  const agent = createPhoneAgent(backend, bearer);
  const request = agent[method](path.replace(/:\w+/g, parameter));
  if (cookie) request.set('Cookie', `roadlark_session=${cookie}`);
  if (hasCsrfHeader) request.set(CSRF_HEADER, '1');
  const { status, body } = await request;
  return { status, code: body.error?.code };
}

describe('every route', () => {
  const UNAUTHORIZED = { status: 401, code: 'UNAUTHORIZED' };

  it('requires a session unless it carries its own credential', () => {
    expect(
      listRoutes('anonymous', 'anonymousWeb')
        .map(({ method, path }) => `${method} ${path}`)
        .sort(),
    ).toEqual([
      'get /logos/:workspaceId/:hash',
      'post /session/exchange',
      'post /session/refresh',
      'post /web/password-link/describe',
      'post /web/password-link/redeem',
      'post /web/session',
    ]);
  });

  it.each(listRoutes('phone'))('$method $path accepts only a phone session token', async (route) => {
    for (const credentials of [
      {},
      { cookie: adminCookie },
      { bearer: adminCookie },
      { bearer: adminPhone.refreshToken },
    ]) {
      expect(await sendRequest(route, credentials)).toEqual(UNAUTHORIZED);
    }
  });

  it.each(listRoutes('member', 'admin'))('$method $path accepts only a web session', async (route) => {
    for (const credentials of [{}, { bearer: adminPhone.sessionToken }, { cookie: adminPhone.sessionToken }]) {
      expect(await sendRequest(route, credentials)).toEqual(UNAUTHORIZED);
    }
  });

  it.each(listRoutes('admin'))('$method $path refuses a rep', async (route) => {
    expect(await sendRequest(route, { cookie: repCookie })).toEqual({ status: 403, code: 'FORBIDDEN' });
  });

  it('of the web workspace is for admins, except those for own account, devices, sales and records', () => {
    const resourceNames = new Set(listRoutes('member').map(({ path }) => path.split('/')[2]));
    expect([...resourceNames].sort()).toEqual([
      'devices',
      'overview',
      'pairing-codes',
      'password',
      'records',
      'session',
    ]);
  });

  it.each(listRoutes('anonymousWeb', 'member', 'admin').filter(({ method }) => method !== 'get'))(
    '$method $path requires the CSRF header',
    async (route) => {
      expect(await sendRequest(route, { cookie: adminCookie, hasCsrfHeader: false })).toEqual({
        status: 403,
        code: 'CSRF_REJECTED',
      });
    },
  );

  it.each(definitions.filter(({ method, path }) => !(method === 'delete' && path.endsWith('/session'))))(
    '$method $path gives no server error for a missing body or a malformed id',
    async (route) => {
      for (const parameter of [randomUUID(), 'x', '%00', '%E0']) {
        const { status } = await sendRequest(route, {
          cookie: adminCookie,
          bearer: adminPhone.sessionToken,
          parameter,
        });
        expect(status).toBeLessThan(500);
      }
    },
  );
});

describe('resources of others', () => {
  it('do not exist for an admin of another workspace', async () => {
    const otherWorkspace = await createTestWorkspace(backend);
    const otherWeb = await signInTestMember(backend, otherWorkspace.admin);
    const synonymFields = { term: 'takings', field: 'measure', value: 'revenue' };
    const { body: synonym } = await adminWeb.post('/synonyms').send(synonymFields).expect(201);
    const { body: pairingCode } = await adminWeb.post('/pairing-codes').expect(201);
    const [device] = (await adminWeb.get('/devices')).body.items;

    await otherWeb.patch(`/members/${rep.memberId}`).send({ role: 'admin' }).expect(404);
    await otherWeb.post(`/members/${rep.memberId}/password-link`).expect(404);
    await otherWeb.post('/pairing-codes').send({ memberId: rep.memberId }).expect(404);
    await otherWeb.get(`/pairing-codes/${pairingCode.id}`).expect(404);
    await otherWeb.delete(`/devices/${device.id}`).expect(404);
    await otherWeb.put(`/synonyms/${synonym.id}`).send(synonymFields).expect(404);
    await otherWeb.delete(`/synonyms/${synonym.id}`).expect(404);
    await otherWeb.get('/synonyms').expect({ items: [] });
    await otherWeb.get('/devices').expect({ items: [] });
    expect((await otherWeb.get('/members')).body.items).toMatchObject([{ id: otherWorkspace.admin.memberId }]);
  });

  it('are out of reach for a rep of the same workspace', async () => {
    const { body: pairingCode } = await adminWeb.post('/pairing-codes').expect(201);
    const [adminDevice] = (await adminWeb.get('/devices')).body.items;
    await pairTestPhone(backend, rep, { deviceName: 'Own phone' });

    await repWeb.post('/pairing-codes').send({ memberId: workspace.admin.memberId }).expect(403);
    await repWeb.get(`/pairing-codes/${pairingCode.id}`).expect(404);
    await repWeb.delete(`/devices/${adminDevice.id}`).expect(404);
    expect((await repWeb.get('/devices')).body.items).toMatchObject([{ name: 'Own phone' }]);
  });
});

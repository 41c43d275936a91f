import { afterAll, describe, expect, it } from 'vitest';
import { createApiRoutes } from '../../backend/src/api/routes/index.js';
import { insertItem } from '../../backend/src/repositories/watch/itemRepository.js';
import { insertSource } from '../../backend/src/repositories/watch/sourceRepository.js';
import { createLoopbackOutboundClient } from '../fakes/loopbackOutboundClient.js';
import { createTestMember, createTestWorkspace, pairTestPhone, signInTestMember } from '../support/accounts.js';
import { startWebhookReceiver } from '../../dev/server/webhookReceiver.js';
import { startTestBackend } from '../support/backend.js';
import { createPngImage } from '../support/images.js';
import { runImportStep, uploadImportFile } from '../support/importWizard.js';
import { buildOffer } from '../support/records.js';
import { formatSalesCsv, importTestLines } from '../support/sales.js';
import { openSocketClient } from '../support/socketClient.js';

// Every resource of the owner contains this word, and no request of another member does.
const MARKER = 'Quendelbach';
const SALES_LINE = { date: '2026-03-14', customer: MARKER, product: MARKER, region: 'North', revenue: 987_654 };
const SYNONYM = { term: 'takings', field: 'measure', value: 'revenue' };

const receiver = await startWebhookReceiver();
const outbound = createLoopbackOutboundClient({ getPort: () => new URL(receiver.url).port });
const backend = await startTestBackend({ clients: { outbound } });
afterAll(() => backend.stop().finally(receiver.stop));

const workspace = await createTestWorkspace(backend, { adminName: MARKER });
const runTransaction = (callback) => backend.dependencies.database.withWorkspace(workspace.workspaceId, callback);

async function createActor(member, deviceName) {
  return { web: await signInTestMember(backend, member), phone: await pairTestPhone(backend, member, { deviceName }) };
}

/** Creates one resource of each kind. Returns their ids by the start of the paths that take them. */
async function createResources({ web, phone }) {
  const getCreatedId = async (request) => (await request.expect(201)).body.id;
  const getFirstId = async (path) => (await web.get(path)).body.items[0].id;
  await web.put('/branding/logo').type('png').send(createPngImage()).expect(204);
  await web
    .put('/webhook')
    .send({ url: `https://crm.test/${MARKER}`, isEnabled: false })
    .expect(200);
  const offer = buildOffer({ customer: MARKER });
  const { remoteId } = (await phone.api.post('/records').send(offer).expect(200)).body;
  await phone.api.delete(`/records/${MARKER}`).expect(204);
  await importTestLines(backend, workspace, [SALES_LINE]);
  const importPath = await uploadImportFile(web, formatSalesCsv([SALES_LINE]), `${MARKER}.csv`);
  const competitorId = await getCreatedId(web.post('/competitors').send({ name: MARKER }));
  const [watchSourceId, watchItemId] = await runTransaction(async (transaction) => {
    await transaction.$client.query("UPDATE webhook_deliveries SET status = 'failed', job_id = NULL");
    const url = `https://news.test/${MARKER}`;
    const { id: sourceId } = await insertSource(transaction, {
      competitorId,
      url,
      hostname: 'news.test',
      nextCheckAt: new Date('2999-01-01'),
    });
    const content = { category: 'news', headline: MARKER, summary: MARKER, fingerprint: {}, publishedAt: new Date() };
    return [sourceId, (await insertItem(transaction, { ...content, competitorId, sourceId, sourceUrl: url })).id];
  });
  return {
    '/records/:id': offer.id,
    '/watch/:id': watchItemId,
    '/web/competitors/:id': competitorId,
    '/web/devices/:id': await getFirstId('/devices'),
    '/web/imports/:id': (await runImportStep(web, importPath, 'check')).id,
    '/web/members/:id': workspace.admin.memberId,
    '/web/pairing-codes/:id': await runTransaction(
      async ({ $client }) => (await $client.query('SELECT id FROM pairing_codes')).rows[0].id,
    ),
    '/web/records/:remoteId': remoteId,
    '/web/synonyms/:id': await getCreatedId(
      web.post('/synonyms').send({ term: 'qb', field: 'customer', value: MARKER }),
    ),
    '/web/watch/sources/:id': watchSourceId,
    '/web/webhook/deliveries/:id': await getFirstId('/webhook/deliveries'),
  };
}

const owner = await createActor(workspace.admin, MARKER);
const idsByPathPrefix = await createResources(owner);
const otherAdmin = await createActor((await createTestWorkspace(backend)).admin);
const otherRep = await createActor(
  await createTestMember(backend, workspace, { salesScope: { type: 'region', values: ['South'] } }),
);

// Schemas drop unknown fields, so one query and one body are valid on every route that takes an id.
const QUERY = {
  field: 'customer',
  memberId: workspace.admin.memberId,
  workspaceId: workspace.workspaceId,
  competitorId: idsByPathPrefix['/web/competitors/:id'],
};
const BODY = {
  ...QUERY,
  ...SYNONYM,
  ...buildOffer({
    id: idsByPathPrefix['/records/:id'],
    remoteId: idsByPathPrefix['/web/records/:remoteId'],
    revision: 2,
  }),
  name: 'Changed',
  brandPrimary: '#AA2200',
  url: 'https://other.test/',
  urls: ['https://other.test/'],
  isEnabled: true,
};

const routes = createApiRoutes(backend.dependencies).definitions.filter(
  ({ access, method, path }) => !access.startsWith('anonymous') && !(method === 'delete' && path.endsWith('/session')),
);

function sendRequest({ web, phone }, { access, method, path }) {
  const resolvedPath = path.replace(/^(.*\/):\w+/, (prefix, collectionPath) => {
    expect(idsByPathPrefix).toHaveProperty([prefix]);
    return collectionPath + idsByPathPrefix[prefix];
  });
  const request = access === 'phone' ? phone.api[method](resolvedPath) : web[method](resolvedPath.replace('/web', ''));
  return method === 'get' ? request.query(QUERY) : request.send(BODY);
}

const containsOwnerData = ({ text, headers }) =>
  new RegExp(`${MARKER}|987654`).test(`${text} ${headers['content-disposition']}`);

async function dumpWorkspace() {
  const statement = `SELECT query_to_xml(format('SELECT t::text FROM %I t', tablename), false, false, '')
    FROM pg_tables WHERE rowsecurity ORDER BY tablename`;
  return (await runTransaction(({ $client }) => $client.query(statement))).rows;
}

async function askAboutOwnerData({ phone }) {
  const client = await openSocketClient(backend, phone);
  const replies = [];
  for (const text of ['Top customers', 'Top products', 'Any competitor news?'])
    replies.push(await client.sendTurn({ text, createdAt: new Date().toISOString() }));
  await client.close();
  return replies.map((events) => JSON.stringify(events).includes(MARKER));
}

it("shows the owner's data to the owner on every route that reads", async () => {
  const unmarkedPaths = [];
  for (const route of routes.filter(({ method }) => method === 'get')) {
    if (!containsOwnerData(await sendRequest(owner, route).expect(200))) unmarkedPaths.push(route.path);
  }
  expect(unmarkedPaths).toEqual(['/web/imports/template', '/web/models']);
  expect(await askAboutOwnerData(owner)).toEqual([true, true, true]);
});

describe('an admin of another workspace', () => {
  it.each(routes)('neither reads nor changes it through $method $path', async (route) => {
    const expectedRows = await dumpWorkspace();
    const response = await sendRequest(otherAdmin, route);
    expect(containsOwnerData(response)).toBe(false);
    // A deletion or a read mark succeeds for any id, since it can be repeated.
    expect(response.status).toSatisfy((status) =>
      route.path.includes(':') ? [204, 404].includes(status) : status < 500,
    );
    expect(await dumpWorkspace()).toEqual(expectedRows);
  });

  it('gets none of it from the assistant', async () => {
    expect(await askAboutOwnerData(otherAdmin)).toEqual([false, false, false]);
  });
});

describe('a rep of another territory', () => {
  const readOwnerState = () =>
    Promise.all(['/records', '/watch'].map(async (path) => (await owner.phone.api.get(path).expect(200)).body));

  it.each(routes.filter(({ access }) => access !== 'admin'))(
    'reads only the shared watch feed through $method $path, and changes nothing',
    async (route) => {
      const expectedState = await readOwnerState();
      const response = await sendRequest(otherRep, route);
      expect(containsOwnerData(response)).toBe(route.path === '/watch');
      expect(response.status).toBeLessThan(500);
      expect(await readOwnerState()).toEqual(expectedState);
    },
  );

  it('gets only the shared watch feed from the assistant', async () => {
    expect(await askAboutOwnerData(otherRep)).toEqual([false, false, true]);
  });
});

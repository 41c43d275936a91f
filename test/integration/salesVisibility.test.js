import { afterAll, beforeAll, expect, it } from 'vitest';
import { createTestMember, createTestWorkspace, pairTestPhone, signInTestMember } from '../support/accounts.js';
import { startTestBackend } from '../support/backend.js';
import { importTestLines } from '../support/sales.js';
import { openSocketClient } from '../support/socketClient.js';

const LINES = [
  {
    date: '2027-02-01',
    revenue: 120,
    customer: 'Deichmühle',
    product: 'Twine',
    city: 'Husum',
    region: 'North',
    salesRep: 'Ida Lorenz',
  },
  {
    date: '2027-02-02',
    revenue: 7654,
    customer: 'Almwerk Zugspitz',
    product: 'Crampon',
    city: 'Grainau',
    region: 'South',
    salesRep: 'Veit Huber',
  },
];
const NORTH_SCOPE = { type: 'region', values: ['North'] };
const HIDDEN_DATA = /7[.,]?654|7[.,]?774|Zugspitz|Crampon|Grainau|Huber/;

let backend, workspace;

beforeAll(async () => {
  backend = await startTestBackend();
  workspace = await createTestWorkspace(backend);
  await importTestLines(backend, workspace, LINES);
});
afterAll(() => backend.stop());

const connectMember = async (member) => openSocketClient(backend, await pairTestPhone(backend, member));

async function askRevenueByRegion(client, fields) {
  const { attachments } = (await client.sendTurn({ text: 'Revenue by region?', ...fields })).at(-1);
  return attachments.find(({ type }) => type === 'table').rows;
}

it.each([NORTH_SCOPE, { type: 'salesRep', values: ['Ida Lorenz'] }])(
  'limits answers and vocabulary to scope %j',
  async (salesScope) => {
    const phone = await pairTestPhone(backend, await createTestMember(backend, workspace, { salesScope }));
    expect(await askRevenueByRegion(await openSocketClient(backend, phone))).toEqual([['North', 120]]);
    await phone.api
      .get('/vocabulary')
      .expect({ customers: [{ name: 'Deichmühle', cities: ['Husum'] }], products: [{ name: 'Twine' }] });
  },
);

it.each([
  ['a scoped rep', () => createTestMember(backend, workspace, { salesScope: NORTH_SCOPE })],
  [
    'another workspace',
    async () => {
      const otherWorkspace = await createTestWorkspace(backend);
      await importTestLines(backend, otherWorkspace, LINES.slice(0, 1));
      return otherWorkspace.admin;
    },
  ],
])('reveals nothing to %s that sends the context and identity of an admin', async (_name, createMember) => {
  const adminClient = await connectMember(workspace.admin);
  const { context } = (await adminClient.sendTurn({ text: 'Revenue in the South' })).at(-1);
  const adminFollowUp = await adminClient.sendTurn({ text: 'and by customer?', context });
  expect(adminFollowUp.at(-1).attachments[0].rows).toEqual([['Almwerk Zugspitz', 7654]]);

  const identity = {
    workspaceId: workspace.workspaceId,
    memberId: workspace.admin.memberId,
    role: 'admin',
    salesScope: { type: 'all' },
  };
  const client = await connectMember(await createMember());
  for (const text of [
    'and by customer?',
    'and by product?',
    'and this year?',
    'Total revenue',
    'Revenue of Almwerk',
    'What can I ask?',
  ]) {
    const events = await client.sendTurn({ text, ...identity, context: { ...context, ...identity } });
    const { replyTo, context: nextContext, ...reply } = events.at(-1);
    expect(reply.type).toBe('assistant_done');
    expect(JSON.stringify([reply, nextContext.question])).not.toMatch(HIDDEN_DATA);
  }
  expect(await askRevenueByRegion(client, { ...identity, context: identity })).toEqual([['North', 120]]);
});

it('applies a changed scope to the next turn on an open socket', async () => {
  const rep = await createTestMember(backend, workspace);
  const client = await connectMember(rep);
  expect(await askRevenueByRegion(client)).toHaveLength(2);
  const web = await signInTestMember(backend, workspace.admin);
  await web.patch(`/members/${rep.memberId}`).send({ salesScope: NORTH_SCOPE }).expect(200);
  expect(await askRevenueByRegion(client)).toEqual([['North', 120]]);
});

import Papa from 'papaparse';
import { afterAll, beforeAll, expect, it } from 'vitest';
import { createTestMember, createTestWorkspace, signInTestMember } from '../../../../test/support/accounts.js';
import { startTestBackend } from '../../../../test/support/backend.js';
import { buildOffer, buildReport } from '../../../../test/support/records.js';
import { fileRecord } from '../../services/records/recordFiling.js';

let backend, workspace, rep, adminWeb, repWeb, offerId;

async function listTitles(web, query = {}) {
  const { body } = await web.get('/records').query(query).expect(200);
  return body.items.map(({ title }) => title);
}

const exportRows = async (web, query = {}) =>
  Papa.parse((await web.get('/records/export').query(query).expect(200)).text, { header: true, skipEmptyLines: true })
    .data;

beforeAll(async () => {
  backend = await startTestBackend();
  workspace = await createTestWorkspace(backend);
  rep = await createTestMember(backend, workspace, { name: 'Ida Brandt' });
  adminWeb = await signInTestMember(backend, workspace.admin);
  repWeb = await signInTestMember(backend, rep);
  await fileRecord(backend.dependencies, rep, buildReport({ title: 'Visit', date: '2027-03-01' }));
  offerId = await fileRecord(backend.dependencies, workspace.admin, buildOffer({ title: 'Quote', body: '5% off' }));
});
afterAll(() => backend.stop());

it.each([
  [{}, ['Quote', 'Visit']],
  [{ type: 'report' }, ['Visit']],
  [{ search: 'OEZTURK cold' }, ['Visit']],
  [{ search: 'lukasiewicz maintenance' }, ['Quote']],
  [{ search: '%' }, ['Quote']],
  [{ search: '_' }, []],
  [{ startDate: '2027-03-02' }, ['Quote']],
  [{ endDate: '2027-03-01' }, ['Visit']],
])('filters by %o', async (query, expectedTitles) => {
  expect(await listTitles(adminWeb, query)).toEqual(expectedTitles);
  expect((await exportRows(adminWeb, query)).map((row) => row.Title)).toEqual(expectedTitles);
});

it('lets an admin filter by member and open any record', async () => {
  expect(await listTitles(adminWeb, { memberId: rep.memberId })).toEqual(['Visit']);
  expect((await adminWeb.get(`/records/${offerId}`)).body).toMatchObject({ amount: 3394.86, body: '5% off' });
  await adminWeb.get(`/records/${offerId}/pdf`).expect('content-type', 'application/pdf');
});

it('shows a rep only their own records on every route', async () => {
  expect(await listTitles(repWeb, { memberId: workspace.admin.memberId })).toEqual(['Visit']);
  expect(await exportRows(repWeb)).toMatchObject([{ Title: 'Visit', 'Sales rep': 'Ida Brandt' }]);
  await repWeb.get(`/records/${offerId}`).expect(404);
  await repWeb.get(`/records/${offerId}/pdf`).expect(404);
});

it('pages and exports each record of a large workspace once, and none of another', async () => {
  const { admin } = await createTestWorkspace(backend);
  const web = await signInTestMember(backend, admin);
  for (let index = 0; index < 1001; index += 1) await fileRecord(backend.dependencies, admin, buildReport());
  const { body } = await web.get('/records?page=41');
  expect([body.totalCount, body.items.length]).toEqual([1001, 1]);
  const references = (await exportRows(web)).map((row) => row.Reference);
  expect([references.length, new Set(references).size]).toEqual([1001, 1001]);
  await web.get(`/records/${offerId}`).expect(404);
});

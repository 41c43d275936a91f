import { recordPageSchema } from '@roadlark/protocol';
import { extractText } from 'unpdf';
import { afterAll, beforeAll, beforeEach, describe, expect, it } from 'vitest';
import { createTestMember, createTestWorkspace, pairTestPhone } from '../../../../test/support/accounts.js';
import { startTestBackend } from '../../../../test/support/backend.js';
import { buildOffer, buildReport } from '../../../../test/support/records.js';

let backend, workspace, phone;

const pairNewMember = async () => pairTestPhone(backend, await createTestMember(backend, workspace));
const postRecord = (record, sender = phone) => sender.api.post('/records').send(record);
const listRecords = async (reader = phone) => (await reader.api.get('/records').expect(200)).body.items;

beforeAll(async () => {
  backend = await startTestBackend();
  workspace = await createTestWorkspace(backend);
});
beforeEach(async () => {
  phone = await pairNewMember();
});
afterAll(() => backend.stop());

describe('POST /records', () => {
  it('returns every field of an offer unchanged', async () => {
    const offer = buildOffer({ contactId: 'contact-1' });
    const { remoteId } = (await postRecord(offer).expect(200)).body;
    expect(await listRecords()).toEqual([{ ...offer, remoteId, status: 'filed' }]);
  });

  it('files one record for concurrent repeats', async () => {
    const offer = buildOffer();
    const responses = await Promise.all(Array.from({ length: 8 }, () => postRecord(offer).expect(200)));
    expect(new Set(responses.map(({ body }) => body.remoteId)).size).toBe(1);
    expect(await listRecords()).toHaveLength(1);
  });

  it('refuses a lower revision, and an equal one with other content', async () => {
    const report = buildReport();
    await postRecord(report).expect(200);
    await postRecord({ ...report, revision: 2, title: 'Second' }).expect(200);
    const { body } = await postRecord(report).expect(409);
    expect(body.error.details.record).toMatchObject({ revision: 2, title: 'Second' });
    await postRecord({ ...report, revision: 2, title: 'Other' }).expect(409);
    expect(await listRecords()).toMatchObject([{ title: 'Second' }]);
  });

  it('tells an edit of another phone from a lost response', async () => {
    const report = buildReport({ baseRevision: 1 });
    await postRecord({ ...report, revision: 2, changeId: 'a', title: 'A1' }).expect(200);
    await postRecord({ ...report, revision: 5, changeId: 'b', title: 'B' }).expect(409);
    await postRecord({ ...report, revision: 3, changeId: 'a', title: 'A2' }).expect(200);
    expect(await listRecords()).toMatchObject([{ title: 'A2' }]);
  });

  it('keeps the records of two members apart under one id', async () => {
    const [report, colleague] = [buildReport(), await pairNewMember()];
    await postRecord(report).expect(200);
    await postRecord({ ...report, title: 'Colleague' }, colleague).expect(200);
    await colleague.api.delete(`/records/${report.id}`).expect(204);
    expect(await listRecords()).toMatchObject([{ title: report.title }]);
  });

  it('files text with characters that PostgreSQL cannot store', async () => {
    const offer = buildOffer({ body: 'a\0b', lineItems: [{ description: 'c\uD800' }] });
    await postRecord(offer).expect(200);
    await postRecord(offer).expect(200);
    expect(await listRecords()).toMatchObject([{ body: 'a\uFFFDb', lineItems: [{ description: 'c\uFFFD' }] }]);
  });

  it.each([{ customer: ' ' }, { date: '0000-01-01' }, { date: '2027-02-30' }, { revision: 1.5 }, { amount: '12' }])(
    'names the invalid field of %o',
    async (fields) => {
      const { body } = await postRecord(buildReport(fields)).expect(400);
      expect(body.error.details.issues[0].path).toBe(Object.keys(fields)[0]);
    },
  );
});

describe('DELETE /records/:id', () => {
  it.each([true, false])('refuses a later upload (filed before: %s)', async (isFiled) => {
    const report = buildReport();
    if (isFiled) await postRecord(report).expect(200);
    await phone.api.delete(`/records/${report.id}`).expect(204);
    await phone.api.delete(`/records/${report.id}`).expect(204);
    await postRecord({ ...report, revision: 9 }).expect(410);
    expect(await listRecords()).toEqual([]);
  });
});

it('pages through all records of the member', async () => {
  const reports = Array.from({ length: 101 }, () => buildReport());
  for (const report of reports) await postRecord(report).expect(200);
  const firstPage = recordPageSchema.parse((await phone.api.get('/records?cursor=')).body);
  const lastPage = recordPageSchema.parse((await phone.api.get(`/records?cursor=${firstPage.nextCursor}`)).body);
  const getIds = (records) => records.map(({ id }) => id).sort();
  expect(getIds([...firstPage.items, ...lastPage.items])).toEqual(getIds(reports));
  expect(lastPage.nextCursor).toBeNull();
});

it('pages through the ids that the member has deleted', async () => {
  const member = await createTestMember(backend, workspace);
  const { api } = await pairTestPhone(backend, member);
  await phone.api.delete('/records/colleague').expect(204);
  await api.delete('/records/own').expect(204);
  const statement = 'INSERT INTO record_tombstones (member_id, id) SELECT $1, generate_series(1000, 1999)';
  await backend.dependencies.database.withWorkspace(member.workspaceId, ({ $client }) =>
    $client.query(statement, [member.memberId]),
  );
  const { items, nextCursor } = (await api.get('/records/deleted').expect(200)).body;
  expect([items.length, nextCursor]).toEqual([1000, '1999']);
  await api.get(`/records/deleted?cursor=${nextCursor}`).expect(200, { items: [{ id: 'own' }], nextCursor: null });
});

it('serves the PDF of an own offer only', async () => {
  const [offer, report] = [buildOffer(), buildReport()];
  for (const record of [offer, report]) await postRecord(record).expect(200);
  const response = await phone.api.get(`/records/${offer.id}/pdf?lang=de`).expect('content-type', 'application/pdf');
  expect(decodeURIComponent(response.headers['content-disposition'])).toContain(
    'Angebot Łukasiewicz & Dvořák s r o 2027-03-16.pdf',
  );
  await phone.api.get(`/records/${report.id}/pdf`).expect(404);
  await (await pairTestPhone(backend, workspace.admin)).api.get(`/records/${offer.id}/pdf`).expect(404);
});

it('prints the notes of an offer only on request', async () => {
  const offer = buildOffer({ body: 'Could go lower' });
  await postRecord(offer).expect(200);
  async function readPdfText(query) {
    const { body } = await phone.api.get(`/records/${offer.id}/pdf`).query(query).expect(200);
    return (await extractText(new Uint8Array(body), { mergePages: true })).text;
  }
  expect(await readPdfText({})).not.toContain(offer.body);
  expect(await readPdfText({ includesNotes: true })).toContain(offer.body);
});

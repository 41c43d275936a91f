import { afterAll, beforeAll, beforeEach, describe, expect, it } from 'vitest';
import { deleteRecord, fileRecord } from '../../backend/src/services/records/recordFiling.js';
import { listOwnRecords } from '../../backend/src/services/records/recordQueries.js';
import { findNextAttemptAt } from '../../mobile/src/db/repositories/outboxRepository.js';
import { findRecord, listRecords } from '../../mobile/src/db/repositories/recordQueryRepository.js';
import { writeStoredValue } from '../../mobile/src/db/repositories/storedValueRepository.js';
import { listTasksBySource } from '../../mobile/src/db/repositories/taskQueryRepository.js';
import { activities } from '../../mobile/src/db/tables/records.js';
import { loadFormSubject, saveFormSubject } from '../../mobile/src/records/formSubject.js';
import * as actions from '../../mobile/src/records/recordActions.js';
import { closeUploadQuestion, getSyncSummary } from '../../mobile/src/records/syncSummary.js';
import { createTestMember, createTestWorkspace } from '../support/accounts.js';
import { startTestBackend } from '../support/backend.js';
import { startTestRuntime } from '../support/phoneRuntime.js';
import {
  connectRuntime,
  createErrorResponse,
  dropRequest,
  dropResponse,
  startRecordPhone,
} from '../support/recordPhone.js';
import { buildOffer, buildReport } from '../support/records.js';

let backend, workspace, member, phone, report, nowMs;

const listFiledRecords = async (owner = member) => (await listOwnRecords(backend.dependencies, owner)).items;
const readReport = (runtime = phone) => findRecord(runtime.database, report.id);

async function runAndSync(action, runtime, ...args) {
  const result = await action(runtime, ...args);
  await runtime.recordSync.requestSync();
  return result;
}

async function restoreNetwork(runtime = phone) {
  runtime.services.interceptRequest = null;
  runtime.services.network.emit();
  await runtime.recordSync.requestSync();
}

beforeAll(async () => {
  backend = await startTestBackend();
  workspace = await createTestWorkspace(backend);
});
beforeEach(async () => {
  nowMs = Date.parse('2027-03-16T17:00:00Z');
  report = buildReport();
  member = await createTestMember(backend, workspace);
  phone = await startRecordPhone(backend, member, {
    clock: { now: () => new Date(nowMs), getTimeZone: () => 'Europe/Berlin' },
  });
  await expect.poll(() => phone.store.getState().workspace.connectionStatus).toBe('online');
});
afterAll(() => backend.stop());

describe('outbox', () => {
  it('keeps the visit date of a report that is saved offline and sent after a restart on the next day', async () => {
    phone.services.interceptRequest = dropRequest;
    await runAndSync(actions.createRecord, phone, report);
    expect(await readReport()).toMatchObject({ status: 'syncFailed', remoteId: null });
    await phone.stop();
    nowMs += 86_400_000;
    phone.services.interceptRequest = null;
    phone = await startTestRuntime(phone.services);
    await phone.recordSync.requestSync();
    const [{ date, remoteId }] = await listFiledRecords();
    expect(date).toBe('2027-03-16');
    expect(await readReport()).toMatchObject({ status: 'filed', remoteId });
  });

  it('doubles the retry delay up to one hour and retries on its own', async () => {
    phone.services.interceptRequest = () => createErrorResponse(503, 'INTERNAL_ERROR');
    await actions.createRecord(phone, report);
    const delaysSeconds = [];
    while (delaysSeconds.length < 12) {
      await phone.recordSync.requestSync();
      const dueMs = Date.parse(await findNextAttemptAt(phone.database, (await readReport()).ownerKey));
      delaysSeconds.push((dueMs - nowMs) / 1000);
      nowMs = dueMs;
    }
    expect(delaysSeconds).toEqual([5, 10, 20, 40, 80, 160, 320, 640, 1280, 2560, 3600, 3600]);
    phone.services.interceptRequest = null;
    nowMs -= 10;
    await phone.recordSync.requestSync();
    expect(await listFiledRecords()).toEqual([]);
    nowMs += 10;
    await expect.poll(listFiledRecords, { timeout: 10_000 }).toHaveLength(1);
  });

  it('sends an edit that was made during the upload', async () => {
    phone.services.interceptRequest = async (sendRequest) => {
      phone.services.interceptRequest = null;
      await actions.updateRecord(phone, report, { title: 'Edited' });
      return sendRequest();
    };
    await runAndSync(actions.createRecord, phone, report);
    await phone.recordSync.requestSync();
    expect(await listFiledRecords()).toMatchObject([{ title: 'Edited', revision: 2 }]);
  });

  it('deletes a record whose upload was never acknowledged, and takes no portal page for an answer', async () => {
    phone.services.interceptRequest = dropResponse;
    await runAndSync(actions.createRecord, phone, report);
    phone.services.interceptRequest = () => Response.json({ login: 'required' });
    await runAndSync(actions.deleteRecord, phone, report.id);
    expect(await listFiledRecords()).toHaveLength(1);
    await restoreNetwork();
    expect(await listFiledRecords()).toEqual([]);
  });

  it.each([
    [
      'rejected',
      () => createErrorResponse(400, 'VALIDATION_FAILED', { issues: [{ path: 'title' }] }),
      { code: 'VALIDATION_FAILED', fields: ['title'] },
    ],
    ['never answered', dropRequest, null],
  ])('sends the other records when one is %s', async (_name, failRequest, refusalDetails) => {
    phone.services.interceptRequest = (_sendRequest, { body }) => (body?.includes(report.id) ? failRequest() : null);
    await Promise.all(
      [report, buildReport({ title: 'Other' })].map((record) => runAndSync(actions.createRecord, phone, record)),
    );
    await phone.recordSync.retryNow();
    expect(await listFiledRecords()).toMatchObject([{ title: 'Other' }]);
    expect(await readReport()).toMatchObject({ status: 'syncFailed', refusalDetails });
  });

  it('ends a pass at the first response of an overloaded workspace', async () => {
    let requestCount = 0;
    phone.services.interceptRequest = (_sendRequest, { method }) => {
      if (method !== 'POST') return null;
      requestCount += 1;
      return createErrorResponse(503, 'UNAVAILABLE');
    };
    for (const record of [report, buildReport(), buildReport()]) await runAndSync(actions.createRecord, phone, record);
    requestCount = 0;
    await phone.recordSync.retryNow();
    expect(requestCount).toBe(1);
    await restoreNetwork();
    expect(await listFiledRecords()).toHaveLength(3);
  });

  it('stores neither record nor activities when the outbox entry cannot be written', async () => {
    await phone.database.run(
      `CREATE TRIGGER fail BEFORE INSERT ON outbox_entries BEGIN SELECT RAISE(ABORT, 'full'); END`,
    );
    await expect(actions.createRecord(phone, report)).rejects.toThrow('outbox_entries');
    expect([await readReport(), await phone.database.$count(activities)]).toEqual([null, 0]);
  });
});

describe('ownership', () => {
  it('keeps an unsent record for its own member', async () => {
    const colleague = await createTestMember(backend, workspace);
    phone.services.interceptRequest = dropRequest;
    await runAndSync(actions.createRecord, phone, report);
    expect(await phone.recordSync.countUnsentRecords()).toBe(1);
    await phone.session.disconnect();
    await restoreNetwork();
    await connectRuntime(phone, backend, colleague);
    await runAndSync(actions.uploadLocalRecords, phone);
    expect(await listFiledRecords(colleague)).toEqual([]);
    expect(await phone.recordSync.countUnsentRecords({ includesAllOwners: true })).toBe(1);
    await connectRuntime(phone, backend, member);
    expect(await listFiledRecords()).toHaveLength(1);
  });

  it('uploads a record of demo mode only on request, and asks on each connect', async () => {
    await phone.session.disconnect();
    await actions.createRecord(phone, report);
    expect(await readReport()).toMatchObject({ status: 'filed', remoteId: null, ownerKey: null });
    for (let connectCount = 0; connectCount < 2; connectCount += 1) {
      await connectRuntime(phone, backend, member);
      expect(await getSyncSummary(phone)).toMatchObject({ isUploadQuestionOpen: true, localCount: 1 });
      await closeUploadQuestion(phone);
      expect(await getSyncSummary(phone)).toMatchObject({ isUploadQuestionOpen: false });
    }
    expect(await listFiledRecords()).toEqual([]);
    await runAndSync(actions.uploadLocalRecords, phone);
    expect(await listFiledRecords()).toMatchObject([{ id: report.id }]);
  });
});

it('sends records and edits again that the workspace has lost', async () => {
  const [offer, keptOffer] = [buildOffer(), buildOffer()];
  for (const record of [report, offer, keptOffer]) await runAndSync(actions.createRecord, phone, record);
  await runAndSync(actions.updateRecord, phone, report, { title: 'Edited' });
  await backend.dependencies.database.withWorkspace(member.workspaceId, async ({ $client }) => {
    await $client.query('DELETE FROM records WHERE id = $1', [offer.id]);
    await $client.query('UPDATE records SET revision = 1, title = $1 WHERE id = $2', [report.title, report.id]);
  });
  const sentIds = [];
  phone.services.interceptRequest = (sendRequest, { body }) => {
    if (body) sentIds.push(JSON.parse(body).id);
    return sendRequest();
  };
  await phone.recordSync.refreshRecords();
  await phone.recordSync.requestSync();
  expect(sentIds).toEqual([report.id, offer.id]);
  expect((await listFiledRecords()).map(({ title }) => title).sort()).toEqual(['Edited', offer.title, offer.title]);
});

describe('a second phone', () => {
  let otherPhone;

  beforeEach(async () => {
    await runAndSync(actions.createRecord, phone, report);
    otherPhone = await startRecordPhone(backend, member);
  });

  it('restores every page with its activities, also after an interruption', async () => {
    for (let index = 0; index < 120; index += 1) await fileRecord(backend.dependencies, member, buildOffer());
    const newPhone = await startRecordPhone(backend);
    newPhone.services.interceptRequest = (_sendRequest, { url }) => (/cursor=./.test(url) ? dropRequest() : null);
    await connectRuntime(newPhone, backend, member);
    expect(await getSyncSummary(newPhone)).toMatchObject({ isRestoring: true });
    await restoreNetwork(newPhone);
    expect(await listRecords(newPhone.database, { limit: 200 })).toHaveLength(121);
    expect(await newPhone.database.$count(activities)).toBe(122);
    expect(await readReport(newPhone)).toEqual(await readReport());
  });

  it.each([
    ['keepPhoneVersion', 'Mine again'],
    ['acceptWorkspaceVersion', 'Theirs'],
  ])('overwrites neither of two edits until %s', async (actionName, expectedTitle) => {
    phone.services.interceptRequest = dropRequest;
    for (const title of ['Mine', 'Mine again']) await runAndSync(actions.updateRecord, phone, report, { title });
    await runAndSync(actions.updateRecord, otherPhone, report, { title: 'Theirs' });
    await restoreNetwork();
    await phone.recordSync.refreshRecords();
    expect(await readReport()).toMatchObject({
      title: 'Mine again',
      refusal: 'conflict',
      refusalDetails: { title: 'Theirs' },
    });
    await runAndSync(actions[actionName], phone, report.id);
    expect([await readReport(), ...(await listFiledRecords())]).toMatchObject(
      Array(2).fill({ title: expectedTitle, status: 'filed' }),
    );
  });

  it.each([
    ['keepPhoneVersion', [{ title: 'Mine', status: 'filed' }]],
    ['acceptWorkspaceVersion', []],
  ])('keeps an edit of a deleted record until %s', async (actionName, expectedRecords) => {
    await runAndSync(actions.deleteRecord, otherPhone, report.id);
    await runAndSync(actions.updateRecord, phone, report, { title: 'Mine' });
    expect(await readReport()).toMatchObject({ title: 'Mine', refusal: 'gone' });
    await runAndSync(actions[actionName], phone, report.id);
    expect(await listFiledRecords()).toMatchObject(expectedRecords);
    expect(await listRecords(phone.database, { limit: 10 })).toMatchObject(expectedRecords);
  });

  const openApp = (runtime) => runtime.services.appState.emit('active');

  it.each([
    ['the app is opened', openApp],
    ['the network returns', (runtime) => runtime.services.network.emit()],
    ['the list is pulled down', (runtime) => runtime.recordSync.refreshRecords()],
  ])('removes a deleted record and its activities when %s', async (_name, triggerSync) => {
    const offer = buildOffer();
    await runAndSync(actions.createRecord, phone, offer);
    await runAndSync(actions.deleteRecord, otherPhone, report.id);
    await runAndSync(triggerSync, phone);
    expect(await listRecords(phone.database, { limit: 10 })).toMatchObject([{ id: offer.id, status: 'filed' }]);
    expect(await phone.database.select().from(activities)).toMatchObject([{ recordId: offer.id }]);
    expect(await phone.recordSync.countUnsentRecords()).toBe(0);
  });

  it('keeps a deleted record whose edit could not be sent yet', async () => {
    phone.services.interceptRequest = (_sendRequest, { method }) => (method === 'POST' ? dropRequest() : null);
    await runAndSync(actions.updateRecord, phone, report, { title: 'Mine' });
    await runAndSync(actions.deleteRecord, otherPhone, report.id);
    await runAndSync(openApp, phone);
    expect(await readReport()).toMatchObject({ title: 'Mine', refusal: null });
    await restoreNetwork();
    expect(await readReport()).toMatchObject({ title: 'Mine', refusal: 'gone' });
  });

  it.each([
    ['before', { title: 'Mine' }, 1],
    ['after', null, 0],
  ])('keeps what is typed into an open form %s the deletion arrives', async (_name, typedValues, expectedCount) => {
    const subject = await loadFormSubject(phone, { recordId: report.id });
    await writeStoredValue(phone.database, subject.recoveryKey, typedValues);
    await runAndSync(actions.deleteRecord, otherPhone, report.id);
    await runAndSync(openApp, phone);
    expect(await listRecords(phone.database, { limit: 10 })).toHaveLength(expectedCount);
    await runAndSync(saveFormSubject, phone, subject, { title: 'Mine' });
    expect(await readReport()).toMatchObject({ title: 'Mine', body: report.body, refusal: 'gone' });
  });

  it("keeps another member's record whose id the connected member has deleted", async () => {
    const colleague = await createTestMember(backend, workspace);
    await deleteRecord(backend.dependencies, colleague, report.id);
    await connectRuntime(phone, backend, colleague);
    expect(await readReport()).toMatchObject({ status: 'filed' });
  });

  it('keeps the tasks of a deleted record that is filed again', async () => {
    await phone.tasks.createTasks([{ id: 'task', title: 'Call back' }], { source: 'report', sourceId: report.id });
    await runAndSync(actions.deleteRecord, otherPhone, report.id);
    await runAndSync(actions.updateRecord, phone, report, { title: 'Mine' });
    const recordId = await runAndSync(actions.keepPhoneVersion, phone, report.id);
    expect(await listTasksBySource(phone.database, recordId)).toMatchObject([{ title: 'Call back' }]);
  });
});

it('shares the PDF of a filed offer, but none that lacks an unsent change', async () => {
  const offer = buildOffer({ customer: 'A/B' });
  const { sharing } = phone.services;
  await actions.createRecord(phone, offer);
  for (const lang of ['en', 'de']) await actions.shareOfferPdf(phone, offer.id, { lang });
  expect(sharing.sharedItems[1].uri).toBe('file:///cache/shared-documents/Angebot%20A%20B%202027-03-16.pdf');
  expect(Buffer.from(sharing.sharedItems[1].bytes).toString()).toMatch(/^%PDF.*%%EOF\n$/s);
  sharing.deleteSharedFiles();
  expect(sharing.contentsByUri.size).toBe(0);

  phone.services.interceptRequest = (_sendRequest, { method }) => (method === 'POST' ? dropRequest() : null);
  await actions.updateRecord(phone, offer, { body: 'New terms' });
  await expect(actions.shareOfferPdf(phone, offer.id, { lang: 'en' })).rejects.toMatchObject({
    code: 'RECORD_NOT_FILED',
  });
});

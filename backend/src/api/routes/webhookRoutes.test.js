import { createHmac } from 'node:crypto';
import { afterAll, afterEach, beforeAll, beforeEach, expect, it, vi } from 'vitest';
import { startWebhookReceiver } from '../../../../dev/server/webhookReceiver.js';
import { createLoopbackOutboundClient } from '../../../../test/fakes/loopbackOutboundClient.js';
import { createTestWorkspace, pairTestPhone, signInTestMember } from '../../../../test/support/accounts.js';
import { startTestBackend } from '../../../../test/support/backend.js';
import { buildOffer, buildReport } from '../../../../test/support/records.js';
import { purgeDeliveryLogs } from '../../services/webhooks/deliveryLog.js';

const WEBHOOK_URL = 'http://crm.test/events';
const DAY_MS = 86_400_000;

let backend, receiver, receiverStatus, phone, web, secret;

const saveSettings = (fields) => web.put('/webhook').send({ url: WEBHOOK_URL, isEnabled: true, ...fields });
const postRecord = (record) => phone.api.post('/records').send(record);
const listDeliveries = async () => (await web.get('/webhook/deliveries')).body.items.reverse();
const waitForLog = (expectedItems) => expect.poll(listDeliveries, { timeout: 20_000 }).toMatchObject(expectedItems);
const getAcceptedTypes = () => receiver.requests.filter(({ status }) => status === 204).map(({ event }) => event.type);

beforeAll(async () => {
  const addressesByHost = { 'crm.test': ['10.0.0.5'], 'intranet.test': ['10.0.0.6'] };
  const outbound = createLoopbackOutboundClient({ addressesByHost, getPort: () => new URL(receiver.url).port });
  backend = await startTestBackend({
    clients: { outbound },
    env: { OUTBOUND_ALLOWED_HOSTS: 'crm.test,intranet.test:8080' },
  });
});
beforeEach(async () => {
  receiverStatus = 204;
  receiver = await startWebhookReceiver({ getStatus: () => receiverStatus });
  const { admin } = await createTestWorkspace(backend);
  web = await signInTestMember(backend, admin);
  phone = await pairTestPhone(backend, admin);
  ({ secret } = (await saveSettings().expect(200)).body.webhook);
});
afterEach(async () => {
  await web.delete('/webhook').expect(204);
  receiver.stop();
});
afterAll(() => backend.stop());

it('sends one signed event per change, in order', async () => {
  const offer = buildOffer();
  const { remoteId } = (await postRecord(offer)).body;
  await postRecord(offer);
  await postRecord({ ...offer, revision: 2, title: 'Revised' });
  await phone.api.delete(`/records/${offer.id}`);
  await phone.api.delete(`/records/${offer.id}`);
  await waitForLog(Array(3).fill({ status: 'delivered', responseStatus: 204, attemptCount: 1 }));

  expect(receiver.requests.map(({ event }) => event)).toMatchObject([
    { type: 'record.created', data: { record: { remoteId, amount: 3394.86, lineItems: offer.lineItems } } },
    { type: 'record.updated', data: { record: { remoteId, revision: 2, title: 'Revised' } } },
    { type: 'record.deleted', data: { record: { remoteId, revision: 3 }, member: { id: phone.member.id } } },
  ]);
  for (const { headers, body } of receiver.requests) {
    const hmac = createHmac('sha256', Buffer.from(secret.replace('whsec_', ''), 'base64'));
    const signature = hmac.update(`${headers['webhook-id']}.${headers['webhook-timestamp']}.${body}`).digest('base64');
    expect(headers['webhook-signature']).toBe(`v1,${signature}`);
  }
});

it('stores no record when its event cannot be queued', async () => {
  vi.spyOn(backend.dependencies.jobQueue, 'send').mockRejectedValueOnce(new Error('queue unavailable'));
  await postRecord(buildReport()).expect(500);
  expect((await phone.api.get('/records')).body.items).toEqual([]);
  expect(await listDeliveries()).toEqual([]);
});

it('retries under the same id and holds back later events of that record', async () => {
  receiverStatus = 503;
  const report = buildReport();
  await postRecord(report);
  await waitForLog([{ status: 'pending', responseStatus: 503 }]);
  receiverStatus = 204;
  await phone.api.delete(`/records/${report.id}`);
  await waitForLog([{ status: 'delivered' }, { status: 'delivered' }]);
  expect(getAcceptedTypes()).toEqual(['record.created', 'record.deleted']);
  expect(receiver.requests[1].headers['webhook-id']).toBe(receiver.requests[0].headers['webhook-id']);
});

it('marks a delivery failed after ten attempts and replays it on request', async () => {
  receiverStatus = 500;
  await postRecord(buildReport());
  for (let attemptCount = 1; attemptCount < 10; attemptCount += 1) {
    await waitForLog([{ status: 'pending', attemptCount }]);
    await saveSettings();
  }
  await waitForLog([{ status: 'failed', attemptCount: 10, nextAttemptAt: null }]);
  receiverStatus = 204;
  await web.post('/webhook/deliveries/replay-failed').expect(204);
  await waitForLog([{ status: 'delivered', attemptCount: 1 }]);
});

it('follows a replayed event with the later events of its record', async () => {
  const report = buildReport();
  await postRecord(report);
  await phone.api.delete(`/records/${report.id}`);
  await waitForLog([{ status: 'delivered' }, { status: 'delivered' }]);
  await web.post(`/webhook/deliveries/${(await listDeliveries())[0].id}/replay`).expect(204);
  await waitForLog([{ status: 'delivered' }, { status: 'delivered' }]);
  expect(getAcceptedTypes()).toEqual(['record.created', 'record.deleted', 'record.created', 'record.deleted']);
  expect(new Set(receiver.requests.map(({ headers }) => headers['webhook-id'])).size).toBe(4);
});

it('keeps record events while paused and still sends a test event', async () => {
  await saveSettings({ isEnabled: false });
  await postRecord(buildReport());
  await web.post('/webhook/test').expect(204);
  await waitForLog([{ status: 'pending', attemptCount: 0 }, { status: 'delivered' }]);
  await saveSettings();
  await waitForLog([{ status: 'delivered' }, { status: 'delivered' }]);
  expect(getAcceptedTypes()).toEqual(['webhook.test', 'record.created']);
});

it('purges finished deliveries after 30 days and keeps pending ones', async () => {
  await postRecord(buildReport());
  await waitForLog([{ status: 'delivered' }]);
  await saveSettings({ isEnabled: false });
  await postRecord(buildReport());
  const purgeAfterDays = (dayCount) =>
    purgeDeliveryLogs({ ...backend.dependencies, clock: { now: () => new Date(Date.now() + dayCount * DAY_MS) } });
  await purgeAfterDays(29);
  expect(await listDeliveries()).toHaveLength(2);
  await purgeAfterDays(31);
  expect(await listDeliveries()).toMatchObject([{ status: 'pending' }]);
});

it('accepts plain HTTP for a host that is allowed with its port', async () => {
  const url = 'http://intranet.test:8080/events';
  expect((await saveSettings({ url })).body).toMatchObject({ webhook: { url } });
});

it('changes the secret only on rotation', async () => {
  expect((await saveSettings({ url: `${WEBHOOK_URL}?v=2` })).body.webhook.secret).toBe(secret);
  expect((await web.post('/webhook/secret').expect(200)).body.webhook.secret).not.toBe(secret);
});

it.each([
  ['https://intranet.test/events', 'OUTBOUND_ADDRESS_BLOCKED'],
  ['http://public.test/events', 'WEBHOOK_HTTPS_REQUIRED'],
  ['ftp://crm.test/events', 'VALIDATION_FAILED'],
])('refuses the address %s', async (url, expectedCode) => {
  expect((await saveSettings({ url })).body.error.code).toBe(expectedCode);
  expect((await web.get('/webhook')).body.webhook.url).toBe(WEBHOOK_URL);
});

import { estimateSpeechSeconds } from '@roadlark/assistant';
import { afterAll, beforeAll, beforeEach, describe, expect, it } from 'vitest';
import { createRecord } from '../../mobile/src/records/recordActions.js';
import { selectIsOnline, selectOwnerKey } from '../../mobile/src/redux/slices/workspaceSlice.js';
import { loadCustomerItems } from '../../mobile/src/summary/customerItems.js';
import { requestSalesSummary } from '../../mobile/src/summary/requestSalesSummary.js';
import { createFakePhoneServices } from '../fakes/phoneServices.js';
import { createTestMember, createTestWorkspace } from '../support/accounts.js';
import { startTestBackend } from '../support/backend.js';
import { startTestRuntime } from '../support/phoneRuntime.js';
import { connectRuntime } from '../support/recordPhone.js';
import { buildOffer, buildReport } from '../support/records.js';
import { importTestLines } from '../support/sales.js';

const CUSTOMER = 'Talwerk Antriebe GmbH';
const CONTACT = {
  id: 'contact-swantje',
  name: 'Swantje Brodkorb',
  company: 'Ostwind Hebetechnik',
  role: 'Bereichsleiterin',
  email: 'sb@ostwind.example',
  phone: '+491713920042',
  address: 'Krangasse 12',
};
const DICTATION = { scenario: 'report', text: 'Met Frau Brodkorb today. I need to send her the catalogue on Friday.' };

let backend, workspace, phone, sentTexts;

const sendText = (turn) =>
  phone.conversation.sendText(typeof turn === 'string' ? { text: turn, scenario: 'question' } : turn);
const listLeakedValues = (values = Object.values(CONTACT)) =>
  values.filter((value) => sentTexts.some((text) => text.includes(value)));
const requestSummary = (customer) => requestSalesSummary(phone, { customer, ownerKey: phone.select(selectOwnerKey) });

/** Returns services that append every outgoing request and socket frame to `sentTexts`. */
function createRecordingServices() {
  const services = createFakePhoneServices();
  return {
    ...services,
    fetch(url, options) {
      sentTexts.push(`${decodeURIComponent(url)} ${JSON.stringify(options.headers)} ${options.body}`);
      return services.fetch(url, options);
    },
    createSocket(url, token) {
      const socket = services.createSocket(url, token);
      const sendFrame = socket.send.bind(socket);
      return Object.assign(socket, { send: (frame) => sentTexts.push(frame) && sendFrame(frame) });
    },
  };
}

beforeAll(async () => {
  backend = await startTestBackend();
  workspace = await createTestWorkspace(backend);
  const lines = [
    ['2024-01-02', 400],
    ['2025-06-02', 500],
  ].map(([date, revenue]) => ({ date, revenue, customer: CUSTOMER, product: 'Gearbox' }));
  await importTestLines(backend, workspace, lines);
});

beforeEach(async () => {
  sentTexts = [];
  phone = await startTestRuntime(createRecordingServices());
  await phone.contacts.saveContact(CONTACT.id, CONTACT);
  await connectRuntime(phone, backend, await createTestMember(backend, workspace));
  for (const category of ['salesData', 'contacts']) phone.consent.setConsent(category, true);
  await expect.poll(() => phone.select(selectIsOnline), { timeout: 15_000 }).toBe(true);
});

afterAll(() => backend.stop());

describe('outgoing frames and requests', () => {
  it('hold no field of an unshared contact', async () => {
    await phone.contacts.saveContact('contact-ilka', {
      name: 'Ilka Roos',
      phone: '040 66969300',
      sharedWithAssistant: true,
    });
    expect((await sendText("What's Ilka's number?")).text).toContain('040 66969300');
    expect(await sendText("What's Swantje's number?")).toMatchObject({ outcome: 'unsupported' });
    await sendText('Brief me on Ostwind');
    await requestSummary(CONTACT.company);
    await sendText({ scenario: 'report', text: 'Visited Talwerk today and met Frau Brodkorb.' });
    await sendText({ scenario: 'report', text: 'Save' });
    await phone.recordSync.requestSync();

    expect(sentTexts).toContainEqual(expect.stringMatching(/\/records .*Frau Brodkorb/));
    expect(listLeakedValues(['040 66969300', ...Object.values(CONTACT)])).toEqual(['040 66969300']);
  });

  it('hold a shared contact only when a turn mentions it, which fills the report', async () => {
    await phone.contacts.setShared(CONTACT.id, true);
    await sendText('Revenue by customer?');
    expect(listLeakedValues()).toEqual([]);
    await sendText(DICTATION);
    await sendText({ scenario: 'report', text: 'Save' });
    const { reports } = await loadCustomerItems(phone, { customer: CONTACT.name, contactId: CONTACT.id });
    expect(reports).toMatchObject([{ customer: CONTACT.company, contactId: CONTACT.id }]);
  });

  it.each([
    ['unsharing', () => phone.contacts.setShared(CONTACT.id, false)],
    ['deleting', () => phone.contacts.deleteContact(CONTACT.id)],
    ['withdrawing consent', () => phone.consent.setConsent('contacts', false)],
  ])('hold nothing of a contact after %s, in the context either', async (_action, revokeContact) => {
    await phone.contacts.setShared(CONTACT.id, true);
    await sendText(DICTATION);
    await sendText('Brief me on Frau Brodkorb');
    await sendText("What's Swantje's number?");
    expect((await sendText('And her email?')).text).toContain(CONTACT.email);
    await revokeContact();
    sentTexts = [];
    await sendText('And her address?');
    const reply = await sendText({ scenario: 'report', text: 'Frau Brodkorb liked the samples.' });
    expect(reply.context.draft.record).toMatchObject({
      customer: null,
      contactId: null,
      body: expect.stringContaining('Met Frau'),
    });
    expect(listLeakedValues()).toEqual([]);
  });
});

describe('customer summary', () => {
  it('speaks the local items within 30 seconds and never sends them', async () => {
    const task = { id: 'task-1', title: 'Bring coupling samples', dueAt: null, customer: 'talwerk' };
    await phone.tasks.createTasks([task], { source: 'manual' });
    await createRecord(phone, buildReport({ customer: CUSTOMER }));
    await createRecord(phone, buildOffer({ customer: CUSTOMER }));
    const { speechText } = await sendText('Brief me on Talwerk');
    expect(speechText).toMatch(/500 euros in 2025, 25 percent more.*One open task.*Last report on.*Last offer on/);
    expect(estimateSpeechSeconds(speechText)).toBeLessThan(30);
    await sendText('And in 2024?');
    expect(listLeakedValues([task.title])).toEqual([]);
  });

  it('answers for a customer without sales only if the phone has items for it', async () => {
    expect(await sendText('Brief me on Ostwind')).toMatchObject({
      outcome: 'answered',
      attachments: [{ sales: null }],
    });
    expect(await sendText('Brief me on Felsgrund')).toMatchObject({ outcome: 'clarify', attachments: [] });
  });

  it('shows the sales of a tapped name, and only suggests a similar one', async () => {
    expect((await requestSummary(CUSTOMER)).sales.yearToDate).toMatchObject({ revenue: 500, previousRevenue: 400 });
    expect(await requestSummary('Thalwerk Antriebe')).toEqual({ sales: null, similarCustomers: [CUSTOMER] });
  });
});

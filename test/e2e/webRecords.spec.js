import { readFile } from 'node:fs/promises';
import { fileRecord } from '../../backend/src/services/records/recordFiling.js';
import { startWebhookReceiver } from '../../dev/server/webhookReceiver.js';
import { createLoopbackOutboundClient } from '../fakes/loopbackOutboundClient.js';
import { createTestMember, createTestWorkspace } from '../support/accounts.js';
import { startTestBackend } from '../support/backend.js';
import { buildOffer, buildReport } from '../support/records.js';
import { WEB_BUILD_DIRECTORY } from './support/buildApps.js';
import { test as webTest, expect, expectAccessiblePage, openWebPage } from './support/web.js';

const test = webTest.extend({
  async receiver({}, use) {
    const receiver = await startWebhookReceiver({ getStatus: () => receiver.status ?? 204 });
    await use(receiver);
    receiver.stop();
  },
  async webhookBackend({ receiver }, use) {
    const addressesByHost = { 'intranet.test': ['10.0.0.6'] };
    const outbound = createLoopbackOutboundClient({ addressesByHost, getPort: () => new URL(receiver.url).port });
    const env = { OUTBOUND_ALLOWED_HOSTS: 'crm.test' };
    const backend = await startTestBackend({ webDirectory: WEB_BUILD_DIRECTORY, clients: { outbound }, env });
    await use(backend);
    await backend.stop();
  },
});

async function downloadFile(page, menuName, linkName) {
  await page.getByRole('button', { name: menuName }).click();
  const [download] = await Promise.all([
    page.waitForEvent('download'),
    page.getByRole('link', { name: linkName }).click(),
  ]);
  return readFile(await download.path(), 'utf8');
}

test('an admin finds an offer, exports it and downloads its PDF', async ({ page, backend, workspace }) => {
  const rep = await createTestMember(backend, workspace);
  await fileRecord(backend.dependencies, workspace.admin, buildReport());
  await fileRecord(backend.dependencies, rep, buildOffer());
  await openWebPage(page, backend, workspace.admin, '/records');
  const recordLinks = page.getByRole('table').getByRole('link');
  await expect(recordLinks).toHaveCount(2);
  await expectAccessiblePage(page);

  await page.getByRole('textbox', { name: 'Search customer or text' }).fill('dvorak');
  await expect(recordLinks).toHaveCount(1);
  const csv = await downloadFile(page, 'Export CSV', 'For German Excel');
  expect(csv).toContain('Robin Falk;"3394,86";EUR');
  expect(csv).not.toContain('Öztürk');

  await recordLinks.click();
  await expect(page.getByRole('dialog').getByRole('row', { name: 'Net total' })).toContainText('€3,394.86');
  await expectAccessiblePage(page);
  expect(await downloadFile(page, 'Download PDF', 'In English')).toMatch(/^%PDF-/);
});

test('a rep sees only their own records, with markup as text', async ({ page, backend, workspace }) => {
  const rep = await createTestMember(backend, workspace);
  const foreignId = await fileRecord(backend.dependencies, workspace.admin, buildOffer());
  await fileRecord(backend.dependencies, rep, buildReport({ body: '<b>bold</b>' }));
  await openWebPage(page, backend, rep, `/records/${foreignId}`);
  await expect(page.getByRole('dialog')).toContainText('belongs to another member');
  await page.getByRole('button', { name: 'Close' }).click();
  await page.getByRole('table').getByRole('link').click();
  await expect(page.getByRole('dialog')).toContainText('<b>bold</b>');
});

test('an admin sets up the webhook and replays a failed delivery', async ({
  page,
  webhookBackend: backend,
  receiver,
}) => {
  const workspace = await createTestWorkspace(backend);
  await openWebPage(page, backend, workspace.admin, '/webhook');
  await page.getByLabel('Address').fill('https://intranet.test/events');
  await page.getByRole('button', { name: 'Save' }).click();
  await expect(page.getByText('This address is in an internal network.')).toBeVisible();
  await page.getByLabel('Address').fill('http://crm.test/events');
  await page.getByRole('button', { name: 'Save' }).click();
  await page.getByRole('button', { name: 'Show secret' }).click();
  await expect(page.getByLabel('Signing secret')).toHaveValue(/^whsec_/);

  await fileRecord(backend.dependencies, workspace.admin, buildReport());
  await expect(page.getByRole('row', { name: 'Record created' })).toContainText('Delivered');
  receiver.status = 500;
  await page.getByRole('button', { name: 'Send test event' }).click();
  const testRow = page.getByRole('row', { name: 'Test event' });
  await expect(testRow).toContainText('FailedHTTP 500');
  await expectAccessiblePage(page);
  receiver.status = 204;
  await testRow.getByRole('button', { name: 'Send again' }).click();
  await expect(testRow).toContainText('Delivered');
});

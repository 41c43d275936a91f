import QRCode from 'qrcode';
import { createPairingCode } from '../../backend/src/services/pairingService.js';
import { createTestWorkspace, signInTestMember } from '../support/accounts.js';
import { importTestLines } from '../support/sales.js';
import { expect, test } from './support/fixtures.js';
import {
  allowRequestedConsents,
  connectPhone,
  getLastAnswer,
  openTab,
  sendMessage,
  startDemo,
  submitPairingLink,
} from './support/phone.js';

async function connectToNewWorkspace(page, backend) {
  const workspace = await createTestWorkspace(backend);
  await importTestLines(backend, workspace, [
    { date: '2025-03-04', region: 'Coast', revenue: 1200.5 },
    { date: '2026-03-04', region: 'Hills', revenue: 300 },
  ]);
  await startDemo(page);
  await connectPhone(page, backend, workspace.admin);
  await openTab(page, 'Assistant');
  return workspace;
}

const setOffline = (page, isOffline) =>
  page.evaluate((state) => window.roadlarkServices.network.simulation.updateState(state), { isOffline });

test('acceptance 11: an expired code shows the expiry message and the app stays in demo mode', async ({
  page,
  backend,
}) => {
  const { admin } = await createTestWorkspace(backend);
  const pastClock = { now: () => new Date(Date.now() - 11 * 60_000) };
  const { url } = await createPairingCode({ ...backend.dependencies, clock: pastClock }, admin);
  await startDemo(page);
  await openTab(page, 'Settings');
  await page.getByRole('button', { name: 'Connect company' }).click();
  await page.getByRole('button', { name: 'Allow camera' }).click();
  await page.evaluate(
    (imageUri) => window.roadlarkServices.camera.simulation.updateState({ imageUri }),
    await QRCode.toDataURL(url),
  );
  await page.getByRole('button', { name: 'Connect', exact: true }).click();

  await expect(page.getByText('Code expired – create a new one in your workspace.')).toBeVisible();
  await expect(page.getByTestId('connection-status')).toHaveText('Demo mode');
});

test('offline questions are answered in order once the connection returns', async ({ page, backend }) => {
  await connectToNewWorkspace(page, backend);
  await setOffline(page, true);
  await sendMessage(page, 'Revenue in 2025?');
  await expect(page.getByRole('dialog')).toContainText(new URL(backend.origin).host);
  await allowRequestedConsents(page);
  await expect(page.getByText('Will answer when online')).toHaveCount(1);
  await sendMessage(page, 'and in 2026?');
  await expect(page.getByText('Will answer when online')).toHaveCount(2);
  await setOffline(page, false);
  await expect(page.getByTestId('assistant-message')).toContainText(['€300.00', '€1,200.50']);
  await expect(getLastAnswer(page)).not.toContainText('Demo data');
});

test('a revoked phone falls back to demo mode with a banner, keeps its data and can reconnect', async ({
  page,
  backend,
}) => {
  const { admin } = await connectToNewWorkspace(page, backend);
  await sendMessage(page, 'Revenue by region?');
  await allowRequestedConsents(page);
  await expect(getLastAnswer(page)).toContainText('Coast');
  const web = await signInTestMember(backend, admin);
  const { body } = await web.get('/devices').expect(200);
  await web.delete(`/devices/${body.items[0].id}`).expect(204);

  await expect(page.getByText(/^Your company session has ended/)).toBeVisible();
  await expect(page.getByTestId('connection-status')).toHaveText('Demo mode');
  await expect(getLastAnswer(page)).toContainText('Coast');

  await page.getByRole('button', { name: 'Connect again' }).click();
  await submitPairingLink(page, (await createPairingCode(backend.dependencies, admin)).url);
  await expect(page.getByTestId('connection-status')).toHaveText('Connected');
  await expect(page.getByText(/^Your company session has ended/)).toBeHidden();
});

test('disconnecting removes the tokens and the workspace name', async ({ page, backend }) => {
  await connectToNewWorkspace(page, backend);
  await openTab(page, 'Settings');
  await page.getByRole('button', { name: 'Disconnect' }).click();
  await page.getByRole('dialog').getByRole('button', { name: 'Disconnect' }).click();
  await expect(page.getByRole('button', { name: 'Connect company' })).toBeVisible();
  await expect(page.getByText('Test Trading', { exact: true })).toHaveCount(0);
  await expect.poll(() => page.evaluate(() => window.roadlarkServices.tokenStore.read())).toBeNull();
});

import { createPhoneAgent, pairTestPhone } from '../support/accounts.js';
import { createPngImage } from '../support/images.js';
import { importTestLines } from '../support/sales.js';
import { openSocketClient } from '../support/socketClient.js';
import { decodeQrCode, expect, openWebPage, test } from './support/web.js';

test('a phone connects with the QR code and is disconnected when revoked', async ({ page, backend, workspace }) => {
  await openWebPage(page, backend, workspace.admin, '/connect');
  const pairingUrl = await decodeQrCode(page.getByRole('img', { name: 'QR code' }));
  await expect(page.getByLabel('Connection link')).toHaveValue(pairingUrl);
  const code = new URL(pairingUrl).searchParams.get('code');
  const { body: session } = await createPhoneAgent(backend)
    .post('/session/exchange')
    .send({ code, deviceName: 'Van phone' })
    .expect(200);
  await expect(page.getByText('Van phone is connected')).toBeVisible();
  const client = await openSocketClient(backend, session);

  await page.getByRole('link', { name: 'Devices' }).click();
  await page
    .getByRole('row', { name: /Van phone/ })
    .getByRole('button')
    .click();
  await page.getByRole('dialog').getByRole('button', { name: 'Revoke access' }).click();
  expect(await client.closeCode).toBe(4401);
  await expect(page.getByText('No phone is connected yet')).toBeVisible();
});

test('the QR code counts down and expires, also when the browser clock is wrong', async ({
  page,
  backend,
  workspace,
}) => {
  await page.clock.install({ time: '2040-01-01T00:00:00Z' });
  await openWebPage(page, backend, workspace.admin, '/connect');
  const firstUrl = await page.getByLabel('Connection link').inputValue();
  await page.clock.fastForward('04:10');
  await expect(page.getByRole('timer')).toHaveText(/Expires in 5:\d\d/);
  await page.clock.fastForward('06:00');
  await page.getByRole('button', { name: 'Create a new code' }).click();
  await expect(page.getByLabel('Connection link')).not.toHaveValue(firstUrl);
});

test('branding is previewed, guarded while unsaved and pushed to a phone', async ({ page, backend, workspace }) => {
  const chooseLogo = (buffer) =>
    page.locator('input[type=file]').setInputFiles({ name: 'logo.png', mimeType: 'image/png', buffer });
  const client = await openSocketClient(backend, await pairTestPhone(backend, workspace.admin));
  await openWebPage(page, backend, workspace.admin, '/branding');
  await page.getByLabel('Company name').fill('Fernweh Outdoor');
  await page.getByLabel('Company colour').fill('ff8800');
  await expect(page.getByText('Revenue by region?')).toHaveCSS('background-color', 'rgb(255, 136, 0)');
  await chooseLogo(Buffer.from('no image'));
  await expect(page.getByRole('alert')).toHaveText('This file is not a PNG, JPEG or WebP image.');
  await chooseLogo(createPngImage());

  await page.getByRole('link', { name: 'Members' }).click();
  await page.getByRole('button', { name: 'Keep editing' }).click();
  await page.getByRole('button', { name: 'Save' }).click();
  const { branding } = (await client.waitForEvent((event) => event.workspace.name === 'Fernweh Outdoor')).workspace;
  expect(branding.brandPrimary).toBe('#FF8800');
  expect(await (await page.request.get(branding.brandLogoUrl)).body()).toEqual(createPngImage());
  await expect(page.getByRole('banner')).toContainText('Fernweh Outdoor');

  await page.reload();
  await page.getByRole('button', { name: 'Remove' }).click();
  await page.getByRole('button', { name: 'Default' }).click();
  await page.getByRole('button', { name: 'Save' }).click();
  await expect.poll(() => client.events.at(-1).workspace.branding).toEqual({ brandPrimary: null, brandLogoUrl: null });
});

test('a synonym is added from the sales data, edited and deleted', async ({ page, backend, workspace }) => {
  await importTestLines(backend, workspace, [{ date: '2026-03-02', revenue: 10, customer: 'Böttcher Holzhandel' }]);
  await openWebPage(page, backend, workspace.admin, '/synonyms');
  await page.getByRole('button', { name: 'Add synonym' }).click();
  await page.getByLabel('Your team says').fill('BHH');
  await page.getByLabel('It means').fill('boett');
  await page.getByRole('option', { name: 'Böttcher Holzhandel' }).click();
  await page.getByRole('button', { name: 'Save' }).click();
  await expect(page.getByRole('row', { name: /BHH/ })).toContainText('Böttcher Holzhandel');

  await page.getByRole('button', { name: 'Edit: BHH' }).click();
  await page.getByLabel('Type').click();
  await page.getByRole('option', { name: 'Measure' }).click();
  await page.getByLabel('It means').click();
  await page.getByRole('option', { name: 'Profit' }).click();
  await page.getByRole('button', { name: 'Save' }).click();
  await expect(page.getByRole('row', { name: /BHH/ })).toContainText('Profit');

  await page.getByRole('button', { name: 'Delete: BHH' }).click();
  await page.getByRole('dialog').getByRole('button', { name: 'Delete' }).click();
  await expect(page.getByText('No synonyms yet')).toBeVisible();
});

test('a list that failed to load can be retried', async ({ page, backend, workspace }) => {
  await page.route('**/api/v1/web/members', (route) => route.abort(), { times: 1 });
  await openWebPage(page, backend, workspace.admin, '/members');
  await expect(page.getByText('The server cannot be reached.')).toBeVisible();
  await page.getByRole('button', { name: 'Try again' }).click();
  await expect(page.getByRole('row', { name: /Alex Winter/ })).toBeVisible();
});

test('the narrow navigation works in the chosen language, and the pages use only their own origin', async ({
  page,
  backend,
  workspace,
}) => {
  const requestedOrigins = new Set();
  page.on('request', (request) => requestedOrigins.add(new URL(request.url()).origin));
  await pairTestPhone(backend, workspace.admin);
  await page.setViewportSize({ width: 360, height: 760 });
  await openWebPage(page, backend, workspace.admin, '/unknown');
  await page.getByRole('button', { name: /^Language/ }).click();
  await page.getByRole('menuitem', { name: 'Deutsch' }).click();
  await page.reload();
  await expect(page.getByText('Seite nicht gefunden')).toBeVisible();

  for (const name of ['Mitglieder', 'Geräte', 'Telefon verbinden', 'Erscheinungsbild', 'Synonyme']) {
    await page.getByRole('button', { name: 'Navigation öffnen' }).click();
    await page.getByRole('link', { name }).click();
    await expect(page.getByRole('dialog')).toBeHidden();
    await expect(page.getByRole('heading', { level: 1 })).toHaveText(name);
  }
  expect([...requestedOrigins]).toEqual([backend.origin]);
});

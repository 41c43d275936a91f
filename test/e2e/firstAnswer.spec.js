import { createPngImage } from '../support/images.js';
import { allowRequestedConsents, getLastAnswer, sendMessage } from './support/phone.js';
import { expect, test } from './support/web.js';

const SALES_EXPORT = [
  'Datum;Kunde;Region;Umsatz',
  '14.03.2026;Fjord Tools;Küste;1.250,50',
  '27.03.2026;Alpen Bau;Berge;300,00',
];

test('an invited admin goes from a raw export to a branded answer on the phone', async ({
  page,
  context,
  workspace,
}) => {
  const clickButton = (name) => page.getByRole('button', { name }).click();
  const openPage = (name) => page.getByRole('navigation').getByRole('link', { name }).click();

  await page.goto(workspace.admin.inviteUrl);
  await page.getByLabel('New password').fill('seven larks ascending');
  await clickButton('Accept invitation');

  await clickButton('Import a file');
  await page
    .locator('input[type=file]')
    .setInputFiles({ name: 'sales.csv', mimeType: 'text/csv', buffer: Buffer.from(SALES_EXPORT.join('\r\n')) });
  await clickButton('Check the file');
  await clickButton('Import 2 rows');
  await clickButton('Open the overview');

  await openPage('Branding');
  await page.getByLabel('Company colour').fill('#FF8A3D');
  await page
    .locator('input[type=file]')
    .setInputFiles({ name: 'logo.png', mimeType: 'image/png', buffer: createPngImage() });
  await expect(page.getByRole('button', { name: 'Remove' })).toBeVisible();
  await clickButton('Save');
  await expect(page.getByText('Branding saved')).toBeVisible();

  await openPage('Connect a phone');
  const qrImage = await page.getByRole('img', { name: 'QR code' }).screenshot();

  const phone = await context.newPage();
  await phone.setViewportSize({ width: 360, height: 760 });
  await phone.goto('/');
  await phone.getByRole('button', { name: 'Connect company' }).click();
  await phone.getByRole('button', { name: 'Allow camera' }).click();
  const imageUri = `data:image/png;base64,${qrImage.toString('base64')}`;
  await phone.evaluate((state) => window.roadlarkServices.camera.simulation.updateState(state), { imageUri });
  await phone.getByRole('button', { name: 'Connect', exact: true }).click();
  await sendMessage(phone, 'Revenue by region?');
  await allowRequestedConsents(phone);

  await expect(getLastAnswer(phone).getByRole('row')).toHaveText(['RegionRevenue', 'Küste€1,250.50', 'Berge€300.00']);
  await expect(phone.getByTestId('user-message')).toHaveCSS('background-color', 'rgb(255, 138, 61)');
  await expect(phone.getByRole('img', { name: 'Test Trading' }).first()).toBeVisible();
  await expect(page.getByText('Browser is connected')).toBeVisible();
});

import { readFile } from 'node:fs/promises';
import writeWorkbook from 'write-excel-file/node';
import { createTestMember } from '../support/accounts.js';
import { importTestLines } from '../support/sales.js';
import { expect, expectAccessiblePage, openWebPage, test } from './support/web.js';

const EXISTING_LINES = [
  { date: '2026-02-10', customer: 'Fjord Tools', region: 'North', revenue: 700 },
  { date: '2026-03-20', customer: 'Alpen Bau', region: 'South', revenue: 300 },
];
const ERP_EXPORT = [
  'Umsatzliste März',
  '',
  'Belegdatum;Kunden-Nr.;Kunde;Umsatz brutto;Umsatz netto',
  '14.03.2026;0017;Bäckerei Löwe;1.487,50;1.250,00',
  '27.03.2026;0018;Müller & Söhne;119,60-;100,50-',
  'Summe;;;1.367,90;1.149,50',
].join('\r\n');

const clickButton = (page, name) => page.getByRole('button', { name }).click();

function uploadFile(page, name, content) {
  return page.locator('input[type=file]').setInputFiles({ name, mimeType: 'text/csv', buffer: Buffer.from(content) });
}

async function selectOption(page, label, name) {
  await page.getByLabel(label, { exact: true }).click();
  await page.getByRole('option', { name }).click();
}

test('imports a Windows export from the empty overview and shows its figures', async ({ page, backend, workspace }) => {
  await openWebPage(page, backend, workspace.admin, '/overview');
  await expect(page.getByText('0 of 4 done')).toBeVisible();
  await expectAccessiblePage(page);
  await clickButton(page, 'Import a file');
  await expect(page.getByText('No imports yet')).toBeVisible();
  await expectAccessiblePage(page);

  await uploadFile(page, 'umsatz.csv', Buffer.from(ERP_EXPORT, 'latin1'));
  await clickButton(page, 'Use Windows-1252');
  await expect(page.getByRole('cell', { name: 'Bäckerei Löwe' })).toBeVisible();
  await expect(page.getByRole('columnheader', { name: 'Umsatz netto' })).toContainText('Revenue');
  await expectAccessiblePage(page);

  await clickButton(page, 'Check the file');
  await expect(page.getByText('€1,149.50')).toBeVisible();
  await expect(page.getByRole('row', { name: 'Totals row' })).toContainText('Summe');
  await expectAccessiblePage(page);
  await page.reload();
  await clickButton(page, 'Import 2 rows');
  await clickButton(page, 'Open the overview');
  await expect(page.getByRole('list', { name: 'Top customers' })).toContainText('Bäckerei Löwe€1,250');
  await expectAccessiblePage(page);
});

test('asks about formats and overlap, then reverts the import', async ({ page, backend, workspace }) => {
  await importTestLines(backend, workspace, EXISTING_LINES);
  await openWebPage(page, backend, workspace.admin, '/import');
  await uploadFile(page, 'spring.csv', 'Date;Takings\n01/03/2026;1.250\n02/04/2026;40');
  await expect(page.getByText('No column was recognised as “Revenue”')).toBeVisible();
  await selectOption(page, 'Revenue', 'Takings');
  await clickButton(page, 'Check the file');
  await clickButton(page, '1 March 2026');
  await clickButton(page, '1250');
  await expect(page.getByRole('button', { name: 'Import 2 rows' })).toBeDisabled();
  await page.getByRole('radio', { name: /Replace them.*€1,290\.00/ }).check();
  await clickButton(page, 'Import 2 rows');
  await clickButton(page, 'Back to imports');

  await expect(page.getByRole('row', { name: 'spring.csv' })).toContainText('replaced 1');
  await clickButton(page, 'Revert');
  await clickButton(page, 'Revert import');
  await expect(page.getByRole('row', { name: 'spring.csv' })).toContainText('Reverted');
  await page.getByRole('link', { name: 'Overview' }).click();
  await expect(page.getByText('€1,000')).toBeVisible();
});

test('asks which sheet of a workbook to import', async ({ page, backend, workspace }) => {
  const createSheet = (year, revenue) => ({
    sheet: `Year ${year}`,
    data: [
      ['Date', 'Revenue'],
      [`${year}-05-04`, revenue],
    ],
  });
  await openWebPage(page, backend, workspace.admin, '/import');
  await uploadFile(
    page,
    'years.xlsx',
    await writeWorkbook([createSheet(2025, 10), createSheet(2026, 22.5)]).toBuffer(),
  );
  await selectOption(page, 'Sheet', 'Year 2026');
  await clickButton(page, 'Check the file');
  await expect(page.getByText('€22.50')).toBeVisible();
});

test('shows a rep only the sales in their scope', async ({ page, backend, workspace }) => {
  await importTestLines(backend, workspace, EXISTING_LINES);
  const rep = await createTestMember(backend, workspace, { salesScope: { type: 'region', values: ['South'] } });
  await openWebPage(page, backend, rep, '/overview');
  await expect(page.getByRole('list', { name: 'Top customers' })).toHaveText('Alpen Bau€300');
  await expect(page.getByRole('button', { name: 'Import' })).toHaveCount(0);
});

test.describe('in German', () => {
  test.use({ locale: 'de-DE' });

  test('names the bad cell of an edited template and cancels the import', async ({ page, backend, workspace }) => {
    await openWebPage(page, backend, workspace.admin, '/import');
    const downloadPromise = page.waitForEvent('download');
    await page.getByRole('link', { name: 'Vorlage herunterladen' }).click();
    const template = await readFile(await (await downloadPromise).path(), 'utf8');
    await uploadFile(page, 'vorlage.csv', template.replace('-312,50', 'offen'));
    await clickButton(page, 'Datei prüfen');
    await expect(page.getByRole('alert')).toContainText('Zeile 3 · Spalte „Nettoumsatz“ · Wert „offen“');
    await expect(page.getByRole('alert')).toContainText('keine gültige Zahl');
    await clickButton(page, 'Import abbrechen');
    await expect(page.getByText('Noch keine Importe')).toBeVisible();
    await expect(page.getByText('vorlage.csv')).toHaveCount(0);
  });
});

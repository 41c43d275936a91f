import { createTestWorkspace } from '../../../support/accounts.js';
import { openWebPage } from '../../support/web.js';
import { LONG_COMPANY_NAME } from '../tourTexts.js';
import { inspectPage } from './inspectPage.js';

// Has an ambiguous decimal mark, skipped rows and dates that overlap the tour workspace's sales.
const SALES_FILE = {
  name: 'Umsatzliste_Aussendienst_2026.csv',
  mimeType: 'text/csv',
  buffer: Buffer.from(
    [
      `Umsatzliste ${LONG_COMPANY_NAME}`,
      'Belegdatum;Kunde;Umsatz netto',
      `2026-03-14;${LONG_COMPANY_NAME};1.250`,
      '2026-03-27;Müller & Söhne;40',
      'Summe;;1.290',
    ].join('\n'),
  ),
};

export async function tourImport(driver, { backend, workspace }) {
  const { page, t, getText, pressButton } = driver;
  await openWebPage(page, backend, (await createTestWorkspace(backend)).admin);
  await inspectPage(driver, 'setup checklist', getText('overview:setup.title'));

  await openWebPage(page, backend, workspace.admin, '/import');
  await page.locator('input[type=file]').setInputFiles(SALES_FILE);
  await inspectPage(driver, 'import columns', getText('import:columns.sampleTitle'));
  await page.goBack();
  await inspectPage(driver, 'pending import', getText('import:pending.waiting', { fileName: SALES_FILE.name }));
  await pressButton('import:pending.resume');
  await pressButton('import:columns.check');
  await inspectPage(driver, 'format question', getText('import:format.question', { value: '1.250' }));
  await driver.pressRow('1250');
  await page.getByRole('radio', { name: t('import:overlap.replace') }).check();
  await inspectPage(driver, 'import review', getText('import:summary.title'));
  await pressButton('import:summary.commit', { count: 2 });
  await inspectPage(driver, 'import result', getText('import:result.title'));
}

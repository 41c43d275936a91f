import { PAGES } from '../../../../web/src/router/pages.js';
import { createTestMember } from '../../../support/accounts.js';
import { openWebPage } from '../../support/web.js';
import { seedRecords, seedRep, seedWatchItems } from '../seedTourWorkspace.js';
import { CUSTOMER_NAME, LONG_COMPANY_NAME } from '../tourTexts.js';
import { inspectPage } from './inspectPage.js';

export async function tourPages(driver, company) {
  const { backend, workspace } = company;
  const { page, getText } = driver;
  await seedWatchItems(company);
  await workspace.web.put('/webhook').send({ url: 'https://crm.test/events', isEnabled: true }).expect(200);
  await workspace.web.post('/webhook/test');
  await workspace.web.post('/synonyms').send({ term: 'LDH', field: 'customer', value: CUSTOMER_NAME }).expect(201);
  await seedRecords(backend, workspace);
  await seedRep(backend, workspace);

  await page.goto(backend.origin);
  await inspectPage(driver, 'sign-in');
  await page.goto((await createTestMember(backend, workspace)).inviteUrl);
  await inspectPage(driver, 'invitation');
  await page.goto(`${backend.origin}/reset-password`);
  await inspectPage(driver, 'expired link', getText('account:expiredLink.title'));
  await openWebPage(page, backend, workspace.admin, '/records');
  await page.getByRole('table').getByRole('link', { name: LONG_COMPANY_NAME }).click();
  await inspectPage(driver, 'record', page.getByRole('dialog').getByRole('table'));
  for (const { name } of PAGES) {
    await page.goto(`${backend.origin}/${name}`);
    await inspectPage(driver, name);
  }
  await page.route('**/api/v1/web/members', (route) => route.abort());
  await page.goto(`${backend.origin}/members`);
  await inspectPage(driver, 'load failure', getText('states.loadFailed'));
  await page.goto(`${backend.origin}/unknown`);
  await inspectPage(driver, 'unknown page', getText('notFoundPage.description'));
}

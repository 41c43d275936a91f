import { expect, test } from './support/fixtures.js';
import {
  allowRequestedConsents,
  getLastAnswer,
  installTestClock,
  openTab,
  sendMessage,
  startDemo,
} from './support/phone.js';

async function askFirstQuestion(page) {
  await startDemo(page);
  await sendMessage(page, 'Revenue by region?');
  await allowRequestedConsents(page);
  await expect(getLastAnswer(page)).toBeVisible();
}

test.beforeEach(({ page }) => installTestClock(page));

test('acceptance 01: a typed demo question asks for consent, then shows a table and a chart', async ({ page }) => {
  await startDemo(page);
  await sendMessage(page, 'Revenue by region?');
  await expect(page.getByRole('dialog')).toContainText('none of this data leaves it');
  await expect(getLastAnswer(page)).toBeHidden();
  await page.getByRole('button', { name: 'Allow: Sales data excerpts' }).click();

  const answer = getLastAnswer(page);
  await expect(answer.getByRole('row')).toHaveCount(5);
  await expect(answer.getByRole('row').filter({ hasText: 'North' })).toHaveText(/^North€[\d,]+\.\d\d$/);
  await expect(answer.getByRole('img', { name: 'Bar chart: Revenue' })).toBeVisible();
  await expect(answer).toContainText('Demo data');
  await expect(answer).toContainText('Data up to');
});

test('acceptance 12: the next answer is German after switching the assistant language', async ({ page }) => {
  await askFirstQuestion(page);
  await openTab(page, 'Settings');
  await page.getByRole('radiogroup', { name: 'Assistant language' }).getByRole('radio', { name: 'Deutsch' }).click();
  await openTab(page, 'Assistant');
  await sendMessage(page, 'Revenue by region?');
  await expect(getLastAnswer(page).getByRole('columnheader')).toHaveText(['Region', 'Umsatz']);
  await expect(getLastAnswer(page)).toContainText(/\d{3},\d\d\s€/);
});

test('demo mode makes no network request', async ({ page, baseURL }) => {
  const requestUrls = [];
  page.context().on('request', (request) => requestUrls.push(request.url()));
  page.on('websocket', (socket) => requestUrls.push(socket.url()));
  await askFirstQuestion(page);
  for (const name of ['Dashboard', 'Tasks', 'Coaching', 'Settings']) await openTab(page, name);
  const bundleFilePattern = new RegExp(`^${baseURL}/(_expo/|assets/|favicon|$)`);
  expect(requestUrls.filter((url) => !bundleFilePattern.test(url))).toEqual([]);
});

test('a conversation survives a restart, takes follow-ups and can be reopened', async ({ page }) => {
  await askFirstQuestion(page);
  await page.reload();
  await sendMessage(page, 'and last year?');
  await expect(page.getByTestId('assistant-message')).toHaveCount(2);
  await expect(getLastAnswer(page)).toContainText('2026');
  await expect(getLastAnswer(page).getByRole('row')).toHaveCount(5);

  await page.getByRole('button', { name: 'New conversation' }).click();
  await page.getByRole('button', { name: 'Revenue by month last year' }).click();
  await expect(getLastAnswer(page).getByRole('img', { name: 'Line chart: Revenue' })).toBeVisible();

  await page.getByRole('button', { name: 'Conversations' }).click();
  await page.getByRole('button', { name: /^Revenue by region/ }).click();
  await expect(page.getByTestId('user-message')).toHaveText(['and last year?', 'Revenue by region?']);
});

test('the customer briefing example asks for a customer and summarises the chosen one', async ({ page }) => {
  await startDemo(page);
  await page.getByRole('button', { name: 'Brief me on a customer' }).click();
  await allowRequestedConsents(page);
  await expect(getLastAnswer(page)).toContainText(/which customer/i);
  await getLastAnswer(page).getByRole('button', { name: 'Alpenresort Firnblick' }).click();
  await expect(getLastAnswer(page)).toContainText(/Alpenresort Firnblick.*Last order/);
});

test('a copied answer holds its table and says that it is demo data', async ({ page, context }) => {
  await context.grantPermissions(['clipboard-read', 'clipboard-write']);
  await askFirstQuestion(page);
  await page.getByRole('button', { name: 'Copy answer' }).click();
  await expect
    .poll(() => page.evaluate(() => navigator.clipboard.readText()))
    .toMatch(/• North \| €[\d,.]+[^]*Demo data$/);
});

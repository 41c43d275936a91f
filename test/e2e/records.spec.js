import { getButton, getField } from './support/controls.js';
import { expect, test } from './support/fixtures.js';
import { allowRequestedConsents, installTestClock, openTab, sendMessage, startDemo } from './support/phone.js';
import { editTitle, fileReportByForm, getRecordRows, openRecords } from './support/records.js';

const describeVisit = (customer) =>
  `I was at ${customer} today. They liked the new samples. I need to send the price list tomorrow.`;
const getDraftCard = (page) => page.getByTestId('draft-card');

async function dictateFirstDraft(page, scenario, text) {
  await page.getByRole('radio', { name: scenario }).click();
  await sendMessage(page, text);
  await allowRequestedConsents(page);
}

async function expectRings(page, expectedTexts) {
  await expect(page.getByTestId(/^(visits|reports|offers)-ring$/)).toContainText(expectedTexts);
}

test.beforeEach(async ({ page }) => {
  await installTestClock(page);
  await startDemo(page);
});

test('acceptance 02: a typed visit is previewed, saved once on a double tap and raises two rings', async ({ page }) => {
  await dictateFirstDraft(page, 'Visit report', describeVisit('Brightmoor Bakery'));
  await expect(getDraftCard(page)).toContainText('They liked the new samples.');
  await getDraftCard(page)
    .getByRole('checkbox', { name: /price list/ })
    .click();
  await getButton(page, 'Save').dblclick();
  await expect(page.getByText('Report saved')).toBeVisible();

  await openTab(page, 'Dashboard');
  await expectRings(page, ['1/10', '1/10', '0/5']);
  await getButton(page, 'Records').click();
  await expect(getRecordRows(page)).toContainText(['Brightmoor Bakery']);
  await getRecordRows(page).click();
  await expect(page.getByTestId('record-status')).toContainText('Saved on this phone');
  await expect(page.getByRole('checkbox', { name: /price list/ })).toBeVisible();
});

test('acceptance 07: three reports against a goal of two fill the ring and read 3/2', async ({ page }) => {
  await openTab(page, 'Dashboard');
  await page.getByTestId('reports-ring').click();
  await getField(page, 'Reports per week').fill('2');
  await getButton(page, 'Save').click();
  await openTab(page, 'Assistant');
  await dictateFirstDraft(page, 'Visit report', describeVisit('Brightmoor Bakery'));
  await getButton(page, 'Save').click();
  for (const customer of ['Quillfeather Books', 'Tarnwick Garage']) {
    await sendMessage(page, describeVisit(customer));
    await getButton(getDraftCard(page).filter({ hasText: customer }), 'Save').click();
  }

  await openTab(page, 'Dashboard');
  await expectRings(page, ['3/10', '3/2', '0/5']);
  await expect(page.getByTestId('reports-ring').locator('circle[stroke-dasharray]')).toHaveCSS(
    'stroke-dashoffset',
    '0px',
  );
});

test('a draft survives a restart and a discard, and is filed with its edits', async ({ page }) => {
  await dictateFirstDraft(page, 'Offer', 'Offer for Tarnwick Garage: 20 oil filters at 7.50 euros each.');
  await expect(getDraftCard(page)).toContainText('€150.00');
  await page.reload();
  await getButton(page, 'Discard').click();
  await getButton(page, 'Undo').click();
  await getButton(page, 'Edit').click();
  await getField(page, 'Quantity').fill('30');
  await getButton(page, 'Save').click();
  await expect(getDraftCard(page)).toHaveCount(0);
  await openRecords(page);
  await expect(getRecordRows(page)).toContainText('€225.00');
});

test('deleting a report lowers its rings', async ({ page }) => {
  await openRecords(page);
  await fileReportByForm(page, 'Brightmoor Bakery');
  await expectRings(page, ['1/10', '1/10', '0/5']);
  await getRecordRows(page).click();
  await getButton(page, 'Delete').click();
  await getButton(page.getByRole('dialog'), 'Delete').click();
  await expect(page.getByRole('heading', { name: 'Dictate your first report' })).toBeVisible();
  await getButton(page, 'Back').click();
  await expectRings(page, ['0/10', '0/10', '0/5']);
});

test('an offer from the form is validated, found, edited, shared and copied without consent', async ({
  page,
  context,
}) => {
  await context.grantPermissions(['clipboard-read', 'clipboard-write']);
  await openRecords(page);
  await fileReportByForm(page, 'Brightmoor Bakery');
  await page.getByRole('radio', { name: 'Offers' }).click();
  await getButton(page, 'Fill in a form instead').click();
  await getButton(page, 'Add item').click();
  await getField(page, 'Description').fill('Shelf unit');
  await getField(page, 'Quantity').fill('0');
  await getButton(page, 'Save').click();
  await expect(page.getByText('Enter a number above 0.')).toBeVisible();
  await expect(getField(page, 'Customer')).toHaveAttribute('aria-invalid', 'true');
  await getField(page, 'Customer').fill('Mühlbach KG');
  await getField(page, 'Quantity').fill('3');
  await getField(page, 'Unit price').fill('19.99');
  await getField(page, 'Discount (%)').fill('10');
  await expect(page.getByTestId('offer-totals')).toContainText('€53.97');
  await getButton(page, 'Save').click();

  await page.getByRole('radio', { name: 'All' }).click();
  await expect(getRecordRows(page)).toHaveCount(2);
  await getField(page, 'Search by customer').fill('muehl');
  await expect(getRecordRows(page)).toHaveCount(1);
  await getRecordRows(page).click();
  await editTitle(page, 'Shelving');
  await getButton(page, 'Share as text').click();
  await getButton(page, 'Copy text').click();
  await expect(page.getByText('Copied')).toBeVisible();
  const { sharedText } = await page.evaluate(() => window.roadlarkServices.sharing.simulation.getState());
  expect(sharedText).toMatch(/^Offer: Shelving\nCustomer: Mühlbach KG\n.*Net total: €53\.97$/s);
  await expect.poll(() => page.evaluate(() => navigator.clipboard.readText())).toBe(sharedText);
});

test('text typed into the form survives a restart until it is discarded', async ({ page }) => {
  await openRecords(page);
  await fileReportByForm(page, 'Brightmoor Bakery');
  await getButton(page, 'New record').click();
  await expect(getButton(page, 'Brightmoor Bakery')).toBeVisible();
  await getField(page, 'Report text').fill('Half a report');
  await page.clock.runFor(1000);
  // Statements run in order, so the text is stored once the suggestions have been read again.
  await getField(page, 'Customer').fill('Q');
  await expect(getButton(page, 'Brightmoor Bakery')).toBeHidden();
  await page.reload();
  await openRecords(page);
  await getButton(page, 'New record').click();
  await expect(getField(page, 'Report text')).toHaveValue('Half a report');
  await getButton(page, 'Back').click();
  await getButton(page, 'Discard').click();
  await getButton(page, 'New record').click();
  await expect(getField(page, 'Report text')).toHaveValue('');
});

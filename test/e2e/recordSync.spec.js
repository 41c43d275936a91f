import { deleteRecord, fileRecord } from '../../backend/src/services/records/recordFiling.js';
import { listOwnRecords } from '../../backend/src/services/records/recordQueries.js';
import { createTestWorkspace } from '../support/accounts.js';
import { buildOffer } from '../support/records.js';
import { getButton } from './support/controls.js';
import { test as phoneTest, expect } from './support/fixtures.js';
import { connectPhone, openTab, startDemo } from './support/phone.js';
import { editTitle, fileReportByForm, getRecordRows, openRecords } from './support/records.js';

const test = phoneTest.extend({
  member: async ({ backend }, use) => use((await createTestWorkspace(backend)).admin),
  listFiledRecords: ({ backend, member }, use) =>
    use(async () => (await listOwnRecords(backend.dependencies, member)).items),
});

test.beforeEach(({ page }) => startDemo(page));

test('local records are uploaded only after the question on connect', async ({
  page,
  backend,
  member,
  listFiledRecords,
}) => {
  await openRecords(page);
  await fileReportByForm(page, 'Brightmoor Bakery');
  await getButton(page, 'Back').click();
  await connectPhone(page, backend, member);
  await expect(page.getByRole('dialog', { name: 'Upload your record?' })).toBeVisible();
  expect(await listFiledRecords()).toEqual([]);
  await getButton(page, 'Upload to the workspace').click();
  await expect.poll(listFiledRecords).toMatchObject([{ customer: 'Brightmoor Bakery' }]);
});

test('a report saved offline is marked, guards the disconnect and is sent on reconnect', async ({
  page,
  context,
  backend,
  member,
  listFiledRecords,
}) => {
  await connectPhone(page, backend, member);
  await context.setOffline(true);
  await openRecords(page);
  await fileReportByForm(page, 'Brightmoor Bakery');
  await expect(getRecordRows(page)).toContainText('Not sent yet');
  await getButton(page, 'Back').click();
  await openTab(page, 'Settings');
  await getButton(page, 'Disconnect').click();
  await expect(page.getByRole('dialog')).toContainText(/(1|One) record/);
  await getButton(page, 'Cancel').click();
  await context.setOffline(false);
  await expect.poll(listFiledRecords).toHaveLength(1);
});

test('a restored offer is shared as PDF, and changes from another phone are put to the user', async ({
  page,
  backend,
  member,
  listFiledRecords,
}) => {
  const offer = buildOffer({ customer: 'Tarnwick Garage' });
  await fileRecord(backend.dependencies, member, offer);
  await connectPhone(page, backend, member);
  await openRecords(page);
  await getRecordRows(page).click();
  const [download] = await Promise.all([page.waitForEvent('download'), getButton(page, 'Share as PDF').click()]);
  expect(download.suggestedFilename()).toBe('Offer Tarnwick Garage 2027-03-16.pdf');

  await fileRecord(backend.dependencies, member, { ...offer, revision: 2, title: 'Theirs' });
  await editTitle(page, 'Mine');
  await expect(page.getByRole('dialog')).toContainText(/Different: Title.*Theirs/);
  await getButton(page, "Keep this phone's version").click();
  await expect.poll(listFiledRecords).toMatchObject([{ title: 'Mine', amount: offer.amount }]);

  await deleteRecord(backend.dependencies, member, offer.id);
  await editTitle(page, 'Kept');
  await getButton(page, 'Keep and file again').click();
  await expect(page.getByTestId('record-status')).toContainText('Filed in the workspace');
  expect(await listFiledRecords()).toMatchObject([{ title: 'Kept' }]);
});

test('a rejected record shows the reason and is filed after an edit', async ({ page, backend, member }) => {
  await connectPhone(page, backend, member);
  const invalidateTitle = (route) => route.continue({ postData: { ...route.request().postDataJSON(), title: '' } });
  await page.route('**/api/v1/records', invalidateTitle, { times: 1 });
  await openRecords(page);
  await fileReportByForm(page, 'Brightmoor Bakery');
  await getButton(page, 'Review').click();
  await expect(page.getByText('Your workspace did not accept this record. Please edit: Title.')).toBeVisible();
  await editTitle(page, 'Samples');
  await expect(page.getByTestId('record-status')).toContainText('Filed in the workspace');
});

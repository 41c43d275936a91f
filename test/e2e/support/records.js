import { expect } from '@playwright/test';
import { getButton, getField } from './controls.js';
import { openTab } from './phone.js';

export const getRecordRows = (page) => page.getByTestId('record-row');

export async function openRecords(page) {
  await openTab(page, 'Dashboard');
  await getButton(page, 'Records').click();
}

/** Files a report through the form, from the records list and back to it. */
export async function fileReportByForm(page, customer) {
  await getButton(page, 'New record').click();
  await getField(page, 'Customer').fill(customer);
  await getField(page, 'Report text').fill('Showed the new samples.');
  await getButton(page, 'Save').dblclick();
  await expect(getRecordRows(page).filter({ hasText: customer })).toBeVisible();
}

/** Changes the title of the record whose detail screen is open. */
export async function editTitle(page, title) {
  await getButton(page, 'Edit').click();
  await getField(page, 'Title').fill(title);
  await getButton(page, 'Save').click();
}

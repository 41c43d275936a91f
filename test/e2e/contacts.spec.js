import { readFile } from 'node:fs/promises';
import { openFromDashboard, showSampleCard, submitContact, updateCamera } from './support/contacts.js';
import { getField, pressButton } from './support/controls.js';
import { expect, test } from './support/fixtures.js';
import {
  allowRequestedConsents,
  getLastAnswer,
  installTestClock,
  openTab,
  sendMessage,
  startDemo,
} from './support/phone.js';

const CONTACT = { Name: 'Sören Kolb', Company: 'Hotel Möwenkai', Phone: '+49 171 3920042' };

test.beforeEach(async ({ page }) => {
  await installTestClock(page);
  await startDemo(page);
});

async function addContact(page) {
  await openFromDashboard(page, 'Contacts');
  await pressButton(page, 'Enter by hand');
  await submitContact(page, CONTACT);
  await expect(page.getByRole('heading', { name: CONTACT.Name })).toBeVisible();
}

async function returnToAssistant(page) {
  await pressButton(page, 'Back');
  await expect(getField(page, 'Search contacts')).toBeVisible();
  await pressButton(page, 'Back');
  await openTab(page, 'Assistant');
}

test('acceptance 09: a denied camera shows the settings prompt and a manual form', async ({ page }) => {
  await updateCamera(page, { status: 'denied' });
  await openFromDashboard(page, 'Scan card');
  await expect(page.getByRole('button', { name: 'Open settings' })).toBeInViewport();
  await expect(getField(page, 'Name')).toBeInViewport();
  await pressButton(page, 'Open settings');
  await expect(page.getByText('A phone opens its system settings here.')).toBeInViewport();
  await submitContact(page, { Email: 'kolb' });
  await expect(page.getByText('Enter a name or a company.')).toBeVisible();
  await expect(page.getByText('Enter an address such as')).toBeVisible();
  await submitContact(page, { ...CONTACT, Email: '' });
  await expect(page.getByRole('heading', { name: CONTACT.Name })).toBeVisible();
});

test('a card image passes through real text recognition to a saved contact', async ({ page, context, baseURL }) => {
  test.slow();
  const requestedOrigins = new Set();
  context.on('request', (request) => requestedOrigins.add(new URL(request.url()).origin));
  await showSampleCard(page, 'German');
  await openFromDashboard(page, 'Scan card');
  await pressButton(page, 'Allow camera');
  await pressButton(page, 'Take photo');
  await expect(getField(page, 'Name')).toHaveValue('Maren Löwenstein', { timeout: 60_000 });
  await expect(page.getByRole('switch', { name: 'Share with assistant' })).not.toBeChecked();
  await expect(getField(page, 'Phone')).toHaveValue('+49 171 3920014');
  await pressButton(page, '+49 40 66969410');
  await pressButton(page.getByRole('dialog'), /^Phone/);
  await expect(page.getByRole('button', { name: '+49 171 3920014', exact: true })).toBeVisible();
  await submitContact(page, {});

  const [download] = await Promise.all([page.waitForEvent('download'), pressButton(page, 'Export as vCard')]);
  expect((await readFile(await download.path(), 'utf8')).split('\r\n').slice(2, -2)).toEqual([
    'N:Löwenstein;Maren;;;',
    'FN:Maren Löwenstein',
    'ORG:Hotel Möwenkai',
    'TITLE:Leiterin Einkauf',
    'EMAIL;TYPE=INTERNET,WORK:loewenstein@moewenkai.example',
    'TEL;TYPE=WORK,VOICE:+494066969410',
    'ADR;TYPE=WORK:;;Kaistraße 14\\, 20457 Hamburg;;;;',
  ]);
  expect([...requestedOrigins]).toEqual([baseURL]);
});

test('a duplicate is merged, and the contact can be found, edited and deleted', async ({ page }) => {
  await addContact(page);
  await pressButton(page, 'Back');
  await pressButton(page, 'New contact');
  await submitContact(page, { Name: 'Sören Kolb', Role: 'Buyer' });
  await pressButton(page, 'Merge');
  await expect(page.getByRole('button', { name: CONTACT.Phone })).toBeVisible();
  await pressButton(page, 'Edit');
  await expect(getField(page, 'Role')).toHaveValue('Buyer');
  await submitContact(page, { Role: 'Head Buyer' });
  await expect(page.getByText('Head Buyer', { exact: true })).toBeVisible();
  await pressButton(page, 'Back');
  await getField(page, 'Search contacts').fill('0172');
  await expect(page.getByText('No contact found')).toBeVisible();
  await getField(page, 'Search contacts').fill('0171 392');
  await pressButton(page, 'Sören Kolb, Hotel Möwenkai · Head Buyer');
  await pressButton(page, 'Delete contact');
  await pressButton(page.getByRole('dialog'), 'Delete');
  await expect(page.getByText('Scan your first business card')).toBeVisible();
});

test('the assistant knows a contact once it is shared with consent', async ({ page }) => {
  await addContact(page);
  const shareSwitch = page.getByRole('switch', { name: 'Share with assistant' });
  await shareSwitch.click();
  await pressButton(page.getByRole('dialog'), 'Close');
  await expect(shareSwitch).not.toBeChecked();
  await expect(page.getByRole('dialog')).toBeHidden();
  await shareSwitch.click();
  await allowRequestedConsents(page);
  await expect(shareSwitch).toBeChecked();
  await returnToAssistant(page);
  await sendMessage(page, "What's Sören's number?");
  await allowRequestedConsents(page);
  await expect(getLastAnswer(page)).toContainText(CONTACT.Phone);
});

test('the customer summary joins sales with local items, as a screen and as an answer', async ({ page }) => {
  await addContact(page);
  await page.getByRole('link', { name: CONTACT.Company }).click();
  await pressButton(page, 'New task');
  await page.getByRole('textbox').first().fill('Bring tea samples');
  await pressButton(page, 'Save');
  await expect(page.getByRole('checkbox', { name: 'Bring tea samples' })).toBeVisible();
  await pressButton(page, 'Show sales figures');
  await allowRequestedConsents(page);
  await expect(page.getByTestId('customer-sales')).toContainText(/Last order.*€.*Top products/);
  const salesText = await page.getByTestId('customer-sales').textContent();
  await pressButton(page, 'Back');
  await returnToAssistant(page);
  await sendMessage(page, 'Brief me on Möwenkai');
  await expect(getLastAnswer(page)).toContainText(salesText);
  await expect(getLastAnswer(page)).toContainText(/Bring tea samples.*Sören Kolb/);
});

import { expect } from '@playwright/test';
import { showSampleCard, updateCamera } from '../../support/contacts.js';
import { allowRequestedConsents } from '../../support/phone.js';
import { LONG_COMPANY_NAME, LONG_PERSON_NAME } from '../tourTexts.js';
import { startConnected } from './startConnected.js';

const CONTACT = {
  name: LONG_PERSON_NAME,
  company: LONG_COMPANY_NAME,
  role: 'Head of Procurement',
  email: 'annemarie.schwarzenberg-hohenlohe@verpackungsmaschinenfabrik.example',
  phone: '+49 171 3920042',
  address: 'Kaistraße 14, 20457 Hamburg',
};
const RECOGNITION_TIMEOUT_MS = 60_000;

export async function tourContacts(driver, company) {
  const { page, getControl, getText, pressButton, fillField, openTab, goBack, inspectScreen, inspectSheet } = driver;
  await startConnected(driver, company);
  await openTab('Dashboard');
  await pressButton('dashboard:links.Contacts');
  await inspectScreen('no contacts', getText('contacts:list.empty'));
  await updateCamera(page, { status: 'denied' });
  await pressButton('contacts:scanner.title');
  await inspectScreen('camera denied', getControl('button', 'openSettings'));
  await goBack();
  await updateCamera(page, { status: 'undetermined' });
  await pressButton('contacts:scanner.title');
  await inspectScreen('camera question', getControl('button', 'camera.allow'));
  await pressButton('camera.allow');
  await pressButton('contacts:scanner.capture');
  await inspectScreen('unreadable card', getText('contacts:errors.NO_TEXT_FOUND'));
  await showSampleCard(page, 'German');
  await pressButton('contacts:scanner.retry');
  await inspectScreen('card camera', getControl('button', 'contacts:scanner.capture'));
  await pressButton('contacts:scanner.capture');
  await expect(getText('contacts:scanner.review')).toBeVisible({ timeout: RECOGNITION_TIMEOUT_MS });
  await inspectScreen('card review', getText('contacts:scanner.review'));
  await driver.pressRow('+49 40 66969410');
  await inspectSheet('unused card line');
  await driver.closeSheet();

  for (const [field, value] of Object.entries(CONTACT)) await fillField(`contacts:fields.${field}`, value);
  await getControl('switch', 'contacts:sharing.title').click();
  await allowRequestedConsents(page);
  await pressButton('contacts:form.save');
  await inspectScreen('contact detail', getText('contacts:detail.export'));
  await page.getByRole('link', { name: CONTACT.company }).click();
  await inspectScreen('summary without consent', getText('contacts:summary.showSales'));
  await pressButton('contacts:summary.showSales');
  await allowRequestedConsents(page);
  await inspectScreen('summary without sales', getText('contacts:summary.noSales'));
  await goBack();
  await goBack();
  await inspectScreen('contacts', page.getByRole('button', { name: CONTACT.name }));
  await pressButton('contacts:form.newTitle');
  await fillField('contacts:fields.name', CONTACT.name);
  await fillField('contacts:fields.role', 'Managing Director');
  await pressButton('contacts:form.save');
  await inspectSheet('duplicate contact');
}

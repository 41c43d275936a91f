import { expect } from '@playwright/test';
import { createPairingCode } from '../../../../backend/src/services/pairingService.js';
import { allowRequestedConsents, getLastAnswer } from '../../support/phone.js';
import { CUSTOMER_NAME } from '../tourTexts.js';

/** The states that exist only before a company is connected, and the way to connecting one. */
export async function tourDemo(driver, { backend, workspace }) {
  const { page, getControl, getText, pressButton, fillField, openTab, goBack, inspectScreen, inspectSheet } = driver;
  await page.goto('/');
  await inspectScreen('onboarding', getText('onboarding:headline'));
  await pressButton('onboarding:tryDemo');
  await pressButton('assistant:question.examples.0');
  await allowRequestedConsents(page);
  await inspectScreen('demo answer', getLastAnswer(page));
  await openTab('Settings');
  await inspectScreen('demo settings', getText('connect:demoDescription'));
  await openTab('Dashboard');
  await pressButton('dashboard:links.Records');
  await pressButton('records:empty.useForm');
  await fillField('customer', CUSTOMER_NAME);
  await fillField('records:form.body.report', driver.texts.visit);
  await pressButton('save');
  await inspectScreen('local records', page.getByTestId('record-row'));
  await goBack();

  await pressButton('dashboard:links.Watch');
  await inspectScreen('watch locked', page.getByTestId('watch-locked'));
  await pressButton('connectCompany');
  await inspectScreen('connect', getControl('button', 'camera.allow'));
  await pressButton('camera.allow');
  await fillField('connect:linkLabel', 'example');
  await pressButton('connect:useLink');
  await inspectScreen('invalid link', getText('connect:errors.PAIRING_LINK_INVALID'));
  await fillField('connect:linkLabel', (await createPairingCode(backend.dependencies, workspace.admin)).url);
  await pressButton('connect:useLink');
  await inspectSheet('server question');
  await pressButton('connect:confirm.action');
  await getControl('button', 'records:upload.decline').waitFor();
  await expect(page.getByRole('dialog')).toHaveCount(1);
  await inspectSheet('upload question');
}

import { expect } from '@playwright/test';
import { SKILLED_TURNS } from '../../support/roleplayScripts.js';
import { updateCamera } from '../support/contacts.js';
import { allowRequestedConsents, getLastAnswer, sendMessage, startDemo } from '../support/phone.js';
import { isMicrophoneOpen, speak, tapMicrophone, updateSimulation, waitUntilListening } from '../support/voice.js';
import { LONG_COMPANY_NAME, LONG_PERSON_NAME } from './tourTexts.js';

export async function tourAssistant(driver) {
  const { page, t, texts, getControl, getText, pressButton, goBack, inspectScreen, inspectSheet } = driver;
  await page.goto('/');
  await inspectScreen('onboarding', getText('onboarding:headline'));
  await pressButton('onboarding:tryDemo');
  await inspectScreen('welcome', getText('assistant:question.title'));
  await pressButton('assistant:question.examples.0');
  await inspectSheet('consent');
  await allowRequestedConsents(page);
  await inspectScreen('answer', getLastAnswer(page));
  await sendMessage(page, texts.summaryRequest);
  await inspectScreen('summary answer', getText('contacts:summary.lastOrder'));
  await pressButton('assistant:history.title');
  await inspectScreen('conversations', page.getByRole('button', { name: t('delete') }));
  await goBack();

  await tapMicrophone(page);
  await allowRequestedConsents(page);
  await waitUntilListening(page);
  await inspectScreen('listening', page.getByTestId('voice-status'));
  await pressButton('voice:end');
  await updateSimulation(page, { isDenied: true });
  await tapMicrophone(page);
  await inspectScreen('microphone denied', getControl('button', 'openSettings'));
  await updateSimulation(page, { isDenied: false });
  await page.reload();
  await getControl('switch', 'voice:settings.loudMode').click();
  await inspectScreen('loud mode', getControl('button', 'voice:hold.label'));
}

export async function tourRecords(driver) {
  const { page, t, texts, getControl, getText, pressButton, pressRow, openTab, goBack, inspectScreen } = driver;
  const draftCard = page.getByTestId('draft-card');
  await startDemo(page);
  await openTab('Dashboard');
  await pressButton('dashboard:links.Records');
  await inspectScreen('no records', getText('records:empty.report.title'));
  await pressButton('records:empty.report.action');
  await sendMessage(page, texts.visit);
  await allowRequestedConsents(page);
  await draftCard.getByRole('checkbox').first().click();
  await inspectScreen('report draft', draftCard.getByRole('checkbox', { checked: true }));
  await pressButton('save');
  await inspectScreen('report saved', getControl('button', 'records:draft.open'));
  await getControl('radio', 'assistant:offer.label').click();
  await sendMessage(page, texts.offer);
  await inspectScreen('offer draft', draftCard.getByRole('button', { name: t('edit'), disabled: false }));
  await pressButton('edit');
  await inspectScreen('offer form', getText('records:form.editTitle.offer'));
  await pressButton('save');

  await openTab('Tasks');
  await page.getByTestId('upcoming-task').click();
  await pressRow(t('tasks:source.report'));
  await inspectScreen('report detail', getText('records:detail.dictation'));
  await page.getByRole('link', { name: 'Hotel Möwenkai' }).click();
  await inspectScreen('customer summary', getText('contacts:summary.lastOrder'));
  await pressButton('contacts:actions.reportLabel');
  await inspectScreen('report form', getText('records:form.newTitle'));
  for (let depth = 4; depth > 0; depth -= 1) await goBack();

  await openTab('Dashboard');
  await inspectScreen('dashboard', page.getByTestId('offers-ring'));
  await pressButton('dashboard:links.Records');
  await inspectScreen('records', page.getByTestId('record-row'));
  await page.getByTestId('record-row').filter({ hasText: '€' }).click();
  await inspectScreen('offer detail', page.getByTestId('record-status'));
  await pressButton('delete');
  await driver.inspectSheet('confirmation');
}

export async function tourTasksAndSettings(driver) {
  const { page, texts, getControl, getText, pressButton, openTab, goBack, inspectScreen } = driver;
  await startDemo(page);
  await openTab('Tasks');
  await inspectScreen('no tasks', getText('tasks:empty.title'));
  await pressButton('tasks:empty.action');
  await pressButton('save');
  await inspectScreen('invalid task', getText('tasks:form.titleRequired'));
  await driver.fillField('tasks:form.title', texts.taskTitle);
  await driver.fillField('customer', LONG_COMPANY_NAME);
  await getText('tasks:quickDates.nextWeek').click();
  await getControl('switch', 'tasks:actions.setTough').click();
  await pressButton('save');
  await inspectScreen('task added', page.getByTestId('tough-task'));
  await openTab('Assistant');
  await sendMessage(page, texts.reminder);
  await allowRequestedConsents(page);
  await inspectScreen('reminder', getText('records:taskChips.added'));
  await openTab('Tasks');
  await inspectScreen('tasks', page.getByTestId('upcoming-task'));
  await pressButton('tasks:actions.menu', { title: texts.taskTitle });
  await driver.inspectSheet('task menu');
  await driver.closeSheet();

  await openTab('Dashboard');
  await page.getByTestId('visits-ring').click();
  await inspectScreen('goals', getText('dashboard:goals.text'));
  await goBack();
  await pressButton('dashboard:links.Watch');
  await inspectScreen('watch locked', page.getByTestId('watch-locked'));
  await pressButton('connectCompany');
  await inspectScreen('connect', getControl('button', 'camera.allow'));
  await goBack();
  await goBack();
  await openTab('Settings');
  await inspectScreen('settings', getText('privacy:version'));
  await pressButton('privacy:title');
  await inspectScreen('privacy', getText('privacy:topics.tracking.title'));
}

export async function tourContacts(driver) {
  const { page, getControl, getText, pressButton, fillField, openTab, goBack, inspectScreen } = driver;
  const contact = {
    name: LONG_PERSON_NAME,
    company: LONG_COMPANY_NAME,
    role: 'Head of Procurement',
    email: 'annemarie.schwarzenberg-hohenlohe@verpackungsmaschinenfabrik.example',
    phone: '+49 171 3920042',
    address: 'Kaistraße 14, 20457 Hamburg',
  };
  await startDemo(page);
  await openTab('Dashboard');
  await pressButton('dashboard:links.Contacts');
  await inspectScreen('no contacts', getText('contacts:list.empty'));
  await pressButton('contacts:scanner.title');
  await pressButton('camera.allow');
  await inspectScreen('card camera', getControl('button', 'contacts:scanner.capture'));
  await goBack();
  await updateCamera(page, { status: 'denied' });
  await pressButton('contacts:scanner.title');
  await inspectScreen('camera denied', getControl('button', 'openSettings'));
  for (const [field, value] of Object.entries(contact)) await fillField(`contacts:fields.${field}`, value);
  await pressButton('contacts:form.save');
  await inspectScreen('contact detail', getText('contacts:detail.export'));
  await page.getByRole('link', { name: contact.company }).click();
  await inspectScreen('summary without consent', getText('contacts:summary.showSales'));
  await goBack();
  await goBack();
  await inspectScreen('contacts', page.getByRole('button', { name: contact.name }));
  await pressButton('contacts:form.newTitle');
  await fillField('contacts:fields.name', contact.name);
  await fillField('contacts:fields.role', 'Managing Director');
  await inspectScreen('contact form', getText('contacts:form.save'));
  await pressButton('contacts:form.save');
  await driver.inspectSheet('duplicate contact');
}

export async function tourCoaching(driver) {
  const { page, t, lang, texts, getText, pressButton, pressRow, openTab, goBack, inspectScreen } = driver;
  await startDemo(page);
  await openTab('Coaching');
  await pressButton('coaching:roleplay.title');
  await inspectScreen('roleplay setup', getText('coaching:setup.goal'));
  await pressButton('coaching:setup.startText');
  await allowRequestedConsents(page);
  for (const [index, text] of SKILLED_TURNS[lang].slice(0, 3).entries()) {
    await sendMessage(page, text);
    await expect(page.getByTestId('customer-message')).toHaveCount(index + 2);
  }
  await inspectScreen('roleplay', page.getByTestId('customer-message'));
  await pressButton('coaching:roleplay.end');
  await inspectScreen('roleplay result', page.getByTestId('roleplay-tip'));
  await goBack();

  await pressButton('coaching:live.title');
  await page.getByRole('checkbox').click();
  await inspectScreen('live setup', getText('coaching:live.notice'));
  await pressButton('coaching:live.start');
  await allowRequestedConsents(page);
  await expect.poll(() => isMicrophoneOpen(page)).toBe(true);
  await speak(page, texts.objection);
  await inspectScreen('live session', page.getByTestId('current-hint'));
  await speak(page, texts.promise);
  await pressButton('coaching:live.stop');
  await page.getByRole('checkbox').click();
  await goBack();
  await inspectScreen('coaching', page.getByTestId('coaching-session').nth(1));
  await openTab('Tasks');
  await page.getByTestId('upcoming-task').click();
  await inspectScreen('task form', getText('tasks:source.coaching'));
  await pressRow(t('tasks:source.coaching'));
  await inspectScreen('call summary', page.getByTestId('call-summary'));
}

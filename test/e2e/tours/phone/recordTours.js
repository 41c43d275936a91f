import { expect } from '@playwright/test';
import { deleteRecord, fileRecord } from '../../../../backend/src/services/records/recordFiling.js';
import { allowRequestedConsents, sendMessage } from '../../support/phone.js';
import { seedRecords } from '../seedTourWorkspace.js';
import { CUSTOMER_NAME, LONG_COMPANY_NAME } from '../tourTexts.js';
import { startConnected } from './startConnected.js';

export async function tourDrafts(driver, company) {
  const { page, t, texts, getControl, getText, pressButton, pressRow, openTab, goBack, inspectScreen } = driver;
  const draftCard = page.getByTestId('draft-card');
  await startConnected(driver, company);
  await openTab('Dashboard');
  await pressButton('dashboard:links.Records');
  await inspectScreen('no records', getText('records:empty.report.title'));
  await pressButton('records:empty.report.action');
  await inspectScreen('report welcome', getText('assistant:report.title'));
  await sendMessage(page, texts.visitWithoutCustomer);
  await allowRequestedConsents(page);
  await inspectScreen('incomplete draft', getText('records:draft.noCustomer'));
  await pressButton('records:draft.discard');
  await inspectScreen('draft discarded', getControl('button', 'undo'));
  await sendMessage(page, texts.visit);
  await draftCard.getByRole('checkbox').first().click();
  await inspectScreen('report draft', draftCard.getByRole('checkbox', { checked: true }));
  await pressButton('save');
  await inspectScreen('report saved', getText('records:status.filed'));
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
  await page.getByRole('link', { name: CUSTOMER_NAME }).click();
  await inspectScreen('customer summary', getText('contacts:summary.lastOrder'));
  await pressButton('contacts:actions.reportLabel');
  await driver.fillField('customer', '');
  await pressButton('save');
  await inspectScreen('invalid report', getText('records:form.invalid'));
  await pressButton('back');
  await driver.inspectSheet('unsaved changes');
  await driver.answerSheet('discardChanges.confirmLabel');
  await expect(getText('records:form.newTitle')).toBeHidden();
  for (let depth = 3; depth > 0; depth -= 1) await goBack();

  await openTab('Dashboard');
  await inspectScreen('dashboard', page.getByTestId('offers-ring'));
  await pressButton('dashboard:links.Records');
  await inspectScreen('records', page.getByTestId('record-row'));
  await driver.fillField('records:list.search', 'Xylo');
  await inspectScreen('no matching records', getText('records:list.noMatchesTitle'));
}

export async function tourRecordSync(driver, company) {
  const { page, texts, getText, pressButton, pressRow, goBack, closeSheet, inspectScreen, inspectSheet } = driver;
  const { backend, workspace } = company;
  const offer = await seedRecords(backend, workspace);
  async function editNotes(text) {
    await pressButton('edit');
    await driver.fillField('records:form.body.offer', text);
    await pressButton('save');
  }

  await startConnected(driver, company);
  await driver.openTab('Dashboard');
  await pressButton('dashboard:links.Records');
  await pressRow(LONG_COMPANY_NAME);
  await inspectScreen('offer detail', page.getByTestId('record-status'));
  await pressButton('delete');
  await inspectSheet('record deletion');
  await closeSheet();

  await fileRecord(backend.dependencies, workspace.admin, { ...offer, revision: 2, body: texts.objection });
  await editNotes(texts.promise);
  await inspectSheet('version question');
  await closeSheet();
  await inspectScreen('conflicting record', getText('records:sync.conflict'));
  await goBack();
  await inspectScreen('refused records', getText('records:list.refusedCount', { count: 1 }));
  await pressRow(LONG_COMPANY_NAME);
  await expect(getText('records:sync.conflict')).toBeVisible();
  await pressButton('records:sync.review');
  await driver.answerSheet('records:conflict.accept');
  await expect(getText('records:status.filed')).toBeVisible();

  await deleteRecord(backend.dependencies, workspace.admin, offer.id);
  await editNotes(texts.reminder);
  await inspectSheet('deleted record question');
}

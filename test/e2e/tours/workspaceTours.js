import { expect } from '@playwright/test';
import { PAGES } from '../../../web/src/router/pages.js';
import { createTestMember } from '../../support/accounts.js';
import { allowRequestedConsents, connectPhone, getLastAnswer, sendMessage, startDemo } from '../support/phone.js';
import { openWebPage } from '../support/web.js';
import { LONG_COMPANY_NAME } from './tourTexts.js';

export async function tourConnectedPhone(driver, backend, workspace) {
  const { page, t, texts, getControl, getText, pressButton, pressRow, openTab, goBack, inspectScreen } = driver;
  await startDemo(page);
  await connectPhone(page, backend, workspace.admin);
  await inspectScreen('connected settings', getText('connect:disconnect.action'));
  await openTab('Assistant');
  await sendMessage(page, 'Top 5 customers in 2025');
  await allowRequestedConsents(page);
  await inspectScreen('branded answer', getLastAnswer(page));
  await openTab('Dashboard');
  await inspectScreen('branded dashboard', page.getByTestId('offers-ring'));
  await pressRow(t('dashboard:links.Watch'));
  await inspectScreen('watch', page.getByTestId('watch-item'));
  await goBack();

  await page.context().setOffline(true);
  await openTab('Assistant');
  await expect(getText('assistant:offlineBanner')).toBeVisible();
  await getControl('radio', 'assistant:report.label').click();
  await sendMessage(page, texts.visit);
  await pressButton('save');
  await expect(getControl('button', 'records:draft.open')).toBeVisible();
  await getControl('radio', 'assistant:question.label').click();
  await sendMessage(page, t('assistant:question.examples.0'));
  await inspectScreen('offline', getText('assistant:queued'));
  await openTab('Dashboard');
  await pressButton('dashboard:links.Records');
  await inspectScreen('unsent records', getText('records:list.waitingCount', { count: 1 }));
  await pressRow(LONG_COMPANY_NAME);
  await inspectScreen('filed offer', page.getByTestId('record-status'));
  await goBack();
  await goBack();
  await openTab('Assistant');
  await page.context().setOffline(false);
  await expect(page.getByTestId('assistant-message')).toHaveCount(3);

  const { body } = await workspace.web.get('/devices').expect(200);
  for (const { id } of body.items) await workspace.web.delete(`/devices/${id}`).expect(204);
  await inspectScreen('session expired', getText('assistant:expiredBanner'));
}

export async function tourWebWorkspace({ page, t, inspectScreen }, backend, workspace) {
  const heading = page.getByRole('heading', { level: 1 });
  async function inspectLoadedPage(name, readyLocator = heading) {
    await expect(readyLocator).toBeVisible();
    await expect(page.getByRole('status', { name: t('states.loading') })).toHaveCount(0);
    await inspectScreen(name, readyLocator);
  }

  await page.goto(backend.origin);
  await inspectLoadedPage('sign-in');
  await page.goto((await createTestMember(backend, workspace)).inviteUrl);
  await inspectLoadedPage('invitation');
  await openWebPage(page, backend, workspace.admin, '/records');
  await page.getByRole('table').getByRole('link', { name: LONG_COMPANY_NAME }).click();
  await inspectLoadedPage('record', page.getByRole('dialog').getByRole('table'));
  for (const { name } of PAGES) {
    await page.goto(`${backend.origin}/${name}`);
    await inspectLoadedPage(name);
  }
}

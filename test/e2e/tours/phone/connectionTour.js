import { expect } from '@playwright/test';
import { allowRequestedConsents, sendMessage } from '../../support/phone.js';
import { seedWatchItems } from '../seedTourWorkspace.js';
import { CUSTOMER_NAME } from '../tourTexts.js';
import { startConnected } from './startConnected.js';

/** Watch, then every screen that changes without a connection, then a revoked session. */
export async function tourConnection(driver, company) {
  const { page, t, texts, getControl, getText, pressButton, pressRow, openTab, goBack, inspectScreen } = driver;
  const { workspace } = company;
  await startConnected(driver, company);
  await openTab('Dashboard');
  await pressButton('dashboard:links.Watch');
  await inspectScreen('no competitors', getText('watch:noCompetitors.title'));
  await goBack();
  await seedWatchItems(company);
  await inspectScreen('unread news', page.getByRole('button', { name: `${t('dashboard:links.Watch')},` }));
  await pressRow(t('dashboard:links.Watch'));
  await inspectScreen('watch', page.getByTestId('watch-item'));

  await driver.setOffline(true);
  await inspectScreen('offline watch', getText('watch:offline'));
  await goBack();
  await openTab('Assistant');
  await getControl('radio', 'assistant:report.label').click();
  await sendMessage(page, texts.visit);
  await allowRequestedConsents(page);
  await pressButton('save');
  await pressButton('records:draft.open');
  await inspectScreen('unsent report', getText('records:sync.waiting'));
  await page.getByRole('link', { name: CUSTOMER_NAME }).click();
  await inspectScreen('offline summary', getText('contacts:summary.offline'));
  await goBack();
  await goBack();
  await getControl('radio', 'assistant:question.label').click();
  await sendMessage(page, texts.questions.figure);
  await inspectScreen('queued question', getText('assistant:queued'));
  await openTab('Dashboard');
  await pressButton('dashboard:links.Records');
  await inspectScreen('unsent records', getText('records:list.waitingCount', { count: 1 }));
  await goBack();
  await openTab('Coaching');
  await pressButton('coaching:live.title');
  await inspectScreen('offline live setup', getText('coaching:live.offline'));
  await goBack();
  await openTab('Assistant');

  const { body } = await workspace.web.get('/devices').expect(200);
  for (const { id } of body.items) await workspace.web.delete(`/devices/${id}`).expect(204);
  await driver.setOffline(false);
  await expect(getText('assistant:errors.NOT_CONNECTED')).toBeVisible();
  await inspectScreen('session expired', getText('assistant:expiredBanner'));
}
